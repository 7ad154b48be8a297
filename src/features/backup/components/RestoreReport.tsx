import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/ui';

import type { RestoreResult } from '../model/backup/restore';
import { dismissOutcome } from '../store';
import { CountsCard, TransferReport } from './TransferReport';

/** The collections whose records the user created. The others are restored without being counted. */
const COUNTED_COLLECTIONS = ['chats', 'notes', 'jobs'] as const;

const SECRET_SCREENS = [
  { collectionName: 'providerKeys', labelKey: 'restore.keys', href: '/settings/keys' },
  { collectionName: 'servers', labelKey: 'restore.servers', href: '/settings/servers' },
] as const;

export function RestoreReport({ result }: { result: RestoreResult }) {
  const { t } = useTranslation('backup');
  const { recordCounts, missingSecrets } = result;
  const hasChanges = Object.values(recordCounts).some(({ restored }) => restored > 0);
  const unchangedCount = COUNTED_COLLECTIONS.reduce(
    (sum, name) => sum + (recordCounts[name]?.unchanged ?? 0),
    0,
  );
  const unchangedDetail = hasChanges
    ? t('restore.unchanged', { count: unchangedCount })
    : t('restore.nothingNew');
  const secretActions = SECRET_SCREENS.filter((screen) =>
    missingSecrets.some(({ collectionName }) => collectionName === screen.collectionName),
  ).map(({ labelKey, href }) => ({ label: t(labelKey), onPress: () => router.navigate(href) }));

  return (
    <TransferReport>
      <Banner
        tone="success"
        title={t('restore.done')}
        detail={unchangedCount > 0 ? unchangedDetail : undefined}
        onDismiss={dismissOutcome}
      />
      <CountsCard
        counts={COUNTED_COLLECTIONS.map((name) => ({
          label: t(`restore.${name}`),
          count: recordCounts[name]?.restored ?? 0,
        }))}
      />
      {missingSecrets.length > 0 && (
        <Banner
          tone="warning"
          title={t('restore.enterAgain')}
          detail={missingSecrets.map(({ label }) => label).join(', ')}
          actions={secretActions}
        />
      )}
    </TransferReport>
  );
}
