import { Fault } from '@consort/engine/core';
import { newToolServerSchema, toolServerListSchema, toolServerSchema } from '@consort/protocol';
import { createRoute } from '@hono/zod-openapi';

import { answers, createRouter, idParams, jsonBody, noContent, type Router } from '../http';
import type { ToolServers } from './tool-servers';

const list = createRoute({
  method: 'get',
  path: '/v1/tool-servers',
  summary: 'List the tool servers',
  responses: answers(toolServerListSchema, 'Each with its status and tools'),
});

const add = createRoute({
  method: 'post',
  path: '/v1/tool-servers',
  summary: 'Add an HTTP tool server',
  request: { body: jsonBody(newToolServerSchema) },
  responses: answers(toolServerSchema, 'It answered, and was saved'),
});

const remove = createRoute({
  method: 'delete',
  path: '/v1/tool-servers/{id}',
  summary: 'Remove a tool server that this API added',
  request: { params: idParams },
  responses: noContent('It was removed'),
});

export function toolServerRoutes({ pool, added, refresh, find }: ToolServers): Router {
  const routes = createRouter();

  routes.openapi(list, async (c) => {
    await refresh();
    return c.json({ toolServers: pool.list().map((upstream) => upstream.describe()) }, 200);
  });

  routes.openapi(add, async (c) => {
    const toolServer = await added.add(c.req.valid('json'));
    await refresh();
    return c.json(toolServer, 200);
  });

  routes.openapi(remove, async (c) => {
    const { id } = c.req.valid('param');
    if (!(await added.remove(id))) {
      const { origin } = (await find(id)).spec;
      const remedy = origin === 'file' ? 'Remove it from mcp.json' : 'Uninstall its agent';
      throw new Fault('conflict', `This tool server was not added from the app. ${remedy}.`);
    }
    await refresh();
    return c.body(null, 204);
  });

  return routes;
}
