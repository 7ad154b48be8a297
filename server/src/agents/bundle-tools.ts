import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { and, eq, sql } from 'drizzle-orm';

import type { BundledAgent, BundleFile } from '../catalog';
import type { Database } from '../database';
import type { Home } from '../home';
import type { Launch, LaunchResolver, ResolvedLaunch } from '../mcp-config';
import { messageOf } from '../problems';
import { slugOf } from '../slug';
import type { ToolServerPool, ToolServerSpec } from '../tool-servers';
import { allRows } from './rows';
import { agents, bundleFiles, type AgentRow } from './tables';

interface Parts {
  db: Database;
  home: Home;
  pool: ToolServerPool;
  resolveLaunch: LaunchResolver;
}

export const toolServerIdOf = (agentId: string, name: string) => `${agentId}.${slugOf(name)}`;

/**
 * Runs the installed bundles' tools. An install or update is only a row: every replica starts what
 * the rows call for, and the first to see how that went records it. So none is lost in a crash.
 */
export function bundleReconciler({ db, home, pool, resolveLaunch }: Parts) {
  function loadBundleFiles(agentId: string, digest: string): Promise<BundleFile[]> {
    return db
      .select()
      .from(bundleFiles)
      .where(and(eq(bundleFiles.agentId, agentId), eq(bundleFiles.digest, digest)));
  }

  async function unpackBundle(files: BundleFile[], root: string): Promise<void> {
    // The rename is atomic, so replicas that share the cache never see a partial bundle.
    const stagingDirectory = await mkdtemp(join(home.cache, '.unpacking-'));
    try {
      for (const { path, executable, content } of files) {
        await mkdir(dirname(join(stagingDirectory, path)), { recursive: true });
        await writeFile(join(stagingDirectory, path), content, {
          mode: executable ? 0o755 : 0o644,
        });
      }
      await mkdir(dirname(root), { recursive: true });
      await rename(stagingDirectory, root);
    } catch (error) {
      await rm(stagingDirectory, { recursive: true });
      if (!existsSync(root)) throw error;
    }
  }

  /** A file system error breaks only this bundle's tool servers, and is retried on each refresh. */
  async function createBundleResolver(
    agentId: string,
    digest: string,
  ): Promise<(launch: Launch) => ResolvedLaunch> {
    const root = join(home.cache, agentId, digest);
    const data = join(home.data, agentId);
    const files = existsSync(root) ? [] : await loadBundleFiles(agentId, digest);
    try {
      if (files.length > 0) await unpackBundle(files, root);
      await mkdir(data, { recursive: true });
      return (launch) => resolveLaunch(launch, { root, data, defaultCwd: root });
    } catch (error) {
      const problem = `Its files cannot be written in CONSORT_HOME. ${messageOf(error)}`;
      return () => ({ launch: { type: 'broken', problem }, secrets: [] });
    }
  }

  async function prepareSpecs(
    agentId: string,
    agent: BundledAgent | null,
  ): Promise<ToolServerSpec[]> {
    if (!agent?.toolServers.length) return [];
    const resolveBundleLaunch = await createBundleResolver(agentId, agent.digest);
    return agent.toolServers.map((entry) => ({
      ...entry,
      id: toolServerIdOf(agentId, entry.name),
      name: `${agent.name}: ${entry.name}`,
      origin: 'bundle',
      ...resolveBundleLaunch(entry.launch),
    }));
  }

  /** Undefined while they are still starting. */
  function outcomeOf(specs: ToolServerSpec[]): { failure?: string } | undefined {
    const states = specs.map((spec) => pool.runningAs(spec)?.state);
    const failure = states.find((state) => state?.status === 'error')?.reason;
    if (failure) return { failure };
    return states.every((state) => state?.status === 'online') ? {} : undefined;
  }

  async function settle(row: AgentRow, served: ToolServerSpec[], onTrial: ToolServerSpec[]) {
    const { id, update } = row;
    const trial = update && outcomeOf(onTrial);
    if (trial) {
      const verdict: Partial<AgentRow> = trial.failure
        ? { updateFailure: { version: update.version, reason: trial.failure } }
        : { definition: { type: 'bundle', agent: update }, installing: false };
      await db
        .update(agents)
        .set({ ...verdict, update: null })
        .where(and(eq(agents.id, id), eq(sql`${agents.update}::text`, JSON.stringify(update))));
      return true;
    }
    if (!row.installing || !outcomeOf(served)) return false;
    await db.update(agents).set({ installing: false }).where(eq(agents.id, id));
    return true;
  }

  async function reconcile(): Promise<void> {
    const plans = [];
    for (const row of await allRows(db)) {
      if (row.definition.type !== 'bundle') continue;
      const served = await prepareSpecs(row.id, row.definition.agent);
      plans.push({ row, served, onTrial: await prepareSpecs(row.id, row.update) });
    }
    pool.want(
      'bundle',
      plans.flatMap(({ served }) => served),
      plans.flatMap(({ onTrial }) => onTrial),
    );
    const settled = await Promise.all(
      plans.map(({ row, served, onTrial }) => settle(row, served, onTrial)),
    );
    if (settled.includes(true)) await reconcile();
  }

  return reconcile;
}
