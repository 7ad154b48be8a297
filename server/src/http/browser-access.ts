import { isHomeHost } from '@consort/engine/net';
import type { MiddlewareHandler } from 'hono';
import { cors } from 'hono/cors';

import { refuse } from './errors';

/**
 * Apps send no Origin. A web page may call only from the owner's own network or from this server's
 * address, which is MCP's required defence against DNS rebinding.
 */
export function browserAccess(publicUrl: string | undefined): MiddlewareHandler {
  const ownOrigin = publicUrl && new URL(publicUrl).origin;
  // With no list of its own, the middleware allows the headers that the browser asks for.
  const allow = cors({ exposeHeaders: ['*'], maxAge: 600 });
  return async (c, next) => {
    const origin = c.req.header('origin');
    if (!origin) return next();
    if (origin === ownOrigin || (URL.canParse(origin) && isHomeHost(new URL(origin).hostname))) {
      return allow(c, next);
    }
    return refuse(c, 403, 'unauthorized', 'Web pages from other sites may not call this server.');
  };
}
