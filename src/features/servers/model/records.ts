import { agentSchema, toolServerSchema } from '@consort/protocol';
import { z } from 'zod/v4';

import { compareNames } from '@/i18n';
import { defineCollection } from '@/services/storage';

const serverSchema = z.object({
  id: z.string(),
  name: z.string(),
  baseUrl: z.url({ protocol: /^https?$/ }),
  /** The token's name in the keychain. */
  tokenRef: z.string(),
  status: z.enum(['unknown', 'reachable', 'unreachable', 'unauthorized']),
  /** Those that it has its own access to. */
  providers: z.array(z.string()),
  lastCheckedAt: z.number(),
});

/** A record's own `id` is the scoped one. */
const placeOnServer = { serverId: z.string(), idOnServer: z.string() };

const storedAgentSchema = agentSchema.omit({ definition: true }).extend(placeOnServer);

const storedToolServerSchema = toolServerSchema.extend({
  ...placeOnServer,
  enabled: z.boolean(),
  /** The usual limit when null. */
  timeLimitMs: z.number().positive().nullable(),
});

export type Server = z.infer<typeof serverSchema>;
export type StoredAgent = z.infer<typeof storedAgentSchema>;
export type StoredToolServer = z.infer<typeof storedToolServerSchema>;

export const servers = defineCollection({
  name: 'servers',
  schema: serverSchema,
  secretOf: ({ tokenRef, baseUrl, name }) => ({ name: tokenRef, address: baseUrl, label: name }),
  getNaturalKey: ({ baseUrl }) => baseUrl,
  // A backup holds no token.
  restored: (server): Server => ({ ...server, status: 'unauthorized' }),
});

// A backup file must not exempt a call from approval. Restored agents and tools need it until their
// server has described them again.

export const agents = defineCollection({
  name: 'agents',
  schema: storedAgentSchema,
  perKey: 16,
  restored: (agent): StoredAgent => ({ ...agent, needsApproval: true, readOnly: false }),
});

export const toolServers = defineCollection({
  name: 'toolServers',
  schema: storedToolServerSchema,
  perKey: 2,
  restored: (toolServer): StoredToolServer => ({
    ...toolServer,
    tools: toolServer.tools.map(({ annotations, ...tool }) => tool),
  }),
});

/** The targets that the user always allows, each under its target id. */
export const grants = defineCollection({
  name: 'grants',
  schema: z.object({ id: z.string() }),
  backedUp: false,
});

export const {
  get: serverOf,
  useOne: useServer,
  useUnreadableIds: useUnreadableServerIds,
} = servers;

export const hasUnreadableServers = (): boolean => servers.listUnreadableIds().length > 0;

export const byName = (a: { name: string }, b: { name: string }): number =>
  compareNames(a.name, b.name);

/** One server's share of the agents or tool servers, in order. */
export function onServer<Item extends StoredAgent | StoredToolServer>(
  items: Item[],
  serverId: string,
): Item[] {
  return items.filter((item) => item.serverId === serverId).sort(byName);
}
