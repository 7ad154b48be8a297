import { expect, type Page } from '@playwright/test';

import type { ProviderStandIn } from '../../dev/stand-ins/provider';
import { TEST_KEY } from '../../dev/test-logins';

export const keyField = (page: Page) => page.getByLabel('API key');

export const saveButton = (page: Page) => page.getByRole('button', { name: 'Test and save' });

export async function addKey(page: Page, provider = 'anthropic') {
  await page.goto(`/settings/keys/new?provider=${provider}`);
  await keyField(page).fill(TEST_KEY);
  await saveButton(page).click();
  await expect(keyField(page)).toBeHidden();
}

export async function addEndpoint(page: Page, baseUrl: string, name = 'Home lab') {
  await page.goto('/settings/keys/new');
  await page.getByRole('button', { name: 'Custom endpoint' }).click();
  await page.getByLabel('Address').fill(baseUrl);
  await page.getByLabel('Name').fill(name);
  await saveButton(page).click();
  await expect(keyField(page)).toBeHidden();
}

/** Asserts one 401 and removes it from `provider.refusals`, which must be empty after a test. */
export function expectKeyRejection(provider: ProviderStandIn) {
  expect(provider.refusals.splice(0)).toMatchObject([{ status: 401 }]);
}
