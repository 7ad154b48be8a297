import { afterEach, expect, it, vi } from 'vitest';

import { chats } from '@/features/chats/store';
import { updateDraftContent } from '@/features/conversation/model/draft-store';
import { deleteAllData } from '@/services/lifecycle';
import { PERSISTED, queryClient } from '@/services/query';
import { saveSecret } from '@/services/secrets';
import { saved, useStorageHealth } from '@/services/storage';

import type { MemoryPhone } from '../../dev/memory';
import { hold } from '../../dev/stand-ins/provider';
import { fillDisk, startOfflineApp } from '../support/app-state';
import { appendAttachment, seedChat } from '../support/chats';
import { sendText, startConnectedApp } from '../support/connected-app';
import { importConversations } from '../support/transfers';
import { createClaudeConversation } from '../support/vendor-exports';

afterEach(() => vi.useRealTimers());

async function listStoredKeys({ records, secrets, files }: MemoryPhone) {
  await saved();
  return [...records.keys(), ...secrets.keys(), ...files.keys()];
}

async function startSeededApp() {
  const phone = await startOfflineApp();
  await seedChat('chat', ['Question']);
  await appendAttachment('chat', 'Attached');
  await saveSecret('provider.openai', 'https://api.example', 'secret-key');
  return phone;
}

it('stops a streaming reply, which writes nothing afterwards', async () => {
  const { phone, provider } = await startConnectedApp();
  provider.script({ text: ['Partial ', hold()] });
  const turn = sendText('new', 'Question');
  await expect.poll(() => provider.requests.length, { timeout: 30_000 }).toBe(1);

  await deleteAllData();
  await turn;
  expect(await listStoredKeys(phone)).toEqual([]);
});

it('stops an import, which writes nothing afterwards', async () => {
  const phone = await startOfflineApp();
  const firstChatImported = new Promise<void>((resolve) => chats.subscribe(() => resolve()));
  const conversations = ['a', 'b', 'c'].map((id) => createClaudeConversation(id, ['Question']));

  await Promise.allSettled([
    importConversations(phone, conversations),
    firstChatImported.then(deleteAllData),
  ]);
  expect(await listStoredKeys(phone)).toEqual([]);
});

it('discards the throttled saves of drafts and cached queries', async () => {
  vi.useFakeTimers();
  const phone = await startSeededApp();
  for (const name of ['first', 'throttled']) {
    await queryClient.fetchQuery({ queryKey: [name], queryFn: () => name, ...PERSISTED });
    updateDraftContent('chat', { text: name });
  }

  await deleteAllData();
  await vi.advanceTimersByTimeAsync(60_000);
  expect(await listStoredKeys(phone)).toEqual([]);
  expect(queryClient.getQueryData(['first'])).toBeUndefined();
});

it('disables the Undo of an earlier deletion', async () => {
  const phone = await startSeededApp();
  const { undo } = chats.takeOut('chat');
  await deleteAllData();
  undo();
  expect(await listStoredKeys(phone)).toEqual([]);
});

it('works on a full disk', async () => {
  const phone = await startSeededApp();
  fillDisk(phone);
  await deleteAllData();
  expect(await listStoredKeys(phone)).toEqual([]);
});

it('reports a keychain failure, and keeps what the user saves afterwards', async () => {
  const phone = await startSeededApp();
  phone.faults.beforeWrite = (key) => {
    if (key.startsWith('consort.secret')) throw new Error('Simulated keychain failure');
  };
  await expect(deleteAllData()).rejects.toThrow();

  phone.faults = {};
  const laterChat = await seedChat('later', ['Question']);
  await phone.restart();
  expect(chats.get('later')).toEqual(laterChat);
});

it('warns that changes are not saved if storage cannot be reopened afterwards', async () => {
  const phone = await startSeededApp();
  phone.faults.beforeRead = () => {
    throw new Error('Simulated I/O error');
  };
  await expect(deleteAllData()).rejects.toThrow();
  expect(useStorageHealth.getState().writeFailure).toBe('failed');
});
