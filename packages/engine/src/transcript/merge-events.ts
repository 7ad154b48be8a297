import type { TranscriptEvent } from './events';

function joined(a: TranscriptEvent, b: TranscriptEvent): TranscriptEvent | undefined {
  if (a.type === 'text' && b.type === 'text') return { type: 'text', text: a.text + b.text };
  if (a.type === 'reasoning' && b.type === 'reasoning' && a.stepId === b.stepId)
    return { ...a, text: a.text + b.text };
  if (a.type !== 'thread-event' || b.type !== 'thread-event') return undefined;
  if (a.stepId !== b.stepId || a.messageId !== b.messageId) return undefined;
  const event = joined(a.event, b.event);
  return event && { ...a, event };
}

/** Adds an event to a list, as part of the last one where it only carries on that one's text. */
export function pushMerged(events: TranscriptEvent[], event: TranscriptEvent): void {
  const last = events.at(-1);
  const both = last && joined(last, event);
  if (both) events[events.length - 1] = both;
  else events.push(event);
}

/** Fewer events that fold to the same message, for storing and sending in batches. */
export function mergeEvents(events: TranscriptEvent[]): TranscriptEvent[] {
  const merged: TranscriptEvent[] = [];
  for (const event of events) pushMerged(merged, event);
  return merged;
}
