import { Fault } from '@consort/engine/core';
import { API_VERSION, createCompanionClient } from '@consort/protocol';

import { i18n } from '@/i18n';
import { appFetch } from '@/services/network';
import { queryClient } from '@/services/query';
import { readSecret, removeSecret, saveSecret } from '@/services/secrets';
import { saved } from '@/services/storage';

import { refusals } from './call-server';
import { disconnect } from './connections';
import { serverKey } from './ids';
import { fetchInventory, keepOnly, storeInventory } from './inventory';
import { servers, type Server } from './records';

const tokenRefOf = (serverId: string) => `server.${serverId}`;

async function testConnection(baseUrl: string, token: string) {
  const client = createCompanionClient({ baseUrl, token, fetch: appFetch });
  const { apiVersion } = await client.info();
  if (apiVersion !== API_VERSION) {
    throw new Fault(
      'bad_response',
      i18n.t(apiVersion > API_VERSION ? 'form.appTooOld' : 'form.serverTooOld', { ns: 'servers' }),
    );
  }
  return fetchInventory(client);
}

/**
 * Tests the connection, and only then saves it. With no token typed, a server keeps the one that
 * it has, unless it has moved to another origin. With no name, it is called what it calls itself.
 */
export async function saveServer(
  { id, name, baseUrl }: Pick<Server, 'id' | 'name' | 'baseUrl'>,
  typed: string | null,
): Promise<void> {
  const tokenRef = tokenRefOf(id);
  const token = typed ?? (await readSecret(tokenRef, baseUrl));
  if (!token) throw new Fault('unauthorized');
  const inventory = await testConnection(baseUrl, token);

  await saveSecret(tokenRef, baseUrl, token);
  disconnect(id);
  const { info } = inventory;
  servers.put({
    id,
    name: name || info.name,
    baseUrl,
    tokenRef,
    status: 'reachable',
    providers: info.providers,
    lastCheckedAt: Date.now(),
  });
  refusals.setState({ [id]: false });
  storeInventory(id, inventory);
  void queryClient.resetQueries({ queryKey: serverKey(id) });
  await saved();
}

/** Forgets a server on this phone. Nothing on the server changes. */
export async function forgetServer(serverId: string): Promise<void> {
  await removeSecret(tokenRefOf(serverId));
  disconnect(serverId);
  keepOnly(serverId, { agents: [], toolServers: [] });
  servers.remove(serverId);
  queryClient.removeQueries({ queryKey: serverKey(serverId) });
}
