import { platform } from '../platform/current';
import { saved } from './database';
import { declaredCollections } from './declarations';
import { useStorageHealth } from './health';
import { removeTranscript, transcriptOwners } from './messages/whole-transcripts';

/** An unreadable record may be the one that names a file or owns a transcript. */
const knowsEveryRecord = () => useStorageHealth.getState().unreadable === 0;

/** Deletes those of the files that no record names. What it cannot delete, a later launch does. */
export async function releaseFiles(ids: string[]): Promise<void> {
  if (ids.length === 0 || !knowsEveryRecord()) return;
  const { files } = platform();
  try {
    const used = new Set(declaredCollections().flatMap((records) => records.filesInUse()));
    // No record on disk may be left naming a file that is gone.
    await saved();
    for (const id of ids) if (!used.has(id)) await files.remove(id);
  } catch {
    return;
  }
}

/** Deletes the messages and files of records that were being made or deleted when the app ended. */
export async function sweepOrphans(): Promise<void> {
  if (!knowsEveryRecord()) return;
  const owners = declaredCollections().filter(({ ownsMessages }) => ownsMessages);
  for (const id of transcriptOwners()) {
    if (!owners.some((records) => records.get(id))) removeTranscript(id);
  }
  await releaseFiles(await platform().files.list());
}
