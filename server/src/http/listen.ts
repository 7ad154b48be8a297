import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { Fault } from '@consort/engine/core';
import { getRequestListener } from '@hono/node-server';

import type { Settings } from '../settings';
import type { Router } from './routing';

/** Longer than proxies and phones keep an idle connection, so they never reuse a closed one. */
const KEEP_ALIVE_MS = 310_000;
const CLOSING_GRACE_MS = 2000;

export async function listen(app: Router, { host, port }: Settings) {
  const handle = getRequestListener(app.fetch);
  const server = createServer(
    // TCP keep-alive ends the streams of phones that left the network without a word.
    { keepAliveTimeout: KEEP_ALIVE_MS, keepAlive: true, keepAliveInitialDelay: 30_000 },
    (request, response) => void handle(request, response),
  );
  await once(server.listen(port, host), 'listening').catch((error: Error) => {
    throw new Fault('conflict', `Cannot listen on HOST and PORT: ${error.message}.`);
  });
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      const cutStreams = setTimeout(() => server.closeAllConnections(), CLOSING_GRACE_MS);
      await once(server.close(), 'close');
      clearTimeout(cutStreams);
    },
  };
}
