import type { Matcher } from '@/services/text-search';

import type { Note } from './note';

export function findNotes(notes: Note[], matcher: Matcher): Note[] {
  return notes.filter(({ title, body }) => matcher.test(`${title}\n${body}`));
}
