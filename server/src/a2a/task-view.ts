import { Artifact, Message, Task, TaskState, type TaskStatus } from '@a2a-js/sdk';
import type { RunStatus } from '@consort/engine/jobs';
import { eventsToMetadata } from '@consort/engine/participants';
import { isCall } from '@consort/engine/transcript';

import type { Run, RunUpdate, RunProgress } from '../runs';

export const STATE_OF: Record<RunStatus, TaskState> = {
  queued: TaskState.TASK_STATE_SUBMITTED,
  running: TaskState.TASK_STATE_WORKING,
  succeeded: TaskState.TASK_STATE_COMPLETED,
  failed: TaskState.TASK_STATE_FAILED,
  cancelled: TaskState.TASK_STATE_CANCELED,
};

export const placeOf = ({ id, contextId }: RunProgress) => ({
  taskId: id,
  contextId: contextId ?? id,
});

function agentMessage(run: RunProgress, key: string | number, part: object): Message {
  return Message.fromJSON({
    ...placeOf(run),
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

/** Any client can show the text. Consort's own draws the agent's steps from the metadata. */
export function progressOf({ run, events: numbered }: RunUpdate): TaskStatus {
  const events = numbered.map(({ event }) => event);
  const tools = events.flatMap((event) =>
    event.type === 'step-start' && isCall(event.step) ? (event.step.name ?? []) : [],
  );
  const text = tools.length > 0 ? `Using ${[...new Set(tools)].join(', ')}` : '';
  return {
    state: STATE_OF.running,
    message: agentMessage(run, numbered.at(-1)?.seq ?? 0, {
      text,
      metadata: eventsToMetadata(events),
    }),
    timestamp: new Date().toISOString(),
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
            ...placeOf(run),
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
