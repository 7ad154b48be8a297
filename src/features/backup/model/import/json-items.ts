import { Tokenizer, TokenParser, TokenType } from '@streamparser/json';

import { FileProblem, looksLikeWideText } from '../file-problem';

export const ITEM_LIMIT = 64 * 1024 ** 2;
const NESTING_LIMIT = 200;

/** Stands for an item that is malformed, too large or nested too deeply. */
export const UNUSABLE = Symbol('unusable');

/** Gives each item its own parser, so that one bad item does not stop those after it. */
class ItemSplitter {
  readonly items: unknown[] = [];
  readonly tokenizer = new Tokenizer();
  /** How deep the items lie: 1 in an array, 0 for a lone object. Unknown before the first token. */
  itemDepth: number | undefined;
  depth = 0;
  lastTokenAt = 0;
  private itemStart = 0;
  private parser: TokenParser | undefined;
  private item: unknown;

  constructor() {
    this.tokenizer.onToken = (token) => this.take(token);
  }

  private take(parsed: Parameters<Tokenizer['onToken']>[0]): void {
    const { token, offset } = parsed;
    const opens = token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET;
    const closes = token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET;
    if (this.depth === 0 && !opens) throw new SyntaxError('A value stands outside any list.');
    this.itemDepth ??= token === TokenType.LEFT_BRACKET ? 1 : 0;
    this.lastTokenAt = offset;

    if (opens && this.depth++ === this.itemDepth) this.startItem(offset);
    if (this.depth > NESTING_LIMIT || offset - this.itemStart > ITEM_LIMIT) this.parser = undefined;
    this.parser?.write(parsed);
    if (closes && --this.depth === this.itemDepth) {
      this.items.push(this.item);
      this.parser = undefined;
    }
  }

  private startItem(offset: number): void {
    this.itemStart = offset;
    this.item = UNUSABLE;
    this.parser = new TokenParser({ paths: ['$'] });
    this.parser.onValue = ({ value }) => (this.item = value);
    this.parser.onError = () => (this.parser = undefined);
  }
}

/** The objects of a JSON array, one at a time, or the one object that a file holds. */
export async function* jsonItems(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<unknown> {
  const splitter = new ItemSplitter();
  let length = 0;
  for await (const chunk of chunks) {
    if (length === 0 && looksLikeWideText(chunk)) throw new FileProblem('encoding');
    length += chunk.length;
    try {
      splitter.tokenizer.write(chunk);
    } catch (error) {
      if (splitter.itemDepth === undefined) throw new FileProblem('not_export');
      // Only the tokenizer's UTF-8 decoder throws this kind.
      throw new FileProblem(error instanceof TypeError ? 'encoding' : 'damaged');
    }
    if (length - splitter.lastTokenAt > ITEM_LIMIT) {
      throw new FileProblem('too_large', { limit: ITEM_LIMIT });
    }
    yield* splitter.items.splice(0);
  }
  if (splitter.itemDepth === undefined) throw new FileProblem(length > 3 ? 'not_export' : 'empty');
  if (splitter.depth > 0) throw new FileProblem('cut');
}
