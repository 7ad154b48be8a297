import { describe, expect, test } from 'vitest';

import { forkChat, removeChats } from '@/features/chats';
import {
  attachFiles,
  useRejectionLists,
} from '@/features/conversation/model/attachments/attach-files';
import {
  MAX_MESSAGE_BYTES,
  MAX_PHOTO_BYTES,
  MAX_TEXT_BYTES,
} from '@/features/conversation/model/attachments/attachment-rules';
import { prepareDocument } from '@/features/conversation/model/attachments/prepare-document';
import {
  cancelEdit,
  getDraft,
  saveDrafts,
  startEdit,
  updateDraftContent,
} from '@/features/conversation/model/draft-store';
import type { PickedFile } from '@/services/files';
import { announceChatDeleted } from '@/services/lifecycle';
import { readMessages, saved } from '@/services/storage';

import { pickedFile } from '../../dev/memory';
import { createChatFixture, waitUntil } from './fixture';

const PDF_TEXT = '%PDF-1.4\ntrailer\n<< >>\n%%EOF\n';
const PDF_FILE = pickedFile('Lease.pdf', PDF_TEXT, 'application/pdf');
const SAMPLE_TEXT = 'Grüße, 世界\nsecond line\n';

const attachDocuments = (chatId: string, files: PickedFile[]) =>
  attachFiles(
    chatId,
    files.map((file) => ({ name: file.name, prepare: () => prepareDocument(file) })),
  );

describe('prepareDocument', () => {
  test.each([
    ['a byte-order mark', `\ufeff${SAMPLE_TEXT}`, 'text/plain'],
    ['CRLF line ends', SAMPLE_TEXT.replaceAll('\n', '\r\n'), 'text/plain'],
    ['no media type', SAMPLE_TEXT, ''],
    ['the video type that pickers give to .ts', SAMPLE_TEXT, 'video/mp2t'],
  ])('reads text with %s like a clean file', async (_, content, mediaType) => {
    expect(await prepareDocument(pickedFile('a.ts', content, mediaType))).toEqual({
      name: 'a.ts',
      mediaType: 'text/plain',
      bytes: new TextEncoder().encode(SAMPLE_TEXT),
    });
  });

  test('recognises a PDF that has no extension or media type', async () => {
    expect(await prepareDocument(pickedFile('scan', PDF_TEXT))).toMatchObject({
      mediaType: 'application/pdf',
    });
  });

  test.each([
    ['encoding', 'utf16.txt', Buffer.from(`\ufeff${SAMPLE_TEXT}`, 'utf16le'), 'text/plain'],
    ['encoding', 'latin1.csv', Buffer.from('Grüße', 'latin1'), 'application/vnd.ms-excel'],
    ['empty', 'blank.txt', ' \r\n', 'text/plain'],
    ['corrupt', 'truncated.pdf', PDF_TEXT.slice(0, 16), 'application/pdf'],
    ['corrupt', 'login-page.pdf', '<html></html>', 'application/pdf'],
    ['unsupported', 'report.docx', 'PK\x03\x04\0\0', 'application/msword'],
  ])('gives the reason "%s" for %s', async (reason, name, content, mediaType) => {
    expect(await prepareDocument(pickedFile(name, content, mediaType))).toEqual({ name, reason });
  });

  test.each([
    ['text/plain', MAX_TEXT_BYTES],
    ['application/pdf', MAX_MESSAGE_BYTES],
    ['image/jpeg', MAX_PHOTO_BYTES],
  ])('refuses oversized %s after reading only its header', async (mediaType, limitBytes) => {
    const readLengths: number[] = [];
    const read = (_: number, length: number) => {
      readLengths.push(length);
      return Promise.resolve(new Uint8Array(length).fill(0x61));
    };

    const result = await prepareDocument({
      name: 'big',
      uri: '',
      mediaType,
      size: limitBytes + 1,
      read,
    });

    expect(result).toEqual({ name: 'big', reason: 'tooLarge', limitBytes });
    expect(readLengths).toEqual([4096]);
  });
});

test('the eleventh file of a message is refused', async () => {
  const { chatId } = await createChatFixture();

  await attachDocuments(
    chatId,
    Array.from({ length: 11 }, (_, index) => pickedFile(`${index + 1}.txt`, 'text')),
  );

  expect(getDraft(chatId).content.attachments).toHaveLength(10);
  expect(useRejectionLists.getState()[chatId]).toEqual([{ name: '11.txt', reason: 'tooMany' }]);
});

test('a file that takes the message over its total size is refused', async () => {
  const { chatId } = await createChatFixture();
  const content = PDF_TEXT.replace('trailer', ' '.repeat(MAX_MESSAGE_BYTES * 0.6));

  await attachDocuments(chatId, [pickedFile('a.pdf', content), pickedFile('b.pdf', content)]);

  expect(useRejectionLists.getState()[chatId]).toMatchObject([
    { name: 'b.pdf', reason: 'messageTooLarge' },
  ]);
});

test.each(['anthropic', 'openai', 'google', 'openrouter'] as const)(
  '%s receives a photo, a PDF and a text file',
  async (providerId) => {
    const { provider, chatId, sendText } = await createChatFixture(providerId);
    const photo = {
      name: 'Hill.jpg',
      mediaType: 'image/jpeg',
      bytes: new Uint8Array([0xff, 0xd8, 0xff, 0xd9]),
    };
    await attachFiles(chatId, [{ name: photo.name, prepare: () => Promise.resolve(photo) }]);
    await attachDocuments(chatId, [PDF_FILE, pickedFile('Rent.txt', 'Rent is 900.')]);

    await sendText('');

    expect(provider.refusals).toEqual([]);
    expect(provider.requests[0]?.files.map(({ mediaType }) => mediaType)).toEqual([
      'image/jpeg',
      'application/pdf',
    ]);
    expect(provider.requests[0]?.messages[0]?.text).toContain('Rent is 900.');
  },
);

describe("an attachment's file", () => {
  test('is deleted when it is removed from the draft', async () => {
    const { phone, chatId } = await createChatFixture();
    await attachDocuments(chatId, [PDF_FILE]);
    expect(phone.files.size).toBe(1);

    updateDraftContent(chatId, { text: 'still typing', attachments: [] });

    await waitUntil(() => phone.files.size === 0);
  });

  test('is deleted with the draft of a deleted chat', async () => {
    const { phone, chatId } = await createChatFixture();
    await attachDocuments(chatId, [PDF_FILE]);

    removeChats(chatId);
    announceChatDeleted(chatId);

    await waitUntil(() => phone.files.size === 0);
    expect([...phone.records.values()].join()).not.toContain('Lease.pdf');
  });

  test('is kept when an edit of its message is cancelled', async () => {
    const { phone, chatId, sendText } = await createChatFixture();
    await attachDocuments(chatId, [PDF_FILE]);
    await sendText('Read this.');

    startEdit((await readMessages(chatId))[0]!);
    saveDrafts();
    cancelEdit(chatId);
    saveDrafts();
    await saved();
    await phone.restart();

    expect(phone.files.size).toBe(1);
  });

  test('is kept until the last fork that uses it is deleted', async () => {
    const { phone, chatId, sendText, readLastMessage } = await createChatFixture();
    await attachDocuments(chatId, [PDF_FILE]);
    await sendText('Read this.');
    const fork = await forkChat(chatId, (await readLastMessage()).id);

    removeChats(chatId);
    await saved();
    await phone.restart();
    expect(phone.files.size).toBe(1);
    removeChats(fork.id);

    await waitUntil(() => phone.files.size === 0);
  });
});
