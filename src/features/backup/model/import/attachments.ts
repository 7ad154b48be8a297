import type { Attachment } from '@consort/engine/transcript';

import { decodeText, detectMediaType, keepFile } from '@/services/files';

import { readAllBytes, type ByteSource } from './byte-source';
import type { FileBlock } from './conversation';
import { parseAssetId, type AssetIndex } from './export-files';

const MAX_ASSET_BYTES = 25 * 1024 ** 2;
const UNKNOWN_MEDIA_TYPE = 'application/octet-stream';
const BINARY_DOCUMENT_EXTENSION = /\.(pdf|docx?|pptx?|xlsx?|od[tsp]|rtf|epub)$/i;

async function saveAttachment(
  bytes: Uint8Array,
  name: string,
  mediaType: string,
): Promise<Attachment> {
  return { fileId: await keepFile(bytes), name, mediaType, size: bytes.length };
}

/** Returns null if `asset` is missing, corrupt or larger than `MAX_ASSET_BYTES`. */
async function readAsset(asset: ByteSource | undefined): Promise<Uint8Array | null> {
  if (!asset || asset.size > MAX_ASSET_BYTES) return null;
  return readAllBytes(asset).catch(() => null);
}

/** Saves the content of `file`. If the export has none, the attachment has a null `fileId`. */
export async function importAttachment(file: FileBlock, assets: AssetIndex): Promise<Attachment> {
  const asset = assets.get(parseAssetId(file.assetId ?? '') ?? '');
  const name = file.name || asset?.name || file.assetId || 'text.txt';
  if (file.extractedText) {
    const textFileName = BINARY_DOCUMENT_EXTENSION.test(name) ? `${name}.txt` : name;
    return saveAttachment(new TextEncoder().encode(file.extractedText), textFileName, 'text/plain');
  }

  const declaredType = file.mediaType ?? UNKNOWN_MEDIA_TYPE;
  const bytes = await readAsset(asset);
  if (!bytes) return { fileId: null, name, mediaType: declaredType, size: file.size ?? 0 };
  const detectedType = detectMediaType(bytes);
  // An uncompressed PDF is also valid UTF-8.
  const isText = detectedType !== 'application/pdf' && decodeText(bytes) !== null;
  const mediaType = isText ? 'text/plain' : (detectedType ?? declaredType);
  const extension = isText ? 'txt' : (/\/(\w+)$/.exec(mediaType)?.[1] ?? 'dat');
  return saveAttachment(bytes, name.replace(/\.dat$/, `.${extension}`), mediaType);
}
