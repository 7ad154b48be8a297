import { createYielder } from '@/services/yielder';

export interface TaskOptions {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** Adds `amount` to the progress and yields to the event loop. Rejects once the task is aborted. */
export type AdvanceProgress = (amount: number) => Promise<void>;

export function trackProgress({ signal, onProgress }: TaskOptions, total: number): AdvanceProgress {
  const yieldToEventLoop = createYielder();
  let completed = 0;
  return async (amount) => {
    completed += amount;
    onProgress(completed / Math.max(total, 1));
    await yieldToEventLoop();
    signal.throwIfAborted();
  };
}
