import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Import from 'lucide-react-native/icons/import';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { formatBytes } from '@/i18n';
import { Banner, Page, Row, Screen, Section } from '@/ui';

import { BACKUP_LIMIT } from '../model/backup/read-backup';
import { describeFailure } from '../model/describe';
import { EXPORT_LIMIT } from '../model/import/export-files';
import { dismissOutcome, startBackup, startImport, startRestore, useTransfer } from '../store';
import { ImportReport } from './ImportReport';
import { RestoreReport } from './RestoreReport';
import { TransferProgress } from './TransferProgress';

export function DataScreen() {
  const { t } = useTranslation('backup');
  const busy = useTransfer(({ running }) => running !== undefined);
  const outcome = useTransfer((transfer) => transfer.outcome);
  return (
    <Screen title={t('title')} pinned={busy && <TransferProgress />}>
      {/* The key brings the page back to its top, where a result appears. */}
      <Page key={outcome?.type}>
        {outcome?.type === 'restored' && <RestoreReport result={outcome.result} />}
        {outcome?.type === 'imported' && <ImportReport result={outcome.result} />}
        {outcome?.type === 'failed' && (
          <Banner
            title={t(`failed.${outcome.phase}`)}
            detail={describeFailure(outcome.error)}
            onDismiss={dismissOutcome}
          />
        )}
        <Section
          title={t('backup.section')}
          hint={t('backup.hint', { limit: formatBytes(BACKUP_LIMIT) })}
        >
          <Row
            icon={Share}
            title={t('backup.make')}
            detail={t('backup.makeDetail')}
            disabled={busy}
            onPress={startBackup}
          />
          <Row
            icon={ArchiveRestore}
            title={t('restore.start')}
            detail={t('restore.detail')}
            disabled={busy}
            onPress={startRestore}
          />
        </Section>
        <Section
          title={t('import.section')}
          hint={t('import.hint', { limit: formatBytes(EXPORT_LIMIT) })}
        >
          <Row
            icon={Import}
            title={t('import.start')}
            detail={t('import.detail')}
            disabled={busy}
            onPress={startImport}
          />
        </Section>
      </Page>
    </Screen>
  );
}
