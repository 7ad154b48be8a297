import type { Page } from '@playwright/test';

/**
 * Makes IndexedDB reads (`get`) or writes (`put`) throw, from the next page load until the returned
 * function is called.
 */
export async function failStorage(page: Page, methodName: 'get' | 'put', errorName: string) {
  await page.addInitScript(
    ([method, name]) => {
      const prototype: any = IDBObjectStore.prototype;
      prototype[method] = new Proxy(prototype[method], {
        apply(target, store, args) {
          if (sessionStorage.getItem('isStorageRepaired')) return target.apply(store, args);
          throw new DOMException('Simulated storage failure', name);
        },
      });
    },
    [methodName, errorName] as const,
  );
  return () => page.evaluate(() => sessionStorage.setItem('isStorageRepaired', 'true'));
}

/** Blocks the reads of a picked file after `readCount` reads, until the returned function is called. */
export async function pauseFileReads(page: Page, readCount: number) {
  await page.evaluate((allowedCount) => {
    const resumed = new Promise((resolve) => addEventListener('resume-file-reads', resolve));
    const prototype: any = Blob.prototype;
    let callCount = 0;
    prototype.arrayBuffer = new Proxy(prototype.arrayBuffer, {
      async apply(target, blob) {
        if (++callCount > allowedCount) await resumed;
        return target.call(blob);
      },
    });
  }, readCount);
  return () => page.evaluate(() => dispatchEvent(new Event('resume-file-reads')));
}
