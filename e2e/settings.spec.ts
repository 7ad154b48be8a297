import type { Page } from '@playwright/test';

import manifest from '../package.json';
import { openNewChat, sendAndWait } from './support/chat';
import { getButton, getDialog } from './support/controls';
import { deleteStoreEntries, readStoreText } from './support/device-storage';
import { addEndpoint, addKey } from './support/providers';
import { expect, test } from './support/test';

const LIGHT_THEME_TEXT = 'rgb(35, 34, 31)';
const DARK_THEME_TEXT = 'rgb(240, 239, 236)';

async function saveDefaultInstructions(page: Page, instructions: string) {
  await getButton(page, 'Default instructions').click();
  await page.getByRole('textbox').fill(instructions);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('textbox')).toBeHidden();
}

test.describe('a picker with 400 models', () => {
  test.beforeEach(async ({ page, provider }) => {
    const baseUrl = provider.baseUrlOf('custom');
    const data = Array.from({ length: 400 }, (_, index) => ({ id: `vendor/model-${index}` }));
    await page.route(`${baseUrl}/models`, (route) => route.fulfill({ json: { data } }));
    await addEndpoint(page, baseUrl);
    await getButton(page, 'Default model').click();
  });

  test('renders only the rows near the viewport', async ({ page }) => {
    await expect(page.getByRole('radio', { name: 'vendor/model-0' })).toBeInViewport();
    expect(await page.getByRole('radio').count()).toBeLessThan(100);
  });

  test('finds the last model by search and sets it as the default', async ({ page }) => {
    await page.getByRole('searchbox').fill('MODEL 399');
    await expect(page.getByRole('radio')).toHaveText(['vendor/model-399']);
    await page.getByRole('radio').click();
    await expect(getButton(page, 'Default model')).toContainText('vendor/model-399');
  });
});

test("a provider's chip limits the picker to its models", async ({ page }) => {
  await addKey(page, 'openrouter');
  await addKey(page, 'deepseek');
  await getButton(page, 'Default model').click();
  await page.getByRole('checkbox', { name: 'DeepSeek' }).click();
  await expect(page.getByRole('radio')).toHaveText([/deepseek-v4-flash/]);
});

test('the picker asks for a key whose keychain entry is gone, instead of listing its models', async ({
  page,
}) => {
  await addKey(page);
  await expect.poll(() => readStoreText(page, 'consort-records')).toContain('Claude Opus');
  await deleteStoreEntries(page, 'consort-keychain');
  await page.reload();
  await getButton(page, 'Default model').click();
  await expect(getButton(page.getByRole('alert'), 'Enter the key')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
});

test("a model's context size, tool support and price can be overridden", async ({ page }) => {
  await addKey(page);
  await getButton(page, 'Model settings').click();
  await page.getByRole('radio', { name: 'Claude Haiku 4.5' }).click();
  await page.getByRole('textbox', { name: 'Context size' }).fill('32k');
  await page.getByRole('switch', { name: 'Takes tools' }).click();
  await page.getByLabel('Input', { exact: true }).fill('1.25');
  await page.getByLabel('Output').fill('5');
  await getButton(page, 'Save').click();
  await getButton(page, 'Default model').click();
  await expect(page.getByRole('radio', { name: 'Claude Haiku 4.5' })).toContainText(
    '32K context · $1.25 in, $5.00 out per 1M · No tools',
  );
});

test('chat defaults and the step preference survive a restart', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('switch', { name: 'Show steps expanded' }).click();
  await getButton(page, 'Reasoning effort').click();
  await page.getByRole('radio', { name: 'High' }).click();
  await saveDefaultInstructions(page, 'Use metric units.');

  await page.reload();
  await expect(page.getByRole('switch', { name: 'Show steps expanded' })).toBeChecked();
  await expect(getButton(page, 'Reasoning effort')).toContainText('High');
  await expect(getButton(page, 'Default instructions')).toContainText('Use metric units.');
});

test('a new chat sends the default instructions', async ({ page, provider }) => {
  await addKey(page);
  await saveDefaultInstructions(page, 'Use metric units.');
  await openNewChat(page);
  await sendAndWait(page, 'How far is Porto?');
  expect(provider.requests[0]?.system).toContain('Use metric units.');
});

test('leaving unsaved instructions asks first', async ({ page }) => {
  await page.goto('/settings');
  await getButton(page, 'Default instructions').click();
  await page.getByRole('textbox').fill('Use metric units.');
  await getButton(page, 'Back').click();
  await getButton(getDialog(page, 'Discard your changes?'), 'Keep editing').click();
  await expect(page.getByRole('textbox')).toHaveValue('Use metric units.');
});

test('the theme follows the system until one is selected', async ({ page }) => {
  const title = page.getByRole('heading', { name: 'Settings' });
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto('/settings');
  await expect(title).toHaveCSS('color', DARK_THEME_TEXT);
  await getButton(page, 'Theme').click();
  await page.getByRole('radio', { name: 'Light' }).click();
  await expect(title).toHaveCSS('color', LIGHT_THEME_TEXT);
});

test('selecting a language translates the open screen', async ({ page }) => {
  await page.goto('/settings');
  await getButton(page, 'Language').click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
});

test('About shows the version and the privacy statement', async ({ page }) => {
  await page.goto('/settings/about');
  await expect(page.getByText(`Version ${manifest.version}`)).toBeVisible();
  await expect(page.getByText('We collect nothing')).toBeVisible();
});
