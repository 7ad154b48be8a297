import { readFile } from 'node:fs/promises';

import { hold } from '../../dev/stand-ins/provider';
import {
  chooseChatMenuItem,
  enableParticipants,
  getThread,
  openNewChat,
  sendAndWait,
  sendMessage,
} from '../support/chat';
import { getButton, getDialog } from '../support/controls';
import { deleteStoreEntries } from '../support/device-storage';
import {
  addInput,
  addStep,
  chooseFromSheet,
  createFolderInPicker,
  createForecastJob,
  getExactButton,
  getHistoryRows,
  getPlanItems,
  getRunStatus,
  getStepEditor,
  getTextbox,
  goBack,
  openNewJob,
  pressRun,
  saveJob,
  chooseServerTarget,
} from '../support/jobs';
import { addKey } from '../support/providers';
import { addServer } from '../support/servers';
import { expect, test } from '../support/test';

test.beforeEach(async ({ page, companion }) => {
  companion.addToolServer({ id: 'log', name: 'Log', tools: [{ name: 'append_log' }] });
  await addKey(page);
  await addServer(page, companion);
});

async function runForecastJob(page) {
  await createForecastJob(page, 'Forecast');
  await pressRun(page);
  await expect(getRunStatus(page)).toContainText('Succeeded');
}

const chooseRunMenuItem = (page, name: string) =>
  chooseFromSheet(page, getButton(page, 'More for this run'), name);

