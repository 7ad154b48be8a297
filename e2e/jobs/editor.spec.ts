import {
  chooseChatMenuItem,
  closeSheet,
  getThread,
  openNewChat,
  sendAndWait,
} from '../support/chat';
import { getButton, getDialog } from '../support/controls';
import {
  addInput,
  addStep,
  chooseFromSheet,
  chooseServerTarget,
  createFolderInPicker,
  createForecastJob,
  enableSchedule,
  getExactButton,
  getRunStatus,
  getStepEditor,
  getTextbox,
  goBack,
  openNewJob,
  pressRun,
  pressSave,
  saveJob,
} from '../support/jobs';
import { addKey } from '../support/providers';
import { addServer } from '../support/servers';
import { expect, test } from '../support/test';

test.beforeEach(async ({ page, companion }) => {
  const properties = {
    copies: { type: 'integer' },
    urgent: { type: 'boolean' },
    paper: { enum: ['A4', 'Letter'] },
    tags: { type: 'array' },
  };
  companion.addToolServer({
    id: 'office',
    tools: [
      { name: 'print_report', inputSchema: { type: 'object', properties, required: ['copies'] } },
    ],
  });
  await addKey(page);
  await addServer(page, companion);
});

/** The error under a field. The banner at the top repeats the first one after its title. */
const getFieldError = (scope, message: string) =>
  scope.getByRole('alert').filter({ hasText: message, hasNotText: 'to save' });

test('an empty form names each missing field', async ({ page }) => {
  await page.goto('/jobs/new');
  await pressSave(page);
  await expect(page.getByText('Fix 2 problems to save')).toBeVisible();
  await expect(getFieldError(page, 'Give the job a name.')).toBeVisible();
  await expect(getFieldError(page, 'Say what the job should do.')).toBeVisible();
});

test('a name may have 80 characters but not 81', async ({ page }) => {
  await openNewJob(page, 'x'.repeat(81));
  await pressSave(page);
  await expect(getFieldError(page, 'at most 80 characters')).toBeVisible();
  await getTextbox(page, 'Job name').fill('x'.repeat(80));
  await saveJob(page);
});

test('a name must be unique only within its folder', async ({ page }) => {
  await createForecastJob(page, 'Forecast');
  await openNewJob(page, ' forecast ');
  await pressSave(page);
  await expect(getFieldError(page, 'Another job in this folder has this name.')).toBeVisible();
  await getButton(page, /^Folder/).click();
  await createFolderInPicker(page, 'Trips');
  await saveJob(page);
});

test("the schema form gives each argument its schema's type", async ({ page }) => {
  await openNewJob(page, 'Print');
  await addStep(page, 'print_report', { copies: '2', 'tags (optional)': '["weekly"]' });
  await chooseFromSheet(page, getButton(page, /^urgent/), 'Yes');
  await chooseFromSheet(page, getButton(page, /^paper/), 'A4');
  await page.getByRole('radio', { name: 'JSON' }).click();
  expect(JSON.parse(await getTextbox(page, 'Arguments').inputValue())).toEqual({
    copies: 2,
    tags: ['weekly'],
    urgent: true,
    paper: 'A4',
  });
});

test('a wrong argument is named at its field', async ({ page }) => {
  await openNewJob(page, 'Print');
  await addStep(page, 'print_report', { copies: '1.5' });
  await pressSave(page);
  await expect(getFieldError(getStepEditor(page, 1), 'Enter a whole number.')).toBeVisible();
});

test('broken JSON blocks Save and is kept until it is fixed', async ({ page }) => {
  await openNewJob(page, 'Forecast');
  await addStep(page, 'get_forecast');
  await page.getByRole('radio', { name: 'JSON' }).click();
  await getTextbox(page, 'Arguments').fill('{"city": "Porto"');
  await pressSave(page);
  await page.getByRole('radio', { name: 'Form' }).click();
  await expect(getFieldError(getStepEditor(page, 1), 'not valid JSON')).toBeVisible();
  await expect(getTextbox(page, 'Arguments')).toHaveValue('{"city": "Porto"');

  await getTextbox(page, 'Arguments').fill('{"city": "Porto"}');
  await page.getByRole('radio', { name: 'Form' }).click();
  await expect(getTextbox(page, 'city')).toHaveValue('Porto');
});

