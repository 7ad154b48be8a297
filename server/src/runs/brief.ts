import type { Turn } from '@consort/engine/conductor';
import { Fault } from '@consort/engine/core';
import { jobTurn } from '@consort/engine/jobs';
import type { Target } from '@consort/engine/participants';
import type { ChatOptions } from '@consort/engine/providers';
import { createMessage, type Message } from '@consort/engine/transcript';
import { and, desc, eq, isNotNull } from 'drizzle-orm';

import type { Database } from '../database';
import type { Replica } from './replica';
import { emptyReply, readReply } from './store';
import { runs, type JobWork, type Run } from './tables';
import { findOutline, toolOutline, type TargetOutline } from './targets';

/** How many earlier turns of a context an agent remembers. */
const REMEMBERED_TURNS = 40;

/** What a run takes from its surroundings. It is recorded once, and holds no key. */
export interface Brief {
  model: ChatOptions['model'];
  targets: TargetOutline[];
  /** An agent's own text and its earlier turns. */
  instructions?: string;
  memory: Message[];
}

function requestOf({ id, work, startedAt }: Run): Message {
  const content = work.kind === 'agent' ? work.text : work.job.prompt;
  return createMessage({
    id: `${id}-request`,
    ownerId: id,
    role: 'user',
    content,
    createdAt: startedAt,
  });
}

async function recall(db: Database, agentId: string, contextId: string): Promise<Message[]> {
  const earlier = await db
    .select()
    .from(runs)
    .where(and(eq(runs.agentId, agentId), eq(runs.contextId, contextId), isNotNull(runs.endedAt)))
    .orderBy(desc(runs.startedAt))
    .limit(REMEMBERED_TURNS);
  const turns = earlier.toReversed().map(async (run) => [requestOf(run), await readReply(db, run)]);
  return (await Promise.all(turns)).flat();
}

async function briefAgent({ db, agents, models }: Replica, run: Run): Promise<Brief> {
  const agent = await agents.get(run.agentId ?? '');
  if (agent.kind !== 'hosted') throw new Fault('not_found', 'The agent no longer runs here.');
  return {
    model: await models.choose(agent.model),
    targets: (await agents.targets(agent.id)).map(toolOutline),
    instructions: agent.instructions,
    memory: run.contextId ? await recall(db, agent.id, run.contextId) : [],
  };
}

async function briefJob(replica: Replica, { job, refusal }: JobWork): Promise<Brief> {
  if (refusal) throw new Fault(refusal.code, refusal.detail);
  const kinds = new Map(job.steps.map(({ targetId, targetType }) => [targetId, targetType]));
  return {
    model: await replica.models.describe(job),
    targets: await Promise.all([...kinds].map(([id, kind]) => findOutline(replica, kind, id))),
    memory: [],
  };
}

export function briefOf(replica: Replica, run: Run): Promise<Brief> {
  return run.work.kind === 'job' ? briefJob(replica, run.work) : briefAgent(replica, run);
}

export function turnOf(
  run: Run,
  { instructions, memory }: Brief,
  targets: Target[],
): Pick<Turn, 'instructions' | 'history' | 'reply' | 'targets'> {
  const { id: runId, startedAt, work } = run;
  if (work.kind === 'job') return jobTurn(work.job, { ...work, runId, startedAt, targets });
  return { instructions, history: [...memory, requestOf(run)], reply: emptyReply(run), targets };
}
