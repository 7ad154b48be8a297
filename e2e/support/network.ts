import type { Page } from '@playwright/test';

/** Pauses every request that matches `urlPattern` until the returned function is called. */
export async function pauseRequests(page: Page, urlPattern: string) {
  let resumeRequests!: () => void;
  const resumed = new Promise<void>((resolve) => (resumeRequests = resolve));
  await page.route(urlPattern, (route) => resumed.then(() => route.fallback()));
  return resumeRequests;
}
