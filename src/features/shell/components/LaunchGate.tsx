import { hide as hideSplash } from 'expo-splash-screen';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../hooks/use-language';
import { useLaunch } from '../hooks/use-launch';
import { Notice } from './Notice';

/** Holds the splash until the records are loaded, so that a slow load never looks like no data. */
export function LaunchGate({ children }: PropsWithChildren) {
  const { t } = useTranslation(['shell', 'common']);
  const { state, retry } = useLaunch();
  const worded = useLanguage(state !== 'loading');

  useEffect(() => {
    if (worded) hideSplash();
  }, [worded]);

  if (state === 'loading' || !worded) return null;
  if (state === 'ready') return children;
  return (
    <Notice
      icon={DatabaseZap}
      title={t(`${state}.title`)}
      hint={t(`${state}.hint`)}
      actions={[{ label: t('common:retry'), onPress: retry }]}
    />
  );
}
