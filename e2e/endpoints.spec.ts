import type { Page } from '@playwright/test';

import { getButton, getDialog } from './support/controls';
import { readStoreText } from './support/device-storage';
import { recordFetches } from './support/network';
import { addEndpoint, saveButton } from './support/providers';
import { expect, test } from './support/test';

async function enterEndpointAddress(page: Page, address: string) {
  await page.goto('/settings/keys/new');
  await getButton(page, 'Custom endpoint').click();
  await page.getByLabel('Address').fill(address);
}

test('each custom endpoint is its own provider in the model picker', async ({ page, provider }) => {
  await addEndpoint(page, provider.baseUrlOf('custom'), 'Home lab');
  await addEndpoint(page, provider.baseUrlOf('custom'), 'Office');
  await getButton(page, 'Default model').click();
  await expect(getDialog(page, 'Default model').getByRole('heading')).toHaveText([
    'Default model',
    'Home lab',
    'Office',
  ]);
});

test("an endpoint's key can be removed without deleting the endpoint", async ({
  page,
  provider,
  look,
}) => {
  await enterEndpointAddress(page, provider.baseUrlOf('custom'));
  await page.getByLabel('API key', { exact: true }).fill('endpoint-key-1234');
  await page.getByLabel('Name').fill('Home lab');
  await saveButton(page).click();
  await getButton(page, 'Provider keys').click();
  await getButton(page, '•••• 1234').click();
  await look('endpoint-menu');
  await page.getByText('Remove key').click();
  await getButton(getDialog(page, 'Remove the key for Home lab?'), 'Remove').click();
  await expect(getButton(page, /^Home lab/)).not.toContainText('••••');
  expect(await readStoreText(page, 'consort-keychain')).toBe('');
});

test('field case 13: every spelling of a versioned address shows the same chat URL', async ({
  page,
}) => {
  const baseUrl = 'https://llm.example/api/v4';
  await enterEndpointAddress(page, '');
  for (const address of [baseUrl, `${baseUrl}/`, `  ${baseUrl} `, `${baseUrl}/chat/completions`]) {
    await page.getByLabel('Address').clear();
    await expect(page.getByText('Chats will go to')).toBeHidden();
    await page.getByLabel('Address').fill(address);
    await expect(page.getByText('Chats will go to')).toHaveText(
      `Chats will go to ${baseUrl}/chat/completions`,
    );
  }
});

test('field case 13: an address without a scheme shows a proposed one', async ({ page }) => {
  await enterEndpointAddress(page, 'nas.local:11434');
  await expect(
    page.getByText('Chats will go to http://nas.local:11434/v1/chat/completions'),
  ).toBeVisible();
});

for (const origin of [
  'http://192.168.1.20:11434',
  'http://nas.local:11434',
  'http://llm.home.arpa',
]) {
  test(`field case 15: ${origin} is added without a confirmation`, async ({ page, provider }) => {
    await recordFetches(page, { [origin]: provider.url });
    await addEndpoint(page, `${origin}/custom/v1`, 'Home lab');
    await expect(getButton(page, 'Provider keys')).toContainText('Home lab');
  });
}

test('field case 15: plain http to a public host sends nothing until it is confirmed', async ({
  page,
  provider,
}) => {
  await recordFetches(page, { 'http://llm.example': provider.url });
  await enterEndpointAddress(page, 'http://llm.example/custom/v1');
  await saveButton(page).click();
  await expect(getDialog(page, 'Connect without encryption?')).toContainText(
    'llm.example is outside your own network',
  );
  expect(provider.traffic).toEqual([]);
  await getButton(page, 'Connect anyway').click();
  await expect(getButton(page, 'Provider keys')).toContainText('llm.example');
});

test('field case 15: a failed https request is not retried over http', async ({
  page,
  provider,
}) => {
  const getFetchedUrls = await recordFetches(page, {
    'https://nas.local': provider.url,
    'http://nas.local': provider.url,
  });
  await provider.close();
  await enterEndpointAddress(page, 'https://nas.local');
  await saveButton(page).click();
  await expect(page.getByRole('alert')).toBeVisible();
  expect(new Set(await getFetchedUrls())).toEqual(new Set(['https://nas.local/v1/models']));
});

test('field case 15: a denied local-network permission has its own message', async ({
  page,
  provider,
}) => {
  await page.addInitScript(() => {
    globalThis.fetch = () =>
      Promise.reject(new Error('The Internet connection appears to be offline.'));
  });
  await enterEndpointAddress(page, provider.baseUrlOf('custom'));
  await saveButton(page).click();
  await expect(page.getByRole('alert')).toContainText('Local network access is off');
  await expect(getButton(page, 'Open device settings')).toBeVisible();
});
