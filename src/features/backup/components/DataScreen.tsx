import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Import from 'lucide-react-native/icons/import';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { formatBytes } from '@/i18n';
import { countUnreadableRecords } from '@/services/storage';
import { Banner, Page, Row, Screen, Section } from '@/ui';

import { MAX_BACKUP_BYTES } from '../model/backup/format';
import { describeError } from '../model/describe-error';
import { MAX_EXPORT_BYTES } from '../model/import/limits';
import { dismissOutcome, startBackup, startImport, startRestore, useTransfer } from '../store';
import { ImportReport } from './ImportReport';
import { RestoreReport } from './RestoreReport';
import { TransferProgress } from './TransferProgress';

export function DataScreen() {
  const { t } = useTranslation('backup');
  const isBusy = useTransfer(({ progress }) => progress !== undefined);
  const outcome = useTransfer((transfer) => transfer.outcome);
  const unreadableCount = countUnreadableRecords();
  return (
    <Screen title={t('title')} pinned={isBusy && <TransferProgress />}>
      {/* Changing the key resets the scroll position, so that a new report is in view. */}
      <Page key={outcome?.type}>
        {outcome?.type === 'restored' && <RestoreReport result={outcome.result} />}
        {outcome?.type === 'imported' && <ImportReport result={outcome.result} />}
        {outcome?.type === 'failed' && (
          <Banner
            title={t(`failed.${outcome.phase}`)}
            detail={describeError(outcome.error)}
            onDismiss={dismissOutcome}
          />
        )}
        {unreadableCount > 0 && (
          <Banner
            tone="warning"
            title={t('unreadable.title', { count: unreadableCount })}
            detail={t('unreadable.detail')}
          />
        )}
        <Section
          title={t('backup.section')}
          hint={t('backup.hint', { limit: formatBytes(MAX_BACKUP_BYTES) })}
        >
          <Row
            icon={Share}
            title={t('backup.make')}
            detail={t('backup.makeDetail')}
            disabled={isBusy}
            onPress={startBackup}
          />
          <Row
            icon={ArchiveRestore}
            title={t('restore.start')}
            detail={t('restore.detail')}
            disabled={isBusy}
            onPress={startRestore}
          />
        </Section>
        <Section
          title={t('import.section')}
          hint={t('import.hint', { limit: formatBytes(MAX_EXPORT_BYTES) })}
        >
          <Row
            icon={Import}
            title={t('import.start')}
            detail={t('import.detail')}
            disabled={isBusy}
            onPress={startImport}
          />
        </Section>
      </Page>
    </Screen>
  );
}
