import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { Fault } from '@consort/engine/core';
import { and, eq, ne } from 'drizzle-orm';

import { isNewer, type BundleCatalog, type BundleFile } from '../catalog';
import type { Database } from '../database';
import type { Home } from '../home';
import { theAgent } from './rows';
import { agents, bundleFiles, type AgentRow } from './tables';

async function saveFiles(
  transaction: Pick<Database, 'insert'>,
  owner: { agentId: string; digest: string },
  files: BundleFile[],
): Promise<void> {
  await transaction.insert(bundleFiles).values(files.map((file) => ({ ...owner, ...file })));
}

/** Records installs, updates and removals. Starting and stopping tools follows from the rows. */
export function createInstalls(db: Database, home: Home, catalog: BundleCatalog) {
  async function clearCache(agentId: string, keptDigest?: string): Promise<void> {
    const folder = join(home.cache, agentId);
    for (const digest of await readdir(folder).catch(() => [])) {
      if (digest !== keptDigest) await rm(join(folder, digest), { recursive: true, force: true });
    }
  }

  return {
    async install(id: string): Promise<AgentRow> {
      const { agent, files } = await catalog.snapshot(id);
      return db.transaction(async (transaction) => {
        const [row] = await transaction
          .insert(agents)
          .values({ id, definition: { type: 'bundle', agent }, installing: true })
          .onConflictDoNothing()
          .returning();
        if (!row) throw new Fault('conflict', `${agent.name} is already installed.`);
        await saveFiles(transaction, { agentId: id, digest: agent.digest }, files);
        return row;
      });
    },

    update: (id: string): Promise<AgentRow> =>
      db.transaction(async (transaction) => {
        const isIt = eq(agents.id, id);
        const row = theAgent(id, await transaction.select().from(agents).where(isIt).for('update'));
        if (row.definition.type !== 'bundle') {
          throw new Fault('conflict', 'Only an agent from the catalog can be updated.');
        }
        if (row.update) return row;
        const { version, digest } = row.definition.agent;
        const { agent, files } = await catalog.snapshot(id);
        if (!isNewer(agent.version, version)) return row;

        // Earlier versions go only now, because a run may go on using one after its update.
        await clearCache(id, digest);
        await transaction
          .delete(bundleFiles)
          .where(and(eq(bundleFiles.agentId, id), ne(bundleFiles.digest, digest)));
        await saveFiles(transaction, { agentId: id, digest: agent.digest }, files);
        const change = { update: agent, updateFailure: null };
        await transaction.update(agents).set(change).where(isIt);
        return { ...row, ...change };
      }),

    /** What its tools keep in `data/` stays. */
    async remove(id: string): Promise<void> {
      theAgent(id, await db.delete(agents).where(eq(agents.id, id)).returning());
      await clearCache(id);
    },
  };
}
