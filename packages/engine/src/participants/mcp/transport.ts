import {
  isJSONRPCNotification,
  isJSONRPCRequest,
  StreamableHTTPClientTransport,
} from '@modelcontextprotocol/client';

import { endpointFetch, type Endpoint } from '../endpoint';

/** The JSON-RPC error that a request gets when its stream ends without an answer. */
export const STREAM_LOST = { code: -32_000, message: 'Connection closed' };

type Send = StreamableHTTPClientTransport['send'];

/** The official transport, with no stream that outlives its call and no call its stream. */
export class CallTransport extends StreamableHTTPClientTransport {
  private readonly streams = new Map<unknown, AbortController>();

  constructor(endpoint: Endpoint) {
    const send = endpointFetch(endpoint);
    super(new URL(endpoint.url), {
      fetch(url, init) {
        // The optional stream of server notices would hold a phone's radio on between calls.
        const listens = init?.method === 'GET' && !new Headers(init.headers).has('last-event-id');
        return listens ? Promise.resolve(new Response(null, { status: 405 })) : send(url, init);
      },
    });
    // The client keeps a handler that is set before it connects, and calls it before its own.
    this.onmessage = (message) => {
      if (!('method' in message)) this.streams.delete(message.id);
    };
  }

  override async send(...[message, options]: Parameters<Send>): Promise<void> {
    if (isJSONRPCNotification(message) && message.method === 'notifications/cancelled')
      this.release(message.params?.requestId)?.abort();
    if (!isJSONRPCRequest(message) || message.method !== 'tools/call')
      return super.send(message, options);

    const { id } = message;
    const stream = new AbortController();
    this.streams.set(id, stream);
    options?.requestSignal?.addEventListener('abort', () => this.release(id)?.abort());
    const onRequestStreamEnd = () => {
      if (this.release(id)) this.onmessage?.({ jsonrpc: '2.0', id, error: STREAM_LOST });
    };
    try {
      await super.send(message, { ...options, requestSignal: stream.signal, onRequestStreamEnd });
    } catch (error) {
      this.release(id);
      throw error;
    }
  }

  private release(id: unknown): AbortController | undefined {
    const stream = this.streams.get(id);
    this.streams.delete(id);
    return stream;
  }
}
