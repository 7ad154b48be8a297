import { expect, onTestFinished } from 'vitest';

import { jobs, setSchedulePaused, updateJob } from '@/features/jobs/model/job';
import { deleteJobs, duplicateJob, moveJob } from '@/features/jobs/model/job-changes';
import { remoteSchedules } from '@/features/jobs/model/sync/remote-schedules';
import { notes } from '@/features/notes';
import { removeSchedule } from '@/features/servers/model/administration';
import { leaveServer } from '@/services/lifecycle';
import { saved } from '@/services/storage';

import { startCompanionStandIn } from '../../dev/stand-ins/companion';
import {
  addJob,
  connectServer,
  fireInterval,
  pollValue,
  putNote,
  SCHEDULED,
  SERVER_ID,
  SYNC_MS,
  test,
  waitForSync,
} from './fixture';

const listUploads = (network) => network.requests.filter((request) => request.startsWith('PUT'));

test('saving a scheduled job uploads it with its placeholders unfilled', async ({ companion }) => {
  const job = await addJob({ ...SCHEDULED, prompt: 'Plan {{today}}' });
  expect(companion.schedules.get(job.id)!.request).toMatchObject({
    cron: '0 8 * * *',
    timeZone: 'Europe/Lisbon',
    lastSuccessAt: job.createdAt,
    job: { prompt: 'Plan {{today}}', steps: [{ targetId: 'weather/get_forecast' }] },
  });
});

test('editing the job updates the server', async ({ companion }) => {
  const job = await addJob(SCHEDULED);
  updateJob(job.id, { prompt: 'Shorter, please.' });
  await pollValue(() => companion.schedules.get(job.id)!.request.job.prompt).toBe(
    'Shorter, please.',
  );
});

test('several edits of an attached note make one upload', async ({ companion, network }) => {
  const job = await addJob({ ...SCHEDULED, noteIds: [putNote('No')] });
  network.requests = [];
  for (const body of ['No m', 'No muse', 'No museums']) putNote(body);
  await pollValue(() => companion.schedules.get(job.id)!.request.notes![0]!.body).toBe(
    'No museums',
  );
  expect(listUploads(network)).toHaveLength(1);
});

test('deleting an attached note removes its text from the server', async ({ companion }) => {
  const noteId = putNote('No museums');
  const job = await addJob({ ...SCHEDULED, noteIds: [noteId] });
  notes.remove(noteId);
  await waitForSync();
  expect(companion.schedules.get(job.id)!.request.notes).toEqual([]);
});

test('neither a restart nor a folder move uploads an unchanged schedule', async ({
  phone,
  network,
}) => {
  const job = await addJob(SCHEDULED);
  await saved();
  network.requests = [];
  await phone.restart();
  moveJob(job, 'another-folder');
  await waitForSync();
  expect(listUploads(network)).toEqual([]);
});

test('a failed update is recorded with its cause', async ({ companion }) => {
  const job = await addJob(SCHEDULED);
  await companion.goDown();
  updateJob(job.id, { prompt: 'Changed' });
  await waitForSync();
  expect(remoteSchedules.all()).toMatchObject([{ jobId: job.id, fault: { code: 'unreachable' } }]);
});

test('a failed update is retried at the next sync', async ({ companion }) => {
  const job = await addJob(SCHEDULED);
  await companion.goDown();
  updateJob(job.id, { prompt: 'Changed' });
  await waitForSync();
  await companion.comeBack();
  await fireInterval(SYNC_MS);
  expect(companion.schedules.get(job.id)!.request.job.prompt).toBe('Changed');
  expect(remoteSchedules.all()[0]!.fault).toBeUndefined();
});

test('an edit that is undone after a lost response is uploaded again', async ({
  companion,
  network,
}) => {
  const job = await addJob(SCHEDULED);
  network.dropResponses = /^PUT/;
  updateJob(job.id, { prompt: 'Changed' });
  await waitForSync();
  network.dropResponses = undefined;
  updateJob(job.id, { prompt: job.prompt });
  await waitForSync();
  expect(companion.schedules.get(job.id)!.request.job.prompt).toBe(job.prompt);
});