test('steps run in the order that moving and removing them leaves', async ({ page, companion }) => {
  await openNewJob(page, 'Tour');
  for (const city of ['Lisbon', 'Porto', 'Faro']) await addStep(page, 'get_forecast', { city });
  await chooseFromSheet(page, getButton(page, 'More for Step 3'), 'Move up');
  await chooseFromSheet(page, getButton(page, 'More for Step 1'), 'Remove');
  await saveJob(page);
  await pressRun(page);
  await expect(getRunStatus(page)).toContainText('Succeeded');
  expect(companion.toolCalls.map(({ args }) => args.city)).toEqual(['Faro', 'Porto']);
});

test("changing a step's tool keeps its arguments", async ({ page }) => {
  await openNewJob(page, 'Forecast');
  await addStep(page, 'get_forecast', { city: 'Porto' });
  await chooseFromSheet(page, getButton(page, 'More for Step 1'), 'Change tool or agent');
  await getButton(page, /^print_report/).click();
  await expect(getStepEditor(page, 1)).toContainText(/print_report.*Porto/);
});

test('only a step that can change things is marked', async ({ page }) => {
  await openNewJob(page, 'Print');
  await addStep(page, 'get_forecast');
  await addStep(page, 'print_report');
  await expect(getStepEditor(page, 2)).toContainText('Can change things');
  await expect(getStepEditor(page, 1)).not.toContainText('Can change things');
});

test('a placeholder is inserted at the caret', async ({ page }) => {
  await openNewJob(page, 'News', 'News of .');
  await getTextbox(page, 'Instruction').press('ArrowLeft');
  await chooseFromSheet(
    page,
    getButton(page, 'Insert a placeholder into Instruction'),
    '{{yesterday}}',
  );
  await expect(getTextbox(page, 'Instruction')).toHaveValue('News of {{yesterday}}.');
});

test('an unknown placeholder is an error until an input has its name', async ({ page }) => {
  await openNewJob(page, 'Visit', 'Visit {{city}}');
  await pressSave(page);
  await expect(getFieldError(page, '{{city}} has no value.')).toBeVisible();
  await addInput(page, 'city');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a bad cron rule is named at its field and never uploaded', async ({ page, companion }) => {
  await openNewJob(page, 'Nightly');
  await chooseServerTarget(page);
  await enableSchedule(page);
  await page.getByRole('radio', { name: 'Cron' }).click();
  await getTextbox(page, 'Cron rule').fill('61 * * *');
  await pressSave(page);
  await expect(getFieldError(page, 'five valid fields')).toBeVisible();
  await getTextbox(page, 'Cron rule').fill('0 8 30 2 *');
  await expect(getFieldError(page, 'a day that never comes')).toBeVisible();
  expect(companion.schedules.size).toBe(0);
});

test('a note attached in the editor is sent with the run', async ({ page, provider }) => {
  await page.goto('/notes/new');
  await getTextbox(page, 'Title').fill('Preferences');
  await getTextbox(page, 'Note text').fill('No museums');
  await goBack(page);
  await page.getByRole('tab', { name: 'Jobs' }).click();
  await getExactButton(page, 'New job').click();
  await getTextbox(page, 'Job name').fill('Day plan');
  await getTextbox(page, 'Instruction').fill('Plan my day.');
  await getButton(page, 'Attach notes').click();
  await page.getByRole('checkbox', { name: 'Preferences' }).click();
  await closeSheet(page);
  await saveJob(page);
  await pressRun(page);
  await expect(getRunStatus(page)).toContainText('Succeeded');
  expect(provider.requests[0]!.messages[0]!.text).toContain('No museums');
});

test("a chat's later message can be added to the instruction", async ({ page, provider }) => {
  provider.script('First reply', 'Second reply');
  await openNewChat(page);
  await sendAndWait(page, 'Plan my day.');
  await sendAndWait(page, 'Keep it short.');
  await expect(getThread(page)).toContainText('Second reply');
  await chooseChatMenuItem(page, 'Save as job');
  await getButton(page, 'Keep it short.').click();
  await expect(getTextbox(page, 'Instruction')).toHaveValue('Plan my day.\n\nKeep it short.');
});

test('leaving an edited form asks first', async ({ page }) => {
  await openNewJob(page, 'Unsaved');
  await goBack(page);
  await getButton(page, 'Keep editing').click();
  await expect(getTextbox(page, 'Job name')).toHaveValue('Unsaved');
  await goBack(page);
  await getButton(getDialog(page, 'Discard your changes?'), 'Discard').click();
  await expect(page.getByText('No jobs yet')).toBeVisible();
});

test('leaving an untouched form asks nothing', async ({ page }) => {
  await createForecastJob(page, 'Forecast', 'schedule');
  await getButton(page, 'Edit job').click();
  await getButton(page, /get_forecast/).click();
  await goBack(page);
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
});