function setAppVisibility(page, state: 'hidden' | 'visible') {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

test('acceptance 8: a chat saved as a job in a new folder runs and is kept in the history', async ({
  page,
}) => {
  await openNewChat(page);
  await enableParticipants(page, 'Weather', 'Trip Planner');
  await sendAndWait(page, 'Plan a day out in Lisbon');
  await chooseChatMenuItem(page, 'Save as job');
  await expect(getTextbox(page, 'Instruction')).toHaveValue('Plan a day out in Lisbon');
  await expect(getStepEditor(page, 1)).toContainText('get_forecast');
  await expect(getStepEditor(page, 2)).toContainText('Trip Planner');
  await getButton(page, /^Folder/).click();
  await createFolderInPicker(page, 'Trips');
  await saveJob(page);

  await page.goto('/jobs');
  await expect(getButton(page, 'Trips, 1 job')).toBeVisible();
  await getButton(page, 'Run Plan a day out in Lisbon').click();
  await expect(getRunStatus(page)).toContainText('Succeeded');
  await goBack(page);
  await getButton(page, /^Plan a day out in Lisbon Succeeded/).click();
  await expect(getHistoryRows(page)).toHaveText([/Succeeded.*\d+s · [\d,]+ tokens/]);
  await getHistoryRows(page).click();
  await expect(getPlanItems(page)).toHaveText([/get_forecastDone/, /Trip PlannerDone/]);
  await expect(getThread(page)).toContainText('Lisbon: sunny');
});

test('acceptance 9: a server job is blocked while its server is unreachable', async ({
  page,
  companion,
}) => {
  await createForecastJob(page, 'Forecast');
  await companion.goDown();
  await getButton(page, 'Edit job').click();
  await chooseServerTarget(page);
  await saveJob(page);
  await pressRun(page);
  await getButton(getDialog(page, 'Home is unreachable'), 'Close').click();
  await expect(page.getByText('No runs yet')).toBeVisible();
  expect(companion.tasks.size).toBe(0);
});

test('Retry starts a blocked run once the server is back', async ({ page, companion }) => {
  await createForecastJob(page, 'Forecast', 'server');
  await companion.goDown();
  await pressRun(page);
  await expect(getDialog(page, 'Home is unreachable')).toBeVisible();
  await companion.comeBack();
  await getButton(page, 'Retry').click();
  await expect(getRunStatus(page)).toContainText('Succeeded');
});

test('field case 9: a run cut off by locking the phone resumes, and its tool runs once', async ({
  page,
  provider,
  companion,
}) => {
  const lockScreen = hold();
  provider.script(
    { calls: [{ tool: 'append_log' }] },
    { text: ['The log has ', lockScreen], end: 'drop' },
    'one new line.',
  );
  await openNewJob(page, 'Log it');
  await addStep(page, 'append_log');
  await saveJob(page);
  await pressRun(page);
  await expect(getThread(page)).toContainText('The log has');

  await setAppVisibility(page, 'hidden');
  lockScreen.release();
  await setAppVisibility(page, 'visible');
  await expect(getRunStatus(page)).toContainText('Interrupted');
  await getButton(page, 'Resume').click();
  await expect(getRunStatus(page)).toContainText('Succeeded');
  await expect(getThread(page)).toContainText('one new line.');
  expect(companion.toolCalls).toHaveLength(1);
});

test('a run that the app was closed on shows Interrupted, and Resume finishes it', async ({
  page,
  provider,
  companion,
}) => {
  provider.script(
    { calls: [{ tool: 'get_forecast', args: { city: 'Lisbon' } }] },
    { wait: hold() },
  );
  await createForecastJob(page, 'Forecast');
  await pressRun(page);
  await expect.poll(() => provider.requests).toHaveLength(2);
  await page.reload();
  await expect(getRunStatus(page)).toContainText('Interrupted');
  await getButton(page, 'Resume').click();
  await expect(getRunStatus(page)).toContainText('Succeeded');
  expect(companion.toolCalls).toHaveLength(1);
});

test('a device run goes on while the user is on another tab', async ({ page, provider }) => {
  const modelDelay = hold();
  provider.script({
    wait: modelDelay,
    calls: [{ tool: 'get_forecast', args: { city: 'Lisbon' } }],
  });
  await createForecastJob(page, 'Forecast');
  await pressRun(page);
  await expect(getPlanItems(page)).toHaveText([/Waiting/]);
  await goBack(page);
  await goBack(page);
  await page.getByRole('tab', { name: 'Notes' }).click();
  modelDelay.release();
  await expect.poll(() => provider.requests).toHaveLength(2);
  await page.getByRole('tab', { name: 'Jobs' }).click();
  await expect(getButton(page, /^Forecast Succeeded/)).toBeVisible();
});

test('Cancel stops a device run and closes its stream', async ({ page, provider }) => {
  provider.script({ text: ['Starting', hold()] });
  await createForecastJob(page, 'Forecast');
  await pressRun(page);
  await expect(getThread(page)).toContainText('Starting');
  await getButton(page, 'Cancel run').click();
  await expect(getRunStatus(page)).toContainText('Cancelled');
  await expect.poll(() => provider.openConnections).toBe(0);
});

test('a double tap on Run starts one run', async ({ page, companion }) => {
  await createForecastJob(page, 'Forecast', 'server');
  await getExactButton(page, 'Run').dblclick({ delay: 60 });
  await expect(getRunStatus(page)).toContainText('Succeeded');
  await goBack(page);
  await expect(getHistoryRows(page)).toHaveCount(1);
  expect(companion.tasks.size).toBe(1);
});

test('a skipped step is plain in the plan and in the jobs list', async ({ page, provider }) => {
  provider.script({ calls: [{ tool: 'append_log' }] }, 'Logged.');
  await openNewJob(page, 'Log it');
  await addStep(page, 'append_log');
  await addStep(page, 'get_forecast', { city: 'Lisbon' });
  await saveJob(page);
  await goBack(page);
  await getButton(page, 'Run Log it').click();
  await expect(getPlanItems(page)).toHaveText([/append_logDone/, /get_forecastSkipped/]);
  await goBack(page);
  await expect(getButton(page, /^Log it/)).toContainText('1 step skipped');
});

test('Run asks only for the input that has no default', async ({ page, companion }) => {
  await openNewJob(page, 'Forecast');
  await addStep(page, 'get_forecast', { city: '{{town}}, {{country}}' });
  await addInput(page, 'town');
  await addInput(page, 'country', 'Portugal');
  await saveJob(page);
  await pressRun(page);
  const dialog = getDialog(page, 'Forecast');
  await getTextbox(dialog, 'town').fill('Porto');
  await getButton(dialog, 'Run').click();
  await expect(getRunStatus(page)).toContainText('Succeeded');
  expect(companion.toolCalls[0]!.args).toEqual({ city: 'Porto, Portugal' });
});

test("an input's value is checked against the tool's schema before the run", async ({
  page,
  companion,
  provider,
}) => {
  const inputSchema = {
    type: 'object',
    properties: { count: { type: 'integer' } },
    required: ['count'],
  };
  companion.addToolServer({ id: 'dice', tools: [{ name: 'roll_dice', inputSchema }] });
  await openNewJob(page, 'Roll');
  await addStep(page, 'roll_dice', { count: '{{dice}}' });
  await addInput(page, 'dice');
  await saveJob(page);
  await pressRun(page);
  const dialog = getDialog(page, 'Roll');
  await getTextbox(dialog, 'dice').fill('a few');
  await getButton(dialog, 'Run').click();
  await expect(dialog).toContainText('Step 1, count: Enter a whole number.');
  expect(provider.requests).toEqual([]);
});

test('a key that is missing at Run leads to the key form', async ({ page }) => {
  await createForecastJob(page, 'Forecast');
  await deleteStoreEntries(page, 'consort-keychain', 'anthropic');
  await page.reload();
  await pressRun(page);
  const dialog = getDialog(page, "This job can't run yet");
  await expect(dialog).toContainText('This device has no key for Anthropic');
  await getButton(dialog, 'Add a key').click();
  await expect(page.getByLabel('API key')).toBeVisible();
});

test('a long past run opens at its plan', async ({ page, provider }) => {
  provider.script(
    { calls: [{ tool: 'get_forecast', args: { city: 'Lisbon' } }] },
    { text: ['Sunny.\n\n'.repeat(80)] },
  );
  await runForecastJob(page);
  await goBack(page);
  await getHistoryRows(page).click();
  await expect(getButton(page, 'Latest')).toBeVisible();
  await expect(getPlanItems(page)).toBeInViewport();
});

test("a server run's transcript has its agent's sub-thread", async ({ page }) => {
  await openNewJob(page, 'Day out');
  await addStep(page, 'Trip Planner', { 'Message to the agent': 'Plan a day in Lisbon' });
  await chooseServerTarget(page);
  await saveJob(page);
  await pressRun(page);
  await expect(getRunStatus(page)).toContainText('Succeeded');
  await page.reload();
  await getButton(page, /^1 step/).click();
  await getButton(page, /^Trip Planner/).click();
  await expect(getThread(page)).toContainText('search_places');
});

test('a removed tool is named before anything is billed, and the editor marks its step', async ({
  page,
  companion,
  provider,
}) => {
  await createForecastJob(page, 'Forecast');
  companion.addToolServer({ id: 'weather', tools: [{ name: 'get_alerts' }] });
  await pressRun(page);
  const dialog = getDialog(page, "This job can't run yet");
  await expect(dialog).toContainText('Step 1: weather/get_forecast was removed');
  await getButton(dialog, 'Edit job').click();
  await expect(getStepEditor(page, 1)).toContainText('was removed or is switched off');
  expect(provider.requests).toEqual([]);
});

test('Run again adds a second run to the history', async ({ page, companion }) => {
  await runForecastJob(page);
  await getButton(page, 'Run again').click();
  await expect.poll(() => companion.toolCalls).toHaveLength(2);
  await goBack(page);
  await expect(getHistoryRows(page)).toHaveText([/Succeeded/, /Succeeded/]);
});

test('a result is saved as a note', async ({ page }) => {
  await runForecastJob(page);
  await chooseRunMenuItem(page, 'Save as note');
  await getExactButton(page, 'Open').click();
  await expect(getTextbox(page, 'Note text')).toHaveValue(
    /^Here is what came back\.[^]*Lisbon: sunny/,
  );
});

test('a run is exported as markdown with its steps', async ({ page }) => {
  await runForecastJob(page);
  const download = page.waitForEvent('download');
  await chooseRunMenuItem(page, 'Export as Markdown');
  expect(await readFile(await (await download).path(), 'utf8')).toMatch(
    /^# Forecast[^]*"city": "Lisbon"[^]*Here is what came back/,
  );
});

test('a chat that continues a run sends its results and tools to the model', async ({
  page,
  provider,
}) => {
  await runForecastJob(page);
  await getButton(page, 'Continue in chat').click();
  provider.script('No umbrella needed.');
  await sendMessage(page, 'Do I need an umbrella?');
  await expect(getThread(page)).toContainText('No umbrella needed.');
  const request = provider.requests.at(-1)!;
  expect(request.messages.flatMap(({ results }) => results)[0]!.text).toContain('Lisbon: sunny');
  expect(request.tools).toHaveLength(1);
});
