import type { JobStep } from '@consort/engine/jobs';
import { afterAll, afterEach, beforeAll, expect, it } from 'vitest';

import { pollValue } from '../../support/poll';
import type { RealServer } from '../../support/real-server';
import {
  addClerkAgent,
  createAppendStep,
  createAgentStep,
  createRunFixture,
  waitForTaskEnd,
  createJob,
  createToolStep,
  submitJob,
  type RunFixture,
} from '../../support/run-fixture';

/** So rare that it falls due only when a test says so. */
const RULE = { cron: '0 7 29 2 *', timeZone: 'Asia/Kolkata' };
const YEAR_MS = 365 * 86_400_000;

let fixture: RunFixture;
let server: RealServer;
let other: RealServer;

beforeAll(async () => {
  fixture = await createRunFixture();
  [server, other] = await Promise.all([fixture.site.start(), fixture.site.start()]);
});
afterEach(() => fixture.reset());
afterAll(() => fixture.close());

const saveSchedule = (jobId: string, steps: JobStep[], overrides?: object) =>
  server.client.saveSchedule(jobId, { ...RULE, job: createJob(steps), ...overrides });

const listRuns = async (jobId: string) => (await other.client.tasks({ jobId })).tasks;

/** Moves the next time into the past, and waits until a replica has dealt with it. */
async function makeSchedulesDue(jobIds: string[], lateMs = 0) {
  await fixture.runQuery(
    'update schedules set next_run_at = $1 where job_id = any($2)',
    Date.now() - lateMs,
    jobIds,
  );
  await pollValue(async () =>
    (await server.client.schedules()).every(({ nextRunAt }) => nextRunAt! > Date.now()),
  ).toBe(true);
}

it('is listed on every replica with its next time, until it is deleted', async () => {
  const saved = await saveSchedule('listed', []);
  expect(new Date(saved.nextRunAt!).toISOString()).toContain('-02-29T01:30:00');
  expect(await other.client.schedules()).toEqual([
    { ...RULE, jobId: 'listed', name: 'Bookkeeping', nextRunAt: saved.nextRunAt, lastRunAt: null },
  ]);
  expect((await saveSchedule('listed', [], { timeZone: 'UTC' })).nextRunAt).toBe(
    saved.nextRunAt! + 5.5 * 3_600_000,
  );

  await other.client.removeSchedule('listed');
  expect(await server.client.schedules()).toEqual([]);
  await expect(server.client.removeSchedule('listed')).rejects.toMatchObject({ code: 'not_found' });
});

it.each([
  ['five valid fields', { cron: 'every morning' }],
  ['never comes', { cron: '0 7 30 2 *' }],
  ['time zone', { timeZone: 'Mars/Olympus' }],
  [
    '"town" needs a value',
    { job: createJob([createAppendStep('{{town}}')], { inputs: [{ name: 'town' }] }) },
  ],
])('is refused with "%s"', async (cause, change) => {
  await expect(saveSchedule('refused', [], change)).rejects.toThrow(cause);
});

it('is saved while one of its tool servers is down', async () => {
  await fixture.addMcpServers({ down: { command: process.execPath, args: ['-e', ''] } });
  await pollValue(() => server.client.toolServers()).toContainEqual(
    expect.objectContaining({ id: 'down' }),
  );
  expect(await saveSchedule('saved', [createToolStep('down/any')])).toMatchObject({
    jobId: 'saved',
  });
});

it('fires once across two replicas', async () => {
  const jobIds = Array.from({ length: 10 }, (_, n) => `shared-${n}`);
  await Promise.all(jobIds.map((jobId) => saveSchedule(jobId, [createAppendStep(jobId)])));
  // The lock is kept until both replicas have seen the schedules due and are trying to fire them.
  const blocked = `select count(*) from pg_locks where relation = 'schedules'::regclass and not granted`;
  await fixture.runQuery(`do $$ begin
    update schedules set next_run_at = 0 where job_id like 'shared-%';
    commit;
    lock table schedules in exclusive mode;
    for waited in 1..40 loop exit when (${blocked}) > 10; perform pg_sleep(0.1); end loop;
  end $$`);
  await makeSchedulesDue([]);

  for (const jobId of jobIds) {
    const runs = await listRuns(jobId);
    expect(runs).toMatchObject([{ trigger: 'schedule' }]);
    expect((await waitForTaskEnd(server, runs[0]!)).status).toBe('succeeded');
  }
  expect(fixture.getLines('append').sort()).toEqual(jobIds);
});

it('makes up for many missed times with one run', async () => {
  await saveSchedule('late', [createAppendStep('late')]);
  await makeSchedulesDue(['late'], 20 * YEAR_MS);
  const [run] = await listRuns('late');
  await waitForTaskEnd(server, run!);
  expect(await listRuns('late')).toHaveLength(1);
  expect(await server.client.schedules()).toContainEqual(
    expect.objectContaining({ jobId: 'late', lastRunAt: run!.startedAt }),
  );
});

it('leaves out a time at which the job is still running', async () => {
  fixture.breakpoints.set('slow');
  await saveSchedule('slow', [createAppendStep('slow')]);
  await makeSchedulesDue(['slow']);
  await makeSchedulesDue(['slow']);
  const runs = await listRuns('slow');
  expect(runs).toHaveLength(1);

  fixture.breakpoints.releaseAll();
  await waitForTaskEnd(server, runs[0]!);
  await makeSchedulesDue(['slow']);
  await waitForTaskEnd(server, (await listRuns('slow'))[0]!);
  expect(fixture.getLines('append')).toEqual(['slow', 'slow']);
});

it('remembers the last success, also when its run is deleted or the phone is behind', async () => {
  const steps = [createAppendStep('{{last_success}}')];
  await saveSchedule('since', steps, { lastSuccessAt: 0 });
  await makeSchedulesDue(['since']);
  const first = await waitForTaskEnd(server, (await listRuns('since'))[0]!);
  await server.client.removeTask(first.id);
  await saveSchedule('since', steps, { lastSuccessAt: 0 });
  await makeSchedulesDue(['since']);
  await waitForTaskEnd(server, (await listRuns('since'))[0]!);
  expect(fixture.getLines('append').map(Date.parse)).toEqual([
    0,
    Math.floor(first.startedAt / 1000) * 1000,
  ]);
});

it('shows a job that can no longer run as a failed run, at no cost', async () => {
  const clerk = await addClerkAgent(server);
  await saveSchedule('broken', [createAgentStep(clerk, 'Hello')]);
  await server.client.removeAgent(clerk);
  await makeSchedulesDue(['broken']);
  expect(await waitForTaskEnd(server, (await listRuns('broken'))[0]!)).toMatchObject({
    status: 'failed',
    error: expect.stringContaining(`${clerk}, which is not on this server`),
  });
  expect(fixture.provider.requests).toEqual([]);
});

it("deletes runs past their keeping time, and DBOS's copy of any that has ended", async () => {
  const runJob = async () =>
    waitForTaskEnd(server, await submitJob(server, createJob([]), { jobId: 'kept' }));
  const [old, recent] = [await runJob(), await runJob()];
  await fixture.runQuery(
    'update runs set started_at = $1 where id = $2',
    Date.now() - YEAR_MS,
    old.id,
  );
  await pollValue(() => listRuns('kept')).toMatchObject([{ id: recent.id }]);
  await pollValue(() => fixture.runQuery('select from dbos.operation_outputs')).toEqual([]);
  expect((await server.client.task(recent.id)).events).toEqual(recent.events);
});
