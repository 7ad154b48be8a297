import { setTimeout } from 'node:timers/promises';

/** Pieces that join to exactly the text. */
export function wordsOf(text: string): string[] {
  return text.match(/\S+\s*|\s+/g) ?? [];
}

export async function pause(ms = 0): Promise<void> {
  if (ms > 0) await setTimeout(ms);
}

/** Rejects once the signal is aborted, and never settles otherwise. */
export function untilAborted(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    const stop = () => reject(new Error('Cancelled.'));
    if (signal.aborted) stop();
    else signal.addEventListener('abort', stop, { once: true });
  });
}
