import type { Page } from '@playwright/test';

import { enableParticipants, openNewChat, sendMessage, waitForTurnEnd } from './support/chat';
import { getButton, getDialog } from './support/controls';
import { readStoreText } from './support/device-storage';
import { pauseRequests } from './support/network';
import { addKey } from './support/providers';
import { test } from './support/real-server';
import { addServer, createSchedule, openTab, submitServerForm } from './support/servers';
import { expect } from './support/test';

const getRow = (page: Page, name: string) => getButton(page, new RegExp(`^${name}`));

/** Each poll starts with `/v1/info`, so pausing it keeps a transient status on screen. */
const pausePolling = (page: Page) => pauseRequests(page, '**/v1/info');

async function expectInstallToSucceed(page: Page, bundleName: string) {
  const resumePolling = await pausePolling(page);
  await getButton(page, `Install ${bundleName}`).click();
  await expect(page.getByRole('status').filter({ hasText: 'Installing' })).toBeVisible();
  await openTab(page, 'Installed');
  await expect(getRow(page, bundleName)).toContainText('Installing');
  resumePolling();
  await expect(getRow(page, bundleName)).toContainText('Online', { timeout: 60_000 });
}

test.describe('on the stand-in', () => {
  test.beforeEach(({ page, companion }) => addServer(page, companion));

  test('acceptance 7: an installed bundle moves from installing to online', async ({ page }) => {
    await expectInstallToSucceed(page, 'Proofreader');
  });

  test('catalog search matches descriptions', async ({ page }) => {
    await page.getByRole('searchbox').fill('claims');
    await expect(getRow(page, 'Proofreader')).toBeHidden();
    await expect(getRow(page, 'Fact Checker')).toContainText('v0.9.0 · Tools from Encyclopedia');
  });

  test("an agent's status changes without a refresh", async ({ page, companion }) => {
    await openTab(page, 'Installed');
    await expect(getRow(page, 'Trip Planner')).toContainText('Online');
    companion.setAgentStatus('trip-planner', 'busy');
    await expect(getRow(page, 'Trip Planner')).toContainText('Busy');
  });

  test('an update moves through updating to the new version', async ({ page }) => {
    await openTab(page, 'Installed');
    await getRow(page, 'Trip Planner').getByText('Update', { exact: true }).click();
    const resumePolling = await pausePolling(page);
    await getButton(page, 'Update to v1.1.0').click();
    await getButton(page, 'Back').click();
    await expect(getRow(page, 'Trip Planner')).toContainText('Updating');
    resumePolling();
    await expect(getRow(page, 'Trip Planner')).toHaveText(/Online\s*v1\.1\.0$/);
  });

  test('a failed update keeps the prior version and shows the reason', async ({
    page,
    companion,
  }) => {
    companion.failNextUpdate('The Places tool did not start.');
    await openTab(page, 'Installed');
    await getButton(page, 'Update all').click();
    await expect(getRow(page, 'Trip Planner')).toHaveText(
      /Error\s*v1\.0\.0.*The Places tool did not start/,
    );
  });

  test('Update all updates every outdated agent', async ({ page, companion }) => {
    companion.addAgent({
      id: 'Editor',
      bundleId: 'editor',
      version: '1.9.0',
      latestVersion: '1.10.0',
    });
    await openTab(page, 'Installed');
    await expect(page.getByText('2 updates available')).toBeVisible();
    await getButton(page, 'Update all').click();
    await expect(getRow(page, 'Editor')).toContainText('v1.10.0');
    await expect(getRow(page, 'Trip Planner')).toContainText('v1.1.0');
  });

  test('an uninstalled agent can be installed again', async ({ page }) => {
    await openTab(page, 'Installed');
    await getButton(page, 'Uninstall Trip Planner').click();
    await getButton(getDialog(page, 'Uninstall Trip Planner?'), 'Uninstall').click();
    await getButton(page, 'Browse the catalog').click();
    await expectInstallToSucceed(page, 'Trip Planner');
  });

  test("another device's schedule is listed and can be deleted", async ({ page, companion }) => {
    await createSchedule(companion, 'Morning briefing');
    await openTab(page, 'Schedules');
    await getButton(page, 'Delete the schedule of Morning briefing').click();
    await getButton(getDialog(page, 'Delete the schedule'), 'Delete').click();
    await expect(page.getByText('No schedules')).toBeVisible();
    expect(companion.schedules.size).toBe(0);
  });
});

