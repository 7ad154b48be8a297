import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { JsonObject } from '@consort/engine/core';
import { runMessages, type JobDefinition, type JobStep } from '@consort/engine/jobs';
import { applyEvent } from '@consort/engine/transcript';
import type { Task, TaskRequest } from '@consort/protocol';
import pg from 'pg';

import { RUNS_UNASKED, startCompanionStandIn } from '../../dev/stand-ins/companion';
import { startProviderStandIn, TEST_MODELS } from '../../dev/stand-ins/provider';
import { TEST_KEY } from '../../dev/test-logins';
import { createSite, type RealServer } from './real-server';
import type { Environment } from './server-process';

/** Named places where a tool or the model waits, the first time that it gets there. */
function createStops() {
  const armed = new Set<string>();
  const waiting = new Map<string, () => void>();
  return {
    arm: (...names: string[]) => names.forEach((name) => armed.add(name)),
    reached: () => [...waiting.keys()],
    pass: async (name: string) => {
      if (armed.delete(name)) await new Promise<void>((resolve) => waiting.set(name, resolve));
    },
    release() {
      for (const resume of waiting.values()) resume();
      armed.clear();
      waiting.clear();
    },
  };
}

/**
 * All that real servers need to run jobs: a database, the stand-in model, and a tool server
 * `ledger` whose `append` writes and whose `look` does not. Each call stops at its `line`.
 */
export async function createWorkshop(env?: Environment) {
  const stops = createStops();
  const provider = await startProviderStandIn();
  const outside = await startCompanionStandIn();
  const tool = {
    inputSchema: {
      type: 'object',
      properties: { line: { type: 'string' }, copies: { type: 'integer' } },
      required: ['line'],
    },
    async handler({ line }: any) {
      await stops.pass(line);
      return `Got ${line}`;
    },
  };
  outside.addToolServer({
    id: 'ledger',
    tools: [
      { ...tool, name: 'append' },
      { ...tool, name: 'look', annotations: RUNS_UNASKED },
    ],
  });
  const ledger = {
    url: `${outside.url}/mcp/ledger`,
    headers: { Authorization: `Bearer ${outside.token}` },
  };
  const site = await createSite({
    env: { GROQ_API_KEY: TEST_KEY, GROQ_BASE_URL: provider.baseUrlOf('groq'), ...env },
    files: { 'mcp.json': { mcpServers: { ledger } } },
  });
  return {
    site,
    provider,
    outside,
    stops,
    linesOf: (name: string) =>
      outside.toolCalls.filter(({ tool }) => tool === name).map(({ args }) => args.line as string),
    async query(statement: string, ...values: unknown[]) {
      const client = new pg.Client(site.databaseUrl);
      await client.connect();
      return (await client.query(statement, values).finally(() => client.end())).rows;
    },
    reset() {
      stops.release();
      provider.reset();
      for (const list of [outside.toolCalls, outside.delegations, outside.traffic]) list.length = 0;
    },
    async close() {
      stops.release();
      await site.close();
      await Promise.all([provider.close(), outside.close()]);
    },
  };
}

export type Workshop = Awaited<ReturnType<typeof createWorkshop>>;

const ledgerStep =
  (tool: string) =>
  (line: string, more?: JsonObject): JobStep => ({
    targetType: 'tool',
    targetId: `ledger/${tool}`,
    args: { line, ...more },
  });

export const append = ledgerStep('append');
export const look = ledgerStep('look');

export const ask = (targetId: string, message: string): JobStep => ({
  targetType: 'agent',
  targetId,
  args: { message },
});

export const jobWith = (steps: JobStep[], fields?: Partial<JobDefinition>): JobDefinition => ({
  name: 'Bookkeeping',
  provider: 'groq',
  modelId: TEST_MODELS.groq,
  prompt: 'Keep the books.',
  steps,
  ...fields,
});

export async function addClerk({ client }: RealServer, tools = ['ledger/append']) {
  const clerk = {
    name: 'Clerk',
    description: 'Keeps the ledger.',
    instructions: 'You are the clerk.',
  };
  return (await client.addAgent({ ...clerk, tools })).id;
}

export const submit = ({ client }: RealServer, job: JobDefinition, more?: Partial<TaskRequest>) =>
  client.submitTask(randomUUID(), { job, ...more });

/** Polls as the app does, and gives the ended task with every event that the polls brought. */
export async function ended(
  { client }: RealServer,
  { id }: { id: string },
  pollMs = 100,
): Promise<Task> {
  const events: Task['events'] = [];
  for (;;) {
    const task = await client.task(id, events.at(-1)?.seq);
    events.push(...task.events);
    if (task.endedAt !== null) return { ...task, events };
    await sleep(pollMs);
  }
}

export function replyOf({ id, startedAt, events }: Task) {
  const { reply } = runMessages({ prompt: '' }, { runId: id, startedAt, notes: [] });
  return events.reduce((folded, { event }) => applyEvent(folded, event), reply);
}
