import { setTimeout as sleep } from 'node:timers/promises';

import { DBOS, type DBOSConfig } from '@dbos-inc/dbos-sdk';
import type pg from 'pg';

import type { Replica } from './replica';

const LOCK_RETRY_INTERVAL_MS = 100;
const IDLE_TRANSACTION_TIMEOUT_MS = 3000;

/**
 * Without this timeout, a replica that freezes inside a transaction blocks the takeover of its runs.
 * It goes in the URL because the query with which DBOS would set it makes pg print a deprecation.
 */
function addIdleTransactionTimeout(databaseUrl: string): string {
  const [address, query] = databaseUrl.split('?');
  const parameters = new URLSearchParams(query);
  const option = `-c idle_in_transaction_session_timeout=${IDLE_TRANSACTION_TIMEOUT_MS}`;
  parameters.set('options', `${parameters.get('options') ?? ''} ${option}`.trim());
  return `${address}?${parameters.toString()}`;
}

function createDbosConfig({ id, settings, log }: Replica): DBOSConfig {
  return {
    name: 'consort',
    systemDatabaseUrl: addIdleTransactionTimeout(settings.databaseUrl),
    executorID: id,
    // The default is a hash of the code, with which an upgraded server resumes no pending workflow.
    applicationVersion: '1',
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
