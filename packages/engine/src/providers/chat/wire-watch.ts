import { createParser } from 'eventsource-parser';

import { isJsonObject } from '../../core';
import { parseJson } from '../wire-json';
import { errorOf, joinText, type CallDelta, type WireEvent } from './wire-event';

const LONGEST_EVENT = 16_000_000;
const LONGEST_BARE_ERROR = 16_000;

const LAST_EVENTS = new Set<unknown>([
  'message_stop',
  'response.completed',
  'response.incomplete',
  'response.failed',
]);
const OUT_OF_TOKENS = /^(length|max_(output_)?tokens)$/i;

function eventOf(json: string): WireEvent | undefined {
  const event = parseJson(json);
  return isJsonObject(event) ? event : undefined;
}

/**
 * Reads an event stream ahead of the provider's library, for what the libraries lose or blur: late
 * errors, a refusal's wording, broken arguments, and whether the stream reached its end. Text that
 * piles up while the device is busy is joined, since an event costs the library far more than here.
 */
export class WireWatch {
  /** How the stream ended, once it has. `foreign` is a body that was no event stream. */
  end?: 'marker' | 'error' | 'closed' | 'broken' | 'foreign';
  error: unknown;
  refusal = '';
  /** OpenRouter can report finished calls where its upstream ran out of tokens. */
  ranOutOfTokens = false;

  /** Events that the library has yet to see. Joining makes an event's `json` stale. */
  private waiting: { json?: string; event?: WireEvent }[] = [];
  private readonly calls: { index?: number; id?: string; rawArgs: string }[] = [];
  private firstCharacter = '';
  private lastBlock = '';
  private readonly parser = createParser({
    maxBufferSize: LONGEST_EVENT,
    onEvent: ({ data }) => this.read(data.trim()),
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

  /** A call's arguments as they arrived, in the Chat format. */
  rawArgsOf(id: string): string | undefined {
    return this.calls.find((call) => call.id === id)?.rawArgs;
  }

  private read(json: string) {
    if (json === '[DONE]') this.end ??= 'marker';
    if (this.end || !json) return;
    const event = eventOf(json);
    const last = this.waiting.at(-1);
    if (event && last?.event && joinText(last.event, event)) last.json = undefined;
    else if (!event || this.passes(event)) this.waiting.push({ json, event });
  }

  /** Takes note of an event, and says whether the library should see it too. */
  private passes(event: WireEvent): boolean {
    this.noteError(event);
    if (this.error) return false;
    if (LAST_EVENTS.has(event.type)) this.end = 'marker';
    const choice = event.choices?.[0];
    if (choice?.native_finish_reason)
      this.ranOutOfTokens ||= OUT_OF_TOKENS.test(choice.native_finish_reason);
    for (const delta of choice?.delta?.tool_calls ?? []) this.noteCall(delta);
    const refusal = event.type === 'response.refusal.delta' ? event.delta : choice?.delta?.refusal;
    if (!refusal || typeof refusal !== 'string') return event.type !== 'response.refusal.done';
    this.refusal += refusal;
    return false;
  }

  private noteCall({ index, id, function: added }: CallDelta) {
    const rawArgs = added?.arguments ?? '';
    const call = this.calls.findLast((each) => each.index === index && (!id || each.id === id));
    if (call) call.rawArgs += rawArgs;
    else this.calls.push({ index, id, rawArgs });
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
