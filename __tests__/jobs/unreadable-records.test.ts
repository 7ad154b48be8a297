import { describe, expect } from 'vitest';

import { jobs } from '@/features/jobs/model/job';
import { deleteJobs } from '@/features/jobs/model/job-changes';
import { runs } from '@/features/jobs/model/runs/run';
import { remoteSchedules } from '@/features/jobs/model/sync/remote-schedules';
import { findOrphanedTranscripts, readMessages } from '@/services/storage';

import { corruptRecord } from '../support/app-state';
import { createBackup, restoreFile } from '../support/transfers';
import {
  addJob,
  connectServer,
  fireInterval,
  ON_SERVER,
  pollValue,
  putNote,
  runToEnd,
  SCHEDULED,
  SERVER_ID,
  startRun,
  SYNC_MS,
  TASK_POLL_MS,
  test,
  tryRun,
  waitForSync,
} from './fixture';

const listMutations = (network) => network.requests.filter((request) => !request.startsWith('GET'));

describe.each([
  ['name', '"name"'],
  ['id', '{"id"'],
])('a job with a corrupt %s', (_field, searchText) => {
  async function addUnreadableJob(phone) {
    const job = await addJob(SCHEDULED);
    await corruptRecord(phone, 'jobs', searchText);
    await waitForSync();
    return job;
  }

  test('has one placeholder', async ({ phone }) => {
    await addUnreadableJob(phone);
    expect(jobs.listUnreadableIds()).toHaveLength(1);
  });

  test('cannot be run', async ({ phone }) => {
    expect(await tryRun(await addUnreadableJob(phone))).toEqual({});
  });

  test('changes nothing on its server', async ({ phone, network }) => {
    await addJob(SCHEDULED);
    network.requests = [];
    await corruptRecord(phone, 'jobs', searchText);
    await fireInterval(SYNC_MS);
    expect(listMutations(network)).toEqual([]);
  });

  test('loses its schedule when its placeholder is deleted', async ({ phone, companion }) => {
    await addUnreadableJob(phone);
    await deleteJobs(jobs.listUnreadableIds());
    await waitForSync();
    expect(companion.schedules.size).toBe(0);
  });

  test('does not keep the schedule of another job that is deleted', async ({
    phone,
    companion,
  }) => {
    const unreadableJob = await addUnreadableJob(phone);
    const otherJob = await addJob({ ...SCHEDULED, name: 'Other' });
    await deleteJobs([otherJob.id]);
    await waitForSync();
    expect([...companion.schedules.keys()]).toEqual([unreadableJob.id]);
  });
});

test('a restore replaces an unreadable job', async ({ phone }) => {
  const job = await addJob(SCHEDULED);
  const backup = await createBackup(phone);
  await corruptRecord(phone, 'jobs', '"name"');
  await restoreFile(phone, backup);
  expect(jobs.all()).toEqual([job]);
  expect(jobs.listUnreadableIds()).toEqual([]);
});

describe('an unreadable run', () => {
  test('is not polled', async ({ phone, network }) => {
    const runId = await startRun(await addJob(ON_SERVER));
    network.requests = [];
    await corruptRecord(phone, 'runs', '"trigger"');
    await fireInterval(TASK_POLL_MS);
    expect(runs.listUnreadableIds()).toEqual([runId]);
    expect(network.requests.join()).not.toContain(runId);
  });

  test('still owns its transcript', async ({ phone }) => {
    await runToEnd(await addJob());
    await corruptRecord(phone, 'runs', '"trigger"');
    expect(findOrphanedTranscripts()).toEqual([]);
  });

  test('is deleted with its transcript', async ({ phone }) => {
    const { id } = await runToEnd(await addJob());
    await corruptRecord(phone, 'runs', '"trigger"');
    runs.remove(id);
    expect(await readMessages(id)).toEqual([]);
  });
});

describe('an unreadable note of a scheduled job', () => {
  test("does not overwrite the server's copy", async ({ phone, companion }) => {
    const job = await addJob({ ...SCHEDULED, noteIds: [putNote('No museums')] });
    await corruptRecord(phone, 'notes', '"body"');
    await waitForSync();
    expect(companion.schedules.get(job.id)!.request.notes).toMatchObject([{ body: 'No museums' }]);
  });

  test('is reported as a sync failure until it is replaced', async ({ phone }) => {
    await addJob({ ...SCHEDULED, noteIds: [putNote('No museums')] });
    await corruptRecord(phone, 'notes', '"body"');
    await waitForSync();
    expect(remoteSchedules.all()[0]!.fault?.code).toBe('invalid');
    putNote('No museums');
    await waitForSync();
    expect(remoteSchedules.all()[0]!.fault).toBeUndefined();
  });
});

describe('an unreadable server', () => {
  test('is not contacted', async ({ phone, network }) => {
    await startRun(await addJob(SCHEDULED));
    network.requests = [];
    await corruptRecord(phone, 'servers', '"name"');
    await fireInterval(TASK_POLL_MS);
    await fireInterval(SYNC_MS);
    expect(network.requests).toEqual([]);
  });

  test('receives a pending schedule deletion after a restore', async ({
    phone,
    network,
    companion,
  }) => {
    const backup = await createBackup(phone);
    const job = await addJob(SCHEDULED);
    network.dropRequests = /^DELETE/;
    await deleteJobs([job.id]);
    await waitForSync();
    await corruptRecord(phone, 'servers', '"name"');
    network.dropRequests = undefined;
    await restoreFile(phone, backup);
    await connectServer(SERVER_ID, companion);
    await waitForSync();
    await pollValue(() => companion.schedules.size).toBe(0);
  });
});
