import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { askToConfirm } from './dialog';

/** Asks before a screen with unsaved text closes. Call what it gives once the text is saved. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const released = useRef(false);

  const mayLeave = async () =>
    released.current ||
    askToConfirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.keep'),
      danger: true,
    });

  usePreventRemove(unsaved, ({ data }) => {
    void mayLeave().then((leave) => leave && navigation.dispatch(data.action));
  });

  return () => {
    released.current = true;
  };
}
