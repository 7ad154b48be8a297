import { randomUUID } from 'node:crypto';

import type { JobDefinition } from '@consort/engine/jobs';
import { isCall } from '@consort/engine/transcript';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';

import { startCompanionStandIn } from '../../../dev/stand-ins/companion';
import { TEST_MODELS } from '../../../dev/stand-ins/provider';
import { TEST_KEY } from '../../../dev/test-logins';
import { pollValue } from '../../support/poll';
import type { RealServer } from '../../support/real-server';
import {
  addClerkAgent,
  CLERK_AGENT,
  createAppendStep,
  createAgentStep,
  createRunFixture,
  waitForTaskEnd,
  createJob,
  createToolStep,
  createReadStep,
  foldReply,
  submitJob,
  type RunFixture,
} from '../../support/run-fixture';
import { createStdioEntry } from '../../support/tool-servers';

let fixture: RunFixture;
let server: RealServer;
let clerk: string;

beforeAll(async () => {
  fixture = await createRunFixture();
  await fixture.addMcpServers({ flooding: createStdioEntry(), crashing: createStdioEntry() });
  server = await fixture.site.start({
    CONSORT_MAX_RUNS: '2',
    MISTRAL_API_KEY: 'revoked-key',
    MISTRAL_BASE_URL: fixture.provider.baseUrlOf('mistral'),
  });
  clerk = await addClerkAgent(server);
});
afterEach(() => fixture.reset());
afterAll(() => fixture.close());

const runJob = async (job: JobDefinition) => waitForTaskEnd(server, await submitJob(server, job));

/** The tables, DBOS's among them, in which a text is found. */
async function findTablesContaining(text: string) {
  const rows = await fixture.runQuery(
    `select table_name from information_schema.tables
     where case when table_schema in ('public', 'dbos') then
       query_to_xml(format('select t::text from %I.%I t', table_schema, table_name), false, false, '')::text like $1 end`,
    `%${text}%`,
  );
  return rows.map((row) => row.table_name);
}

it('lists the models of the providers that accept its key', async () => {
  const models = await server.client.models();
  expect(new Set(models.map(({ provider }) => provider))).toEqual(new Set(['groq']));
  expect(models.map(({ modelId }) => modelId)).toContain(TEST_MODELS.groq);
});

