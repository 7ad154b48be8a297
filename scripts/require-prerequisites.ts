import { spawnSync } from 'node:child_process';

import pg from 'pg';

import { findChromium } from './chromium';

async function requirePrerequisites(): Promise<void> {
  findChromium();
  for (const command of ['openssl', 'ps']) {
    if (spawnSync(command).error) throw new Error(`The ${command} command is missing from PATH.`);
  }
  const connectionString = process.env.DATABASE_URL;
  if (!connectionString) throw new Error('PostgreSQL is missing: set DATABASE_URL to its address.');
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(`PostgreSQL does not answer at DATABASE_URL: ${cause.message || cause.code}`);
  });
  const { rowCount } = await client.query(
    'select from pg_roles where rolname = current_user and (rolcreatedb or rolsuper)',
  );
  await client.end();
  if (!rowCount)
    throw new Error('The PostgreSQL role in DATABASE_URL must be allowed to create databases.');
}

requirePrerequisites().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
