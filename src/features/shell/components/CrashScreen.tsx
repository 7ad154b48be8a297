import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { i18n } from '@/i18n';
import { ThemeProvider } from '@/ui';

import { Notice } from './Notice';

/** Stands in for the whole app, so it brings its own theme and words. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation(['shell', 'common'], { i18n });
  useEffect(() => hideSplash(), []);
  return (
    <ThemeProvider>
      <Notice
        icon={CircleAlert}
        title={t('crashed.title')}
        hint={t('crashed.hint')}
        actions={[{ label: t('common:retry'), onPress: retry }]}
      />
    </ThemeProvider>
  );
}
