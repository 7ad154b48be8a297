import { isJsonObject, jsonSchema, nestsTooDeep, type JsonObject } from '../../core';
import { transcriptEventSchema, type TranscriptEvent } from '../../transcript';

const EVENTS_KEY = 'consort/events';

/** How many sub-threads may lie inside an agent's own. */
const THREAD_DEPTH_LIMIT = 5;

/** A hosted agent's own events, as the metadata of a part in an A2A status update. */
export function eventsToMetadata(events: TranscriptEvent[]): JsonObject {
  return { [EVENTS_KEY]: jsonSchema.parse(events) };
}

/** Undefined when the metadata carries no events. Those that are not valid are left out. */
export function eventsFromMetadata(metadata: unknown): TranscriptEvent[] | undefined {
  const sent = isJsonObject(metadata) ? metadata[EVENTS_KEY] : undefined;
  if (!Array.isArray(sent)) return undefined;
  return sent.flatMap((value) => {
    const event = nestsTooDeep(value) ? undefined : transcriptEventSchema.safeParse(value).data;
    return (event && disarmed(event, THREAD_DEPTH_LIMIT)) ?? [];
  });
}

/** Any agent can send these, so none may put a request for approval before the user. */
function disarmed(event: TranscriptEvent, levels: number): TranscriptEvent | undefined {
  if (event.type === 'step-start') {
    const { awaitingApproval, thread, ...step } = event.step;
    return { ...event, step };
  }
  if (event.type !== 'thread-event') return event;
  const inner = levels > 0 ? disarmed(event.event, levels - 1) : undefined;
  return inner && { ...event, event: inner };
}
