import { getButton, getDialog } from './support/controls';
import { addStep, openNewJob, saveJob } from './support/jobs';
import { addKey } from './support/providers';
import { addServer, openTab } from './support/servers';
import { expect, test } from './support/test';

test.beforeEach(async ({ page, companion }) => {
  await addKey(page);
  await addServer(page, companion);
  await openNewJob(page, 'Day plan');
  await addStep(page, 'Trip Planner', { 'Message to the agent': 'Plan a day in Porto.' });
  await saveJob(page);
});

test('uninstalling an agent first lists the jobs that use it', async ({ page }) => {
  await page.goto('/settings/servers');
  await getButton(page, /^Home/).click();
  await openTab(page, 'Installed');
  await getButton(page, 'Uninstall Trip Planner').click();
  await expect(getDialog(page, 'Uninstall Trip Planner?')).toContainText('Job: Day plan');
});

test('deleting a key first lists the jobs that use it', async ({ page }) => {
  await page.goto('/settings/keys');
  await getButton(page, /^Anthropic/).click();
  await getButton(page, 'Delete').click();
  await expect(getDialog(page, 'Delete the Anthropic key?')).toContainText('Job: Day plan');
});
