import { randomUUID } from 'node:crypto';

import type { JobDefinition } from '@consort/engine/jobs';
import { isCall } from '@consort/engine/transcript';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';

import { TEST_MODELS } from '../../../dev/stand-ins/provider';
import { TEST_KEY } from '../../../dev/test-logins';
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

let shop: Workshop;
let server: RealServer;
let clerk: string;

beforeAll(async () => {
  shop = await createWorkshop();
  server = await shop.site.start({
    CONSORT_MAX_RUNS: '2',
    MISTRAL_API_KEY: 'revoked-key',
    MISTRAL_BASE_URL: shop.provider.baseUrlOf('mistral'),
  });
  clerk = await addClerk(server);
});
afterEach(() => shop.reset());
afterAll(() => shop.close());

const run = async (job: JobDefinition) => ended(server, await submit(server, job));

/** The tables, DBOS's among them, in which a text is found. */
async function tablesHolding(text: string) {
  const rows = await shop.query(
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
    const job = jobWith([append('{{who}} since {{last_success}}', { copies: '{{n}}' })], {
      inputs: [{ name: 'who' }, { name: 'n', defaultValue: '2' }],
    });
    const notes = [{ id: 'note', title: 'Rates', body: 'Tea is 4.' }];
    const given = {
      inputs: { who: 'A "nul" \u0000' },
      timeZone: 'Asia/Tokyo',
      lastSuccessAt: 0,
      notes,
    };
    const submitted = await submit(server, job, given);
    const task = await ended(server, submitted);

    const args = { line: 'A "nul" \u0000 since 1970-01-01T00:00:00Z', copies: 2 };
    expect(submitted.ran).toMatchObject({ job: { steps: [{ args }] }, notes });
    expect(shop.outside.toolCalls).toMatchObject([{ tool: 'append', args }]);
    expect(task).toMatchObject({
      status: 'succeeded',
      resultText: expect.stringContaining(args.line),
      error: null,
    });
    expect(task.events.map(({ seq }) => seq)).toEqual(task.events.map((_, index) => index + 1));
    expect((await server.client.task(task.id, 3)).events).toEqual(task.events.slice(3));
    expect(shop.provider.requests[0]).toMatchObject({
      system: expect.stringContaining('time zone Asia/Tokyo'),
      tools: [{ name: 'append' }],
      messages: [{ text: expect.stringContaining('Tea is 4.') }],
    });
  });

  it('starts once, however often its id is sent', async () => {
    const id = randomUUID();
    const send = () => server.client.submitTask(id, { job: jobWith([append('once')]) });
    await Promise.all([send(), send(), send()]);
    await ended(server, { id });
    expect((await send()).status).toBe('succeeded');
    expect(shop.linesOf('append')).toEqual(['once']);
  });

  it('shows a remote agent in a sub-thread', async () => {
    const { id } = await server.client.addAgent({
      url: `${shop.outside.url}/a2a/trip-planner`,
      token: shop.outside.token,
    });
    const task = await run(jobWith([ask(id, 'Plan Porto')]));
    expect(task.status).toBe('succeeded');
    expect(
      replyOf(task)
        .steps.find(isCall)
        ?.thread?.messages.flatMap(({ steps }) => steps),
    ).toContainEqual(expect.objectContaining({ name: 'search_places', status: 'ok' }));
  });

  it('waits out a rate limit', async () => {
    shop.provider.script({ httpError: { status: 429, retryAfterSeconds: 1 } }, 'Balanced.');
    expect(await run(jobWith([]))).toMatchObject({ status: 'succeeded', resultText: 'Balanced.' });
  });

  it("fails with the provider's words, and keeps its text", async () => {
    shop.provider.script({ text: 'First point:', error: 'capacity reached' });
    expect(await run(jobWith([]))).toMatchObject({
      status: 'failed',
      resultText: 'First point:',
      error: expect.stringContaining('capacity reached'),
    });
    expect(shop.provider.requests).toHaveLength(1);
  });

  it('fails when the model runs none of the plan', async () => {
    shop.provider.script('Nothing to do.');
    expect(await run(jobWith([look('x')]))).toMatchObject({
      status: 'failed',
      resultText: 'Nothing to do.',
    });
  });
});

