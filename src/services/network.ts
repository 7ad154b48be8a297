import type { Fetch } from '@consort/engine/net';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { platform } from './platform/current';

export const appFetch: Fetch = (input, init) => {
  // A browser's fetch refuses to be called as a method of another object.
  const { fetch } = platform();
  return fetch(input, init);
};

/** There is a network interface. It may reach a home server and still have no internet. */
export const isOnline = (): boolean => onlineManager.isOnline();

const subscribe = (onChange: () => void) => onlineManager.subscribe(onChange);

export const useIsOnline = (): boolean => useSyncExternalStore(subscribe, isOnline);
