import { isCall } from '@consort/engine/transcript';
import type { Task } from '@consort/protocol';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { hold, type ChatRequest } from '../../../dev/stand-ins/provider';
import { relayDatabase } from '../../support/database-relay';
import { pollValue } from '../../support/poll';
import type { RealServer } from '../../support/real-server';
import {
  addClerkAgent,
  createAppendStep,
  createAgentStep,
  createRunFixture,
  waitForTaskEnd,
  createJob,
  createReadStep,
  foldReply,
  submitJob,
  type RunFixture,
} from '../../support/run-fixture';
import { connectCurrentClient, readFirstEvent, readOutcome } from '../a2a/official-clients';

vi.setConfig({ testTimeout: 180_000 });

/** The phase that a run is in when the fault is injected. Five of the 20 runs are in each. */
const PHASES = ['reading', 'writing', 'delegating', 'answering'];
const RUNS = Array.from({ length: 20 }, (_, n) => ({ name: `run-${n}`, phase: PHASES[n % 4] }));

let fixture: RunFixture;
beforeEach(async () => {
  fixture = await createRunFixture();
});
afterEach(() => fixture.close());

function identifyRequest({ system, messages }: ChatRequest) {
  const name = /run-\d+/.exec(messages[0]!.text)![0];
  const round = messages.filter(({ role }) => role === 'tool').length;
  return { name, round, clerk: system.includes('You are the clerk.') };
}

/** Starts `RUNS` and waits until each is paused in its `phase`. */
async function startPausedRuns(server: RealServer) {
  const clerk = await addClerkAgent(server);
  const midAnswer = hold();
  const runsToPauseMidAnswer = new Set(
    RUNS.filter(({ phase }) => phase === 'answering').map(({ name }) => name),
  );
  fixture.breakpoints.set(...RUNS.map(({ name, phase }) => `${name} ${phase}`));
  fixture.provider.script(async (request) => {
    const { name, round, clerk } = identifyRequest(request);
    if (clerk && round === 0)
      return { calls: [{ tool: 'append', args: { line: `${name} by clerk` } }] };
    if (clerk) return fixture.breakpoints.pauseAt(`${name} delegating`).then(() => 'Entered.');
    if (round === 4)
      return { text: ['All ', ...(runsToPauseMidAnswer.delete(name) ? [midAnswer] : []), 'done.'] };
  });
  const tasks = await Promise.all(
    RUNS.map(({ name }) => {
      const steps = [
        createAppendStep(`${name} first`),
        createReadStep(`${name} reading`),
        createAppendStep(`${name} writing`),
        createAgentStep(clerk, name),
      ];
      return submitJob(server, createJob(steps, { prompt: name }));
    }),
  );
  await pollValue(fixture.breakpoints.getHits).toHaveLength(15);
  for (const { id } of tasks.filter((_, n) => RUNS[n]!.phase === 'answering'))
    await pollValue(async () => foldReply(await server.client.task(id)).content).toBe('All ');
  const resumeRuns = () => {
    fixture.breakpoints.releaseAll();
    midAnswer.release();
  };
  return { tasks, resumeRuns };
}

/** Asserts that only the interrupted step was retried, and not if it writes. */
async function expectAllFinish(
  server: RealServer,
  tasks: Task[],
  { interrupted }: { interrupted: boolean },
) {
  const finished = await Promise.all(tasks.map((task) => waitForTaskEnd(server, task, 500)));
  for (const [n, task] of finished.entries()) {
    const { name } = RUNS[n]!;
    const phase = interrupted ? RUNS[n]!.phase : undefined;
    const filterLines = (lines: string[]) => lines.filter((line) => line.startsWith(`${name} `));
    const getRounds = (clerk: boolean) =>
      fixture.provider.requests
        .map(identifyRequest)
        .flatMap((request) =>
          request.name === name && request.clerk === clerk ? request.round : [],
        );
    const { content, steps } = foldReply(task);
    const calls = steps.filter(isCall);

    expect(filterLines(fixture.getLines('append'))).toEqual([
      `${name} first`,
      `${name} writing`,
      `${name} by clerk`,
    ]);
    expect(filterLines(fixture.getLines('read'))).toHaveLength(phase === 'reading' ? 2 : 1);
    expect(getRounds(false)).toEqual(phase === 'answering' ? [0, 1, 2, 3, 4, 4] : [0, 1, 2, 3, 4]);
    expect(getRounds(true)).toEqual(phase === 'delegating' ? [0, 1, 1] : [0, 1]);
    expect(calls.map((call) => call.failure ?? call.status)).toEqual([
      'ok',
      'ok',
      phase === 'writing' ? 'outcome_unknown' : 'ok',
      'ok',
    ]);
    expect(calls[3]!.thread?.messages).toMatchObject([
      { content: 'Entered.', steps: [{ status: 'ok' }] },
    ]);
    expect(content).toBe('All done.');
    expect(task).toMatchObject({
      status: phase === 'writing' ? 'failed' : 'succeeded',
      resultText: 'All done.',
    });
  }
  expect(fixture.provider.refusals).toEqual([]);
  return finished;
}

/** Skips the 10 s heartbeat timeout, which the tests of 20 runs cover. */
const skipHeartbeatTimeout = () => fixture.runQuery('update runs set handed_at = null');

it('finishes 20 of 20 runs after kill -9 and a restart', async () => {
  const server = await fixture.site.start();
  const { tasks } = await startPausedRuns(server);
  await server.restart();
  await expectAllFinish(server, tasks, { interrupted: true });
});

it('finishes 20 of 20 runs after one of two replicas is killed for good', async () => {
  const killed = await fixture.site.start();
  const { tasks } = await startPausedRuns(killed);
  const survivor = await fixture.site.start();
  await killed.kill();
  await expectAllFinish(survivor, tasks, { interrupted: true });
});

