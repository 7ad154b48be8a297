import { platform } from '../platform/current';
import { saved } from './database';
import { countUnreadableRecords, declaredCollections } from './declarations';
import { removeTranscript, transcriptOwners } from './messages/whole-transcripts';

const getFileOwners = () => declaredCollections().filter((collection) => 'filesOf' in collection);

const getMessageOwners = () => declaredCollections().filter(({ ownsMessages }) => ownsMessages);

const getReferencedFileIds = () => getFileOwners().flatMap((collection) => collection.filesInUse());

/** Deletes the files in `ids` that no record references. The next launch retries failed deletions. */
export async function releaseFiles(ids: string[]): Promise<void> {
  // An unreadable record could reference any file.
  if (ids.length === 0 || countUnreadableRecords(getFileOwners()) > 0) return;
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
  const ownerCollections = getMessageOwners();
  const hasOwner = (id: string) =>
    ownerCollections.some(
      ({ get, listUnreadableIds }) => get(id) ?? listUnreadableIds().includes(id),
    );
  return transcriptOwners().filter((id) => !hasOwner(id));
}

/** Deletes the messages and files of records whose creation or deletion was interrupted. */
export async function sweepOrphans(): Promise<void> {
  // An unreadable record could own any transcript.
  if (countUnreadableRecords(getMessageOwners()) === 0) {
    for (const ownerId of findOrphanedTranscripts()) removeTranscript(ownerId);
  }
  await releaseFiles(await platform().files.list());
}
