import { faultRecordOf, type FaultCode } from '@consort/engine/core';
import type { CompanionClient } from '@consort/protocol';
import { createStore } from 'zustand';

import { connectionTo, isCurrent, type Connection } from './connections';
import { servers, type Server } from './records';

/** Each poll would otherwise write the record and redraw whatever shows it. */
const CHECK_TIME_PRECISION_MS = 60_000;

type StatusByFault = Partial<Record<FaultCode, Server['status']>>;

const STATUS_AFTER: StatusByFault = {
  unauthorized: 'unauthorized',
  unreachable: 'unreachable',
  certificate: 'unreachable',
  local_network_denied: 'unreachable',
  redirected: 'unreachable',
  bad_response: 'unreachable',
};

/** By server: it has refused its token since launch, and has not accepted one since. */
export const refusals = createStore<Record<string, boolean>>(() => ({}));

function recordStatus(serverId: string, status: Server['status'], now = Date.now()): void {
  const server = servers.get(serverId);
  if (!server) return;
  if (status !== server.status || now - server.lastCheckedAt > CHECK_TIME_PRECISION_MS) {
    servers.update(serverId, { status, lastCheckedAt: now });
  }
  if (status !== 'unreachable') refusals.setState({ [serverId]: status === 'unauthorized' });
}

/** Runs work on a server's connection, and records what its end says of the server. */
export async function withConnection<Result>(
  serverId: string,
  work: (connection: Connection) => Promise<Result>,
  statusAfter: StatusByFault,
): Promise<Result> {
  const connection = connectionTo(serverId);
  // A late answer to a token that has been replaced says nothing of the new one.
  const record = (status?: Server['status']) => {
    if (status && isCurrent(serverId, connection)) recordStatus(serverId, status);
  };
  try {
    const result = await work(connection);
    record('reachable');
    return result;
  } catch (error) {
    record(statusAfter[faultRecordOf(error).code]);
    throw error;
  }
}

/** The way to call a saved server's API. It keeps the server's status true. */
export function callServer<Result>(
  serverId: string,
  call: (client: CompanionClient) => Promise<Result>,
): Promise<Result> {
  return withConnection(
    serverId,
    async (connection) => call(await connection.client()),
    STATUS_AFTER,
  );
}
