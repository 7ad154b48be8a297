import { openNewChat, sendAndWait } from './support/chat';
import { getButton } from './support/controls';
import { addKey } from './support/providers';
import { expect, test } from './support/test';

test.beforeEach(async ({ page, provider }) => {
  provider.script({ text: 'Hello.', usage: { input: 20_000, output: 1_000, cachedInput: 5_000 } });
  await addKey(page);
  await openNewChat(page);
  await sendAndWait(page, 'hi');
  await page.goto('/settings/usage');
});

test('the Usage screen shows tokens, and no cost without a price', async ({ page }) => {
  await expect(getButton(page, /No price/)).toContainText('20,000 in · 1,000 out · 5,000 cached');
  await expect(page.getByText('$')).toHaveCount(0);
});

test('the Usage screen applies a price that the user enters', async ({ page }) => {
  await getButton(page, /No price/).click();
  await page.getByLabel('Input', { exact: true }).fill('3');
  await page.getByLabel('Output').fill('10');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /20,000 in/)).toContainText('$0.07');
});
