import { exitWith } from './exit';
import { createLogger } from './log';
import { readSettings } from './settings';
import { start } from './start';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const SHUTDOWN_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** The listeners stay registered: under npm, one Ctrl-C delivers SIGINT twice. */
function waitForShutdownSignal(): Promise<unknown> {
  return new Promise((resolve) => {
    for (const signal of SHUTDOWN_SIGNALS) process.on(signal, resolve);
  });
}

async function runServer(): Promise<void> {
  const settings = readSettings(process.env);
  const log = createLogger(settings);
  // One promise that a library drops during an outage must not end everyone's runs.
  process.on('unhandledRejection', (err) => log.error({ err }, 'Unhandled promise rejection'));
  // Node's own listener prints library warnings as plain text, which breaks a JSON log.
  process.removeAllListeners('warning');
  process.on('warning', (err) => log.warn({ err }, 'Process warning'));

  const cleanups: (() => unknown)[] = [];
  async function runCleanups(): Promise<void> {
    const message = `Shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms.`;
    setTimeout(() => exitWith(message), SHUTDOWN_TIMEOUT_MS);
    for (const cleanup of cleanups) await cleanup();
  }

  const shutdownSignal = waitForShutdownSignal();
  try {
    await start(settings, log, (cleanup) => cleanups.unshift(cleanup));
    await shutdownSignal;
    log.info('Stopping');
  } finally {
    // A failed start may already have spawned tool servers.
    await runCleanups();
  }
  log.info('Stopped');
  process.exit(0);
}

await runServer().catch(exitWith);
