import { Tokenizer, TokenParser, TokenType } from '@streamparser/json';

import { FileError } from '../file-error';
import { isWideEncodedJson } from '../file-signatures';

const MAX_ELEMENT_BYTES = 64 * 1024 ** 2;
const MAX_NESTING_DEPTH = 200;
/** Without a buffer, the tokenizer allocates an array slot for every character of a string. */
const STRING_BUFFER_BYTES = 64 * 1024;
const UTF8_BOM_BYTES = 3;

type Token = Parameters<Tokenizer['onToken']>[0];

/**
 * Collects the elements of a top-level array. Each element gets its own TokenParser, so that an
 * invalid one becomes `undefined` without affecting the rest.
 */
class ElementCollector {
  readonly elements: unknown[] = [];
  /** 1 if the top-level value is an array, 0 if it is an object, undefined before the first token. */
  elementDepth: number | undefined;
  depth = 0;
  lastTokenOffset = 0;
  private elementOffset = 0;
  private parser: TokenParser | undefined;
  private element: unknown;

  handleToken(tokenInfo: Token): void {
    const { token, offset } = tokenInfo;
    const isOpening = token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET;
    const isClosing = token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET;
    if (this.depth === 0 && !isOpening) {
      throw new SyntaxError(`Expected an array or an object at offset ${offset}.`);
    }
    this.elementDepth ??= token === TokenType.LEFT_BRACKET ? 1 : 0;
    this.lastTokenOffset = offset;

    const isBetweenElements = this.depth === this.elementDepth;
    if (isBetweenElements && isOpening) this.startElement(offset);
    else if (isBetweenElements && !isClosing && token !== TokenType.COMMA)
      this.elements.push(tokenInfo.value);

    if (isOpening) this.depth++;
    if (isClosing) this.depth--;
    const exceedsLimit =
      this.depth > MAX_NESTING_DEPTH || offset - this.elementOffset > MAX_ELEMENT_BYTES;
    if (exceedsLimit) this.parser = undefined;
    this.parser?.write(tokenInfo);

    if (isClosing && this.depth === this.elementDepth) {
      this.elements.push(this.element);
      this.parser = undefined;
    }
  }

  private startElement(offset: number): void {
    this.elementOffset = offset;
    this.element = undefined;
    this.parser = new TokenParser({ paths: ['$'] });
    this.parser.onValue = ({ value }) => (this.element = value);
    this.parser.onError = () => (this.parser = undefined);
  }
}

/**
 * Yields the elements of the JSON array in `chunks`, or the top-level value if it is an object.
 * Yields `undefined` for an element that is malformed or exceeds the size or nesting limit.
 */
export async function* readJsonElements(
  chunks: AsyncIterable<Uint8Array>,
): AsyncGenerator<unknown> {
  const collector = new ElementCollector();
  const tokenizer = new Tokenizer({ stringBufferSize: STRING_BUFFER_BYTES });
  tokenizer.onToken = (token) => collector.handleToken(token);
  let byteCount = 0;
  for await (const chunk of chunks) {
    if (byteCount === 0 && isWideEncodedJson(chunk)) throw new FileError('encoding');
    byteCount += chunk.length;
    try {
      tokenizer.write(chunk);
    } catch (error) {
      if (collector.elementDepth === undefined) throw new FileError('not_export');
      // The tokenizer's TextDecoder throws a TypeError for invalid UTF-8.
      throw new FileError(error instanceof TypeError ? 'encoding' : 'corrupt');
    }
    if (byteCount - collector.lastTokenOffset > MAX_ELEMENT_BYTES) {
      throw new FileError('too_large', { limitBytes: MAX_ELEMENT_BYTES });
    }
    yield* collector.elements.splice(0);
  }
  if (collector.elementDepth === undefined) {
    throw new FileError(byteCount > UTF8_BOM_BYTES ? 'not_export' : 'empty');
  }
  if (collector.depth > 0) throw new FileError('truncated');
}
