import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';

import type { Logger } from '../log';

/** Logs the route pattern, never the URL, headers or body, which can hold user text or secrets. */
export function logRequests(log: Logger): MiddlewareHandler {
  return async (c, next) => {
    const startTime = performance.now();
    await next();
    const durationMs = Math.round(performance.now() - startTime);
    log.debug(
      { method: c.req.method, route: routePath(c, -1), status: c.res.status, durationMs },
      'Request',
    );
  };
}
