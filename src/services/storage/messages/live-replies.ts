import { applyEvent, type Message } from '@consort/engine/transcript';

import { replaceMessage, type SaveOptions } from './edits';
import { forgetOpenTranscripts, hold, withTranscript } from './open-transcript';
import { loadUnsettled, markUnsettled } from './unsettled';

const SAVE_EVERY_MS = 1_000;

/** By owner, the save that its streaming replies are waiting for. */
const waiting = new Map<string, { saveNow(): void; cancel(): void }>();

/** A write that fails is shown and tried again by storage itself. */
const leaveToRetry = () => undefined;

/** Shows a reply's newest state at once, and stores it within a second. */
export function streamMessage(message: Message): void {
  const { ownerId } = message;
  const { transcript, release } = hold(ownerId);
  transcript.unsaved.set(message.id, message);
  transcript.publish();
  if (waiting.has(ownerId)) return release();

  const timer = setTimeout(saveNow, SAVE_EVERY_MS);
  waiting.set(ownerId, { saveNow, cancel });

  function saveNow() {
    for (const newest of transcript.unsaved.values()) replaceMessage(newest).catch(leaveToRetry);
    cancel();
  }
  function cancel() {
    clearTimeout(timer);
    waiting.delete(ownerId);
    release();
  }
}

/** Stores a message's new state now. It does nothing if the message is gone. */
export async function saveMessage(message: Message, options?: SaveOptions): Promise<void> {
  const { transcript, release } = hold(message.ownerId);
  transcript.unsaved.set(message.id, message);
  if (transcript.unsaved.size === 1) waiting.get(message.ownerId)?.cancel();
  await replaceMessage(message, options).finally(release);
}

/** For when the app leaves the screen, after which it may get no more time. */
export function saveStreamingMessages(): void {
  for (const save of [...waiting.values()]) save.saveNow();
}

export function endIfStreaming(message: Message): Message {
  if (message.status !== 'streaming') return message;
  // The app may have been closed for days, so the reply ends when it was last known to be alive.
  const times = message.steps.map((step) => step.endedAt ?? step.startedAt);
  const at = Math.max(message.createdAt, ...times);
  return applyEvent(message, { type: 'end', reason: 'interrupted', at });
}

/** Ends the replies that were being written when the app last ended. */
export async function settleMessages(): Promise<void> {
  for (const save of [...waiting.values()]) save.cancel();
  forgetOpenTranscripts();
  for (const entry of await loadUnsettled()) {
    const message = await withTranscript(entry.ownerId, async (_, pages) => {
      const page = await pages.find(entry.id);
      return page === undefined
        ? undefined
        : pages.messagesOn(page).find(({ id }) => id === entry.id);
    });
    if (message) await replaceMessage(endIfStreaming(message)).catch(leaveToRetry);
    else markUnsettled(entry, false);
  }
}
