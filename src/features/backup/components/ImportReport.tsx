import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/ui';

import { describeFailure } from '../model/describe';
import type { ImportResult } from '../model/import/import-chats';
import { dismissOutcome } from '../store';
import { Report } from './Report';

const EXPLAINED = ['alreadyHere', 'empty', 'failed', 'unknownParts'] as const;

export function ImportReport({ result }: { result: ImportResult }) {
  const { t } = useTranslation('backup');
  const { imported, alreadyHere, empty, failed, cancelled, problems, missingShards } = result;
  const notes = EXPLAINED.filter((kind) => result[kind] > 0).map((kind) =>
    t(`import.note.${kind}`, { count: result[kind] }),
  );
  const title = imported > 0 ? t('import.done', { count: imported }) : t('import.nothing');
  return (
    <Report
      counts={[
        [t('import.imported'), imported],
        [t('import.skipped'), alreadyHere + empty],
        [t('import.failed'), failed],
      ]}
    >
      <Banner
        tone={imported > 0 && !cancelled ? 'success' : 'muted'}
        title={cancelled ? t('import.cancelled') : title}
        detail={(cancelled ? [t('import.cancelledDetail'), ...notes] : notes).join(' ')}
        actions={
          imported > 0
            ? [{ label: t('import.show'), onPress: () => router.dismissTo('/chats') }]
            : []
        }
        onDismiss={dismissOutcome}
      />
      {problems.map(({ file, problem }, index) => (
        <Banner key={index} title={file} detail={describeFailure(problem)} />
      ))}
      {missingShards.length > 0 && (
        <Banner
          tone="warning"
          title={t('import.missing')}
          detail={t('import.missingDetail', { names: missingShards.join(', ') })}
        />
      )}
    </Report>
  );
}
