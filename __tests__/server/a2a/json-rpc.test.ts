import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';

import type { RealServer } from '../../support/real-server';
import { addClerkAgent, createRunFixture, type RunFixture } from '../../support/run-fixture';

const INVALID_PARAMS = -32602;
const INTERNAL_ERROR = -32603;
const MESSAGE = { messageId: 'message', role: 'ROLE_USER', parts: [{ text: 'Hello' }] };

let fixture: RunFixture;
let server: RealServer;
let agentId: string;

beforeAll(async () => {
  fixture = await createRunFixture();
  server = await fixture.site.start();
  agentId = await addClerkAgent(server);
  fixture.provider.script(() => 'Entered.');
});
afterAll(() => fixture.close());

async function postBody(body: string, version = '1.0') {
  const headers = { 'a2a-version': version };
  const response = await server.fetch(`/a2a/${agentId}`, { method: 'POST', headers, body });
  return { status: response.status, ...(await response.json()) };
}

const callMethod = (method: string, params: unknown, version?: string) =>
  postBody(JSON.stringify({ jsonrpc: '2.0', id: 1, method, params }), version);

it.each([
  ['a body that is not JSON', '{"jsonrpc":', -32700],
  ['a body that is not a request', '[]', -32600],
  ['an unknown method', '{"jsonrpc":"2.0","id":1,"method":"Dance","params":{}}', -32601],
])('rejects %s', async (_description, body, code) => {
  expect((await postBody(body)).error).toMatchObject({ code });
});

it('rejects an unsupported protocol version', async () => {
  expect((await callMethod('GetTask', { id: 'task' }, '9.0')).error.code).toBe(-32009);
});

it.each([
  ['no messageId', { messageId: '' }, INVALID_PARAMS],
  ['no parts', { parts: [] }, INVALID_PARAMS],
  ['a null part', { parts: [null] }, INVALID_PARAMS],
  ['a NUL character in contextId', { contextId: 'a\u0000' }, INVALID_PARAMS],
  ['an oversized contextId', { contextId: 'x'.repeat(257) }, INVALID_PARAMS],
  ['an unknown taskId', { taskId: 'unknown' }, -32001],
  ['an image', { parts: [{ raw: 'AAAA', mediaType: 'image/png' }] }, -32005],
])('rejects a message with %s', async (_description, overrides, code) => {
  for (const method of ['SendMessage', 'SendStreamingMessage']) {
    const { error } = await callMethod(method, { message: { ...MESSAGE, ...overrides } });
    expect(error).toMatchObject({ code });
  }
});

it('does not fetch a file part by its URL', async () => {
  const parts = [{ url: `${fixture.upstream.url}/file.txt`, mediaType: 'text/plain' }];
  const { error } = await callMethod('SendMessage', { message: { ...MESSAGE, parts } });
  expect(error.code).toBe(-32005);
  expect(fixture.upstream.traffic.map(({ path }) => path)).not.toContain('/file.txt');
});

it('rejects a request for push notifications', async () => {
  const configuration = { taskPushNotificationConfig: { url: `${fixture.upstream.url}/hook` } };
  const { error } = await callMethod('SendMessage', { message: MESSAGE, configuration });
  expect(error.code).toBe(-32003);
});

it.each([
  [0, 0],
  [5, 1],
])('answers historyLength %i with %i messages', async (historyLength, expectedLength) => {
  const { task } = (await callMethod('SendMessage', { message: MESSAGE })).result;
  const { result } = await callMethod('GetTask', { id: task.id, historyLength });
  expect(result.history ?? []).toHaveLength(expectedLength);
});

it('rejects a subscription to an ended task', async () => {
  const { task } = (await callMethod('SendMessage', { message: MESSAGE })).result;
  expect((await callMethod('SubscribeToTask', { id: task.id })).error.code).toBe(-32004);
});

it("lists a context's tasks in pages, newest first", async () => {
  const contextId = 'listed';
  const taskIds = [];
  for (let index = 0; index < 3; index++) {
    const { result } = await callMethod('SendMessage', { message: { ...MESSAGE, contextId } });
    taskIds.unshift(result.task.id);
  }
  const first = (await callMethod('ListTasks', { contextId, pageSize: 2 })).result;
  const second = (await callMethod('ListTasks', { contextId, pageToken: first.nextPageToken }))
    .result;
  expect([...first.tasks, ...second.tasks].map(({ id }) => id)).toEqual(taskIds);
  expect(second).toMatchObject({ nextPageToken: '', totalSize: 3 });
});

it.each([
  ['1.0', ['SendMessage', 'GetTask', 'ListTasks', 'CancelTask', 'SubscribeToTask']],
  ['0.3', ['message/send', 'tasks/get', 'tasks/cancel', 'tasks/resubscribe']],
])('reports no internal error for generated %s parameters', async (version, methods) => {
  const value = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom('\u0000', -1, 1e30, [null]),
  );
  const createRecord = (...keys: string[]) =>
    fc.record(Object.fromEntries(keys.map((key) => [key, value])), { requiredKeys: [] });
  const params = fc.oneof(
    createRecord('id', 'historyLength', 'tenant'),
    createRecord('contextId', 'pageSize', 'pageToken', 'status', 'statusTimestampAfter'),
    fc.record({
      message: createRecord('parts', 'taskId', 'contextId').map((fields) => ({
        ...MESSAGE,
        role: 'user',
        ...fields,
      })),
      configuration: value,
    }),
  );
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...methods), params, async (method, generatedParams) => {
      const { status, error } = await callMethod(method, generatedParams, version);
      expect(status).toBe(200);
      expect(error?.code).not.toBe(INTERNAL_ERROR);
    }),
    { seed: 1, numRuns: 200 },
  );
});
