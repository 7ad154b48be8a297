import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useModelInfo } from '@/features/providers';
import { useServer } from '@/features/servers';
import { Button, Card, Cluster, SectionTitle, space, Status, Text } from '@/ui';

import { useJobRuns } from '../../hooks/use-job-runs';
import { useRunJob } from '../../hooks/use-run-job';
import { useStepTargets } from '../../hooks/use-step-targets';
import type { Job } from '../../model/job';
import { findActiveRun } from '../../model/runs/run-control';
import { getStepName } from '../../model/step-targets';
import { ScheduleSyncBanner } from '../ScheduleSyncBanner';
import { ScheduleCard } from './ScheduleCard';

/** Everything above the run history. */
export function JobOverview({ job }: { job: Job }) {
  const { t } = useTranslation(['jobs', 'folders']);
  const runJob = useRunJob((href) => router.navigate(href));
  const server = useServer(job.serverId);
  const model = useModelInfo(job);
  const targets = useStepTargets();
  const activeRun = findActiveRun(job, useJobRuns(job.id));
  const serverLabel = server
    ? t('target.onServer', { name: server.name })
    : t('target.serverRemoved');

  return (
    <>
      <View style={styles.sections}>
        <View style={styles.heading}>
          <Text role="heading" aria-level={1} variant="display">
            {job.name}
          </Text>
          <Cluster style={styles.badges}>
            <Status pill label={job.target === 'device' ? t('target.onDevice') : serverLabel} />
            <Status pill label={model?.displayName ?? job.modelId} />
            {job.noteIds.length > 0 && (
              <Status pill label={t('folders:count.notes', { count: job.noteIds.length })} />
            )}
          </Cluster>
        </View>
        <Card padded>
          <Text numberOfLines={4}>{job.prompt}</Text>
          {job.steps.length > 0 && (
            <Text variant="detail" tone="muted" numberOfLines={3}>
              {t('steps.summary', {
                count: job.steps.length,
                names: job.steps.map((step) => getStepName(step, targets)).join(' → '),
              })}
            </Text>
          )}
        </Card>
        <Button
          variant="primary"
          icon={activeRun ? undefined : Play}
          label={t(activeRun ? 'viewActiveRun' : 'runJob')}
          onPress={() => runJob(job)}
        />
        <ScheduleSyncBanner jobId={job.id} />
        {job.schedule && <ScheduleCard jobId={job.id} schedule={job.schedule} />}
      </View>
      <SectionTitle inList>{t('history.title')}</SectionTitle>
    </>
  );
}

const styles = StyleSheet.create({
  sections: { gap: space.lg, paddingBottom: space.sm },
  heading: { gap: space.sm, paddingHorizontal: space.xs },
  badges: { rowGap: space.sm },
});
