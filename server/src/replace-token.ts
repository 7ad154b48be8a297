import { printPairing, publicUrlOf, replaceAccessToken } from './access';
import { openDatabase } from './database';
import { exitWith } from './exit';
import { createLogger } from './log';
import { readSettings } from './settings';

async function replaceToken(): Promise<void> {
  const settings = readSettings(process.env);
  if (settings.token) {
    exitWith('The token comes from CONSORT_TOKEN. Change it there and restart the server.');
  }
  const db = await openDatabase(settings.databaseUrl, createLogger(settings));
  printPairing(publicUrlOf(settings, settings.port), await replaceAccessToken(db));
  await db.$client.end();
}

await replaceToken().catch(exitWith);
