import type { Replica } from './replica';
import { readRunUpdate, type RunUpdate } from './store';
import { throughOutage } from './through-outage';

/** How often to look for what another replica stored. This one's own changes are told at once. */
const POLL_MS = 300;

/** Gives the run and its new events, often none, until it ends or is deleted, or `signal` aborts. */
export async function* followRun(
  { db, changes }: Replica,
  id: string,
  signal: AbortSignal,
): AsyncGenerator<RunUpdate, void> {
  let wake = () => {};
  const notice = () => wake();
  const poll = setInterval(notice, POLL_MS);
  changes.on(id, notice);
  try {
    for (let after = 0; !signal.aborted;) {
      const woken = new Promise<void>((resolve) => (wake = resolve));
      const update = await throughOutage(() => readRunUpdate(db, id, after), signal);
      if (!update) return;
      yield update;
      if (update.run.endedAt !== null) return;
      after = update.batches.at(-1)?.at(-1)?.seq ?? after;
      await woken;
    }
  } finally {
    clearInterval(poll);
    changes.off(id, notice);
  }
}
