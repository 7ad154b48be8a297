import { ROUND_LIMIT, TARGET_LIMIT } from '@consort/engine/conductor';
import { Fault } from '@consort/engine/core';
import {
  answerOf,
  applyEvent,
  mergeEvents,
  messageSchema,
  outputText,
  RESULT_LIMIT,
} from '@consort/engine/transcript';
import { expect, test } from 'vitest';

import { hold } from '../../../dev/stand-ins/provider';
import {
  createAgent,
  createReply,
  createScriptedModel,
  createTool,
  getCallResults,
  runTurn,
  startTurn,
  waitForever,
  waitUntil,
} from '../../support/conducting';

test('a plan, a tool call and a delegation side by side lead to one answer', async () => {
  const agentRan = hold();
  const count = createTool('count', () => agentRan.released.then(() => '12 crates'));
  const critic = createAgent('Critic', (_request, { onEvent }) => {
    for (const text of ['Looks ', 'right']) onEvent('first', { type: 'text', text });
    agentRan.release();
  });
  const provider = createScriptedModel(
    {
      reasoning: 'Two jobs.',
      text: 'I will count.',
      calls: [['count'], ['delegate_to_critic', { message: 'Check' }]],
    },
    'There are 12.',
  );
  const reply = createReply();
  const turn = startTurn({ provider, reply, targets: [count, critic] });
  const done = await turn.done;

  expect(done).toMatchObject({ status: 'done', content: 'I will count.\n\nThere are 12.' });
  expect(done.steps).toMatchObject([
    { type: 'reasoning', status: 'ok', output: [{ text: 'Two jobs.' }] },
    { type: 'tool_call', status: 'ok', name: 'count', source: 'Shed' },
    {
      type: 'delegate',
      thread: { state: 'completed', messages: [{ content: 'Looks right', status: 'done' }] },
    },
  ]);
  expect(getCallResults(provider.requests[1])).toMatchObject([
    { text: '12 crates' },
    { text: 'Critic answered' },
  ]);
  expect(messageSchema.parse(done)).toEqual(done);
  expect(mergeEvents(turn.events).length).toBeLessThan(turn.events.length);
  expect(mergeEvents(turn.events).reduce(applyEvent, reply)).toEqual(done);
});

test('a chat without participants gets only its own instructions', async () => {
  const provider = createScriptedModel('Hi');
  await runTurn({ provider });
  await runTurn({ provider, instructions: 'Be brief.' });
  const model = { provider: 'openai', modelId: 'plain', supportsTools: false };
  await runTurn({ provider, options: { model }, targets: [createTool('count')] });
  expect(provider.requests).toMatchObject([
    { messages: [{ role: 'user' }] },
    { messages: [{ role: 'system', text: 'Be brief.' }, { role: 'user' }] },
    { messages: [{ role: 'user' }], tools: [] },
  ]);
});

const deep = JSON.parse(`{"shelf":1,"more":${'['.repeat(5_000)}${']'.repeat(5_000)}}`);

test.each([
  ['an unknown function', ['weigh'], 'no function named "weigh"'],
  ['a wrong argument', ['count', { shelf: 'top' }], 'shelf: Value type "string" is invalid'],
  ['a missing argument', ['count'], 'shelf: A value is required'],
  ['cut-off arguments', ['count', {}, { cause: 'cut_off', rawArgs: '{"sh' }], 'cut off'],
  ['malformed arguments', ['count', {}, { cause: 'malformed', rawArgs: '[' }], 'not a valid JSON'],
  ['endless nesting', ['count', deep], 'nested too deeply'],
])(
  'a call with %s is not run or put to the user, and the model is told why',
  async (_kind, call, reason) => {
    const inputSchema = { properties: { shelf: { type: 'integer' } }, required: ['shelf'] };
    const count = createTool('count', undefined, { inputSchema, needsApproval: true });
    const provider = createScriptedModel({ calls: [call] }, 'Sorry.');
    const reply = await runTurn({ provider, targets: [count], approve: waitForever });
    expect(count.call).not.toHaveBeenCalled();
    expect(JSON.parse(JSON.stringify(reply))).toMatchObject({
      status: 'done',
      steps: [{ failure: 'error' }],
    });
    expect(getCallResults(provider.requests[1])).toMatchObject([
      { isError: true, text: expect.stringContaining(reason) },
    ]);
  },
);

