import type { AgentContext, Target } from '../participants';
import type { ChatOptions, Provider } from '../providers';
import type { Attachment, Message, Step, TranscriptEvent } from '../transcript';

export interface JournalEntry {
  /** The same on every replay of a reply, and unique within it. */
  key: string;
  kind: 'model' | 'call';
}

/** Where the loop's caller makes its work durable. */
export interface Journal {
  /**
   * Runs `work` and gives back its events, or gives back those of an earlier finished try without
   * running it. `begunBefore` tells the work that an earlier try began and never finished.
   * The calls of one round are handed over in call order, in one tick, unless one awaits approval.
   */
  record(
    entry: JournalEntry,
    work: (attempt: { begunBefore: boolean }) => Promise<TranscriptEvent[]>,
  ): Promise<TranscriptEvent[]>;
}

/** All that the loop needs to write one reply. */
export interface Turn {
  provider: Provider;
  options: Omit<ChatOptions, 'forbidCalls'>;
  /** The chat's, job's or agent's own system text. */
  instructions?: string;
  /** Oldest first, ending with the user's message. */
  history: Message[];
  /** A new message, or an ended one to resume or continue. Finished steps are never run again. */
  reply: Message;
  targets: Target[];
  /** By target id, as they stood before this reply. */
  agentContexts?: Record<string, AgentContext>;
  readAttachment?(attachment: Attachment): Promise<Uint8Array>;
  /** Asks the user about a step whose target needs approval. Without it, such a call is denied. */
  approve?(step: Step, signal: AbortSignal): Promise<boolean>;
  journal: Journal;
  /** Stop. */
  signal: AbortSignal;
  /** Each new event, with the reply that it gives. Events that a journal replays are not told again. */
  onEvent(event: TranscriptEvent, reply: Message): void;
}
