import type { Locator } from '@playwright/test';

import { sendAndWait, startChat } from './support/chat';
import { getButton, getDialog } from './support/controls';
import {
  createForecastJob,
  getExactButton,
  getRunStatus,
  getTextbox,
  goBack,
  openNewJob,
  pressRun,
  saveJob,
} from './support/jobs';
import { pauseRequests } from './support/network';
import { addFolder, addNote, chooseRowAction } from './support/notes';
import { addKey } from './support/providers';
import { addServer } from './support/servers';
import { expect, test } from './support/test';

const TABLET_VIEWPORT = { width: 1024, height: 768 };

/** Delivers both presses before the next render, as a busy JavaScript thread receives them. */
const doubleTap = (control: Locator) =>
  control.evaluate((element: HTMLElement) => {
    element.click();
    element.click();
  });

test.describe('a double tap', () => {
  test('on a row opens one screen', async ({ page }) => {
    await addNote(page, 'Seeds', 'Beans');

    await doubleTap(getButton(page, /^Seeds/));
    await goBack(page);

    await expect(page.getByRole('tab', { name: 'Notes', selected: true })).toBeVisible();
  });

  test('on Back closes one screen', async ({ page }) => {
    await page.goto('/settings');
    await getButton(page, 'Provider keys').click();
    await getButton(page, 'Add a key').click();
    await expect(getButton(page, 'Anthropic')).toBeVisible();

    await doubleTap(getExactButton(page, 'Back'));

    await expect(page.getByRole('heading', { name: 'Provider keys' })).toBeVisible();
  });

  test('on a button opens one dialog', async ({ page }) => {
    await page.goto('/notes');

    await doubleTap(getButton(page, 'New folder'));
    await getButton(page, 'Cancel').click();

    await expect(getDialog(page, 'New folder')).toBeHidden();
  });

  test('on a menu item runs it once', async ({ page }) => {
    await startChat(page);
    await sendAndWait(page, 'Garden');
    await getButton(page, 'More for this reply').click();

    await doubleTap(getButton(page, 'Fork from here'));

    await expect(page.getByText('Forked from “Garden”')).toBeVisible();
    await page.goto('/chats');
    await expect(getButton(page, 'More for Garden')).toHaveCount(2);
  });
});

test('Delete all data clears a search query', async ({ page }) => {
  await page.goto('/chats');
  await page.getByRole('searchbox').fill('private');
  await page.getByRole('tab', { name: 'Settings' }).click();

  await getButton(page, 'Delete all data').click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete everything').click();

  await expect(page.getByText('No chats yet')).toBeVisible();
  await expect(page.getByRole('searchbox')).toHaveValue('');
});

test('a run that starts after the user has left is offered in a toast', async ({
  page,
  companion,
}) => {
  await addKey(page);
  await addServer(page, companion);
  await createForecastJob(page, 'Forecast');
  const resumeRequests = await pauseRequests(page, `${companion.url}/**`);
  await pressRun(page);
  await goBack(page);
  await page.getByRole('tab', { name: 'Notes' }).click();

  resumeRequests();

  await expect(page.getByText('“Forecast” has started')).toBeVisible();
  await expect(page).toHaveURL('/notes');
  await getExactButton(page, 'View').click();
  await expect(getRunStatus(page)).toContainText('Succeeded');
});

test('on a tablet, saving a job keeps the folder that the list moved it to', async ({ page }) => {
  await page.setViewportSize(TABLET_VIEWPORT);
  await addKey(page);
  await openNewJob(page, 'Briefing');
  await saveJob(page);
  await addFolder(page, 'Work');
  await getButton(page, /^Edit/).click();
  await getTextbox(page, 'Instruction').fill('Plan my week.');

  await chooseRowAction(page, 'Briefing', 'Move to folder');
  await page.getByRole('radio', { name: 'Work' }).click();
  await saveJob(page);

  await expect(getButton(page, 'Work, 1 job')).toBeVisible();
});

test.describe('an unsaved form on a tablet', () => {
  test.use({ viewport: TABLET_VIEWPORT });

  test.beforeEach(({ page }) => openNewJob(page, 'Briefing'));

  test('stays open if the user presses a tab and keeps editing', async ({ page }) => {
    await page.getByRole('tab', { name: 'Notes' }).click();
    await getButton(page, 'Keep editing').click();

    await expect(getTextbox(page, 'Job name')).toHaveValue('Briefing');
  });

  test('stays open if the user presses the list and keeps editing', async ({ page }) => {
    await getButton(page, 'Start a chat').click();
    await getButton(page, 'Keep editing').click();

    await expect(getTextbox(page, 'Job name')).toHaveValue('Briefing');
  });

  test('is replaced by the requested screen after one Discard', async ({ page }) => {
    await getButton(page, 'Start a chat').click();
    await getExactButton(page, 'Discard').click();

    await expect(getTextbox(page, 'Message')).toBeVisible();
    await expect(page.getByLabel('Job name')).toHaveCount(0);
    await expect(getDialog(page, 'Discard your changes?')).toBeHidden();
  });
});
