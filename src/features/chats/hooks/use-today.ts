import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const CHECK_EVERY_MS = 60_000;

function subscribe(check: () => void): () => void {
  const timer = setInterval(check, CHECK_EVERY_MS);
  const stopWatching = focusManager.subscribe(check);
  return () => {
    clearInterval(timer);
    stopWatching();
  };
}

/** The start of today, which moves on at midnight. */
export const useToday = (): number =>
  useSyncExternalStore(subscribe, () => new Date().setHours(0, 0, 0, 0));
