import { isJsonObject, nestsTooDeep, type Json, type JsonObject } from '@consort/engine/core';

type JsonError = 'syntax' | 'curly_quotes' | 'too_deep' | 'unsafe_number' | 'not_object';

type ParseResult<Value> = { value: Value } | { error: JsonError };

/** True when `JSON.parse` may have rounded a number, as it does with a long numeric id. */
function hasUnsafeNumber(value: Json): boolean {
  if (typeof value === 'number') return Math.abs(value) > Number.MAX_SAFE_INTEGER;
  return typeof value === 'object' && value !== null && Object.values(value).some(hasUnsafeNumber);
}

const STRING_OR_CURLY_QUOTE = /("[^"\\]*(?:\\.[^"\\]*)*"?)|[“”„«»]/g;

/** iOS keyboards type curly quotes. Those inside a JSON string are content, and are kept. */
function straightenQuotes(text: string): string {
  return text.replace(STRING_OR_CURLY_QUOTE, (_, jsonString?: string) => jsonString ?? '"');
}

export function parseJson(text: string): ParseResult<Json> {
  let value: Json;
  try {
    value = JSON.parse(straightenQuotes(text.trim())) as Json;
  } catch {
    return { error: /[“”„]/.test(text) ? 'curly_quotes' : 'syntax' };
  }
  if (nestsTooDeep(value)) return { error: 'too_deep' };
  return hasUnsafeNumber(value) ? { error: 'unsafe_number' } : { value };
}

/** Blank `text` means no arguments. */
export function parseArguments(text: string): ParseResult<JsonObject> {
  const result = parseJson(text.trim() || '{}');
  if ('error' in result) return result;
  return isJsonObject(result.value) ? { value: result.value } : { error: 'not_object' };
}

export const formatArguments = (args: JsonObject): string => JSON.stringify(args, null, 2);
