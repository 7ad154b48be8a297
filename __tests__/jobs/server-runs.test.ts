import { comparePlan } from '@consort/engine/jobs';
import { expect } from 'vitest';

import { deleteJobs } from '@/features/jobs/model/job-changes';
import { runs } from '@/features/jobs/model/runs/run';
import { cancelRun } from '@/features/jobs/model/runs/run-control';
import { removeServer } from '@/features/servers/model/server-changes';
import { readMessages, saved } from '@/services/storage';

import {
  addJob,
  AGENT_STEP,
  connectServer,
  fireInterval,
  FORECAST_STEP,
  ON_SERVER,
  pollValue,
  putNote,
  runToEnd,
  SERVER_ID,
  startRun,
  SYNC_MS,
  TASK_POLL_MS,
  test,
  tryRun,
  waitForRunEnd,
  waitUntilIdle,
} from './fixture';

const listPolls = (network) =>
  network.requests.filter((request) => request.startsWith('GET /v1/tasks/'));

const readReply = async (runId: string) => (await readMessages(runId))[1]!;

test('a task is submitted with its notes and with the target ids of its server', async ({
  companion,
}) => {
  const job = await addJob({ ...ON_SERVER, noteIds: [putNote('No museums')] });
  const runId = await startRun(job);
  expect(companion.tasks.get(runId)!.request).toMatchObject({
    jobId: job.id,
    job: { steps: [{ targetId: 'weather/get_forecast' }] },
    notes: [{ body: 'No museums' }],
  });
});

test("a server run makes no model call on the phone's key", async ({ provider }) => {
  await runToEnd(await addJob(ON_SERVER));
  expect(provider.requests).toEqual([]);
});

test('a finished server run has its status, tokens and result', async () => {
  expect(await runToEnd(await addJob(ON_SERVER))).toMatchObject({
    status: 'succeeded',
    usage: { input: 800, output: 100 },
    resultSnippet: expect.stringContaining('Lisbon: sunny'),
    isNew: false,
  });
});

test("a server run's calls are matched to its plan", async () => {
  const run = await runToEnd(await addJob({ ...ON_SERVER, steps: [FORECAST_STEP, AGENT_STEP] }));
  const plan = comparePlan(run.snapshot.steps, await readReply(run.id));
  expect(plan.map(({ step, state }) => [step.targetId, state])).toEqual([
    [FORECAST_STEP.targetId, 'ok'],
    [AGENT_STEP.targetId, 'ok'],
  ]);
});

test('the poll after 3 s asks only for the events after the last one received', async ({
  companion,
  network,
}) => {
  const runId = await startRun(await addJob(ON_SERVER));
  const lastSeq = companion.tasks.get(runId)!.view().events.length;
  await fireInterval(TASK_POLL_MS);
  expect(lastSeq).toBeGreaterThan(0);
  expect(listPolls(network)).toEqual([
    `GET /v1/tasks/${runId}?after=0`,
    `GET /v1/tasks/${runId}?after=${lastSeq}`,
  ]);
});

test('polling stops when the run has ended', async ({ network }) => {
  await runToEnd(await addJob(ON_SERVER));
  network.requests = [];
  await fireInterval(TASK_POLL_MS);
  expect(network.requests).toEqual([]);
});

test('a restart picks the run up without repeating any text', async ({ phone, companion }) => {
  const runId = await startRun(await addJob(ON_SERVER));
  await saved();
  await phone.restart();
  await waitForRunEnd(runId);
  const reply = await readReply(runId);
  expect(reply.content).toBe(companion.tasks.get(runId)!.view().resultText);
  expect(reply.steps).toHaveLength(1);
});

test('a run stays active while its server is down, and catches up afterwards', async ({
  companion,
}) => {
  const runId = await startRun(await addJob(ON_SERVER));
  await companion.goDown();
  await fireInterval(TASK_POLL_MS);
  expect(runs.get(runId)!.status).toBe('running');
  await companion.comeBack();
  await fireInterval(TASK_POLL_MS);
  expect(runs.get(runId)!.status).toBe('succeeded');
});