test('a note that outgrows the limit is recorded as a refusal', async () => {
  await addJob({ ...SCHEDULED, noteIds: [putNote('Short')] });
  putNote('x'.repeat(50_001));
  await waitForSync();
  expect(remoteSchedules.all()[0]!.fault).toMatchObject({ code: 'invalid' });
});

test('deleting a job deletes its schedule', async ({ companion }) => {
  await deleteJobs([(await addJob(SCHEDULED)).id]);
  await pollValue(() => companion.schedules.size).toBe(0);
});

test('the schedule of a job deleted offline is deleted after a restart', async ({
  companion,
  phone,
}) => {
  const job = await addJob(SCHEDULED);
  await companion.goDown();
  await deleteJobs([job.id]);
  await waitForSync();
  await saved();
  await companion.comeBack();
  await phone.restart();
  await pollValue(() => companion.schedules.size).toBe(0);
});

test('a schedule whose first upload was never confirmed is still deleted with its job', async ({
  companion,
  network,
}) => {
  network.dropResponses = /^PUT/;
  const job = await addJob(SCHEDULED);
  expect(companion.schedules.size).toBe(1);
  await deleteJobs([job.id]);
  await pollValue(() => companion.schedules.size).toBe(0);
});

test('pausing deletes the schedule from the server, and resuming uploads it', async ({
  companion,
}) => {
  const job = await addJob(SCHEDULED);
  setSchedulePaused(job.id, true);
  await pollValue(() => companion.schedules.size).toBe(0);
  setSchedulePaused(job.id, false);
  await pollValue(() => companion.schedules.size).toBe(1);
});

test('moving a job to another server moves its schedule', async ({ companion }) => {
  const otherCompanion = await startCompanionStandIn();
  onTestFinished(otherCompanion.close);
  await connectServer('office', otherCompanion);
  const job = await addJob({ ...SCHEDULED, steps: [] });
  updateJob(job.id, { serverId: 'office' });
  await waitForSync();
  expect([companion.schedules.size, otherCompanion.schedules.size]).toEqual([0, 1]);
});

test('duplicating a scheduled job adds no schedule to the server', async ({ companion }) => {
  duplicateJob(await addJob(SCHEDULED));
  await waitForSync();
  expect(companion.schedules.size).toBe(1);
});

test("deleting a schedule on the server's screen removes it from the job", async ({
  companion,
}) => {
  const job = await addJob(SCHEDULED);
  await removeSchedule(SERVER_ID, job.id);
  await waitForSync();
  expect(jobs.get(job.id)!.schedule).toBeNull();
  expect(companion.schedules.size).toBe(0);
});

test('a schedule that another client deleted is paused, not uploaded again', async ({
  companion,
}) => {
  const job = await addJob(SCHEDULED);
  companion.schedules.clear();
  await fireInterval(SYNC_MS);
  await waitForSync();
  expect(jobs.get(job.id)!.schedule!.paused).toBe(true);
  expect(companion.schedules.size).toBe(0);
});

test("leaving a server deletes this phone's schedules and no others", async ({ companion }) => {
  const job = await addJob(SCHEDULED);
  companion.schedules.set('job-of-another-phone', companion.schedules.get(job.id)!);
  expect(await leaveServer(SERVER_ID)).toEqual([]);
  await waitForSync();
  expect([...companion.schedules.keys()]).toEqual(['job-of-another-phone']);
});

test('leaving an unreachable server names the schedules that remain', async ({ companion }) => {
  await addJob(SCHEDULED);
  await companion.goDown();
  expect(await leaveServer()).toEqual([
    { kind: 'schedule', name: 'Briefing', serverId: SERVER_ID },
  ]);
});
