import { Fault } from '@consort/engine/core';
import { createCompanionClient } from '@consort/protocol';

import { sameOrigin } from '@/features/access';
import { appFetch } from '@/services/network';
import { queryClient } from '@/services/query';
import { readSecret, removeSecret, saveSecret } from '@/services/secrets';
import { saved } from '@/services/storage';

import { refusals } from './call-server';
import { discardPendingRefreshes } from './checks';
import { disconnect } from './connections';
import { revokeServerGrants } from './grants';
import { serverKey } from './ids';
import { fetchInventory, keepOnly, storeInventory } from './inventory';
import { servers, type Server } from './records';

const getTokenRef = (serverId: string) => `server.${serverId}`;

/** Returns `reportedName`, with the host appended if another saved server already has that name. */
function getDefaultName(serverId: string, baseUrl: string, reportedName: string): string {
  const isTaken = servers.all().some(({ id, name }) => id !== serverId && name === reportedName);
  return isTaken ? `${reportedName} (${new URL(baseUrl).host})` : reportedName;
}

/**
 * Tests the connection and saves the server only if the test passes. A null `newToken` reuses the
 * saved token, provided that `baseUrl` has the origin that the token was saved for.
 */
export async function saveServer(
  { id, name, baseUrl }: Pick<Server, 'id' | 'name' | 'baseUrl'>,
  newToken: string | null,
): Promise<void> {
  const tokenRef = getTokenRef(id);
  const token = newToken ?? (await readSecret(tokenRef, baseUrl));
  if (!token) throw new Fault('unauthorized');
  const inventory = await fetchInventory(
    createCompanionClient({ baseUrl, token, fetch: appFetch }),
  );

  await saveSecret(tokenRef, baseUrl, token);
  disconnect(id);
  discardPendingRefreshes(id);
  // Another origin can serve different tools under the same ids.
  if (!sameOrigin(baseUrl, servers.get(id)?.baseUrl)) revokeServerGrants(id);
  servers.put({
    id,
    name: name || getDefaultName(id, baseUrl, inventory.info.name),
    baseUrl,
    tokenRef,
    status: 'reachable',
    providers: inventory.info.providers,
    lastCheckedAt: Date.now(),
  });
  refusals.setState({ [id]: false });
  storeInventory(id, inventory);
  void queryClient.resetQueries({ queryKey: serverKey(id) });
  await saved();
}

/** Deletes a server's token and records from this device. It sends no request to the server. */
export async function removeServer(serverId: string): Promise<void> {
  await removeSecret(getTokenRef(serverId));
  disconnect(serverId);
  keepOnly(serverId, { agents: [], toolServers: [] });
  servers.remove(serverId);
  queryClient.removeQueries({ queryKey: serverKey(serverId) });
  await saved();
}
