import { createMessage, type Message, type Step } from '@consort/engine/transcript';

import type { Block, Node } from './conversation';

type Result = Extract<Block, { type: 'result' }>;

/** These steps have no target and no call id, so they can neither be run nor sent to a model. */
function stepsOf({ id, blocks }: Node, at: number): Step[] {
  const steps: Step[] = [];
  const unanswered: { callId: string | undefined; step: Step }[] = [];

  function add(type: Step['type'], fields: Partial<Step>): Step {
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
      startedAt: at,
      endedAt: at,
      ...fields,
    };
    steps.push(step);
    return step;
  }

  /** By id where both sides have one, and otherwise in order. */
  function takeCallFor(result: Result): Step | undefined {
    const call =
      unanswered.find(({ callId }) => callId && callId === result.id) ??
      unanswered.find(
        ({ callId, step }) => !(callId && result.id) && step.name === (result.name ?? step.name),
      );
    if (call) unanswered.splice(unanswered.indexOf(call), 1);
    return call?.step;
  }

  for (const block of blocks) {
    if (block.type === 'reasoning') {
      add('reasoning', { output: [{ type: 'text', text: block.text }] });
    } else if (block.type === 'call') {
      const step = add('tool_call', { name: block.name, input: block.input });
      unanswered.push({ callId: block.id, step });
    } else if (block.type === 'result') {
      const step = takeCallFor(block) ?? add('tool_result', { name: block.name });
      step.output = [{ type: 'text', text: block.text }];
      if (block.isError) Object.assign(step, { status: 'failed', failure: 'error' });
    }
  }
  return steps;
}

export function messageOf(
  turn: Node,
  fields: Pick<Message, 'ownerId' | 'attachments' | 'createdAt'>,
): Message {
  const { id, role, blocks } = turn;
  return createMessage({
    ...fields,
    id,
    role,
    content: blocks.flatMap((block) => (block.type === 'text' ? block.text : [])).join('\n\n'),
    status: 'done',
    ...(role === 'assistant' && { endReason: 'answered', steps: stepsOf(turn, fields.createdAt) }),
  });
}
