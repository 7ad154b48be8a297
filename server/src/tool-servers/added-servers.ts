import { setTimeout as sleep } from 'node:timers/promises';

import { Fault } from '@consort/engine/core';
import type { NewToolServer } from '@consort/protocol';
import { eq } from 'drizzle-orm';

import type { Vault } from '../access';
import type { Database } from '../database';
import { messageOf } from '../problems';
import { readRemoteToken, readRemoteUrl } from '../remote';
import { freshId } from '../slug';
import type { ToolServerSpec } from './spec';
import { addedToolServers } from './tables';
import { Upstream } from './upstream';

/** Under the 15 s that the app waits. */
const TEST_TIME_LIMIT_MS = 10_000;

type Row = typeof addedToolServers.$inferSelect;

function specOf({ id, name, sealedUrl, sealedToken }: Row, vault: Vault): ToolServerSpec {
  const identity = { id, name, origin: 'api' } as const;
  try {
    const url = vault.open(sealedUrl);
    const token = sealedToken && vault.open(sealedToken);
    const headers = { ...(token && { authorization: `Bearer ${token}` }) };
    return { ...identity, launch: { type: 'http', url, headers }, secrets: [url, token ?? ''] };
  } catch (error) {
    return { ...identity, launch: { type: 'broken', problem: messageOf(error) }, secrets: [] };
  }
}

async function tryOut(spec: ToolServerSpec) {
  const upstream = new Upstream(spec);
  await Promise.race([upstream.listTools().catch(() => []), sleep(TEST_TIME_LIMIT_MS)]);
  const found = upstream.describe();
  await upstream.stop();
  if (found.status === 'online') return found;
  const reason = found.statusReason ?? 'It does not answer.';
  throw new Fault('invalid', `The tool server at ${found.remoteHost} was not added. ${reason}`);
}

/** The HTTP tool servers that were added through the API. */
export function createAddedServers(db: Database, vault: Vault) {
  return {
    async specs(): Promise<ToolServerSpec[]> {
      const rows = await db.select().from(addedToolServers).orderBy(addedToolServers.id);
      return rows.map((row) => specOf(row, vault));
    },

    /** Saves it only if it answers as a tool server. */
    async add({ name, url, token }: NewToolServer) {
      const secret = readRemoteToken(token);
      const row = {
        id: freshId(name),
        name,
        sealedUrl: vault.seal(readRemoteUrl(url)),
        sealedToken: secret ? vault.seal(secret) : null,
      };
      const found = await tryOut(specOf(row, vault));
      await db.insert(addedToolServers).values(row);
      return found;
    },

    async remove(id: string): Promise<boolean> {
      const { rowCount } = await db.delete(addedToolServers).where(eq(addedToolServers.id, id));
      return Boolean(rowCount);
    },
  };
}
