import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { hang, startCompanionStandIn } from '../../dev/stand-ins/companion';
import { startProviderStandIn, TEST_MODELS } from '../../dev/stand-ins/provider';
import { TEST_KEY } from '../../dev/test-logins';
import { buildAndroidBundle, type Bundle } from '../../scripts/phone-vm/bundle';
import { findDeferredLibraries } from '../../scripts/phone-vm/deferred-libraries';
import { startPhoneVm } from '../../scripts/phone-vm/start';
import { createStatusUpdate, createTask, startStreamingAgent } from '../support/a2a-agent';
import { getCallResults, waitUntil } from '../support/conducting';

const PROVIDERS = Object.keys(TEST_MODELS);
const TOOL_CALL = { tool: 'count', args: { shelf: '书房' } };
const DELEGATION = { tool: 'delegate_to_critic', args: { message: 'Check' } };
const FILE = { name: 'a.bin', mediaType: 'application/octet-stream', base64: 'AAEC/w==' };

const standIn = await startProviderStandIn();
let bundle: Bundle;
let phone: ReturnType<typeof startPhoneVm>;
let companion;

beforeAll(() => {
  bundle = buildAndroidBundle('scripts/phone-vm/engine-entry.ts', 'engine');
}, 900_000);

beforeEach(async () => {
  standIn.reset();
  companion = await startCompanionStandIn();
  phone = startPhoneVm(bundle);
});

afterEach(async () => {
  phone.stop();
  await companion.close();
  expect(phone.warnings).toEqual([]);
});

afterAll(() => standIn.close());

const getAccess = (provider) => ({
  provider,
  apiKey: TEST_KEY,
  baseUrl: standIn.baseUrlOf(provider),
});
const getLoadedLibraries = () =>
  findDeferredLibraries(phone.evaluatedModules.map(({ path }) => path));
const startTurn = (provider, settings = {}) =>
  phone.globals.engine.startTurn({
    access: getAccess(provider),
    modelId: TEST_MODELS[provider],
    ...settings,
  });

function addToolServer(handler) {
  const inputSchema = { type: 'object', properties: { shelf: { type: 'string' } } };
  companion.addToolServer({ id: 'shed', tools: [{ name: 'count', inputSchema, handler }] });
  return { url: `${companion.url}/mcp/shed`, token: companion.token };
}

function addAgent(handler, streaming = true) {
  companion.addAgent({ id: 'critic', handler, streaming });
  return { url: `${companion.url}/a2a/critic`, token: companion.token };
}

test.each(PROVIDERS)('%s conducts an MCP tool and an A2A agent', async (provider) => {
  standIn.script(
    { reasoning: 'Two jobs.', calls: [TOOL_CALL, DELEGATION] },
    { text: 'Grüße 世界 🌱', chunkBytes: 7 },
  );
  const toolServer = addToolServer(async ({ shelf }, { progress }) => {
    await progress(0.5);
    return `12 in ${shelf}`;
  });
  const reply = await startTurn(provider, { toolServer, agent: addAgent(() => 'Fine') }).done;
  expect(reply).toMatchObject({ status: 'done', content: 'Grüße 世界 🌱', fault: undefined });
  expect(getCallResults(standIn.requests[1])).toMatchObject([
    { text: expect.stringContaining('12 in 书房') },
    { text: expect.stringContaining('Fine') },
  ]);
});

test.each(PROVIDERS)('%s lists its models', async (provider) => {
  const models = await phone.globals.engine.listModels(getAccess(provider));
  expect(models).toContainEqual(expect.objectContaining({ modelId: TEST_MODELS[provider] }));
});

test.each(['openai', 'anthropic', 'google', 'openrouter', 'xai', 'mistral', 'custom'])(
  '%s is sent an image',
  async (provider) => {
    const attachments = [{ fileId: 'photo', name: 'shed.png', mediaType: 'image/png', size: 8 }];
    await startTurn(provider, { attachments }).done;
    expect(standIn.requests[0].files).toMatchObject([{ base64: btoa('shed.png') }]);
  },
);

test('arguments that break the schema are refused before the call', async () => {
  standIn.script({ calls: [{ tool: 'count', args: { shelf: 3 } }] }, 'Sorry.');
  const { steps } = await startTurn('custom', { toolServer: addToolServer(() => '12') }).done;
  expect(steps[0].output[0].text).toContain('The call was not run. Its arguments are invalid');
});

test.each([true, false])('an agent (streaming: %s) returns a file', async (streaming) => {
  standIn.script({ calls: [DELEGATION] }, 'Done.');
  const agent = addAgent(() => ({ files: [FILE] }), streaming);
  const { steps } = await startTurn('custom', { agent }).done;
  expect(steps[0].output).toEqual([{ type: 'file', ...FILE }]);
});

test('a stream that an agent holds open after its question is closed', async () => {
  standIn.script({ calls: [DELEGATION] }, 'Done.');
  const results = [{ task: createTask('WORKING') }, createStatusUpdate('INPUT_REQUIRED')];
  const agent = await startStreamingAgent({ results, holdsStreamOpen: true });
  const { steps } = await startTurn('custom', { agent }).done;
  expect(steps[0].thread.state).toBe('input_required');
  await waitUntil(() => expect(agent.countOpenResponses()).toBe(0));
});

test('a wrong key is reported as rejected', async () => {
  const access = { ...getAccess('openai'), apiKey: 'wrong-key' };
  expect((await startTurn('openai', { access }).done).fault.code).toBe('key_rejected');
});

test('a refused connection is reported as offline', async () => {
  await companion.goDown();
  const access = { ...getAccess('openai'), baseUrl: companion.url };
  expect((await startTurn('openai', { access }).done).fault.code).toBe('offline');
});

test('a dropped connection keeps the text that arrived', async () => {
  standIn.script({ text: 'First point:', end: 'drop' });
  expect(await startTurn('anthropic').done).toMatchObject({
    content: 'First point:',
    fault: { code: 'dropped' },
  });
});

describe('Stop', () => {
  test('closes the connection to the provider', async () => {
    standIn.script({ text: 'So far', end: 'hang' });
    const turn = startTurn('openai');
    await waitUntil(() => expect(standIn.requests).toHaveLength(1));
    turn.stop();
    expect((await turn.done).status).toBe('cancelled');
    await waitUntil(() => expect(standIn.openConnections).toBe(0));
  });

  test('cancels the tool call', async () => {
    standIn.script({ calls: [TOOL_CALL] });
    const turn = startTurn('custom', {
      toolServer: addToolServer((_args, { signal }) => hang(signal)),
    });
    await waitUntil(() => expect(companion.toolCalls).toHaveLength(1));
    turn.stop();
    await waitUntil(() => expect(companion.toolCalls[0].cancelled).toBe(true));
  });

  test('cancels the task of the agent', async () => {
    standIn.script({ calls: [DELEGATION] });
    const turn = startTurn('custom', { agent: addAgent(({ signal }) => hang(signal)) });
    await waitUntil(() => expect(companion.delegations).toHaveLength(1));
    turn.stop();
    await waitUntil(() => expect(companion.delegations[0].cancelled).toBe(true));
  });
});

describe('deferred libraries', () => {
  test('listing models evaluates none', async () => {
    await phone.globals.engine.listModels(getAccess('anthropic'));
    expect(getLoadedLibraries()).toEqual([]);
  });

  test("a turn without participants evaluates only its provider's", async () => {
    await startTurn('anthropic').done;
    expect(getLoadedLibraries()).toEqual([
      '@ai-sdk/anthropic',
      '@ai-sdk/provider',
      '@ai-sdk/provider-utils',
    ]);
  });
});
