import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { useGoBack } from '@/hooks/use-go-back';
import { Card, CardSlice, IconButton, List, Screen, Text } from '@/ui';

import { useJobRuns } from '../../hooks/use-job-runs';
import { getEditorHref } from '../../model/hrefs';
import { jobs } from '../../model/job';
import { JobMenuButton } from '../JobMenuButton';
import { MissingRecordScreen } from '../MissingRecordScreen';
import { JobOverview } from './JobOverview';
import { RunRow } from './RunRow';

/** A job with its run history. */
export function JobScreen() {
  const { t } = useTranslation('jobs');
  const { id } = useLocalSearchParams<{ id: string }>();
  const goBack = useGoBack();
  const job = jobs.useOne(id);
  const jobRuns = useJobRuns(id);
  if (!job) return <MissingRecordScreen kind="job" />;

  return (
    <Screen
      title={null}
      actions={
        <>
          <IconButton
            icon={Pencil}
            label={t('edit')}
            onPress={() => router.navigate(getEditorHref(id))}
          />
          <JobMenuButton job={job} onDeleted={goBack} />
        </>
      }
    >
      <List
        data={jobRuns}
        keyExtractor={(run) => run.id}
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === jobRuns.length - 1}>
            <RunRow run={item} />
          </CardSlice>
        )}
        ListHeaderComponent={<JobOverview job={job} />}
        ListEmptyComponent={
          <Card padded>
            <Text variant="label" tone="muted">
              {t('history.empty')}
            </Text>
          </Card>
        }
      />
    </Screen>
  );
}
