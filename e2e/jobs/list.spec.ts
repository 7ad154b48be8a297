import { getButton, getDialog } from '../support/controls';
import { readStoreText } from '../support/device-storage';
import {
  chooseFromSheet,
  createFolderInPicker,
  createForecastJob,
  getRunStatus,
  goBack,
  pressRun,
} from '../support/jobs';
import { addKey } from '../support/providers';
import { addServer } from '../support/servers';
import { expect, test } from '../support/test';

test.beforeEach(async ({ page, companion }) => {
  await addKey(page);
  await addServer(page, companion);
  await createForecastJob(page, 'Forecast');
  await pressRun(page);
  await expect(getRunStatus(page)).toContainText('Succeeded');
  await goBack(page);
  await goBack(page);
});

const chooseMenuItem = (page, owner: string, item: string) =>
  chooseFromSheet(page, getButton(page, `More for ${owner}`), item);

test('a duplicate has the same steps and no history', async ({ page }) => {
  await chooseMenuItem(page, 'Forecast', 'Duplicate');
  await getButton(page, /^Forecast \(2\) Not run yet/).click();
  await expect(page.getByText('get_forecast')).toBeVisible();
});

test('a moved job keeps its last status', async ({ page }) => {
  await chooseMenuItem(page, 'Forecast', 'Move');
  await createFolderInPicker(page, 'Trips');
  await expect(getButton(page, 'Trips, 1 job')).toBeVisible();
  await expect(getButton(page, /^Forecast Succeeded/)).toBeVisible();
});

test('deleting a job deletes its runs and their transcripts', async ({ page }) => {
  await chooseMenuItem(page, 'Forecast', 'Delete');
  const dialog = getDialog(page, 'Delete “Forecast”?');
  await expect(dialog).toContainText('1 run with its transcript');
  await getButton(dialog, 'Delete').click();
  await expect(page.getByText('No jobs yet')).toBeVisible();
  await expect.poll(() => readStoreText(page, 'consort-records')).not.toContain('Lisbon');
});

test('deleting a folder names and deletes its jobs and runs', async ({ page }) => {
  await chooseMenuItem(page, 'Forecast', 'Move');
  await createFolderInPicker(page, 'Trips');
  await chooseMenuItem(page, 'Trips', 'Delete');
  const dialog = getDialog(page, 'Delete “Trips”?');
  await expect(dialog).toContainText(/1 job[^]*1 run/);
  await getButton(dialog, 'Delete').click();
  await expect(page.getByText('No jobs yet')).toBeVisible();
});

test('clearing the history keeps the job', async ({ page }) => {
  await chooseMenuItem(page, 'Forecast', 'Clear history');
  await getButton(getDialog(page, 'Delete 1 run?'), 'Delete').click();
  await expect(getButton(page, /^Forecast Not run yet/)).toBeVisible();
});
