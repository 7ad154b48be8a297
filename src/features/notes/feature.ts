import type { Feature } from '@/services/lifecycle';
import { sortNewestFirst } from '@/services/sort-newest-first';

import { flushEdits } from './autosave';
import { findNotes } from './model/find-notes';
import { notes, getNoteTitle } from './store';

export const notesFeature: Feature = {
  records: [notes],
  onBackground: flushEdits,
  stopWork: flushEdits,
  search: (matcher) =>
    sortNewestFirst(findNotes(notes.all(), matcher)).map((note) => ({
      id: note.id,
      title: getNoteTitle(note),
      excerpt: matcher.excerpt(note.body),
      updatedAt: note.updatedAt,
      href: `/notes/${note.id}`,
    })),
};