test.describe('on the real server', () => {
  test.beforeEach(({ page, realServer }) => addServer(page, realServer));

  test('acceptance 7: an installed bundle moves from installing to online', async ({ page }) => {
    await expectInstallToSucceed(page, 'Files');
  });

  test('a newer bundle in the catalog directory is offered as an update', async ({
    page,
    site,
  }) => {
    const publishVersion = (version: string) =>
      site.write({
        'catalog/poet/plugin.json': { name: 'poet', version },
        'catalog/poet/agents/poet.md': '---\nname: Poet\ndescription: Writes verse.\n---\nRhyme.',
      });
    await publishVersion('1.9.0');
    await page.reload();
    await expectInstallToSucceed(page, 'Poet');
    await publishVersion('1.10.0');
    await getButton(page, 'Update all').click();
    await expect(getRow(page, 'Poet')).toHaveText(/Online\s*v1\.10\.0$/);
  });

  test('the custom agent form creates and edits an agent', async ({
    page,
    realServer,
    companion,
  }) => {
    const toolServer = await realServer.client.addToolServer({
      name: 'Weather',
      url: `${companion.url}/mcp/weather`,
      token: companion.token,
    });
    await page.reload();
    await openTab(page, 'Installed');
    await getButton(page, 'Write a custom agent').click();
    await page.getByLabel('Name').fill('Packer');
    await page.getByLabel('Description').fill('Writes packing lists.');
    await page.getByLabel('Instructions').fill('Check the forecast.');
    await getRow(page, 'Model').click();
    await page.getByRole('radio', { name: 'Claude Haiku 4.5' }).click();
    await getRow(page, 'Tools').click();
    await page.getByRole('switch', { name: 'get_forecast' }).click();
    await getButton(page, 'Close').click();
    await getButton(page, 'Save').click();

    await getRow(page, 'Packer').click();
    await getButton(page, 'Edit agent').click();
    await expect(page.getByLabel('Instructions')).toHaveValue('Check the forecast.');
    await page.getByLabel('Instructions').fill('Pack light.');
    await getButton(page, 'Save').click();
    await expect(getButton(page, 'Edit agent')).toBeVisible();
    const [agent] = await realServer.client.agents();
    expect(agent?.definition).toEqual({
      name: 'Packer',
      description: 'Writes packing lists.',
      instructions: 'Pack light.',
      model: { provider: 'anthropic', modelId: 'claude-haiku-4-5' },
      tools: [`${toolServer.id}/get_forecast`],
    });
  });

  test('an A2A agent is added without storing its token on the device', async ({
    page,
    realServer,
    companion,
    contacts,
  }) => {
    contacts.allow(realServer.url, companion.token);
    await openTab(page, 'Installed');
    await getButton(page, 'Connect an A2A agent').click();
    await submitServerForm(page, {
      url: `${companion.url}/a2a/trip-planner`,
      token: companion.token,
    });
    await expect(getRow(page, 'Trip Planner')).toContainText('Online');
    expect(await readStoreText(page, 'consort-keychain')).not.toContain(companion.token);
    expect(await readStoreText(page, 'consort-records')).not.toContain(companion.token);
  });

  test('an HTTP tool server is added only once it accepts the token', async ({
    page,
    realServer,
    companion,
    contacts,
  }) => {
    const url = `${companion.url}/mcp/weather`;
    contacts.allow(realServer.url, companion.token);
    await openTab(page, 'Tools');
    await getButton(page, 'Add a tool server').click();
    await page.getByLabel('Name').fill('Forecasts');
    await submitServerForm(page, { url, token: 'invalid-token' });
    await expect(page.getByRole('alert')).toContainText('refused the token');
    await submitServerForm(page, { url, token: companion.token });
    await expect(getRow(page, 'Forecasts')).toHaveText(/Online\s*1 tool/);
  });
});

test('a tool server that was added in the app can be removed', async ({ page, companion }) => {
  companion.addToolServer({ id: 'Mail', origin: 'api', tools: [] });
  await addServer(page, companion);
  await openTab(page, 'Tools');
  await getRow(page, 'Mail').click();
  await getButton(page, 'Remove tool server').click();
  await getButton(getDialog(page, 'Remove Mail?'), 'Remove').click();
  await expect(getRow(page, 'Weather')).toBeVisible();
  await expect(getRow(page, 'Mail')).toBeHidden();
});

test("raising one tool server's timeout leaves the others at 1 minute", async ({
  page,
  companion,
}) => {
  companion.addToolServer({ id: 'Mail', tools: [] });
  await addServer(page, companion);
  await openTab(page, 'Tools');
  await getRow(page, 'Mail').click();
  await getButton(page, 'Time limit for a call').click();
  await page.getByRole('radio', { name: '15 minutes' }).click();
  await expect(getButton(page, 'Time limit for a call')).toContainText('15 minutes');
  await getButton(page, 'Back').click();
  await getRow(page, 'Weather').click();
  await expect(getButton(page, 'Time limit for a call')).toContainText('1 minute');
});

test("a chat's Always allow can be revoked on the tool server's screen", async ({
  page,
  provider,
  companion,
}) => {
  companion.addToolServer({ id: 'Mail', tools: [{ name: 'send_mail' }] });
  await addServer(page, companion);
  await addKey(page);
  await openNewChat(page);
  await enableParticipants(page, 'Mail');
  provider.script({ calls: [{ tool: 'send_mail' }] }, 'Sent.');
  await sendMessage(page, 'Send the mail.');
  await getButton(page, 'Always allow').click();
  await waitForTurnEnd(page);

  await page.goto('/settings/servers');
  await getRow(page, 'Home').click();
  await openTab(page, 'Tools');
  await getRow(page, 'Mail').click();
  await getButton(page, 'Revoke').click();
  await expect(page.getByText('Asks first')).toBeVisible();
});
