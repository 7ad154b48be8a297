import { toByteArray } from 'base64-js';

import { fileUri, keepFile } from '@/services/files';
import {
  endIfStreaming,
  isUnreadable,
  mapLine,
  mergeTranscript,
  type Identified,
} from '@/services/storage';

import type { DocumentEntry, FileEntry, RecordEntry } from './format';

const isJsonEqual = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

const getUpdatedAt = (record: Identified) =>
  'updatedAt' in record && typeof record.updatedAt === 'number' ? record.updatedAt : 0;

/** A readable local record wins ties, which include records without an `updatedAt` field. */
function isBackupNewer(local: Identified | undefined, backedUp: Identified): boolean {
  return !local || isUnreadable(local) || getUpdatedAt(backedUp) > getUpdatedAt(local);
}

/** Merges a record and its messages into their collection. Returns true if anything changed. */
export async function mergeRecord({ collection, value, messages }: RecordEntry): Promise<boolean> {
  const { id } = value;
  const backedUp = collection.restored?.(value) ?? value;
  let hasNewMessages = false;
  if (collection.ownsMessages) {
    const history = mapLine(messages, (message) => endIfStreaming({ ...message, ownerId: id }));
    const preference = isBackupNewer(collection.get(id), backedUp) ? 'incoming' : 'stored';
    hasNewMessages = (await mergeTranscript(id, history, preference)).hasChanged;
  }

  const local = collection.get(id);
  if (!local) {
    collection.put(backedUp);
    return true;
  }
  const [newer, older] = isBackupNewer(local, backedUp) ? [backedUp, local] : [local, backedUp];
  const merged = collection.mergeRecords?.(newer, older) ?? newer;
  if (isJsonEqual(merged, local)) return hasNewMessages;
  collection.put(merged);
  return true;
}

/** Restores the fields of a document that still have their initial value locally. */
export function mergeDocument({ document, value }: DocumentEntry): void {
  const localFields = new Map<string, unknown>(Object.entries(document.get()));
  const initialFields = new Map<string, unknown>(Object.entries(document.initial));
  const changes = Object.entries(value).filter(([field, backedUpValue]) => {
    const localValue = localFields.get(field);
    return (
      isJsonEqual(localValue, initialFields.get(field)) && !isJsonEqual(localValue, backedUpValue)
    );
  });
  if (changes.length > 0) document.set(Object.fromEntries(changes));
}

/** Files are immutable, so an existing file with the same id is kept. */
export async function mergeFile({ id, base64 }: FileEntry): Promise<void> {
  if (!(await fileUri(id))) await keepFile(toByteArray(base64), id);
}
