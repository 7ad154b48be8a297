import type { Logger } from './log';

/**
 * Does the work every `ms`, never twice at once. A run of failures, such as a database outage, is
 * logged once. The returned function stops it and waits for work in progress.
 */
export function repeat(ms: number, work: () => Promise<unknown>, log: Logger): () => Promise<void> {
  let running: Promise<void> | undefined;
  let failing = false;
  const attempt = async () => {
    try {
      await work();
      failing = false;
    } catch (err) {
      if (!failing) log.warn({ err }, 'Background work failed and will be tried again');
      failing = true;
    }
  };
  const timer = setInterval(() => {
    running ??= attempt().finally(() => (running = undefined));
  }, ms);
  return async () => {
    clearInterval(timer);
    await running;
  };
}
