import type { Message } from '@consort/engine/transcript';
import type { Page } from '@playwright/test';

import { blankChat } from '../../src/features/chats/model/chat';
import { pickBackup } from './backup';

/** A record of the collection `name`, with the messages that it owns. */
export interface SeedRecord {
  name: string;
  value: { id: string; [field: string]: unknown };
  messages?: Message[];
}

export const createChatRecord = (
  id: string,
  messages: Message[],
  updatedAt = Date.now(),
): SeedRecord => ({
  name: 'chats',
  value: {
    ...blankChat(id, updatedAt),
    title: id,
    model: { provider: 'anthropic', modelId: 'claude-sonnet-4-6' },
  },
  messages,
});

export const createNoteRecord = (title: string, body: string): SeedRecord => ({
  name: 'notes',
  value: { id: crypto.randomUUID(), folderId: null, title, body, updatedAt: Date.now() },
});

export function serializeBackup(records: SeedRecord[]): string {
  const lines = [
    { app: 'consort', version: 1 },
    ...records.map(({ name, value, messages }) => ({
      type: 'record',
      name,
      value,
      messages: messages?.map((message) => ({ item: { ...message, ownerId: value.id } })),
    })),
    { type: 'end', entryCount: records.length },
  ];
  return lines.map((line) => `${JSON.stringify(line)}\n`).join('');
}

/** Stores `records` by restoring a backup, so that callers do not depend on the storage layout. */
export async function seedRecords(page: Page, records: SeedRecord[]) {
  await page.goto('/settings/data');
  await pickBackup(page, serializeBackup(records));
  await page.getByText('Backup restored').waitFor();
}

/** Stores one chat that holds `messages`, and opens it. */
export async function openSeededChat(page: Page, messages: Message[]) {
  await seedRecords(page, [createChatRecord('seeded', messages)]);
  await page.goto('/chats/seeded');
}
