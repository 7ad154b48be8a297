import { createContext } from 'react';

import { setPlatform } from './current';
import { phonePlatform } from './phone';
import type { Platform } from './types';

/** What an entry point hands in, in place of the phone's own. */
export const PlatformContext = createContext<Partial<Platform>>({});

export function installPlatform(handedIn: Partial<Platform>): void {
  setPlatform({ ...phonePlatform, ...handedIn });
}
