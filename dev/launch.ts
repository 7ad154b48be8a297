import { randomBytes } from 'node:crypto';
import { parseArgs } from 'node:util';

import { pairingLink } from '@consort/protocol';
import { renderUnicodeCompact } from 'uqr';

import { EXPO_OFFLINE_ENV } from '../scripts/expo';
import { superviseChildren } from './launcher/children';
import { lanAddress, requireFreePort } from './launcher/network';
import { separateStorage, standInModels } from './launcher/server-settings';
import { startCompanionStandIn } from './stand-ins/companion';
import { EVERY_INTERFACE, LOOPBACK } from './stand-ins/http';
import { startProviderStandIn } from './stand-ins/provider';
import { TEST_KEY, TEST_TOKEN } from './test-logins';

/** Fixed, because the app keeps the addresses that it was given from one start to the next. */
const DEFAULT_PORTS = { app: 8081, provider: 8790, companion: 8791, server: 8792 };
const PACE_MS = 20;

function getConsecutivePorts(firstPort: string): typeof DEFAULT_PORTS {
  if (!/^[1-9]\d*$/.test(firstPort))
    throw new Error(`--port must be a positive integer, not "${firstPort}".`);
  const app = Number(firstPort);
  return { app, provider: app + 1, companion: app + 2, server: app + 3 };
}

function readOptions() {
  const flag = { type: 'boolean', default: false } as const;
  const { values } = parseArgs({ options: { live: flag, lan: flag, port: { type: 'string' } } });
  const { live, lan } = values;
  const ports = values.port === undefined ? DEFAULT_PORTS : getConsecutivePorts(values.port);
  const hostname = lan ? lanAddress() : LOOPBACK;
  return {
    live,
    lan,
    ports,
    hostname,
    host: lan ? EVERY_INTERFACE : LOOPBACK,
    // Anyone can read the test token in this repository, so a network gets another.
    token: lan ? randomBytes(16).toString('hex') : TEST_TOKEN,
    postgresUrl: process.env.DATABASE_URL,
    urlOf: (part: keyof typeof ports) => `http://${hostname}:${ports[part]}`,
  };
}

function welcome({
  live,
  lan,
  ports,
  hostname,
  token,
  postgresUrl,
  urlOf,
}: ReturnType<typeof readOptions>): string {
  const summary = `
Consort
  App              ${lan ? urlOf('app') : `http://localhost:${ports.app}`}
  Provider key     ${live ? 'your own: requests go to the real providers' : `${TEST_KEY} (for any provider; replies are scripted)`}
  Stand-in server  ${urlOf('companion')}
  Real server      ${postgresUrl ? urlOf('server') : 'not started: it needs DATABASE_URL'}
  Server token     ${token}
`;
  if (!lan) return summary;
  const code = (purpose: string, link: string) =>
    `${purpose}: ${link}\n${renderUnicodeCompact(link)}\n`;
  return [
    summary,
    code('Open the app on a phone', `exp://${hostname}:${ports.app}`),
    code('Pair it with the stand-in server', pairingLink(urlOf('companion'), token)),
  ].join('\n');
}

async function launch(): Promise<void> {
  const options = readOptions();
  const { live, lan, ports, host, hostname, token, postgresUrl, urlOf } = options;
  await requireFreePort(ports.app, host, 'the app');
  await requireFreePort(ports.companion, host, 'the stand-in server');
  if (!live) await requireFreePort(ports.provider, host, 'the stand-in provider');
  if (postgresUrl) await requireFreePort(ports.server, host, 'the real server');

  const provider = live
    ? undefined
    : await startProviderStandIn({ host, port: ports.provider, paceMs: PACE_MS });
  await startCompanionStandIn({ host, port: ports.companion, paceMs: PACE_MS, token });

  const run = superviseChildren();
  if (postgresUrl) {
    run('The real server', ['--import', 'tsx', 'server/src/main.ts'], {
      ...(await separateStorage(postgresUrl)),
      ...(provider && standInModels(provider)),
      HOST: host,
      PORT: String(ports.server),
      CONSORT_PUBLIC_URL: urlOf('server'),
      CONSORT_TOKEN: token,
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    });
  }
  const expo = [require.resolve('expo/bin/cli'), 'start', 'dev', '--port', String(ports.app)];
  run('Expo', [...expo, lan ? '--lan' : '--localhost'], {
    ...EXPO_OFFLINE_ENV,
    // Metro cannot serve a lazy bundle for an import() whose target is outside dev/.
    EXPO_NO_METRO_LAZY: '1',
    REACT_NATIVE_PACKAGER_HOSTNAME: hostname,
    EXPO_PUBLIC_PROVIDER_STAND_IN: provider && urlOf('provider'),
  });
  console.log(welcome(options));
}

launch().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