test('a large result is kept whole, and the model gets its start and a line that says so', async () => {
  const provider = createScriptedModel({ calls: [['dump']] }, 'Done.');
  const reply = await runTurn({
    provider,
    targets: [createTool('dump', () => 'x'.repeat(45_000))],
  });
  expect(outputText(reply.steps[0].output)).toHaveLength(45_000);
  expect(getCallResults(provider.requests[1])[0].text).toBe(
    `${'x'.repeat(RESULT_LIMIT)}\n[Shortened to the first 30000 of 45000 characters.]`,
  );
});

test('the last round calls nothing, and Continue gives as many rounds again', async () => {
  const count = createTool('count');
  const provider = createScriptedModel(({ options }) => ({
    text: options.forbidCalls ? 'Shelves are left.' : '',
    calls: [['count']],
  }));
  const reply = await runTurn({ provider, targets: [count] });
  expect(reply).toMatchObject({ status: 'done', endReason: 'round_limit' });
  expect(answerOf(reply)).toBe('Shelves are left.');
  expect(provider.requests).toHaveLength(ROUND_LIMIT);
  expect(count.call).toHaveBeenCalledTimes(ROUND_LIMIT - 1);
  expect(provider.requests.at(-1).messages.at(-1).parts[0].text).toContain('what is unfinished');

  const continued = await runTurn({ provider, targets: [count], reply });
  expect(continued.content).toBe('Shelves are left.\n\nShelves are left.');
  expect(count.call).toHaveBeenCalledTimes(2 * (ROUND_LIMIT - 1));
  provider.requests.reduce((before, request) => {
    expect(request.tools).toEqual(before.tools);
    expect(request.messages.slice(0, before.messages.length)).toEqual(before.messages);
    expect(request.messages.at(-1).role).not.toBe('assistant');
    return request;
  });
});

test('a reply cut at the output limit goes on in mid-word', async () => {
  const provider = createScriptedModel({ text: 'Twelve cra', finish: 'output_limit' }, 'tes.');
  const reply = await runTurn({ provider });
  expect(reply.endReason).toBe('output_limit');
  expect(await runTurn({ provider, reply })).toMatchObject({
    content: 'Twelve crates.',
    endReason: 'answered',
  });
  expect(provider.requests[1].messages.map(({ role }) => role)).toEqual([
    'user',
    'assistant',
    'user',
  ]);
});

test('a stream that breaks keeps its text and runs none of its calls, and Retry reuses earlier steps', async () => {
  const count = createTool('count');
  const after = () => Promise.reject(new Fault('provider_error', 'capacity reached'));
  const provider = createScriptedModel(
    { calls: [['count']] },
    { text: 'First', calls: [['count']], after },
    ' point.',
  );
  const reply = await runTurn({ provider, targets: [count] });
  expect(reply).toMatchObject({
    status: 'error',
    content: 'First',
    fault: { detail: 'capacity reached' },
  });
  const retried = await runTurn({ provider, targets: [count], reply });
  expect(retried).toMatchObject({ status: 'done', content: 'First point.', fault: undefined });
  expect(count.call).toHaveBeenCalledOnce();
});

test('Stop ends a reply whose provider does not heed it', async () => {
  const turn = startTurn({ provider: createScriptedModel({ text: 'So far', after: waitForever }) });
  await waitUntil(() => expect(turn.getReply().content).toBe('So far'));
  turn.stop();
  expect(await turn.done).toMatchObject({ status: 'cancelled', content: 'So far' });
});

test('a refusal keeps its wording and runs no call', async () => {
  const provider = createScriptedModel({
    finish: 'refused',
    refusal: 'I cannot.',
    calls: [['count']],
  });
  const reply = await runTurn({ provider, targets: [createTool('count')] });
  expect(reply).toMatchObject({ endReason: 'refused', refusal: 'I cannot.', steps: [] });
});

test('an empty answer is an error that can be retried, not a blank bubble', async () => {
  expect(await runTurn({ provider: createScriptedModel('') })).toMatchObject({
    status: 'error',
    fault: { code: 'bad_response' },
  });
});

test('too many participants are refused with their number before any request', async () => {
  const provider = createScriptedModel('Hi');
  const targets = Array.from({ length: TARGET_LIMIT + 1 }, (_, index) =>
    createTool(`tool${index}`),
  );
  const { fault } = await runTurn({ provider, targets });
  expect(fault).toEqual({ code: 'too_large', detail: expect.stringMatching(/129.*128/) });
  expect(provider.requests).toEqual([]);
  expect((await runTurn({ provider, targets: targets.slice(1) })).status).toBe('done');
});
