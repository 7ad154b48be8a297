import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTranscriptHost } from '@/features/conversation';
import { ThreadList } from '@/features/transcript';
import { loadOlderMessages, useTranscript } from '@/services/storage';
import { EmptyState, Loading } from '@/ui';

import type { Run } from '../../model/runs/run';
import { RunPlan } from './RunPlan';

export function RunTranscript({ run }: { run: Run }) {
  const { t } = useTranslation(['jobs', 'common']);
  const { status, messages } = useTranscript(run.id);
  const host = useTranscriptHost();
  const reply = messages.at(-1);
  const { steps } = run.snapshot;
  return (
    <View style={styles.fill}>
      {status === 'loading' && <Loading />}
      {status === 'failed' && (
        <EmptyState
          icon={FileX}
          title={t('run.unreadable')}
          actions={[{ label: t('common:retry'), onPress: () => loadOlderMessages(run.id) }]}
        />
      )}
      {status === 'ready' && (
        <ThreadList
          fromTop
          messages={messages}
          host={host}
          header={reply && steps.length > 0 && <RunPlan steps={steps} reply={reply} />}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
