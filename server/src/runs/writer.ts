import { randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';

import { pushMerged, type TranscriptEvent } from '@consort/engine/transcript';
import { and, eq, isNull, sql } from 'drizzle-orm';

import type { Ending } from './ending';
import type { Replica } from './replica';
import { runEvents, runs, type Run } from './tables';
import { throughOutage } from './through-outage';

/** An agent's events are watched as they come. A job's are polled every 3 s. */
const BATCH_MS = { agent: 80, job: 1000 };

interface Change {
  begunCall?: string;
  ending?: Ending;
}

/**
 * The one who may write to a run. Claiming a run shuts its earlier writer out, so a replica that
 * wakes after a takeover or a cancel can neither store an event nor begin a call.
 */
export class RunWriter {
  private readonly hold = new AbortController();
  /** Aborts once this writer no longer holds the run. */
  readonly signal = this.hold.signal;
  private batch: TranscriptEvent[] = [];
  private lastSeq: number;
  private timer?: NodeJS.Timeout;
  private stored = Promise.resolve();

  private constructor(
    private readonly replica: Replica,
    readonly run: Run,
    readonly token: string,
  ) {
    this.lastSeq = run.lastSeq;
    // Every call of a round listens.
    setMaxListeners(0, this.signal);
  }

  /** Undefined when the run has ended or is gone. */
  static async claim(replica: Replica, id: string): Promise<RunWriter | undefined> {
    const token = randomUUID();
    const [run] = await replica.db
      .update(runs)
      .set({ writer: token })
      .where(and(eq(runs.id, id), isNull(runs.endedAt)))
      .returning();
    return run && new RunWriter(replica, run, token);
  }

  add(event: TranscriptEvent): void {
    if (this.signal.aborted) return;
    if (event.type === 'step-progress') {
      this.batch = this.batch.filter(
        (earlier) => earlier.type !== event.type || earlier.stepId !== event.stepId,
      );
    }
    pushMerged(this.batch, event);
    this.timer ??= setTimeout(() => void this.flush(), BATCH_MS[this.run.work.kind]);
  }

  /** Resolves when all that was added is stored, or with `signal` aborted if it never will be. */
  flush(change: Change = {}): Promise<void> {
    this.stored = this.stored
      .then(() => this.store(change))
      .catch((err: unknown) => {
        if (!this.signal.aborted)
          this.replica.log.error({ err, runId: this.run.id }, 'A run could not be stored');
        this.release();
      });
    return this.stored;
  }

  release(): void {
    clearTimeout(this.timer);
    this.hold.abort();
  }

  /** One statement, so that a replica that freezes holds no lock, and one that is safe to repeat. */
  private async store({ begunCall, ending }: Change): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    const events = this.batch.splice(0);
    if (this.signal.aborted || (events.length === 0 && !begunCall && !ending)) return;
    const { db, changes } = this.replica;
    const lastSeq = (this.lastSeq += events.length);
    const update = db
      .update(runs)
      .set({
        lastSeq: sql`greatest(${runs.lastSeq}, ${lastSeq})`,
        ...(begunCall && { begunCalls: sql`array_append(${runs.begunCalls}, ${begunCall})` }),
        ...ending,
      })
      .where(and(eq(runs.id, this.run.id), eq(runs.writer, this.token)))
      .returning({ id: runs.id });
    const statement = sql`
      with held as ${update},
      batch as (
        insert into ${runEvents} (run_id, last_seq, events)
        select id, ${lastSeq}, ${JSON.stringify(events)} from held where ${events.length > 0}
        on conflict do nothing
      )
      select from held`;
    const { rowCount } = await throughOutage(() => db.execute(statement), this.signal);
    if (rowCount) changes.emit(this.run.id);
    else this.release();
  }
}
