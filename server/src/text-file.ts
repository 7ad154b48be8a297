import { Fault } from '@consort/engine/core';
import { parse, printParseErrorCode, type ParseError } from 'jsonc-parser';

const utf8 = new TextDecoder('utf-8', { fatal: true });

export function textOf(bytes: Uint8Array): string {
  try {
    return utf8.decode(bytes).replace(/\r\n?/g, '\n');
  } catch {
    throw new Fault('invalid', 'It is not UTF-8 text. Save it as UTF-8.');
  }
}

/** JSON as editors keep it, with comments and trailing commas. An empty file is an empty object. */
export function parseJsonc(text: string): unknown {
  const errors: ParseError[] = [];
  const value: unknown = parse(text, errors, { allowTrailingComma: true, allowEmptyContent: true });
  const [first] = errors;
  if (!first) return value ?? {};
  const line = text.slice(0, first.offset).split('\n').length;
  const cause = printParseErrorCode(first.error).replace(/\B[A-Z]/g, ' $&');
  throw new Fault('invalid', `It is not valid JSON: ${cause.toLowerCase()} on line ${line}.`);
}
