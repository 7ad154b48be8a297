import { createMessage, type Message, type Step } from '@consort/engine/transcript';

import type { MessageNode, ToolResultBlock } from './conversation';

/** Imported steps have no `targetId` or `callId`, so they are never executed or sent to a model. */
function createSteps({ id, blocks }: MessageNode, timestamp: number): Step[] {
  const steps: Step[] = [];
  const pendingCalls: { callId: string | undefined; step: Step }[] = [];

  function addStep(type: Step['type'], fields: Partial<Step>): Step {
    const seq = steps.length;
    const step: Step = {
      id: `${id}-${seq}`,
      ownerId: id,
      seq,
      round: 0,
      type,
      targetId: null,
      input: null,
      output: null,
      status: 'ok',
      startedAt: timestamp,
      endedAt: timestamp,
      ...fields,
    };
    steps.push(step);
    return step;
  }

  /** Matches by call id. If either side has none, matches the oldest call of the same tool. */
  function takePendingCall(result: ToolResultBlock): Step | undefined {
    const call =
      pendingCalls.find(({ callId }) => callId && callId === result.callId) ??
      pendingCalls.find(
        ({ callId, step }) =>
          (!callId || !result.callId) && (!result.name || result.name === step.name),
      );
    if (call) pendingCalls.splice(pendingCalls.indexOf(call), 1);
    return call?.step;
  }

  for (const block of blocks) {
    if (block.type === 'reasoning') {
      addStep('reasoning', { output: [{ type: 'text', text: block.text }] });
    } else if (block.type === 'tool_call') {
      const step = addStep('tool_call', { name: block.name, input: block.input });
      pendingCalls.push({ callId: block.callId, step });
    } else if (block.type === 'tool_result') {
      const step = takePendingCall(block) ?? addStep('tool_result', { name: block.name });
      step.output = [{ type: 'text', text: block.text }];
      if (block.isError) Object.assign(step, { status: 'failed', failure: 'error' });
    }
  }
  return steps;
}

export function convertToMessage(
  turn: MessageNode,
  fields: Pick<Message, 'ownerId' | 'attachments' | 'createdAt'>,
): Message {
  const { id, role, blocks } = turn;
  return createMessage({
    ...fields,
    id,
    role,
    content: blocks.flatMap((block) => (block.type === 'text' ? block.text : [])).join('\n\n'),
    status: 'done',
    ...(role === 'assistant' && {
      endReason: 'answered',
      steps: createSteps(turn, fields.createdAt),
    }),
  });
}
