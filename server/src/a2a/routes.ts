import { A2A_PROTOCOL_VERSION, A2A_VERSION_HEADER, AGENT_CARD_PATH, AgentCard } from '@a2a-js/sdk';
import { etag } from 'hono/etag';

import { createRouter, type RequestContext, type Router } from '../http';
import type { Runner } from '../runs';
import type { Services } from '../services';
import { cardOf, LEGACY_VERSION } from './card';
import { hostedService } from './hosted';
import { handleJsonRpc } from './json-rpc';
import { DEPTH_HEADER, createRelayService } from './relay';

/** A client that names no version speaks 0.3. A patch number does not count. */
function versionOf({ req }: RequestContext): string {
  const named = req.header(A2A_VERSION_HEADER) || req.query(A2A_VERSION_HEADER) || LEGACY_VERSION;
  return named.split('.', 2).join('.');
}

export function a2aRoutes({ db, agents, publicUrl }: Services, runner: Runner): Router {
  const urlOf = (id: string) => `${publicUrl()}/a2a/${encodeURIComponent(id)}`;
  const routes = createRouter();

  routes.get(`/a2a/:id/${AGENT_CARD_PATH}`, etag(), async (c) => {
    const agent = await agents.get(c.req.param('id'));
    c.header('cache-control', 'private, max-age=0');
    c.header('vary', A2A_VERSION_HEADER, { append: true });
    return c.json(cardOf(agent, urlOf(agent.id), versionOf(c)));
  });

  routes.on('POST', ['/a2a/:id', '/a2a/:id/'], async (c) => {
    const agent = await agents.get(c.req.param('id'));
    const { signal } = c.req.raw;
    const depth = Number(c.req.header(DEPTH_HEADER)) || 0;
    return handleJsonRpc(c, {
      version: versionOf(c),
      card: AgentCard.fromJSON(cardOf(agent, urlOf(agent.id), A2A_PROTOCOL_VERSION)),
      service:
        agent.kind === 'hosted'
          ? hostedService(db, runner, agent, signal)
          : createRelayService(agents, agent, { depth, signal }),
    });
  });
  return routes;
}
