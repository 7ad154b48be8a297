import { expect, type Page } from '@playwright/test';

import { pickFiles, type ContentsByName } from './files';

/** Creates a note in the editor, and returns to the Notes tab. */
export async function addNote(page: Page, title: string, body: string) {
  await page.goto('/notes');
  await page.getByRole('button', { name: 'New note' }).click();
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Note text').fill(body);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: `More for ${title}` })).toBeVisible();
}

/** Imports notes from the Notes tab. `contentsByName` maps file names to their contents. */
export const importNoteFiles = (page: Page, contentsByName: ContentsByName) =>
  pickFiles(page, 'Import files', contentsByName);

/** Chooses `action` in the menu of the list row named `rowName`. */
export async function chooseRowAction(page: Page, rowName: string, action: string) {
  await page.getByRole('button', { name: `More for ${rowName}`, exact: true }).click();
  await page.getByRole('button', { name: action, exact: true }).click();
}

export async function submitFolderName(page: Page, name: string) {
  await page.getByLabel('Folder name').fill(name);
  await page.getByLabel('Folder name').press('Enter');
}

/** Creates a folder from the Notes or Jobs tab. */
export async function addFolder(page: Page, name: string, parentName?: string) {
  if (parentName) await chooseRowAction(page, parentName, 'New folder here');
  else await page.getByRole('button', { name: 'New folder' }).click();
  await submitFolderName(page, name);
  await expect(page.getByLabel('Folder name')).toBeHidden();
}
