import { afterEach, expect, onTestFinished } from 'vitest';

import { describeProblemWithLocation } from '@/features/jobs/model/problem-text';
import { runs } from '@/features/jobs/model/runs/run';
import { deleteKey } from '@/features/providers/model/key-changes';
import { callServer } from '@/features/servers';
import { removeServer } from '@/features/servers/model/server-changes';

import { startCompanionStandIn } from '../../dev/stand-ins/companion';
import {
  addJob,
  AGENT_STEP,
  connectServer,
  FORECAST_STEP,
  ON_SERVER,
  putNote,
  SERVER_ID,
  test,
  tryRun,
} from './fixture';

async function listBlockingMessages(job) {
  const { blocker } = await tryRun(job);
  return blocker?.type === 'invalid'
    ? blocker.problems.map((problem) => describeProblemWithLocation(problem, job))
    : blocker;
}

afterEach(() => expect(runs.all(), 'runs started by a blocked job').toEqual([]));

test('an unreachable server blocks a server job', async ({ companion }) => {
  const job = await addJob(ON_SERVER);
  await companion.goDown();
  expect((await tryRun(job)).blocker).toMatchObject({ type: 'server', status: 'unreachable' });
});

test('an unreachable server blocks a device job that uses its tools', async ({ companion }) => {
  const job = await addJob();
  await companion.goDown();
  expect((await tryRun(job)).blocker).toMatchObject({ type: 'server', status: 'unreachable' });
});

test('a replaced token blocks the job as unauthorized', async ({ companion }) => {
  const job = await addJob(ON_SERVER);
  companion.token = 'a-replacement-token-of-enough-length';
  expect((await tryRun(job)).blocker).toMatchObject({ type: 'server', status: 'unauthorized' });
});

test('a revoked key blocks a device job', async ({ provider }) => {
  provider.keys.clear();
  expect((await tryRun(await addJob())).blocker).toMatchObject({
    type: 'provider',
    fault: { code: 'key_rejected' },
  });
});

test('a key missing on the device is named', async () => {
  await deleteKey('anthropic');
  expect(await listBlockingMessages(await addJob())).toEqual([
    'This device has no key for Anthropic. Add one, or choose another model.',
  ]);
});

test('a key missing on the server is named', async () => {
  const job = await addJob({ ...ON_SERVER, provider: 'custom:on-this-phone' });
  expect(await listBlockingMessages(job)).toEqual([
    expect.stringContaining('The server has no key for'),
  ]);
});

test.for([{}, ON_SERVER])('a retired model is named (%o)', async (target) => {
  expect(await listBlockingMessages(await addJob({ ...target, modelId: 'claude-2' }))).toEqual([
    'The model claude-2 is no longer offered. Choose another.',
  ]);
});

test('a tool that the server has dropped since the last sync is named', async ({ companion }) => {
  const job = await addJob();
  companion.addToolServer({ id: 'weather', tools: [{ name: 'get_alerts' }] });
  expect(await listBlockingMessages(job)).toEqual([
    'Step 1: weather/get_forecast was removed or is switched off. Change or remove this step.',
  ]);
});

test('an agent that another phone uninstalled is named', async () => {
  const job = await addJob({ steps: [FORECAST_STEP, AGENT_STEP] });
  await callServer(SERVER_ID, (client) => client.removeAgent('trip-planner'));
  expect(await listBlockingMessages(job)).toEqual([
    expect.stringContaining('Step 2: trip-planner was removed'),
  ]);
});

test('a wrong argument is named with its step', async () => {
  expect(
    await listBlockingMessages(await addJob({ steps: [{ ...FORECAST_STEP, args: { city: 7 } }] })),
  ).toEqual(['Step 1, city: Enter text.']);
});

test("a server job may not use another server's tool", async () => {
  const otherCompanion = await startCompanionStandIn();
  onTestFinished(otherCompanion.close);
  await connectServer('office', otherCompanion);
  expect(
    await listBlockingMessages(await addJob({ target: 'server', serverId: 'office' })),
  ).toEqual([
    'Step 1: get_forecast is on home. A server job can use only what is on its own server.',
  ]);
});

test('a server job whose server was removed asks for another', async () => {
  const job = await addJob({ ...ON_SERVER, steps: [] });
  await removeServer(SERVER_ID);
  expect(await listBlockingMessages(job)).toEqual(['Choose the server that runs this job.']);
});

test('notes that have outgrown the limit block the job', async () => {
  const job = await addJob({ noteIds: [putNote('x'.repeat(50_001))] });
  expect(await listBlockingMessages(job)).toEqual([
    expect.stringContaining('over 50,000 characters'),
  ]);
});
