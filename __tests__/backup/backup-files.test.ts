import { beforeEach, expect, it } from 'vitest';

import { MAX_BACKUP_BYTES } from '@/features/backup/model/backup/format';
import { describeError } from '@/features/backup/model/describe-error';
import { startRestore } from '@/features/backup/store';
import { createNote, notes } from '@/features/notes/store';
import { deleteAllData } from '@/services/lifecycle';
import { saveSecret } from '@/services/secrets';
import { saved } from '@/services/storage';

import { pickedFile, type MemoryPhone } from '../../dev/memory';
import { copyDisk, readAppState, startOfflineApp } from '../support/app-state';
import { appendAttachment, seedChat } from '../support/chats';
import { createBackup, getOutcome, restoreFile } from '../support/transfers';
import { createClaudeConversation, createZip, PNG_BYTES } from '../support/vendor-exports';

let phone: MemoryPhone;
let backup: string;
let backedUpState: unknown;

beforeEach(async () => {
  phone = await startOfflineApp();
  notes.put(createNote({ title: 'Café', body: 'Grüße\n世界 🌱 مرحبا' }));
  await seedChat('chat', ['Question', 'Answer']);
  await appendAttachment('chat', 'Attached');
  backedUpState = await readAppState();
  backup = (await createBackup(phone)).toString();
  await deleteAllData();
});

it.each<[string, (text: string) => string]>([
  ['a byte-order mark', (text) => `\ufeff${text}`],
  ['CRLF line endings', (text) => text.replaceAll('\n', '\r\n')],
  ['no final line feed', (text) => text.trimEnd()],
  ['blank lines', (text) => `\n${text.replaceAll('\n', '\n\n')}`],
])('a backup with %s restores like a clean one', async (_name, transform) => {
  await restoreFile(phone, transform(backup));
  expect(await readAppState()).toEqual(backedUpState);
});

it('multi-byte characters survive the boundaries between read chunks', async () => {
  const note = createNote({ body: '世🌱'.repeat(150_000) });
  notes.put(note);
  const largeBackup = await createBackup(phone);
  await deleteAllData();

  await restoreFile(phone, largeBackup);
  expect(notes.all()).toEqual([note]);
});

it.each<[string, (text: string) => string | Uint8Array, string]>([
  ['field case 8: a backup cut in half', (text) => text.slice(0, text.length / 2), 'cut short'],
  [
    'field case 8: a backup with version 999',
    (text) => text.replace('"version":1', '"version":999'),
    'format 999',
  ],
  [
    'field case 8: a backup whose last record is invalid',
    (text) => text.replace('"pinned":false', '"pinned":"no"'),
    'line 5 (pinned) is invalid',
  ],
  [
    'a backup cut at the end of a line',
    (text) => text.slice(0, text.indexOf('{"type":"end"')),
    'cut short',
  ],
  ['a backup with a line removed', (text) => text.replace(/^.*"name":"notes".*\n/m, ''), 'damaged'],
  ['two concatenated backups', (text) => text + text, 'line 7'],
  [
    'a backup with an unknown collection',
    (text) => text.replace('"name":"notes"', '"name":"x"'),
    'line 3',
  ],
  ['a file id that is a path', (text) => text.replace(/"file","id":"/, '$&../'), 'line 4 (id)'],
  ['a file that is not base64', (text) => text.replace(/"base64":"/, '$&A=AA'), 'line 4 (base64)'],
  ['a backup in UTF-16', (text) => Buffer.from(`\ufeff${text}`, 'utf16le'), 'not in UTF-8'],
  ['a backup in Latin-1', (text) => Buffer.from(text, 'latin1'), 'not in UTF-8'],
  ['an empty file', () => '', 'is empty'],
  ['an image', () => PNG_BYTES, 'not a Consort backup'],
  ['a zip', () => createZip({ 'a.json': {} }), 'not a Consort backup'],
  ['a Claude export', () => JSON.stringify([createClaudeConversation('a', ['Hi'])]), 'Use Import'],
])('%s is rejected with its cause and changes nothing', async (_name, transform, expectedText) => {
  notes.put(createNote({ title: 'Seed order' }));
  await saveSecret('provider.openai', 'https://api.example', 'secret-key');
  await saved();
  const expectedDisk = copyDisk(phone);

  const message = await restoreFile(phone, transform(backup)).catch(describeError);
  expect(message).toContain(expectedText);
  await saved();
  expect(copyDisk(phone)).toEqual(expectedDisk);
});

it('a file over the size limit is rejected without being read', async () => {
  const read = () => expect.unreachable('The file must not be read');
  phone.toPick = [{ ...pickedFile('huge.jsonl', ''), size: MAX_BACKUP_BYTES + 1, read }];
  await startRestore();
  expect(getOutcome()).toMatchObject({ error: { code: 'too_large' } });
});
