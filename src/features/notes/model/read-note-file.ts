import { decodeText, readBytes, type PickedFile } from '@/services/files';

import type { Note } from './note';

export const MAX_NOTE_FILE_BYTES = 2 * 1024 * 1024;

/** Also matches "notes.md.txt", which Notepad produces. */
const EXTENSION_PATTERN = /(\.(md|markdown|txt))+$/i;

type ReadResult =
  Pick<Note, 'title' | 'body'> | { error: 'kind' | 'size' | 'encoding' | 'unreadable' };

export async function readNoteFile(file: PickedFile): Promise<ReadResult> {
  if (!EXTENSION_PATTERN.test(file.name)) return { error: 'kind' };
  if (file.size > MAX_NOTE_FILE_BYTES) return { error: 'size' };
  const bytes = await readBytes(file).catch(() => null);
  if (!bytes) return { error: 'unreadable' };
  const body = decodeText(bytes);
  if (body === null) return { error: 'encoding' };
  return { title: file.name.replace(EXTENSION_PATTERN, ''), body };
}