it('takes over from a frozen replica, which changes nothing when it wakes', async () => {
  const frozen = await fixture.site.start();
  const { tasks, resumeRuns } = await startPausedRuns(frozen);
  const other = await fixture.site.start();
  frozen.signal('SIGSTOP');
  const before = await expectAllFinish(other, tasks, { interrupted: true });

  resumeRuns();
  frozen.signal('SIGCONT');
  const later = await submitJob(frozen, createJob([], { prompt: 'run-20' }));
  expect((await waitForTaskEnd(frozen, later)).status).toBe('succeeded');
  const after = await expectAllFinish(frozen, tasks, { interrupted: true });
  expect(after.map(({ events }) => events)).toEqual(before.map(({ events }) => events));
});

it('loses and repeats nothing when the database goes away and comes back', async () => {
  const relay = await relayDatabase(fixture.site.databaseUrl);
  const server = await fixture.site.start({ DATABASE_URL: relay.url });
  const { tasks, resumeRuns } = await startPausedRuns(server);
  relay.cut();
  resumeRuns();
  await pollValue(() => fixture.provider.openConnections).toBe(0);
  expect((await server.fetch(`/v1/tasks/${tasks[0]!.id}`)).status).toBe(503);
  await pollValue(server.output).toContain('Background work failed');
  relay.restore();
  await expectAllFinish(server, tasks, { interrupted: false }).finally(() => relay.close());
});

it("keeps a hosted agent's stream open through the takeover of its task", async () => {
  const killed = await fixture.site.start();
  const agentId = await addClerkAgent(killed);
  const appendCall = { tool: 'append', args: { line: 'tea' } };
  fixture.provider.script({ calls: [appendCall] }, { text: 'Ent', end: 'hang' }, 'Entered.');
  const client = await connectCurrentClient(killed, agentId);
  const { taskId } = await client.sendMessage('Enter tea.', { blocking: false });
  await pollValue(() => fixture.provider.requests).toHaveLength(2);
  const survivor = await fixture.site.start();
  const stream = (await connectCurrentClient(survivor, agentId)).resubscribeTask(taskId);
  await readFirstEvent(stream);

  await killed.kill();
  await skipHeartbeatTimeout();
  expect(await readOutcome(stream)).toEqual({ state: 'completed', artifactText: 'Entered.' });
  expect(fixture.getLines('append')).toEqual(['tea']);
});

it('matches the recorded results of parallel calls to their steps after a restart', async () => {
  const server = await fixture.site.start();
  const lines = ['slow', 'fast', 'interrupted'];
  fixture.breakpoints.set('slow', 'interrupted');
  fixture.provider.script({ calls: lines.map((line) => ({ tool: 'read', args: { line } })) });
  const task = await submitJob(server, createJob(lines.map((line) => createReadStep(line))));
  const listRecordedCalls = () =>
    fixture.runQuery("select from dbos.operation_outputs where function_name like 'call-%'");
  await pollValue(fixture.breakpoints.getHits).toHaveLength(2);
  await pollValue(listRecordedCalls).toHaveLength(1);
  fixture.breakpoints.release('slow');
  await pollValue(listRecordedCalls).toHaveLength(2);

  await server.stop();
  await server.restart();
  await waitForTaskEnd(server, task);
  expect(fixture.provider.requests.at(-1)!.messages.at(-1)!.results).toMatchObject(
    lines.map((line) => ({ text: expect.stringContaining(`Got ${line}`) })),
  );
  expect(fixture.getLines('read').toSorted()).toEqual([
    'fast',
    'interrupted',
    'interrupted',
    'slow',
  ]);
});

it('lets a write finish when asked to stop, and goes on at the next start', async () => {
  const server = await fixture.site.start();
  fixture.breakpoints.set('first');
  const task = await submitJob(
    server,
    createJob([createAppendStep('first'), createAppendStep('second')]),
  );
  await pollValue(fixture.breakpoints.getHits).toEqual(['first']);
  const stopped = server.stop();
  await pollValue(server.output).toContain('Letting the calls under way finish');
  fixture.breakpoints.releaseAll();
  expect(await stopped).toBe(0);
  expect(fixture.getLines('append')).toEqual(['first']);

  await server.restart();
  expect((await waitForTaskEnd(server, task)).status).toBe('succeeded');
  expect(fixture.getLines('append')).toEqual(['first', 'second']);
});

it('does not resume a run that was cancelled, is overdue or keeps being interrupted', async () => {
  const server = await fixture.site.start();
  const lines = ['cancelled', 'overdue', 'crashing'];
  fixture.breakpoints.set(...lines);
  const tasks = await Promise.all(
    lines.map((line) =>
      submitJob(server, createJob([createReadStep(line), createAppendStep(line)])),
    ),
  );
  const [cancelled, overdue, crashing] = tasks.map(({ id }) => id);
  await pollValue(fixture.breakpoints.getHits).toHaveLength(3);
  await server.kill();
  await fixture.runQuery(
    'update runs set started_at = started_at - 7 * 3600000 where id = $1',
    overdue,
  );
  await fixture.runQuery('update runs set takeovers = 5 where id = $1', crashing);

  await server.restart();
  await server.client.cancelTask(cancelled!);
  await skipHeartbeatTimeout();
  expect(await Promise.all(tasks.map((task) => waitForTaskEnd(server, task)))).toMatchObject([
    { status: 'cancelled' },
    { status: 'failed', error: expect.stringContaining('6 hours') },
    { status: 'failed', error: expect.stringContaining('interrupted too often') },
  ]);
  expect(fixture.upstream.toolCalls).toHaveLength(3);
});
