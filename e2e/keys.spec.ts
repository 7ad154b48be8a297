import type { Page } from '@playwright/test';

import { TEST_KEY } from '../dev/test-logins';
import { getThread, openNewChat, sendAndWait } from './support/chat';
import { getButton, getDialog } from './support/controls';
import { deleteStoreEntries, readStoreText } from './support/device-storage';
import { addKey, expectKeyRejection, keyField, saveButton } from './support/providers';
import { expect, test } from './support/test';

const KEY_FORM_PATH = '/settings/keys/new?provider=anthropic';

const getKeyRow = (page: Page) => getButton(page, /^Anthropic/);

async function submitKey(page: Page, key: string) {
  await keyField(page).fill(key);
  await saveButton(page).click();
}

async function pasteAndSubmitKey(page: Page, clipboardText: string) {
  await page.evaluate((text) => navigator.clipboard.writeText(text), clipboardText);
  await getButton(page, 'Paste').click();
  await expect(getButton(page, 'Paste')).toBeHidden();
  await saveButton(page).click();
}

async function selectKeyAction(page: Page, action: string) {
  await page.goto('/settings/keys');
  await getKeyRow(page).click();
  await getButton(getDialog(page, 'Anthropic'), action).click();
}

test('acceptance 1: a fresh install shows the empty state with "Add a key"', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('No chats yet')).toBeVisible();
  await expect(getButton(page, 'Add a key')).toBeVisible();
});

test('acceptance 2: a valid key shows its last 4 characters and lists its models', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, 'Provider keys').click();
  await getButton(page, 'Add a key').click();
  await getButton(page, 'Anthropic').click();
  await submitKey(page, TEST_KEY);
  await expect(getKeyRow(page)).toContainText('•••• 7Q2M');
  expect(await page.content()).not.toContain(TEST_KEY);
  expect(await readStoreText(page, 'consort-records')).not.toContain(TEST_KEY);

  await getButton(page, 'Back').click();
  await getButton(page, 'Default model').click();
  await expect(page.getByRole('radio')).toContainText([
    'Claude Sonnet 4.6',
    'Claude Opus 4.7',
    'Claude Haiku 4.5',
  ]);
});

test('acceptance 3: an invalid key shows an error and nothing is saved', async ({
  page,
  provider,
}) => {
  await page.goto(KEY_FORM_PATH);
  await submitKey(page, 'invalid-key');
  await expect(page.getByRole('alert')).toContainText('The provider rejected this key');
  expectKeyRejection(provider);
  expect(await readStoreText(page, 'consort-keychain')).toBe('');
  await page.goto('/settings/keys');
  await expect(page.getByText('No keys yet')).toBeVisible();
});

test('the first run leads from the empty state to a reply from a default model', async ({
  page,
  provider,
}) => {
  provider.script('Hello there.');
  await page.goto('/');
  await getButton(page, 'Add a key').click();
  await getButton(page, 'Anthropic').click();
  await expect(page.getByRole('link', { name: 'Get one from Anthropic' })).toBeVisible();
  await pasteAndSubmitKey(page, TEST_KEY);
  await sendAndWait(page, 'hi');
  await expect(getThread(page)).toContainText('Hello there.');
  await expect(getButton(page, /^Model:/)).toContainText('Claude Sonnet 4.6');
});

for (const clipboardText of [' test-key-7Q2M\n', 'test-key-7Q2M\u200b']) {
  test(`field case 14: the pasted key ${encodeURI(clipboardText)} is cleaned`, async ({ page }) => {
    await page.goto(KEY_FORM_PATH);
    await pasteAndSubmitKey(page, clipboardText);
    await getButton(page, 'Provider keys').click();
    await expect(getKeyRow(page)).toContainText('•••• 7Q2M');
  });
}

for (const [clipboardText, expectedError] of [
  ['test-key\n-7Q2M', 'There is a line break in the middle'],
  ['密钥：test-key-7Q2M', 'It holds characters that no key or token has'],
] as const) {
  test(`field case 14: the pasted key ${JSON.stringify(clipboardText)} is rejected before any request`, async ({
    page,
    provider,
  }) => {
    await page.goto(KEY_FORM_PATH);
    await pasteAndSubmitKey(page, clipboardText);
    await expect(page.getByText(expectedError)).toBeVisible();
    await expect(page.getByText('7Q2M')).toHaveCount(0);
    expect((await page.consoleMessages()).map((message) => message.text()).join()).not.toContain(
      '7Q2M',
    );
    expect(provider.traffic).toEqual([]);
  });
}

test("a key with another provider's prefix is not sent", async ({ page, provider }) => {
  await page.goto(KEY_FORM_PATH);
  await submitKey(page, 'gsk_0123456789');
  await expect(page.getByText('This key is from Groq')).toBeVisible();
  expect(provider.traffic).toEqual([]);
});

test('a replacement key that passes its test replaces the old key', async ({ page, provider }) => {
  await addKey(page);
  provider.keys.add('replacement-key-9X4B');
  await selectKeyAction(page, 'Replace key');
  await submitKey(page, 'replacement-key-9X4B');
  await expect(getKeyRow(page)).toContainText('•••• 9X4B');
  expect(await readStoreText(page, 'consort-keychain')).not.toContain(TEST_KEY);
});

test('a replacement key that fails its test keeps the old key', async ({ page, provider }) => {
  await addKey(page);
  await selectKeyAction(page, 'Replace key');
  await submitKey(page, 'invalid-key');
  await expect(page.getByRole('alert')).toContainText('The provider rejected this key');
  expectKeyRejection(provider);
  await selectKeyAction(page, 'Test key');
  await expect(page.getByText('Anthropic works and offers')).toBeVisible();
  await expect(getKeyRow(page)).toContainText('•••• 7Q2M');
});

test('deleting a key removes it from the keychain', async ({ page }) => {
  await addKey(page);
  await selectKeyAction(page, 'Delete');
  await getButton(getDialog(page, 'Delete the Anthropic key?'), 'Delete').click();
  await expect(page.getByText('No keys yet')).toBeVisible();
  expect(await readStoreText(page, 'consort-keychain')).toBe('');
});

test('deleting a key first lists the chats that use it', async ({ page }) => {
  await addKey(page);
  await openNewChat(page);
  await sendAndWait(page, 'Seed order');
  await selectKeyAction(page, 'Delete');
  await expect(getDialog(page, 'Delete the Anthropic key?')).toContainText('Chat: Seed order');
});

test('a key whose keychain entry is gone can be entered again', async ({ page }) => {
  await addKey(page);
  await deleteStoreEntries(page, 'consort-keychain');
  await selectKeyAction(page, 'Enter the key');
  await submitKey(page, TEST_KEY);
  await expect(getKeyRow(page)).toContainText('Working');
});
