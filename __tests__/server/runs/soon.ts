import { expect } from 'vitest';

/** Waits long enough for a takeover on a loaded machine. */
export const soon = <Value>(read: () => Value) =>
  expect.poll(read, { timeout: 90_000, interval: 100 });
