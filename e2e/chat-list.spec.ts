import type { Page } from '@playwright/test';

import { hold } from '../dev/stand-ins/provider';
import { getStopButton, getThread, sendMessage } from './support/chat';
import {
  createTextChat,
  dragChatRow,
  getChatRow,
  getGroupHeadings,
  openSeededChatList,
  searchChats,
} from './support/chat-list';
import { getButton } from './support/controls';
import { readStoreText } from './support/device-storage';
import { captureSharedFile } from './support/files';
import { chooseRowAction } from './support/notes';
import { addKey } from './support/providers';
import { createNoteRecord } from './support/seed';
import { expect, test } from './support/test';

const goBack = (page: Page) => page.getByRole('button', { name: 'Back', exact: true }).click();

test.describe('with stored chats', () => {
  test.beforeEach(({ page }) =>
    openSeededChatList(page, [
      createTextChat('Tax return', ['Which form?', 'Use form B.'], { daysAgo: 40 }),
      createTextChat('Garden', ['What grows in shade?', 'Ferns do well.']),
    ]),
  );

  test('chats are listed newest first under date headings', async ({ page }) => {
    await expect(getGroupHeadings(page)).toHaveText(['Today', 'Earlier']);
    await expect(getButton(page, /claude/i)).toHaveText([
      /^GardenFerns do well\./,
      /^Tax returnUse form B\./,
    ]);
  });

  test('Undo brings back a chat that was swiped away, with its messages', async ({ page }) => {
    await dragChatRow(page, 'Garden', 200);
    await page.mouse.up();
    await expect(getChatRow(page, 'Garden')).toBeHidden();
    await expect(page).toHaveURL(/\/chats$/);

    await getButton(page, 'Undo').click();
    await page.reload();
    await getChatRow(page, 'Garden').click();
    await expect(getThread(page).getByText('Ferns do well.')).toBeVisible();
  });

  test('a deleted chat leaves storage when its Undo expires', async ({ page }) => {
    await page.clock.install();
    await chooseRowAction(page, 'Garden', 'Delete');
    await expect(getButton(page, 'Undo')).toBeVisible();
    await page.clock.fastForward(10_000);
    await expect
      .poll(() => readStoreText(page, 'consort-records'))
      .not.toContain('What grows in shade?');
  });

  test('a pinned chat stays at the top after a restart', async ({ page }) => {
    await chooseRowAction(page, 'Tax return', 'Pin');
    await expect(getGroupHeadings(page)).toHaveText(['Pinned', 'Today']);
    await page.reload();
    await expect(getGroupHeadings(page)).toHaveText(['Pinned', 'Today']);
  });

  test('an archived chat moves to the archive and can be moved back', async ({ page }) => {
    await chooseRowAction(page, 'Garden', 'Archive');
    await expect(getGroupHeadings(page)).toHaveText(['Earlier']);

    await getButton(page, 'Archived chats').click();
    await chooseRowAction(page, 'Garden', 'Unarchive');
    await expect(page.getByText('No archived chats')).toBeVisible();
    await goBack(page);
    await expect(getChatRow(page, 'Garden')).toBeVisible();
  });

  test('a chat can be renamed from its row', async ({ page }) => {
    await chooseRowAction(page, 'Garden', 'Rename');
    await page.getByLabel('Title').fill('Shade plants');
    await getButton(page, 'Save').click();
    await expect(getChatRow(page, 'Shade plants')).toBeVisible();
  });

  test('a chat can be exported as markdown', async ({ page }) => {
    const file = await captureSharedFile(page, () =>
      chooseRowAction(page, 'Garden', 'Export as Markdown'),
    );
    expect(file).toEqual({
      name: 'Garden.md',
      text: expect.stringMatching(/^# Garden\n[^]*Ferns do well\.\n$/),
    });
  });
});

test.describe('search', () => {
  test.beforeEach(({ page }) => {
    const diaryTexts = Array.from({ length: 120 }, (_, index) => `Entry ${index}`).with(
      9,
      'The CAFÉ opens 周五',
    );
    return openSeededChatList(page, [
      createTextChat('Cafés of Porto', ['Where?', 'By the river.']),
      createTextChat('Diary', diaryTexts, { daysAgo: 3, archived: true }),
      createNoteRecord('Shopping', 'Beans from the cafe'),
    ]);
  });

  test('finds titles, notes and archived messages regardless of case and accents', async ({
    page,
  }) => {
    await searchChats(page, 'cafe');
    await expect(getGroupHeadings(page)).toHaveText(['Titles', 'Notes', 'Messages']);
    await expect(getButton(page, /caf[eé]/i)).toHaveText([
      /^Cafés of Porto/,
      /^Shopping/,
      /^DiaryThe CAFÉ/,
    ]);
  });

  test('a hit opens the chat at its message', async ({ page }) => {
    await searchChats(page, '周五');
    await getChatRow(page, 'Diary').click();
    await expect(getThread(page).getByText('The CAFÉ opens 周五')).toBeInViewport();
  });

  test('a note hit is updated after the note is edited', async ({ page }) => {
    await searchChats(page, 'beans');
    await getChatRow(page, 'Shopping').click();
    await page.getByLabel('Note text').fill('Only tea');
    await goBack(page);
    await expect(page.getByText('No matches')).toBeVisible();
  });
});

test.describe('while replies stream', () => {
  async function startStreamingChat(page: Page, text: string) {
    await getButton(page, 'New chat').click();
    await sendMessage(page, text);
    await expect(getThread(page).getByText('Working')).toBeVisible();
    await expect(getStopButton(page)).toBeVisible();
    await goBack(page);
  }

  test.beforeEach(async ({ page }) => {
    await addKey(page);
    await page.goto('/chats');
  });

  test('the list marks each chat until its reply ends', async ({ page, provider }) => {
    const firstReply = hold();
    provider.script({ text: ['Working', firstReply, ' done'] }, { text: ['Working', hold()] });
    await startStreamingChat(page, 'First');
    await startStreamingChat(page, 'Second');
    await expect(getButton(page, 'Replying…')).toHaveCount(2);

    firstReply.release();
    await expect(getChatRow(page, 'First')).toContainText('Working done');
    await expect(getButton(page, 'Replying…')).toHaveText([/^Second/]);
  });

  test('deleting a chat closes its request to the provider', async ({ page, provider }) => {
    provider.script({ text: ['Working', hold()] });
    await startStreamingChat(page, 'First');
    expect(provider.openConnections).toBe(1);
    await chooseRowAction(page, 'First', 'Delete');
    await expect.poll(() => provider.openConnections).toBe(0);
  });
});