describe('a run', () => {
  it('fills its placeholders, reads its notes and is offered only its own targets', async () => {
    const job = createJob(
      [createAppendStep('{{who}} since {{last_success}}', { copies: '{{n}}' })],
      {
        inputs: [{ name: 'who' }, { name: 'n', defaultValue: '2' }],
      },
    );
    const notes = [{ id: 'note', title: 'Rates', body: 'Tea is 4.' }];
    const given = {
      inputs: { who: 'A "nul" \u0000' },
      timeZone: 'Asia/Tokyo',
      lastSuccessAt: 0,
      notes,
    };
    const submitted = await submitJob(server, job, given);
    const task = await waitForTaskEnd(server, submitted);

    const args = { line: 'A "nul" \u0000 since 1970-01-01T00:00:00Z', copies: 2 };
    expect(submitted.ran).toMatchObject({ job: { steps: [{ args }] }, notes });
    expect(fixture.upstream.toolCalls).toMatchObject([{ tool: 'append', args }]);
    expect(task).toMatchObject({
      status: 'succeeded',
      resultText: expect.stringContaining(args.line),
      error: null,
    });
    expect(task.events.map(({ seq }) => seq)).toEqual(task.events.map((_, index) => index + 1));
    expect((await server.client.task(task.id, 3)).events).toEqual(task.events.slice(3));
    expect(fixture.provider.requests[0]).toMatchObject({
      system: expect.stringContaining('time zone Asia/Tokyo'),
      tools: [{ name: 'append' }],
      messages: [{ text: expect.stringContaining('Tea is 4.') }],
    });
  });

  it('starts once, however often its id is sent', async () => {
    const id = randomUUID();
    const send = () => server.client.submitTask(id, { job: createJob([createAppendStep('once')]) });
    await Promise.all([send(), send(), send()]);
    await waitForTaskEnd(server, { id });
    expect((await send()).status).toBe('succeeded');
    expect(fixture.getLines('append')).toEqual(['once']);
  });

  it('shows a remote agent in a sub-thread', async () => {
    const { id } = await server.client.addAgent({
      url: `${fixture.upstream.url}/a2a/trip-planner`,
      token: fixture.upstream.token,
    });
    const task = await runJob(createJob([createAgentStep(id, 'Plan Porto')]));
    expect(task.status).toBe('succeeded');
    expect(
      foldReply(task)
        .steps.find(isCall)
        ?.thread?.messages.flatMap(({ steps }) => steps),
    ).toContainEqual(expect.objectContaining({ name: 'search_places', status: 'ok' }));
  });

  it("fills {{last_success}} from the server's own runs when the request's value is stale", async () => {
    const job = createJob([createAppendStep('{{last_success}}')]);
    const overrides = { jobId: 'stale', lastSuccessAt: 0 };
    const first = await waitForTaskEnd(server, await submitJob(server, job, overrides));
    await waitForTaskEnd(server, await submitJob(server, job, overrides));
    expect(fixture.getLines('append').map(Date.parse)).toEqual([
      0,
      Math.floor(first.startedAt / 1000) * 1000,
    ]);
  });

  it("sends the app none of the provider's opaque state", async () => {
    const { rounds } = foldReply(await runJob(createJob([createReadStep('x')])));
    expect(rounds.map(({ state }) => state)).toEqual([undefined, undefined]);
  });

  it('keeps the context of a hosted agent between steps', async () => {
    fixture.provider.script(({ system }) =>
      system.includes(CLERK_AGENT.instructions) ? 'Noted.' : undefined,
    );
    await runJob(createJob([createAgentStep(clerk, 'First'), createAgentStep(clerk, 'Second')]));
    expect(fixture.provider.requests.at(-2)!.messages.map(({ text }) => text)).toEqual([
      'First',
      'Noted.',
      'Second',
    ]);
  });

  it('fails at the round limit', async () => {
    const steps = Array.from({ length: 12 }, (_, index) => createReadStep(`line-${index}`));
    expect(await runJob(createJob(steps))).toMatchObject({
      status: 'failed',
      error: expect.stringContaining('round limit'),
    });
    expect(fixture.provider.requests).toHaveLength(12);
  });

  it('waits out a rate limit', async () => {
    fixture.provider.script({ httpError: { status: 429, retryAfterSeconds: 1 } }, 'Balanced.');
    expect(await runJob(createJob([]))).toMatchObject({
      status: 'succeeded',
      resultText: 'Balanced.',
    });
  });

  it("fails with the provider's words, and keeps its text", async () => {
    fixture.provider.script({ text: 'First point:', error: 'capacity reached' });
    expect(await runJob(createJob([]))).toMatchObject({
      status: 'failed',
      resultText: 'First point:',
      error: expect.stringContaining('capacity reached'),
    });
    expect(fixture.provider.requests).toHaveLength(1);
  });

  it('fails with a sentence when the provider gives no cause', async () => {
    fixture.provider.script({ text: 'Half', end: 'drop' });
    expect((await runJob(createJob([]))).error).toBe("The provider's answer broke off.");
  });

  it('fails when the model runs none of the plan', async () => {
    fixture.provider.script('Nothing to do.');
    expect(await runJob(createJob([createReadStep('x')]))).toMatchObject({
      status: 'failed',
      resultText: 'Nothing to do.',
    });
  });
});

