import { createContext, use, useEffect, useMemo, useState } from 'react';
import { createStore, useStore } from 'zustand';

import { usePreferences } from '@/stores/preferences';

/** The delay between the end of live work and its automatic fold. */
const FOLD_DELAY_MS = 900;

const PATH_SEPARATOR = '\n';

/** Explicit open states by fold path. The thread holds them because rows unmount off screen. */
export const createFoldStore = () => createStore<Record<string, boolean>>(() => ({}));

export const FoldsContext = createContext({
  store: createFoldStore(),
  /** The user has scrolled away from the end of the thread. */
  isScrolledBack: false,
  /** Called before a toggle by the user is rendered. */
  onToggle: () => {},
});

/** The path of the enclosing fold. */
export const OuterFoldContext = createContext('');

export const joinFoldPath = (outerPath: string, id: string): string =>
  outerPath + PATH_SEPARATOR + id;

export interface Fold {
  open: boolean;
  toggle: () => void;
  path: string;
}

/** Returns true while `live` is true, and for `FOLD_DELAY_MS` afterwards. */
function useRecentlyLive(live: boolean): boolean {
  const [recentlyLive, setRecentlyLive] = useState(live);
  if (live && !recentlyLive) setRecentlyLive(true);
  useEffect(() => {
    if (live || !recentlyLive) return;
    const timer = setTimeout(() => setRecentlyLive(false), FOLD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [live, recentlyLive]);
  return recentlyLive;
}

/** A fold that is open while `live` or by preference, unless the user has toggled it. */
export function useFold(id: string, live = false): Fold {
  const { store, isScrolledBack, onToggle } = use(FoldsContext);
  const path = joinFoldPath(use(OuterFoldContext), id);
  const explicitlyOpen = useStore(store, (openStates) => openStates[path]);
  const openByDefault = usePreferences(({ stepsExpanded }) => stepsExpanded);
  const recentlyLive = useRecentlyLive(live);
  const open = explicitlyOpen ?? (openByDefault || recentlyLive);

  // A user who scrolled back may be reading this content, so it must not fold automatically.
  const shouldPinOpen = isScrolledBack && recentlyLive && explicitlyOpen === undefined;
  useEffect(() => {
    if (shouldPinOpen) store.setState({ [path]: true });
  }, [shouldPinOpen, store, path]);

  return useMemo(() => {
    function toggle() {
      // Enclosing folds are pinned open for the same reason.
      const outerStates = path
        .split(PATH_SEPARATOR)
        .map((_, depth, ids) => [ids.slice(0, depth).join(PATH_SEPARATOR), true] as const);
      onToggle();
      store.setState({ ...Object.fromEntries(outerStates), [path]: !open });
    }

    return { open, toggle, path };
  }, [open, path, store, onToggle]);
}
