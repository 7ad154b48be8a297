import { Fault, type JsonObject } from '../../core';
import { untilAborted } from '../../net';
import { contact, faultOf, type Endpoint } from '../endpoint';
import type { ToolCallContext, ToolResult } from '../target';
import type { ToolDefinition } from '../tool-definition';
import type { McpSession } from './session';

/** A tool server over Streamable HTTP. It throws only Faults. */
export interface McpConnection {
  listTools(signal?: AbortSignal): Promise<ToolDefinition[]>;
  callTool(name: string, args: JsonObject, context: ToolCallContext): Promise<ToolResult>;
  close(): Promise<void>;
}

/** Loads the MCP client and shakes hands on first use, and again when the server has forgotten. */
export function connectMcp(endpoint: Endpoint): McpConnection {
  let current: McpSession | undefined;
  let reaching: Promise<McpSession> | undefined;

  function forget(session: McpSession, error: unknown): void {
    if (!session.wasForgotten(error)) throw error;
    if (current === session) current = undefined;
  }

  // Fetch does not say whether a failed request arrived. Asking first tells a server that is away
  // from a slow tool, and from a call that was lost after it began.
  async function reach(): Promise<McpSession> {
    const known = current;
    if (known) {
      await contact(endpoint, (signal) =>
        known.probe(signal).catch((error: unknown) => forget(known, error)),
      );
    }
    current ??= await (await import('./session')).openSession(endpoint);
    return current;
  }

  function liveSession(signal?: AbortSignal): Promise<McpSession> {
    reaching ??= reach().finally(() => (reaching = undefined));
    return signal ? untilAborted(reaching, signal) : reaching;
  }

  async function callTool(name: string, args: JsonObject, context: ToolCallContext) {
    const session = await liveSession(context.signal);
    context.onConnected?.();
    try {
      return await session.callTool(name, args, context);
    } catch (error) {
      forget(session, error);
      return (await liveSession(context.signal)).callTool(name, args, context);
    }
  }

  return {
    async listTools(signal) {
      const session = await liveSession(signal);
      return contact(endpoint, (limited) => session.listTools(limited), signal);
    },
    callTool: (name, args, context) =>
      callTool(name, args, context).catch((error: unknown) => {
        throw context.signal.aborted
          ? new Fault('stopped')
          : faultOf(error, endpoint, 'bad_response');
      }),
    async close() {
      await reaching?.catch(() => undefined);
      const session = current;
      current = undefined;
      await session?.close();
    },
  };
}
