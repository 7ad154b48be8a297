import { setTimeout } from 'node:timers/promises';

import { untilAborted } from '@consort/engine/net';

/** Pieces that join to exactly the text. */
export function wordsOf(text: string): string[] {
  return text.match(/\S+\s*|\s+/g) ?? [];
}

export async function pause(ms = 0): Promise<void> {
  if (ms > 0) await setTimeout(ms);
}

/** For a tool or an agent that never answers: it ends only when it is cancelled. */
export function hang(signal: AbortSignal): Promise<never> {
  return untilAborted(new Promise<never>(() => {}), signal);
}