test('nothing is polled while the app is in the background', async ({ phone, network }) => {
  await startRun(await addJob(ON_SERVER));
  phone.setForeground(false);
  network.requests = [];
  await fireInterval(TASK_POLL_MS);
  await fireInterval(SYNC_MS);
  expect(network.requests).toEqual([]);
});

test('returning to the foreground polls at once', async ({ phone }) => {
  const runId = await startRun(await addJob(ON_SERVER));
  phone.setForeground(false);
  phone.setForeground(true);
  await pollValue(() => runs.get(runId)!.status).toBe('succeeded');
});

test('coming back online polls at once', async ({ phone }) => {
  const runId = await startRun(await addJob(ON_SERVER));
  phone.setOnline(false);
  phone.setOnline(true);
  await pollValue(() => runs.get(runId)!.status).toBe('succeeded');
});

test('a refused token is not tried again', async ({ companion, network }) => {
  await startRun(await addJob(ON_SERVER));
  companion.token = 'a-replacement-token-of-enough-length';
  await fireInterval(TASK_POLL_MS);
  network.requests = [];
  await fireInterval(TASK_POLL_MS);
  await fireInterval(SYNC_MS);
  expect(network.requests).toEqual([]);
});

test('entering the new token resumes polling', async ({ companion }) => {
  const runId = await startRun(await addJob(ON_SERVER));
  companion.token = 'a-replacement-token-of-enough-length';
  await fireInterval(TASK_POLL_MS);
  await connectServer(SERVER_ID, companion);
  await pollValue(() => runs.get(runId)!.status).toBe('succeeded');
});

test('Cancel ends the run on the server and on the phone', async ({ companion }) => {
  const runId = await startRun(await addJob(ON_SERVER));
  await cancelRun(runs.get(runId)!);
  expect(companion.tasks.get(runId)!.view().status).toBe('cancelled');
  expect(runs.get(runId)!.status).toBe('cancelled');
});

test('a Cancel that does not reach the server is reported, and the run stays active', async ({
  companion,
}) => {
  const runId = await startRun(await addJob(ON_SERVER));
  await companion.goDown();
  await expect(cancelRun(runs.get(runId)!)).rejects.toMatchObject({ code: 'unreachable' });
  expect(runs.get(runId)!.status).toBe('running');
});

test('a submission whose response is lost still gives one finished run', async ({
  companion,
  network,
}) => {
  network.dropResponses = /^PUT \/v1\/tasks/;
  const run = await runToEnd(await addJob(ON_SERVER));
  expect(run.status).toBe('succeeded');
  expect([...companion.tasks.keys()]).toEqual([run.id]);
});

test('a submission that never arrives fails as lost', async ({ network }) => {
  network.dropRequests = /^PUT \/v1\/tasks/;
  const run = await runToEnd(await addJob(ON_SERVER));
  expect(run).toMatchObject({ status: 'failed', failure: 'lost' });
  expect((await readReply(run.id)).status).not.toBe('streaming');
});

test('a lost run recovers when its task turns up on the server', async ({ companion }) => {
  const runId = await startRun(await addJob(ON_SERVER));
  const task = companion.tasks.get(runId)!;
  companion.tasks.delete(runId);
  await waitForRunEnd(runId);
  companion.tasks.set(runId, task);
  await fireInterval(SYNC_MS);
  expect(runs.get(runId)).toMatchObject({ status: 'succeeded', failure: undefined });
});

test('removing the server ends its active run', async () => {
  const runId = await startRun(await addJob(ON_SERVER));
  await removeServer(SERVER_ID);
  expect(await waitForRunEnd(runId)).toMatchObject({ status: 'failed', failure: 'lost' });
});

test('a task that the server refuses leaves no run behind', async () => {
  const job = await addJob({ ...ON_SERVER, prompt: 'Visit {{city}}', inputs: [{ name: 'city' }] });
  await expect(tryRun(job, {})).rejects.toMatchObject({ code: 'invalid' });
  expect(runs.all()).toEqual([]);
});

test('deleting a job cancels its active run on the server', async ({ companion }) => {
  const job = await addJob(ON_SERVER);
  const runId = await startRun(job);
  await deleteJobs([job.id]);
  await waitUntilIdle();
  expect(companion.tasks.get(runId)!.view().status).toBe('cancelled');
  expect(runs.all()).toEqual([]);
});
