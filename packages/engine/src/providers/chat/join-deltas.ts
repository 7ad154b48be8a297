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

const LABEL_FIELDS = new Set(['index', 'role', 'thought', 'type']);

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
function getPlainDelta({ type, delta, candidates, choices, usage, x_groq }: WireEvent): unknown {
  if (candidates?.length === 1) {
    const { content, finishReason } = candidates[0] ?? {};
    return !finishReason && content?.parts?.length === 1 ? content.parts[0] : null;
  }
  if (!choices) return DELTA_EVENT_TYPES.has(type) ? delta : null;
  const choice = choices[0];
  return choices.length > 1 || usage || x_groq || choice?.finish_reason ? null : choice?.delta;
}

function appendField(target: JsonObject, source: JsonObject, field: string): boolean {
  if (typeof target[field] !== 'string' || typeof source[field] !== 'string') return false;
  target[field] += source[field];
  return true;
}

/** In the Chat format, a fragment that continues a call has its index, and no id or name. */
function appendCallArguments(call: Json | undefined, nextCall: Json): boolean {
  if (!isJsonObject(call) || !isJsonObject(nextCall)) return false;
  if (!isJsonObject(call.function) || !isJsonObject(nextCall.function)) return false;
  const isContinuation =
    call.index === nextCall.index &&
    findSoleField(nextCall) === 'function' &&
    findSoleField(nextCall.function) === 'arguments';
  return isContinuation && appendField(call.function, nextCall.function, 'arguments');
}

function appendCalls(calls: Json | undefined, nextCalls: Json | undefined): boolean {
  if (!Array.isArray(calls) || !Array.isArray(nextCalls)) return false;
  for (const nextCall of nextCalls) {
    if (!appendCallArguments(calls.at(-1), nextCall)) calls.push(nextCall);
  }
  return true;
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
  if (!isJsonObject(delta) || !isJsonObject(nextDelta) || delta.thought !== nextDelta.thought)
    return false;
  const field = findSoleField(nextDelta);
  // Anthropic opens the arguments of each call with an empty fragment.
  if (!field || (field !== findSoleField(delta) && delta.partial_json !== '')) return false;
  if (field === 'tool_calls') return appendCalls(delta.tool_calls, nextDelta.tool_calls);
  if (!FRAGMENT_FIELDS.has(field) || !appendField(delta, nextDelta, field)) return false;
  // Each Gemini event has the running total.
  if (nextEvent.usageMetadata) event.usageMetadata = nextEvent.usageMetadata;
  return true;
}
