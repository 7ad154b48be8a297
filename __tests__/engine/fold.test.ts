import {
  answerOf,
  applyEvent,
  createMessage,
  messageSchema,
  segmentsOf,
} from '@consort/engine/transcript';
import { expect, test } from 'vitest';

const reply = createMessage({ id: 'm', ownerId: 'chat', role: 'assistant', createdAt: 0 });
const fold = (events, from = reply) => events.reduce(applyEvent, from);
const step = (id, fields = {}) => ({
  type: 'step-start',
  step: {
    id,
    ownerId: 'm',
    seq: 0,
    round: 0,
    type: 'tool_call',
    targetId: 't',
    input: {},
    output: null,
    status: 'running',
    startedAt: 1,
    endedAt: null,
    ...fields,
  },
});
const round = (index) => ({ type: 'round-start', round: index });
const text = (value) => ({ type: 'text', text: value });
const usage = { input: 10, output: 2, cachedInput: 4, reasoning: 0 };
const planned = [
  round(0),
  text('Plan.'),
  step('a'),
  { type: 'round-end', usage },
  { type: 'step-end', stepId: 'a', at: 2 },
];

test('a plan, its call and the answer keep their order', () => {
  const message = fold([
    ...planned,
    round(1),
    text('An'),
    text('swer.'),
    { type: 'round-end', usage },
    { type: 'end', reason: 'answered', at: 3 },
  ]);
  expect(message).toMatchObject({
    content: 'Plan.\n\nAnswer.',
    status: 'done',
    usage: { input: 20, cachedInput: 8 },
  });
  expect(answerOf(message)).toBe('Answer.');
  expect(segmentsOf(message).map(({ type }) => type)).toEqual(['text', 'steps', 'text']);
  expect(messageSchema.parse(JSON.parse(JSON.stringify(message)))).toEqual(message);
});

test('a round that starts again replaces its first try', () => {
  const message = fold([
    ...planned,
    round(1),
    text('Half'),
    step('b', { round: 1 }),
    round(1),
    text('Whole.'),
  ]);
  expect(message.content).toBe('Plan.\n\nWhole.');
  expect(message.steps.map(({ id }) => id)).toEqual(['a']);
});

test('continuing a cut reply joins its text with no break', () => {
  const cut = fold([round(0), text('A wo'), { type: 'end', reason: 'output_limit', at: 1 }]);
  const message = fold([round(1), text('rd.')], cut);
  expect(message).toMatchObject({ content: 'A word.', status: 'streaming', endReason: undefined });
  expect(segmentsOf(message)).toHaveLength(1);
});

test('an interruption marks only the calls that may have had an effect as unknown', () => {
  const message = fold([
    round(0),
    step('writes'),
    step('reads', { readOnly: true }),
    step('waits', { awaitingApproval: true }),
    { type: 'end', reason: 'interrupted', at: 5 },
  ]);
  expect(message.steps.map(({ failure }) => failure)).toEqual([
    'outcome_unknown',
    'interrupted',
    'interrupted',
  ]);
});

test('Stop ends a sub-thread and keeps its partial text', () => {
  const inner = (event) => ({ type: 'thread-event', stepId: 'd', messageId: 'x', event });
  const message = fold([
    round(0),
    step('d', { type: 'delegate' }),
    { type: 'thread-message', stepId: 'd', messageId: 'x', at: 1 },
    inner(text('Reading')),
    inner(step('own')),
    { type: 'end', reason: 'stopped', at: 5 },
  ]);
  expect(message.status).toBe('cancelled');
  expect(message.steps[0].thread).toMatchObject({
    state: 'cancelled',
    messages: [
      {
        parentStepId: 'd',
        content: 'Reading',
        status: 'cancelled',
        steps: [{ failure: 'stopped' }],
      },
    ],
  });
});
