import type { FaultRecord } from '@consort/engine/core';
import type { JobDefinition, RunStatus } from '@consort/engine/jobs';
import type { NoteSnapshot, TranscriptEvent } from '@consort/engine/transcript';
import type { TaskSummary } from '@consort/protocol';
import { isNull } from 'drizzle-orm';
import {
  bigint,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';

export interface JobWork {
  kind: 'job';
  /** With its placeholders filled in. */
  job: JobDefinition;
  notes: NoteSnapshot[];
  timeZone: string;
  /** Why a scheduled job could not start. Its run fails with this, so that the user sees it. */
  refusal?: FaultRecord;
}

export interface AgentWork {
  kind: 'agent';
  messageId: string;
  text: string;
}

/** Milliseconds since the Unix epoch, as in every record of the API. */
export const moment = () => bigint({ mode: 'number' });

// What users and tools wrote is kept as `json`, since `jsonb` and `text` refuse the NUL character.

/** A run of a job, or one turn of a hosted agent. */
export const runs = pgTable(
  'runs',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    work: json().$type<JobWork | AgentWork>().notNull(),
    status: text().$type<RunStatus>().notNull().default('queued'),
    result: json().$type<{ text: string | null; error: string | null }>(),
    startedAt: moment().notNull().$default(Date.now),
    endedAt: moment(),

    jobId: text(),
    trigger: text().$type<TaskSummary['trigger']>().notNull().default('manual'),
    /** Null for a job's run. */
    agentId: text(),
    contextId: text(),
    /** The run that delegated to the agent. */
    parentId: text().references((): AnyPgColumn => runs.id, { onDelete: 'cascade' }),

    /** Only the holder of this token may write to the run. */
    writer: uuid(),
    lastSeq: integer().notNull().default(0),
    /** Journal keys, each stored before its call is made. */
    begunCalls: text().array().notNull().default([]),
    /** When it was last given to DBOS. Null again once a replica that is stopping hands it back. */
    handedAt: timestamp({ withTimezone: true }),
    takeovers: integer().notNull().default(0),
  },
  (run) => [
    index('runs_by_start').on(run.startedAt, run.id),
    index('runs_by_job').on(run.jobId, run.startedAt),
    index('runs_by_context').on(run.agentId, run.contextId, run.startedAt),
    index('runs_by_parent').on(run.parentId),
    index('runs_unfinished').on(run.status, run.startedAt).where(isNull(run.endedAt)),
  ],
);

/** A run's events in batches. `lastSeq` numbers the last one of its batch. */
export const runEvents = pgTable(
  'run_events',
  {
    runId: text()
      .notNull()
      .references(() => runs.id, { onDelete: 'cascade' }),
    lastSeq: integer().notNull(),
    events: json().$type<TranscriptEvent[]>().notNull(),
  },
  (batch) => [primaryKey({ columns: [batch.runId, batch.lastSeq] })],
);

export const heartbeats = pgTable('heartbeats', {
  replicaId: uuid().primaryKey(),
  seenAt: timestamp({ withTimezone: true }).notNull(),
  /** The runs that the replica is working on. */
  runIds: text().array().notNull(),
});

export type Run = typeof runs.$inferSelect;
export type NewRun = typeof runs.$inferInsert;