describe('a run with a faulty tool', () => {
  it('stores only a sample of 5,000 progress notifications', async () => {
    const task = await runJob(
      createJob([createToolStep('flooding/report_progress', { total: 5000 })]),
    );
    expect(task.status).toBe('succeeded');
    expect(task.events.length).toBeLessThan(100);
  });

  it('stores a 2 MB result whole and sends the model only its start', async () => {
    fixture.provider.script({ calls: [{ tool: 'return_megabytes', args: { count: 2 } }] }, 'Done.');
    const task = await runJob(
      createJob([createToolStep('flooding/return_megabytes', { count: 2 })]),
    );
    expect(foldReply(task).steps.find(isCall)).toHaveProperty('output.0.text.length', 2 * 2 ** 20);
    expect(JSON.stringify(fixture.provider.requests[1]!.body).length).toBeLessThan(40_000);
  });

  it('reports an unknown outcome when the tool server crashes in a call', async () => {
    const task = await runJob(createJob([createToolStep('crashing/exit')]));
    expect(task.status).toBe('failed');
    expect(foldReply(task).steps.filter(isCall)).toMatchObject([{ failure: 'outcome_unknown' }]);
  });
});

describe('before anything is billed', () => {
  it.each<[string, JobDefinition, object?]>([
    ['OPENAI_API_KEY', createJob([], { provider: 'openai' })],
    ["mistral refuses the server's key", createJob([], { provider: 'mistral' })],
    ['The model old is not among', createJob([], { modelId: 'old' })],
    [
      'ledger/erase, which is not on this server',
      createJob([{ ...createReadStep('x'), targetId: 'ledger/erase' }]),
    ],
    ['nobody, which is not on this server', createJob([createAgentStep('nobody', 'Hello')])],
    [
      'Step 2 has a wrong argument: copies',
      createJob([createReadStep('x'), createReadStep('x', { copies: 'two' })]),
    ],
    ['{{twon}}', createJob([createReadStep('{{twon}}')])],
    [
      '"town" needs a value',
      createJob([createReadStep('{{town}}')], { inputs: [{ name: 'town' }] }),
    ],
    ['at most 100 steps', createJob(Array(5000).fill(createReadStep('x')))],
    ['no time zone', createJob([]), { timeZone: 'Mars/Olympus' }],
    ['lastSuccessAt', createJob([]), { lastSuccessAt: 1e20 }],
  ])('a job is refused with "%s"', async (cause, job, overrides) => {
    await expect(submitJob(server, job, { ...overrides, jobId: 'refused' })).rejects.toThrow(cause);
    expect((await server.client.tasks({ jobId: 'refused' })).tasks).toEqual([]);
    expect(fixture.provider.requests).toEqual([]);
  });

  it('a job is refused if its hosted agent has no model key', async () => {
    const model = { provider: 'openai', modelId: 'gpt-5' };
    const { id } = await server.client.addAgent({ ...CLERK_AGENT, model });
    await expect(runJob(createJob([createAgentStep(id, 'Hello')]))).rejects.toThrow(
      'OPENAI_API_KEY',
    );
    expect(fixture.provider.requests).toEqual([]);
  });

  it('a job is refused if its remote agent is unreachable', async () => {
    const remote = await startCompanionStandIn();
    const { id } = await server.client
      .addAgent({ url: `${remote.url}/a2a/trip-planner`, token: remote.token })
      .finally(remote.close);
    await expect(runJob(createJob([createAgentStep(id, 'Hello')]))).rejects.toThrow(
      `${id} cannot be used now: It cannot be reached.`,
    );
    expect(fixture.provider.requests).toEqual([]);
  });
});

it('queues runs past its limit, but not the delegations of those that are running', async () => {
  fixture.breakpoints.set('one', 'two');
  const tasks = [];
  for (const line of ['one', 'two', 'three', 'never'])
    tasks.push(
      await submitJob(server, createJob([createReadStep(line), createAgentStep(clerk, line)])),
    );
  expect(tasks.map(({ status }) => status)).toEqual(['running', 'running', 'queued', 'queued']);

  await server.client.cancelTask(tasks[3]!.id);
  await pollValue(fixture.breakpoints.getHits).toHaveLength(2);
  fixture.breakpoints.releaseAll();
  const finished = await Promise.all(tasks.map((task) => waitForTaskEnd(server, task)));
  expect(finished.map(({ status }) => status)).toEqual([
    'succeeded',
    'succeeded',
    'succeeded',
    'cancelled',
  ]);
  expect(foldReply(finished[3]!).status).toBe('cancelled');
  expect(fixture.getLines('read')).not.toContain('never');
});

