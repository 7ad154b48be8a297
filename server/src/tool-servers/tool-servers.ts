import { Fault } from '@consort/engine/core';

import type { Vault } from '../access';
import { coalesce } from '../coalesce';
import type { Database } from '../database';
import type { Home } from '../home';
import type { LaunchResolver } from '../mcp-config';
import { createAddedServers } from './added-servers';
import { createOwnerFileReader } from './owner-file';
import type { ToolServerPool } from './pool';
import type { Upstream } from './upstream';

interface Parts {
  db: Database;
  home: Home;
  vault: Vault;
  pool: ToolServerPool;
  resolveLaunch: LaunchResolver;
  /** Tells the pool which tool servers the installed bundles want. */
  refreshBundles: () => Promise<unknown>;
}

/** Keeps the pool in step with the owner's file and the database. */
export function createToolServers({ db, home, vault, pool, resolveLaunch, refreshBundles }: Parts) {
  const added = createAddedServers(db, vault);
  const readOwnerFile = createOwnerFileReader(home, resolveLaunch);

  const refresh = coalesce(async () => {
    pool.want('file', readOwnerFile());
    pool.want('api', await added.specs());
    await refreshBundles();
  });

  const find = async (id: string): Promise<Upstream> => {
    // Another replica may have added it a moment ago.
    if (!pool.get(id)) await refresh();
    const upstream = pool.get(id);
    if (!upstream) throw new Fault('not_found', `There is no tool server ${id}.`);
    return upstream;
  };

  return { pool, added, refresh, find };
}

export type ToolServers = ReturnType<typeof createToolServers>;
