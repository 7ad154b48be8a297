import { getButton, getDialog } from '../support/controls';
import { readStoreText } from '../support/device-storage';
import {
  chooseFromSheet,
  chooseServerTarget,
  createForecastJob,
  enableSchedule,
  getHistoryRows,
  getRunStatus,
  getTextbox,
  goBack,
  openNewJob,
  pressRun,
  saveJob,
} from '../support/jobs';
import { addKey } from '../support/providers';
import { addServer } from '../support/servers';
import { expect, test } from '../support/test';

test.use({ timezoneId: 'Europe/Lisbon' });

test.beforeEach(async ({ page, companion }) => {
  await addKey(page);
  await addServer(page, companion);
});

async function createScheduledJob(page, companion) {
  const jobId = await createForecastJob(page, 'Forecast', 'schedule');
  await expect.poll(() => companion.schedules.size).toBe(1);
  return jobId;
}

test("a weekly schedule shows its next three times and is uploaded in the user's time zone", async ({
  page,
  companion,
}) => {
  await openNewJob(page, 'Review');
  await chooseServerTarget(page);
  await enableSchedule(page);
  await page.getByRole('radio', { name: 'Weekly' }).click();
  for (const day of ['Mon', 'Tue', 'Wed', 'Thu'])
    await page.getByRole('checkbox', { name: day }).click();
  await chooseFromSheet(page, getButton(page, /^Hour/), /^5\sAM/);
  await chooseFromSheet(page, getButton(page, /^Minute/), ':30');
  await expect(
    page.getByRole('group', { name: 'Next runs' }).getByText(/^Fri, .* 5:30\sAM$/),
  ).toHaveCount(3);
  const jobId = await saveJob(page);
  await expect
    .poll(() => companion.schedules.get(jobId)?.request)
    .toMatchObject({ cron: '30 5 * * 5', timeZone: 'Europe/Lisbon' });
});

test('a scheduled run is marked as new until it is opened', async ({ page, companion }) => {
  await companion.fireSchedule(await createScheduledJob(page, companion));
  await page.goto('/chats');
  await page.getByRole('tab', { name: '1 new Jobs' }).click();
  await getButton(page, /^Forecast Succeeded.*1 new/).click();
  await expect(getHistoryRows(page)).toHaveText([/Scheduled.*New$/]);
  await getHistoryRows(page).click();
  await expect(getRunStatus(page)).toContainText('Succeeded');
  await goBack(page);
  await expect(getHistoryRows(page)).not.toContainText('New');
});

test('all new runs of a job can be marked as read at once', async ({ page, companion }) => {
  const jobId = await createScheduledJob(page, companion);
  await companion.fireSchedule(jobId);
  await companion.fireSchedule(jobId);
  await page.goto('/jobs');
  await expect(page.getByText('2 new')).toBeVisible();
  await chooseFromSheet(page, getButton(page, 'More for Forecast'), 'Mark all runs as read');
  await expect(getButton(page, /^Forecast Succeeded/)).not.toContainText('new');
});

test('a long history renders only the rows in view', async ({ page, companion }) => {
  await openNewJob(page, 'Hourly check');
  await chooseServerTarget(page);
  await enableSchedule(page);
  const jobId = await saveJob(page);
  await expect.poll(() => companion.schedules.size).toBe(1);
  for (let count = 0; count < 150; count++) await companion.fireSchedule(jobId);
  await page.goto('/jobs');
  await getButton(page, /150 new/).click({ timeout: 90_000 });
  await expect(getHistoryRows(page).first()).toBeVisible();
  expect(await getHistoryRows(page).count()).toBeLessThan(100);
});

test('an edit that cannot reach the server says so until a retry succeeds', async ({
  page,
  companion,
}) => {
  const jobId = await createScheduledJob(page, companion);
  await companion.goDown();
  await getButton(page, 'Edit job').click();
  await getTextbox(page, 'Instruction').fill('Only the temperature.');
  await saveJob(page);
  await expect(page.getByRole('alert')).toContainText('“Forecast” is not up to date on Home');
  await companion.comeBack();
  await expect(page.getByRole('alert')).toBeHidden({ timeout: 60_000 });
  expect(companion.schedules.get(jobId)!.request.job.prompt).toBe('Only the temperature.');
});

test('the schedule of a job deleted offline is named in the list, also after a restart', async ({
  page,
  companion,
}) => {
  await createScheduledJob(page, companion);
  await companion.goDown();
  await chooseFromSheet(page, getButton(page, 'More for Forecast'), 'Delete');
  await getButton(getDialog(page, 'Delete “Forecast”?'), 'Delete').click();
  await expect(page.getByRole('alert')).toContainText('“Forecast” is still scheduled on Home');
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('“Forecast” is still scheduled on Home');
});

test('removing a server lists its jobs and deletes their schedules', async ({
  page,
  companion,
}) => {
  const serverUrl = page.url();
  await createScheduledJob(page, companion);
  await page.goto(serverUrl);
  await chooseFromSheet(page, getButton(page, /^More/), /^Remove/);
  const dialog = getDialog(page, /^Remove/);
  await expect(dialog).toContainText('Job: Forecast');
  await getButton(dialog, 'Remove').click();
  await expect.poll(() => companion.schedules.size).toBe(0);
});

test('Delete all data removes jobs, runs and their schedules', async ({ page, companion }) => {
  await createScheduledJob(page, companion);
  await pressRun(page);
  await expect(getRunStatus(page)).toContainText('Succeeded');
  await page.goto('/settings');
  await getButton(page, 'Delete all data').click();
  await getTextbox(page, 'Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete everything').click();
  await expect(page.getByText('All data deleted')).toBeVisible();
  await page.getByRole('tab', { name: 'Jobs' }).click();
  await expect(page.getByText('No jobs yet')).toBeVisible();
  expect(await readStoreText(page, 'consort-records')).toBe('');
  expect(companion.schedules.size).toBe(0);
});
