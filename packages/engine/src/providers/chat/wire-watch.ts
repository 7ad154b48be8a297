import { createParser } from 'eventsource-parser';

import { isJsonObject, parseJson } from '../../core';
import { claimCallId } from './call-id';
import { joinDeltas } from './join-deltas';
import { errorOf, type CallDelta, type WireEvent } from './wire-event';

const LONGEST_EVENT = 16_000_000;
const LONGEST_BARE_ERROR = 16_000;

const LAST_EVENTS = new Set<unknown>([
  'message_stop',
  'response.completed',
  'response.incomplete',
  'response.failed',
]);
/** These carry nothing that other events do not. */
const REDUNDANT_EVENTS = new Set<unknown>([
  'ping',
  'response.content_part.added',
  'response.content_part.done',
  'response.function_call_arguments.done',
  'response.in_progress',
  'response.output_text.done',
  'response.reasoning_summary_text.done',
  'response.refusal.done',
]);
const OUT_OF_TOKENS = /^(length|max_(output_)?tokens)$/i;

function eventOf(json: string): WireEvent | undefined {
  const event = parseJson(json);
  return isJsonObject(event) ? event : undefined;
}

/**
 * Reads an event stream ahead of the provider's library, for what the libraries lose or blur: late
 * errors, a refusal's wording, broken arguments, and whether the stream reached its end. Deltas that
 * queue up while the device is busy are joined, since an event costs the library far more than here.
 */
export class WireWatch {
  /** How the stream ended, once it has. `foreign` is a body that was no event stream. */
  end?: 'marker' | 'error' | 'closed' | 'broken' | 'foreign';
  error: unknown;
  refusal = '';
  /** OpenRouter can report finished calls where its upstream ran out of tokens. */
  ranOutOfTokens = false;

  /** Events that the library has yet to see. `json` is absent where `event` may have changed. */
  private waiting: { json?: string; event?: WireEvent }[] = [];
  private readonly calls: { index?: number; wireId?: string; id?: string; rawArgs: string }[] = [];
  private readonly callIds = new Set<string>();
  private firstCharacter = '';
  private lastBlock = '';
  private readonly parser = createParser({
    maxBufferSize: LONGEST_EVENT,
    onEvent: ({ data }) => this.readEvent(data.trim()),
    onError: ({ type }) => {
      if (type === 'max-buffer-size-exceeded') this.end ??= 'foreign';
    },
  });

  feed(text: string) {
    if (this.end) return;
    this.firstCharacter ||= text.trimStart().charAt(0);
    this.parser.feed(text);
    this.noteBareError(text);
  }

  /** The connection closed cleanly, which also finishes an event that lacks its blank line. */
  close() {
    this.feed('\n\n');
    this.end ??= /[<{[]/.test(this.firstCharacter) ? 'foreign' : 'closed';
  }

  /** The events that have arrived since the last call, framed for the library. */
  take(): string {
    let events = '';
    for (const { json, event } of this.waiting)
      events += `data: ${json?.replaceAll('\n', ' ') ?? JSON.stringify(event)}\n\n`;
    this.waiting = [];
    return events;
  }

  /** The arguments of a call in the Chat format as they arrived. */
  getRawArguments(id: string): string | undefined {
    return this.calls.find((call) => call.id === id)?.rawArgs;
  }

  private readEvent(json: string) {
    if (json === '[DONE]') this.end ??= 'marker';
    if (this.end || !json) return;
    const event = eventOf(json);
    if (event && !this.inspectEvent(event)) return;
    const previous = this.waiting.at(-1);
    if (event && previous?.event && joinDeltas(previous.event, event)) previous.json = undefined;
    else if (event?.choices?.[0]?.delta?.tool_calls) this.waiting.push({ event });
    else this.waiting.push({ json, event });
  }

  /** Records what `event` says, and returns whether the library needs it too. */
  private inspectEvent(event: WireEvent): boolean {
    this.noteError(event);
    if (this.error) return false;
    if (LAST_EVENTS.has(event.type)) this.end = 'marker';
    const choice = event.choices?.[0];
    if (choice?.native_finish_reason)
      this.ranOutOfTokens ||= OUT_OF_TOKENS.test(choice.native_finish_reason);
    for (const delta of choice?.delta?.tool_calls ?? []) this.recordCall(delta);
    const refusal = event.type === 'response.refusal.delta' ? event.delta : choice?.delta?.refusal;
    if (!refusal || typeof refusal !== 'string') return !REDUNDANT_EVENTS.has(event.type);
    this.refusal += refusal;
    return false;
  }

  /** Gives a call that repeats another's id a new one, since some libraries would merge the two. */
  private recordCall(delta: CallDelta) {
    const { index, id: wireId } = delta;
    let call = this.calls.findLast(
      (each) => each.index === index && (!wireId || each.wireId === wireId),
    );
    if (!call) {
      call = { index, wireId, id: wireId && claimCallId(this.callIds, wireId), rawArgs: '' };
      this.calls.push(call);
    }
    call.rawArgs += delta.function?.arguments ?? '';
    if (wireId) delta.id = call.id;
  }

  /** Gemini, and servers that answer without streaming, send an error as JSON outside any event. */
  private noteBareError(text: string) {
    const recent = (this.lastBlock + text).slice(-LONGEST_BARE_ERROR);
    const body = recent.trimEnd();
    const start = Math.max(0, body.lastIndexOf('\n\n'), body.lastIndexOf('\n\r\n'));
    this.lastBlock = recent.slice(start);
    const block = this.lastBlock.trim();
    if (block.startsWith('{') && block.endsWith('}')) this.noteError(eventOf(block) ?? {});
  }

  private noteError(event: WireEvent) {
    if (this.end) return;
    this.error = errorOf(event);
    if (this.error) this.end = 'error';
  }
}
