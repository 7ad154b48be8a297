import { runMessages } from '@consort/engine/jobs';
import type { TaskSummary } from '@consort/protocol';

import { callServer } from '@/features/servers';
import { appendMessages, readMessages } from '@/services/storage';

import { jobs } from '../job';
import { createRun, isActive, runs } from '../runs/run';
import { advanceImportCursor, getImportCursor } from './import-cursors';
import { applyTask, fetchTask, watchTask } from './server-runs';
import { scopeDefinition } from './task-mapping';

/** Newest first. */
async function listTasksSince(
  serverId: string,
  since: number,
  signal: AbortSignal,
): Promise<TaskSummary[]> {
  const tasks: TaskSummary[] = [];
  let cursor: string | undefined;
  do {
    const page = await callServer(serverId, (client) => client.tasks({ since, cursor }, signal));
    tasks.push(...page.tasks);
    cursor = page.next ?? undefined;
  } while (cursor);
  return tasks;
}

async function importTask(serverId: string, taskId: string, signal: AbortSignal): Promise<void> {
  const task = await fetchTask(serverId, taskId, 0, signal);
  if (!task?.ran || !task.jobId) return;
  const { jobId, trigger, startedAt } = task;
  const snapshot = scopeDefinition(serverId, task.ran.job);
  const { request, reply } = runMessages(snapshot, {
    runId: taskId,
    startedAt,
    notes: task.ran.notes,
  });
  // An earlier attempt may have stored the messages and then failed.
  const hasMessages = (await readMessages(taskId)).length > 0;
  signal.throwIfAborted();
  if (!hasMessages) await appendMessages(taskId, [request, reply], { remote: true });
  // The job may have been deleted meanwhile. Launch then sweeps the orphaned transcript.
  if (!jobs.get(jobId)) return;
  const run = createRun({ id: taskId, jobId, serverId, trigger, snapshot, startedAt, isNew: true });
  runs.put(run);
  try {
    await applyTask(serverId, run, task);
  } finally {
    if (isActive(runs.get(taskId) ?? task)) watchTask(serverId, taskId);
  }
}

/** Downloads the runs of this phone's jobs that were started by a schedule or by another phone. */
export async function importRuns(serverId: string, signal: AbortSignal): Promise<void> {
  const { since, handledTaskIds } = getImportCursor(serverId);
  const tasks = await listTasksSince(serverId, since, signal);
  for (const { id, jobId } of tasks) {
    const storedRun = runs.get(id);
    // A task whose submission timed out can arrive after its run was marked as lost.
    if (storedRun?.failure === 'lost') watchTask(serverId, id);
    if (storedRun || handledTaskIds.includes(id)) continue;
    if (jobId && jobs.get(jobId)) await importTask(serverId, id, signal);
  }
  signal.throwIfAborted();
  advanceImportCursor(serverId, tasks);
}
