import { checkNotes } from '@consort/engine/conductor';
import type { NoteSnapshot } from '@consort/engine/transcript';

import { i18n } from '@/i18n';
import { newId } from '@/services/ids';
import { defineCollection } from '@/services/storage';

import { noteSchema, type Note } from './model/note';

const t = i18n.getFixedT(null, 'notes');

export const createNote = (fields?: Partial<Note>): Note => ({
  id: newId(),
  folderId: null,
  title: '',
  body: '',
  updatedAt: Date.now(),
  ...fields,
});

export const notes = defineCollection({
  name: 'notes',
  schema: noteSchema,
  perKey: 8,
  placeholder: (id) => createNote({ id, updatedAt: 0 }),
});

export function getNoteTitle(note: Note): string {
  return notes.isUnreadable(note) ? t('unreadable') : note.title.trim() || t('untitled');
}

/** Copies the current text of the notes in `ids`, skipping deleted notes. */
export function snapshotNotes(ids: string[]): NoteSnapshot[] {
  return ids
    .flatMap((id) => notes.get(id) ?? [])
    .map((note) => ({ id: note.id, title: getNoteTitle(note), body: note.body }));
}

/** Returns an error message if the total length of `attachedNotes` exceeds the limit. */
export function getNotesLimitError(attachedNotes: { body: string }[]): string | undefined {
  const { fits, total, limit } = checkNotes(attachedNotes);
  return fits ? undefined : t('tooLong', { total, limit });
}
