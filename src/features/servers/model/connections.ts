import { Fault } from '@consort/engine/core';
import { connectA2a, connectMcp, type McpConnection } from '@consort/engine/participants';
import { createCompanionClient } from '@consort/protocol';

import { appFetch } from '@/services/network';
import { readSecret } from '@/services/secrets';

import { servers, type Server } from './records';

/** The clients of one server, for as long as its address and token stay the same. */
export class Connection {
  private readonly toolServers = new Map<string, McpConnection>();
  private token: string | null = null;

  constructor(private readonly server: Server) {}

  private async access() {
    const { baseUrl, tokenRef } = this.server;
    this.token ??= await readSecret(tokenRef, baseUrl);
    if (!this.token) throw new Fault('unauthorized');
    return { baseUrl, token: this.token, fetch: appFetch };
  }

  async client() {
    return createCompanionClient(await this.access());
  }

  async agent(id: string) {
    return connectA2a({ ...(await this.access()), url: (await this.client()).agentUrl(id) });
  }

  async toolServer(id: string): Promise<McpConnection> {
    const endpoint = { ...(await this.access()), url: (await this.client()).toolServerUrl(id) };
    const toolServer = this.toolServers.get(id) ?? connectMcp(endpoint);
    this.toolServers.set(id, toolServer);
    return toolServer;
  }

  async close(): Promise<void> {
    await Promise.allSettled(
      [...this.toolServers.values()].map((toolServer) => toolServer.close()),
    );
  }
}

const connections = new Map<string, Connection>();

export function connectionTo(serverId: string): Connection {
  const server = servers.get(serverId);
  if (!server) throw new Fault('not_found');
  const connection = connections.get(serverId) ?? new Connection(server);
  connections.set(serverId, connection);
  return connection;
}

export const isCurrent = (serverId: string, connection: Connection): boolean =>
  connections.get(serverId) === connection;

export function disconnect(serverId: string): void {
  void connections.get(serverId)?.close();
  connections.delete(serverId);
}

export function disconnectAll(): void {
  for (const serverId of connections.keys()) disconnect(serverId);
}
