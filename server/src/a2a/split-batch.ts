import { outputText, RESULT_LIMIT, type TranscriptEvent } from '@consort/engine/transcript';

import type { EventBatch } from '../runs';

/** The official client fails a stream that has an event over 4 MiB, envelope included. */
const MAX_BATCH_BYTES = 4_000_000;

const isOversized = (value: unknown) => Buffer.byteLength(JSON.stringify(value)) > MAX_BATCH_BYTES;

/** Cuts an oversized tool result to the part that the agent's model received. */
function truncateResult(event: TranscriptEvent): TranscriptEvent {
  if (event.type !== 'step-end' || !event.output || !isOversized(event)) return event;
  const notice = '[This result is too large to send. Only its start is shown.]';
  const start = outputText(event.output).slice(0, RESULT_LIMIT);
  return { ...event, output: [{ type: 'text', text: `${notice}\n\n${start}` }] };
}

/** Returns `batch` as batches that each fit into one server-sent event. */
export function splitOversizedBatch(batch: EventBatch): EventBatch[] {
  if (!isOversized(batch)) return [batch];
  return batch.map(({ seq, event }) => [{ seq, event: truncateResult(event) }]);
}
