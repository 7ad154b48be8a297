import { router } from 'expo-router';

import { confirmRemoval } from '@/features/access';
import type { ItemRemover } from '@/features/folders';
import { formatBytes, i18n } from '@/i18n';
import { pickFiles, shareFile } from '@/services/files';
import { dependantsOf } from '@/services/lifecycle';
import { saved } from '@/services/storage';
import { showToast } from '@/ui';

import { flushEdits } from './autosave';
import type { Note } from './model/note';
import { MAX_NOTE_FILE_BYTES, readNoteFile } from './model/read-note-file';
import { createNote, getNoteTitle, notes } from './store';

const t = i18n.getFixedT(null, ['notes', 'common']);

export async function saveAsNote(fields: Pick<Note, 'title' | 'body'>): Promise<void> {
  const note = createNote(fields);
  notes.put(note);
  await saved();
  showToast({
    message: t('saved'),
    action: { label: t('common:open'), onPress: () => router.navigate(`/notes/${note.id}`) },
  });
}

export function shareNote(note: Note): Promise<void> {
  return shareFile({
    name: `${getNoteTitle(note)}.md`,
    mediaType: 'text/markdown',
    content: note.body,
  });
}

/** Asks for confirmation only if a job uses `note`. Returns whether the note was deleted. */
export async function deleteNote(note: Note): Promise<boolean> {
  const subject = { kind: 'note', id: note.id } as const;
  if (dependantsOf(subject).length > 0) {
    const isConfirmed = await confirmRemoval(subject, {
      title: t('delete.title', { name: getNoteTitle(note) }),
      message: t('delete.message'),
      confirmLabel: t('common:delete'),
    });
    if (!isConfirmed) return false;
  }
  // A queued edit would store the note again.
  flushEdits();
  const { undo, finish } = notes.takeOut(note.id);
  showToast({
    message: t('deleted'),
    action: { label: t('common:undo'), onPress: undo },
    onLapse: finish,
  });
  return true;
}

export const noteRemover: ItemRemover<Note> = {
  getWarnings(removedNotes) {
    const jobs = removedNotes.flatMap(({ id }) => dependantsOf({ kind: 'note', id }));
    const jobNames = new Set(jobs.map(({ name }) => name));
    return [...jobNames].map((name) => t('delete.usedBy', { name }));
  },
  removeItems(removedNotes) {
    flushEdits();
    notes.remove(...removedNotes.map(({ id }) => id));
  },
};

/** Creates a note from each picked file. Returns an error message for each rejected file. */
export async function importNotes(): Promise<string[]> {
  const files = await pickFiles({ multiple: true });
  const errors: string[] = [];
  for (const file of files) {
    const result = await readNoteFile(file);
    if ('error' in result) {
      errors.push(
        t(`import.${result.error}`, { name: file.name, limit: formatBytes(MAX_NOTE_FILE_BYTES) }),
      );
    } else {
      notes.put(createNote(result));
    }
  }
  await saved();
  const importedCount = files.length - errors.length;
  if (importedCount > 0) showToast({ message: t('import.done', { count: importedCount }) });
  return errors;
}
