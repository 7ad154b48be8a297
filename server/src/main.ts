import { once } from 'node:events';

import { exitWith } from './exit';
import { createLogger } from './log';
import { readSettings } from './settings';
import { start } from './start';

const STOP_TIME_LIMIT_MS = 10_000;

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const log = createLogger(settings);
  // One promise that a library drops during an outage must not end everyone's runs.
  process.on('unhandledRejection', (err) => log.error({ err }, 'A failure went unhandled'));

  const asked = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  const stops: (() => unknown)[] = [];
  await start(settings, log, (stop) => stops.unshift(stop));
  await asked;

  log.info('Stopping');
  setTimeout(() => exitWith('The server took too long to stop.'), STOP_TIME_LIMIT_MS);
  for (const stop of stops) await stop();
  log.info('Stopped');
  process.exit(0);
}

await serve().catch(exitWith);
