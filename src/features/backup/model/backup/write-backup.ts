import { Buffer } from 'buffer';

import { readFile, shareFile } from '@/services/files';
import { isUnreadable, readTranscript } from '@/services/storage';

import { trackProgress, type Work } from '../work';
import { backedUpRecords, HEADER, type StoredEntry } from './format';

/** Files come before the records that name them, so a restore that is cut short lacks none. */
async function* entries(work: Work): AsyncGenerator<StoredEntry> {
  const collections = [];
  for (const records of backedUpRecords()) {
    if (records.kind === 'collection') collections.push(records);
    else yield { type: 'document', name: records.name, value: records.get() };
  }
  const listed = collections.flatMap((collection) =>
    collection.all().map(({ id }) => ({ collection, id })),
  );
  const advance = trackProgress(work, listed.length);
  const filesWritten = new Set<string>();

  for (const { collection, id } of listed) {
    await advance(1);
    const messages = collection.ownsMessages ? await readTranscript(id) : undefined;
    const value = collection.get(id);
    // A placeholder is worth keeping only for the messages that it owns.
    if (!value || (isUnreadable(value) && !messages?.length)) continue;
    for (const fileId of collection.filesOf?.(value) ?? []) {
      const bytes = filesWritten.has(fileId) ? null : await readFile(fileId);
      filesWritten.add(fileId);
      if (bytes) yield { type: 'file', id: fileId, base64: Buffer.from(bytes).toString('base64') };
    }
    yield { type: 'record', name: collection.name, value, messages };
  }
}

async function* lines(work: Work, now: Date): AsyncGenerator<string> {
  const line = (value: object) => `${JSON.stringify(value)}\n`;
  let count = 0;
  yield line({ ...HEADER, createdAt: now.toISOString() });
  for await (const entry of entries(work)) {
    count++;
    yield line(entry);
  }
  yield line({ type: 'end', entries: count } satisfies StoredEntry);
}

/** Hands the user one file with everything but keys and tokens. */
export function shareBackup(work: Work, now = new Date()): Promise<void> {
  const day = [now.getFullYear(), now.getMonth() + 1, now.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
  return shareFile({
    name: `consort-backup-${day}.jsonl`,
    mediaType: 'application/octet-stream',
    content: lines(work, now),
  });
}
