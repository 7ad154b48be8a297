import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';

import { useDetailPath, useOpenDetail } from '@/hooks/use-panes';
import { formatRecent } from '@/i18n';
import { Button, Cluster, Row, Text } from '@/ui';

import { useJobRuns } from '../../hooks/use-job-runs';
import { useRunJob } from '../../hooks/use-run-job';
import { getJobHref } from '../../model/hrefs';
import type { Job } from '../../model/job';
import { findActiveRun } from '../../model/runs/run-control';
import { describeSchedule } from '../../model/schedule-text';
import { JobMenuButton } from '../JobMenuButton';
import { NewBadge } from '../NewBadge';
import { RunDeviations } from '../RunDeviations';
import { RunStatus } from '../RunStatus';

export function JobRow({ job, indentStyle }: { job: Job; indentStyle: ViewStyle }) {
  const { t } = useTranslation('jobs');
  const openDetail = useOpenDetail();
  const runJob = useRunJob(openDetail);
  const jobRuns = useJobRuns(job.id);
  const [lastRun] = jobRuns;
  const newRunCount = jobRuns.filter(({ isNew }) => isNew).length;
  const action = findActiveRun(job, jobRuns) ? 'viewRun' : 'runJob';

  return (
    <Row
      title={job.name}
      lines={2}
      highlighted={useDetailPath()?.startsWith(`/jobs/${job.id}`)}
      onPress={() => openDetail(getJobHref(job.id))}
      style={indentStyle}
      actions={
        <>
          <Button
            compact
            label={t(action)}
            aria-label={t(`${action}Named`, { name: job.name })}
            onPress={() => runJob(job)}
          />
          <JobMenuButton job={job} />
        </>
      }
    >
      <Cluster>
        {lastRun && <RunStatus run={lastRun} />}
        <Text variant="detail" tone="muted">
          {lastRun ? formatRecent(lastRun.startedAt) : t('neverRun')}
        </Text>
        {newRunCount > 0 && <NewBadge label={t('run.newCount', { count: newRunCount })} />}
      </Cluster>
      {lastRun && <RunDeviations run={lastRun} />}
      {job.schedule && (
        <Text variant="detail" tone="subtle" numberOfLines={2}>
          {job.schedule.paused ? t('schedule.paused') : describeSchedule(job.schedule)}
        </Text>
      )}
    </Row>
  );
}
