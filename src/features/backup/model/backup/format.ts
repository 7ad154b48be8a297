import { attachmentSchema, messageSchema, type Message } from '@consort/engine/transcript';
import { z } from 'zod/v4';

import {
  declaredRecords,
  lineSchema,
  type Collection,
  type Document,
  type Identified,
  type Line,
} from '@/services/storage';

/** A backup is JSON Lines: this header, one entry to a line, and an end that counts the entries. */
export const HEADER = { app: 'consort', version: 1 } as const;

export const headerSchema = z.object({ app: z.literal(HEADER.app), version: z.int().positive() });

const storedEntrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('document'), name: z.string(), value: z.unknown() }),
  z.object({
    type: z.literal('record'),
    name: z.string(),
    value: z.unknown(),
    messages: lineSchema(messageSchema).optional(),
  }),
  z.object({
    type: z.literal('file'),
    id: attachmentSchema.shape.fileId.unwrap(),
    // The usual pattern for base64 overflows the stack on a file of a few megabytes.
    base64: z.string().refine((text) => text.length % 4 === 0 && !/[^A-Za-z\d+/=]/.test(text)),
  }),
  z.object({ type: z.literal('end'), entries: z.int() }),
]);

export type StoredEntry = z.infer<typeof storedEntrySchema>;

export type Entry =
  | Extract<StoredEntry, { type: 'file' | 'end' }>
  | { type: 'document'; document: Document; value: object }
  | { type: 'record'; collection: Collection; value: Identified; messages: Line<Message> };

export const backedUpRecords = () => declaredRecords().filter(({ backedUp = true }) => backedUp);

/** Throws unless the line is an entry that this app can store. */
export function parseEntry(line: string): Entry {
  const entry = storedEntrySchema.parse(JSON.parse(line));
  if (entry.type === 'file' || entry.type === 'end') return entry;
  const records = backedUpRecords().find(({ name }) => name === entry.name);
  if (entry.type === 'document' && records?.kind === 'document') {
    return { type: 'document', document: records, value: records.schema.parse(entry.value) };
  }
  if (entry.type === 'record' && records?.kind === 'collection') {
    const value = records.schema.parse(entry.value);
    return { type: 'record', collection: records, value, messages: entry.messages ?? [] };
  }
  throw new Error(`Nothing is stored under "${entry.name}".`);
}
