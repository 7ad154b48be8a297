import { isJsonObject, type Json, type JsonObject } from '../core';

const NAME = String.raw`[\p{L}\p{N}_](?:[\p{L}\p{M}\p{N}_ .-]{0,38}[\p{L}\p{M}\p{N}_])?`;

/**
 * `{{name}}`, or `{{\name}}` for that same text kept as it is. The backslash goes inside the
 * braces because one before them is ordinary, as in `C:\reports\{{today}}.md`.
 */
const MARK = new RegExp(String.raw`\{\{(\\*)( *${NAME} *)\}\}`, 'gu');
const ONLY_PLACEHOLDER = new RegExp(String.raw`^\{\{ *${NAME} *\}\}$`, 'u');
const ONLY_NAME = new RegExp(`^${NAME}$`, 'u');

export const isPlaceholderName = (name: string): boolean => ONLY_NAME.test(name);

export const isOnePlaceholder = (text: string): boolean => ONLY_PLACEHOLDER.test(text);

export function placeholdersIn(text: string): string[] {
  return [...text.matchAll(MARK)].flatMap(([, escape, name = '']) => (escape ? [] : name.trim()));
}

/** `fillText` turns the result back into `text`, whatever the values. */
export const escapePlaceholders = (text: string): string => text.replace(MARK, '{{\\$1$2}}');

/** One pass, so a value that looks like a placeholder stays text. A name with no value is left. */
export function fillText(text: string, values: ReadonlyMap<string, string>): string {
  return text.replace(MARK, (mark, escape: string, name: string) =>
    escape ? `{{${escape.slice(1)}${name}}}` : (values.get(name.trim()) ?? mark),
  );
}

type TextChange = (text: string, path: string[]) => Json;

function mapValue(value: Json, change: TextChange, path: string[]): Json {
  if (typeof value === 'string') return change(value, path);
  if (Array.isArray(value))
    return value.map((item, index) => mapValue(item, change, [...path, String(index)]));
  return isJsonObject(value) ? mapTexts(value, change, path) : value;
}

/** Changes every text among the arguments, at any depth. Keys stay as they are. */
export function mapTexts(args: JsonObject, change: TextChange, path: string[] = []): JsonObject {
  return Object.fromEntries(
    Object.entries(args).map(([key, value]) => [key, mapValue(value, change, [...path, key])]),
  );
}

export function placeholdersInArguments(args: JsonObject): { name: string; path: string[] }[] {
  const found: { name: string; path: string[] }[] = [];
  mapTexts(args, (text, path) => {
    for (const name of placeholdersIn(text)) found.push({ name, path });
    return text;
  });
  return found;
}
