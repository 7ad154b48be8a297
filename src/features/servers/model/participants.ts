import { toolNeedsApproval, type ToolDefinition } from '@consort/engine/participants';

import {
  agents,
  byName,
  onServer,
  servers,
  toolServers,
  type Server,
  type StoredAgent,
  type StoredToolServer,
} from './records';

export interface ToolEntry extends ToolDefinition {
  targetId: string;
  /** Before the user's grants. */
  needsApproval: boolean;
}

interface Identity extends Pick<StoredAgent, 'serverId' | 'name' | 'remoteHost' | 'statusReason'> {
  /** Unique on this phone. An agent's is its target id. */
  key: string;
  /** On its server. */
  id: string;
  serverName: string;
}

export interface AgentParticipant
  extends
    Identity,
    Pick<StoredAgent, 'description' | 'status' | 'skills' | 'readOnly' | 'needsApproval'> {
  kind: 'agent';
}

export interface ToolServerParticipant
  extends Identity, Pick<StoredToolServer, 'status' | 'timeLimitMs'> {
  kind: 'toolServer';
  tools: ToolEntry[];
}

/** An agent or a tool server that a chat can bring in. */
export type Participant = AgentParticipant | ToolServerParticipant;

export function toolsOf({ id, tools }: StoredToolServer): ToolEntry[] {
  return tools.map((tool) => ({
    ...tool,
    targetId: `${id}/${tool.name}`,
    needsApproval: toolNeedsApproval(tool),
  }));
}

/** Server by server, its agents and then the tool servers that are switched on. */
export function listParticipants(
  allServers: Server[],
  allAgents: StoredAgent[],
  allToolServers: StoredToolServer[],
): Participant[] {
  return [...allServers].sort(byName).flatMap(({ id, name: serverName }) => [
    ...onServer(allAgents, id).map((agent): Participant => ({
      ...agent,
      kind: 'agent',
      key: agent.id,
      id: agent.idOnServer,
      serverName,
    })),
    ...onServer(allToolServers, id)
      .filter(({ enabled }) => enabled)
      .map((toolServer): Participant => ({
        ...toolServer,
        kind: 'toolServer',
        key: `${toolServer.id}/`,
        id: toolServer.idOnServer,
        serverName,
        tools: toolsOf(toolServer),
      })),
  ]);
}

export const participants = (): Participant[] =>
  listParticipants(servers.all(), agents.all(), toolServers.all());
