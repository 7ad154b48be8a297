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

/** One record to a line, its id first, so that damage to one spares the others and names it. */
export function toLines(records: Identified[]): string {
  return records
    .map((record) => {
      const { id, ...fields } = record;
      return unreadableLines.get(record) ?? JSON.stringify({ id, ...fields });
    })
    .join('\n');
}

export function fromLines<T extends Identified, Placeholder extends Identified>(
  key: string,
  text: string,
  schema: z.ZodType<T>,
  placeholderFor: (id: string) => Placeholder,
): (T | Placeholder)[] {
  return text.split('\n').map((line, index) => {
    const record = parseRecord(line, schema);
    if (record) return record;
    const id = /^\{"id":"([^"\\]+)"/.exec(line)?.[1] ?? `${key.replaceAll('/', '-')}-${index}`;
    const placeholder = placeholderFor(id);
    unreadableLines.set(placeholder, line);
    return placeholder;
  });
}
