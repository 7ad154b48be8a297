import { platform } from '../platform/current';
import { saved } from './database';
import { declaredCollections } from './declarations';
import { useStorageHealth } from './health';
import { removeTranscript, transcriptOwners } from './messages/whole-transcripts';

/** An unreadable record may be the one that names a file or owns a transcript. */
const areAllRecordsReadable = () => useStorageHealth.getState().unreadable === 0;

const getReferencedFileIds = () => declaredCollections().flatMap((records) => records.filesInUse());

/** Deletes the files in `ids` that no record references. The next launch retries failed deletions. */
export async function releaseFiles(ids: string[]): Promise<void> {
  if (ids.length === 0 || !areAllRecordsReadable()) return;
  const { files } = platform();
  try {
    // A file is deleted only after the removal of its last reference is durable, and only if no
    // record has referenced it again in the meantime.
    const referencedBeforeSave = getReferencedFileIds();
    await saved();
    const referencedIds = new Set([...referencedBeforeSave, ...getReferencedFileIds()]);
    for (const id of ids) if (!referencedIds.has(id)) await files.remove(id);
  } catch {
    return;
  }
}

/** Returns the owner ids of the transcripts that no record owns. */
export function findOrphanedTranscripts(): string[] {
  const ownerCollections = declaredCollections().filter(({ ownsMessages }) => ownsMessages);
  return transcriptOwners().filter((id) => !ownerCollections.some(({ get }) => get(id)));
}

/** Deletes the messages and files of records whose creation or deletion was interrupted. */
export async function sweepOrphans(): Promise<void> {
  if (!areAllRecordsReadable()) return;
  for (const ownerId of findOrphanedTranscripts()) removeTranscript(ownerId);
  await releaseFiles(await platform().files.list());
}
