import { expect, test, vi } from 'vitest';

import { MAX_NOTE_FILE_BYTES, readNoteFile } from '@/features/notes/model/read-note-file';

import { pickedFile } from '../../dev/memory';

const BODY = '# Grüße\n\n种子 🌱 שלום\n';

test.each([
  ['plain UTF-8', 'Seeds.md', BODY],
  ['a byte-order mark', 'Seeds.md', `\uFEFF${BODY}`],
  ['CRLF line endings', 'Seeds.txt', BODY.replaceAll('\n', '\r\n')],
  ['CR line endings', 'Seeds.txt', BODY.replaceAll('\n', '\r')],
  ['an upper-case extension', 'Seeds.MD', BODY],
  ['a double extension', 'Seeds.md.txt', BODY],
])('a file with %s gives the same note', async (_, fileName, content) => {
  expect(await readNoteFile(pickedFile(fileName, content))).toEqual({ title: 'Seeds', body: BODY });
});

test.each([
  ['UTF-16', Buffer.from(`\uFEFF${BODY}`, 'utf16le')],
  ['UTF-16 without a byte-order mark', Buffer.from('Seeds', 'utf16le')],
  ['Latin-1', Buffer.from('Grüße', 'latin1')],
])('a file in %s is rejected for its encoding', async (_, bytes) => {
  expect(await readNoteFile(pickedFile('Seeds.txt', bytes))).toEqual({ error: 'encoding' });
});

test('a file with another extension is rejected', async () => {
  expect(await readNoteFile(pickedFile('Seeds.pdf', BODY))).toEqual({ error: 'kind' });
});

test('an oversized file is rejected without being read', async () => {
  const file = { ...pickedFile('Seeds.md', ''), size: MAX_NOTE_FILE_BYTES + 1, read: vi.fn() };
  expect(await readNoteFile(file)).toEqual({ error: 'size' });
  expect(file.read).not.toHaveBeenCalled();
});

test('a read failure is reported', async () => {
  const file = { ...pickedFile('Seeds.md', BODY), read: () => Promise.reject(new Error('EACCES')) };
  expect(await readNoteFile(file)).toEqual({ error: 'unreadable' });
});
