import type { TaskSummary } from '@consort/protocol';

import { callServer } from '@/features/servers';
import { appendMessages, readMessages } from '@/services/storage';

import { jobs } from '../job';
import { createRun, isActive, runs } from '../runs/run';
import { updateRun } from '../runs/run-summary';
import { advanceImportCursor, getImportCursor } from './import-cursors';
import { fetchTask, watchTask } from './server-runs';
import {
  applyTaskEvents,
  createTaskMessages,
  scopeDefinition,
  summarizeTask,
} from './task-mapping';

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
  const { request, reply: emptyReply } = createTaskMessages(snapshot, task);
  const reply = applyTaskEvents(serverId, emptyReply, task);
  // An earlier attempt may have stored the messages and then failed.
  const hasMessages = (await readMessages(taskId)).length > 0;
  signal.throwIfAborted();
  if (!hasMessages) await appendMessages(taskId, [request, reply], { remote: true });
  // The job may have been deleted meanwhile. Launch then sweeps the orphaned transcript.
  if (!jobs.get(jobId)) return;
  runs.put(createRun({ id: taskId, jobId, serverId, trigger, snapshot, startedAt, isNew: true }));
  // Messages of an earlier attempt may be outdated, so polling rebuilds them and ends the run.
  if (!hasMessages) updateRun(taskId, summarizeTask(snapshot, task, reply));
  if (hasMessages || isActive(task)) watchTask(serverId, taskId);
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
