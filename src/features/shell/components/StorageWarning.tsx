import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { retryWrites, useStorageHealth } from '@/services/storage';
import { Banner, makeStyles, space } from '@/ui';

/** Stands above every screen for as long as a change has not reached the disk. */
export function StorageWarning({ children }: PropsWithChildren) {
  const { t } = useTranslation(['shell', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const failure = useStorageHealth((health) => health.writeFailure);
  return (
    <>
      {failure && (
        <View style={[styles.warning, { paddingTop: insets.top + space.sm }]}>
          <Banner
            title={t(`unsaved.${failure}`)}
            detail={t('unsaved.hint')}
            actions={[{ label: t('common:retry'), onPress: retryWrites }]}
          />
        </View>
      )}
      <SafeAreaInsetsContext value={failure ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  warning: { paddingHorizontal: space.sm, backgroundColor: colors.page },
}));
