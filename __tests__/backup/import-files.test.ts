import { beforeEach, describe, expect, it } from 'vitest';

import { describeError } from '@/features/backup/model/describe-error';
import { MAX_EXPORT_BYTES } from '@/features/backup/model/import/limits';
import { cancelTransfer, startImport } from '@/features/backup/store';
import { chats } from '@/features/chats/store';
import { itemsOf, readMessages, readTranscript } from '@/services/storage';

import { pickedFile, type MemoryPhone } from '../../dev/memory';
import { copyDisk, fillDisk, startOfflineApp } from '../support/app-state';
import { appendTexts, seedChat } from '../support/chats';
import { getContents } from '../support/stored-messages';
import { getOutcome, importConversations, importFiles } from '../support/transfers';
import {
  createChatGptConversation,
  createClaudeConversation,
  createZip,
  PNG_BYTES,
} from '../support/vendor-exports';

const TEXTS = ['Grüße, 世界 🌱', 'مرحبا\nsecond line'];
const CONVERSATIONS = ['a', 'b', 'c'].map((id) => createClaudeConversation(id, TEXTS));
const EXPORT_JSON = JSON.stringify(CONVERSATIONS, null, 2);

let phone: MemoryPhone;

beforeEach(async () => {
  phone = await startOfflineApp();
});

const createShard = (id: string) => [createChatGptConversation(id, ['Question'])];

/** Applies `patchBytes` to an uncompressed zip of the export, given the offset of its central header. */
function createPatchedZip(patchBytes: (zip: Buffer, centralHeaderOffset: number) => unknown) {
  const zip = Buffer.from(createZip({ 'conversations.json': CONVERSATIONS }, { level: 0 }));
  patchBytes(zip, zip.indexOf('PK\x01\x02'));
  return zip;
}

/** Rewrites a zip of one entry so that its sizes and offsets are in Zip64 records. */
function convertToZip64(zip: Buffer) {
  const encodeUint64s = (...values: number[]) =>
    Buffer.from(BigUint64Array.from(values, BigInt).buffer);
  const directoryOffset = zip.indexOf('PK\x01\x02');
  const header = Buffer.from(zip.subarray(directoryOffset, -22));
  const extraField = [
    Buffer.of(1, 0, 24, 0),
    encodeUint64s(header.readUInt32LE(24), header.readUInt32LE(20), 0),
  ];
  header.fill(0xff, 20, 28).fill(0xff, 42, 46).writeUInt16LE(28, 30);
  const body = Buffer.concat([zip.subarray(0, directoryOffset), header, ...extraField]);
  const endRecord = [
    Buffer.from('PK\x06\x06'),
    Buffer.alloc(36),
    encodeUint64s(body.length - directoryOffset, directoryOffset),
  ];
  const locator = [
    Buffer.from('PK\x06\x07'),
    Buffer.alloc(4),
    encodeUint64s(body.length),
    Buffer.of(1, 0, 0, 0),
  ];
  return Buffer.concat([
    body,
    ...endRecord,
    ...locator,
    Buffer.from(zip.subarray(-22)).fill(0xff, 8, 20),
  ]);
}

