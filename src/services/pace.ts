const WORK_MS = 40;

/** For long loops. Awaiting what it gives lets the screen draw and take touches now and then. */
export function createPacer(): () => Promise<void> {
  let lastPause = Date.now();
  return async () => {
    if (Date.now() - lastPause < WORK_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    lastPause = Date.now();
  };
}
