import { isJsonObject, type JsonObject } from '../../core';

export interface CallDelta {
  index?: number;
  id?: string;
  function?: { arguments?: string };
}

/** The fields of a stream's event, in any of the wire formats, that are read ahead of the library. */
export interface WireEvent {
  type?: string;
  object?: string;
  index?: number;
  item_id?: string;
  summary_index?: number;
  delta?: unknown;
  usage?: unknown;
  error?: unknown;
  response?: { error?: unknown };
  x_groq?: { error?: unknown };
  choices?: {
    delta?: { refusal?: unknown; tool_calls?: CallDelta[] };
    finish_reason?: string;
    native_finish_reason?: string;
  }[];
}

const TEXT_FIELDS = new Set(['content', 'reasoning', 'reasoning_content', 'text', 'thinking']);

export function errorOf(event: WireEvent): unknown {
  const isError = event.type === 'error' || event.object === 'error';
  return event.error ?? event.response?.error ?? event.x_groq?.error ?? (isError ? event : null);
}

/** The field that holds a delta's text, if text is all that it holds. */
function onlyTextField(delta: JsonObject): string | undefined {
  let found: string | undefined;
  for (const field in delta) {
    if (!delta[field] || field === 'role' || field === 'type') continue;
    if (found || !TEXT_FIELDS.has(field)) return undefined;
    found = field;
  }
  return found;
}

/** An event's delta, unless the event also says something else. */
function plainDelta({ type, delta, choices, usage, x_groq }: WireEvent): unknown {
  if (!choices)
    return type === 'content_block_delta' || type?.endsWith('_text.delta') ? delta : null;
  const choice = choices[0];
  return choices.length > 1 || usage || x_groq || choice?.finish_reason ? null : choice?.delta;
}

/** Adds `next` to `event` if it is nothing but more of the same text, and says whether it was. */
export function joinText(event: WireEvent, next: WireEvent): boolean {
  const sameBlock =
    event.type === next.type &&
    event.index === next.index &&
    event.item_id === next.item_id &&
    event.summary_index === next.summary_index;
  if (!sameBlock) return false;
  const delta = plainDelta(event);
  const more = plainDelta(next);
  if (typeof delta === 'string' && typeof more === 'string') {
    event.delta = delta + more;
    return true;
  }
  if (!isJsonObject(delta) || !isJsonObject(more)) return false;
  const field = onlyTextField(delta);
  if (!field || field !== onlyTextField(more)) return false;
  if (typeof delta[field] !== 'string' || typeof more[field] !== 'string') return false;
  delta[field] += more[field];
  return true;
}
