import { expect, type Page } from '@playwright/test';

export const getThread = (page: Page) => page.getByRole('region', { name: 'Messages' });

export const getComposer = (page: Page) => page.getByRole('group', { name: 'Composer' });

export const getMessageInput = (page: Page) =>
  page.getByRole('textbox', { name: 'Message', exact: true });

export const getSendButton = (page: Page) =>
  page.getByRole('button', { name: 'Send', exact: true });

export const getStopButton = (page: Page) =>
  page.getByRole('button', { name: 'Stop', exact: true });

export async function openNewChat(page: Page) {
  await page.goto('/chats/new');
  await expect(getMessageInput(page)).toBeVisible();
}

/** Returns without waiting for the reply. */
export async function sendMessage(page: Page, text: string) {
  await getMessageInput(page).fill(text);
  await getSendButton(page).click();
}

/** Send replaces Stop only after the reply's final state is stored. */
export async function waitForTurnEnd(page: Page) {
  await expect(page).not.toHaveURL(/\/chats\/new/);
  await expect(getSendButton(page)).toBeVisible();
}

export async function sendAndWait(page: Page, text: string) {
  await sendMessage(page, text);
  await waitForTurnEnd(page);
}

export async function openParticipants(page: Page) {
  await page.getByRole('button', { name: /^Participants/ }).click();
  return page.getByRole('dialog', { name: 'Participants' });
}

export async function closeSheet(page: Page) {
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
}

/** `names` are those of agents and tool servers, such as "Trip Planner" and "Weather". */
export async function enableParticipants(page: Page, ...names: string[]) {
  const sheet = await openParticipants(page);
  for (const name of names) {
    const toggle = sheet.getByRole('switch').filter({ has: page.getByText(name, { exact: true }) });
    await toggle.click();
    await expect(toggle).toBeChecked();
  }
  await closeSheet(page);
}

export async function chooseModel(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name: /^Model:/ }).click();
  await page.getByRole('dialog').getByRole('radio', { name }).click();
}

export async function chooseChatMenuItem(page: Page, name: string) {
  await page.getByRole('button', { name: 'Chat menu' }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}
