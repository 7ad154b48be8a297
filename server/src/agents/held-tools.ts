import type { ToolDefinition } from '@consort/engine/participants';

import { splitTargetId } from '../gateway';
import type { ToolServerPool } from '../tool-servers';
import { toolServerIdOf } from './bundle-tools';
import type { AgentRow } from './tables';

/** One of a server's tools, or with no name all that it offers. */
interface Holding {
  toolServerId: string;
  toolName?: string;
}

interface HeldTools {
  tools: Pick<ToolDefinition, 'annotations'>[];
  problem?: string;
}

/** A tool that cannot be looked at now is taken to be able to do anything. */
const UNKNOWN_TOOL = {};

function holdingsOf({ id, definition: { type, agent } }: AgentRow): Holding[] {
  if (type === 'remote') return [];
  if (type === 'custom') return (agent.tools ?? []).map(splitTargetId);
  return agent.toolServers.map(({ name }) => ({ toolServerId: toolServerIdOf(id, name) }));
}

function inspect({ toolServerId, toolName }: Holding, pool: ToolServerPool): HeldTools {
  const state = pool.get(toolServerId)?.state;
  const unknown = (problem?: string) => ({ tools: [UNKNOWN_TOOL], problem });
  if (!state) return unknown(`Its tool server ${toolServerId} is gone.`);
  if (state.reason) return unknown(`Its tool server ${toolServerId} is down. ${state.reason}`);
  if (state.status === 'starting' && state.tools.size === 0) return unknown();
  if (toolName === undefined) return { tools: [...state.tools.values()] };
  const tool = state.tools.get(toolName);
  return tool ? { tools: [tool] } : unknown(`Its tool ${toolServerId}/${toolName} is gone.`);
}

/** What this replica knows of an agent's tools at this moment, without waiting for any. */
export function heldTools(row: AgentRow, pool: ToolServerPool): HeldTools {
  const found = holdingsOf(row).map((holding) => inspect(holding, pool));
  return {
    tools: found.flatMap(({ tools }) => tools),
    problem: found.find(({ problem }) => problem)?.problem,
  };
}
