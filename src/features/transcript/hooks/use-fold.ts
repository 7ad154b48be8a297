import { createContext, use, useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';

import { usePreferences } from '@/stores/preferences';

/** Long enough to see the last step finish. */
const FOLD_DELAY_MS = 900;

/** What the user has opened or closed. It is kept by the thread, since rows unmount out of view. */
export const createFolds = () => createStore<Record<string, boolean>>(() => ({}));

export const FoldsContext = createContext(createFolds());

/** The path of the fold that this one is inside. */
export const OuterFoldContext = createContext('');

const SEPARATOR = '\n';

export interface Fold {
  open: boolean;
  toggle: () => void;
  path: string;
}

function useLingering(live: boolean): boolean {
  const [lingering, setLingering] = useState(live);
  if (live && !lingering) setLingering(true);
  useEffect(() => {
    if (live || !lingering) return;
    const timer = setTimeout(() => setLingering(false), FOLD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [live, lingering]);
  return lingering;
}

/** Open while `live` or by preference, until the user says otherwise. */
export function useFold(id: string, live = false): Fold {
  const folds = use(FoldsContext);
  const path = use(OuterFoldContext) + SEPARATOR + id;
  const chosen = useStore(folds, (choices) => choices[path]);
  const preferred = usePreferences(({ stepsExpanded }) => stepsExpanded);
  const lingering = useLingering(live);
  const open = chosen ?? (preferred || lingering);

  function toggle() {
    // Those around it stay open too, or they would fold away what the user is reading.
    const outer = path
      .split(SEPARATOR)
      .map((_, depth, ids) => [ids.slice(0, depth).join(SEPARATOR), true] as const);
    folds.setState({ ...Object.fromEntries(outer), [path]: !open });
  }

  return { open, toggle, path };
}
