import type { ItemRemover } from '@/features/folders';
import { i18n } from '@/i18n';
import { askToConfirm, showToast } from '@/ui';

import type { Job } from '../model/job';
import { deleteJobs, moveJob } from '../model/job-changes';
import { getJobRuns, isActive, runs } from '../model/runs/run';

const t = i18n.getFixedT(null, ['jobs', 'common']);

export function moveJobOrExplain(job: Job, folderId: string | null): void {
  if (!moveJob(job, folderId)) showToast({ message: t('moveRefused', { name: job.name }) });
}

function getDeletionWarnings(deletedJobs: Job[]): string[] {
  const runCount = deletedJobs.flatMap(({ id }) => getJobRuns(id)).length;
  const scheduleCount = deletedJobs.filter(({ schedule }) => schedule?.paused === false).length;
  return [
    ...(runCount > 0 ? [t('delete.runs', { count: runCount })] : []),
    ...(scheduleCount > 0 ? [t('delete.schedules', { count: scheduleCount })] : []),
  ];
}

/** The records go at once. Cancelling a run on a server that does not answer is reported later. */
export function removeJobs(deletedJobs: Pick<Job, 'id'>[]): void {
  void deleteJobs(deletedJobs.map(({ id }) => id)).then((uncancelledCount) => {
    if (uncancelledCount > 0) showToast({ message: t('delete.notCancelled') });
  });
}

export const jobRemover: ItemRemover<Job> = {
  getWarnings: getDeletionWarnings,
  removeItems: removeJobs,
};

/** Resolves to true when the user confirmed and the job was deleted. */
export async function confirmAndDeleteJob(job: Job): Promise<boolean> {
  const items = getDeletionWarnings([job]);
  const isConfirmed = await askToConfirm({
    title: t('delete.title', { name: job.name }),
    message: t(items.length > 0 ? 'delete.messageWithItems' : 'delete.message'),
    items,
    confirmLabel: t('common:delete'),
    danger: true,
  });
  if (isConfirmed) removeJobs([job]);
  return isConfirmed;
}

export async function confirmAndClearHistory(job: Job): Promise<void> {
  const endedRunIds = getJobRuns(job.id).flatMap((run) => (isActive(run) ? [] : run.id));
  const isConfirmed = await askToConfirm({
    title: t('history.clearTitle', { count: endedRunIds.length }),
    message: t('history.clearMessage'),
    confirmLabel: t('common:delete'),
    danger: true,
  });
  if (isConfirmed) runs.remove(...endedRunIds);
}