describe('accepted files', () => {
  it.each<[string, string | Uint8Array]>([
    ['a byte-order mark', `\ufeff${EXPORT_JSON}`],
    ['CRLF line endings', EXPORT_JSON.replaceAll('\n', '\r\n')],
    [
      'ASCII escapes',
      EXPORT_JSON.replace(
        /[^\n -~]/g,
        (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
      ),
    ],
    ['a zip without users.json', createZip({ 'conversations.json': CONVERSATIONS })],
    [
      'a Zip64 archive',
      convertToZip64(Buffer.from(createZip({ 'conversations.json': CONVERSATIONS }))),
    ],
    [
      'a zip that macOS made from a directory',
      createZip({
        'export/conversations.json': CONVERSATIONS,
        '__MACOSX/export/._conversations.json': PNG_BYTES,
      }),
    ],
    [
      'a zip with other JSON files and a nested document',
      createZip({
        'file-1-report.docx': createZip({ 'conversations.json': createShard('nested') }),
        'shared_conversations.json': [{ id: 'shared', title: 'Shared link' }],
        'conversations.json': CONVERSATIONS,
      }),
    ],
  ])('an export with %s imports like a clean one', async (_name, content) => {
    const result = await importFiles(phone, { export: content });
    expect(result).toMatchObject({
      counts: { imported: 3, empty: 0, failed: 0 },
      rejectedFiles: [],
    });
    expect(getContents(await readMessages('claude-c'))).toEqual(TEXTS);
  });

  it('imports a file that holds a single conversation', async () => {
    expect(
      (await importFiles(phone, { 'one.json': JSON.stringify(CONVERSATIONS[0]) })).counts.imported,
    ).toBe(1);
  });
});

describe('shards', () => {
  const manifest = {
    files: ['conversations-000.json', 'conversations-001.json', 'conversations-002.json'],
  };

  it('imports every shard of a zip', async () => {
    const shards = Object.fromEntries(manifest.files.map((name) => [name, createShard(name)]));
    const result = await importFiles(phone, {
      'export.zip': createZip({ 'export_manifest.json': manifest, ...shards }),
    });
    expect(result).toMatchObject({ counts: { imported: 3 }, rejectedFiles: [], missingShards: [] });
  });

  it('reports the shards that the manifest lists but the user did not pick', async () => {
    const { missingShards } = await importFiles(phone, {
      'export_manifest.json': JSON.stringify(manifest),
      'conversations-000.json': JSON.stringify(createShard('a')),
    });
    expect(missingShards).toEqual(['conversations-001.json', 'conversations-002.json']);
  });

  it('reports a gap in the numbering when there is no manifest', async () => {
    const result = await importFiles(phone, {
      'conversations-000.json': JSON.stringify(createShard('a')),
      'conversations-002.json': JSON.stringify(createShard('c')),
    });
    expect(result).toMatchObject({
      counts: { imported: 2 },
      missingShards: ['conversations-001.json'],
    });
  });

  it('does not mistake a year in a file name for a shard number', async () => {
    expect(
      (await importFiles(phone, { 'conversations-2025.json': EXPORT_JSON })).missingShards,
    ).toEqual([]);
  });

  it('imports the other shards when one is truncated', async () => {
    const result = await importFiles(phone, {
      'conversations-000.json': EXPORT_JSON.slice(0, -10),
      'conversations-001.json': JSON.stringify(createShard('b')),
    });
    expect(result).toMatchObject({
      counts: { imported: 1 },
      rejectedFiles: [{ fileName: 'conversations-000.json' }],
    });
  });
});

describe('rejected files', () => {
  it.each<[string, string | Uint8Array, string]>([
    ['an empty file', '', 'is empty'],
    ['an empty array', '[]', 'holds no chats'],
    ['truncated JSON', EXPORT_JSON.slice(0, -200), 'cut short'],
    ['JSON with a syntax error', `${EXPORT_JSON.slice(0, -1)}, oops]`, 'damaged'],
    ['UTF-16', Buffer.from(`\ufeff${EXPORT_JSON}`, 'utf16le'), 'not in UTF-8'],
    [
      'Latin-1',
      Buffer.from(JSON.stringify([createClaudeConversation('a', ['Café crème'])]), 'latin1'),
      'not in UTF-8',
    ],
    ['unrelated JSON', '[{"name":"x"}, 1]', 'No ChatGPT or Claude chats'],
    ['an image', PNG_BYTES, 'No ChatGPT or Claude chats'],
    [
      'a Consort backup',
      '{"app":"consort","version":1}\n{"type":"end","entryCount":0}',
      'Use Restore',
    ],
    [
      'a manifest of download links',
      '{"data_files":[{"export_url":"https://files.example/1"}]}',
      'only lists download links',
    ],
    ['a zip without conversations', createZip({ 'user.json': {} }), 'No ChatGPT or Claude chats'],
    [
      'a zip inside a zip',
      createZip({ 'conversations-1.zip': createZip({}) }),
      'pick conversations-1.zip',
    ],
    [
      'a truncated zip',
      createZip({ 'conversations.json': CONVERSATIONS }).subarray(0, -30),
      'cut short',
    ],
    [
      'a zip with a changed byte',
      createPatchedZip((zip) => zip.write('X', zip.indexOf('second line'))),
      'damaged',
    ],
    [
      'an encrypted zip',
      createPatchedZip((zip, offset) => zip.writeUInt16LE(1, offset + 8)),
      'password',
    ],
    [
      'a zip entry larger than it declares',
      createPatchedZip((zip, offset) => zip.writeUInt32LE(9, offset + 24)),
      'damaged',
    ],
  ])('%s is rejected with its cause and changes nothing', async (_name, content, expectedText) => {
    await seedChat('existing', ['Question']);
    const expectedDisk = copyDisk(phone);

    const { counts, rejectedFiles } = await importFiles(phone, { export: content });
    expect(rejectedFiles.map(({ error }) => describeError(error))).toEqual([
      expect.stringContaining(expectedText),
    ]);
    expect(counts.imported).toBe(0);
    expect(copyDisk(phone)).toEqual(expectedDisk);
  });

  it('a file over the size limit is rejected without being read', async () => {
    const read = () => expect.unreachable('The file must not be read');
    phone.toPick = [{ ...pickedFile('huge.zip', ''), size: MAX_EXPORT_BYTES + 1, read }];
    await startImport();
    expect(getOutcome()).toMatchObject({
      result: { rejectedFiles: [{ error: { code: 'too_large' } }] },
    });
  });
});

describe('invalid conversations', () => {
  it.each([
    ['null', 'null'],
    ['a conversation with mistyped messages', '{"uuid":"x","chat_messages":"none"}'],
    ['a conversation with a missing colon', '{"uuid" "x"}'],
    [
      'a conversation nested 100,000 levels deep',
      `{"chat_messages":${'['.repeat(100_000)}${']'.repeat(100_000)}}`,
    ],
  ])('%s counts as failed and does not affect its neighbours', async (_name, json) => {
    const [first, last] = CONVERSATIONS.map((conversation) => JSON.stringify(conversation));
    const { counts } = await importFiles(phone, {
      'conversations.json': `[${first},${json},${last}]`,
    });
    expect(counts).toMatchObject({ imported: 2, failed: 1 });
  });
});

describe('importing again', () => {
  const continuedConversation = createClaudeConversation('a', [...TEXTS, 'In Claude'], {
    updated_at: '2025-04-01T00:00:00Z',
  });

  beforeEach(() => importConversations(phone, CONVERSATIONS));

  it('counts the same conversations as duplicates and writes nothing', async () => {
    const expectedDisk = copyDisk(phone);
    expect((await importConversations(phone, CONVERSATIONS)).counts).toMatchObject({
      imported: 0,
      duplicate: 3,
    });
    expect(copyDisk(phone)).toEqual(expectedDisk);
  });

  it('adds the new messages of a later export', async () => {
    await importConversations(phone, [continuedConversation]);
    expect(getContents(await readMessages('claude-a'))).toEqual([...TEXTS, 'In Claude']);
  });

  it('keeps showing a newer local continuation, and adds the exported one as a version', async () => {
    await appendTexts('claude-a', ['In Consort'], Date.UTC(2025, 5));
    await importConversations(phone, [continuedConversation]);
    expect(getContents(await readMessages('claude-a'))).toEqual([...TEXTS, 'In Consort']);
    expect(getContents(itemsOf(await readTranscript('claude-a')))).toContain('In Claude');
  });
});

describe('a large export', () => {
  const largeExport = Array.from({ length: 40 }, (_, index) =>
    createClaudeConversation(`c${index}`, ['x'.repeat(25_000)]),
  );

  function cancelAfterChats(chatCount: number) {
    const unsubscribe = chats.subscribe(() => {
      if (chats.all().length < chatCount) return;
      unsubscribe();
      void cancelTransfer();
    });
  }

  it('commits conversations while the rest of the file is still unread', async () => {
    const file = pickedFile('conversations.json', JSON.stringify(largeExport));
    let chatCountAtLastRead = 0;
    const read = (offset: number, length: number) => {
      chatCountAtLastRead = chats.all().length;
      return file.read(offset, length);
    };
    phone.toPick = [{ ...file, read }];
    await startImport();
    expect(chatCountAtLastRead).toBeGreaterThan(30);
  });

  it('keeps and counts the chats that were committed before Cancel', async () => {
    cancelAfterChats(10);
    expect(await importConversations(phone, largeExport)).toMatchObject({
      isCancelled: true,
      counts: { imported: 10 },
    });
    expect(chats.all()).toHaveLength(10);
  });

  it('imports the rest after a cancelled import', async () => {
    cancelAfterChats(10);
    await importConversations(phone, largeExport);
    expect((await importConversations(phone, largeExport)).counts).toMatchObject({
      imported: 30,
      duplicate: 10,
    });
  });

  it('reports a full disk as a failure', async () => {
    fillDisk(phone);
    await expect(importConversations(phone, largeExport)).rejects.toMatchObject({
      code: 'storage',
    });
  });
});
