import { randomUUID } from 'node:crypto';

import { TaskArtifactUpdateEvent, TaskState, TaskStatusUpdateEvent } from '@a2a-js/sdk';
import { AgentEvent, type ExecutionEventBus } from '@a2a-js/sdk/server';
import { eventsToMetadata } from '@consort/engine/participants';
import type { TranscriptEvent } from '@consort/engine/transcript';

import type { AgentResult, Delegation, OwnStep } from './agent-script';

function stepStart(
  { name, source = 'tools', input }: OwnStep,
  id: string,
  round: number,
): TranscriptEvent {
  return {
    type: 'step-start',
    step: {
      id,
      ownerId: '',
      seq: round,
      round,
      type: 'tool_call',
      targetId: `${source}/${name}`,
      name,
      source,
      readOnly: true,
      input,
      output: null,
      status: 'running',
      startedAt: Date.now(),
      endedAt: null,
    },
  };
}

/**
 * Publishes one turn of a task. An agent streams its text as an artifact, like any A2A agent,
 * until it reports a step: from then on it streams transcript events, like a hosted one.
 */
export function createTaskReporter(bus: ExecutionEventBus, { taskId, contextId }: Delegation) {
  const answerId = randomUUID();
  let stepsTaken = 0;
  let said = '';

  function report(state: TaskState, text?: string, events?: TranscriptEvent[]): void {
    const parts = [{ text, metadata: events && eventsToMetadata(events) }];
    const message = { messageId: randomUUID(), role: 'ROLE_AGENT', taskId, contextId, parts };
    const status = {
      state,
      timestamp: new Date().toISOString(),
      ...(text !== undefined && { message }),
    };
    bus.publish(
      AgentEvent.statusUpdate(TaskStatusUpdateEvent.fromJSON({ taskId, contextId, status })),
    );
  }

  function deliver(artifactId: string, parts: object[], append = false): void {
    const update = { taskId, contextId, artifact: { artifactId, parts }, append };
    bus.publish(AgentEvent.artifactUpdate(TaskArtifactUpdateEvent.fromJSON(update)));
  }

  const tell = (...events: TranscriptEvent[]) => report(TaskState.TASK_STATE_WORKING, '', events);

  return {
    status: (text?: string) => report(TaskState.TASK_STATE_WORKING, text),
    say: (text: string) => {
      if (stepsTaken > 0) tell({ type: 'text', text });
      else deliver(answerId, [{ text }], said !== '');
      said += text;
    },
    step: async (step: OwnStep) => {
      const stepId = randomUUID();
      const round = stepsTaken++;
      said = '';
      if (round === 0) tell({ type: 'round-start', round });
      report(TaskState.TASK_STATE_WORKING, step.status ?? '', [
        stepStart(step, stepId, round),
        { type: 'round-end' },
      ]);
      const output = [{ type: 'text' as const, text: await step.output }];
      tell(
        { type: 'step-end', stepId, output, at: Date.now() },
        { type: 'round-start', round: round + 1 },
      );
    },
    finish: ({ data, files = [], question, failure }: AgentResult) => {
      if (stepsTaken > 0) {
        tell({ type: 'end', reason: failure ? 'error' : 'answered', at: Date.now() });
        if (said) deliver(answerId, [{ text: said }]);
      }
      if (data !== undefined) deliver(randomUUID(), [{ data }]);
      for (const { name, mediaType, base64, uri } of files) {
        deliver(randomUUID(), [{ filename: name, mediaType, raw: base64, url: uri }]);
      }
      if (question) report(TaskState.TASK_STATE_INPUT_REQUIRED, question);
      else if (failure) report(TaskState.TASK_STATE_FAILED, failure);
      else report(TaskState.TASK_STATE_COMPLETED);
    },
    cancel: () => report(TaskState.TASK_STATE_CANCELED),
  };
}
