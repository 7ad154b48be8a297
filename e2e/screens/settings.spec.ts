import { getButton } from '../support/controls';
import { addKey } from '../support/providers';
import { addServer } from '../support/servers';
import { expect, test } from '../support/test';

test('settings', async ({ page, companion, look }) => {
  await page.goto('/settings');
  await expect(getButton(page, 'Provider keys')).toBeVisible();
  await look('settings-new');

  await addServer(page, companion);
  await addKey(page);
  await getButton(page, 'Default instructions').click();
  await look('settings-instructions');
  await page
    .getByRole('textbox')
    .fill('Be brief, use metric units and say where each fact comes from.');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Default instructions')).toContainText('Be brief');
  await look('settings-full');
  await getButton(page, 'Reasoning effort').click();
  await look('settings-effort');
  await page.reload();

  await getButton(page, 'About').scrollIntoViewIfNeeded();
  await look('settings-bottom');
  await getButton(page, 'About').click();
  await look('settings-about');
  await getButton(page, 'Open-source licences').click();
  await look('settings-licences');
  await page.goto('/settings/about/licence?name=react');
  await expect(page.getByText('Permission is hereby granted')).toBeVisible();
  await look('settings-licence');
});
