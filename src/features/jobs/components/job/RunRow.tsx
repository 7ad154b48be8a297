import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '@/i18n';
import { Cluster, Row, Text } from '@/ui';

import { getRunHref } from '../../model/hrefs';
import type { Run } from '../../model/runs/run';
import { describeFailure, describeRunMetadata } from '../../model/runs/run-text';
import { NewBadge } from '../NewBadge';
import { RunDeviations } from '../RunDeviations';
import { RunStatus } from '../RunStatus';

export const RunRow = memo(function RunRow({ run }: { run: Run }) {
  const { t } = useTranslation('jobs');
  const summary = run.resultSnippet || describeFailure(run);
  return (
    <Row
      chevron
      title={formatDate(run.startedAt, 'dateTime')}
      trailing={run.isNew && <NewBadge label={t('run.new')} />}
      onPress={() => router.navigate(getRunHref(run.id))}
    >
      <Cluster>
        <RunStatus run={run} />
        <RunDeviations run={run} />
        <Text variant="detail" tone="subtle">
          {describeRunMetadata(run)}
        </Text>
      </Cluster>
      {!!summary && (
        <Text variant="detail" tone="muted" numberOfLines={1}>
          {summary}
        </Text>
      )}
    </Row>
  );
});
