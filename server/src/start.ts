import { loadAccessToken, printPairing, publicUrlOf } from './access';
import { openDatabase } from './database';
import { openHome } from './home';
import { createApp, listen, type Router } from './http';
import type { Logger } from './log';
import { modelRoutes, openModels } from './models';
import { repeat } from './repeat';
import type { Settings } from './settings';

/** How soon a replica sees what another one, or the owner, has changed. */
const REFRESH_MS = 2000;

type OnStop = (stop: () => unknown) => void;

/** Starts every part, each after those that it needs. They are to be stopped in reverse. */
export async function start(settings: Settings, log: Logger, onStop: OnStop): Promise<void> {
  const db = await openDatabase(settings.databaseUrl, log);
  onStop(() => db.$client.end());
  await openHome(settings.home);

  let port = settings.port;
  const publicUrl = () => publicUrlOf(settings, port);

  const models = openModels(settings, log);

  const routers: Router[] = [modelRoutes(models)];

  const token = await loadAccessToken(db, settings.token);
  onStop(repeat(REFRESH_MS, () => token.reload(), log));
  try {
    const app = createApp({ settings, log, db, token, providers: models.providers, routers });
    const server = await listen(app, settings);
    onStop(() => server.close());
    port = server.port;
  } finally {
    // Only its hash is kept, so a new token is shown even if the port turns out to be taken.
    if (token.created) printPairing(publicUrl(), token.created);
  }
  log.info({ url: publicUrl(), port }, 'Listening');
}
