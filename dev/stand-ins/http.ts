import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener, type HttpBindings } from '@hono/node-server';
import { Hono } from 'hono';
import { cors } from 'hono/cors';

export const LOOPBACK = '127.0.0.1';
export const EVERY_INTERFACE = '0.0.0.0';

export interface NodeEnv {
  Bindings: HttpBindings;
}

export interface StandInOptions {
  /** A free one when absent. */
  port?: number;
  host?: string;
  /** The pause between streamed words, so that a person can watch them arrive. */
  paceMs?: number;
}

interface Visit {
  method: string;
  path: string;
  headers: Record<string, string>;
}

/** Serves routes to any origin, since the browser preview calls them from its own. */
export async function serve(routes: Hono<NodeEnv>, { port = 0, host = LOOPBACK }: StandInOptions) {
  const traffic: Visit[] = [];
  const app = new Hono<NodeEnv>()
    .use(cors({ exposeHeaders: ['*'] }))
    .use(({ req }, next) => {
      traffic.push({ method: req.method, path: req.path, headers: req.header() });
      return next();
    })
    .route('/', routes);

  // Tests share this process, and their `Request` and `Response` must stay Node's own.
  const listener = getRequestListener(app.fetch, { overrideGlobalObjects: false });
  let openResponseCount = 0;
  const server = createServer((incoming, outgoing) => {
    openResponseCount++;
    outgoing.once('close', () => openResponseCount--);
    void listener(incoming, outgoing);
  });
  // A busy client may reuse a connection just as an idle timeout would close it.
  server.keepAliveTimeout = 0;

  async function open(): Promise<void> {
    if (server.listening) return;
    await once(server.listen(port, host), 'listening');
    ({ port } = server.address() as AddressInfo);
  }

  async function close(): Promise<void> {
    if (!server.listening) return;
    server.close().closeAllConnections();
    await once(server, 'close');
  }

  await open();
  const url = `http://${host === EVERY_INTERFACE ? LOOPBACK : host}:${port}`;
  return { url, traffic, open, close, countOpenResponses: () => openResponseCount };
}
