import { expect } from 'vitest';

import { jobs } from '@/features/jobs/model/job';
import { getJobRuns, runs } from '@/features/jobs/model/runs/run';
import { createTaskRequest } from '@/features/jobs/model/sync/task-mapping';
import { callServer } from '@/features/servers';
import { readMessages, saved } from '@/services/storage';

import {
  addJob,
  AGENT_STEP,
  fireInterval,
  ON_SERVER,
  runToEnd,
  SCHEDULED,
  SERVER_ID,
  SYNC_MS,
  test,
  waitForRunEnd,
  waitUntilIdle,
} from './fixture';

async function submitFromOtherPhone(job, jobId = job.id) {
  const taskId = crypto.randomUUID();
  await callServer(SERVER_ID, (client) =>
    client.submitTask(taskId, { ...createTaskRequest(job), jobId }),
  );
  return taskId;
}

test('a scheduled run appears in the history, marked as new', async ({ companion }) => {
  const job = await addJob(SCHEDULED);
  const taskId = await companion.fireSchedule(job.id);
  await fireInterval(SYNC_MS);
  expect(getJobRuns(job.id)).toMatchObject([
    { id: taskId, trigger: 'schedule', status: 'succeeded', isNew: true },
  ]);
});

test('an imported run has its filled prompt and its sub-threads', async ({ companion }) => {
  const job = await addJob({ ...SCHEDULED, prompt: 'Plan {{today}}', steps: [AGENT_STEP] });
  const taskId = await companion.fireSchedule(job.id);
  await fireInterval(SYNC_MS);
  const [request, reply] = await readMessages(taskId);
  expect(request!.content).toMatch(/^Plan \d{4}-\d\d-\d\d$/);
  expect(reply!.steps[0]!.thread!.messages.at(-1)!.content).toContain('A day in Lisbon');
});

test('runs made while the app was closed are imported at launch', async ({ companion, phone }) => {
  const job = await addJob(SCHEDULED);
  await saved();
  await companion.fireSchedule(job.id);
  await companion.fireSchedule(job.id);
  await phone.restart();
  await waitUntilIdle();
  expect(getJobRuns(job.id)).toHaveLength(2);
});

test('1,000 runs are imported across the pages of the task list', async ({
  companion,
  network,
}) => {
  const job = await addJob({ ...SCHEDULED, steps: [] });
  for (let count = 0; count < 1000; count++) await companion.fireSchedule(job.id);
  await fireInterval(SYNC_MS);
  expect(network.requests.filter((request) => request.includes('cursor='))).toHaveLength(9);
  expect(getJobRuns(job.id).filter(({ status }) => status === 'succeeded')).toHaveLength(1000);
});

test('an active run that another phone started is followed to its end', async () => {
  const taskId = await submitFromOtherPhone(await addJob(ON_SERVER));
  await fireInterval(SYNC_MS);
  expect(await waitForRunEnd(taskId)).toMatchObject({ status: 'succeeded', isNew: true });
});

test('the tasks of jobs that this phone does not have are ignored', async () => {
  await submitFromOtherPhone(await addJob(ON_SERVER), 'another-job');
  await fireInterval(SYNC_MS);
  expect(runs.all()).toEqual([]);
});

test('a run that this phone started is not marked as new', async () => {
  await runToEnd(await addJob(ON_SERVER));
  await fireInterval(SYNC_MS);
  expect(runs.all()).toMatchObject([{ isNew: false }]);
});

test('a deleted run is not imported again', async ({ companion }) => {
  const taskId = await companion.fireSchedule((await addJob(SCHEDULED)).id);
  await fireInterval(SYNC_MS);
  runs.remove(runs.get(taskId)!.id);
  await fireInterval(SYNC_MS);
  expect(runs.all()).toEqual([]);
});

test('a run that this phone started and deleted before any sync is not imported', async () => {
  runs.remove((await runToEnd(await addJob(ON_SERVER))).id);
  await fireInterval(SYNC_MS);
  expect(runs.all()).toEqual([]);
});

test('an import that fails is completed by the next sync', async ({ companion, network }) => {
  const job = await addJob(SCHEDULED);
  const olderTaskId = await companion.fireSchedule(job.id);
  await companion.fireSchedule(job.id);
  network.dropRequests = new RegExp(olderTaskId);
  await fireInterval(SYNC_MS);
  expect(getJobRuns(job.id)).toHaveLength(1);
  network.dropRequests = undefined;
  await fireInterval(SYNC_MS);
  expect(getJobRuns(job.id)).toHaveLength(2);
});

test('an import that hits a storage failure stores no message twice', async ({
  companion,
  phone,
}) => {
  const taskId = await companion.fireSchedule((await addJob(SCHEDULED)).id);
  phone.faults.beforeWrite = () => {
    throw new Error('The disk is full.');
  };
  await fireInterval(SYNC_MS);
  phone.faults = {};
  await fireInterval(SYNC_MS);
  expect((await waitForRunEnd(taskId)).status).toBe('succeeded');
  expect(await readMessages(taskId)).toHaveLength(2);
});

test('a later sync lists only recent tasks and downloads none twice', async ({
  companion,
  network,
}) => {
  const taskId = await companion.fireSchedule((await addJob(SCHEDULED)).id);
  await fireInterval(SYNC_MS);
  network.requests = [];
  await fireInterval(SYNC_MS);
  const since = runs.get(taskId)!.startedAt - 60_000;
  expect(network.requests).toEqual(['GET /v1/schedules', `GET /v1/tasks?since=${since}`]);
});

test("a scheduled success moves the job's last success on", async ({ companion }) => {
  const job = await addJob(SCHEDULED);
  const taskId = await companion.fireSchedule(job.id);
  await fireInterval(SYNC_MS);
  expect(jobs.get(job.id)!.lastSuccessAt).toBe(runs.get(taskId)!.startedAt);
});

test('a phone with only device jobs syncs nothing', async ({ network }) => {
  await addJob();
  network.requests = [];
  await fireInterval(SYNC_MS);
  expect(network.requests).toEqual([]);
});
