import { AGENT_CARD_PATH } from '@a2a-js/sdk';
import { Fault } from '@consort/engine/core';
import { agentChangeSchema, catalogSchema, newAgentSchema } from '@consort/protocol';
import type { Agent, AgentChange, NewAgent } from '@consort/protocol';
import { Hono } from 'hono';

import type { Agents } from './agents';
import { bodyOf, hostOf, lookUp, unusedId } from './api';
import type { CatalogEntry } from './samples';

export function agentRoutes(agents: Agents, catalog: CatalogEntry[]) {
  const bundles = new Map(catalog.map((bundle) => [bundle.id, bundle]));

  function create(wanted: NewAgent): Agent {
    if ('bundleId' in wanted) {
      const bundle = lookUp(bundles, wanted.bundleId, 'bundle');
      if (agents.installed.has(bundle.id))
        throw new Fault('conflict', `${bundle.name} is already installed.`);
      return agents.install(bundle);
    }
    if ('url' in wanted) {
      const host = hostOf(wanted.url);
      return agents.add({
        id: unusedId(host, agents.installed),
        name: host,
        kind: 'a2a',
        remoteHost: host,
      });
    }
    const { name, description } = wanted;
    return agents.add({
      id: unusedId(name, agents.installed),
      name,
      description,
      definition: wanted,
    });
  }

  function change(id: string, { token, ...fields }: AgentChange): Agent {
    const { agent } = agents.find(id);
    if (agent.kind === 'a2a' && token !== undefined) return agent;
    if (!agent.definition) throw new Fault('invalid', `${agent.name} cannot be edited.`);
    const definition = { ...agent.definition, ...fields };
    return Object.assign(agent, {
      name: definition.name,
      description: definition.description,
      definition,
    });
  }

  function reach(id: string) {
    const { agent, a2a } = agents.find(id);
    if (agent.status === 'offline') throw new Fault('unreachable', `${agent.name} is offline.`);
    return a2a;
  }

  return new Hono()
    .get('/v1/catalog', (context) =>
      context.json(catalogSchema.parse({ bundles: catalog, skipped: [] })),
    )
    .get('/v1/agents', (context) =>
      context.json({ agents: [...agents.installed.keys()].map(agents.read) }),
    )
    .post('/v1/agents', async (context) =>
      context.json(create(await bodyOf(context, newAgentSchema))),
    )
    .get('/v1/agents/:id', (context) => context.json(agents.read(context.req.param('id'))))
    .patch('/v1/agents/:id', async (context) =>
      context.json(change(context.req.param('id'), await bodyOf(context, agentChangeSchema))),
    )
    .post('/v1/agents/:id/update', (context) =>
      context.json(agents.update(context.req.param('id'))),
    )
    .delete('/v1/agents/:id', (context) => {
      agents.installed.delete(agents.find(context.req.param('id')).agent.id);
      return context.body(null, 204);
    })
    .get(`/a2a/:id/${AGENT_CARD_PATH}`, (context) =>
      context.json(reach(context.req.param('id')).card()),
    )
    .post('/a2a/:id', (context) => reach(context.req.param('id')).answer(context));
}
