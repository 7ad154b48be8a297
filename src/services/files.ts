import { filetypemime } from 'magic-bytes.js';

import { newId } from './ids';
import { platform } from './platform/current';
import type { PickedFile, PickOptions } from './platform/types';

export type { PickedFile };

const CHUNK_BYTES = 256 * 1024;
/** File systems allow 255 bytes, and a character takes up to four. */
const NAME_LIMIT = 60;

/** Keeps a file for as long as some record names the id that this gives. */
export async function keepFile(bytes: Uint8Array, id = newId()): Promise<string> {
  await platform().files.write(id, bytes);
  return id;
}

export const readFile = (id: string) => platform().files.read(id);

export const fileUri = (id: string) => platform().files.uriOf(id);

/** Empty when the user cancels. */
export const pickFiles = (options: PickOptions = {}) => platform().files.pick(options);

export const readBytes = (file: PickedFile) => file.read(0, file.size);

export async function* chunksOf(file: PickedFile, start = 0, end = file.size) {
  for (let offset = start; offset < end; offset += CHUNK_BYTES) {
    yield await file.read(offset, Math.min(CHUNK_BYTES, end - offset));
  }
}

/** Detects the media type from the signature at the start of `bytes`. */
export const detectMediaType = (bytes: Uint8Array): string | undefined =>
  filetypemime(bytes).find(Boolean);

/** UTF-8 as text with plain line ends, or null for anything else. */
export function decodeText(bytes: Uint8Array): string | null {
  if (bytes.includes(0)) return null;
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).replace(/\r\n?/g, '\n');
  } catch {
    return null;
  }
}

interface SharedFile {
  /** With its extension. It may be a user's own title. */
  name: string;
  mediaType: string;
  content: string | Uint8Array | AsyncIterable<string>;
}

export function shareFile({ name, mediaType, content }: SharedFile): Promise<void> {
  return platform().files.share(sanitizeFileName(name), mediaType, encode(content));
}

async function* encode(content: SharedFile['content']) {
  const encoder = new TextEncoder();
  if (content instanceof Uint8Array) yield content;
  else if (typeof content === 'string') yield encoder.encode(content);
  else for await (const text of content) yield encoder.encode(text);
}

/** Also removes `[` and `]`, which Expo leaves unescaped in a file URI and Android rejects. */
function sanitizeFileName(name: string): string {
  const extension = /\.\w{1,8}$/.exec(name)?.[0] ?? '';
  const stem = name
    .slice(0, name.length - extension.length)
    .replace(/[\p{Cc}\s/\\:*?"<>|#%[\]]+/gu, ' ')
    .replace(/^[. ]+/, '');
  return ([...stem].slice(0, NAME_LIMIT).join('').trim() || 'Consort') + extension;
}
