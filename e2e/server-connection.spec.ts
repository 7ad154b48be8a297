import { pairingLink } from '@consort/protocol';
import type { Page } from '@playwright/test';

import { redirectSystemPath } from '../src/features/servers/model/pairing';
import { getButton, getDialog } from './support/controls';
import { readStoreText } from './support/device-storage';
import { recordFetches } from './support/network';
import { addServer, openPairingLink, submitServerForm } from './support/servers';
import { expect, test } from './support/test';

const getTokenPrompt = (page: Page) => getDialog(page, 'Home needs a new token');

const getReachableLabel = (page: Page) => page.getByText('Reachable', { exact: true });

async function selectServerAction(page: Page, action: string) {
  await getButton(page, 'More').click();
  await getButton(page, action).click();
}

function setVisibility(page: Page, state: DocumentVisibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

test.describe('the connection test', () => {
  test('saves nothing for an invalid token', async ({ page, companion }) => {
    await page.goto('/settings/servers/new');
    await submitServerForm(page, { url: companion.url, token: 'invalid-token' });
    await expect(page.getByRole('alert')).toContainText('The server refused the token');
    expect(await readStoreText(page, 'consort-keychain')).toBe('');
  });

  test('explains that an unreachable loopback address is the device itself', async ({
    page,
    companion,
  }) => {
    await companion.goDown();
    await openPairingLink(page, companion);
    await getButton(page, 'Connect').click();
    await expect(page.getByRole('alert')).toContainText('127.0.0.1 means this device itself');
  });

  test('can be retried after a refused connection without retyping', async ({
    page,
    companion,
  }) => {
    await companion.goDown();
    await page.goto('/settings/servers/new');
    await submitServerForm(page, companion);
    await expect(page.getByRole('alert')).toContainText('The server is unreachable');
    await companion.comeBack();
    await getButton(page, 'Connect').click();
    await expect(getReachableLabel(page)).toBeVisible();
  });
});

test.describe('a pairing link', () => {
  test('fills the form and sends nothing until Connect is tapped', async ({ page, companion }) => {
    await openPairingLink(page, companion);
    await expect(page.getByLabel('Address')).toHaveValue(companion.url);
    expect(companion.traffic).toEqual([]);
    await getButton(page, 'Connect').click();
    await expect(getReachableLabel(page)).toBeVisible();
  });

  test("keeps a token's reserved characters on its way through the router", async ({
    page,
    companion,
  }) => {
    const token = 'a+b&c=d%20e/f#g';
    await page.goto(redirectSystemPath({ path: pairingLink(companion.url, token) }));
    await expect(page.getByLabel('Access token')).toHaveValue(token);
  });

  for (const fieldLabel of ['Address', 'Access token']) {
    test(`fills both fields when it is pasted into ${fieldLabel}`, async ({ page, companion }) => {
      await page.goto('/settings/servers/new');
      await page.getByLabel(fieldLabel).fill(pairingLink(companion.url, 'a+b&c=d'));
      await expect(page.getByLabel('Address')).toHaveValue(companion.url);
      await expect(page.getByLabel('Access token')).toHaveValue('a+b&c=d');
    });
  }

  test("cannot replace a saved server's token", async ({ page, companion }) => {
    await addServer(page, companion);
    await openPairingLink(page, { url: companion.url, token: 'token-from-link' });
    await expect(page.getByRole('alert')).toContainText('This server is already saved, as Home');
    await expect(getButton(page, 'Connect')).toBeHidden();
    expect(await readStoreText(page, 'consort-keychain')).toContain(companion.token);
  });

  test("cannot send a saved server's token to its own address", async ({
    page,
    companion,
    provider: otherHost,
  }) => {
    await addServer(page, companion);
    const savedServerId = new URL(page.url()).pathname.split('/').at(-1)!;
    await page.goto(
      `/settings/servers/new?${new URLSearchParams({ id: savedServerId, url: otherHost.url })}`,
    );
    await getButton(page, 'Connect').click();
    await expect(page.getByText("This can't be empty.")).toBeVisible();
    expect(otherHost.traffic).toEqual([]);
  });
});

test.describe('a saved server', () => {
  test.beforeEach(({ page, companion }) => addServer(page, companion));

  test('shows its reachability live in the list', async ({ page, companion }) => {
    await page.goto('/settings/servers');
    await companion.goDown();
    await expect(getButton(page, /^Home/)).toContainText('Unreachable');
    await companion.comeBack();
    await expect(getReachableLabel(page)).toBeVisible();
  });

  test('prompts after a 401 until a valid token is entered', async ({ page, companion }) => {
    companion.token = 'rotated-token';
    const prompt = getTokenPrompt(page);
    await prompt.getByLabel('Access token').fill('invalid-token');
    await getButton(prompt, 'Connect').click();
    await expect(prompt).toContainText('The server refused the token');
    await prompt.getByLabel('Access token').fill(companion.token);
    await getButton(prompt, 'Connect').click();
    await expect(prompt).toBeHidden();
    await expect(getReachableLabel(page)).toBeVisible();
  });

  test('prompts after a 403 on any screen', async ({ page, companion }) => {
    // Closes the app first, or the server screen's poll could receive the 403 before the launch.
    await page.goto('about:blank');
    await page.route(`${companion.url}/**`, (route) => route.fulfill({ status: 403 }));
    await page.goto('/chats');
    await expect(getTokenPrompt(page)).toBeVisible();
  });

  test('can be renamed without entering its token again', async ({ page }) => {
    await selectServerAction(page, 'Edit server');
    await page.getByLabel('Name').fill('Attic');
    await page.getByLabel('Name').press('Enter');
    await expect(page.getByRole('heading', { name: 'Attic' })).toBeVisible();
  });

  test("rejects another server's pairing link in its edit form", async ({
    page,
    companion,
    provider: otherHost,
  }) => {
    await selectServerAction(page, 'Edit server');
    await page.getByLabel('Access token').fill(pairingLink(otherHost.url, 'token-from-link'));
    await expect(page.getByText('That pairing link is for another server.')).toBeVisible();
    await expect(page.getByLabel('Address')).toHaveValue(companion.url);
    await expect(page.getByLabel('Access token')).toBeEmpty();
  });

  test('is removed together with its token', async ({ page }) => {
    await selectServerAction(page, 'Remove server');
    await getButton(getDialog(page, 'Remove Home?'), 'Remove').click();
    await expect(getButton(page, /^Servers/)).toContainText('Bring in your agents and tools');
    expect(await readStoreText(page, 'consort-keychain')).toBe('');
  });

  test('is polled only while the app is in the foreground', async ({ page }) => {
    const getFetchedUrls = await recordFetches(page);
    const countPolls = async () =>
      (await getFetchedUrls()).filter((url) => /\/v1\/(info|catalog)$/.test(url)).length;
    await page.clock.install();
    await page.reload();
    await expect(getButton(page, 'Install Proofreader')).toBeVisible();
    const initialCount = await countPolls();
    await page.clock.fastForward('00:05');
    await expect.poll(countPolls).toBeGreaterThan(initialCount);

    await setVisibility(page, 'hidden');
    const backgroundCount = await countPolls();
    await page.clock.runFor('01:00');
    expect(await countPolls()).toBe(backgroundCount);

    await setVisibility(page, 'visible');
    await expect.poll(countPolls).toBeGreaterThan(backgroundCount);
  });
});
