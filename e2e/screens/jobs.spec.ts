import { hold } from '../../dev/stand-ins/provider';
import {
  chooseChatMenuItem,
  closeSheet,
  enableParticipants,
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
  getHistoryRows,
  getPlanItems,
  getRunStatus,
  getStepEditor,
  getTextbox,
  openNewJob,
  pressRun,
  pressSave,
  saveJob,
} from '../support/jobs';
import { addKey } from '../support/providers';
import { addServer } from '../support/servers';
import { expect, test } from '../support/test';

const LONG_NAME = 'Quarterly reconciliation of every supplier invoice against the warehouse ledger';

const SEND_MAIL_TOOL = {
  name: 'send_mail',
  description: 'Sends an email from your own account.',
  inputSchema: {
    type: 'object',
    properties: {
      to: { type: 'string', description: "The recipient's address." },
      priority: { enum: ['low', 'normal', 'high'] },
      retries: { type: 'integer', default: 3 },
    },
    required: ['to'],
  },
};

const scrollToTop = (locator) => locator.evaluate((element) => element.scrollIntoView());

test('a fresh install', async ({ page, look }) => {
  await page.goto('/jobs');
  await expect(page.getByText('choose “Save as job”')).toBeVisible();
  await look('jobs-empty');
  await getButton(page, 'Write a job from scratch').click();
  await look('jobs-editor-blank');
  await chooseServerTarget(page);
  await pressSave(page);
  await expect(page.getByText('Fix 4 problems to save')).toBeVisible();
  await look('jobs-editor-no-server');
  await scrollToTop(page.getByText('Job name'));
  await look('jobs-editor-errors');
  await getButton(page, 'Add a step').click();
  await expect(page.getByText('No tools or agents')).toBeVisible();
  await look('jobs-step-picker-empty');
  await page.goto('/jobs/runs/deleted');
  await expect(page.getByText('This run was deleted')).toBeVisible();
  await look('jobs-missing');
  await getButton(page, 'Go to Jobs').click();
  await expect(page.getByText('No jobs yet')).toBeVisible();
});

