import { onTestFinished } from 'vitest';

import { allTargets, serversFeature } from '@/features/servers';
import { saveServer } from '@/features/servers/model/server-changes';
import type { Feature } from '@/services/lifecycle';

import { startCompanionStandIn } from '../../dev/stand-ins/companion';
import { startApp } from '../support/app';

/** Starts a stand-in with the sample agent and tool, and a tool that needs approval. */
export async function startCompanion(token: string) {
  const companion = await startCompanionStandIn({ name: 'Consort', token });
  onTestFinished(companion.close);
  companion.addToolServer({ id: 'mail', origin: 'api', tools: [{ name: 'send' }] });
  return companion;
}

export async function addServer(serverId: string) {
  const companion = await startCompanion(`token-of-${serverId}`);
  await saveServer({ id: serverId, name: '', baseUrl: companion.url }, companion.token);
  return companion;
}

/** Launches the app with one saved server, whose id is `home`. */
export async function startAppWithServer(extraFeature: Feature = {}) {
  const phone = await startApp([serversFeature, extraFeature]);
  return { phone, companion: await addServer('home') };
}

export const findTarget = (targetId: string) => allTargets().find(({ id }) => id === targetId);

export function callTarget(targetId: string) {
  const target = findTarget(targetId)!;
  const context = {
    signal: new AbortController().signal,
    onProgress() {},
    onStatus() {},
    onEvent() {},
  };
  return target.kind === 'tool'
    ? target.call({ city: 'Porto' }, context)
    : target.send({ text: 'Plan a day in Porto' }, context);
}
