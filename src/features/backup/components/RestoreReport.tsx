import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/ui';

import type { RestoreResult } from '../model/backup/restore';
import { dismissOutcome } from '../store';
import { Report } from './Report';

export function RestoreReport({ result }: { result: RestoreResult }) {
  const { t } = useTranslation('backup');
  const { added, updated, unchanged, secretsToEnter } = result;
  return (
    <Report
      counts={[
        [t('restore.added'), added],
        [t('restore.updated'), updated],
        [t('restore.unchanged'), unchanged],
      ]}
    >
      <Banner
        tone="success"
        title={t('restore.done')}
        detail={added + updated === 0 ? t('restore.nothingNew') : undefined}
        onDismiss={dismissOutcome}
      />
      {secretsToEnter.length > 0 && (
        <Banner
          tone="warning"
          title={t('restore.enterAgain')}
          detail={secretsToEnter.join(', ')}
          actions={[
            { label: t('restore.keys'), onPress: () => router.push('/settings/keys') },
            { label: t('restore.servers'), onPress: () => router.push('/settings/servers') },
          ]}
        />
      )}
    </Report>
  );
}
