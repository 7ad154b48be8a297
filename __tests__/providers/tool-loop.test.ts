import { describe, expect, test } from 'vitest';

import { ask, FORECAST, lastRequest, providerAt, PROVIDERS, standIn, user } from './harness';

const tools = [FORECAST];
const CALLING = {
  reasoning: 'Two cities.',
  text: 'Looking.',
  calls: [{ tool: 'forecast', args: { city: 'Oslo' } }, { tool: 'forecast' }],
};

describe.each(PROVIDERS)('%s', (id) => {
  test('completes a two-round tool loop with every listed model', async () => {
    const models = (await providerAt(id).listModels()).filter((model) => model.supportsTools);
    expect(models).not.toEqual([]);
    for (const model of models) {
      standIn.script(CALLING, 'Sunny in both.');
      const first = await ask(id, { model, tools });
      expect(first).toMatchObject({
        text: 'Looking.',
        broken: [undefined, undefined],
        done: { finish: 'calls' },
      });
      expect(first.calls.map(({ args }) => args)).toEqual([{ city: 'Oslo' }, {}]);
      const second = await ask(id, { model, tools, messages: first.history });
      expect(second).toMatchObject({ text: 'Sunny in both.', done: { finish: 'answered' } });
      expect(lastRequest().messages.at(-1)?.results).toHaveLength(2);
    }
    // The one refusal that cannot be foreseen is of summaries to an unverified organisation.
    expect(standIn.refusals.filter(({ message }) => !/verified/.test(message))).toEqual([]);
  });

  test('shows reasoning and counts tokens', async () => {
    const [model] = await providerAt(id).listModels();
    const usage = { input: 900, output: 70, cachedInput: 600 };
    standIn.script({ ...CALLING, usage: { ...usage, reasoning: 20 } });
    expect(await ask(id, { model, tools })).toMatchObject({
      reasoning: 'Two cities.',
      done: { usage },
    });
  });

  test('keeps tools declared when calls are forbidden', async () => {
    await ask(id, { tools, forbidCalls: true });
    expect(lastRequest()).toMatchObject({ callsAllowed: false, tools: [{ name: 'get_forecast' }] });
  });

  test('hands an unfinished loop to any other provider, without its signature', async () => {
    standIn.script({ ...CALLING, signature: 'c2lnLTc=' });
    const { history } = await ask(id, { tools, effort: 'high' });
    for (const other of PROVIDERS.filter((each) => each !== id)) {
      for (const messages of [history, [...history, user('And now?')]]) {
        standIn.script('Taken over.');
        expect(await ask(other, { tools, messages })).toMatchObject({ text: 'Taken over.' });
        expect(JSON.stringify(lastRequest().body)).not.toContain('c2lnLTc=');
        expect(lastRequest().messages.flatMap(({ results }) => results)).toHaveLength(2);
      }
    }
    expect(standIn.refusals).toEqual([]);
  });

  test("goes on with any of the provider's other models", async () => {
    const [first, ...others] = await providerAt(id).listModels();
    standIn.script(CALLING);
    const { history } = await ask(id, { model: first, tools });
    for (const model of [...others, first]) {
      standIn.script('Taken over.');
      const { text } = await ask(id, { model, tools, messages: history });
      expect(text).toBe('Taken over.');
      expect(JSON.stringify(lastRequest().body)).toContain('Sunny');
    }
  });
});

test.each(['openai', 'anthropic', 'google', 'openrouter', 'xai'])(
  '%s gets its signature back unchanged, in later turns too',
  async (id) => {
    const round = { tools, effort: 'high' } as const;
    standIn.script({ ...CALLING, signature: 'c2lnLTc=' }, 'Sunny.', 'Still sunny.');
    const first = await ask(id, round);
    const second = await ask(id, { ...round, messages: first.history });
    await ask(id, { ...round, messages: [...second.history, user('And now?')] });
    expect(JSON.stringify(lastRequest().body).match(/c2lnLTc=/g)).toHaveLength(1);
    expect(standIn.refusals).toEqual([]);
    expect(JSON.parse(JSON.stringify(first.done?.state))).toStrictEqual(first.done?.state);
    expect(JSON.stringify(first.done?.state)).not.toMatch(/Looking|Oslo/);
  },
);

test("one custom endpoint is never sent another's state", async () => {
  standIn.script(CALLING);
  const { history } = await ask('custom:home', { tools });
  await ask('custom:home', { tools, messages: history });
  expect(JSON.stringify(lastRequest().body)).toContain('Two cities.');
  await ask('custom:work', { tools, messages: history });
  expect(JSON.stringify(lastRequest().body)).not.toContain('Two cities.');
});

test('bound thinking survives a change of tools and a shortened history', async () => {
  const model = { modelId: 'claude-fable-5-1' };
  standIn.script(CALLING, 'Sunny.');
  const { history } = await ask('anthropic', { model, tools });
  const { text } = await ask('anthropic', {
    model,
    tools: [FORECAST, { ...FORECAST, name: 'get_tides' }],
    messages: history.slice(1),
  });
  expect(text).toBe('Sunny.');
  expect(standIn.refusals).toEqual([]);
});

test.each(['openai', 'anthropic', 'google', 'openrouter', 'xai'])(
  'a signature that %s no longer accepts does not end the chat',
  async (id) => {
    standIn.script({ ...CALLING, signature: 'c2lnLTc=' }, 'Sunny.');
    const { history } = await ask(id, { tools, effort: 'high' });
    const messages = JSON.parse(JSON.stringify(history).replace('c2lnLTc=', 'b2xk'));
    expect(await ask(id, { tools, messages, effort: 'high' })).toMatchObject({ text: 'Sunny.' });
  },
);
