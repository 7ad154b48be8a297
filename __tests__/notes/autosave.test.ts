import { expect, test, vi } from 'vitest';

import { notes, notesFeature } from '@/features/notes';
import { deleteNote, noteRemover } from '@/features/notes/actions';
import { flushEdits, queueEdit } from '@/features/notes/autosave';
import { createNote } from '@/features/notes/store';
import { deleteAllData } from '@/services/lifecycle';
import { saved } from '@/services/storage';

import { startApp } from '../support/app';

vi.mock('@/ui', () => ({ showToast: vi.fn() }));

test('queued edits to different fields are saved together', async () => {
  await startApp([notesFeature]);
  const note = createNote();
  queueEdit(note, { title: 'Seeds' });
  queueEdit(note, { body: 'Beans' });
  await expect.poll(notes.all).toMatchObject([{ title: 'Seeds', body: 'Beans' }]);
});

test('a queued edit is saved when the app enters the background', async () => {
  const phone = await startApp([notesFeature]);
  queueEdit(createNote(), { body: 'Beans' });
  phone.setForeground(false);
  await saved();
  await phone.restart();
  expect(notes.all()).toMatchObject([{ body: 'Beans' }]);
});

test('a queued edit is not written after all data is deleted', async () => {
  const phone = await startApp([notesFeature]);
  queueEdit(createNote(), { body: 'Beans' });
  await deleteAllData();
  phone.setForeground(false);
  expect(notes.all()).toEqual([]);
});

test.each([
  ['by itself', deleteNote],
  ['with its folder', (note) => noteRemover.removeItems([note])],
])('a queued edit does not restore a note that was deleted %s', async (_, removeNote) => {
  await startApp([notesFeature]);
  const note = createNote();
  notes.put(note);
  queueEdit(note, { body: 'Beans' });
  await removeNote(note);
  flushEdits();
  expect(notes.all()).toEqual([]);
});
