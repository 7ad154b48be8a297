import { randomUUID } from 'node:crypto';

import { connectA2a, connectMcp, type AgentContext } from '@consort/engine/participants';
import type { ThreadStatus, TranscriptEvent } from '@consort/engine/transcript';
import { createCompanionClient, type CompanionClient } from '@consort/protocol';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';

import { hang, startCompanionStandIn, type CompanionStandIn } from '../../dev/stand-ins/companion';

let companion: CompanionStandIn;
let client: CompanionClient;

beforeEach(async () => {
  companion = await startCompanionStandIn();
  client = createCompanionClient({ baseUrl: companion.url, token: companion.token, fetch });
});
afterEach(() => companion.close());

const eventually = <Value>(read: () => Value) => expect.poll(read, { timeout: 30_000 });

function delegate(agentId: string, request: AgentContext & { text: string }) {
  const stop = new AbortController();
  const statuses: ThreadStatus[] = [];
  const events: TranscriptEvent[] = [];
  const reply = connectA2a({ url: client.agentUrl(agentId), token: companion.token, fetch }).send(
    request,
    {
      signal: stop.signal,
      onStatus: (status) => statuses.push(status),
      onEvent: (_key, event) => events.push(event),
    },
  );
  return { reply, statuses, events, stop };
}

const job = {
  name: 'Day out',
  provider: 'openai',
  modelId: 'gpt-5.4',
  prompt: 'Plan my day',
  steps: [
    { targetType: 'tool' as const, targetId: 'weather/get_forecast', args: { city: 'Porto' } },
    { targetType: 'agent' as const, targetId: 'trip-planner', args: { message: 'A day in Porto' } },
  ],
};

describe('agents', () => {
  test('the sample agent streams its status, its own step and its answer', async () => {
    const { reply, statuses, events } = delegate('trip-planner', { text: 'A day in Porto' });
    expect(await reply).toMatchObject({
      state: 'completed',
      output: [{ type: 'text', text: expect.stringContaining('A day in Porto:') }],
    });
    expect(statuses.map(({ statusText }) => statusText)).toContain('Looking for places in Porto');
    expect(events.filter(({ type }) => type.startsWith('step'))).toMatchObject([
      { step: { name: 'search_places', input: { city: 'Porto' } } },
      { output: [{ text: expect.stringContaining('Covered market') }] },
    ]);
    expect(events.filter(({ type }) => type === 'text').length).toBeGreaterThan(5);
  });

  test.each([true, false])(
    'an agent asks, then returns data and files (streams: %s)',
    async (streaming) => {
      const file = { name: 'seat.txt', mediaType: 'text/plain', base64: btoa('14A') };
      companion.addAgent({
        id: 'booker',
        streaming,
        handler: ({ isAnswer, text }) =>
          isAnswer
            ? { text: 'Booked.', data: { seat: text }, files: [file] }
            : { question: 'Which seat?' },
      });
      const { state, output, contextId, taskId } = await delegate('booker', { text: 'Book it' })
        .reply;
      expect([state, output]).toEqual(['input_required', [{ type: 'text', text: 'Which seat?' }]]);
      expect(await delegate('booker', { text: '14A', contextId, taskId }).reply).toMatchObject({
        state: 'completed',
        output: [{ text: 'Booked.' }, { data: { seat: '14A' } }, file],
      });
      expect(companion.delegations.map((delegation) => delegation.taskId)).toEqual([
        taskId,
        taskId,
      ]);
    },
  );

  test('a hanging agent is busy until it is cancelled', async () => {
    companion.addAgent({ id: 'slow', handler: ({ signal }) => hang(signal) });
    const { reply, statuses, stop } = delegate('slow', { text: 'Wait' });
    await eventually(() => statuses.at(-1)?.state).toBe('working');
    expect((await client.agent('slow')).status).toBe('busy');
    stop.abort();
    await expect(reply).rejects.toMatchObject({ code: 'stopped' });
    await eventually(() => companion.delegations).toMatchObject([
      { text: 'Wait', cancelled: true },
    ]);
    expect((await client.agent('slow')).status).toBe('online');
  });

  test('an agent that throws fails its task, and one that is offline cannot be reached', async () => {
    companion.addAgent({ id: 'broken', handler: () => Promise.reject(new Error('Out of ink')) });
    expect(await delegate('broken', { text: 'Write' }).reply).toMatchObject({
      state: 'failed',
      output: [{ text: 'Out of ink' }],
    });
    companion.setAgentStatus('broken', 'offline');
    await expect(delegate('broken', { text: 'Write' }).reply).rejects.toMatchObject({
      code: 'unreachable',
    });
  });

  test('an update that fails keeps the version, and the next one raises it', async () => {
    const update = async () => {
      await client.updateAgent('trip-planner');
      expect((await client.agent('trip-planner')).status).toBe('updating');
      return client.agent('trip-planner');
    };
    companion.failNextUpdate('The disk is full.');
    expect(await update()).toMatchObject({
      status: 'error',
      statusReason: 'The disk is full.',
      version: '1.0.0',
    });
    expect(await update()).toMatchObject({
      status: 'online',
      version: '1.1.0',
      updateAvailable: false,
    });
  });
});

