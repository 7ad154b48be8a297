/**
 * Runs the work one at a time. Each caller gets a run that began after its call, so the result is
 * never stale, and callers that wait together share that run.
 */
export function coalesce<Result>(work: () => Promise<Result>): () => Promise<Result> {
  let previous: Promise<unknown> = Promise.resolve();
  let upcoming: Promise<Result> | undefined;
  return () => {
    if (upcoming) return upcoming;
    upcoming = previous.then(() => {
      upcoming = undefined;
      return work();
    });
    previous = upcoming.catch(() => undefined);
    return upcoming;
  };
}
