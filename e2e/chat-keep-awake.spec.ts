import type { Page } from '@playwright/test';

import { hold } from '../dev/stand-ins/provider';
import { sendMessage, startChat } from './support/chat';
import { getButton } from './support/controls';
import { addServer } from './support/servers';
import { expect, test } from './support/test';

/** expo-keep-awake calls the Screen Wake Lock API in a browser. */
async function recordWakeLockCalls(page: Page) {
  const calls: string[] = [];
  await page.exposeFunction('recordWakeLockCall', (name: string) => calls.push(name));
  await page.addInitScript(`navigator.wakeLock.request = async () => {
    recordWakeLockCall('request');
    return { release: () => recordWakeLockCall('release') };
  }`);
  return calls;
}

test('the screen stays awake until a reply ends', async ({ page, provider }) => {
  const calls = await recordWakeLockCalls(page);
  const pause = hold();
  provider.script({ text: [pause, 'Done.'] });
  await startChat(page);

  await sendMessage(page, 'hi');
  await expect.poll(() => calls).toEqual(['request']);
  pause.release();

  await expect.poll(() => calls).toEqual(['request', 'release']);
});

test('the screen may lock while a reply waits for approval', async ({
  page,
  provider,
  companion,
}) => {
  const calls = await recordWakeLockCalls(page);
  companion.addToolServer({ id: 'Mail', tools: [{ name: 'send_mail' }] });
  provider.script({ calls: [{ tool: 'send_mail' }] }, { end: 'hang' });
  await addServer(page, companion);
  await startChat(page);
  await page.getByRole('checkbox', { name: 'Mail' }).click();

  await sendMessage(page, 'Send it.');

  await expect.poll(() => calls).toEqual(['request', 'release']);
  await getButton(page, 'Allow once').click();
  await expect.poll(() => calls).toEqual(['request', 'release', 'request']);
});
