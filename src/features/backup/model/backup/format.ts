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

/** A backup is JSON Lines: this header, one entry per line, and an `end` entry with their count. */
export const BACKUP_HEADER = { app: 'consort', version: 1 } as const;

/** Above what the app can plausibly store, so that it can restore every backup that it writes. */
export const MAX_BACKUP_BYTES = 64 * 1024 ** 3;

export const headerSchema = z.object({
  app: z.literal(BACKUP_HEADER.app),
  version: z.int().positive(),
});

// The pattern behind `z.base64()` overflows the stack on inputs of a few megabytes.
const isBase64 = (text: string) => text.length % 4 === 0 && !/[^A-Za-z\d+/=]|=[^=]|===/.test(text);

const serializedEntrySchema = z.discriminatedUnion('type', [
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
    base64: z.string().refine(isBase64),
  }),
  z.object({ type: z.literal('end'), entryCount: z.int() }),
]);

export type SerializedEntry = z.infer<typeof serializedEntrySchema>;

export type FileEntry = Extract<SerializedEntry, { type: 'file' }>;

export interface DocumentEntry {
  type: 'document';
  document: Document;
  value: object;
}

export interface RecordEntry {
  type: 'record';
  collection: Collection;
  value: Identified;
  messages: Line<Message>;
}

type Entry = FileEntry | DocumentEntry | RecordEntry | Extract<SerializedEntry, { type: 'end' }>;

export const getBackedUpStores = () => declaredRecords().filter(({ backedUp = true }) => backedUp);

/** Parses one line and validates its value against the schema of the store that it names. */
export function parseEntry(line: string): Entry {
  const entry = serializedEntrySchema.parse(JSON.parse(line));
  if (entry.type === 'file' || entry.type === 'end') return entry;
  const store = getBackedUpStores().find(({ name }) => name === entry.name);
  if (entry.type === 'document' && store?.kind === 'document') {
    return { type: 'document', document: store, value: store.schema.parse(entry.value) };
  }
  if (entry.type === 'record' && store?.kind === 'collection') {
    const value = store.schema.parse(entry.value);
    return { type: 'record', collection: store, value, messages: entry.messages ?? [] };
  }
  throw new Error(`No backed-up store accepts type="${entry.type}", name="${entry.name}".`);
}
