import { randomUUID } from 'node:crypto';

import { Client, StreamableHTTPClientTransport } from '@modelcontextprotocol/client';
import { Client as ClientV1 } from '@modelcontextprotocol/sdk/client/index.js';
import { StreamableHTTPClientTransport as TransportV1 } from '@modelcontextprotocol/sdk/client/streamableHttp.js';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { pollValue } from '../../support/poll';
import { createSite, type RealServer } from '../../support/real-server';
import {
  callTool,
  CLIENT_INFO,
  createStdioEntry,
  getResultText,
  getTransportOptions,
} from '../../support/tool-servers';

let server: RealServer;

beforeAll(async () => {
  const mcpServers = {
    fixture: createStdioEntry(),
    everything: { command: 'mcp-server-everything' },
  };
  const site = await createSite({ files: { 'mcp.json': { mcpServers } } });
  server = await site.start();
  return () => site.close();
});

async function connectV1(url: URL, options: object) {
  const client = new ClientV1(CLIENT_INFO, options);
  const transport = new TransportV1(url, getTransportOptions(server));
  await client.connect(transport);
  return {
    client,
    revision: transport.protocolVersion,
    sendCall: (params: any, callOptions?: any) => client.callTool(params, undefined, callOptions),
  };
}

async function connectV2(url: URL, options: object, mode: 'legacy' | 'auto') {
  const client = new Client(CLIENT_INFO, { ...options, versionNegotiation: { mode } });
  await client.connect(new StreamableHTTPClientTransport(url, getTransportOptions(server)));
  return {
    client,
    revision: client.getNegotiatedProtocolVersion(),
    sendCall: (params: any, callOptions?: any) => client.callTool(params, callOptions),
  };
}

describe.each([
  ['1.x', '2025-11-25', undefined],
  ['2.x', '2025-11-25', 'legacy'],
  ['2.x', '2026-07-28', 'auto'],
] as const)('the official %s client on revision %s', (_version, expectedRevision, mode) => {
  async function connectClient(toolServerId: string, options = {}) {
    const url = new URL(server.client.toolServerUrl(toolServerId));
    const connection = await (mode ? connectV2(url, options, mode) : connectV1(url, options));
    onTestFinished(() => connection.client.close());
    return connection;
  }

  async function startWaitingCall() {
    const { sendCall } = await connectClient('fixture');
    const label = randomUUID();
    const controller = new AbortController();
    const getState = () => callTool(server, 'fixture/get_wait_state', { label });
    sendCall({ name: 'wait', arguments: { label } }, { signal: controller.signal }).catch(() => {});
    await pollValue(getState).toBe('waiting');
    return { controller, getState };
  }

  test('negotiates that revision', async () => {
    expect((await connectClient('fixture')).revision).toBe(expectedRevision);
  });

  test('lists tools with their schemas and annotations', async () => {
    const { client } = await connectClient('everything');
    const { tools } = await client.listTools();
    expect(tools.find(({ name }) => name === 'echo')).toMatchObject({
      inputSchema: { properties: { message: { type: 'string' } }, required: ['message'] },
      annotations: { readOnlyHint: true },
    });
  });

  test('lists the tools of every page of the tool server’s list', async () => {
    const { client } = await connectClient('fixture');
    const names = (await client.listTools()).tools.map(({ name }) => name);
    expect(names).toEqual(expect.arrayContaining(['echo', 'return_megabytes']));
  });

  test('calls a tool whose schema mirrors an argument in a header', async () => {
    const { client, sendCall } = await connectClient('fixture');
    await client.listTools();
    const result = await sendCall({ name: 'echo_header', arguments: { text: '世界' } });
    expect(getResultText(result)).toBe('世界');
  });

  test('gets the result of each of 50 concurrent calls', async () => {
    const { sendCall } = await connectClient('fixture');
    const texts = Array.from({ length: 50 }, (_, index) => `Grüße 世界 🌱 ${index}`);
    const results = await Promise.all(
      texts.map((text) => sendCall({ name: 'echo', arguments: { text } })),
    );
    expect(results.map(getResultText)).toEqual(texts);
  });

  test('gets structured content that matches the output schema', async () => {
    const { client, sendCall } = await connectClient('everything');
    await client.listTools();
    const result = await sendCall({
      name: 'get-structured-content',
      arguments: { location: 'Chicago' },
    });
    expect(result.structuredContent).toMatchObject({ temperature: expect.any(Number) });
  });

  test('gets an image', async () => {
    const { sendCall } = await connectClient('everything');
    const { content } = await sendCall({ name: 'get-tiny-image', arguments: {} });
    expect(content).toContainEqual(
      expect.objectContaining({ type: 'image', mimeType: 'image/png' }),
    );
  });

  test('gets invalid arguments back as an error result', async () => {
    const { sendCall } = await connectClient('everything');
    expect(await sendCall({ name: 'echo', arguments: { message: 1 } })).toMatchObject({
      isError: true,
    });
  });

  test('gets a protocol error for an unknown tool', async () => {
    const { sendCall } = await connectClient('fixture');
    await expect(sendCall({ name: 'missing' })).rejects.toMatchObject({ code: -32602 });
  });

  test('gets every progress notification, also those written together with the result', async () => {
    const { sendCall } = await connectClient('fixture');
    const values: number[] = [];
    await sendCall(
      { name: 'report_progress' },
      { onprogress: ({ progress }: any) => values.push(progress) },
    );
    expect(values).toEqual([1, 2, 3]);
  });

  test('cancels a call at the tool server', async () => {
    const call = await startWaitingCall();
    call.controller.abort();
    await pollValue(call.getState).toBe('cancelled');
  });

  test('does not cancel the call of another client with the same request id', async () => {
    const cancelledCall = await startWaitingCall();
    const otherCall = await startWaitingCall();
    cancelledCall.controller.abort();
    await pollValue(cancelledCall.getState).toBe('cancelled');
    expect(await otherCall.getState()).toBe('waiting');
  });

  test('is notified of a changed tool list', async () => {
    const prefix = randomUUID();
    let toolNames: string[] = [];
    const onChanged = (_error: unknown, tools: { name: string }[] | null) => {
      toolNames = tools?.map(({ name }) => name) ?? [];
    };
    const { sendCall } = await connectClient('fixture', {
      listChanged: { tools: { debounceMs: 0, onChanged } },
    });
    // A 2025 client opens its notification stream after connect() returns, so the change is repeated.
    let changeCount = 0;
    await pollValue(async () => {
      await sendCall({ name: 'add_tool', arguments: { name: `${prefix}-${changeCount++}` } });
      return toolNames;
    }).toContain(`${prefix}-0`);
  });
});
