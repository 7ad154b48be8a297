import type { JobStep } from '@consort/engine/jobs';
import { environmentManager, timeoutManager } from '@tanstack/react-query';
import { test as base, expect } from 'vitest';

import { chatsFeature } from '@/features/chats';
import { conversationFeature } from '@/features/conversation';
import { foldersFeature } from '@/features/folders';
import { jobsFeature } from '@/features/jobs';
import { createBlankJob } from '@/features/jobs/model/editor/new-job';
import { jobs, type Job } from '@/features/jobs/model/job';
import { isActive, runs } from '@/features/jobs/model/runs/run';
import { runJob } from '@/features/jobs/model/runs/run-control';
import { pushChanges } from '@/features/jobs/model/sync/server-sync';
import { notes, notesFeature } from '@/features/notes';
import { providersFeature } from '@/features/providers';
import { saveKey } from '@/features/providers/model/key-changes';
import { serversFeature } from '@/features/servers';
import { saveServer } from '@/features/servers/model/server-changes';
import { stopWork } from '@/services/lifecycle';
import { queryClient } from '@/services/query';
import { isTurnActive } from '@/stores/active-turns';

import type { MemoryPhone } from '../../dev/memory';
import { standInFetch } from '../../dev/stand-in-fetch';
import { startCompanionStandIn, type CompanionStandIn } from '../../dev/stand-ins/companion';
import {
  startProviderStandIn,
  TEST_MODELS,
  type ProviderStandIn,
} from '../../dev/stand-ins/provider';
import { TEST_KEY } from '../../dev/test-logins';
import { startApp } from '../support/app';

export const SERVER_ID = 'home';
export const TASK_POLL_MS = 3000;
export const SYNC_MS = 15_000;
export const ON_SERVER = { target: 'server', serverId: SERVER_ID } as const;
export const SCHEDULED = {
  ...ON_SERVER,
  schedule: { cron: '0 8 * * *', timeZone: 'Europe/Lisbon', paused: false },
};

export const FORECAST_STEP: JobStep = {
  targetType: 'tool',
  targetId: 'home:weather/get_forecast',
  args: { city: 'Lisbon' },
};
export const AGENT_STEP: JobStep = {
  targetType: 'agent',
  targetId: 'home:trip-planner',
  args: { message: 'Plan a day in Lisbon' },
};
export const APPEND_STEP: JobStep = {
  targetType: 'tool',
  targetId: 'home:log/append_log',
  args: {},
};

// The polling intervals of TanStack Query fire only when a test calls `fireInterval`.
const intervals = new Map<number, { callback: () => void; delayMs: number }>();
let lastIntervalId = 0;
environmentManager.setIsServer(() => false);
timeoutManager.setTimeoutProvider<any>({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval(callback, delayMs) {
    intervals.set(++lastIntervalId, { callback, delayMs });
    return lastIntervalId;
  },
  clearInterval: (intervalId) => intervals.delete(intervalId),
});
queryClient.mount();

export const pollValue = <Value>(getValue: () => Value) =>
  expect.poll(getValue, { interval: 5, timeout: 30_000 });

export const waitUntilIdle = () => pollValue(() => queryClient.isFetching()).toBe(0);

/** Fires every polling interval of `delayMs` once, and waits for the requests that it starts. */
export async function fireInterval(delayMs: number) {
  await waitUntilIdle();
  for (const interval of [...intervals.values()])
    if (interval.delayMs === delayMs) interval.callback();
  await waitUntilIdle();
}

/** Records the phone's requests, and can lose one before or after the server has handled it. */
interface Network {
  /** Such as `GET /v1/tasks?since=5`. */
  requests: string[];
  dropRequests?: RegExp;
  dropResponses?: RegExp;
}

interface Fixtures {
  provider: ProviderStandIn;
  companion: CompanionStandIn;
  network: Network;
  phone: MemoryPhone;
}

export const connectServer = (id: string, { url, token }: CompanionStandIn) =>
  saveServer({ id, name: id, baseUrl: url }, token);

/** A phone with an Anthropic key, connected to the stand-in server as `home`. */
export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from it.
  provider: async ({}, use) => {
    const provider = await startProviderStandIn();
    await use(provider);
    await provider.close();
  },
  // eslint-disable-next-line no-empty-pattern -- As above.
  companion: async ({}, use) => {
    const companion = await startCompanionStandIn();
    companion.addToolServer({ id: 'log', tools: [{ name: 'append_log' }] });
    await use(companion);
    await companion.close();
  },
  // eslint-disable-next-line no-empty-pattern -- As above.
  network: ({}, use) => use({ requests: [] }),
  phone: [
    async ({ provider, companion, network }, use) => {
      const send = standInFetch(provider.url);
      const features = [
        providersFeature,
        serversFeature,
        foldersFeature,
        notesFeature,
        chatsFeature,
        conversationFeature,
        jobsFeature,
      ];
      const phone = await startApp(features, {
        async fetch(input, init) {
          const { pathname, search } = new URL(input instanceof Request ? input.url : input);
          const request = `${init?.method ?? 'GET'} ${pathname}${search}`;
          network.requests.push(request);
          if (network.dropRequests?.test(request)) throw new TypeError('Network request failed');
          const response = await send(input, init);
          if (network.dropResponses?.test(request)) throw new TypeError('Network request failed');
          return response;
        },
      });
      await saveKey({ id: 'anthropic', label: 'Anthropic', baseUrl: null }, TEST_KEY);
      await connectServer(SERVER_ID, companion);
      await use(phone);
      await stopWork();
    },
    { auto: true },
  ],
});

export const createJob = (fields: Partial<Job> = {}) =>
  createBlankJob({
    name: 'Briefing',
    prompt: 'Plan my day.',
    provider: 'anthropic',
    modelId: TEST_MODELS.anthropic,
    steps: [FORECAST_STEP],
    ...fields,
  });

/** Waits until every local change has been offered to its server. */
export async function waitForSync() {
  await pushChanges();
  await waitUntilIdle();
}

export async function addJob(fields?: Partial<Job>) {
  const job = createJob(fields);
  jobs.put(job);
  await waitForSync();
  return job;
}

export function putNote(body: string) {
  notes.put({ id: 'note', folderId: null, title: 'Preferences', body, updatedAt: Date.now() });
  return 'note';
}

export const tryRun = (job: Job, inputs = {}) => runJob(job, () => Promise.resolve(inputs));

/** Returns the run's id. A server run has been polled once. */
export async function startRun(job: Job, inputs = {}) {
  const { run, blocker } = await tryRun(job, inputs);
  expect(blocker).toBeUndefined();
  await waitUntilIdle();
  return run!.id;
}

export async function waitForRunEnd(runId: string) {
  await pollValue(async () => {
    await fireInterval(TASK_POLL_MS);
    return isActive(runs.get(runId)!) || isTurnActive(runId);
  }).toBe(false);
  return runs.get(runId)!;
}

export const runToEnd = async (job: Job, inputs = {}) => waitForRunEnd(await startRun(job, inputs));
