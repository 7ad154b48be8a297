import { fromByteArray } from 'base64-js';

import { readFile, shareFile } from '@/services/files';
import { isUnreadable, readTranscript } from '@/services/storage';

import { trackProgress, type TaskOptions } from '../progress';
import { BACKUP_HEADER, getBackedUpStores, type SerializedEntry } from './format';

/** Each file precedes the first record that references it, so a partial restore is consistent. */
async function* readEntries(options: TaskOptions): AsyncGenerator<SerializedEntry> {
  const collections = [];
  for (const store of getBackedUpStores()) {
    if (store.kind === 'collection') collections.push(store);
    else yield { type: 'document', name: store.name, value: store.get() };
  }
  const recordRefs = collections.flatMap((collection) =>
    collection.all().map(({ id }) => ({ collection, id })),
  );
  const advanceProgress = trackProgress(options, recordRefs.length);
  const writtenFileIds = new Set<string>();

  for (const { collection, id } of recordRefs) {
    await advanceProgress(1);
    const messages = collection.ownsMessages ? await readTranscript(id) : undefined;
    const record = collection.get(id);
    // The placeholder of an unreadable record is backed up only if it owns messages.
    if (!record || (isUnreadable(record) && !messages?.length)) continue;
    for (const fileId of collection.filesOf?.(record) ?? []) {
      if (writtenFileIds.has(fileId)) continue;
      writtenFileIds.add(fileId);
      const bytes = await readFile(fileId);
      if (bytes) yield { type: 'file', id: fileId, base64: fromByteArray(bytes) };
    }
    yield { type: 'record', name: collection.name, value: record, messages };
  }
}

const toJsonLine = (value: object) => `${JSON.stringify(value)}\n`;

async function* serializeBackup(options: TaskOptions, createdAt: Date): AsyncGenerator<string> {
  yield toJsonLine({ ...BACKUP_HEADER, createdAt: createdAt.toISOString() });
  let entryCount = 0;
  for await (const entry of readEntries(options)) {
    entryCount++;
    yield toJsonLine(entry);
  }
  yield toJsonLine({ type: 'end', entryCount } satisfies SerializedEntry);
}

/** Writes every backed-up record, message and file to one file and opens the share sheet. */
export function shareBackup(options: TaskOptions): Promise<void> {
  const now = new Date();
  const localDate = [now.getFullYear(), now.getMonth() + 1, now.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
  return shareFile({
    name: `consort-backup-${localDate}.jsonl`,
    mediaType: 'application/octet-stream',
    content: serializeBackup(options, now),
  });
}
