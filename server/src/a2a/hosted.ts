import { randomUUID } from 'node:crypto';

import type { SendMessageRequest, StreamResponse, TaskStatus } from '@a2a-js/sdk';
import {
  TaskNotCancelableError,
  TaskNotFoundError,
  UnsupportedOperationError,
} from '@a2a-js/sdk/errors';

import type { HostedAgent } from '../agents';
import type { Database } from '../database';
import { findRun, type Run, type Runner } from '../runs';
import type { AgentService } from './handler';
import { listTasks } from './list-tasks';
import { readMessage } from './read-message';
import { splitOversizedBatch } from './split-batch';
import { artifactsOf, createProgressStatus, getTaskRef, statusOf, taskOf } from './task-view';

/** Below the 60 s idle timeout of the conductor and of common reverse proxies. */
const KEEP_ALIVE_INTERVAL_MS = 15_000;

/** Yields `task`, then all of its events from the first, so a late subscriber misses none. */
async function* streamTask(
  runner: Runner,
  task: Run,
  signal: AbortSignal,
): AsyncGenerator<StreamResponse, void> {
  const eventFields = { ...getTaskRef(task), metadata: undefined };
  const createStatusUpdate = (status: TaskStatus): StreamResponse => ({
    payload: { $case: 'statusUpdate', value: { ...eventFields, status } },
  });
  yield { payload: { $case: 'task', value: taskOf(task) } };
  let lastSentAt = Date.now();
  for await (const { run, batches } of runner.follow(task.id, signal)) {
    for (const batch of batches.flatMap(splitOversizedBatch)) {
      lastSentAt = Date.now();
      yield createStatusUpdate(createProgressStatus(run, batch));
    }
    for (const artifact of artifactsOf(run)) {
      const value = { ...eventFields, artifact, append: false, lastChunk: true };
      yield { payload: { $case: 'artifactUpdate', value } };
    }
    if (run.endedAt !== null || Date.now() - lastSentAt > KEEP_ALIVE_INTERVAL_MS) {
      lastSentAt = Date.now();
      yield createStatusUpdate(statusOf(run));
    }
  }
}

/** Each task is a durable run, which goes on when its client leaves. `signal` is the client's. */
export function hostedService(
  db: Database,
  runner: Runner,
  agent: HostedAgent,
  signal: AbortSignal,
): AgentService {
  async function find(id: string): Promise<Run> {
    const run = await findRun(db, id);
    if (run?.agentId !== agent.id) throw new TaskNotFoundError();
    return run;
  }

  async function begin({ message }: SendMessageRequest): Promise<Run> {
    const { messageId, contextId, taskId, text } = readMessage(message);
    if (taskId) {
      await find(taskId);
      throw new UnsupportedOperationError(
        'A task takes one message. Send the next with its contextId alone.',
      );
    }
    const id = randomUUID();
    const work = { kind: 'agent', messageId, text } as const;
    await runner.submit({
      id,
      name: agent.name,
      agentId: agent.id,
      contextId: contextId || randomUUID(),
      work,
    });
    return find(id);
  }

  return {
    async sendMessage(request) {
      const { returnImmediately, historyLength } = request.configuration ?? {};
      const begun = await begin(request);
      if (returnImmediately) return taskOf(begun, historyLength);
      for await (const { run } of runner.follow(begun.id, signal)) if (run.endedAt !== null) break;
      return taskOf(await find(begun.id), historyLength);
    },
    async *sendMessageStream(request) {
      yield* streamTask(runner, await begin(request), signal);
    },
    async *resubscribe({ id }) {
      const run = await find(id);
      if (run.endedAt !== null)
        throw new UnsupportedOperationError('The task has ended. Get it instead.');
      yield* streamTask(runner, run, signal);
    },
    getTask: async ({ id, historyLength }) => taskOf(await find(id), historyLength),
    listTasks: (request) => listTasks(db, agent.id, request),
    async cancelTask({ id }) {
      await runner.cancel((await find(id)).id);
      const run = await find(id);
      if (run.status !== 'cancelled')
        throw new TaskNotCancelableError('The task has already ended.');
      return taskOf(run);
    },
  };
}
