import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';

import { startProviderStandIn, type ProviderStandIn } from '../../../dev/stand-ins/provider';
import { TEST_KEY } from '../../../dev/test-logins';
import { createLogger } from '../../../server/src/log';
import { openModels } from '../../../server/src/models/models';
import { readSettings } from '../../../server/src/settings';

const DEFAULT_MODEL_ID = 'claude-haiku-4-5';

let provider: ProviderStandIn;
beforeAll(async () => {
  provider = await startProviderStandIn();
});
afterAll(() => provider.close());

function createModels(overrides: Record<string, string> = {}) {
  const settings = readSettings({
    DATABASE_URL: process.env.DATABASE_URL,
    ANTHROPIC_API_KEY: TEST_KEY,
    ANTHROPIC_BASE_URL: provider.baseUrlOf('anthropic'),
    CONSORT_AGENT_MODEL: `anthropic/${DEFAULT_MODEL_ID}`,
    ...overrides,
  });
  const log = createLogger(settings);
  return { ...openModels(settings, log), log };
}

it.each([
  [['sonnet'], 'claude-sonnet-4-6'],
  [['Claude Opus 4.7 (copilot)'], 'claude-opus-4-7'],
  [['anthropic/claude-opus-4-7'], 'claude-opus-4-7'],
  [['GPT-4.1', 'opus'], 'claude-opus-4-7'],
  [['GPT-4.1'], DEFAULT_MODEL_ID],
  [['inherit'], DEFAULT_MODEL_ID],
  [[], DEFAULT_MODEL_ID],
])("resolves a bundle's hints %j to %s", async (hints, modelId) => {
  expect(await createModels().choose({ exact: null, hints })).toMatchObject({ modelId });
});

it("prefers a custom agent's own model to CONSORT_AGENT_MODEL", async () => {
  const exact = { provider: 'anthropic', modelId: 'claude-opus-4-7' };
  expect(await createModels().choose({ exact, hints: [] })).toMatchObject(exact);
});

it("uses CONSORT_AGENT_MODEL when the agent's own provider has no key", async () => {
  const exact = { provider: 'openai', modelId: 'gpt-5' };
  expect((await createModels().choose({ exact, hints: [] })).modelId).toBe(DEFAULT_MODEL_ID);
});

it.each([
  ['CONSORT_AGENT_MODEL', 'sonnet'],
  ['ANTHROPIC_API_KEY', 'two words'],
  ['ANTHROPIC_BASE_URL', 'not an address'],
])('names an invalid %s', (name, value) => {
  expect(() => createModels({ [name]: value })).toThrow(name);
});

it('fetches the model list again after 30 s', async () => {
  vi.setSystemTime(0);
  onTestFinished(() => void vi.useRealTimers());
  const models = createModels();
  const fetchTimes = [];
  for (const now of [0, 29_999, 30_000]) {
    vi.setSystemTime(now);
    fetchTimes.push((await models.list())[0]!.fetchedAt);
  }
  expect(fetchTimes).toEqual([0, 0, 30_000]);
});

it('logs a failed model list once, however many runs use it', async () => {
  const models = createModels({ ANTHROPIC_API_KEY: 'revoked-key' });
  const warn = vi.spyOn(models.log, 'warn').mockReturnValue();
  await Promise.all([1, 2, 3].map(() => models.choose({ exact: null, hints: [] })));
  expect(warn).toHaveBeenCalledOnce();
});
