import { getButton, getDialog } from '../support/controls';
import { pauseRequests } from '../support/network';
import { test } from '../support/real-server';
import { addServer, openPairingLink, openTab, createSchedule } from '../support/servers';
import { expect } from '../support/test';

const LONG_NAME = 'Quarterly household accounts reconciliation and reporting assistant';

test('connecting a server', async ({ page, companion, look }) => {
  await page.goto('/settings/servers');
  await expect(page.getByText('No servers yet')).toBeVisible();
  await look('servers-empty');
  await getButton(page, 'Add a server').click();
  await getButton(page, 'Connect').click();
  await expect(page.getByText('Enter an address.')).toBeVisible();
  await look('servers-form-errors');

  await openPairingLink(page, companion);
  await expect(page.getByText('Filled in from a pairing link')).toBeVisible();
  await look('servers-pairing');
  await page.getByLabel('Name').fill('The small computer behind the television in the living room');
  await getButton(page, 'Connect').click();
  await expect(getButton(page, 'Install Proofreader')).toBeVisible();
  await look('servers-catalog');
  await page.getByRole('searchbox').fill('no such agent');
  await expect(page.getByText('No matches')).toBeVisible();
  await look('servers-catalog-no-matches');

  await companion.goDown();
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('unreachable');
  await look('servers-unreachable');
  companion.token = 'a-token-that-this-phone-has-not-seen';
  await companion.comeBack();
  await expect(getDialog(page, /needs a new token/)).toBeVisible();
  await look('servers-token-prompt');
  await getButton(page, 'Not now').click();
  await openTab(page, 'Installed');
  await look('servers-unauthorized');
  await getButton(page, 'More').click();
  await getButton(page, 'Edit server').click();
  await look('servers-edit');
});

test('a server’s agents, tools and schedules', async ({ page, companion, look }) => {
  companion.addAgent({
    id: 'accounts',
    name: LONG_NAME,
    description: `${LONG_NAME}. `.repeat(3),
    status: 'error',
    statusReason: 'Set LEDGER_TOKEN in secrets.env.',
    handler: () => 'Done',
  });
  companion.addAgent({
    id: 'librarian',
    name: 'Librarian',
    description: 'Finds books in the town library.',
    kind: 'a2a',
    remoteHost: 'library.example',
    status: 'offline',
    handler: () => 'Done',
  });
  companion.addToolServer({
    id: 'shed',
    name: 'Garden shed',
    tools: [
      {
        name: 'count_crates',
        description: 'Counts the crates on a shelf.',
        annotations: { readOnlyHint: true, openWorldHint: false },
      },
      { name: 'order_more_seed_potatoes_from_the_usual_supplier', description: 'Places an order.' },
    ],
  });
  await addServer(page, companion);
  await openTab(page, 'Installed');
  const serverScreenUrl = page.url();
  await look('servers-installed');
  await getButton(page, /^Trip Planner/).click();
  await look('servers-agent');
  await getButton(page, 'Uninstall').click();
  await look('servers-uninstall');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();

  await getButton(page, 'Write a custom agent').click();
  await look('servers-custom-agent');
  await getButton(page, /^Tools/).click();
  await page.getByRole('switch', { name: 'count_crates' }).click();
  await look('servers-custom-agent-tools');
  await page.goto(serverScreenUrl);
  await openTab(page, 'Installed');
  await getButton(page, 'Connect an A2A agent').click();
  await look('servers-a2a-agent');
  await getButton(page, 'Back').click();

  await openTab(page, 'Tools');
  await look('servers-tools');
  await getButton(page, 'Garden shed').click();
  await look('servers-tool-server');
  await getButton(page, 'Back').click();
  await getButton(page, 'Add a tool server').click();
  await look('servers-tool-server-form');
  await getButton(page, 'Back').click();

  await openTab(page, 'Schedules');
  await expect(page.getByText('No schedules')).toBeVisible();
  await look('servers-schedules-empty');
  await createSchedule(companion, 'Morning briefing');
  await createSchedule(companion, LONG_NAME);
  await openTab(page, 'Tools');
  await openTab(page, 'Schedules');
  await expect(page.getByText('Morning briefing')).toBeVisible();
  await look('servers-schedules');

  await page.goto('/settings/servers');
  await expect(getButton(page, /^Home/)).toContainText('Reachable');
  await look('servers-list');
  await page.goto('/settings/servers/removed');
  await expect(page.getByText('This is no longer here')).toBeVisible();
  await look('servers-gone');
});

test('a catalog that is loading, failed or empty', async ({ page, companion, look }) => {
  const catalogUrl = `${companion.url}/v1/catalog`;
  const error = { code: 'server_error', message: 'The catalog folder could not be read.' };
  await page.route(catalogUrl, (route) => route.fulfill({ status: 500, json: { error } }));
  const resumeRequests = await pauseRequests(page, catalogUrl);
  await addServer(page, companion);
  await expect(page.getByText('Loading…')).toBeVisible();
  await look('servers-catalog-loading');
  resumeRequests();
  await expect(page.getByText(error.message)).toBeVisible();
  await look('servers-catalog-error');
  await page.route(catalogUrl, (route) => route.fulfill({ json: { bundles: [], skipped: [] } }));
  await page.reload();
  await expect(page.getByText('The catalog is empty')).toBeVisible();
  await look('servers-catalog-empty');
});

test.describe('in Spanish, which has the longest labels', () => {
  test.use({ locale: 'es-MX' });

  test('the server screen', async ({ page, companion, look }) => {
    await openPairingLink(page, companion);
    await getButton(page, 'Conectar').click();
    await expect(getButton(page, 'Instalar Proofreader')).toBeVisible();
    await look('servers-catalog-es');
    await page.getByRole('radio', { name: 'Instalados' }).click();
    await look('servers-installed-es');
  });
});

test('a new real server', async ({ page, site, realServer, look }) => {
  await site.write({ 'catalog/broken/plugin.json': '{ "name": ' });
  await addServer(page, realServer);
  await expect(page.getByText('Could not be read')).toBeVisible();
  await look('servers-real-catalog');
  await getButton(page, /^Files/).click();
  await look('servers-real-bundle');
  await page.reload();
  await openTab(page, 'Installed');
  await look('servers-real-no-agents');
  await openTab(page, 'Tools');
  await look('servers-real-no-tools');
});
