import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space, UnreadableRecords } from '@/ui';

import { removeJobs } from '../../actions/job-actions';
import { jobs } from '../../model/job';
import { runs } from '../../model/runs/run';

/** Unreadable runs are listed with the jobs, because their `jobId` is unknown. */
export function UnreadableJobsAndRuns() {
  const { t } = useTranslation();
  const jobIds = jobs.useUnreadableIds();
  const runIds = runs.useUnreadableIds();
  if (jobIds.length + runIds.length === 0) return null;

  return (
    <View style={styles.container}>
      <UnreadableRecords
        ids={jobIds}
        getTitle={() => t('unreadable.job')}
        hint={t('unreadable.jobHint')}
        onDelete={(id) => removeJobs([{ id }])}
      />
      <UnreadableRecords ids={runIds} getTitle={() => t('unreadable.run')} onDelete={runs.remove} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: space.lg, paddingBottom: space.lg } });
