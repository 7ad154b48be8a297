import { join } from 'node:path';

import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { startCompanionStandIn, type CompanionStandIn } from '../../../dev/stand-ins/companion';
import { pollValue, waitForToolServerStatus } from '../../support/poll';
import { createSite, type RealServer, type Site } from '../../support/real-server';
import { callTool, createStdioEntry } from '../../support/tool-servers';
import { startHttpToolServer } from './http-tool-server';

const STDIO_2026_SOURCE = `
  import { McpServer } from '@modelcontextprotocol/server';
  import { serveStdio } from '@modelcontextprotocol/server/stdio';
  serveStdio(() => {
    const server = new McpServer({ name: 'modern', version: '1.0.0' });
    server.registerTool('count', {}, () => ({ content: [{ type: 'text', text: '1' }] }));
    return server;
  }, { legacy: 'reject' });`;

let site: Site;
let server: RealServer;
let remote2025: Awaited<ReturnType<typeof startHttpToolServer>>;
let remote2026: CompanionStandIn;

beforeAll(async () => {
  remote2026 = await startCompanionStandIn();
  remote2026.addToolServer({
    id: 'counter',
    tools: [
      { name: 'count', handler: () => '1' },
      { name: 'return_megabytes', handler: ({ count }) => 'x'.repeat(Number(count) * 1024 * 1024) },
      {
        name: 'stream_megabytes',
        handler: async ({ count }, { progress }) => {
          await progress(0);
          return 'x'.repeat(Number(count) * 1024 * 1024);
        },
      },
    ],
  });
  remote2025 = await startHttpToolServer(`${remote2026.url}/mcp/redirected`);
  const mcpServers = {
    'stdio-2025': createStdioEntry(),
    'stdio-2026': {
      command: 'node',
      args: ['--input-type=module', '-e', STDIO_2026_SOURCE],
      cwd: join(__dirname, '../../..'),
    },
    'http-2025': { url: `${remote2025.url}/mcp` },
    'http-2026': {
      url: `${remote2026.url}/mcp/counter`,
      headers: { Authorization: 'Bearer ${REMOTE_TOKEN}' },
    },
    sse: { type: 'sse', url: `${remote2025.url}/sse` },
    'sse-without-type': { url: `${remote2025.url}/sse` },
  };
  site = await createSite({
    files: { 'mcp.json': { mcpServers }, 'secrets.env': `REMOTE_TOKEN=${remote2026.token}` },
  });
  server = await site.start();
  return async () => {
    await site.close();
    remote2025.close();
    await remote2026.close();
  };
});

test.each(['stdio-2026', 'http-2025', 'http-2026', 'sse', 'sse-without-type'])(
  'the gateway serves an upstream of the kind %s',
  async (id) => {
    expect(await callTool(server, `${id}/count`)).toMatch(/^\d+$/);
  },
);

test('field case 6: the gateway executes a call once after its upstream session expired', async () => {
  const previousCount = Number(await callTool(server, 'http-2025/count'));
  remote2025.clearSessions();
  expect(Number(await callTool(server, 'http-2025/count'))).toBe(previousCount + 1);
});

test('an HTTP upstream has the status error during an outage, and works again after it', async () => {
  await remote2026.goDown();
  await expect(callTool(server, 'http-2026/count')).rejects.toThrow();
  const { statusReason } = await waitForToolServerStatus(server.client, 'http-2026', 'error');
  await remote2026.comeBack();
  expect(statusReason).toBe('It cannot be reached.');
  await pollValue(() => callTool(server, 'http-2026/count')).toBe('1');
});

describe.each(['return_megabytes', 'stream_megabytes'])('the HTTP upstream’s tool %s', (name) => {
  test('gets a 10 MB result through whole', async () => {
    const text = await callTool(server, `http-2026/${name}`, { count: 10 });
    expect(text.length).toBe(10 * 1024 * 1024);
  });

  test('fails with a result of more than 32 MB', async () => {
    const call = callTool(server, `http-2026/${name}`, { count: 33 });
    await expect(call.then((text) => text.length)).rejects.toThrow('Connection closed');
  });
});

describe('a tool server added through the API', () => {
  const addToolServer = (fields = {}) =>
    server.client.addToolServer({
      name: '书房',
      url: `${remote2026.url}/mcp/counter`,
      token: remote2026.token,
      ...fields,
    });

  test('is served at once', async () => {
    const { id } = await addToolServer();
    expect(await callTool(server, `${id}/count`)).toBe('1');
  });

  test('is no longer served after its removal', async () => {
    const { id } = await addToolServer();
    await server.client.removeToolServer(id);
    expect((await server.fetch(`/mcp/${id}`, { method: 'POST', body: '{}' })).status).toBe(404);
  });

  test('is refused as invalid, not as unauthorized, if its own token is wrong', async () => {
    await expect(addToolServer({ token: 'wrong-token' })).rejects.toMatchObject({
      code: 'invalid',
      message: expect.stringContaining('It refused the token'),
    });
  });

  test('is refused if it redirects, and the redirect is not followed', async () => {
    await expect(addToolServer({ url: `${remote2025.url}/redirect` })).rejects.toThrow(
      'It redirects',
    );
    expect(remote2026.traffic.map(({ path }) => path)).not.toContain('/mcp/redirected');
  });
});

describe('a 2025 call', () => {
  function postMessage(replica: RealServer, message: object, signal?: AbortSignal) {
    return replica.fetch('/mcp/stdio-2025', {
      method: 'POST',
      headers: { accept: 'application/json, text/event-stream', 'mcp-session-id': 'session' },
      body: JSON.stringify({ jsonrpc: '2.0', ...message }),
      signal,
    });
  }
  const getWaitState = (label: string) => callTool(server, 'stdio-2025/get_wait_state', { label });

  async function startWaitingCall(label: string, signal?: AbortSignal) {
    const params = { name: 'wait', arguments: { label } };
    postMessage(server, { id: label, method: 'tools/call', params }, signal)
      .then((response) => response.text())
      .catch(() => {});
    await pollValue(() => getWaitState(label)).toBe('waiting');
  }

  test('is cancelled at the tool server when its client disconnects', async () => {
    const controller = new AbortController();
    await startWaitingCall('disconnected', controller.signal);
    controller.abort();
    await pollValue(() => getWaitState('disconnected')).toBe('cancelled');
  });

  test('is cancelled by a notification that reaches another replica', async () => {
    const replica = await site.start();
    onTestFinished(async () => void (await replica.stop()));
    await startWaitingCall('replicated');
    await postMessage(replica, {
      method: 'notifications/cancelled',
      params: { requestId: 'replicated' },
    });
    await pollValue(() => getWaitState('replicated')).toBe('cancelled');
  });
});
