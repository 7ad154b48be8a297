import { randomUUID } from 'node:crypto';

import {
  createMcpHandler,
  isInitializeRequest,
  ProtocolErrorCode,
  type McpHttpHandler,
} from '@modelcontextprotocol/server';
import { z } from 'zod/v4';

import type { Database } from '../database';
import { createRouter, type RequestContext } from '../http';
import type { ToolServers, Upstream } from '../tool-servers';
import { createCancellations } from './cancellations';
import { openEventStream, type EventStream } from './event-stream';
import { asPlainCall, requestIdSchema } from './plain-call';
import { relayCall } from './relay-call';
import { sdkServerFor } from './sdk-server';

const cancellationSchema = z.object({
  method: z.literal('notifications/cancelled'),
  params: z.object({ requestId: requestIdSchema }),
});

interface Endpoint {
  handler: McpHttpHandler;
  /** The 2025 clients that wait for changes. The handler keeps those of 2026. */
  listeners: Set<EventStream>;
}

function refuse(c: RequestContext, status: 400 | 405, code: ProtocolErrorCode, message: string) {
  return c.json({ jsonrpc: '2.0', id: null, error: { code, message } }, status);
}

/** Serves every tool server as Streamable HTTP. No state is kept, so any replica can answer. */
export function createGateway({ pool, find }: ToolServers, db: Database) {
  const cancellations = createCancellations(db);
  const endpoints = new Map<string, Endpoint>();

  function endpointOf(upstream: Upstream): Endpoint {
    const { id } = upstream.spec;
    const endpoint = endpoints.get(id) ?? {
      handler: createMcpHandler(() => sdkServerFor(pool.get(id) ?? upstream, cancellations)),
      listeners: new Set(),
    };
    endpoints.set(id, endpoint);
    return endpoint;
  }

  pool.on('tools', (id) => {
    const endpoint = endpoints.get(id);
    endpoint?.handler.notify.toolsChanged();
    endpoint?.listeners.forEach((stream) => stream.notify('notifications/tools/list_changed'));
  });
  pool.on('removed', (id) => {
    const endpoint = endpoints.get(id);
    endpoints.delete(id);
    endpoint?.listeners.forEach((stream) => stream.end());
    void endpoint?.handler.close();
  });

  async function answerThroughSdk(c: RequestContext, upstream: Upstream, body: unknown) {
    const session = c.req.header('mcp-session-id');
    const cancelled = cancellationSchema.safeParse(body).data;
    if (session && cancelled) await cancellations.cancel(session, cancelled.params.requestId);
    const response = await endpointOf(upstream).handler.fetch(c.req.raw, { parsedBody: body });
    // The id only tells one client's request numbers from another's, so it never expires.
    if (isInitializeRequest(body)) response.headers.set('mcp-session-id', randomUUID());
    return response;
  }

  const routes = createRouter();

  routes.post('/mcp/:id', async (c) => {
    const upstream = await find(c.req.param('id'));
    const body: unknown = await c.req.json().catch(() => undefined);
    if (body === undefined) {
      return refuse(c, 400, ProtocolErrorCode.ParseError, 'The body is not valid JSON.');
    }
    const call = asPlainCall(c.req, body, upstream);
    return call ? relayCall(c, upstream, call, cancellations) : answerThroughSdk(c, upstream, body);
  });

  routes.on(['GET', 'DELETE'], '/mcp/:id', async (c) => {
    const { listeners } = endpointOf(await find(c.req.param('id')));
    if (c.req.method !== 'GET' || !c.req.header('mcp-session-id')) {
      c.header('allow', 'POST');
      return refuse(c, 405, ProtocolErrorCode.InvalidRequest, 'Send MCP messages with POST.');
    }
    const stream: EventStream = openEventStream(() => listeners.delete(stream));
    listeners.add(stream);
    return stream.response;
  });

  return { routes, collectCancellations: () => cancellations.collect() };
}
