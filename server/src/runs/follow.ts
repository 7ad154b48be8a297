import type { Replica } from './replica';
import { readRunUpdate, type RunUpdate } from './store';
import { throughOutage } from './through-outage';

/** Polling finds other replicas' writes. Local writes arrive at once through `changes`. */
const POLL_INTERVAL_MS = 300;

/** Yields the run with its new batches, if any, until it ends, is deleted or `signal` aborts. */
export async function* followRun(
  { db, changes }: Replica,
  id: string,
  signal: AbortSignal,
): AsyncGenerator<RunUpdate, void> {
  let resolveChange = () => {};
  const notifyChange = () => resolveChange();
  const poll = setInterval(notifyChange, POLL_INTERVAL_MS);
  changes.on(id, notifyChange);
  try {
    for (let afterSeq = 0; !signal.aborted;) {
      const nextChange = new Promise<void>((resolve) => (resolveChange = resolve));
      const update = await throughOutage(() => readRunUpdate(db, id, afterSeq), signal);
      if (!update) return;
      yield update;
      if (update.run.endedAt !== null) return;
      afterSeq = update.batches.at(-1)?.at(-1)?.seq ?? afterSeq;
      await nextChange;
    }
  } finally {
    clearInterval(poll);
    changes.off(id, notifyChange);
  }
}
