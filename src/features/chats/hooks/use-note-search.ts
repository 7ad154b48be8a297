import { useEffect, useMemo, useState } from 'react';

import { getSearchableFeatures, type FoundNote } from '@/services/lifecycle';
import type { Matcher } from '@/services/text-search';

/** Returns the notes that match, and searches again whenever a note changes. */
export function useNoteSearch(matcher: Matcher): FoundNote[] {
  const [features, setFeatures] = useState(getSearchableFeatures);

  useEffect(() => {
    // Each call returns a new array, which invalidates the memoized results.
    const invalidateResults = () => setFeatures(getSearchableFeatures());
    const subscriptions = getSearchableFeatures()
      .flatMap(({ records = [] }) => records)
      .map((records) => records.subscribe(invalidateResults));
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, []);

  return useMemo(
    () => features.flatMap((feature) => feature.search?.(matcher) ?? []),
    [features, matcher],
  );
}
