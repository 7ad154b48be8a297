import { isCall } from '@consort/engine/transcript';
import type { Task } from '@consort/protocol';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { hold, type ChatRequest } from '../../../dev/stand-ins/provider';
import { relayDatabase } from '../../support/database-relay';
import type { RealServer } from '../../support/real-server';
import {
  addClerk,
  append,
  ask,
  createWorkshop,
  ended,
  jobWith,
  look,
  replyOf,
  submit,
  type Workshop,
} from '../../support/workshop';
import { soon } from './soon';

vi.setConfig({ testTimeout: 180_000 });

/** Where a run is when its server is hit. Five of the twenty are at each. */
const PLACES = ['reading', 'writing', 'delegating', 'answering'];
const RUNS = Array.from({ length: 20 }, (_, n) => ({ name: `run-${n}`, place: PLACES[n % 4] }));

let shop: Workshop;
beforeEach(async () => {
  shop = await createWorkshop();
});
afterEach(() => shop.close());

function whoAsks({ system, messages }: ChatRequest) {
  const name = /run-\d+/.exec(messages[0]!.text)![0];
  const round = messages.filter(({ role }) => role === 'tool').length;
  return { name, round, clerk: system.includes('You are the clerk.') };
}

/** Starts twenty runs and waits until each is held at its place. Gives what lets them go on. */
async function startTwenty(server: RealServer) {
  const clerk = await addClerk(server);
  const midAnswer = hold();
  const toCut = new Set(RUNS.filter(({ place }) => place === 'answering').map(({ name }) => name));
  shop.stops.arm(...RUNS.map(({ name, place }) => `${name} ${place}`));
  shop.provider.script(async (request) => {
    const { name, round, clerk } = whoAsks(request);
    if (clerk && round === 0)
      return { calls: [{ tool: 'append', args: { line: `${name} by clerk` } }] };
    if (clerk) return shop.stops.pass(`${name} delegating`).then(() => 'Entered.');
    if (round === 4) return { text: ['All ', ...(toCut.delete(name) ? [midAnswer] : []), 'done.'] };
  });
  const tasks = await Promise.all(
    RUNS.map(({ name }) => {
      const steps = [
        append(`${name} first`),
        look(`${name} reading`),
        append(`${name} writing`),
        ask(clerk, name),
      ];
      return submit(server, jobWith(steps, { prompt: name }));
    }),
  );
  await soon(shop.stops.reached).toHaveLength(15);
  for (const { id } of tasks.filter((_, n) => RUNS[n]!.place === 'answering'))
    await soon(async () => replyOf(await server.client.task(id)).content).toBe('All ');
  const goOn = () => {
    shop.stops.release();
    midAnswer.release();
  };
  return { tasks, goOn };
}

/** Only the step under way at the interruption is tried again, and not if it writes. */
async function expectAllFinish(
  server: RealServer,
  tasks: Task[],
  { interrupted }: { interrupted: boolean },
) {
  const finished = await Promise.all(tasks.map((task) => ended(server, task, 500)));
  for (const [n, task] of finished.entries()) {
    const { name } = RUNS[n]!;
    const place = interrupted ? RUNS[n]!.place : undefined;
    const own = (lines: string[]) => lines.filter((line) => line.startsWith(`${name} `));
    const roundsOf = (clerk: boolean) =>
      shop.provider.requests
        .map(whoAsks)
        .flatMap((asked) => (asked.name === name && asked.clerk === clerk ? asked.round : []));
    const { content, steps } = replyOf(task);
    const calls = steps.filter(isCall);

    expect(own(shop.linesOf('append'))).toEqual([
      `${name} first`,
      `${name} writing`,
      `${name} by clerk`,
    ]);
    expect(own(shop.linesOf('look'))).toHaveLength(place === 'reading' ? 2 : 1);
    expect(roundsOf(false)).toEqual(place === 'answering' ? [0, 1, 2, 3, 4, 4] : [0, 1, 2, 3, 4]);
    expect(roundsOf(true)).toEqual(place === 'delegating' ? [0, 1, 1] : [0, 1]);
    expect(calls.map((call) => call.failure ?? call.status)).toEqual([
      'ok',
      'ok',
      place === 'writing' ? 'outcome_unknown' : 'ok',
      'ok',
    ]);
    expect(calls[3]!.thread?.messages).toMatchObject([
      { content: 'Entered.', steps: [{ status: 'ok' }] },
    ]);
    expect(content).toBe('All done.');
    expect(task).toMatchObject({
      status: place === 'writing' ? 'failed' : 'succeeded',
      resultText: 'All done.',
    });
  }
  expect(shop.provider.refusals).toEqual([]);
  return finished;
}

