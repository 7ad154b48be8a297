import { applyEvent, pushMerged, type Message, type TranscriptEvent } from '../transcript';
import type { Journal, JournalEntry, Turn } from './turn';

export type Emit = (event: TranscriptEvent) => void;

/** Keeps nothing, for a reply that need not outlive its process. */
export const directJournal: Journal = { record: (_entry, work) => work({ begunBefore: false }) };

/** Holds a reply while it is written: folds each event, tells the caller, and fills the journal. */
export class ReplyWriter {
  reply: Message;
  ended = false;
  /** Thrown by the caller's `onEvent`, and held back so that no model or tool is blamed for it. */
  private listenerFailure?: { error: unknown };
  /** A reply that is taken up again must not meet the records of its earlier tries. */
  private readonly keySuffix: string;

  constructor(private readonly turn: Turn) {
    this.reply = turn.reply;
    this.keySuffix = turn.reply.endedAt === undefined ? '' : `-after-${turn.reply.endedAt}`;
  }

  tell(event: TranscriptEvent): void {
    this.fold(event);
    try {
      this.turn.onEvent(event, this.reply);
    } catch (error) {
      this.listenerFailure ??= { error };
    }
  }

  /** Whatever the work emits after it has settled is dropped. */
  async record(
    kind: JournalEntry['kind'],
    index: number,
    work: (emit: Emit, begunBefore: boolean) => Promise<void>,
  ): Promise<void> {
    let ran = false;
    const key = `${kind}-${index}${this.keySuffix}`;
    const recorded = await this.turn.journal.record({ key, kind }, async ({ begunBefore }) => {
      const events: TranscriptEvent[] = [];
      let open = true;
      ran = true;
      await work((event) => {
        if (!open) return;
        if (event.type !== 'step-progress') pushMerged(events, event);
        this.tell(event);
      }, begunBefore);
      open = false;
      return events;
    });
    if (!ran) for (const event of recorded) this.fold(event);
    if (this.listenerFailure) throw this.listenerFailure.error;
  }

  private fold(event: TranscriptEvent): void {
    this.reply = applyEvent(this.reply, event);
    this.ended = event.type === 'end';
  }
}
