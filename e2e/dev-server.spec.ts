import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import { TEST_TOKEN } from '../dev/test-logins';
import { ROOT } from '../scripts/expo';
import { enableParticipants, getThread, openNewChat, sendMessage } from './support/chat';
import { addKey } from './support/providers';
import { addServer } from './support/servers';
import { expect, test } from './support/test';

/** Below the ephemeral port range, and apart from a developer's own `npm run dev`. */
const APP_PORT = 18_081;
const APP_URL = `http://localhost:${APP_PORT}`;
const COMPANION = { url: `http://127.0.0.1:${APP_PORT + 2}`, token: TEST_TOKEN };
/** Metro's first build takes minutes on a slow machine. */
const BUILD_TIMEOUT_MS = 900_000;

let launcher: ChildProcess;

const isAppListening = () =>
  fetch(APP_URL).then(
    ({ ok }) => ok,
    () => false,
  );

test.use({ baseURL: APP_URL });
test.describe.configure({ timeout: BUILD_TIMEOUT_MS });

test.beforeEach(async ({ page, contacts }) => {
  contacts.allow(APP_URL);
  contacts.allow(COMPANION.url, COMPANION.token);
  launcher = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/launch.ts', '--port', String(APP_PORT)],
    {
      cwd: ROOT,
      env: { ...process.env, DATABASE_URL: undefined },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  await expect.poll(isAppListening, { timeout: 180_000 }).toBe(true);
  await page.goto('/chats');
  await expect(page.getByText('No chats yet')).toBeVisible({ timeout: BUILD_TIMEOUT_MS });
});

test.afterEach(async () => {
  if (launcher.kill()) await once(launcher, 'exit');
});

// The other browser tests run an export. The dev server loads dynamic imports differently.
test('npm run dev serves an app that completes a conducted turn', async ({ page }) => {
  await addKey(page, 'openai');
  await addServer(page, COMPANION);
  await openNewChat(page);
  await enableParticipants(page, 'Weather', 'Trip Planner');
  await sendMessage(page, 'Plan a day out in Lisbon.');
  await expect(getThread(page)).toContainText(/Here is what came back.*sunny.*covered market/s, {
    timeout: 60_000,
  });
});
