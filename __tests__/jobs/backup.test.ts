import { expect } from 'vitest';

import { startBackup, startRestore } from '@/features/backup/store';
import { jobs } from '@/features/jobs/model/job';
import { runs } from '@/features/jobs/model/runs/run';
import { deleteAllData, leaveServer } from '@/services/lifecycle';
import { readMessages } from '@/services/storage';

import { pickedFile } from '../../dev/memory';
import { hold } from '../../dev/stand-ins/provider';
import {
  addJob,
  AGENT_STEP,
  connectServer,
  fireInterval,
  ON_SERVER,
  pollValue,
  runToEnd,
  SCHEDULED,
  SERVER_ID,
  startRun,
  SYNC_MS,
  TASK_POLL_MS,
  test,
  waitForRunEnd,
} from './fixture';

async function backUpWipeAndRestore(phone) {
  await startBackup();
  await leaveServer();
  await deleteAllData();
  phone.toPick = [pickedFile(phone.shared[0].name, phone.shared[0].bytes)];
  await startRestore();
}

async function readJobData() {
  const transcripts = await Promise.all(runs.all().map(({ id }) => readMessages(id)));
  return { jobs: jobs.all(), runs: runs.all(), transcripts };
}

test('jobs, runs and transcripts pass the backup round trip', async ({ phone }) => {
  await runToEnd(await addJob({ name: 'On the device', steps: [AGENT_STEP] }));
  await runToEnd(await addJob({ ...SCHEDULED, inputs: [{ name: 'city', defaultValue: 'Porto' }] }));
  const expectedData = await readJobData();
  await backUpWipeAndRestore(phone);
  expect(await readJobData()).toEqual(expectedData);
});

test('a device run that was active in the backup is restored as interrupted', async ({
  phone,
  provider,
}) => {
  provider.script({ wait: hold() });
  const runId = await startRun(await addJob());
  await backUpWipeAndRestore(phone);
  expect(runs.get(runId)).toMatchObject({ status: 'failed', failure: 'interrupted' });
});

test('a server run that was active in the backup finishes once the token is entered', async ({
  phone,
  companion,
}) => {
  const runId = await startRun(await addJob(ON_SERVER));
  await backUpWipeAndRestore(phone);
  await connectServer(SERVER_ID, companion);
  expect((await waitForRunEnd(runId)).status).toBe('succeeded');
});

test('a restored schedule is uploaded once the token is entered', async ({ phone, companion }) => {
  const job = await addJob(SCHEDULED);
  await backUpWipeAndRestore(phone);
  expect(companion.schedules.size).toBe(0);
  await connectServer(SERVER_ID, companion);
  await pollValue(() => [...companion.schedules.keys()]).toEqual([job.id]);
});

test('Delete all data leaves nothing of active runs in storage, and polls no more', async ({
  phone,
  provider,
  network,
}) => {
  provider.script({ wait: hold() });
  await startRun(await addJob({ name: 'On the device' }));
  await startRun(await addJob(SCHEDULED));
  await leaveServer();
  await deleteAllData();
  network.requests = [];
  await fireInterval(TASK_POLL_MS);
  await fireInterval(SYNC_MS);
  expect(network.requests).toEqual([]);
  expect([...phone.records.keys()]).toEqual([]);
});
