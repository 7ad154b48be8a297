import { faultRecordOf } from '@consort/engine/core';
import type { AgentChange, CompanionClient, NewAgent, NewToolServer } from '@consort/protocol';

import { announceScheduleRemoved } from '@/services/lifecycle';
import { queryClient } from '@/services/query';

import { callServer } from './call-server';
import { discardPendingRefreshes, inventoryQuery, isChanging } from './checks';
import { revokeOrphanedGrants } from './grants';
import { serverKey } from './ids';
import { storeAgent, storeToolServer } from './inventory';
import { agents, toolServers, type StoredAgent, type StoredToolServer } from './records';

/** Sends `call`, passes its response to `store`, and then refreshes the server's inventory. */
async function applyChange<Answer>(
  serverId: string,
  call: (client: CompanionClient) => Promise<Answer>,
  store: (serverId: string, answer: Answer) => void,
): Promise<void> {
  try {
    store(serverId, await callServer(serverId, call));
    revokeOrphanedGrants();
  } finally {
    discardPendingRefreshes(serverId);
    const inventory = inventoryQuery(serverId);
    void queryClient.cancelQueries(inventory).then(() => queryClient.invalidateQueries(inventory));
  }
}

/** Removing what is already gone has succeeded. */
function unlessGone(error: unknown): void {
  if (faultRecordOf(error).code !== 'not_found') throw error;
}

export const addAgent = (serverId: string, agent: NewAgent) =>
  applyChange(serverId, (client) => client.addAgent(agent), storeAgent);

export const changeAgent = (
  { serverId, idOnServer }: Pick<StoredAgent, 'serverId' | 'idOnServer'>,
  fields: AgentChange,
) => applyChange(serverId, (client) => client.changeAgent(idOnServer, fields), storeAgent);

export const canUpdate = ({ updateAvailable, status }: StoredAgent): boolean =>
  updateAvailable && !isChanging(status);

export const updateAgent = ({ serverId, idOnServer }: StoredAgent) =>
  applyChange(serverId, (client) => client.updateAgent(idOnServer), storeAgent);

export const removeAgent = ({ id, serverId, idOnServer }: StoredAgent) =>
  applyChange(
    serverId,
    (client) => client.removeAgent(idOnServer).catch(unlessGone),
    () => agents.remove(id),
  );

export const addToolServer = (serverId: string, toolServer: NewToolServer) =>
  applyChange(serverId, (client) => client.addToolServer(toolServer), storeToolServer);

export const removeToolServer = ({ id, serverId, idOnServer }: StoredToolServer) =>
  applyChange(
    serverId,
    (client) => client.removeToolServer(idOnServer).catch(unlessGone),
    () => toolServers.remove(id),
  );

export async function removeSchedule(serverId: string, jobId: string): Promise<void> {
  await callServer(serverId, (client) => client.removeSchedule(jobId).catch(unlessGone));
  announceScheduleRemoved(serverId, jobId);
  await queryClient.invalidateQueries({ queryKey: serverKey(serverId, 'schedules') });
}
