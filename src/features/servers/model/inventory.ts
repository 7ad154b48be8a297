import { Fault } from '@consort/engine/core';
import {
  API_VERSION,
  type Agent,
  type CompanionClient,
  type ServerInfo,
  type ToolServer,
} from '@consort/protocol';
import { replaceEqualDeep } from '@tanstack/react-query';

import { i18n } from '@/i18n';
import type { Collection } from '@/services/storage';

import { revokeOrphanedGrants } from './grants';
import { scopedId } from './ids';
import { agents, servers, toolServers } from './records';

/** All that a server offers a chat. */
export interface Inventory {
  info: ServerInfo;
  agents: Agent[];
  toolServers: ToolServer[];
}

export async function fetchInventory(
  client: CompanionClient,
  signal?: AbortSignal,
): Promise<Inventory> {
  // Requested alone first, so that an invalid token causes one rejected request instead of three.
  const info = await client.info(signal);
  if (info.apiVersion !== API_VERSION) {
    const messageKey = info.apiVersion > API_VERSION ? 'form.appTooOld' : 'form.serverTooOld';
    throw new Fault('bad_response', i18n.t(messageKey, { ns: 'servers' }));
  }
  const [agents, toolServers] = await Promise.all([
    client.agents(signal),
    client.toolServers(signal),
  ]);
  return { info, agents, toolServers };
}

function putIfChanged<Item extends { id: string }>(collection: Collection<Item>, item: Item): void {
  const stored = collection.get(item.id);
  if (replaceEqualDeep(stored, item) !== stored) collection.put(item);
}

const placeOf = (serverId: string, idOnServer: string) => ({
  id: scopedId(serverId, idOnServer),
  serverId,
  idOnServer,
});

export function storeAgent(serverId: string, { definition, ...agent }: Agent): void {
  if (servers.get(serverId)) putIfChanged(agents, { ...agent, ...placeOf(serverId, agent.id) });
}

export function storeToolServer(serverId: string, toolServer: ToolServer): void {
  if (!servers.get(serverId)) return;
  const place = placeOf(serverId, toolServer.id);
  const { enabled = true, timeLimitMs = null, tools = [] } = toolServers.get(place.id) ?? {};
  // One that is down lists no tools, but the chats and jobs that use them are still right.
  const isDown = toolServer.status !== 'online' && toolServer.tools.length === 0;
  putIfChanged(toolServers, {
    ...toolServer,
    ...place,
    enabled,
    timeLimitMs,
    ...(isDown && { tools }),
  });
}

/** Forgets each of a server's agents and tool servers that is not among these, with its grants. */
export function keepOnly(serverId: string, kept: Pick<Inventory, 'agents' | 'toolServers'>): void {
  for (const [collection, items] of [
    [agents, kept.agents],
    [toolServers, kept.toolServers],
  ] as const) {
    const ids = new Set(items.map(({ id }) => id));
    for (const stored of collection.all()) {
      if (stored.serverId === serverId && !ids.has(stored.idOnServer)) collection.remove(stored.id);
    }
  }
  revokeOrphanedGrants();
}

export function storeInventory(serverId: string, inventory: Inventory): void {
  const server = servers.get(serverId);
  if (!server) return;
  putIfChanged(servers, { ...server, providers: inventory.info.providers });
  for (const agent of inventory.agents) storeAgent(serverId, agent);
  for (const toolServer of inventory.toolServers) storeToolServer(serverId, toolServer);
  keepOnly(serverId, inventory);
}
