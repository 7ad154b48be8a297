import { setImmediate } from 'node:timers/promises';

import { beforeEach, describe, expect, it } from 'vitest';

import { forkChat, getChat, updateChat } from '@/features/chats';
import { chats } from '@/features/chats/store';
import { appendMessages, readMessages, saveMessage } from '@/services/storage';

import type { MemoryPhone } from '../../dev/memory';
import { readAppState, startOfflineApp } from '../support/app-state';
import { appendAttachment, appendTexts, seedChat } from '../support/chats';
import { createReply, getContents } from '../support/stored-messages';

let phone: MemoryPhone;

beforeEach(async () => {
  phone = await startOfflineApp();
});

/** An in-memory phone finishes all pending writes and deletions within one macrotask. */
const flushWrites = () => setImmediate();

describe('the summary', () => {
  it('takes its title from the first prompt and its snippet from the last message', async () => {
    const chat = await seedChat('chat', ['# Plan **my** trip', 'Sure', 'To Porto', '- Day `one`']);
    expect(chat).toMatchObject({ title: 'Plan my trip', snippet: 'Day one' });
  });

  it('counts the tokens of a reply once, however often the reply is saved', async () => {
    await seedChat('chat', ['Question']);
    const reply = createReply('chat', 'Answer', { status: 'streaming' });
    const usage = { input: 10, output: 5, cachedInput: 0, reasoning: 0 };
    await appendMessages('chat', [reply]);
    await saveMessage({ ...reply, usage });
    await saveMessage({ ...reply, usage: { ...usage, output: 8 }, status: 'done' });
    expect(getChat('chat')?.usage).toMatchObject({ input: 10, output: 8 });
  });

  it('unarchives a chat when the user writes in it', async () => {
    await seedChat('chat', ['Question']);
    updateChat('chat', { archived: true });
    await appendTexts('chat', ['Another question']);
    expect(getChat('chat')?.archived).toBe(false);
  });

  it('leaves a chat archived when its reply finishes', async () => {
    await seedChat('chat', ['Question']);
    updateChat('chat', { archived: true });
    await appendMessages('chat', [createReply('chat', 'Answer')]);
    expect(getChat('chat')?.archived).toBe(true);
  });
});

describe('deleting a chat', () => {
  let fileId: string;

  beforeEach(async () => {
    await seedChat('chat', ['Question', 'Answer']);
    fileId = await appendAttachment('chat', 'Attached');
  });

  it('deletes its messages and files', async () => {
    chats.remove('chat');
    await flushWrites();
    expect([...phone.records.keys(), ...phone.files.keys()]).toEqual(['format']);
  });

  it('can be undone with its messages and files', async () => {
    const expectedState = await readAppState();
    const { undo } = chats.takeOut('chat');
    await flushWrites();
    undo();
    await flushWrites();
    await phone.restart();
    expect(await readAppState()).toEqual(expectedState);
    expect(phone.files.has(fileId)).toBe(true);
  });

  it('is completed at launch if the app ended during the undo period', async () => {
    chats.takeOut('chat');
    await flushWrites();
    await phone.restart();
    expect([...phone.records.keys(), ...phone.files.keys()]).toEqual(['format']);
  });

  it('keeps a file until the last fork that uses it is deleted', async () => {
    const fork = await forkChat('chat', 'Attached');
    chats.remove('chat');
    await flushWrites();
    expect(phone.files.has(fileId)).toBe(true);

    chats.remove(fork.id);
    await flushWrites();
    expect(phone.files.has(fileId)).toBe(false);
  });

  it('deletes a file that was attached after the fork point', async () => {
    const fork = await forkChat('chat', 'Answer');
    chats.remove('chat');
    await flushWrites();
    expect(phone.files.size).toBe(0);
    expect(getContents(await readMessages(fork.id))).toEqual(['Question', 'Answer']);
  });
});
