import { estimateContext } from '@consort/engine/conductor';
import { Fault } from '@consort/engine/core';
import { afterAll, describe, expect, test } from 'vitest';

import { startProviderStandIn } from '../../../dev/stand-ins/provider';
import {
  connectStandIn,
  createScriptedModel,
  createTool,
  createUserMessage,
  getCallResults,
  runTurn,
  WIRE_FORMATS,
} from '../../support/conducting';

const REPORT = 'crate '.repeat(700);
const targets = [createTool('report', () => REPORT)];
const createModel = (contextTokens?) => ({
  provider: 'openai',
  modelId: 'scripted',
  contextTokens,
});
const getRequestSize = ({ messages }) => JSON.stringify(messages).length;
const callReportOnce = ({ messages }) =>
  messages.at(-1).role === 'tool' ? 'Noted.' : { calls: [['report']] };
const createQuestion = (index) => createUserMessage(`Question ${index}. ${'Why? '.repeat(100)}`);

/** A chat in which every turn has one long result, ending with one more question. */
async function createChat(turns, fields = {}) {
  const history = [createQuestion(0)];
  for (let index = 1; index <= turns; index++)
    history.push(
      await runTurn({ provider: createScriptedModel(callReportOnce), targets, history, ...fields }),
      createQuestion(index),
    );
  return history;
}

const createSizeLimitedModel = (size, answer) =>
  createScriptedModel((request) => {
    if (getRequestSize(request) > size) throw new Fault('context_length');
    return answer(request);
  });

const standIn = await startProviderStandIn();
afterAll(() => standIn.close());

test('old results are shortened first, the oldest turns left out next, and the originals kept', async () => {
  const history = await createChat(10);
  const before = structuredClone(history);
  const provider = createScriptedModel('Yes.');
  const getShortening = async (tokens) =>
    (await runTurn({ provider, targets, history, options: { model: createModel(tokens) } }))
      .shortening;

  expect(await getShortening(100_000)).toBeUndefined();
  expect(await getShortening(15_000)).toEqual({ resultsShortened: 5, messagesLeftOut: 0 });
  expect(getCallResults(provider.requests[1]).findIndex(({ text }) => text === REPORT)).toBe(5);
  expect(await getShortening(2_500)).toEqual({ resultsShortened: 4, messagesLeftOut: 12 });
  expect(provider.requests[2].messages[1].parts[0].text).toContain('Question 6.');
  expect(history).toEqual(before);
});

test('a cut holds for several turns, so that most requests only add to the one before', async () => {
  const provider = createScriptedModel(callReportOnce);
  await createChat(80, { provider, options: { model: createModel(24_000) } });
  const { requests } = provider;
  const cacheMisses = requests.slice(1).filter(({ messages }, index) => {
    const cached = JSON.stringify(requests[index].messages).slice(0, -1);
    return !JSON.stringify(messages).startsWith(cached);
  });
  expect(cacheMisses.length).toBeGreaterThan(0);
  expect(cacheMisses.length).toBeLessThan(requests.length / 8);
  expect(Math.max(...requests.map(getRequestSize))).toBeLessThan(24_000 * 4);
});

test('a result too large for the model by itself is sent as far as it fits', async () => {
  const provider = createScriptedModel(
    { calls: [['dump']] },
    { calls: [['dump'], ['dump']] },
    'Read.',
  );
  const dump = createTool('dump', () => 'x'.repeat(60_000));
  const reply = await runTurn({
    provider,
    targets: [dump],
    options: { model: createModel(4_000) },
  });
  const [old, ...newest] = getCallResults(provider.requests[2]).map(({ text }) => text.length);
  expect(old).toBeLessThan(500);
  for (const length of newest) expect(length).toBeGreaterThan(4_000);
  expect(getRequestSize(provider.requests[2])).toBeLessThan(4_000 * 4);
  expect(reply.shortening).toEqual({ resultsShortened: 3, messagesLeftOut: 0 });
});

