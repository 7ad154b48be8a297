import { hash, randomBytes, timingSafeEqual } from 'node:crypto';

import { eq } from 'drizzle-orm';

import type { Database } from '../database';
import { accessTokens } from './tables';

const HOLDER = 'owner';

export interface AccessToken {
  /** The token itself, on the one start that made it. */
  created?: string;
  matches(offered: string): boolean;
  /** Takes up a token that was replaced while the server ran. */
  reload(): Promise<void>;
}

function generateToken() {
  const token = randomBytes(32).toString('base64url');
  return { token, row: { holder: HOLDER, sha256: hash('sha256', token) } };
}

/** Digests have one length, so the comparison takes the same time for any guess. */
function hasDigest(offered: string, digest: Buffer): boolean {
  return timingSafeEqual(hash('sha256', offered, 'buffer'), digest);
}

export async function loadAccessToken(db: Database, configured?: string): Promise<AccessToken> {
  if (configured) {
    const digest = hash('sha256', configured, 'buffer');
    return { matches: (offered) => hasDigest(offered, digest), reload: () => Promise.resolve() };
  }
  const { token, row } = generateToken();
  const { rowCount } = await db.insert(accessTokens).values(row).onConflictDoNothing();
  let digest = Buffer.from(row.sha256, 'hex');
  const reload = async () => {
    const [stored] = await db.select().from(accessTokens).where(eq(accessTokens.holder, HOLDER));
    if (stored) digest = Buffer.from(stored.sha256, 'hex');
  };
  await reload();
  return {
    created: rowCount ? token : undefined,
    matches: (offered) => hasDigest(offered, digest),
    reload,
  };
}

export async function replaceAccessToken(db: Database): Promise<string> {
  const { token, row } = generateToken();
  await db
    .insert(accessTokens)
    .values(row)
    .onConflictDoUpdate({ target: accessTokens.holder, set: row });
  return token;
}
