import { agentChangeSchema, agentListSchema, agentSchema, newAgentSchema } from '@consort/protocol';
import { createRoute } from '@hono/zod-openapi';

import { answers, createRouter, idParams, jsonBody, noContent, type Router } from '../http';
import type { Agents } from './agents';

const list = createRoute({
  method: 'get',
  path: '/v1/agents',
  summary: 'List the agents',
  responses: answers(agentListSchema, 'Each with its status, oldest first'),
});

const add = createRoute({
  method: 'post',
  path: '/v1/agents',
  summary: 'Install a bundle, or add a custom or remote agent',
  request: { body: jsonBody(newAgentSchema) },
  responses: answers(agentSchema, 'The agent. Poll it until it is no longer `installing`.'),
});

const read = createRoute({
  method: 'get',
  path: '/v1/agents/{id}',
  summary: 'Read an agent',
  request: { params: idParams },
  responses: answers(agentSchema, 'The agent'),
});

const change = createRoute({
  method: 'patch',
  path: '/v1/agents/{id}',
  summary: 'Change a custom agent, or a remote agent’s token',
  request: { params: idParams, body: jsonBody(agentChangeSchema) },
  responses: answers(agentSchema, 'The changed agent'),
});

const update = createRoute({
  method: 'post',
  path: '/v1/agents/{id}/update',
  summary: 'Update an agent to the catalog’s version',
  request: { params: idParams },
  responses: answers(agentSchema, 'The agent. Poll it until it is no longer `updating`.'),
});

const remove = createRoute({
  method: 'delete',
  path: '/v1/agents/{id}',
  summary: 'Uninstall an agent',
  request: { params: idParams },
  responses: noContent('It is gone, and its tools are stopping'),
});

export function agentRoutes(agents: Agents): Router {
  return createRouter()
    .openapi(list, async (c) => c.json({ agents: await agents.list() }, 200))
    .openapi(add, async (c) => c.json(await agents.add(c.req.valid('json')), 200))
    .openapi(read, async (c) => c.json(await agents.describe(c.req.valid('param').id), 200))
    .openapi(change, async (c) =>
      c.json(await agents.change(c.req.valid('param').id, c.req.valid('json')), 200),
    )
    .openapi(update, async (c) => c.json(await agents.update(c.req.valid('param').id), 200))
    .openapi(remove, async (c) => {
      await agents.remove(c.req.valid('param').id);
      return c.body(null, 204);
    });
}