test('a tool reports its progress and sees its cancellation', async () => {
  companion.addToolServer({
    id: 'shed',
    tools: [
      {
        name: 'count',
        handler: (_args, { progress, signal }) => progress(0.5, 'Half').then(() => hang(signal)),
      },
    ],
  });
  const stop = new AbortController();
  const reports: unknown[] = [];
  const connection = connectMcp({
    url: client.toolServerUrl('shed'),
    token: companion.token,
    fetch,
  });
  const call = connection.callTool(
    'count',
    {},
    { signal: stop.signal, onProgress: (report) => reports.push(report) },
  );
  await eventually(() => reports).toEqual([{ fraction: 0.5, text: 'Half' }]);
  stop.abort();
  await expect(call).rejects.toMatchObject({ code: 'stopped' });
  await eventually(() => companion.toolCalls).toMatchObject([{ tool: 'count', cancelled: true }]);
  await connection.close();
});

test('a task really calls its steps, and succeeds at the second poll', async () => {
  const id = randomUUID();
  await client.submitTask(id, { job });
  await companion.tasks.get(id)?.finished;
  expect((await client.task(id)).status).toBe('running');
  expect(await client.task(id)).toMatchObject({
    status: 'succeeded',
    resultText: expect.stringMatching(/Porto: sunny.*A day in Porto/s),
  });
  expect(companion.toolCalls).toMatchObject([{ args: { city: 'Porto' }, cancelled: false }]);
});

test('a fired schedule leaves a finished run', async () => {
  await client.saveSchedule('job-1', { job, cron: '0 8 * * *', timeZone: 'UTC' });
  const id = await companion.fireSchedule('job-1');
  expect((await client.tasks()).tasks).toMatchObject([
    { id, jobId: 'job-1', trigger: 'schedule', status: 'succeeded' },
  ]);
});

test('it refuses connections, comes back, and answers 401 to a replaced token', async () => {
  await companion.goDown();
  await expect(client.info()).rejects.toMatchObject({ code: 'unreachable' });
  await companion.comeBack();
  expect((await client.info()).name).toBe('Stand-in server');
  companion.token = 'another-token';
  await expect(client.info()).rejects.toMatchObject({ code: 'unauthorized' });
});

test('a browser may call it, and may read a refusal', async () => {
  const origin = 'http://localhost:8081';
  const preflight = await fetch(client.toolServerUrl('weather'), {
    method: 'OPTIONS',
    headers: { origin, 'access-control-request-headers': 'authorization,mcp-method' },
  });
  expect(preflight.headers.get('access-control-allow-headers')).toBe('authorization,mcp-method');
  const refusal = await fetch(`${companion.url}/v1/info`, { headers: { origin } });
  expect([refusal.status, refusal.headers.get('access-control-allow-origin')]).toEqual([401, '*']);
});
