import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/ui';

import { describeError } from '../model/describe-error';
import type { ImportResult } from '../model/import/import-chats';
import { dismissOutcome } from '../store';
import { CountsCard, TransferReport } from './TransferReport';

const DETAILED_COUNTS = ['duplicate', 'empty', 'failed', 'unknownParts'] as const;

export function ImportReport({ result }: { result: ImportResult }) {
  const { t } = useTranslation('backup');
  const { counts, isCancelled, rejectedFiles, missingShards } = result;
  const hasImportedChats = counts.imported > 0;
  const title = hasImportedChats
    ? t('import.done', { count: counts.imported })
    : t('import.nothing');
  const details: string[] = DETAILED_COUNTS.filter((field) => counts[field] > 0).map((field) =>
    t(`import.note.${field}`, { count: counts[field] }),
  );
  if (isCancelled) details.unshift(t('import.cancelledDetail'));
  const showChatsAction = { label: t('import.show'), onPress: () => router.dismissTo('/chats') };

  return (
    <TransferReport>
      <Banner
        tone={hasImportedChats && !isCancelled ? 'success' : 'muted'}
        title={isCancelled ? t('import.cancelled') : title}
        detail={details.join(' ')}
        actions={hasImportedChats ? [showChatsAction] : []}
        onDismiss={dismissOutcome}
      />
      <CountsCard
        counts={[
          { label: t('import.imported'), count: counts.imported },
          { label: t('import.skipped'), count: counts.duplicate + counts.empty },
          { label: t('import.failed'), count: counts.failed },
        ]}
      />
      {rejectedFiles.map(({ fileName, error }, index) => (
        <Banner key={index} title={fileName} detail={describeError(error)} />
      ))}
      {missingShards.length > 0 && (
        <Banner
          tone="warning"
          title={t('import.missing')}
          detail={t('import.missingDetail', { names: missingShards.join(', ') })}
        />
      )}
    </TransferReport>
  );
}
