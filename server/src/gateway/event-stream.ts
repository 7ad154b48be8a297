/** Well inside the minute after which proxies close a quiet response. */
export const KEEP_ALIVE_MS = 15_000;
const MOST_UNREAD_EVENTS = 1000;

const encoder = new TextEncoder();

/** A response of JSON-RPC messages as server-sent events. */
export function openEventStream(onEnd?: () => void) {
  let controller: ReadableStreamDefaultController<Uint8Array> | undefined;
  const write = (text: string) => controller?.enqueue(encoder.encode(text));
  const send = (message: object) => write(`event: message\ndata: ${JSON.stringify(message)}\n\n`);
  const keepAlive = setInterval(() => write(':\n\n'), KEEP_ALIVE_MS);
  const release = () => {
    controller = undefined;
    clearInterval(keepAlive);
    onEnd?.();
  };
  const body = new ReadableStream<Uint8Array>(
    { start: (started) => void (controller = started), cancel: release },
    { highWaterMark: MOST_UNREAD_EVENTS },
  );
  write(':\n\n');

  return {
    response: new Response(body, {
      headers: {
        'content-type': 'text/event-stream',
        'cache-control': 'no-cache, no-transform',
        'x-accel-buffering': 'no',
      },
    }),
    /** Left out for a reader who has fallen behind, so that nothing piles up for it. */
    notify(method: string, params?: object) {
      if ((controller?.desiredSize ?? 0) > 0) send({ jsonrpc: '2.0', method, params });
    },
    end(lastMessage?: object) {
      if (lastMessage) send(lastMessage);
      controller?.close();
      release();
    },
  };
}

export type EventStream = ReturnType<typeof openEventStream>;
