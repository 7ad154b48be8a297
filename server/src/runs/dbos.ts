import { setTimeout as sleep } from 'node:timers/promises';

import { DBOS, type DBOSConfig } from '@dbos-inc/dbos-sdk';
import type pg from 'pg';

import type { Replica } from './replica';

const LOCK_RETRY_INTERVAL_MS = 100;

function createDbosConfig({ id, settings, log }: Replica): DBOSConfig {
  return {
    name: 'consort',
    systemDatabaseUrl: settings.databaseUrl,
    executorID: id,
    // The default is a hash of the code, with which an upgraded server resumes no pending workflow.
    applicationVersion: '1',
    // Without it, a replica that freezes inside a transaction blocks the takeover of its runs.
    systemDatabaseIdleTransactionTimeoutMs: 3000,
    useListenNotify: false,
    // DBOS warns of takeovers, cancellations and connection retries, all of which are expected.
    logger: {
      debug: () => {},
      info: (entry) => log.debug(String(entry)),
      warn: (entry) => log.debug(String(entry)),
      error: (err) =>
        log.error({ err: typeof err === 'string' ? new Error(err) : err }, 'DBOS failed'),
    },
  };
}

/**
 * Polls for the lock. A session blocked in `pg_advisory_lock` holds a snapshot, which the lock
 * holder's `CREATE INDEX CONCURRENTLY` would wait for indefinitely.
 */
async function acquireLaunchLock(connection: pg.PoolClient): Promise<void> {
  const statement = "select where pg_try_advisory_lock(hashtext('consort dbos launch'))";
  while (!(await connection.query(statement)).rowCount) await sleep(LOCK_RETRY_INTERVAL_MS);
}

/** Launches DBOS on one replica at a time, because its schema migrations deadlock in parallel. */
export async function launchDbos(replica: Replica): Promise<void> {
  DBOS.setConfig(createDbosConfig(replica));
  const connection = await replica.db.$client.connect();
  try {
    await acquireLaunchLock(connection);
    await DBOS.launch();
  } finally {
    // Destroying the connection releases its session lock.
    connection.release(true);
  }
}
