import {
  applyEvent,
  createMessage,
  type Message,
  type TranscriptEvent,
} from '@consort/engine/transcript';
import { and, eq, gt, inArray } from 'drizzle-orm';

import type { Database } from '../database';
import { runEvents, runs, type Run } from './tables';

export const SUMMARY_COLUMNS = {
  id: runs.id,
  jobId: runs.jobId,
  name: runs.name,
  trigger: runs.trigger,
  status: runs.status,
  startedAt: runs.startedAt,
  endedAt: runs.endedAt,
};

const PROGRESS_COLUMNS = {
  ...SUMMARY_COLUMNS,
  agentId: runs.agentId,
  contextId: runs.contextId,
  result: runs.result,
  lastSeq: runs.lastSeq,
};

/** A run without what it was asked, which can be large and is not needed by those who poll. */
export type RunProgress = Pick<Run, keyof typeof PROGRESS_COLUMNS>;

export async function findRun(db: Database, id: string): Promise<Run | undefined> {
  const [run] = await db.select().from(runs).where(eq(runs.id, id));
  return run;
}

async function readEvents(db: Database, id: string, after: number) {
  const batches = await db
    .select()
    .from(runEvents)
    .where(and(eq(runEvents.runId, id), gt(runEvents.lastSeq, after)))
    .orderBy(runEvents.lastSeq);
  return batches
    .flatMap(({ lastSeq, events }) =>
      events.map((event, index) => ({ seq: lastSeq - events.length + 1 + index, event })),
    )
    .filter(({ seq }) => seq > after);
}

export interface RunUpdate {
  run: RunProgress;
  events: { seq: number; event: TranscriptEvent }[];
}

/** Signatures and encrypted reasoning belong to the server's provider key, so no client gets them. */
function omitProviderState(event: TranscriptEvent): TranscriptEvent {
  if (event.type !== 'round-end') return event;
  const { state, ...publicEvent } = event;
  return publicEvent;
}

/** Reads the run before its events after `afterSeq`, so an ended run comes with all of them. */
export async function readRunUpdate(
  db: Database,
  id: string,
  afterSeq: number,
): Promise<RunUpdate | undefined> {
  const [run] = await db.select(PROGRESS_COLUMNS).from(runs).where(eq(runs.id, id));
  if (!run) return undefined;
  const events = run.lastSeq > afterSeq ? await readEvents(db, id, afterSeq) : [];
  return {
    run,
    events: events.map(({ seq, event }) => ({ seq, event: omitProviderState(event) })),
  };
}

export function emptyReply({ id, startedAt }: Pick<Run, 'id' | 'startedAt'>): Message {
  return createMessage({ id, ownerId: id, role: 'assistant', createdAt: startedAt });
}

export async function readReply(db: Database, run: Run): Promise<Message> {
  const events = await readEvents(db, run.id, 0);
  return events.reduce((reply, { event }) => applyEvent(reply, event), emptyReply(run));
}

export async function delegatedIds(db: Database, parentIds: string[]): Promise<string[]> {
  const children = await db
    .select({ id: runs.id })
    .from(runs)
    .where(inArray(runs.parentId, parentIds));
  return children.map(({ id }) => id);
}