it('cancels a run, its agent and their tool call from another replica', async () => {
  fixture.breakpoints.set('slow');
  const submitted = await submitJob(
    server,
    createJob([createAgentStep(clerk, 'slow'), createAppendStep('after')]),
  );
  await pollValue(fixture.breakpoints.getHits).toEqual(['slow']);
  const other = await fixture.site.start();
  await other.client.cancelTask(submitted.id);

  const task = await other.client.task(submitted.id);
  expect(task.status).toBe('cancelled');
  expect(foldReply(task).steps.filter(isCall)).toMatchObject([{ failure: 'stopped' }]);
  await pollValue(() => fixture.upstream.toolCalls).toMatchObject([
    { args: { line: 'slow' }, cancelled: true },
  ]);
  await pollValue(async () => (await other.client.agent(clerk)).status).toBe('online');
  await other.stop();
});

it('cancels a delegation whose parent ended without cancelling it', async () => {
  fixture.breakpoints.set('orphan');
  const { id } = await submitJob(server, createJob([createAgentStep(clerk, 'orphan')]));
  await pollValue(fixture.breakpoints.getHits).toEqual(['orphan']);
  // The state that a replica leaves if it crashes between the two cancellations.
  await fixture.runQuery(
    "update runs set status = 'cancelled', ended_at = started_at, writer = null where id = $1",
    id,
  );
  await pollValue(() => fixture.upstream.toolCalls).toMatchObject([
    { args: { line: 'orphan' }, cancelled: true },
  ]);
});

it("cancels an uninstalled agent's run and fails the job that delegated to it", async () => {
  const agentId = await addClerkAgent(server);
  fixture.breakpoints.set('uninstalled');
  const task = await submitJob(server, createJob([createAgentStep(agentId, 'uninstalled')]));
  await pollValue(fixture.breakpoints.getHits).toEqual(['uninstalled']);
  await server.client.removeAgent(agentId);
  await pollValue(() => fixture.upstream.toolCalls).toMatchObject([{ cancelled: true }]);
  expect((await waitForTaskEnd(server, task)).error).toBe('A planned step failed.');
});

it("pages through a job's runs, newest first", async () => {
  await fixture.runQuery(
    `insert into runs (id, name, work, status, job_id, started_at, ended_at)
     select gen_random_uuid(), 'Old', '{}', 'succeeded', 'paged', $1::bigint + n / 3, $1 from generate_series(0, 149) n`,
    Date.now(),
  );
  const first = await server.client.tasks({ jobId: 'paged' });
  const second = await server.client.tasks({ jobId: 'paged', cursor: first.next! });
  const all = [...first.tasks, ...second.tasks];
  expect([first.tasks.length, second.next, new Set(all.map(({ id }) => id)).size]).toEqual([
    100,
    null,
    150,
  ]);
  expect(all).toEqual(all.toSorted((a, b) => b.startedAt - a.startedAt));
  expect(
    (await server.client.tasks({ jobId: 'paged', since: all[0]!.startedAt })).tasks,
  ).toHaveLength(3);
  await expect(server.client.tasks({ cursor: 'next' })).rejects.toMatchObject({ code: 'invalid' });
});

it('stores and logs no key, logs no text, and deletes every copy of a run', async () => {
  const { id } = await runJob(createJob([createAgentStep(clerk, 'the-private-word')]));
  expect(await findTablesContaining('the-private-word')).toContain('run_events');
  expect(await findTablesContaining(TEST_KEY)).toEqual([]);

  await server.client.removeTask(id);
  expect(await findTablesContaining('the-private-word')).toEqual([]);
  await expect(server.client.task(id)).rejects.toMatchObject({ code: 'not_found' });
  expect(server.output()).not.toMatch(new RegExp(`the-private-word|${TEST_KEY}|"level":"error"`));
});
