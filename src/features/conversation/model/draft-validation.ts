import { takesMediaType, type ModelInfo } from '@consort/engine/providers';
import type { NoteSnapshot } from '@consort/engine/transcript';

import { getNotesLimitError, snapshotNotes } from '@/features/notes';

import type { DraftContent } from './draft';

type DraftItems = Pick<DraftContent, 'noteIds' | 'noteSnapshots' | 'attachments'>;

export type DraftError =
  | { type: 'notesTooLong'; message: string }
  | { type: 'unsupportedAttachments'; fileNames: string[] };

/** The notes to send. One that is attached again replaces the edited message's copy of it. */
export function getDraftNotes({ noteIds, noteSnapshots }: DraftItems): NoteSnapshot[] {
  return [...noteSnapshots.filter(({ id }) => !noteIds.includes(id)), ...snapshotNotes(noteIds)];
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
