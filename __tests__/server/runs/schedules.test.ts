import type { JobStep } from '@consort/engine/jobs';
import { afterAll, afterEach, beforeAll, expect, it } from 'vitest';

import type { RealServer } from '../../support/real-server';
import {
  addClerk,
  append,
  ask,
  createWorkshop,
  ended,
  jobWith,
  submit,
  type Workshop,
} from '../../support/workshop';
import { soon } from './soon';

/** So rare that it falls due only when a test says so. */
const RULE = { cron: '0 7 29 2 *', timeZone: 'Asia/Kolkata' };
const YEAR_MS = 365 * 86_400_000;

let shop: Workshop;
let server: RealServer;
let other: RealServer;

beforeAll(async () => {
  shop = await createWorkshop();
  [server, other] = await Promise.all([shop.site.start(), shop.site.start()]);
});
afterEach(() => shop.reset());
afterAll(() => shop.close());

const save = (jobId: string, steps: JobStep[], more?: object) =>
  server.client.saveSchedule(jobId, { ...RULE, job: jobWith(steps), ...more });

const runsOf = async (jobId: string) => (await other.client.tasks({ jobId })).tasks;

/** Moves the next time into the past, and waits until a replica has dealt with it. */
async function fallDue(jobIds: string[], lateMs = 0) {
  await shop.query(
    'update schedules set next_run_at = $1 where job_id = any($2)',
    Date.now() - lateMs,
    jobIds,
  );
  await soon(async () =>
    (await server.client.schedules()).every(({ nextRunAt }) => nextRunAt! > Date.now()),
  ).toBe(true);
}

it('is listed on every replica with its next time, until it is deleted', async () => {
  const saved = await save('listed', []);
  expect(new Date(saved.nextRunAt!).toISOString()).toContain('-02-29T01:30:00');
  expect(await other.client.schedules()).toEqual([
    { ...RULE, jobId: 'listed', name: 'Bookkeeping', nextRunAt: saved.nextRunAt, lastRunAt: null },
  ]);
  expect((await save('listed', [], { timeZone: 'UTC' })).nextRunAt).toBe(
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
  ['"town" needs a value', { job: jobWith([append('{{town}}')], { inputs: [{ name: 'town' }] }) }],
])('is refused with "%s"', async (cause, change) => {
  await expect(save('refused', [], change)).rejects.toThrow(cause);
});

it('fires once across two replicas', async () => {
  const jobIds = Array.from({ length: 10 }, (_, n) => `shared-${n}`);
  await Promise.all(jobIds.map((jobId) => save(jobId, [append(jobId)])));
  // The lock is kept until both replicas have seen the schedules due and are trying to fire them.
  const blocked = `select count(*) from pg_locks where relation = 'schedules'::regclass and not granted`;
  await shop.query(`do $$ begin
    update schedules set next_run_at = 0 where job_id like 'shared-%';
    commit;
    lock table schedules in exclusive mode;
    for waited in 1..40 loop exit when (${blocked}) > 10; perform pg_sleep(0.1); end loop;
  end $$`);
  await fallDue([]);

  for (const jobId of jobIds) {
    const runs = await runsOf(jobId);
    expect(runs).toMatchObject([{ trigger: 'schedule' }]);
    expect((await ended(server, runs[0]!)).status).toBe('succeeded');
  }
  expect(shop.linesOf('append').sort()).toEqual(jobIds);
});

it('makes up for many missed times with one run', async () => {
  await save('late', [append('late')]);
  await fallDue(['late'], 20 * YEAR_MS);
  const [run] = await runsOf('late');
  await ended(server, run!);
  expect(await runsOf('late')).toHaveLength(1);
  expect(await server.client.schedules()).toContainEqual(
    expect.objectContaining({ jobId: 'late', lastRunAt: run!.startedAt }),
  );
});

it('leaves out a time at which the job is still running', async () => {
  shop.stops.arm('slow');
  await save('slow', [append('slow')]);
  await fallDue(['slow']);
  await fallDue(['slow']);
  const runs = await runsOf('slow');
  expect(runs).toHaveLength(1);

  shop.stops.release();
  await ended(server, runs[0]!);
  await fallDue(['slow']);
  await ended(server, (await runsOf('slow'))[0]!);
  expect(shop.linesOf('append')).toEqual(['slow', 'slow']);
});

it('remembers the last success, also when its run is deleted or the phone is behind', async () => {
  const steps = [append('{{last_success}}')];
  await save('since', steps, { lastSuccessAt: 0 });
  await fallDue(['since']);
  const first = await ended(server, (await runsOf('since'))[0]!);
  await server.client.removeTask(first.id);
  await save('since', steps, { lastSuccessAt: 0 });
  await fallDue(['since']);
  await ended(server, (await runsOf('since'))[0]!);
  expect(shop.linesOf('append').map(Date.parse)).toEqual([
    0,
    Math.floor(first.startedAt / 1000) * 1000,
  ]);
});

it('shows a job that can no longer run as a failed run, at no cost', async () => {
  const clerk = await addClerk(server);
  await save('broken', [ask(clerk, 'Hello')]);
  await server.client.removeAgent(clerk);
  await fallDue(['broken']);
  expect(await ended(server, (await runsOf('broken'))[0]!)).toMatchObject({
    status: 'failed',
    error: expect.stringContaining(`${clerk}, which is not on this server`),
  });
  expect(shop.provider.requests).toEqual([]);
});

it("deletes runs past their keeping time, and DBOS's copy of any that has ended", async () => {
  const run = async () => ended(server, await submit(server, jobWith([]), { jobId: 'kept' }));
  const [old, recent] = [await run(), await run()];
  await shop.query('update runs set started_at = $1 where id = $2', Date.now() - YEAR_MS, old.id);
  await soon(() => runsOf('kept')).toMatchObject([{ id: recent.id }]);
  await soon(() => shop.query('select from dbos.operation_outputs')).toEqual([]);
  expect((await server.client.task(recent.id)).events).toEqual(recent.events);
});
