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

function readEventBatches(db: Database, id: string, afterSeq: number) {
  return db
    .select()
    .from(runEvents)
    .where(and(eq(runEvents.runId, id), gt(runEvents.lastSeq, afterSeq)))
    .orderBy(runEvents.lastSeq);
}

/** Events that were stored together. Every reader of a run sees the same batches. */
export type EventBatch = { seq: number; event: TranscriptEvent }[];

export interface RunUpdate {
  run: RunProgress;
  batches: EventBatch[];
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
  const rows = run.lastSeq > afterSeq ? await readEventBatches(db, id, afterSeq) : [];
  const batches = rows.map(({ lastSeq, events }) => {
    const firstSeq = lastSeq - events.length + 1;
    return events
      .map((event, index) => ({ seq: firstSeq + index, event: omitProviderState(event) }))
      .filter(({ seq }) => seq > afterSeq);
  });
  return { run, batches };
}

export function emptyReply({ id, startedAt }: Pick<Run, 'id' | 'startedAt'>): Message {
  return createMessage({ id, ownerId: id, role: 'assistant', createdAt: startedAt });
}

export async function readReply(db: Database, run: Run): Promise<Message> {
  const rows = await readEventBatches(db, run.id, 0);
  return rows.flatMap(({ events }) => events).reduce(applyEvent, emptyReply(run));
}

export async function delegatedIds(db: Database, parentIds: string[]): Promise<string[]> {
  const children = await db
    .select({ id: runs.id })
    .from(runs)
    .where(inArray(runs.parentId, parentIds));
  return children.map(({ id }) => id);
}