describe('before anything is billed', () => {
  it.each<[string, JobDefinition, object?]>([
    ['OPENAI_API_KEY', jobWith([], { provider: 'openai' })],
    ["mistral refuses the server's key", jobWith([], { provider: 'mistral' })],
    ['The model old is not among', jobWith([], { modelId: 'old' })],
    [
      'ledger/erase, which is not on this server',
      jobWith([{ ...look('x'), targetId: 'ledger/erase' }]),
    ],
    ['nobody, which is not on this server', jobWith([ask('nobody', 'Hello')])],
    ['Step 2 has a wrong argument: copies', jobWith([look('x'), look('x', { copies: 'two' })])],
    ['{{twon}}', jobWith([look('{{twon}}')])],
    ['"town" needs a value', jobWith([look('{{town}}')], { inputs: [{ name: 'town' }] })],
    ['at most 100 steps', jobWith(Array(5000).fill(look('x')))],
    ['no time zone', jobWith([]), { timeZone: 'Mars/Olympus' }],
    ['lastSuccessAt', jobWith([]), { lastSuccessAt: 1e20 }],
  ])('a job is refused with "%s"', async (cause, job, more) => {
    await expect(submit(server, job, { ...more, jobId: 'refused' })).rejects.toThrow(cause);
    expect((await server.client.tasks({ jobId: 'refused' })).tasks).toEqual([]);
    expect(shop.provider.requests).toEqual([]);
  });
});

it('queues runs past its limit, but not the delegations of those that are running', async () => {
  shop.stops.arm('one', 'two');
  const tasks = [];
  for (const line of ['one', 'two', 'three', 'never'])
    tasks.push(await submit(server, jobWith([look(line), ask(clerk, line)])));
  expect(tasks.map(({ status }) => status)).toEqual(['running', 'running', 'queued', 'queued']);

  await server.client.cancelTask(tasks[3]!.id);
  await soon(shop.stops.reached).toHaveLength(2);
  shop.stops.release();
  const finished = await Promise.all(tasks.map((task) => ended(server, task)));
  expect(finished.map(({ status }) => status)).toEqual([
    'succeeded',
    'succeeded',
    'succeeded',
    'cancelled',
  ]);
  expect(replyOf(finished[3]!).status).toBe('cancelled');
  expect(shop.linesOf('look')).not.toContain('never');
});

it('cancels a run, its agent and their tool call from another replica', async () => {
  shop.stops.arm('slow');
  const submitted = await submit(server, jobWith([ask(clerk, 'slow'), append('after')]));
  await soon(shop.stops.reached).toEqual(['slow']);
  const other = await shop.site.start();
  await other.client.cancelTask(submitted.id);

  const task = await other.client.task(submitted.id);
  expect(task.status).toBe('cancelled');
  expect(replyOf(task).steps.filter(isCall)).toMatchObject([{ failure: 'stopped' }]);
  await soon(() => shop.outside.toolCalls).toMatchObject([
    { args: { line: 'slow' }, cancelled: true },
  ]);
  await soon(async () => (await other.client.agent(clerk)).status).toBe('online');
  await other.stop();
});

it("pages through a job's runs, newest first", async () => {
  await shop.query(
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
  const { id } = await run(jobWith([ask(clerk, 'the-private-word')]));
  expect(await tablesHolding('the-private-word')).toContain('run_events');
  expect(await tablesHolding(TEST_KEY)).toEqual([]);

  await server.client.removeTask(id);
  expect(await tablesHolding('the-private-word')).toEqual([]);
  await expect(server.client.task(id)).rejects.toMatchObject({ code: 'not_found' });
  expect(server.output()).not.toMatch(new RegExp(`the-private-word|${TEST_KEY}|"level":"error"`));
});
