import { createPacer } from '@/services/pace';

/** How a screen follows and cancels a long piece of work. */
export interface Work {
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** Gives what a long loop awaits after each part. That throws once the work is cancelled. */
export function trackProgress(work: Work, total: number): (part: number) => Promise<void> {
  const pace = createPacer();
  let done = 0;
  return async (part) => {
    done += part;
    work.onProgress(done / Math.max(total, 1));
    await pace();
    if (work.signal.aborted) throw new Error('Cancelled.');
  };
}
