import { modelListSchema } from '@consort/protocol';
import { createRoute } from '@hono/zod-openapi';

import { answers, createRouter, type Router } from '../http';
import type { Models } from './models';

const listRoute = createRoute({
  method: 'get',
  path: '/v1/models',
  summary: 'List the models that the server can run on its own keys',
  responses: answers(modelListSchema, 'The models of each provider that answered'),
});

export function modelRoutes(models: Models): Router {
  return createRouter().openapi(listRoute, async (c) =>
    c.json({ models: await models.list() }, 200),
  );
}
