import { API_VERSION, serverInfoSchema } from '@consort/protocol';
import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod/v4';

import type { AccessToken } from '../access';
import { databaseAnswers, type Database } from '../database';
import { IDENTITY } from '../identity';
import type { Logger } from '../log';
import type { Settings } from '../settings';
import { browserAccess } from './browser-access';
import { answerErrors, refuse, refuseForOutage } from './errors';
import { limitBody } from './limit-body';
import { registerProtocolPaths } from './protocol-paths';
import { logRequests } from './request-log';
import { requireToken } from './require-token';
import { answers, createRouter, type Router } from './routing';

interface AppParts {
  settings: Settings;
  log: Logger;
  db: Database;
  token: AccessToken;
  providers: string[];
  routers: Router[];
}

const healthRoute = createRoute({
  method: 'get',
  path: '/healthz',
  summary: 'Check that the server can serve',
  security: [],
  responses: answers(z.object({ ok: z.literal(true) }), 'It and its database are up'),
});

const infoRoute = createRoute({
  method: 'get',
  path: '/v1/info',
  summary: 'Identify the server',
  responses: answers(serverInfoSchema, 'Its name, versions and providers'),
});

export function createApp({ settings, log, db, token, providers, routers }: AppParts): Router {
  const app = createRouter();
  app.onError(answerErrors(db, log));
  app.notFound((c) => refuse(c, 404, 'not_found', `There is no ${c.req.method} at this path.`));

  if (log.isLevelEnabled('debug')) app.use(logRequests(log));
  app.use(browserAccess(settings.publicUrl));
  app.openapi(healthRoute, async (c) =>
    (await databaseAnswers(db)) ? c.json({ ok: true as const }, 200) : refuseForOutage(c),
  );
  app.use(requireToken(token), limitBody);

  app.openapi(infoRoute, (c) => c.json({ ...IDENTITY, apiVersion: API_VERSION, providers }, 200));
  for (const router of routers) app.route('/', router);

  registerProtocolPaths(app);
  app.openAPIRegistry.registerComponent('securitySchemes', 'token', {
    type: 'http',
    scheme: 'bearer',
  });
  return app.doc31('/v1/openapi.json', {
    openapi: '3.1.0',
    info: { title: 'Consort companion server', version: IDENTITY.version },
    security: [{ token: [] }],
  });
}
