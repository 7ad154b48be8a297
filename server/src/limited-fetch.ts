import { Fault } from '@consort/engine/core';
import type { Fetch } from '@consort/engine/net';

/** The limit for one message from a tool server or a remote agent. */
const MAX_MESSAGE_MB = 32;
export const MAX_MESSAGE_BYTES = MAX_MESSAGE_MB * 1024 * 1024;
export const OVERSIZED_MESSAGE_REASON = `It sent a message of more than ${MAX_MESSAGE_MB} MB.`;

function hasEventBoundary(chunk: Uint8Array): boolean {
  const buffer = Buffer.from(chunk.buffer, chunk.byteOffset, chunk.byteLength);
  return buffer.includes('\n\n') || buffer.includes('\r\n\r\n');
}

function createSizeLimiter(isEventStream: boolean): TransformStream<Uint8Array, Uint8Array> {
  let byteCount = 0;
  return new TransformStream({
    transform(chunk, controller) {
      byteCount += chunk.byteLength;
      if (byteCount > MAX_MESSAGE_BYTES) throw new Fault('too_large', OVERSIZED_MESSAGE_REASON);
      if (isEventStream && hasEventBoundary(chunk)) byteCount = 0;
      controller.enqueue(chunk);
    },
  });
}

/** Fails the response body once it, or one event of an event stream, exceeds `MAX_MESSAGE_BYTES`. */
export const fetchWithSizeLimit: Fetch = async (input, init) => {
  const response = await fetch(input, init);
  if (!response.body) return response;
  const isEventStream = /^text\/event-stream/i.test(response.headers.get('content-type') ?? '');
  const { status, statusText, headers } = response;
  const body = response.body.pipeThrough(createSizeLimiter(isEventStream && response.ok));
  return new Response(body, { status, statusText, headers });
};
