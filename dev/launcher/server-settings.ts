import { join } from 'node:path';

import pg from 'pg';

import { TEST_MODELS, type ProviderStandIn } from '../stand-ins/provider';
import { TEST_KEY, TEST_SECRET_KEY } from '../test-logins';
import { PROJECT_ROOT } from './children';

const DATABASE = 'consort_npm_run_dev';

async function createDatabase(connectionString: string): Promise<string> {
  const address = Object.assign(new URL(connectionString), { pathname: DATABASE }).href;
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect();
  const { rowCount } = await client.query('select from pg_database where datname = $1', [DATABASE]);
  if (!rowCount) await client.query(`create database ${DATABASE}`);
  await client.end();
  return address;
}

/** A database and a home folder of its own, so that development never touches real data. */
export async function separateStorage(postgresUrl: string): Promise<Record<string, string>> {
  const DATABASE_URL = await createDatabase(postgresUrl).catch((cause: NodeJS.ErrnoException) => {
    const reason = cause.message || cause.code;
    throw new Error(`Could not make the database ${DATABASE} at DATABASE_URL: ${reason}`);
  });
  return {
    DATABASE_URL,
    CONSORT_HOME: join(PROJECT_ROOT, '.build/dev-home'),
    CONSORT_SECRET_KEY: TEST_SECRET_KEY,
  };
}

/** Replaces every provider's settings, so that no real key in the environment is ever billed. */
export function standInModels(provider: ProviderStandIn): Record<string, string> {
  const settings: Record<string, string> = { CONSORT_AGENT_MODEL: `custom/${TEST_MODELS.custom}` };
  for (const id of Object.keys(TEST_MODELS)) {
    settings[`${id.toUpperCase()}_API_KEY`] = TEST_KEY;
    settings[`${id.toUpperCase()}_BASE_URL`] = provider.baseUrlOf(id);
  }
  return settings;
}
