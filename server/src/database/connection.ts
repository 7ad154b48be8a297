import { fileURLToPath } from 'node:url';

import { Fault } from '@consort/engine/core';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import type { Logger } from '../log';

const MIGRATIONS = fileURLToPath(new URL('../../migrations', import.meta.url));
const POOL_SIZE = 10;
/** Under the 15 s that the app waits, so that it gets a 503 and not silence. */
const ANSWER_TIME_LIMIT_MS = 10_000;

export type Database = NodePgDatabase & { $client: pg.Pool };

async function connect(connectionString: string): Promise<pg.Client> {
  try {
    const client = new pg.Client({
      connectionString,
      connectionTimeoutMillis: ANSWER_TIME_LIMIT_MS,
    });
    await client.connect();
    return client;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Fault('storage', `Cannot use PostgreSQL at DATABASE_URL: ${message || code}.`);
  }
}

async function applyMigrations(connectionString: string): Promise<void> {
  const client = await connect(connectionString);
  try {
    // Replicas that start together take turns. The lock ends with the connection.
    await client.query("select pg_advisory_lock(hashtext('consort migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS });
  } finally {
    await client.end();
  }
}

export async function openDatabase(connectionString: string, log: Logger): Promise<Database> {
  await applyMigrations(connectionString);
  const pool = new pg.Pool({
    connectionString,
    max: POOL_SIZE,
    connectionTimeoutMillis: ANSWER_TIME_LIMIT_MS,
    query_timeout: ANSWER_TIME_LIMIT_MS,
    keepAlive: true,
  });
  // Unheard, either event would end the process. The pool replaces the connection by itself.
  const noteLoss = (err: Error) => log.debug({ err }, 'A database connection was lost');
  pool.on('error', noteLoss).on('connect', (client) => client.on('error', noteLoss));
  return drizzle(pool, { casing: 'snake_case' });
}

export function databaseAnswers(db: Database): Promise<boolean> {
  return db.$client.query('select').then(
    () => true,
    () => false,
  );
}
