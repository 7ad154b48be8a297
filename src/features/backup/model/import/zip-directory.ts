import type { PickedFile } from '@/services/files';

import { FileError } from '../file-error';

// Field offsets follow section 4.3 of PKWARE's APPNOTE. fflate's streaming reader is not used,
// because it has no random access and mistakes a nested zip, such as a .docx, for more entries.

const END_RECORD = { signature: 0x06054b50, size: 22, maxCommentSize: 0xffff };
const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20 };
const ZIP64_END_RECORD_SIZE = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
/** A 32-bit field with this value has its real value in the Zip64 extra field. */
const ZIP64_SENTINEL = 0xffffffff;
const CENTRAL_HEADER = { signature: 0x02014b50, size: 46 };
const LOCAL_HEADER_SIZE = 30;
const MAX_DIRECTORY_BYTES = 64 * 1024 ** 2;

export interface ZipEntry {
  path: string;
  compressionMethod: number;
  isEncrypted: boolean;
  crc32: number;
  size: number;
  compressedSize: number;
  localHeaderOffset: number;
}

async function readView(file: PickedFile, offset: number, length: number): Promise<DataView> {
  if (offset + length > file.size) throw new FileError('corrupt');
  const bytes = await file.read(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

const readUint16 = (view: DataView, offset: number) => view.getUint16(offset, true);
const readUint32 = (view: DataView, offset: number) => view.getUint32(offset, true);
const readUint64 = (view: DataView, offset: number) =>
  readUint32(view, offset) + readUint32(view, offset + 4) * 2 ** 32;

async function locateDirectory(file: PickedFile): Promise<{ size: number; offset: number }> {
  const maxTailSize = ZIP64_LOCATOR.size + END_RECORD.size + END_RECORD.maxCommentSize;
  const tailSize = Math.min(file.size, maxTailSize);
  const tail = await readView(file, file.size - tailSize, tailSize);
  let endOffset = tailSize - END_RECORD.size;
  while (endOffset >= 0 && readUint32(tail, endOffset) !== END_RECORD.signature) endOffset--;
  if (endOffset < 0) throw new FileError('truncated');

  const locatorOffset = endOffset - ZIP64_LOCATOR.size;
  if (locatorOffset >= 0 && readUint32(tail, locatorOffset) === ZIP64_LOCATOR.signature) {
    const record = await readView(file, readUint64(tail, locatorOffset + 8), ZIP64_END_RECORD_SIZE);
    return { size: readUint64(record, 40), offset: readUint64(record, 48) };
  }
  return { size: readUint32(tail, endOffset + 12), offset: readUint32(tail, endOffset + 16) };
}

/** Replaces each `ZIP64_SENTINEL` in `entry` from the extra fields that start at `extraOffset`. */
function applyZip64Fields(entry: ZipEntry, directory: DataView, extraOffset: number): void {
  const overflowedFields = (['size', 'compressedSize', 'localHeaderOffset'] as const).filter(
    (field) => entry[field] === ZIP64_SENTINEL,
  );
  if (overflowedFields.length === 0) return;
  let offset = extraOffset;
  while (readUint16(directory, offset) !== ZIP64_EXTRA_FIELD_ID) {
    offset += 4 + readUint16(directory, offset + 2);
  }
  for (const [index, field] of overflowedFields.entries()) {
    entry[field] = readUint64(directory, offset + 4 + 8 * index);
  }
}

function parseDirectory(directory: DataView): ZipEntry[] {
  const decoder = new TextDecoder();
  const entries = [];
  let offset = 0;
  while (offset < directory.byteLength) {
    if (readUint32(directory, offset) !== CENTRAL_HEADER.signature) throw new FileError('corrupt');
    const pathOffset = offset + CENTRAL_HEADER.size;
    const pathLength = readUint16(directory, offset + 28);
    const extraLength = readUint16(directory, offset + 30);
    const commentLength = readUint16(directory, offset + 32);
    const entry = {
      path: decoder.decode(
        new Uint8Array(directory.buffer, directory.byteOffset + pathOffset, pathLength),
      ),
      isEncrypted: (readUint16(directory, offset + 8) & 1) === 1,
      compressionMethod: readUint16(directory, offset + 10),
      crc32: readUint32(directory, offset + 16),
      compressedSize: readUint32(directory, offset + 20),
      size: readUint32(directory, offset + 24),
      localHeaderOffset: readUint32(directory, offset + 42),
    };
    applyZip64Fields(entry, directory, pathOffset + pathLength);
    entries.push(entry);
    offset = pathOffset + pathLength + extraLength + commentLength;
  }
  return entries;
}

/** Reads the central directory at the end of `file`. */
export async function readZipDirectory(file: PickedFile): Promise<ZipEntry[]> {
  const { size, offset } = await locateDirectory(file);
  if (size > MAX_DIRECTORY_BYTES) throw new FileError('corrupt');
  const directory = await readView(file, offset, size);
  try {
    return parseDirectory(directory);
  } catch (error) {
    throw error instanceof RangeError ? new FileError('corrupt') : error;
  }
}

/** Returns the byte range of the compressed data of `entry`. */
export async function locateEntryData(
  file: PickedFile,
  entry: ZipEntry,
): Promise<{ start: number; end: number }> {
  const header = await readView(file, entry.localHeaderOffset, LOCAL_HEADER_SIZE);
  const variableFieldsLength = readUint16(header, 26) + readUint16(header, 28);
  const start = entry.localHeaderOffset + LOCAL_HEADER_SIZE + variableFieldsLength;
  const end = start + entry.compressedSize;
  if (end > file.size) throw new FileError('corrupt');
  return { start, end };
}
