import { expect, type Page } from '@playwright/test';

import { TEST_KEY } from '../../dev/test-logins';
import { keyField, saveButton } from './providers';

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

/** Adds a key for `provider` as a first run does, which ends in a new chat. */
export async function startChat(page: Page, provider = 'anthropic') {
  await page.goto(`/settings/keys/new?provider=${provider}&then=chat`);
  await keyField(page).fill(TEST_KEY);
  await saveButton(page).click();
  await expect(getMessageInput(page)).toBeVisible();
}

/** `replyIndex` counts from the end when it is negative. */
export async function chooseReplyMenuItem(page: Page, name: string, replyIndex = -1) {
  await page.getByRole('button', { name: 'More for this reply' }).nth(replyIndex).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

/** Waits for the steps to fold themselves, then opens the last timeline and its step `name`. */
export async function expandStep(page: Page, name: string) {
  await expect(getThread(page).getByRole('button', { expanded: true })).toHaveCount(0);
  await getThread(page)
    .getByRole('button', { name: /^\d+ steps?/ })
    .last()
    .click();
  const card = getThread(page).getByRole('group', { name, exact: true });
  await card.getByRole('button', { expanded: false }).click();
  return card;
}

export async function attachNote(page: Page, title: string) {
  await page.getByRole('button', { name: 'Attach a note' }).click();
  await page.getByRole('dialog').getByRole('checkbox', { name: title }).click();
  await closeSheet(page);
}
