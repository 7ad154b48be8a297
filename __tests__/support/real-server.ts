import { randomBytes } from 'node:crypto';
import { mkdir, mkdtemp, realpath, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import pg from 'pg';

import { startServer, type Environment, type RealServer } from './server-process';

export type { RealServer };

/** By path. Anything but text and bytes is written as JSON. */
export type Files = Record<string, string | Uint8Array | object>;

export async function writeFiles(folder: string, files: Files) {
  for (const [name, content] of Object.entries(files)) {
    const path = join(folder, name);
    const raw = typeof content === 'string' || content instanceof Uint8Array;
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, raw ? content : JSON.stringify(content));
  }
}

async function runStatement(connectionString: string, statement: string) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  return (await client.query(statement).finally(() => client.end())).rows;
}

/** A fresh database and home folder, on which any number of real servers can be started. */
export async function createSite({ env, files = {} }: { env?: Environment; files?: Files } = {}) {
  const postgres = process.env.DATABASE_URL;
  if (!postgres) throw new Error('PostgreSQL is missing: set DATABASE_URL to its address.');
  const database = `consort_test_${randomBytes(8).toString('hex')}`;
  await runStatement(postgres, `create database ${database}`);
  const databaseUrl = Object.assign(new URL(postgres), { pathname: database }).href;

  const home = await realpath(await mkdtemp(join(tmpdir(), 'consort-home-')));
  await writeFiles(home, files);

  const token = randomBytes(24).toString('base64url');
  const settings = { DATABASE_URL: databaseUrl, CONSORT_HOME: home, CONSORT_TOKEN: token, ...env };
  const servers: Promise<RealServer>[] = [];
  return {
    home,
    databaseUrl,
    token,
    settings,
    queryDatabase: (statement: string) => runStatement(databaseUrl, statement),
    write: (more: Files) => writeFiles(home, more),
    start(more?: Environment) {
      const server = startServer({ ...settings, ...more });
      servers.push(server);
      return server;
    },
    async close() {
      await Promise.allSettled(servers.map(async (server) => (await server).kill()));
      await runStatement(postgres, `drop database ${database} with (force)`);
      await rm(home, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}

export type Site = Awaited<ReturnType<typeof createSite>>;
