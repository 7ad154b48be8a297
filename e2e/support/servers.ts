import { randomUUID } from 'node:crypto';

import { createCompanionClient } from '@consort/protocol';
import { expect, type Page } from '@playwright/test';

import { TEST_MODELS } from '../../dev/stand-ins/provider';

export async function submitServerForm(page: Page, server: { url: string; token: string }) {
  await page.getByLabel('Address').fill(server.url);
  await page.getByLabel('Access token').fill(server.token);
  await page.getByRole('button', { name: 'Connect' }).click();
}

/** Ends on the server's own screen, with its agents and tools stored. */
export async function addServer(page: Page, server: { url: string; token: string }, name = 'Home') {
  await page.goto('/settings/servers/new');
  await page.getByLabel('Name').fill(name);
  await submitServerForm(page, server);
  await expect(page.getByLabel('Access token')).toBeHidden();
}

export const openTab = (page: Page, name: 'Catalog' | 'Installed' | 'Tools' | 'Schedules') =>
  page.getByRole('radio', { name }).click();

/** Creates a daily schedule through the server API, as another device would. */
export function createSchedule({ url, token }: { url: string; token: string }, name: string) {
  return createCompanionClient({ baseUrl: url, token, fetch }).saveSchedule(randomUUID(), {
    job: { name, provider: 'anthropic', modelId: TEST_MODELS.anthropic, prompt: 'Go', steps: [] },
    cron: '0 7 * * *',
    timeZone: 'Europe/Lisbon',
  });
}

/** Opens the route that a `consort://pair` link leads to. */
export const openPairingLink = (page: Page, { url, token }: { url: string; token: string }) =>
  page.goto(`/pair?${new URLSearchParams({ url, token })}`);
