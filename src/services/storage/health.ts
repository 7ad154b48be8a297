import { create } from 'zustand';

interface StorageHealth {
  /** Why the oldest unsaved change could not be written. It is tried again until it can. */
  writeFailure: 'full' | 'failed' | null;
}

export const useStorageHealth = create<StorageHealth>(() => ({
  writeFailure: null,
}));

/** As SQLite, iOS, POSIX and browsers word it. */
const DISK_FULL = /full|no space|enough space|out of space|ENOSPC|quota/i;

export const writeFailureOf = (error: unknown) =>
  DISK_FULL.test(String(error)) ? ('full' as const) : ('failed' as const);
