import { faultRecordOf } from '@consort/engine/core';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FaultBanner } from '@/features/access';
import { Loading, Page, Screen } from '@/ui';

import { createBlankJob, draftJobFromChat } from '../../model/editor/new-job';
import { getJobHref } from '../../model/hrefs';
import type { Job } from '../../model/job';
import { MissingRecordScreen } from '../MissingRecordScreen';
import { JobEditor } from './JobEditor';

const openSavedJob = ({ id }: Job) => router.replace(getJobHref(id));

export function NewJobScreen() {
  const { chatId, folderId = null } = useLocalSearchParams<{
    chatId?: string;
    folderId?: string;
  }>();
  return chatId ? <JobFromChat chatId={chatId} /> : <BlankJob folderId={folderId} />;
}

function BlankJob({ folderId }: Pick<Job, 'folderId'>) {
  const { t } = useTranslation('jobs');
  const [job] = useState(() => createBlankJob({ folderId }));
  return <JobEditor title={t('new')} initialJob={job} onSaved={openSavedJob} />;
}

function JobFromChat({ chatId }: { chatId: string }) {
  const { t } = useTranslation(['jobs', 'common']);
  const { data, error, refetch } = useQuery({
    queryKey: ['job-draft', chatId],
    queryFn: () => draftJobFromChat(chatId),
    // The draft has a new job id, so it is read once for each visit and never reused.
    staleTime: Infinity,
    gcTime: 0,
  });
  if (data)
    return (
      <JobEditor
        title={t('saveAsJob')}
        initialJob={data.job}
        chatExtras={data.extras}
        onSaved={openSavedJob}
      />
    );
  if (error && faultRecordOf(error).code === 'not_found')
    return <MissingRecordScreen kind="chat" />;
  return (
    <Screen title={t('saveAsJob')}>
      <Page>
        {error ? (
          <FaultBanner fault={error} actions={[{ label: t('common:retry'), onPress: refetch }]} />
        ) : (
          <Loading />
        )}
      </Page>
    </Screen>
  );
}
