import { Fault } from '../../core';
import { redact, startDeadline, type Deadline } from '../../net';
import type { Connection } from '../connection';
import type { Extra } from '../dialects/dialect';
import { faultUnder, httpFault, lateFault } from '../provider-fault';
import { WireWatch } from './wire-watch';

/** Long, because a reasoning model or a home computer can work for minutes before its first word. */
const SILENCE_LIMIT_MS = 5 * 60_000;

/** How a refusal names each extra, the narrowest first. */
const EXTRAS: [Extra, RegExp][] = [
  ['summary', /reasoning[. ]summar/i],
  ['state', /signature|encrypted.content|reasoning_(content|details)|different conversation/i],
  ['reasoning', /reasoning|think|effort|budget_tokens/i],
];

/** Text cut in the middle of an emoji is sent as an escape that providers refuse as bad JSON. */
function withoutLoneSurrogates(json: string): string {
  return json.includes('\\ud')
    ? json.replace(/(\\\\)|\\ud[89a-f]../g, (_escape, backslash?: string) => backslash ?? '\ufffd')
    : json;
}

/** One chat request and its response, between the provider's library and the network. */
export class Exchange {
  readonly wire = new WireWatch();
  /** What the provider named in refusing the request as invalid. */
  refusedExtras: Extra[] = [];
  private readonly deadline: Deadline;
  private readonly request = new AbortController();
  private reader?: ReadableStreamDefaultReader<Uint8Array>;

  constructor(
    private readonly connection: Connection,
    stop: AbortSignal,
  ) {
    this.deadline = startDeadline(SILENCE_LIMIT_MS, stop);
    this.deadline.signal.addEventListener('abort', () => this.close());
  }

  async send(url: RequestInfo | URL, headers: HeadersInit | undefined, body: string) {
    const response = await this.connection.fetch(url, {
      method: 'POST',
      headers,
      body: withoutLoneSurrogates(body),
      signal: this.request.signal,
    });
    if (!response.ok) {
      const refusal = await response.text().catch(() => '');
      const fault = httpFault(response, refusal, this.connection.apiKey);
      if (fault.code === 'invalid')
        this.refusedExtras = EXTRAS.filter(([, name]) => name.test(refusal)).map(([each]) => each);
      throw fault;
    }
    if (!response.body) throw new Fault('bad_response');
    this.reader = response.body.getReader();
    // A phone's Response cannot be made from a stream.
    return Object.defineProperty(new Response(), 'body', { value: this.watched(this.reader) });
  }

  /** What to report for an error met during this exchange. */
  faultOf(error?: unknown): Fault {
    const { end, error: lateError } = this.wire;
    return faultUnder(
      this.deadline,
      end === 'error' ? lateFault(lateError, this.connection.apiKey) : error,
      end === 'closed' || end === 'broken' ? 'dropped' : 'bad_response',
    );
  }

  redacted(text: string | undefined) {
    return text && redact(text, [this.connection.apiKey]);
  }

  close() {
    this.deadline.clear();
    this.reader?.cancel().catch(() => undefined);
    this.request.abort();
  }

  /** It closes however the response ends: an errored stream would discard text not yet read. */
  private watched(reader: ReadableStreamDefaultReader<Uint8Array>) {
    const { wire, deadline } = this;
    const decoder = new TextDecoder();
    const encoder = new TextEncoder();
    return new ReadableStream<Uint8Array>({
      async pull(controller) {
        let lines = '';
        try {
          while (!lines && !wire.end) {
            const { value } = await reader.read();
            if (value) deadline.restart();
            lines = value ? wire.feed(decoder.decode(value, { stream: true })) : wire.close();
          }
        } catch {
          wire.end ??= 'broken';
        }
        if (lines) controller.enqueue(encoder.encode(lines));
        if (wire.end) controller.close();
      },
    });
  }
}
