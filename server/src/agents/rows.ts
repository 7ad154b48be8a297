import { Fault } from '@consort/engine/core';
import { eq } from 'drizzle-orm';

import type { Database } from '../database';
import { agents, type AgentRow } from './tables';

export function theAgent(id: string, [row]: AgentRow[]): AgentRow {
  if (!row) throw new Fault('not_found', `There is no agent ${id}.`);
  return row;
}

export async function findRow(db: Database, id: string): Promise<AgentRow> {
  return theAgent(id, await db.select().from(agents).where(eq(agents.id, id)));
}

export function allRows(db: Database): Promise<AgentRow[]> {
  return db.select().from(agents).orderBy(agents.createdAt, agents.id);
}
