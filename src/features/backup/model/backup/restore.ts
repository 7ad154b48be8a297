import { Buffer } from 'buffer';

import { fileUri, keepFile, type PickedFile } from '@/services/files';
import { announce } from '@/services/lifecycle';
import { readSecret } from '@/services/secrets';
import {
  declaredCollections,
  endIfStreaming,
  mapLine,
  mergeTranscript,
  releaseFiles,
  saved,
} from '@/services/storage';

import type { Work } from '../work';
import type { Entry } from './format';
import { backupWins, fieldsToRestore } from './merge-rules';
import { readBackup } from './read-backup';

type Outcome = 'added' | 'updated' | 'unchanged';

export interface RestoreResult extends Record<Outcome, number> {
  /** The keys and servers that this phone has no secret for. */
  secretsToEnter: string[];
}

/** A backup that is whole and valid, with the phone's ids for things that it knows by others. */
export interface CheckedBackup {
  file: PickedFile;
  ownIds: Map<string, string>;
}

const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** Reads all of a file and changes nothing. It throws a FileProblem if any of it is unusable. */
export async function checkBackup(file: PickedFile, work: Work): Promise<CheckedBackup> {
  const ownIds = new Map<string, string>();
  for await (const entry of readBackup(file, work)) {
    if (entry.type !== 'record') continue;
    const { collection, value } = entry;
    const identity = collection.identityOf?.(value);
    if (identity === undefined || collection.get(value.id)) continue;
    const own = collection.all().find((record) => collection.identityOf?.(record) === identity);
    if (own) ownIds.set(value.id, own.id);
  }
  return { file, ownIds };
}

async function restoreRecord(entry: Extract<Entry, { type: 'record' }>): Promise<Outcome> {
  const { collection, value, messages } = entry;
  const { id } = value;
  const backedUp = collection.restored?.(value) ?? value;
  let gainedMessages = false;
  if (collection.ownsMessages) {
    const settled = mapLine(messages, (message) => endIfStreaming({ ...message, ownerId: id }));
    const show = backupWins(collection.get(id), backedUp) ? 'added' : 'stored';
    gainedMessages = (await mergeTranscript(id, settled, show)).changed;
  }

  const own = collection.get(id);
  if (!own) {
    collection.put(backedUp);
    return 'added';
  }
  const [newer, older] = backupWins(own, backedUp) ? [backedUp, own] : [own, backedUp];
  if (newer === own && !gainedMessages) return 'unchanged';
  collection.put(collection.merged?.(newer, older) ?? newer);
  return 'updated';
}

async function missingSecrets(): Promise<string[]> {
  const labels = [];
  for (const collection of declaredCollections()) {
    for (const record of collection.all()) {
      const secret = collection.secretOf?.(record);
      if (secret && !(await readSecret(secret.name, secret.address))) labels.push(secret.label);
    }
  }
  return labels;
}

/** Merges a backup into the phone's data. Doing so again, after a crash too, adds nothing twice. */
export async function restoreBackup(
  { file, ownIds }: CheckedBackup,
  work: Work,
): Promise<RestoreResult> {
  const counts = { added: 0, updated: 0, unchanged: 0 };
  const filesAdded = [];
  const withOwnIds = (line: string) => line.replace(UUID, (id) => ownIds.get(id) ?? id);

  for await (const entry of readBackup(file, work, ownIds.size > 0 ? withOwnIds : undefined)) {
    if (entry.type === 'record') {
      counts[await restoreRecord(entry)]++;
    } else if (entry.type === 'document') {
      const { document, value } = entry;
      const fields = fieldsToRestore(document.get(), document.initial, value);
      if (Object.keys(fields).length > 0) document.set(fields);
    } else if (!(await fileUri(entry.id))) {
      filesAdded.push(
        await keepFile(new Uint8Array(Buffer.from(entry.base64, 'base64')), entry.id),
      );
    }
    await saved();
  }
  await releaseFiles(filesAdded);
  announce('afterRestore');
  return { ...counts, secretsToEnter: await missingSecrets() };
}
