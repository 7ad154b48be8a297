import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatRecent } from '@/i18n';
import { Button, Cluster, Screen, space, Text } from '@/ui';

import { isActive, runs } from '../../model/runs/run';
import { cancelRun } from '../../model/runs/run-control';
import { describeRunMetadata, joinLabels } from '../../model/runs/run-text';
import { MissingRecordScreen } from '../MissingRecordScreen';
import { RunDeviations } from '../RunDeviations';
import { RunStatus } from '../RunStatus';
import { RunFooter } from './RunFooter';
import { RunMenuButton } from './RunMenuButton';
import { RunNotice } from './RunNotice';
import { RunTranscript } from './RunTranscript';

export function RunScreen() {
  const { t } = useTranslation(['jobs', 'common']);
  const { runId } = useLocalSearchParams<{ runId: string }>();
  const run = runs.useOne(runId);
  const isNew = run?.isNew;

  useEffect(() => {
    if (isNew) runs.update(runId, { isNew: false });
  }, [isNew, runId]);

  if (!run) return <MissingRecordScreen kind="run" />;
  return (
    <Screen
      title={run.snapshot.name}
      // Cancel is kept away from Run again, so that a double tap cannot cancel the run it started.
      actions={
        isActive(run) ? (
          <Button
            compact
            variant="danger"
            label={t('common:cancel')}
            aria-label={t('run.cancel')}
            onPress={() => cancelRun(run)}
          />
        ) : (
          <RunMenuButton run={run} />
        )
      }
      pinned={
        <>
          <Cluster role="status" aria-label={t('run.statusLabel')} style={styles.status}>
            <RunStatus pill run={run} />
            <RunDeviations run={run} />
            <Text variant="detail" tone="muted">
              {joinLabels([formatRecent(run.startedAt), describeRunMetadata(run)])}
            </Text>
          </Cluster>
          <RunNotice run={run} />
        </>
      }
    >
      <RunTranscript key={run.id} run={run} />
      <RunFooter run={run} />
    </Screen>
  );
}

const styles = StyleSheet.create({ status: { rowGap: space.xs } });
