import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';

import { startProviderStandIn, TEST_MODELS } from '../../../dev/stand-ins/provider';
import { createSite, type RealServer } from '../../support/real-server';
import { createStdioEntry } from '../../support/tool-servers';
import { fillPath, listRoutes } from './routes';

const SEED = 20270109;
const REQUESTS_PER_BODY = 120;
const REQUESTS_PER_ROUTE = 40;

const MODEL = { provider: 'custom', modelId: TEST_MODELS.custom };
const CUSTOM_AGENT = {
  name: 'Poet',
  description: 'Rhymes.',
  instructions: 'Rhyme.',
  model: MODEL,
  tools: ['fixture/get_wait_state'],
};
const TASK = {
  job: {
    ...MODEL,
    name: 'Job',
    prompt: 'Say {{word}} on {{today}}.',
    inputs: [{ name: 'word' }],
    steps: [
      { targetType: 'tool', targetId: 'fixture/get_wait_state', args: { label: '{{word}}' } },
    ],
  },
  notes: [{ title: 'Style', body: 'Be brief.' }],
  inputs: { word: 'hello' },
  timeZone: 'UTC',
  lastSuccessAt: 0,
};
const createRpc = (method: string, params: object) => ({ jsonrpc: '2.0', id: 1, method, params });

const INVALID_VALUES = [
  ...[undefined, null, true, 0, -1, 1.5, 1e308, 2 ** 53, [], [null], {}, { toString: 1 }],
  ...['', ' ', '\0', '\ud800', '__proto__', '../..', "'; --", '{{', '🌱', 'x'.repeat(20_000)],
];
const INVALID_SEGMENTS = [
  '%00',
  '%',
  '%ff',
  '..%2F..',
  '__proto__',
  "'",
  '-1',
  '1e99',
  '9'.repeat(18),
  'x'.repeat(4000),
];

let server: RealServer;
/** A loopback server that is neither an agent nor a tool server. */
let remoteUrl: string;

beforeAll(async () => {
  const provider = await startProviderStandIn();
  provider.script(() => 'Done.');
  remoteUrl = provider.url;
  const site = await createSite({
    env: { CUSTOM_BASE_URL: provider.baseUrlOf('custom') },
    files: { 'mcp.json': { fixture: createStdioEntry() } },
  });
  server = await site.start();
  return () => Promise.all([site.close(), provider.close()]);
});

/** Every copy of `value` in which one node is replaced by one of `INVALID_VALUES`. */
function listMutations(value: unknown): unknown[] {
  if (typeof value !== 'object' || value === null) return INVALID_VALUES;
  const nestedMutations = Object.entries(value).flatMap(([key, child]) =>
    listMutations(child)
      // The server would take any string in `url` for a host name, and contact it.
      .filter((mutation) => key !== 'url' || typeof mutation !== 'string')
      .map((mutation) => Object.assign(structuredClone(value), { [key]: mutation })),
  );
  return [...INVALID_VALUES, ...nestedMutations];
}

async function expectNoServerError(method: string, path: string, body?: string, headers = {}) {
  const response = await server.fetch(path, {
    method,
    body,
    headers: { accept: 'application/json, text/event-stream', ...headers },
  });
  expect(response.status, `${method} ${path}: ${await response.text()}`).toBeLessThan(500);
}

test('generated ids, queries, headers and bodies get no 5xx on any route', async () => {
  const segment = fc.constantFrom(...INVALID_SEGMENTS);
  const request = fc.record({
    id: fc.oneof(segment, fc.uuid(), fc.constant('fixture')),
    query: fc.tuple(fc.constantFrom('after', 'since', 'cursor', 'jobId'), segment),
    headers: fc.dictionary(
      fc.constantFrom(
        'content-type',
        'accept',
        'origin',
        'mcp-protocol-version',
        'mcp-method',
        'a2a-version',
      ),
      segment,
      { maxKeys: 1 },
    ),
    body: fc.oneof(fc.json({ maxDepth: 2 }), fc.string({ unit: 'binary' })),
  });
  for (const { method, path } of await listRoutes(server)) {
    const property = fc.asyncProperty(request, ({ id, query, headers, body }) =>
      expectNoServerError(
        method,
        `${fillPath(path, id)}?${query.join('=')}`,
        method === 'GET' ? undefined : body,
        headers,
      ),
    );
    await fc.assert(property, { seed: SEED, numRuns: REQUESTS_PER_ROUTE });
  }
});

