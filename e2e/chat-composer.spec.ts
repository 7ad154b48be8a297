import type { Page } from '@playwright/test';

import {
  attachNote,
  chooseReplyMenuItem,
  getComposer,
  getMessageInput,
  getSendButton,
  getThread,
  openNewChat,
  sendAndWait,
  startChat,
  waitForTurnEnd,
} from './support/chat';
import { getButton, getDialog } from './support/controls';
import { readStoreText } from './support/device-storage';
import { addNote } from './support/notes';
import { addServer } from './support/servers';
import { expect, test } from './support/test';

async function chooseMention(page: Page, typedText: string, name: string) {
  await getMessageInput(page).pressSequentially(typedText);
  await getButton(page.getByRole('group', { name: 'Suggestions' }), name).click();
}

test.describe('with a note', () => {
  test.beforeEach(async ({ page }) => {
    await addNote(page, 'Allergies', 'No peanuts, ever.');
    await startChat(page);
    await attachNote(page, 'Allergies');
  });

  test('acceptance 10: the request holds the note text and the message shows its chip', async ({
    page,
    provider,
  }) => {
    provider.script('Try an apple.');

    await sendAndWait(page, 'Suggest a snack.');

    expect(provider.requests[0]?.messages[0]?.text).toMatch(
      /No peanuts, ever\.[^]*Suggest a snack\.$/,
    );
    await expect(getComposer(page)).not.toContainText('Allergies');
    await getButton(getThread(page), 'Allergies').click();
    await expect(getDialog(page, 'Allergies')).toContainText('No peanuts, ever.');
  });

  test('a note that grows past the limit after it was attached blocks Send', async ({ page }) => {
    await getButton(getComposer(page), /^Allergies/).click();
    await page.getByLabel('Note text').fill('x'.repeat(50_001));
    await getButton(page, 'Back').click();

    await expect(page.getByRole('alert')).toContainText(
      '50,001 characters, and the limit is 50,000',
    );
    await expect(getSendButton(page)).toBeDisabled();
  });
});

test('@ brings in an agent, a tool server and a note', async ({ page, provider, companion }) => {
  provider.script('Done.');
  await addNote(page, 'Café list', 'Pastéis de Belém');
  await addServer(page, companion);
  await startChat(page);

  await chooseMention(page, 'Ask @plan', 'Trip Planner');
  await chooseMention(page, 'and @wea', 'Weather');
  await chooseMention(page, 'about @cafe', 'Café list');
  await getSendButton(page).click();
  await waitForTurnEnd(page);

  const [request] = provider.requests;
  expect(request?.tools).toHaveLength(2);
  expect(request?.messages[0]?.text).toMatch(
    /Pastéis de Belém[^]*Ask @Trip Planner and @Weather about @Café list$/,
  );
});

test('a quoted paragraph is sent as a block quote', async ({ page, provider }) => {
  provider.script('Boil the water.\n\nSteep for three minutes.');
  await startChat(page);
  await sendAndWait(page, 'How do I make tea?');

  await chooseReplyMenuItem(page, 'Quote');
  await getButton(page, 'Steep for three minutes.').click();
  await sendAndWait(page, 'Why?');

  expect(provider.requests[1]?.messages.at(-1)?.text).toBe('> Steep for three minutes.\n\nWhy?');
});

test('a reply can be saved as a note', async ({ page, provider }) => {
  provider.script('Use **soft** water.');
  await startChat(page);
  await sendAndWait(page, 'Tea tips');

  await chooseReplyMenuItem(page, 'Save as note');
  await getButton(page, 'Open').click();

  await expect(page.getByLabel('Title')).toHaveValue('Tea tips');
  await expect(page.getByLabel('Note text')).toHaveValue('Use **soft** water.');
});

test('each chat keeps its own draft across a restart', async ({ page }) => {
  await startChat(page);
  await sendAndWait(page, 'hi');
  const chatUrl = page.url();
  await getMessageInput(page).fill('unfinished thought');
  await expect.poll(() => readStoreText(page, 'consort-records')).toContain('unfinished thought');

  await openNewChat(page);
  await expect(getMessageInput(page)).toHaveValue('');
  await page.goto(chatUrl);

  await expect(getMessageInput(page)).toHaveValue('unfinished thought');
});
