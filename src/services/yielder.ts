const TIME_SLICE_MS = 40;

/**
 * Returns a function for a long loop to await on every iteration. It yields to the event loop once
 * per `TIME_SLICE_MS`, so that rendering and touch handling continue.
 */
export function createYielder(): () => Promise<void> {
  let sliceStartedAt = Date.now();
  return async () => {
    if (Date.now() - sliceStartedAt < TIME_SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartedAt = Date.now();
  };
}
