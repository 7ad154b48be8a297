import { faultRecordOf, type FaultRecord } from '@consort/engine/core';
import { queryOptions } from '@tanstack/react-query';

import { callServer } from './call-server';
import { serverKey } from './ids';
import { fetchInventory, storeInventory } from './inventory';
import { agents, servers, toolServers, type Server } from './records';

const POLL_MS = 4000;
const POLL_WHILE_CHANGING_MS = 1000;

export const isChanging = (status: string): boolean =>
  ['installing', 'updating', 'starting'].includes(status);

/** By server id: the number of changes that this device has made to the server since launch. */
const changeCounts = new Map<string, number>();

/** Discards the results of refreshes that are in flight, since they may predate a change. */
export function discardPendingRefreshes(serverId: string): void {
  changeCounts.set(serverId, (changeCounts.get(serverId) ?? 0) + 1);
}

/** Returns the fault instead of throwing it, because a query without data clears its error on refetch. */
async function refreshInventory(
  serverId: string,
  signal?: AbortSignal,
): Promise<FaultRecord | null> {
  const changeCount = changeCounts.get(serverId);
  try {
    const inventory = await callServer(serverId, (client) => fetchInventory(client, signal));
    if (changeCounts.get(serverId) === changeCount) storeInventory(serverId, inventory);
    return null;
  } catch (error) {
    return faultRecordOf(error);
  }
}

/** A refused token is not tried again unasked: servers slow down, or ban, those who do. */
export function pollInterval(serverId: string): number | false {
  const status = servers.get(serverId)?.status;
  if (status === 'unauthorized') return false;
  const changing = [...agents.all(), ...toolServers.all()].some(
    (item) => item.serverId === serverId && isChanging(item.status),
  );
  return changing && status === 'reachable' ? POLL_WHILE_CHANGING_MS : POLL_MS;
}

/** Keeps a server's records up to date while it is observed and the app is in front. */
export const inventoryQuery = (serverId: string) =>
  queryOptions({
    queryKey: serverKey(serverId, 'inventory'),
    queryFn: ({ signal }) => refreshInventory(serverId, signal),
    refetchInterval: () => pollInterval(serverId),
  });

/** Refreshes the server's records immediately and returns its status. */
export async function checkServer(serverId: string): Promise<Server['status']> {
  await refreshInventory(serverId);
  return servers.get(serverId)?.status ?? 'unknown';
}

export function recheckServers(): void {
  for (const { id, status } of servers.all()) if (status !== 'unauthorized') void checkServer(id);
}
