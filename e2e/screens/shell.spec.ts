import { expect, test } from '../support/test';

test('a link that leads nowhere offers the way back', async ({ page, look }) => {
  await page.goto('/no/such/place');
  await expect(page.getByText('Nothing is at this link')).toBeVisible();
  await look('shell-not-found');
  await page.getByRole('button', { name: 'Go to Chats' }).click();
  await expect(page.getByRole('tab', { name: 'Chats', selected: true })).toBeVisible();
});

for (const [locale, tabs] of Object.entries({
  'es-MX': ['Chats', 'Tareas', 'Notas', 'Ajustes'],
  'zh-CN': ['对话', '任务', '笔记', '设置'],
})) {
  test.describe(locale, () => {
    test.use({ locale });

    test("the app follows the device's language", async ({ page, look }) => {
      await page.goto('/settings');
      await expect(page.getByRole('tab')).toHaveText(tabs);
      await look(`shell-${locale}`);
    });
  });
}
