import { Client, ProtocolError, SdkHttpError } from '@modelcontextprotocol/client';
import { CfWorkerJsonSchemaValidator } from '@modelcontextprotocol/client/validators/cf-worker';

import { Fault, type JsonObject } from '../../core';
import { untilAborted } from '../../net';
import { contact, detailOf, faultIn, type Endpoint } from '../endpoint';
import type { ToolCallContext, ToolResult } from '../target';
import type { ToolDefinition } from '../tool-definition';
import { toolDefinitionOf, toolResultOf } from './convert';
import { CallTransport, STREAM_LOST } from './transport';

/** The caller's signal limits a call, so the client's own timer is set as far off as timers go. */
const NO_TIME_LIMIT_MS = 2 ** 31 - 1;

/** One handshake's worth of MCP. It holds no connection while it is idle. */
export interface McpSession {
  /** Resolves if the server answers at all. */
  probe(signal: AbortSignal): Promise<void>;
  listTools(signal: AbortSignal): Promise<ToolDefinition[]>;
  callTool(name: string, args: JsonObject, context: ToolCallContext): Promise<ToolResult>;
  /** The server refused a request unread, because it no longer knows this session. */
  wasForgotten(error: unknown): boolean;
  close(): Promise<void>;
}

async function connectClient(
  endpoint: Endpoint,
  mode: 'auto' | 'legacy',
  signal: AbortSignal,
): Promise<{ client: Client; transport: CallTransport }> {
  const transport = new CallTransport(endpoint);
  const client = new Client(
    { name: 'consort', version: '1.0.0' },
    // The default validator generates code, which Hermes cannot run.
    { versionNegotiation: { mode }, jsonSchemaValidator: new CfWorkerJsonSchemaValidator() },
  );
  try {
    await untilAborted(client.connect(transport, { signal }), signal);
    return { client, transport };
  } catch (error) {
    await transport.close();
    // Some 2025 servers answer an unknown method with 500, and the client falls back only on 4xx.
    if (mode === 'auto' && error instanceof SdkHttpError && error.status === 500)
      return connectClient(endpoint, 'legacy', signal);
    throw error;
  }
}

export async function openSession(endpoint: Endpoint): Promise<McpSession> {
  const { client, transport } = await contact(endpoint, (signal) =>
    connectClient(endpoint, 'auto', signal),
  );

  return {
    async probe(signal) {
      try {
        if (client.getProtocolEra() === 'modern') await client.discover({ signal });
        else await client.ping({ signal });
      } catch (error) {
        if (!(error instanceof ProtocolError)) throw error;
      }
    },
    async listTools(signal) {
      // With a cached list, the client discards any result that differs from its `outputSchema`,
      // although the call has had its effect.
      const { tools } = await client.listTools(undefined, { signal, cacheMode: 'bypass' });
      return tools.map(toolDefinitionOf);
    },
    async callTool(name, args, context) {
      try {
        const result = await client.callTool(
          { name, arguments: args },
          {
            signal: context.signal,
            timeout: NO_TIME_LIMIT_MS,
            onprogress: ({ progress, total, message }) =>
              context.onProgress({
                text: message,
                fraction: total ? Math.max(0, Math.min(1, progress / total)) : undefined,
              }),
          },
        );
        return toolResultOf(result);
      } catch (error) {
        if (!(error instanceof ProtocolError)) throw error;
        if (error.code === STREAM_LOST.code && error.message.endsWith(STREAM_LOST.message))
          throw new Fault('dropped');
        return {
          output: [{ type: 'text', text: detailOf(error.message, endpoint) }],
          isError: true,
        };
      }
    },
    // The protocol says 404, but servers written after the SDK's examples answer 400.
    wasForgotten: (error) =>
      faultIn(error)?.code === 'not_found' ||
      (error instanceof SdkHttpError && (error.status === 400 || error.status === 404)),
    async close() {
      // A server that is away forgets the session by itself.
      await contact(endpoint, () => transport.terminateSession()).catch(() => undefined);
      await client.close();
    },
  };
}
