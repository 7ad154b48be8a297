import { describe, expect, test, vi } from 'vitest';

import { getChat } from '@/features/chats';
import { updateChatSettings } from '@/features/conversation/model/chat-settings';
import { NEW_CHAT_ID } from '@/features/conversation/model/draft';
import { getDraft, startEdit, updateDraftContent } from '@/features/conversation/model/draft-store';
import { sendDraft, useSendFaults } from '@/features/conversation/model/send-draft';
import { notes } from '@/features/notes';
import { deleteAllData } from '@/services/lifecycle';
import { readMessages, readTranscript } from '@/services/storage';

import { hold } from '../../dev/stand-ins/provider';
import { TEST_KEY } from '../../dev/test-logins';
import { createChatFixture, waitUntil } from './fixture';

const putNote = (body: string) =>
  notes.put({ id: 'note', folderId: null, title: 'Diet', body, updatedAt: 1 });

describe('a request that the provider refuses', () => {
  test.each([
    [401, 'key_rejected'],
    [402, 'no_credit'],
    [404, 'not_found'],
    [429, 'rate_limited'],
    [500, 'provider_error'],
    [503, 'provider_error'],
  ])('with HTTP %i returns to the draft as %s', async (status, expectedCode) => {
    const { provider, chatId, sendText } = await createChatFixture();
    provider.script({ httpError: { status } });

    await sendText('hi');

    expect(useSendFaults.getState()[chatId]?.code).toBe(expectedCode);
    expect(getDraft(chatId).content.text).toBe('hi');
    expect(await readMessages(chatId)).toEqual([]);
  });

  test('does not name the chat', async () => {
    const { provider, chatId, sendText } = await createChatFixture();
    provider.script({ httpError: { status: 429 } });
    await sendText('a typo');

    await sendText('the real question');

    expect(getChat(chatId)?.title).toBe('the real question');
  });

  test('stays in the transcript when the composer holds newer text', async () => {
    const { provider, chatId, sendText } = await createChatFixture();
    provider.script({ httpError: { status: 500 } });

    const turn = sendText('first');
    updateDraftContent(chatId, { text: 'second' });
    await turn;

    expect(await readMessages(chatId)).toMatchObject([{ content: 'first' }, { status: 'error' }]);
    expect(getDraft(chatId).content.text).toBe('second');
  });

  test('reopens an edit and leaves the original messages as they were', async () => {
    const { provider, chatId, sendText } = await createChatFixture();
    provider.script('Answer.', { httpError: { status: 500 } });
    await sendText('original');
    const expectedTranscript = await readTranscript(chatId);
    const request = expectedTranscript[0]!.item;
    startEdit(request);

    await sendText('edited');

    expect(getDraft(chatId)).toMatchObject({
      content: { text: 'edited' },
      edit: { messageId: request.id },
    });
    expect(await readTranscript(chatId)).toEqual(expectedTranscript);
  });
});

test('a request that cannot connect is reported as offline', async () => {
  const { provider, chatId, sendText } = await createChatFixture();
  await provider.close();

  await sendText('hi');

  expect(useSendFaults.getState()[chatId]).toEqual({ code: 'offline' });
});

test('a message sent offline is not sent when the network returns', async () => {
  const { phone, provider, chatId, sendText } = await createChatFixture();
  phone.setOnline(false);
  await sendText('offline text');

  phone.setOnline(true);
  await sendText('online text');

  expect(provider.requests).toMatchObject([{ messages: [{ text: 'online text' }] }]);
  expect(await readMessages(chatId)).toHaveLength(2);
});

test('an error that quotes the key is stored without it', async () => {
  const { phone, provider, sendText, readLastMessage } = await createChatFixture();
  provider.script({ text: 'Partial', error: `No capacity for ${TEST_KEY}` });

  await sendText('hi');

  expect((await readLastMessage()).fault?.detail).toContain('No capacity');
  expect([...phone.records.values()].join()).not.toContain(TEST_KEY);
});

test('a second send during a reply is ignored and keeps its draft', async () => {
  const { provider, chatId, sendText } = await createChatFixture();

  await Promise.all([sendText('first'), sendText('second')]);

  expect(provider.requests).toHaveLength(1);
  expect(getDraft(chatId).content.text).toBe('second');
});

test('the first message creates the chat with the settings chosen for it', async () => {
  await createChatFixture();
  const onChatCreated = vi.fn();
  updateChatSettings(NEW_CHAT_ID, { instructions: 'Be brief.' });
  updateDraftContent(NEW_CHAT_ID, { text: 'hi' });

  await Promise.all([sendDraft(NEW_CHAT_ID, onChatCreated), sendDraft(NEW_CHAT_ID, onChatCreated)]);

  expect(onChatCreated).toHaveBeenCalledOnce();
  expect(getChat(onChatCreated.mock.calls[0]![0])).toMatchObject({
    title: 'hi',
    instructions: 'Be brief.',
  });
});

test('a full disk keeps the draft and leaves nothing streaming', async () => {
  const { phone, provider, chatId, sendText } = await createChatFixture();
  phone.faults.beforeWrite = () => {
    throw new Error('ENOSPC');
  };

  await sendText('hi');

  expect(useSendFaults.getState()[chatId]?.code).toBe('storage');
  expect(getDraft(chatId).content.text).toBe('hi');
  expect(await readMessages(chatId)).toEqual([]);
  expect(provider.requests).toEqual([]);
});

test('a reply writes nothing after all data is deleted', async () => {
  const { phone, provider, sendText } = await createChatFixture();
  provider.script({ text: ['Confidential', hold()] });
  const turn = sendText('Confidential question');
  await waitUntil(() => provider.requests.length > 0);

  await deleteAllData();
  await turn;

  expect([...phone.records.values()].join()).not.toContain('Confidential');
});

describe('an attached note', () => {
  test('is sent as its first copy in later turns', async () => {
    const { provider, chatId, sendText } = await createChatFixture();
    putNote('No peanuts.');
    updateDraftContent(chatId, { noteIds: ['note'] });
    await sendText('first');

    putNote('Peanuts are fine.');
    await sendText('second');

    const sentText = JSON.stringify(provider.requests[1]?.messages);
    expect(sentText).toContain('No peanuts.');
    expect(sentText).not.toContain('Peanuts are fine.');
  });

  test.each([
    [50_000, 1],
    [50_001, 0],
  ])('of %i characters leads to %i requests', async (length, expectedCount) => {
    const { provider, chatId, sendText } = await createChatFixture();
    updateDraftContent(chatId, { noteIds: ['note'] });
    putNote('x'.repeat(length));

    await sendText('hi');

    expect(provider.requests).toHaveLength(expectedCount);
  });

  test('that was deleted does not make an empty draft sendable', async () => {
    const { chatId, sendText } = await createChatFixture();
    updateDraftContent(chatId, { noteIds: ['deleted-note'] });

    await sendText('');

    expect(await readMessages(chatId)).toEqual([]);
  });

  test('is resent with an edited message after the note is deleted', async () => {
    const { provider, chatId, sendText } = await createChatFixture();
    putNote('No peanuts.');
    updateDraftContent(chatId, { noteIds: ['note'] });
    await sendText('original');
    notes.remove('note');

    startEdit((await readMessages(chatId))[0]!);
    await sendText('edited');

    expect(provider.requests[1]?.messages[0]?.text).toMatch(/No peanuts\.[^]*edited$/);
  });
});
