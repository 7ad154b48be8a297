import { takesMediaType, type ModelInfo } from '@consort/engine/providers';
import type { NoteSnapshot } from '@consort/engine/transcript';

import { getNotesLimitError, notes, snapshotNotes } from '@/features/notes';

import { isContentEmpty, type DraftContent, type DraftItems } from './draft';

export type DraftError =
  | { type: 'notesTooLong'; message: string }
  | { type: 'unsupportedAttachments'; fileNames: string[] };

/** The notes to send. One that is attached again replaces the edited message's copy of it. */
export function getDraftNotes({ noteIds, noteSnapshots }: DraftItems): NoteSnapshot[] {
  return [...noteSnapshots.filter(({ id }) => !noteIds.includes(id)), ...snapshotNotes(noteIds)];
}

/** A note that was deleted after it was attached does not count as content. */
export function hasSendableContent(content: DraftContent): boolean {
  return !isContentEmpty({ ...content, noteIds: content.noteIds.filter((id) => notes.get(id)) });
}

/** The reason why `items` cannot be sent to `model`, if there is one. */
export function validateDraft(items: DraftItems, model: ModelInfo): DraftError | undefined {
  const message = getNotesLimitError(getDraftNotes(items));
  if (message) return { type: 'notesTooLong', message };
  const fileNames = items.attachments
    .filter(({ mediaType }) => !takesMediaType(model, mediaType))
    .map(({ name }) => name);
  return fileNames.length > 0 ? { type: 'unsupportedAttachments', fileNames } : undefined;
}
