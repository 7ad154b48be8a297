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

/** Named one-shot breakpoints that pause a tool call or model request until released. */
function createBreakpoints() {
  const enabledNames = new Set<string>();
  const resumeByName = new Map<string, () => void>();
  return {
    set: (...names: string[]) => names.forEach((name) => enabledNames.add(name)),
    getHits: () => [...resumeByName.keys()],
    async pauseAt(name: string) {
      if (!enabledNames.delete(name)) return;
      await new Promise<void>((resolve) => resumeByName.set(name, resolve));
    },
    release: (name: string) => resumeByName.get(name)!(),
    releaseAll() {
      for (const resume of resumeByName.values()) resume();
      enabledNames.clear();
      resumeByName.clear();
    },
  };
}

/**
 * Creates the dependencies of a real server that runs jobs: a database, the stand-in provider,
 * and an upstream tool server `ledger` with a writing tool (`append`) and a read-only one (`read`).
 * Both tools pause at the breakpoint named by their `line` argument.
 */
export async function createRunFixture(env?: Environment) {
  const breakpoints = createBreakpoints();
  const provider = await startProviderStandIn();
  const upstream = await startCompanionStandIn();
  const tool = {
    inputSchema: {
      type: 'object',
      properties: { line: { type: 'string' }, copies: { type: 'integer' } },
      required: ['line'],
    },
    async handler({ line }: any) {
      await breakpoints.pauseAt(line);
      return `Got ${line}`;
    },
  };
  upstream.addToolServer({
    id: 'ledger',
    tools: [
      { ...tool, name: 'append' },
      { ...tool, name: 'read', annotations: RUNS_UNASKED },
    ],
  });
  const mcpServers = {
    ledger: {
      url: `${upstream.url}/mcp/ledger`,
      headers: { Authorization: `Bearer ${upstream.token}` },
    },
  };
  const site = await createSite({
    env: { GROQ_API_KEY: TEST_KEY, GROQ_BASE_URL: provider.baseUrlOf('groq'), ...env },
    files: { 'mcp.json': { mcpServers } },
  });
  return {
    site,
    provider,
    upstream,
    breakpoints,
    /** Rewrites `mcp.json` with `entries` next to `ledger`. */
    addMcpServers: (entries: object) =>
      site.write({ 'mcp.json': { mcpServers: { ...mcpServers, ...entries } } }),
    /** Returns the `line` argument of each call to `toolName`, in call order. */
    getLines: (toolName: string) =>
      upstream.toolCalls
        .filter(({ tool }) => tool === toolName)
        .map(({ args }) => args.line as string),
    async runQuery(statement: string, ...values: unknown[]) {
      const client = new pg.Client(site.databaseUrl);
      await client.connect();
      return (await client.query(statement, values).finally(() => client.end())).rows;
    },
    reset() {
      breakpoints.releaseAll();
      provider.reset();
      for (const log of [upstream.toolCalls, upstream.delegations, upstream.traffic])
        log.length = 0;
    },
    async close() {
      breakpoints.releaseAll();
      await site.close();
      await Promise.all([provider.close(), upstream.close()]);
    },
  };
}

export type RunFixture = Awaited<ReturnType<typeof createRunFixture>>;

export function createToolStep(targetId: string, args: JsonObject = {}): JobStep {
  return { targetType: 'tool', targetId, args };
}

export const createAppendStep = (line: string, extraArgs?: JsonObject) =>
  createToolStep('ledger/append', { line, ...extraArgs });

export const createReadStep = (line: string, extraArgs?: JsonObject) =>
  createToolStep('ledger/read', { line, ...extraArgs });

export function createAgentStep(targetId: string, message: string): JobStep {
  return { targetType: 'agent', targetId, args: { message } };
}

export function createJob(steps: JobStep[], overrides?: Partial<JobDefinition>): JobDefinition {
  return {
    name: 'Bookkeeping',
    provider: 'groq',
    modelId: TEST_MODELS.groq,
    prompt: 'Keep the books.',
    steps,
    ...overrides,
  };
}

export const CLERK_AGENT = {
  name: 'Clerk',
  description: 'Keeps the ledger.',
  instructions: 'You are the clerk.',
  tools: ['ledger/append'],
};

/** Adds `CLERK_AGENT` as a custom agent and returns its id. */
export async function addClerkAgent({ client }: RealServer) {
  return (await client.addAgent(CLERK_AGENT)).id;
}

export const submitJob = (
  { client }: RealServer,
  job: JobDefinition,
  overrides?: Partial<TaskRequest>,
) => client.submitTask(randomUUID(), { job, ...overrides });

/** Polls for new events as the app does, and returns the ended task with all of them. */
export async function waitForTaskEnd(
  { client }: RealServer,
  { id }: { id: string },
  intervalMs = 100,
): Promise<Task> {
  const events: Task['events'] = [];
  for (;;) {
    const task = await client.task(id, events.at(-1)?.seq);
    events.push(...task.events);
    if (task.endedAt !== null) return { ...task, events };
    await sleep(intervalMs);
  }
}

export function foldReply({ id, startedAt, events }: Task) {
  const { reply } = runMessages({ prompt: '' }, { runId: id, startedAt, notes: [] });
  return events.reduce((folded, { event }) => applyEvent(folded, event), reply);
}
