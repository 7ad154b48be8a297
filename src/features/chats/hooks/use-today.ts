import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 60_000;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  const unsubscribeFromFocus = focusManager.subscribe(onChange);
  return () => {
    clearInterval(timer);
    unsubscribeFromFocus();
  };
}

const getStartOfToday = () => new Date().setHours(0, 0, 0, 0);

/** Returns the timestamp of the last local midnight, and re-renders when the date changes. */
export const useToday = (): number => useSyncExternalStore(subscribeToClock, getStartOfToday);
