import type { Page } from '@playwright/test';

declare global {
  var openTransactionCount: number | undefined;
}

/** Runs in the page, and counts its open IndexedDB transactions. */
function countTransactions() {
  // eslint-disable-next-line @typescript-eslint/unbound-method -- It is called through apply().
  const openTransaction = IDBDatabase.prototype.transaction;
  const addToCount = (delta: number) => {
    globalThis.openTransactionCount = (globalThis.openTransactionCount ?? 0) + delta;
  };
  IDBDatabase.prototype.transaction = function (...args) {
    const transaction = openTransaction.apply(this, args);
    addToCount(1);
    for (const type of ['complete', 'abort'])
      transaction.addEventListener(type, () => addToCount(-1));
    return transaction;
  };
}

/**
 * Makes `page.goto` and `page.reload` wait for storage writes that have already started. Both end
 * the app's process, and a test calls them within milliseconds of a change, which no user can.
 */
export async function waitForWritesBeforeNavigation(page: Page) {
  await page.addInitScript(countTransactions);
  const waitForWrites = () => page.waitForFunction(() => !globalThis.openTransactionCount);
  const goto = page.goto.bind(page);
  const reload = page.reload.bind(page);
  page.goto = async (url, options) => {
    await waitForWrites();
    return goto(url, options);
  };
  page.reload = async (options) => {
    await waitForWrites();
    return reload(options);
  };
}
