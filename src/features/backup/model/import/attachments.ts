import type { Attachment } from '@consort/engine/transcript';

import { decodeText, keepFile, mediaTypeOf } from '@/services/files';

import type { FileBlock } from './conversation';
import { assetIdOf } from './export-files';
import { bytesOf, type Source } from './source';

const ASSET_LIMIT = 25 * 1024 ** 2;
const UNKNOWN_TYPE = 'application/octet-stream';
const NOT_TEXT = /\.(pdf|docx?|pptx?|xlsx?|od[tsp]|rtf|epub)$/i;

async function kept(bytes: Uint8Array, name: string, mediaType: string): Promise<Attachment> {
  return { fileId: await keepFile(bytes), name, mediaType, size: bytes.length };
}

/** Keeps a file's bytes where the export has them. Otherwise its name stays, marked unavailable. */
export async function attachmentOf(
  file: FileBlock,
  assets: Map<string, Source>,
): Promise<Attachment> {
  const asset = assets.get(assetIdOf(file.assetId ?? '') ?? '');
  const name = file.name || asset?.name || file.assetId || 'text.txt';
  if (file.text) {
    const textName = NOT_TEXT.test(name) ? `${name}.txt` : name;
    return kept(new TextEncoder().encode(file.text), textName, 'text/plain');
  }

  const bytes = asset && asset.size <= ASSET_LIMIT && (await bytesOf(asset).catch(() => null));
  if (!bytes) {
    return { fileId: null, name, mediaType: file.mediaType ?? UNKNOWN_TYPE, size: file.size ?? 0 };
  }
  const sniffed = mediaTypeOf(bytes);
  const isText = sniffed !== 'application/pdf' && decodeText(bytes) !== null;
  const mediaType = isText ? 'text/plain' : (sniffed ?? file.mediaType ?? UNKNOWN_TYPE);
  const extension = isText ? 'txt' : (/\/(\w+)$/.exec(mediaType)?.[1] ?? 'dat');
  return kept(bytes, name.replace(/\.dat$/, `.${extension}`), mediaType);
}
