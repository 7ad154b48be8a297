import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useRef } from 'react';

import { registerLeaveGuard } from '@/hooks/dismiss-screens';
import { i18n } from '@/i18n';

import { askToConfirm } from './dialog';

const confirmDiscard = () =>
  askToConfirm({
    title: i18n.t('discard.title'),
    message: i18n.t('discard.message'),
    confirmLabel: i18n.t('discard.confirm'),
    cancelLabel: i18n.t('discard.keep'),
    danger: true,
  });

/** Asks before a screen with unsaved changes closes. Call the returned function after saving. */
export function useLeaveGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const isReleased = useRef(false);
  const release = useCallback(() => {
    isReleased.current = true;
  }, []);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void Promise.resolve(isReleased.current || confirmDiscard()).then(
      (isConfirmed) => isConfirmed && navigation.dispatch(data.action),
    );
  });

  useEffect(
    () => (hasUnsavedChanges ? registerLeaveGuard({ confirmDiscard, release }) : undefined),
    [hasUnsavedChanges, release],
  );

  return release;
}
