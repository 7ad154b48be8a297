import type { AgentCard } from '@a2a-js/sdk';
import { LegacyJsonRpcTransportHandler } from '@a2a-js/sdk/compat/v0_3/server';
import { A2A_ERROR_CODE, A2AError, ContentTypeNotSupportedError } from '@a2a-js/sdk/errors';
import { JsonRpcTransportHandler, ServerCallContext, validateVersion } from '@a2a-js/sdk/server';
import { Fault } from '@consort/engine/core';
import { untilAborted } from '@consort/engine/net';
import { streamSSE } from 'hono/streaming';
import { z } from 'zod/v4';

import type { RequestContext } from '../http';
import { LEGACY_VERSION } from './card';
import { requestHandler, type AgentService } from './handler';

const envelopeSchema = z.looseObject({
  jsonrpc: z.literal('2.0'),
  id: z.union([z.string(), z.int()]).nullable().default(null),
  method: z.string().min(1),
});

const JSON_TYPE = /^application\/(a2a\+)?json\b/i;

interface Call {
  version: string;
  card: AgentCard;
  service: AgentService;
}

function sendStream(
  c: RequestContext,
  first: unknown,
  rest: AsyncGenerator<unknown, void>,
  refusalOf: (error: unknown) => object,
): Response {
  // Without this, nginx holds the events back.
  c.header('x-accel-buffering', 'no');
  const { signal } = c.req.raw;
  return streamSSE(c, async (stream) => {
    const send = (data: unknown) =>
      untilAborted(stream.writeSSE({ data: JSON.stringify(data) }), signal);
    try {
      await send(first);
      for await (const response of rest) await send(response);
    } catch (error) {
      const shown = error instanceof A2AError ? error : new A2AError('The stream broke off.');
      await send(refusalOf(shown)).catch(() => undefined);
    } finally {
      await rest.return();
    }
  });
}

/** Answers one JSON-RPC request of A2A 1.0 or 0.3, with JSON or with a stream of events. */
export async function answerJsonRpc(
  c: RequestContext,
  { version, card, service }: Call,
): Promise<Response> {
  const unread = (code: number, message: string) =>
    c.json({ jsonrpc: '2.0', id: null, error: { code, message } });
  const body: unknown = await c.req.json().catch(() => undefined);
  if (body === undefined) return unread(A2A_ERROR_CODE.PARSE_ERROR, 'The body is not JSON.');
  const { data: request } = envelopeSchema.safeParse(body);
  if (!request)
    return unread(A2A_ERROR_CODE.INVALID_REQUEST, 'The body is not a JSON-RPC 2.0 request.');

  const legacy = version === LEGACY_VERSION;
  const refusalOf = (error: unknown) => ({
    jsonrpc: '2.0',
    id: request.id,
    error: legacy
      ? LegacyJsonRpcTransportHandler.mapToLegacyJSONRPCError(error)
      : JsonRpcTransportHandler.mapToJSONRPCError(error),
  });
  const failures: unknown[] = [];
  const handler = requestHandler(card, service, (error) => failures.push(error));
  const transport = legacy
    ? new LegacyJsonRpcTransportHandler(handler)
    : new JsonRpcTransportHandler(handler);
  try {
    if (!JSON_TYPE.test(c.req.header('content-type') ?? ''))
      throw new ContentTypeNotSupportedError('The Content-Type must be application/json.');
    validateVersion(version, card, 'JSONRPC');
    const result = await transport.handle(
      request,
      new ServerCallContext({ requestedVersion: version }),
    );
    if (failures.length > 0) throw failures[0];
    if ('jsonrpc' in result) return Response.json(result);
    // A stream that is refused before its first event is answered like any other call.
    const first = await result.next();
    if (first.done) throw new Fault('dropped', 'The agent ended its stream without a word.');
    return sendStream(c, first.value, result, refusalOf);
  } catch (error) {
    if (error instanceof A2AError) return Response.json(refusalOf(error));
    throw error;
  }
}
