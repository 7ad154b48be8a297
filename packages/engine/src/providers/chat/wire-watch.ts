import { parseJson, textAt, valueAt } from '../wire-json';

/** Finds the few lines worth parsing twice. Quotes inside text are escaped, so they never match. */
const NOTABLE =
  /\[DONE\]|"(?:(?:error|refusal|native_finish_reason)"\s*:\s*["{]|(?:error|message_stop|response\.(?:refusal\.delta|completed|incomplete|done))"\s*[,}])/;
const NOT_A_FIELD = /(?:^|\n)(?!data:|event:|id:|retry:|[:\r\n]|$)/;
const LAST_EVENT = /^(message_stop|response\.(completed|incomplete|done))$/;
const LONGEST_BARE_ERROR = 65_536;

function errorOf(event: unknown): unknown {
  return (
    valueAt(event, 'error') ??
    valueAt(event, 'response.error') ??
    valueAt(event, 'x_groq.error') ??
    ((textAt(event, 'type') ?? textAt(event, 'object')) === 'error' ? event : undefined)
  );
}

/** Reads an event stream ahead of the provider's library, for what the libraries lose or blur. */
export class WireWatch {
  /** How the stream ended, once it has. `foreign` is a body that was no event stream. */
  end?: 'marker' | 'error' | 'closed' | 'broken' | 'foreign';
  error: unknown;
  refusal = '';
  /** OpenRouter can report finished calls where its upstream ran out of tokens. */
  ranOutOfTokens = false;
  private partialLine = '';
  private bare = '';

  /** Takes the next text from the network, and gives the whole lines that the library should see. */
  feed(text: string): string {
    const cut = text.lastIndexOf('\n') + 1;
    let lines = '';
    if (cut > 0) {
      lines = this.partialLine + text.slice(0, cut);
      this.partialLine = '';
      if (NOTABLE.test(lines) || NOT_A_FIELD.test(lines)) lines = this.sift(lines);
    }
    this.partialLine += text.slice(cut);
    if (text.endsWith('}') && NOT_A_FIELD.test(this.partialLine))
      this.readBare(this.bare + this.partialLine);
    return lines;
  }

  /** The connection closed cleanly. Gives what is left, as a finished event. */
  close(): string {
    const lines = this.feed('\n\n');
    this.end ??= /^\s*[<{[]/.test(this.bare) ? 'foreign' : 'closed';
    return lines;
  }

  private sift(lines: string): string {
    let passed = '';
    for (const line of lines.slice(0, -1).split('\n')) {
      if (NOT_A_FIELD.test(line)) this.readBare((this.bare += line));
      else if (!NOTABLE.test(line) || this.readEvent(line)) passed += `${line}\n`;
      if (this.end) return `${passed}\n`;
    }
    return passed;
  }

  /** Gemini, and servers that do not stream at all, send an error as plain JSON. */
  private readBare(text: string) {
    if (text.length > LONGEST_BARE_ERROR) this.end ??= 'foreign';
    else if (text.trimEnd().endsWith('}')) this.noteError(parseJson(text));
  }

  private noteError(event: unknown) {
    if (this.end) return;
    this.error = errorOf(event);
    if (this.error) this.end = 'error';
  }

  /** Says whether the library should see the line too. */
  private readEvent(line: string): boolean {
    if (!line.startsWith('data:')) return true;
    const data = line.slice('data:'.length).trim();
    const event = parseJson(data);
    const type = textAt(event, 'type') ?? '';
    this.noteError(event);
    if (data === '[DONE]' || LAST_EVENT.test(type)) this.end ??= 'marker';
    const upstreamFinish = textAt(event, 'choices.0.native_finish_reason') ?? '';
    this.ranOutOfTokens ||= /^(length|max_(output_)?tokens)$/i.test(upstreamFinish);
    const refusal = textAt(
      event,
      type === 'response.refusal.delta' ? 'delta' : 'choices.0.delta.refusal',
    );
    this.refusal += refusal ?? '';
    return !refusal && !this.error;
  }
}
