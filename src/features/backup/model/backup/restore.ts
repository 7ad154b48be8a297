import type { PickedFile } from '@/services/files';
import { announce } from '@/services/lifecycle';
import { readSecret } from '@/services/secrets';
import { declaredCollections, releaseFiles, saved } from '@/services/storage';

import type { TaskOptions } from '../progress';
import type { RecordEntry } from './format';
import { createIdMap, remapIds, type IdMap } from './id-map';
import { mergeDocument, mergeFile, mergeRecord } from './merge-entry';
import { readBackup } from './read-backup';

export interface RestoreResult {
  /** Keyed by collection name. `restored` counts added and updated records. */
  recordCounts: Record<string, { restored: number; unchanged: number }>;
  /** The provider keys and servers whose secret is not in this device's keychain. */
  missingSecrets: { collectionName: string; label: string }[];
}

interface ValidatedBackup {
  file: PickedFile;
  idMap: IdMap;
}

/** Reads all of `file` without writing anything. Throws a FileError if any part is invalid. */
export async function validateBackup(
  file: PickedFile,
  options: TaskOptions,
): Promise<ValidatedBackup> {
  const entriesWithNaturalKey: RecordEntry[] = [];
  for await (const entry of readBackup(file, options)) {
    if (entry.type === 'record' && 'getNaturalKey' in entry.collection) {
      entriesWithNaturalKey.push(entry);
    }
  }
  return { file, idMap: createIdMap(entriesWithNaturalKey) };
}

async function findMissingSecrets(): Promise<RestoreResult['missingSecrets']> {
  const missingSecrets = [];
  for (const collection of declaredCollections()) {
    for (const record of collection.all()) {
      const secret = collection.secretOf?.(record);
      if (secret && !(await readSecret(secret.name, secret.address))) {
        missingSecrets.push({ collectionName: collection.name, label: secret.label });
      }
    }
  }
  return missingSecrets;
}

/** Merges a backup into local data. It is idempotent, so an interrupted restore can be repeated. */
export async function restoreBackup(
  { file, idMap }: ValidatedBackup,
  options: TaskOptions,
): Promise<RestoreResult> {
  const recordCounts: RestoreResult['recordCounts'] = {};
  const fileIds = [];

  for await (const entry of readBackup(file, options, (line) => remapIds(line, idMap))) {
    if (entry.type === 'record') {
      const counts = (recordCounts[entry.collection.name] ??= { restored: 0, unchanged: 0 });
      if (await mergeRecord(entry)) counts.restored++;
      else counts.unchanged++;
    } else if (entry.type === 'document') {
      mergeDocument(entry);
    } else {
      await mergeFile(entry);
      fileIds.push(entry.id);
    }
    // Backpressure: without it the write queue would hold the whole backup in memory.
    await saved();
  }
  await releaseFiles(fileIds);
  announce('afterRestore');
  return { recordCounts, missingSecrets: await findMissingSecrets() };
}
