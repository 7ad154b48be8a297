import { useCallback, useSyncExternalStore } from 'react';

import { getSearchableFeatures, type FoundNote } from '@/services/lifecycle';
import type { Matcher } from '@/services/text-search';

import { newestFirst } from '../model/list';

const found = new WeakMap<Matcher, FoundNote[]>();

function notesFor(matcher: Matcher): FoundNote[] {
  const notes =
    found.get(matcher) ??
    newestFirst(getSearchableFeatures().flatMap((feature) => feature.search?.(matcher) ?? []));
  found.set(matcher, notes);
  return notes;
}

/** The notes that match, kept true while one of them is edited or deleted. */
export function useFoundNotes(matcher: Matcher): FoundNote[] {
  const subscribe = useCallback(
    (onChange: () => void) => {
      const searchAgain = () => {
        found.delete(matcher);
        onChange();
      };
      const stops = getSearchableFeatures()
        .flatMap(({ records = [] }) => records)
        .map((records) => records.subscribe(searchAgain));
      return () => stops.forEach((stop) => stop());
    },
    [matcher],
  );
  return useSyncExternalStore(subscribe, () => notesFor(matcher));
}
