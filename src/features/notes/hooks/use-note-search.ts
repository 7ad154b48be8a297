import { useMemo, useState } from 'react';

import { sortNewestFirst } from '@/services/sort-newest-first';
import { createMatcher } from '@/services/text-search';

import { findNotes } from '../model/find-notes';
import { notes } from '../store';

/** Returns all notes, newest first. `searchResults` is undefined while the query is blank. */
export function useNoteSearch() {
  const [query, setQuery] = useState('');
  const storedNotes = notes.useAll();
  const allNotes = useMemo(() => sortNewestFirst(storedNotes), [storedNotes]);
  const matcher = useMemo(() => createMatcher(query), [query]);
  const searchResults = useMemo(
    () => (matcher ? findNotes(allNotes, matcher) : undefined),
    [allNotes, matcher],
  );
  return { allNotes, searchResults, matcher, setQuery };
}
