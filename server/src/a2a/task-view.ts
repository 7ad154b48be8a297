import { Artifact, Message, Task, TaskState, type TaskStatus } from '@a2a-js/sdk';
import type { RunStatus } from '@consort/engine/jobs';
import { eventsToMetadata } from '@consort/engine/participants';
import { isCall } from '@consort/engine/transcript';

import type { EventBatch, Run, RunProgress } from '../runs';

export const STATE_OF: Record<RunStatus, TaskState> = {
  queued: TaskState.TASK_STATE_SUBMITTED,
  running: TaskState.TASK_STATE_WORKING,
  succeeded: TaskState.TASK_STATE_COMPLETED,
  failed: TaskState.TASK_STATE_FAILED,
  cancelled: TaskState.TASK_STATE_CANCELED,
};

export const getTaskRef = ({ id, contextId }: RunProgress) => ({
  taskId: id,
  contextId: contextId ?? id,
});

function agentMessage(run: RunProgress, key: string | number, part: object): Message {
  return Message.fromJSON({
    ...getTaskRef(run),
    messageId: `${run.id}-${key}`,
    role: 'ROLE_AGENT',
    parts: [part],
  });
}

export function statusOf(run: RunProgress): TaskStatus {
  const error = run.result?.error;
  return {
    state: STATE_OF[run.status],
    message: error ? agentMessage(run, 'failure', { text: error }) : undefined,
    timestamp: new Date(run.endedAt ?? run.startedAt).toISOString(),
  };
}

/**
 * The part's text is for any client, and its metadata carries `batch` for the app. The result
 * depends only on `batch`, because A2A requires all streams of a task to get the same events.
 */
export function createProgressStatus(run: RunProgress, batch: EventBatch): TaskStatus {
  const events = batch.map(({ event }) => event);
  const tools = events.flatMap((event) =>
    event.type === 'step-start' && isCall(event.step) ? (event.step.name ?? []) : [],
  );
  const text = tools.length > 0 ? `Using ${[...new Set(tools)].join(', ')}` : '';
  return {
    state: STATE_OF.running,
    message: agentMessage(run, batch.at(-1)?.seq ?? 0, {
      text,
      metadata: eventsToMetadata(events),
    }),
    timestamp: undefined,
  };
}

export function artifactsOf({ id, result }: RunProgress): Artifact[] {
  if (!result?.text) return [];
  const parts = [{ text: result.text, mediaType: 'text/markdown' }];
  return [Artifact.fromJSON({ artifactId: `${id}-answer`, name: 'Answer', parts })];
}

/** A task is one turn, so its history is the one message that began it. */
export function taskOf(run: Run, historyLength?: number): Task {
  const { work } = run;
  const history =
    work.kind === 'agent' && historyLength !== 0
      ? [
          {
            ...getTaskRef(run),
            messageId: work.messageId,
            role: 'ROLE_USER',
            parts: [{ text: work.text }],
          },
        ]
      : [];
  return {
    ...Task.fromJSON({ id: run.id, contextId: run.contextId, history }),
    status: statusOf(run),
    artifacts: artifactsOf(run),
  };
}
