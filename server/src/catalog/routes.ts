import { catalogSchema, type Bundle } from '@consort/protocol';
import { createRoute } from '@hono/zod-openapi';

import { answers, createRouter, type Router } from '../http';
import type { CatalogEntry } from './bundle';
import type { BundleCatalog } from './catalog';

const list = createRoute({
  method: 'get',
  path: '/v1/catalog',
  summary: 'List the bundles that can be installed',
  responses: answers(catalogSchema, 'The bundles, and the files that could not be read'),
});

function bundleOf({ id, agent }: CatalogEntry): Bundle {
  return {
    id,
    name: agent.name,
    version: agent.version,
    description: agent.description,
    toolServers: agent.toolServers.map(({ name, allowed }) => ({ name, tools: allowed ?? null })),
    skills: agent.skills.map(({ name, description }) => ({ name, description })),
  };
}

const alphabet = new Intl.Collator('en', { numeric: true });

export function catalogRoutes(catalog: BundleCatalog): Router {
  return createRouter().openapi(list, async (c) => {
    const { entries, skipped } = await catalog.read();
    const bundles = [...entries.values()].map(bundleOf);
    bundles.sort((a, b) => alphabet.compare(a.name, b.name));
    return c.json({ bundles, skipped }, 200);
  });
}
