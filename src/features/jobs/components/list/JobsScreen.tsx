import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Plus from 'lucide-react-native/icons/plus';
import Workflow from 'lucide-react-native/icons/workflow';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addFolder, FolderTree } from '@/features/folders';
import { useOpenDetail } from '@/hooks/use-panes';
import { compareNames } from '@/i18n';
import { createMatcher } from '@/services/text-search';
import { EmptyState, IconButton, NoMatches, Screen, SearchField } from '@/ui';

import { jobRemover } from '../../actions/job-actions';
import { jobs } from '../../model/job';
import { ScheduleSyncBanner } from '../ScheduleSyncBanner';
import { JobRow } from './JobRow';
import { UnreadableJobsAndRuns } from './UnreadableJobsAndRuns';

export function JobsScreen() {
  const { t } = useTranslation(['jobs', 'folders']);
  const openDetail = useOpenDetail();
  const [query, setQuery] = useState('');
  const storedJobs = jobs.useAll();
  const sortedJobs = useMemo(
    () => [...storedJobs].sort((a, b) => compareNames(a.name, b.name)),
    [storedJobs],
  );
  const searchResults = useMemo(() => {
    const matcher = createMatcher(query);
    return matcher
      ? sortedJobs.filter(({ name, prompt }) => matcher.test(`${name}\n${prompt}`))
      : undefined;
  }, [sortedJobs, query]);

  const openEditor = () => openDetail('/jobs/new');
  const emptyState = (
    <EmptyState
      icon={Workflow}
      title={t('empty.title')}
      hint={t('empty.hint')}
      actions={[
        { label: t('empty.startChat'), onPress: () => openDetail('/chats/new') },
        { label: t('empty.write'), onPress: openEditor },
      ]}
    />
  );

  return (
    <Screen
      root
      title={t('title')}
      actions={
        <>
          <IconButton
            icon={FolderPlus}
            label={t('folders:new')}
            onPress={() => addFolder('jobs')}
          />
          <IconButton primary icon={Plus} label={t('new')} onPress={openEditor} />
        </>
      }
      pinned={
        <>
          {(sortedJobs.length > 0 || searchResults) && (
            <SearchField label={t('search')} onSearch={setQuery} />
          )}
          <ScheduleSyncBanner />
        </>
      }
    >
      <FolderTree
        kind="jobs"
        items={sortedJobs}
        searchResults={searchResults}
        renderItem={(job, indentStyle) => <JobRow job={job} indentStyle={indentStyle} />}
        onAddItem={(folderId) => openDetail({ pathname: '/jobs/new', params: { folderId } })}
        itemRemover={jobRemover}
        header={searchResults ? undefined : <UnreadableJobsAndRuns />}
        empty={searchResults ? <NoMatches /> : emptyState}
      />
    </Screen>
  );
}