it('finishes 20 of 20 runs after kill -9 and a restart', async () => {
  const server = await shop.site.start();
  const { tasks } = await startTwenty(server);
  await server.restart();
  await expectAllFinish(server, tasks, { interrupted: true });
});

it('finishes 20 of 20 runs after one of two replicas is killed for good', async () => {
  const doomed = await shop.site.start();
  const { tasks } = await startTwenty(doomed);
  const survivor = await shop.site.start();
  await doomed.kill();
  await expectAllFinish(survivor, tasks, { interrupted: true });
});

it('takes over from a frozen replica, which changes nothing when it wakes', async () => {
  const frozen = await shop.site.start();
  const { tasks, goOn } = await startTwenty(frozen);
  const other = await shop.site.start();
  frozen.signal('SIGSTOP');
  const before = await expectAllFinish(other, tasks, { interrupted: true });

  goOn();
  frozen.signal('SIGCONT');
  const later = await submit(frozen, jobWith([], { prompt: 'run-20' }));
  expect((await ended(frozen, later)).status).toBe('succeeded');
  const after = await expectAllFinish(frozen, tasks, { interrupted: true });
  expect(after.map(({ events }) => events)).toEqual(before.map(({ events }) => events));
});

it('loses and repeats nothing when the database goes away and comes back', async () => {
  const relay = await relayDatabase(shop.site.databaseUrl);
  const server = await shop.site.start({ DATABASE_URL: relay.url });
  const { tasks, goOn } = await startTwenty(server);
  relay.cut();
  goOn();
  await soon(() => shop.provider.openConnections).toBe(0);
  expect((await server.fetch(`/v1/tasks/${tasks[0]!.id}`)).status).toBe(503);
  await soon(server.output).toContain('Background work failed');
  relay.restore();
  await expectAllFinish(server, tasks, { interrupted: false }).finally(() => relay.close());
});

it('lets a write finish when asked to stop, and goes on at the next start', async () => {
  const server = await shop.site.start();
  shop.stops.arm('first');
  const task = await submit(server, jobWith([append('first'), append('second')]));
  await soon(shop.stops.reached).toEqual(['first']);
  const stopped = server.stop();
  await soon(server.output).toContain('Letting the calls under way finish');
  shop.stops.release();
  expect(await stopped).toBe(0);
  expect(shop.linesOf('append')).toEqual(['first']);

  await server.restart();
  expect((await ended(server, task)).status).toBe('succeeded');
  expect(shop.linesOf('append')).toEqual(['first', 'second']);
});

it('does not resume a run that was cancelled, is overdue or keeps being interrupted', async () => {
  const server = await shop.site.start();
  const lines = ['cancelled', 'overdue', 'crashing'];
  shop.stops.arm(...lines);
  const tasks = await Promise.all(
    lines.map((line) => submit(server, jobWith([look(line), append(line)]))),
  );
  const [cancelled, overdue, crashing] = tasks.map(({ id }) => id);
  await soon(shop.stops.reached).toHaveLength(3);
  await server.kill();
  await shop.query('update runs set started_at = started_at - 7 * 3600000 where id = $1', overdue);
  await shop.query('update runs set takeovers = 5 where id = $1', crashing);

  await server.restart();
  await server.client.cancelTask(cancelled!);
  expect(await Promise.all(tasks.map((task) => ended(server, task)))).toMatchObject([
    { status: 'cancelled' },
    { status: 'failed', error: expect.stringContaining('6 hours') },
    { status: 'failed', error: expect.stringContaining('interrupted too often') },
  ]);
  expect(shop.outside.toolCalls).toHaveLength(3);
});
