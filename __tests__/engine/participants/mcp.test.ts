import { connectMcp, toolResultOf, toolTarget } from '@consort/engine/participants';
import { Hono } from 'hono';
import { streamSSE } from 'hono/streaming';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { hang, RUNS_UNASKED, startCompanionStandIn } from '../../../dev/stand-ins/companion';
import { serve, type NodeEnv } from '../../../dev/stand-ins/http';
import { createTextOutput, waitForever, waitUntil } from '../../support/conducting';

const createCallContext = (signal = new AbortController().signal) => ({
  signal,
  onProgress: vi.fn(),
});

async function startToolServer(handler) {
  const companion = await startCompanionStandIn();
  companion.addToolServer({
    id: 'shed',
    tools: [{ name: 'count', annotations: RUNS_UNASKED, handler }, { name: 'append' }],
  });
  onTestFinished(() => companion.close());
  return {
    companion,
    shed: connectMcp({ url: `${companion.url}/mcp/shed`, token: companion.token, fetch }),
  };
}

/** A server of the 2025 revision, which keeps sessions and lists one tool to a page. */
async function startSessionServer(unknownSessionStatus: 400 | 404 | 500 = 404) {
  const state = { sessions: new Set(), handled: [] as string[], streams: 0 };
  const routes = new Hono<NodeEnv>().post('/', async (context) => {
    const { id, method, params } = await context.req.json();
    const sendResult = (result) => context.json({ jsonrpc: '2.0', id, result });
    if (method !== 'initialize' && !state.sessions.has(context.req.header('mcp-session-id')))
      return context.text('No such session', unknownSessionStatus);
    state.handled.push(method);
    if (id === undefined) return context.body(null, 202);
    if (method === 'initialize') {
      const session = crypto.randomUUID();
      state.sessions.add(session);
      context.header('mcp-session-id', session);
      const serverInfo = { name: 'shed', version: '1' };
      return sendResult({ protocolVersion: '2025-06-18', capabilities: { tools: {} }, serverInfo });
    }
    if (method === 'tools/list') {
      const schema = { type: 'object' };
      const tools = [
        { name: params?.cursor ?? 'ping_shed', inputSchema: schema, outputSchema: schema },
      ];
      return sendResult({ tools, nextCursor: params?.cursor ? undefined : 'wait' });
    }
    if (params?.name === 'ping_shed') return sendResult({ content: createTextOutput('pong') });
    if (params?.name !== 'wait')
      return context.json({
        jsonrpc: '2.0',
        id,
        error: { code: -32602, message: 'Unknown to secret-token' },
      });
    state.streams++;
    return streamSSE(context, async (stream) => {
      await stream.write(': open\n\n');
      await new Promise((resolve) => context.env.outgoing.once('close', resolve));
      state.streams--;
    });
  });
  const { url, traffic, close } = await serve(routes, {});
  onTestFinished(close);
  const countRequests = (method) => state.handled.filter((handled) => handled === method).length;
  return { state, countRequests, traffic, shed: connectMcp({ url, token: 'secret-token', fetch }) };
}

test('tools are listed and called, with their progress', async () => {
  const { shed } = await startToolServer(async ({ shelf }, { progress }) => {
    await progress(0.5, 'Halfway');
    return `12 on ${shelf}`;
  });
  const targets = (await shed.listTools()).map((tool) =>
    toolTarget({ id: tool.name, source: 'Shed', tool, call: waitForever }),
  );
  expect(targets).toMatchObject([
    { name: 'count', readOnly: true, needsApproval: false },
    { name: 'append', readOnly: false, needsApproval: true },
  ]);
  const context = createCallContext();
  expect(await shed.callTool('count', { shelf: 'top' }, context)).toEqual({
    output: createTextOutput('12 on top'),
    isError: false,
  });
  expect(context.onProgress).toHaveBeenCalledWith({ fraction: 0.5, text: 'Halfway' });
});

test('Stop reaches the tool', async () => {
  const { shed, companion } = await startToolServer((_args, { signal }) => hang(signal));
  const stop = new AbortController();
  const call = shed.callTool('count', {}, createCallContext(stop.signal));
  await waitUntil(() => expect(companion.toolCalls).toHaveLength(1));
  stop.abort();
  await expect(call).rejects.toMatchObject({ code: 'stopped' });
  await waitUntil(() => expect(companion.toolCalls[0].cancelled).toBe(true));
});

test.each(['before', 'after'])(
  'a call lost %s its stream opens is dropped and not repeated, and the next finds the server away',
  async (when) => {
    const { shed, companion } = await startToolServer(async (_args, { signal, progress }) => {
      if (when === 'after') await progress(0.1);
      return hang(signal);
    });
    const context = createCallContext();
    const lost = shed.callTool('count', {}, context).catch((error) => error);
    await waitUntil(() =>
      expect(when === 'after' ? context.onProgress.mock.calls : companion.toolCalls).toHaveLength(
        1,
      ),
    );
    await companion.goDown();
    expect(await lost).toMatchObject({ code: 'dropped' });
    await expect(shed.callTool('append', {}, createCallContext())).rejects.toMatchObject({
      code: 'unreachable',
    });
    await companion.comeBack();
    await shed.callTool('append', {}, createCallContext());
    expect(companion.toolCalls.map(({ tool }) => tool)).toEqual(['count', 'append']);
  },
);

