import type { Page } from '@playwright/test';

import { TEST_KEY } from '../../dev/test-logins';
import { getButton, getDialog } from '../support/controls';
import { deleteStoreEntries, readStoreText } from '../support/device-storage';
import { pauseRequests, recordFetches } from '../support/network';
import {
  addEndpoint,
  addKey,
  expectKeyRejection,
  keyField,
  saveButton,
} from '../support/providers';
import { expect, test } from '../support/test';

async function openModelPicker(page: Page) {
  await page.goto('/settings');
  await getButton(page, 'Default model').click();
}

test('adding a key', async ({ page, provider, look }) => {
  await recordFetches(page, { 'http://llm.example': provider.url });
  await page.goto('/settings/keys');
  await expect(page.getByText('No keys yet')).toBeVisible();
  await look('keys-empty');

  await getButton(page, 'Add a key').click();
  await look('keys-providers');
  await getButton(page, 'Anthropic').click();
  await look('keys-form');
  await keyField(page).fill('not-the-right-key');
  await saveButton(page).click();
  await expect(page.getByRole('alert')).toBeVisible();
  expectKeyRejection(provider);
  await look('keys-rejected');

  await getButton(page, 'Change').click();
  await getButton(page, 'Custom endpoint').click();
  await page.getByLabel('Address').fill('http://llm.example');
  await look('keys-endpoint');
  await saveButton(page).click();
  await expect(getDialog(page, 'Connect without encryption?')).toBeVisible();
  await look('keys-plain-http');
});

test('keys and their models', async ({ page, provider, look }) => {
  await addKey(page, 'openrouter');
  await addKey(page);
  await addEndpoint(
    page,
    provider.baseUrlOf('custom'),
    'The workstation under the stairs with the two loud graphics cards',
  );
  await getButton(page, 'Default model').click();
  await expect(page.getByRole('radio', { name: 'Text Only' })).toBeVisible();
  await look('models-picker');
  await openModelPicker(page);
  await page.getByRole('searchbox').fill('no such model');
  await expect(page.getByText('No matches')).toBeVisible();
  await look('models-no-matches');
  await openModelPicker(page);
  await getButton(getDialog(page, 'Default model'), 'Model settings').click();
  await look('models-settings');

  provider.keys.delete(TEST_KEY);
  await page.goto('/settings/keys');
  await getButton(page, /^Anthropic/).click();
  await look('keys-menu');
  await page.reload();
  await getButton(page, /^Anthropic/).click();
  await getButton(page, 'Test key').click();
  await expect(getButton(page, /^Anthropic/)).toContainText('Rejected');
  expectKeyRejection(provider);
  await look('keys-full');
});

test('the model picker with nothing to list', async ({ page, provider, look }) => {
  await openModelPicker(page);
  await expect(page.getByText('No models yet')).toBeVisible();
  await look('models-empty');

  await addKey(page);
  await expect.poll(() => readStoreText(page, 'consort-records')).toContain('Claude Opus');
  await deleteStoreEntries(page, 'consort-records', 'queries');
  provider.keys.delete(TEST_KEY);
  await openModelPicker(page);
  await expect(page.getByRole('alert')).toContainText('Anthropic');
  expectKeyRejection(provider);
  await look('models-error');
  await pauseRequests(page, `${provider.url}/**`);
  await openModelPicker(page);
  await expect(page.getByText('Fetching models…')).toBeVisible();
  await look('models-loading');

  await deleteStoreEntries(page, 'consort-keychain');
  await page.goto('/settings/keys');
  await expect(page.getByText('Enter the key again')).toBeVisible();
  await look('keys-secret-missing');
});
