import type { Page } from '@playwright/test';

/** Pauses every request that matches `urlPattern` until the returned function is called. */
export async function pauseRequests(page: Page, urlPattern: string) {
  let resumeRequests!: () => void;
  const resumed = new Promise<void>((resolve) => (resumeRequests = resolve));
  await page.route(urlPattern, (route) => resumed.then(() => route.fallback()));
  return resumeRequests;
}

/**
 * Wraps the page's `fetch` from its next load on, and returns a getter for the requested URLs.
 * `originAliases` maps an origin to the loopback origin that receives its requests instead.
 */
export async function recordFetches(page: Page, originAliases: Record<string, string> = {}) {
  await page.addInitScript((aliases) => {
    const originalFetch = fetch;
    const fetchedUrls: string[] = [];
    const recordingFetch = (input: string, init: RequestInit) => {
      const { href, origin } = new URL(input, location.href);
      fetchedUrls.push(href);
      return originalFetch(href.replace(origin, aliases[origin] ?? origin), init);
    };
    Object.assign(globalThis, { fetch: recordingFetch, fetchedUrls });
  }, originAliases);
  return () => page.evaluate<string[]>('fetchedUrls');
}
