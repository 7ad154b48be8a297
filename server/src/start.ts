import { fileURLToPath } from 'node:url';

import { a2aRoutes } from './a2a';
import { loadAccessToken, openVault, printPairing, publicUrlOf } from './access';
import { agentRoutes, bundleReconciler, createAgents } from './agents';
import { catalogRoutes, createCatalog } from './catalog';
import { openDatabase } from './database';
import { createGateway, createToolDirectory } from './gateway';
import { openHome } from './home';
import { createApp, listen, type Router } from './http';
import type { Logger } from './log';
import { createLaunchResolver } from './mcp-config';
import { modelRoutes, openModels } from './models';
import { repeat } from './repeat';
import { launchRunner } from './runs';
import { recordSuccess, scheduleRoutes, startScheduler } from './schedules';
import type { Settings } from './settings';
import { taskRoutes } from './tasks';
import { createToolServers, ToolServerPool, toolServerRoutes } from './tool-servers';

const BUNDLED_CATALOG = fileURLToPath(new URL('../catalog', import.meta.url));

/** How soon a replica sees what another one, or the owner, has changed. */
const REFRESH_MS = 2000;

type OnStop = (stop: () => unknown) => void;

/** Starts every part, each after those that it needs. They are to be stopped in reverse. */
export async function start(settings: Settings, log: Logger, onStop: OnStop): Promise<void> {
  const db = await openDatabase(settings.databaseUrl, log);
  onStop(() => db.$client.end());
  const home = await openHome(settings.home);
  const vault = await openVault(settings.secretKey, home.keyFile);

  let port = settings.port;
  const publicUrl = () => publicUrlOf(settings, port);

  const pool = new ToolServerPool(log);
  onStop(() => pool.stop());
  const resolveLaunch = createLaunchResolver(home, settings.ownSecrets);
  const base = { db, log, home, vault, pool, resolveLaunch };
  const toolServers = createToolServers({ ...base, refreshBundles: bundleReconciler(base) });
  const refreshTools = toolServers.refresh;
  await refreshTools();
  onStop(repeat(REFRESH_MS, refreshTools, log));
  const tools = createToolDirectory(toolServers);
  const gateway = createGateway(toolServers, db);
  onStop(repeat(REFRESH_MS, gateway.collectCancellations, log));

  const models = openModels(settings, log);
  const catalog = createCatalog([BUNDLED_CATALOG, home.catalog]);
  const agents = createAgents({ ...base, catalog, models, tools, refreshTools, publicUrl });
  onStop(repeat(REFRESH_MS, agents.renewBusy, log));

  const services = { settings, log, db, agents, tools, publicUrl };
  const runner = await launchRunner(services, models, (run) => recordSuccess(db, run));
  onStop(() => runner.stop());
  onStop(startScheduler(services, models, runner));

  const routers: Router[] = [
    gateway.routes,
    toolServerRoutes(toolServers),
    catalogRoutes(catalog),
    agentRoutes(agents),
    modelRoutes(models),
    a2aRoutes(services, runner),
    taskRoutes(services, models, runner),
    scheduleRoutes(services, models),
  ];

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
