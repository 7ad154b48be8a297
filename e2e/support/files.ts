import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { getButton } from './controls';

export type ContentsByName = Record<string, string | Uint8Array>;

/** Presses the button named `buttonName` and answers the file picker that it opens. */
export async function pickFiles(page: Page, buttonName: string, contentsByName: ContentsByName) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  const files = Object.entries(contentsByName).map(([name, content]) => ({
    name,
    mimeType: 'text/plain',
    buffer: Buffer.from(content),
  }));
  await (await fileChooser).setFiles(files);
}

/** Returns the file that `share` hands to the share sheet, which in a browser is a download. */
export async function captureSharedFile(page: Page, share: () => Promise<void>) {
  const [download] = await Promise.all([page.waitForEvent('download'), share()]);
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}
