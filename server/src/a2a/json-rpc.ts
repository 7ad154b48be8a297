import type { AgentCard } from '@a2a-js/sdk';
import { LegacyJsonRpcTransportHandler } from '@a2a-js/sdk/compat/v0_3/server';
import {
  A2A_ERROR_CODE,
  A2AError,
  ContentTypeNotSupportedError,
  RequestMalformedError,
} from '@a2a-js/sdk/errors';
import { JsonRpcTransportHandler, ServerCallContext, validateVersion } from '@a2a-js/sdk/server';
import { Fault } from '@consort/engine/core';
import { untilAborted } from '@consort/engine/net';
import { streamSSE } from 'hono/streaming';
import { z } from 'zod/v4';

import { isRefusedValue } from '../database';
import type { RequestContext } from '../http';
import { LEGACY_VERSION } from './card';
import { createRequestHandler, type AgentService } from './handler';

const envelopeSchema = z.looseObject({
  jsonrpc: z.literal('2.0'),
  id: z.union([z.string(), z.int()]).nullable().default(null),
  method: z.string().min(1),
});

const internalErrorSchema = z.object({
  error: z.object({ code: z.literal(A2A_ERROR_CODE.INTERNAL_ERROR) }),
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
  createErrorResponse: (error: unknown) => object,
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
      await send(createErrorResponse(shown)).catch(() => undefined);
    } finally {
      await rest.return();
    }
  });
}

function rejectBody(c: RequestContext, code: number, message: string): Response {
  return c.json({ jsonrpc: '2.0', id: null, error: { code, message } });
}

/** Handles one JSON-RPC request of A2A 1.0 or 0.3, with a JSON or event-stream response. */
export async function handleJsonRpc(
  c: RequestContext,
  { version, card, service }: Call,
): Promise<Response> {
  const body: unknown = await c.req.json().catch(() => undefined);
  if (body === undefined) return rejectBody(c, A2A_ERROR_CODE.PARSE_ERROR, 'The body is not JSON.');
  const { data: request } = envelopeSchema.safeParse(body);
  if (!request)
    return rejectBody(c, A2A_ERROR_CODE.INVALID_REQUEST, 'The body is not a JSON-RPC 2.0 request.');

  const isLegacy = version === LEGACY_VERSION;
  const createErrorResponse = (error: unknown) => ({
    jsonrpc: '2.0',
    id: request.id,
    error: isLegacy
      ? LegacyJsonRpcTransportHandler.mapToLegacyJSONRPCError(error)
      : JsonRpcTransportHandler.mapToJSONRPCError(error),
  });
  const serviceErrors: unknown[] = [];
  const handler = createRequestHandler(card, service, (error) => serviceErrors.push(error));
  const transport = isLegacy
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
    if (serviceErrors.length > 0) throw serviceErrors[0];
    // An internal error that `service` did not throw is the SDK failing to decode `params`.
    if (internalErrorSchema.safeParse(result).success)
      throw new RequestMalformedError(`params is not valid for ${request.method}.`);
    if ('jsonrpc' in result) return Response.json(result);
    // An error before the first event gets a JSON response instead of a stream.
    const first = await result.next();
    if (first.done) throw new Fault('dropped', 'The agent closed its stream before any event.');
    return sendStream(c, first.value, result, createErrorResponse);
  } catch (thrown) {
    const error = isRefusedValue(thrown)
      ? new RequestMalformedError('A value in params is out of range or has a NUL character.')
      : thrown;
    if (error instanceof A2AError) return Response.json(createErrorResponse(error));
    throw error;
  }
}