test.each([
  ['an install', 'POST', '/v1/agents', { bundleId: 'critic' }],
  ['a custom agent', 'POST', '/v1/agents', CUSTOM_AGENT],
  ['a remote agent', 'POST', '/v1/agents', { url: '{remoteUrl}', token: 'token' }],
  ['an agent change', 'PATCH', '/v1/agents/{agentId}', CUSTOM_AGENT],
  [
    'a tool server',
    'POST',
    '/v1/tool-servers',
    { name: 'Shed', url: '{remoteUrl}', token: 'token' },
  ],
  ['a task', 'PUT', '/v1/tasks/{uuid}', { ...TASK, jobId: 'job' }],
  ['a schedule', 'PUT', '/v1/schedules/job', { ...TASK, cron: '0 0 1 1 *' }],
  [
    'an MCP call',
    'POST',
    '/mcp/fixture',
    createRpc('tools/call', { name: 'get_wait_state', arguments: {}, _meta: { progressToken: 1 } }),
  ],
  [
    'an MCP handshake',
    'POST',
    '/mcp/fixture',
    createRpc('initialize', {
      protocolVersion: '2025-11-25',
      capabilities: {},
      clientInfo: { name: 'a', version: '1' },
    }),
  ],
  [
    'an A2A message',
    'POST',
    '/a2a/{agentId}',
    createRpc('message/send', {
      message: {
        kind: 'message',
        messageId: 'a',
        contextId: '{uuid}',
        role: 'user',
        parts: [{ kind: 'text', text: 'Hi' }],
      },
      configuration: { blocking: false },
    }),
  ],
  [
    'an A2A task query',
    'POST',
    '/a2a/{agentId}',
    createRpc('tasks/get', { id: '{uuid}', historyLength: 1 }),
  ],
])('%s with one invalid value gets no 5xx from %s %s', async (_name, method, path, validBody) => {
  const agent = await server.client.addAgent(CUSTOM_AGENT);
  const fillPlaceholders = (text = '') =>
    text
      .replace('{agentId}', agent.id)
      .replace('{uuid}', randomUUID())
      .replace('{remoteUrl}', remoteUrl);
  const mutations = listMutations(validBody);
  const size = Math.min(mutations.length, REQUESTS_PER_BODY);
  const [sample = []] = fc.sample(fc.subarray(mutations, { minLength: size, maxLength: size }), {
    seed: SEED,
    numRuns: 1,
  });
  for (const body of sample) {
    await expectNoServerError(
      method,
      fillPlaceholders(path),
      fillPlaceholders(JSON.stringify(body)),
    );
  }
});

test.each([
  ['malformed JSON', '{"bundleId":', 400, /Malformed JSON/],
  ['a missing field', '{"name":"Poet","description":"Rhymes."}', 400, /instructions/],
  ['a bundle path that leaves the catalog', '{"bundleId":"../secrets.env"}', 400, /not a path/],
  ['an unknown bundle', '{"bundleId":"unknown"}', 404, /no bundle unknown/],
  ['a file URL', '{"url":"file:///agent.json"}', 400, /url: must be an http/],
  ['a URL of 5,000 characters', `{"url":"${'/'.repeat(5000)}"}`, 400, /url: .*4096/],
  ['JSON nested 65 deep', '['.repeat(65) + ']'.repeat(65), 400, /at most 64 deep/],
  ['a body of 9 MB', `"${'x'.repeat(9 * 1024 * 1024)}"`, 413, /at most 8 MB/],
])('%s is refused with the cause', async (_fault, body, status, cause) => {
  const response = await server.fetch('/v1/agents', { method: 'POST', body });
  expect({ status: response.status, body: await response.json() }).toMatchObject({
    status,
    body: { error: { message: expect.stringMatching(cause) } },
  });
});

test('a chunked body of 9 MB gets 413', async () => {
  const body = new Blob([new Uint8Array(9 * 1024 * 1024)]).stream();
  const init = { method: 'POST', body, duplex: 'half' as const };
  expect((await server.fetch('/v1/agents', init)).status).toBe(413);
});

test('a JSON body with the content type of a form is refused for its content type', async () => {
  const response = await server.fetch('/v1/agents', {
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: '{"bundleId":"editor"}',
  });
  expect([response.status, await response.text()]).toEqual([
    415,
    expect.stringMatching(/media type|content-type/i),
  ]);
});
