import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { ROOT, runExpo } from '../../scripts/expo';

const OUTPUT = join(ROOT, '.build/web');
const SOURCES = ['src', 'dev', 'packages/engine/src', 'packages/protocol/src'];

function sourceHash() {
  const hash = createHash('sha1').update(readFileSync(join(ROOT, 'package-lock.json')));
  for (const folder of SOURCES) {
    for (const name of readdirSync(join(ROOT, folder), { recursive: true, encoding: 'utf8' })) {
      const path = join(ROOT, folder, name);
      if (/^[^.].*\.(tsx?|js|json)$/.test(name) && statSync(path).isFile())
        hash.update(name).update(readFileSync(path));
    }
  }
  return hash.digest('hex');
}

/** Exports the dev entry for the browser, unless the last export was of the same sources. */
export default function exportWebBuild() {
  const stamp = join(OUTPUT, sourceHash());
  if (existsSync(stamp)) return;
  runExpo(['export', '--platform', 'web', '--output-dir', OUTPUT], join(ROOT, 'dev'));
  writeFileSync(stamp, '');
}

export async function serveWebBuild() {
  const app = new Hono()
    .use(serveStatic({ root: OUTPUT }))
    .use(serveStatic({ root: OUTPUT, path: 'index.html' }));
  const server = serve({
    fetch: app.fetch,
    hostname: '127.0.0.1',
    port: 0,
    overrideGlobalObjects: false,
  }) as Server;
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
