import { setImmediate } from 'node:timers/promises';

import type { Context } from 'hono';
import { stream } from 'hono/streaming';

import type { NodeEnv } from '../http';
import { pause } from '../pacing';
import type { FullReply } from './reply';
import type { Frame } from './wire';

/** A client discards what it has not yet read when its connection breaks. */
const READING_TIME_MS = 100;

/** Joins what lies between holds, and cuts it into writes of one size. */
function* recut(frames: Iterable<Frame>, size: number): Iterable<Frame | Uint8Array> {
  let pending = '';
  function* flush() {
    const bytes = Buffer.from(pending);
    pending = '';
    for (let start = 0; start < bytes.length; start += size)
      yield bytes.subarray(start, start + size);
  }
  for (const frame of frames) {
    if (typeof frame === 'string') pending += frame;
    else yield* [...flush(), frame];
  }
  yield* flush();
}

function* withCrlf(frames: Iterable<Frame>): Iterable<Frame> {
  for (const frame of frames)
    yield typeof frame === 'string' ? frame.replace(/\r?\n/g, '\r\n') : frame;
}

/** Sends a reply's frames at its pace, and ends the connection in the way that it asks for. */
export function transmit(
  context: Context<NodeEnv>,
  frames: Iterable<Frame>,
  reply: FullReply,
): Response {
  const { outgoing } = context.env;
  const { chunkBytes, crlf, paceMs, end } = reply;
  if (end === 'drop' && !reply.reasoning && !reply.text && !reply.calls) {
    outgoing.destroy();
    return context.body(null);
  }

  const lines = crlf ? withCrlf(frames) : frames;
  const hungUp = new Promise((resolve) => outgoing.once('close', resolve));
  context.header('content-type', 'text/event-stream');
  context.header('transfer-encoding', 'chunked');
  return stream(context, async (body) => {
    for (const write of chunkBytes ? recut(lines, chunkBytes) : lines) {
      if (outgoing.destroyed) return;
      if (typeof write !== 'string' && 'released' in write) {
        await Promise.race([write.released, hungUp]);
        continue;
      }
      await body.write(write);
      // Writes in the same tick would leave in one packet.
      if (chunkBytes) await setImmediate();
      await pause(paceMs);
    }
    if (end === 'hang') await hungUp;
    if (end === 'drop') {
      await pause(READING_TIME_MS);
      outgoing.destroy();
    }
  });
}