test('a request refused as too long is shortened and tried again, and the next turn starts from that cut', async () => {
  const history = await createChat(20);
  const provider = createSizeLimitedModel(15_000, () => 'Yes.');
  const reply = await runTurn({ provider, targets, history });
  expect(reply).toMatchObject({ status: 'done', content: 'Yes.', rounds: [{}] });
  expect(reply.shortening?.messagesLeftOut).toBeGreaterThan(0);

  const requestCount = provider.requests.length;
  const next = await runTurn({
    provider,
    targets,
    history: [...history, reply, createUserMessage('And?')],
  });
  expect(next.shortening).toEqual(reply.shortening);
  expect(provider.requests).toHaveLength(requestCount + 1);

  const larger = { model: { provider: 'google', modelId: 'larger' } };
  const uncut = await runTurn({
    provider: createScriptedModel('Yes.'),
    options: larger,
    history: [...history, reply, createUserMessage('And?')],
  });
  expect(uncut.shortening).toBeUndefined();
});

test('a message that can never fit ends in the fault, and does not block the next one', async () => {
  const provider = createSizeLimitedModel(1_000, () => 'Yes.');
  const history = [createUserMessage('x'.repeat(5_000))];
  const reply = await runTurn({ provider, history });
  expect([reply.fault?.code, provider.requests.length]).toEqual(['context_length', 1]);
  const next = await runTurn({
    provider,
    history: [...history, reply, createUserMessage('Shorter?')],
  });
  expect(next).toMatchObject({ content: 'Yes.', shortening: { messagesLeftOut: 2 } });
});

test.each(WIRE_FORMATS)(
  'a chat that outgrows its context is accepted by %s at every turn',
  async (provider) => {
    standIn.reset();
    standIn.script(({ messages }) => ({
      reasoning: 'Let me see.',
      ...(messages.at(-1)?.role === 'tool' ? { text: 'Noted.' } : { calls: [{ tool: 'report' }] }),
    }));
    const history = await createChat(
      9,
      connectStandIn(standIn, provider, { contextTokens: 4_000 }),
    );
    expect(standIn.refusals).toEqual([]);
    expect(history.every(({ status }) => status === 'done')).toBe(true);
    expect(history.at(-2)?.shortening?.messagesLeftOut).toBeGreaterThan(0);
  },
);

test.each([
  ['openai', 'Your input exceeds the context window of this model.'],
  ['anthropic', 'prompt is too long: 210000 tokens > 200000 maximum'],
  ['google', 'The input token count (2000000) exceeds the maximum number of tokens allowed.'],
  [
    'mistral',
    'Prompt contains 140000 tokens, too large for model with 131072 maximum context length',
  ],
])('a context-length error from %s leads to a shorter retry', async (provider, message) => {
  standIn.reset();
  standIn.script({ httpError: { status: 400, message } }, 'Yes.');
  const history = await createChat(6);
  const reply = await runTurn({ ...connectStandIn(standIn, provider), targets, history });
  const [refusedSize, retrySize] = standIn.requests.map(getRequestSize);
  expect(reply).toMatchObject({ status: 'done', content: 'Yes.' });
  expect(retrySize).toBeLessThan(refusedSize * 0.75);
});

test('an endpoint with a small context that it never stated still answers a long chat', async () => {
  standIn.reset();
  standIn.script('Yes.');
  const small = connectStandIn(standIn, 'custom', { modelId: 'stand-in-small' });
  expect((await runTurn({ ...small, targets, history: await createChat(30) })).content).toBe(
    'Yes.',
  );
});

describe('the meter', () => {
  const model = createModel(8_000);
  const estimateTokens = (...history) => estimateContext({ history, model }).tokens;

  test('starts from what the provider last counted', async () => {
    const usage = { input: 5_000, output: 300, cachedInput: 0, reasoning: 100 };
    const reply = await runTurn({ provider: createScriptedModel({ text: 'Yes.', usage }) });
    expect(estimateContext({ history: [createQuestion(0), reply], model })).toEqual({
      tokens: 5_200,
      limit: 8_000,
    });
    expect(estimateTokens(reply, createUserMessage('x'.repeat(400)))).toBe(5_304);
  });

  test('counts notes, participants and dense scripts where nothing was reported', () => {
    const body = 'word '.repeat(800);
    expect(
      estimateTokens(createUserMessage('', { notes: [{ id: 'n', title: '', body }] })),
    ).toBeGreaterThan(1_000);
    expect(estimateTokens(createUserMessage('世界'.repeat(500)))).toBe(1_004);
    expect(estimateContext({ history: [], model, targets }).tokens).toBeGreaterThan(100);
  });
});
