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
  [
    'state',
    /signature|encrypted.content|reasoning_(content|details)|thinking`? block|different conversation/i,
  ],
  ['reasoning', /reasoning|think|effort|budget_tokens/i],
];

/** Text cut in the middle of an emoji is sent as an escape that providers refuse as bad JSON. */
function withoutLoneSurrogates(json: string): string {
  return json.includes('\\ud')
    ? json.replace(/(\\\\)|\\ud[89a-f]../g, (_escape, backslash?: string) => backslash ?? '\ufffd')
    : json;
}

/** One try at a round, between the provider's library and the network. */
export class Exchange {
  readonly wire = new WireWatch();
  /** What the provider named in refusing the request as invalid. */
  refusedExtras: Extra[] = [];
  private readonly deadline: Deadline;
  private readonly request = new AbortController();
  private readonly encoder = new TextEncoder();
  private isRequestOpen = false;
  private wake?: () => void;

  constructor(
    readonly connection: Connection,
    stop: AbortSignal,
  ) {
    this.deadline = startDeadline(SILENCE_LIMIT_MS, stop);
    this.deadline.signal.addEventListener('abort', () => this.close());
  }

  /** Aborts at Stop and at the silence timeout. */
  get signal(): AbortSignal {
    return this.deadline.signal;
  }

  async send(url: RequestInfo | URL, headers: HeadersInit | undefined, body: string) {
    if (this.signal.aborted) throw new Fault('stopped');
    this.isRequestOpen = true;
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
    // Google's library fetches the rest of a very long answer with a further request.
    if (this.wire.end === 'closed') this.wire.end = undefined;
    void this.drain(response.body);
    const watched = new ReadableStream<Uint8Array>(
      { pull: (controller) => this.pull(controller) },
      { highWaterMark: 0 },
    );
    // A phone's Response cannot be made from a stream.
    return Object.defineProperty(new Response(), 'body', { value: watched });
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
    if (this.isRequestOpen) this.request.abort();
    this.isRequestOpen = false;
    this.breakOff();
  }

  private breakOff() {
    this.wire.end ??= 'broken';
    this.wake?.();
  }

  /** Reads as fast as the network gives, whatever the library's pace. */
  private async drain(body: ReadableStream<Uint8Array>) {
    const reader = body.getReader();
    const decoder = new TextDecoder();
    try {
      for (let next = await reader.read(); !next.done; next = await reader.read()) {
        if (this.wire.end) return;
        this.deadline.restart();
        this.wire.feed(decoder.decode(next.value, { stream: true }));
        this.wake?.();
      }
      this.isRequestOpen = false;
      this.wire.close();
      this.wake?.();
    } catch {
      this.breakOff();
    }
  }

  /** It closes however the response ended: an errored stream would discard text not yet read. */
  private async pull(controller: ReadableStreamDefaultController<Uint8Array>) {
    let events = this.wire.take();
    while (!events && !this.wire.end) {
      await new Promise<void>((resolve) => (this.wake = resolve));
      events = this.wire.take();
    }
    if (events) controller.enqueue(this.encoder.encode(events));
    if (this.wire.end) controller.close();
  }
}
