import { Fault } from '@consort/engine/core';
import { eq } from 'drizzle-orm';

import type { Database } from '../database';
import type { ToolDirectory } from '../gateway';
import { freshId } from '../slug';
import type { CustomAgent } from './definition';
import { theAgent } from './rows';
import { agents, type AgentRow } from './tables';

export function createCustomAgents(db: Database, tools: ToolDirectory) {
  async function requireTools(targetIds: string[] = []): Promise<void> {
    await Promise.all(targetIds.map((id) => tools.target(id))).catch((error: unknown) => {
      throw error instanceof Fault ? new Fault('invalid', `tools: ${error.message}`) : error;
    });
  }

  return {
    async add(agent: CustomAgent): Promise<AgentRow> {
      await requireTools(agent.tools);
      const id = freshId(agent.name);
      const definition = { type: 'custom', agent } as const;
      return theAgent(id, await db.insert(agents).values({ id, definition }).returning());
    },

    /** A tool that it has already is not checked, so one that is down blocks no other change. */
    async change(id: string, before: CustomAgent, change: Partial<CustomAgent>): Promise<AgentRow> {
      await requireTools(change.tools?.filter((tool) => !before.tools?.includes(tool)));
      const definition = { type: 'custom', agent: { ...before, ...change } } as const;
      const isIt = eq(agents.id, id);
      return theAgent(id, await db.update(agents).set({ definition }).where(isIt).returning());
    },
  };
}