test('a refused token is unauthorized, at the handshake and later', async () => {
  const { shed, companion } = await startToolServer(() => '12');
  const { token } = companion;
  for (let time = 0; time < 2; time++) {
    companion.token = 'another-token-of-the-same-kind';
    await expect(shed.callTool('count', {}, createCallContext())).rejects.toMatchObject({
      code: 'unauthorized',
    });
    companion.token = token;
    expect((await shed.callTool('count', {}, createCallContext())).isError).toBe(false);
  }
});

test('a tool server that is not there is not found', async () => {
  const { companion } = await startToolServer(() => '12');
  const gone = connectMcp({ url: `${companion.url}/mcp/gone`, token: companion.token, fetch });
  await expect(gone.callTool('count', {}, createCallContext())).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('a server that says nothing for 15 seconds is unreachable', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const silent = () => vi.advanceTimersByTimeAsync(15_000).then(waitForever);
  const shed = connectMcp({ url: 'http://127.0.0.1/mcp', fetch: silent });
  await expect(shed.listTools()).rejects.toMatchObject({ code: 'unreachable' });
});

describe('a server with sessions', () => {
  test('has every page of its tools read, and its session ended on closing', async () => {
    const { shed, traffic } = await startSessionServer();
    expect(await shed.listTools()).toMatchObject([
      { name: 'ping_shed', description: '' },
      { name: 'wait' },
    ]);
    await shed.close();
    expect([...new Set(traffic.map(({ method }) => method))]).toEqual(['POST', 'DELETE']);
  });

  test.each([404, 400] as const)(
    'field case 6: status %i for an expired session causes one handshake and one execution',
    async (status) => {
      const { shed, state, countRequests } = await startSessionServer(status);
      const callPing = (more = {}) =>
        shed.callTool('ping_shed', {}, { ...createCallContext(), ...more });
      await callPing();
      state.sessions.clear();
      expect(await Promise.all([callPing(), callPing()])).toMatchObject([
        { isError: false },
        { isError: false },
      ]);
      expect([countRequests('initialize'), countRequests('tools/call')]).toEqual([2, 3]);

      expect((await callPing({ onConnected: () => state.sessions.clear() })).output).toEqual(
        createTextOutput('pong'),
      );
      expect([countRequests('initialize'), countRequests('tools/call')]).toEqual([3, 4]);
    },
  );

  test('that answers the 2026 handshake with 500 gets the 2025 handshake', async () => {
    const { shed } = await startSessionServer(500);
    expect(await shed.listTools()).toHaveLength(2);
  });

  test('keeps a result that does not match the output schema of its tool', async () => {
    const { shed } = await startSessionServer();
    await shed.listTools();
    expect(await shed.callTool('ping_shed', {}, createCallContext())).toEqual({
      output: createTextOutput('pong'),
      isError: false,
    });
  });

  test('is told of Stop, and has the stream of that call closed', async () => {
    const { shed, state, countRequests } = await startSessionServer();
    const stop = new AbortController();
    const call = shed.callTool('wait', {}, createCallContext(stop.signal));
    await waitUntil(() => expect(state.streams).toBe(1));
    stop.abort();
    await expect(call).rejects.toMatchObject({ code: 'stopped' });
    await waitUntil(() =>
      expect([countRequests('notifications/cancelled'), state.streams]).toEqual([1, 0]),
    );
  });

  test('has its own error passed on as a result, without the token', async () => {
    const { shed } = await startSessionServer();
    expect(await shed.callTool('weigh', {}, createCallContext())).toEqual({
      output: createTextOutput('Unknown to [hidden]'),
      isError: true,
    });
  });
});

describe('a result', () => {
  test('keeps its images, resources, links and data', () => {
    const { output } = toolResultOf({
      content: [
        { type: 'image', mimeType: 'image/png', data: 'AAAA' },
        { type: 'resource', resource: { uri: 'file:///a.txt', text: 'Beans' } },
        {
          type: 'resource',
          resource: { uri: 'file:///plans/b.pdf', mimeType: 'application/pdf', blob: 'BBBB' },
        },
        { type: 'resource_link', name: 'Log', uri: 'file:///log' },
      ],
      structuredContent: { crates: 12 },
    });
    expect(output).toEqual([
      { type: 'file', mediaType: 'image/png', base64: 'AAAA' },
      { type: 'text', text: 'Beans' },
      { type: 'file', name: 'b.pdf', mediaType: 'application/pdf', base64: 'BBBB' },
      { type: 'file', name: 'Log', mediaType: 'application/octet-stream', uri: 'file:///log' },
      { type: 'data', data: { crates: 12 } },
    ]);
  });

  test.each([
    ['{\n  "crates": 12\n}', { crates: 12 }],
    ['Beans', { content: 'Beans' }],
    ['12', { result: 12 }],
  ])('that gives %j again as data is not paid for twice', (text, structuredContent) => {
    expect(toolResultOf({ content: createTextOutput(text), structuredContent }).output).toEqual(
      createTextOutput(text),
    );
  });

  test('loses data too deep to save, and says so', () => {
    const structuredContent = JSON.parse(`${'{"a":'.repeat(9_000)}1${'}'.repeat(9_000)}`);
    expect(toolResultOf({ content: [], structuredContent }).output).toEqual(
      createTextOutput(expect.stringContaining('nested too deeply')),
    );
  });
});
