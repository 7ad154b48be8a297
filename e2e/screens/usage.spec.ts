import { openNewChat, sendAndWait } from '../support/chat';
import { addKey } from '../support/providers';
import { expect, test } from '../support/test';

const DAY_MS = 24 * 60 * 60 * 1000;

test('usage screens', async ({ page, provider, look }) => {
  await page.goto('/settings/usage');
  await expect(page.getByText('No usage in this period')).toBeVisible();
  await look('usage-empty');

  await addKey(page, 'openrouter');
  for (const [daysAgo, input, output] of [
    [5, 18_400, 2_100],
    [3, 52_000, 9_400],
    [2, 7_300, 3_800],
    [0, 31_900, 4_200],
  ]) {
    await page.clock.setSystemTime(Date.now() - daysAgo * DAY_MS);
    provider.script({ text: 'Done.', usage: { input, output, cachedInput: input / 4 } });
    await openNewChat(page);
    await sendAndWait(page, 'hi');
  }
  await page.goto('/settings/usage');
  await page.getByRole('radio', { name: '7 days' }).click();
  await expect(page.getByText('129,100 tokens')).toBeVisible();
  await look('usage-full');
});