test.describe('with a key and a server', () => {
  test.use({ timezoneId: 'Europe/Lisbon' });

  test.beforeEach(async ({ page, companion }) => {
    companion.addToolServer({ id: 'mail', name: 'Mail', tools: [SEND_MAIL_TOOL] });
    await addKey(page);
    await addServer(page, companion);
  });

  test('the editor', async ({ page, provider, look }) => {
    await openNewChat(page);
    await enableParticipants(page, 'Weather', 'Trip Planner');
    await sendAndWait(page, 'Plan a day out in Lisbon');
    provider.script('Noted.');
    await sendAndWait(page, 'Keep the evening free, and no museums');
    await expect(getThread(page)).toContainText('Noted.');
    await chooseChatMenuItem(page, 'Save as job');
    await expect(getStepEditor(page, 2)).toBeVisible();
    await look('jobs-editor-from-chat');

    await getButton(page, 'Add a step').click();
    await look('jobs-step-picker');
    await closeSheet(page);
    await addStep(page, 'send_mail', { to: '{{recipient}}', 'retries (optional)': 'twice' });
    await addInput(page, 'recipient');
    await pressSave(page);
    await scrollToTop(page.getByRole('heading', { name: 'Steps' }));
    await look('jobs-editor-arguments');
    await page.getByRole('radio', { name: 'JSON' }).click();
    await getTextbox(page, 'Arguments').fill('{\n  “to”: "{{recipient}}"\n}');
    await look('jobs-editor-json');
    await getButton(page, 'Insert a placeholder into Arguments').click();
    await look('jobs-placeholders');
    await closeSheet(page);

    await chooseServerTarget(page);
    await enableSchedule(page);
    await page.getByRole('radio', { name: 'Weekly' }).click();
    await scrollToTop(page.getByRole('heading', { name: 'Inputs' }));
    await look('jobs-editor-inputs');
    await scrollToTop(page.getByRole('heading', { name: 'Schedule' }));
    await look('jobs-editor-schedule');
  });

  test('the list and a job with its history', async ({ page, companion, provider, look }) => {
    await createForecastJob(page, LONG_NAME);
    await look('jobs-job-no-runs');
    provider.script('I would rather not.');
    await pressRun(page);
    await expect(page.getByText('The model ran none of the planned steps')).toBeVisible();
    await look('jobs-run-no-step');

    const jobId = await createForecastJob(page, 'Morning briefing', 'schedule');
    await chooseFromSheet(page, getButton(page, 'More for Morning briefing'), 'Duplicate');
    await chooseFromSheet(page, getButton(page, 'More for Morning briefing'), 'Move');
    await createFolderInPicker(page, 'Every day');
    await expect.poll(() => companion.schedules.size).toBe(1);
    for (let count = 0; count < 3; count++) await companion.fireSchedule(jobId);
    await page.goto('/jobs');
    await expect(page.getByText('3 new')).toBeVisible();
    await look('jobs-list');
    await getButton(page, `More for ${LONG_NAME}`).click();
    await look('jobs-menu');
    await closeSheet(page);
    await getButton(page, /3 new/).click();
    await expect(getHistoryRows(page)).toHaveCount(3);
    await look('jobs-job');

    await companion.goDown();
    await page.getByRole('switch').click();
    await expect(page.getByRole('alert')).toBeVisible();
    await look('jobs-job-sync-failed');
    await pressRun(page);
    await expect(getDialog(page, 'Home is unreachable')).toBeVisible();
    await look('jobs-blocked');
  });

  test('a device run', async ({ page, companion, provider, look }) => {
    const mailDelay = hold();
    const handler = () =>
      mailDelay.released.then(() => ({
        isError: true,
        content: [{ type: 'text' as const, text: 'The mailbox is full.' }],
      }));
    companion.addToolServer({ id: 'mail', name: 'Mail', tools: [{ ...SEND_MAIL_TOOL, handler }] });
    await openNewJob(
      page,
      'Day out',
      'Plan a day out in {{city}} for {{today}}, and mail it to me.',
    );
    await addStep(page, 'get_forecast', { city: '{{city}}' });
    await addStep(page, 'Trip Planner', { 'Message to the agent': 'Plan a day in {{city}}' });
    await addStep(page, 'send_mail', { to: 'me@example.com' });
    await addInput(page, 'city');
    await saveJob(page);
    await pressRun(page);
    await getTextbox(page, 'city').fill('Lisbon');
    await look('jobs-ask-input');
    await getButton(getDialog(page, 'Day out'), 'Run').click();
    await expect(getPlanItems(page)).toHaveText([/Done/, /Done/, /Running/]);
    await look('jobs-run-live');
    mailDelay.release();
    await expect(getRunStatus(page)).toContainText('Failed');
    await look('jobs-run-step-failed');

    await createForecastJob(page, 'Forecast');
    provider.script({ text: 'I will look up the', end: 'drop' });
    await pressRun(page);
    await expect(getRunStatus(page)).toContainText('Interrupted');
    await look('jobs-run-interrupted');
    await getButton(page, 'Run again').click();
    await expect(getRunStatus(page)).toContainText('Succeeded');
    await look('jobs-run-succeeded');
  });

  test('a server run whose server goes down', async ({ page, companion, look }) => {
    companion.addToolServer({
      id: 'mail',
      name: 'Mail',
      tools: [{ ...SEND_MAIL_TOOL, handler: () => new Promise(() => undefined) }],
    });
    await openNewJob(page, 'Weekly report', 'Mail me the report.');
    await addStep(page, 'send_mail', { to: 'me@example.com' });
    await chooseServerTarget(page);
    await saveJob(page);
    await pressRun(page);
    await expect(getPlanItems(page)).toHaveText([/Running/]);
    await companion.goDown();
    await expect(page.getByRole('alert')).toContainText('Home is unreachable');
    await look('jobs-run-unreachable');
    await companion.comeBack();
    await getButton(page, 'Cancel run').click();
    await expect(getRunStatus(page)).toContainText('Cancelled');
    await look('jobs-run-cancelled');
  });
});
