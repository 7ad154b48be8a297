import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useGoBack } from '@/hooks/use-go-back';

import { jobs } from '../../model/job';
import { MissingRecordScreen } from '../MissingRecordScreen';
import { JobEditor } from './JobEditor';

export function EditJobScreen() {
  const { t } = useTranslation('jobs');
  const goBack = useGoBack();
  const job = jobs.useOne(useLocalSearchParams<{ id: string }>().id);
  if (!job) return <MissingRecordScreen kind="job" />;
  return <JobEditor key={job.id} title={t('edit')} initialJob={job} onSaved={goBack} />;
}
