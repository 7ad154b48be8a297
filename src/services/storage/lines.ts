import type { z } from 'zod/v4';

export interface Identified {
  id: string;
}

/** Undefined for text that is missing, is not JSON or does not fit the schema. */
export function parseRecord<T>(text: string | null | undefined, schema: z.ZodType<T>) {
  try {
    return text ? schema.safeParse(JSON.parse(text)).data : undefined;
  } catch {
    return undefined;
  }
}

/** The text that each placeholder stands for, which is written back as it was. */
const unreadableLines = new WeakMap<Identified, string>();

export const isUnreadable = (record: Identified): boolean => unreadableLines.has(record);

/** Serializes `id` first, so that it can still be read if the rest of the line is corrupted. */
export function serializeRecord(record: Identified): string {
  const { id, ...fields } = record;
  return unreadableLines.get(record) ?? JSON.stringify({ id, ...fields });
}

/** Parses one record per line of `text`, the value of `key`. An invalid line becomes a placeholder. */
export function parseLines<T extends Identified, Placeholder extends Identified>(
  key: string,
  text: string,
  schema: z.ZodType<T>,
  createPlaceholder: (id: string) => Placeholder,
): { record: T | Placeholder; line: string }[] {
  return text.split('\n').map((line, index) => {
    const record = parseRecord(line, schema);
    if (record) return { record, line };
    const id = /^\{"id":"([^"\\]+)"/.exec(line)?.[1] ?? `${key.replaceAll('/', '-')}-${index}`;
    const placeholder = createPlaceholder(id);
    unreadableLines.set(placeholder, line);
    return { record: placeholder, line };
  });
}
