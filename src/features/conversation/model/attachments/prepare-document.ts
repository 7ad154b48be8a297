import { isTextMediaType } from '@consort/engine/providers';

import { decodeText, detectMediaType, readBytes, type PickedFile } from '@/services/files';

import {
  MAX_MESSAGE_BYTES,
  MAX_TEXT_BYTES,
  type PreparedFile,
  type Rejection,
} from './attachment-rules';
import { preparePhoto } from './prepare-photo';

const PDF_MEDIA_TYPE = 'application/pdf';
const PHOTO_MEDIA_TYPE_PATTERN = /^image\/(jpeg|png|gif|webp|hei[cf]|avif)$/;
const TEXT_EXTENSION_PATTERN = /\.(txt|md|markdown|csv|tsv|log)$/i;

/** The length of the header that identifies a file, and of the trailer that ends a PDF. */
const SAMPLE_BYTES = 4096;

async function preparePdf(file: PickedFile): Promise<PreparedFile | Rejection> {
  const { name, size } = file;
  if (size > MAX_MESSAGE_BYTES) return { name, reason: 'tooLarge', limitBytes: MAX_MESSAGE_BYTES };
  const bytes = await readBytes(file);
  const decoder = new TextDecoder();
  const isComplete =
    decoder.decode(bytes.subarray(0, SAMPLE_BYTES)).includes('%PDF-') &&
    decoder.decode(bytes.subarray(-SAMPLE_BYTES)).includes('%%EOF');
  return isComplete ? { name, mediaType: PDF_MEDIA_TYPE, bytes } : { name, reason: 'corrupt' };
}

/** Pickers report no type, or a wrong one, for most source code. So any valid UTF-8 is text. */
async function prepareText(
  file: PickedFile,
  header: Uint8Array,
): Promise<PreparedFile | Rejection> {
  const { name, size, mediaType } = file;
  const isLabelledText = isTextMediaType(mediaType) || TEXT_EXTENSION_PATTERN.test(name);
  const notUtf8: Rejection = { name, reason: isLabelledText ? 'encoding' : 'unsupported' };
  if (header.includes(0)) return notUtf8;
  if (size > MAX_TEXT_BYTES) return { name, reason: 'tooLarge', limitBytes: MAX_TEXT_BYTES };
  const text = decodeText(await readBytes(file));
  if (text === null) return notUtf8;
  if (!/\S/.test(text)) return { name, reason: 'empty' };
  return {
    name,
    mediaType: isTextMediaType(mediaType) ? mediaType : 'text/plain',
    bytes: new TextEncoder().encode(text),
  };
}

/** Validates a file from the document picker. Its content decides its type before its label does. */
export async function prepareDocument(file: PickedFile): Promise<PreparedFile | Rejection> {
  if (file.size === 0) return { name: file.name, reason: 'empty' };
  const header = await file.read(0, Math.min(file.size, SAMPLE_BYTES));
  for (const mediaType of [detectMediaType(header) ?? '', file.mediaType]) {
    if (mediaType === PDF_MEDIA_TYPE) return preparePdf(file);
    if (PHOTO_MEDIA_TYPE_PATTERN.test(mediaType)) return preparePhoto({ ...file, mediaType });
  }
  return prepareText(file, header);
}
