import { isJsonObject, type Json, type JsonObject } from '../../core';
import type { WireEvent } from './wire-event';

const DELTA_EVENT_TYPES = new Set<unknown>([
  'content_block_delta',
  'response.function_call_arguments.delta',
  'response.output_text.delta',
  'response.reasoning_summary_text.delta',
  'response.reasoning_text.delta',
]);

const FRAGMENT_FIELDS = new Set([
  'content',
  'partial_json',
  'reasoning',
  'reasoning_content',
  'text',
  'thinking',
]);

const LABEL_FIELDS = new Set(['index', 'role', 'type']);

/** Returns the only field of `delta` that is neither empty nor a label, if there is exactly one. */
function findSoleField(delta: JsonObject): string | undefined {
  let soleField: string | undefined;
  for (const field in delta) {
    if (!delta[field] || LABEL_FIELDS.has(field)) continue;
    if (soleField) return undefined;
    soleField = field;
  }
  return soleField;
}

/** Returns the delta of an event, or null if the event also carries something else. */
function getPlainDelta({ type, delta, choices, usage, x_groq }: WireEvent): unknown {
  if (!choices) return DELTA_EVENT_TYPES.has(type) ? delta : null;
  const choice = choices[0];
  return choices.length > 1 || usage || x_groq || choice?.finish_reason ? null : choice?.delta;
}

function getSoleCall(calls: Json | undefined): JsonObject | undefined {
  return Array.isArray(calls) && calls.length === 1 && isJsonObject(calls[0])
    ? calls[0]
    : undefined;
}

function appendField(target: JsonObject, source: JsonObject, field: string): boolean {
  if (typeof target[field] !== 'string' || typeof source[field] !== 'string') return false;
  target[field] += source[field];
  return true;
}

/** In the Chat format, a fragment that continues a call has its index, and no id or name. */
function appendCallArguments(delta: JsonObject, nextDelta: JsonObject): boolean {
  const call = getSoleCall(delta.tool_calls);
  const nextCall = getSoleCall(nextDelta.tool_calls);
  if (!isJsonObject(call?.function) || !isJsonObject(nextCall?.function)) return false;
  const isContinuation =
    call.index === nextCall.index &&
    findSoleField(nextCall) === 'function' &&
    findSoleField(nextCall.function) === 'arguments';
  return isContinuation && appendField(call.function, nextCall.function, 'arguments');
}

/**
 * Appends `nextEvent` to `event` if it only continues the same text, reasoning or arguments.
 * Returns whether it did.
 */
export function joinDeltas(event: WireEvent, nextEvent: WireEvent): boolean {
  const isSameBlock =
    event.type === nextEvent.type &&
    event.index === nextEvent.index &&
    event.item_id === nextEvent.item_id &&
    event.output_index === nextEvent.output_index &&
    event.summary_index === nextEvent.summary_index;
  if (!isSameBlock) return false;
  const delta = getPlainDelta(event);
  const nextDelta = getPlainDelta(nextEvent);
  if (typeof delta === 'string' && typeof nextDelta === 'string') {
    event.delta = delta + nextDelta;
    return true;
  }
  if (!isJsonObject(delta) || !isJsonObject(nextDelta)) return false;
  const field = findSoleField(nextDelta);
  // Anthropic opens the arguments of each call with an empty fragment.
  if (!field || (field !== findSoleField(delta) && delta.partial_json !== '')) return false;
  if (field === 'tool_calls') return appendCallArguments(delta, nextDelta);
  return FRAGMENT_FIELDS.has(field) && appendField(delta, nextDelta, field);
}
