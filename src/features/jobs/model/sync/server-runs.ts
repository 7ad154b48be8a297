import { faultRecordOf, type FaultCode } from '@consort/engine/core';
import type { Message } from '@consort/engine/transcript';
import type { Task, TaskRequest } from '@consort/protocol';

import { callServer } from '@/features/servers';
import { endIfStreaming, readMessages, saveMessage } from '@/services/storage';

import { isActive, runs, type Run } from '../runs/run';
import { updateRun } from '../runs/run-summary';
import { markTaskHandled } from './import-cursors';
import { pollNow, startPolling, stopPolling } from './polling';
import {
  applyTaskEvents,
  createTaskMessages,
  scopeDefinition,
  summarizeTask,
} from './task-mapping';

const TASK_POLL_INTERVAL_MS = 3000;

/** After these, the server may or may not have received the request. */
const AMBIGUOUS_FAULTS: FaultCode[] = ['unreachable', 'bad_response', 'server_error'];

/**
 * Kept in memory only. After a restart the reply is rebuilt from the first event, so a crash
 * between two writes can never apply an event twice.
 */
interface TaskProgress {
  reply: Message;
  lastSeq: number;
}

const getPollId = (serverId: string, runId: string) => ({ serverId, topic: `task/${runId}` });

/** Resolves to null when the server has no task `runId`, or has been removed from the phone. */
export async function fetchTask(
  serverId: string,
  runId: string,
  afterSeq: number,
  signal: AbortSignal,
): Promise<Task | null> {
  try {
    return await callServer(serverId, (client) => client.task(runId, afterSeq, signal));
  } catch (error) {
    if (faultRecordOf(error).code === 'not_found') return null;
    throw error;
  }
}

/** Stores the reply before the run's summary, so that a run never ends ahead of its transcript. */
async function storeTask(
  serverId: string,
  run: Run,
  task: Task,
  previous: TaskProgress | undefined,
): Promise<TaskProgress> {
  const snapshot = task.ran ? scopeDefinition(serverId, task.ran.job) : run.snapshot;
  const previousReply = previous?.reply ?? createTaskMessages(snapshot, task).reply;
  const reply = applyTaskEvents(serverId, previousReply, task);
  if (reply !== previousReply) await saveMessage(reply, { remote: true });
  updateRun(run.id, summarizeTask(snapshot, task, reply));
  return { reply, lastSeq: task.events.at(-1)?.seq ?? previous?.lastSeq ?? 0 };
}

async function markRunLost({ id, startedAt }: Run): Promise<void> {
  const [, storedReply] = await readMessages(id);
  const reply = storedReply && endIfStreaming(storedReply);
  if (reply) await saveMessage(reply, { remote: true });
  updateRun(id, { status: 'failed', failure: 'lost', endedAt: reply?.endedAt ?? startedAt });
}

/** Polls the task of an active run for new events, until it ends or the run is deleted. */
export function watchTask(serverId: string, runId: string): void {
  const pollId = getPollId(serverId, runId);

  async function pollTask(signal: AbortSignal, previous: TaskProgress | undefined) {
    const task = runs.get(runId)
      ? await fetchTask(serverId, runId, previous?.lastSeq ?? 0, signal)
      : null;
    signal.throwIfAborted();
    const run = runs.get(runId);
    const progress = run && task ? await storeTask(serverId, run, task, previous) : undefined;
    if (run && !task) await markRunLost(run);
    if (!task || !isActive(task)) stopPolling(pollId);
    return progress;
  }

  startPolling({ ...pollId, intervalMs: TASK_POLL_INTERVAL_MS, poll: pollTask });
}

export function watchActiveTasks(): void {
  for (const run of runs.all()) if (run.serverId && isActive(run)) watchTask(run.serverId, run.id);
}

/**
 * Submits the task of a stored run. A refusal deletes the run and is thrown. When the response is
 * lost, the run stays queued and polling finds out whether the task arrived.
 */
export async function submitTask(
  serverId: string,
  runId: string,
  request: TaskRequest,
): Promise<void> {
  try {
    await callServer(serverId, (client) => client.submitTask(runId, request));
  } catch (error) {
    if (!AMBIGUOUS_FAULTS.includes(faultRecordOf(error).code)) {
      runs.remove(runId);
      throw error;
    }
  }
  markTaskHandled(serverId, runId);
  watchTask(serverId, runId);
}

export async function cancelTask(serverId: string, runId: string): Promise<void> {
  await callServer(serverId, (client) => client.cancelTask(runId));
  await pollNow(getPollId(serverId, runId));
}
