import type { Platform } from './types';

// Services import this file and not the index, which would load the phone's native modules.
let current: Platform | undefined;

export function setPlatform(next: Platform): void {
  current = next;
}

export function platform(): Platform {
  if (!current) throw new Error('No platform is installed.');
  return current;
}
