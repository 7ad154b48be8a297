import { expect, type Locator, type Page } from '@playwright/test';

import { getButton, getDialog } from './controls';
import { submitFolderName } from './notes';

export const getExactButton = (scope: Page | Locator, name: string) =>
  scope.getByRole('button', { name, exact: true });

export const getTextbox = (scope: Page | Locator, name: string) =>
  scope.getByRole('textbox', { name, exact: true });

export const getStepEditor = (page: Page, number: number) =>
  page.getByRole('group', { name: `Step ${number}`, exact: true });

export const getRunStatus = (page: Page) => page.getByRole('status', { name: 'Run status' });

export const getPlanItems = (page: Page) =>
  page.getByRole('list', { name: 'Plan' }).getByRole('listitem');

/** The rows of a job's history, newest first. Each starts with its date. */
export const getHistoryRows = (page: Page) => getButton(page, /^\w{3} \d{1,2}, \d{4}/);

export const goBack = (page: Page) => getExactButton(page, 'Back').click();

/** Opens a sheet with `opener`, presses one of its rows, and waits until that sheet has closed. */
export async function chooseFromSheet(page: Page, opener: Locator, rowName: string | RegExp) {
  await opener.click();
  const sheet = page.getByRole('dialog');
  const row = getButton(sheet, rowName).or(sheet.getByRole('radio', { name: rowName }));
  const title = await sheet.getAttribute('aria-label');
  await row.click();
  await expect(
    page.getByRole('dialog', { name: title!, exact: true, includeHidden: true }),
  ).toHaveCount(0);
}

export async function openNewJob(page: Page, name: string, prompt = 'Plan my day.') {
  await page.goto('/jobs');
  await getExactButton(page, 'New job').click();
  await getTextbox(page, 'Job name').fill(name);
  await getTextbox(page, 'Instruction').fill(prompt);
}

/** `values` are keyed by the labels of the new step's text fields. */
export async function addStep(page: Page, targetName: string, values: Record<string, string> = {}) {
  await chooseFromSheet(page, getButton(page, 'Add a step'), new RegExp(`^${targetName}`));
  const step = page.getByRole('group', { name: /^Step \d+$/ }).last();
  for (const [label, value] of Object.entries(values)) await getTextbox(step, label).fill(value);
}

export async function addInput(page: Page, name: string, defaultValue = '') {
  await getButton(page, 'Add an input').click();
  await getTextbox(page, 'Input name').last().fill(name);
  await getTextbox(page, 'Default value').last().fill(defaultValue);
}

export async function createFolderInPicker(page: Page, name: string) {
  await getButton(getDialog(page, 'Choose a folder'), 'New folder').click();
  await submitFolderName(page, name);
}

export const chooseServerTarget = (page: Page) =>
  page.getByRole('radio', { name: 'Server' }).click();

export const enableSchedule = (page: Page) =>
  page.getByRole('switch', { name: 'Run on a schedule' }).click();

export const pressSave = (page: Page) => getExactButton(page, 'Save').click();

export const pressRun = (page: Page) => getExactButton(page, 'Run').click();

/** Saves the editor, ends on the job's screen, and returns the job's id. */
export async function saveJob(page: Page) {
  await pressSave(page);
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  await expect(page).toHaveURL(/\/jobs\/[\da-f-]{36}$/);
  return page.url().slice(-36);
}

/** Creates a job that calls the stand-in server's forecast tool. */
export async function createForecastJob(
  page: Page,
  name: string,
  runsOn: 'device' | 'server' | 'schedule' = 'device',
) {
  await openNewJob(page, name);
  await addStep(page, 'get_forecast', { city: 'Lisbon' });
  if (runsOn !== 'device') await chooseServerTarget(page);
  if (runsOn === 'schedule') await enableSchedule(page);
  return saveJob(page);
}
