import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import {
  addFolder,
  addNote,
  chooseRowAction,
  importNoteFiles,
  submitFolderName,
} from './support/notes';
import { expect, test } from './support/test';

const getNoteRow = (page: Page, title: string) =>
  page.getByRole('button', { name: new RegExp(`^${title}`) });

test('a note is saved while it is typed', async ({ page }) => {
  await page.goto('/notes/new');
  await page.getByLabel('Title').fill('Seed order');
  await page.getByLabel('Note text').pressSequentially('Beans');
  await expect(page.getByText('5 characters')).toBeVisible();
  await page.goto('/notes');
  await getNoteRow(page, 'Seed order').click();
  await expect(page.getByLabel('Note text')).toHaveValue('Beans');
});

test('opening and leaving the editor creates no note', async ({ page }) => {
  await page.goto('/notes');
  await page.getByRole('button', { name: 'Write a note' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('No notes yet')).toBeVisible();
});

test('the preview renders the markdown that was just typed', async ({ page }) => {
  await page.goto('/notes/new');
  await page.getByLabel('Note text').fill('## Spring\n\nBeans');
  await page.getByRole('radio', { name: 'Preview' }).click();
  await expect(page.getByRole('heading', { name: 'Spring' })).toBeVisible();
  await page.getByRole('radio', { name: 'Edit' }).click();
  await expect(page.getByLabel('Note text')).toHaveValue('## Spring\n\nBeans');
});

test('Undo restores a deleted note', async ({ page }) => {
  await addNote(page, 'Seed order', 'Beans');
  await chooseRowAction(page, 'Seed order', 'Delete');
  await expect(page.getByText('No notes yet')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(getNoteRow(page, 'Seed order')).toContainText('Beans');
});

test('a note is shared as a markdown file', async ({ page }) => {
  await addNote(page, 'Seed order', '# Beans 🌱');
  const downloadEvent = page.waitForEvent('download');
  await chooseRowAction(page, 'Seed order', 'Share');
  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('Seed order.md');
  expect(await readFile(await download.path(), 'utf8')).toBe('# Beans 🌱');
});

test('an import keeps the valid files and names the rejected one', async ({ page }) => {
  await page.goto('/notes');
  await importNoteFiles(page, {
    'Seeds.md': '\uFEFFBeans\r\n',
    'Old.txt': Buffer.from('Grüße', 'latin1'),
  });
  await expect(getNoteRow(page, 'Seeds')).toContainText('Beans');
  await expect(page.getByText('Old.txt is not UTF-8 text')).toBeVisible();
});

for (const [query, expectedTitle] of [
  ['CAFE', 'Menu'],
  ['种子', 'Garden'],
]) {
  test(`searching notes for ${query} finds only ${expectedTitle}`, async ({ page }) => {
    await page.goto('/notes');
    await importNoteFiles(page, { 'Menu.md': 'Un café solo', 'Garden.md': '春天订购种子和肥料' });
    await page.getByLabel('Search notes').fill(query);
    await expect(page.getByRole('button', { name: /^More for/ })).toHaveCount(1);
    await expect(getNoteRow(page, expectedTitle)).toBeVisible();
  });
}

test.describe('folders', () => {
  test.beforeEach(async ({ page }) => {
    await addNote(page, 'Seed order', 'Beans');
    await addFolder(page, 'Home');
    await addFolder(page, 'Garden', 'Home');
  });

  async function moveNoteToGarden(page: Page) {
    await chooseRowAction(page, 'Seed order', 'Move to folder');
    await page.getByRole('radio', { name: 'Garden' }).click();
  }

  test('collapsing a folder hides the notes inside it', async ({ page }) => {
    await moveNoteToGarden(page);
    await page.getByRole('button', { name: 'Home, 1 note' }).click();
    await expect(getNoteRow(page, 'Seed order')).toBeHidden();
  });

  test('a folder is renamed', async ({ page }) => {
    await chooseRowAction(page, 'Garden', 'Rename');
    await submitFolderName(page, 'Allotment');
    await expect(page.getByRole('button', { name: 'Allotment, 0 notes' })).toBeVisible();
  });

  test('a duplicate folder name is rejected', async ({ page }) => {
    await page.getByRole('button', { name: 'New folder' }).click();
    await submitFolderName(page, 'home');
    await expect(page.getByText('A folder named “home” is already there.')).toBeVisible();
  });

  test('a folder cannot be moved into itself', async ({ page }) => {
    await chooseRowAction(page, 'Home', 'Move to folder');
    await expect(page.getByRole('radio')).toHaveText(['No folder']);
  });

  test('an empty folder is deleted without confirmation', async ({ page }) => {
    await chooseRowAction(page, 'Garden', 'Delete');
    await expect(page.getByText('Garden')).toHaveCount(0);
  });

  test('deleting a folder with contents shows their count, then deletes them', async ({ page }) => {
    await moveNoteToGarden(page);
    await chooseRowAction(page, 'Home', 'Delete');
    const dialog = page.getByRole('dialog', { name: 'Delete “Home”?' });
    await expect(dialog).toContainText(/1 note.*1 folder/s);
    await dialog.getByRole('button', { name: 'Delete' }).click();
    await expect(page.getByText('No notes yet')).toBeVisible();
  });
});
