import type { Page } from '@playwright/test';

import { hang, RUNS_UNASKED } from '../dev/stand-ins/companion';
import { hold } from '../dev/stand-ins/provider';
import {
  chooseModel,
  getStopButton,
  getThread,
  sendAndWait,
  sendMessage,
  startChat,
  waitForTurnEnd,
} from './support/chat';
import { getButton } from './support/controls';
import { readStoreText } from './support/device-storage';
import { addKey } from './support/providers';
import { addServer } from './support/servers';
import { expect, test } from './support/test';

/** React Native's AppState follows the document's visibility in a browser. */
function setAppVisibility(page: Page, visibility: DocumentVisibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibility);
}

const interruptions = {
  Stop: (page: Page) => getStopButton(page).click(),
  'a restart': (page: Page) => page.reload(),
};
for (const [name, interruptReply] of Object.entries(interruptions)) {
  test(`field case 3: a call cut short by ${name} has a result in the next request`, async ({
    page,
    provider,
    companion,
  }) => {
    companion.addToolServer({
      id: 'Shed',
      tools: [
        {
          name: 'count_crates',
          annotations: RUNS_UNASKED,
          handler: (_, { signal }) => hang(signal),
        },
      ],
    });
    provider.script({ calls: [{ tool: 'count_crates', id: 'call_crates' }] }, 'Skipped.');
    await addServer(page, companion);
    await startChat(page);
    await page.getByRole('checkbox', { name: 'Shed' }).click();
    await sendMessage(page, 'Count the crates.');
    await expect.poll(() => companion.toolCalls.length).toBe(1);

    await interruptReply(page);
    await sendAndWait(page, 'skip that');

    await expect(getThread(page).getByText('Skipped.')).toBeVisible();
    expect(provider.requests[1]?.messages.flatMap(({ results }) => results)).toEqual([
      {
        callId: 'call_crates',
        name: expect.stringContaining('count_crates'),
        text: expect.stringContaining('interrupted'),
      },
    ]);
  });
}

test('field case 5: a signature survives a restart and never reaches another provider', async ({
  page,
  provider,
  companion,
}) => {
  const signature = 'c2lnLTc=';
  provider.script(
    { calls: [{ tool: 'get_forecast', args: { city: 'Oslo' } }], signature },
    'One.',
    'Two.',
    'Three.',
  );
  await addServer(page, companion);
  await addKey(page, 'google');
  await startChat(page, 'anthropic');
  await chooseModel(page, 'Gemini 3 Flash Preview');
  await page.getByRole('checkbox', { name: 'Weather' }).click();
  await sendAndWait(page, 'Forecast?');

  await page.reload();
  await sendAndWait(page, 'And now?');
  await chooseModel(page, 'Claude Haiku 4.5');
  await sendAndWait(page, 'And you?');

  const [, secondRound, afterRestart, afterSwitch] = provider.requests;
  const signedPart = {
    functionCall: expect.objectContaining({ args: { city: 'Oslo' } }),
    thoughtSignature: signature,
  };
  expect(secondRound?.body.contents).toContainEqual({ role: 'model', parts: [signedPart] });
  expect(afterRestart?.body.contents).toContainEqual({ role: 'model', parts: [signedPart] });
  expect(afterSwitch?.provider).toBe('anthropic');
  expect(JSON.stringify(afterSwitch?.body)).not.toContain(signature);
});

test('field case 9: a chat reply cut off in the background resumes without repeating its call', async ({
  page,
  provider,
  companion,
}) => {
  const pause = hold();
  companion.addToolServer({ id: 'Log', tools: [{ name: 'append_log' }] });
  provider.script(
    { calls: [{ tool: 'append_log' }] },
    { text: ['I added', pause], end: 'drop' },
    ' the line.',
  );
  await addServer(page, companion);
  await startChat(page);
  await page.getByRole('checkbox', { name: 'Log' }).click();
  await sendMessage(page, 'Log it.');
  await getButton(page, 'Always allow').click();
  await expect(getThread(page).getByText('I added')).toBeVisible();

  await setAppVisibility(page, 'hidden');
  pause.release();
  await waitForTurnEnd(page);
  await setAppVisibility(page, 'visible');
  await expect(getThread(page).getByText('Interrupted')).toBeVisible();
  await getButton(page, 'Resume').click();

  await expect(getThread(page).getByText('I added the line.')).toBeVisible();
  expect(companion.toolCalls).toHaveLength(1);
});

test('field case 10: a half-written reply survives a crash as interrupted', async ({
  page,
  provider,
}) => {
  const lines = Array.from({ length: 20 }, (_, index) => `Line ${index + 1}\n\n`);
  provider.script({ text: lines, paceMs: 50, end: 'hang' });
  await startChat(page);
  await sendMessage(page, 'Count to thirty.');
  await expect.poll(() => readStoreText(page, 'consort-records')).toContain('Line 20');

  await page.reload();

  await expect(getThread(page).getByText('Line 20')).toBeVisible();
  await expect(getThread(page).getByText('Interrupted')).toBeVisible();
  const storedText = await readStoreText(page, 'consort-records');
  expect(storedText).toContain('"content":"Count to thirty."');
  expect(storedText).not.toMatch(/"status":"(streaming|running)"/);
});
