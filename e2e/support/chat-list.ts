import type { Page } from '@playwright/test';

import { createPrompt, createReply } from '../../__tests__/support/stored-messages';
import { createChatRecord, seedRecords, type SeedRecord } from './seed';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns a chat whose `texts` alternate between prompt and reply. */
export function createTextChat(
  title: string,
  texts: string[],
  { daysAgo = 0, ...fields }: Record<string, any> = {},
): SeedRecord {
  const id = crypto.randomUUID();
  const createdAt = Date.now() - daysAgo * DAY_MS;
  const messages = texts.map((text, index) =>
    (index % 2 === 0 ? createPrompt : createReply)(id, text, { id: `m${index}`, createdAt }),
  );
  const record = createChatRecord(id, messages, createdAt);
  return { ...record, value: { ...record.value, title, snippet: texts.at(-1), ...fields } };
}

export async function openSeededChatList(page: Page, records: SeedRecord[]) {
  await seedRecords(page, records);
  await page.goto('/chats');
}

export const getChatRow = (page: Page, title: string) =>
  page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });

export const getGroupHeadings = (page: Page) => page.getByRole('heading', { level: 2 });

export const searchChats = (page: Page, query: string) =>
  page.getByRole('searchbox', { name: 'Search chats and notes' }).fill(query);

/** Drags a row to the left by `distance` points without releasing it. */
export async function dragChatRow(page: Page, title: string, distance: number) {
  const { x, y, width, height } = (await getChatRow(page, title).boundingBox())!;
  const [startX, centerY] = [x + width - 10, y + height / 2];
  await page.mouse.move(startX, centerY);
  await page.mouse.down();
  await page.mouse.move(startX - distance, centerY, { steps: 8 });
}
