import type { Page } from '@playwright/test';

import { getButton } from './controls';
import { captureSharedFile, pickFiles, type ContentsByName } from './files';

export const pickBackup = (page: Page, content: string) =>
  pickFiles(page, 'Restore from a backup', { 'consort-backup.jsonl': content });

export const pickExport = (page: Page, contentsByName: ContentsByName) =>
  pickFiles(page, 'Import from ChatGPT or Claude', contentsByName);

export async function downloadBackup(page: Page) {
  await page.goto('/settings/data');
  return captureSharedFile(page, () => getButton(page, 'Back up everything').click());
}

export async function submitDeleteAllData(page: Page, confirmation = 'DELETE') {
  await page.goto('/settings');
  await getButton(page, 'Delete all data').click();
  await page.getByLabel('Type DELETE to confirm').fill(confirmation);
  await getButton(page, 'Delete everything').click();
}
