import { buf as updateCrc32 } from 'crc-32';
import { Inflate } from 'fflate';

import { chunksOf, type PickedFile } from '@/services/files';

import { FileError } from '../file-error';
import type { ByteSource } from './byte-source';
import { locateEntryData, readZipDirectory, type ZipEntry } from './zip-directory';

const METHOD_STORED = 0;
const METHOD_DEFLATE = 8;
/** Deflate expands by a factor of at most 1,032, so this bounds the output of one step. */
const INFLATE_INPUT_BYTES = 16 * 1024;

async function* inflateChunks(compressedChunks: AsyncIterable<Uint8Array>) {
  const outputChunks: Uint8Array[] = [];
  const inflater = new Inflate((chunk) => outputChunks.push(chunk));

  function inflateBytes(bytes: Uint8Array, isFinal: boolean): Uint8Array[] {
    try {
      inflater.push(bytes, isFinal);
    } catch {
      throw new FileError('corrupt');
    }
    return outputChunks.splice(0);
  }

  for await (const chunk of compressedChunks) {
    for (let offset = 0; offset < chunk.length; offset += INFLATE_INPUT_BYTES) {
      yield* inflateBytes(chunk.subarray(offset, offset + INFLATE_INPUT_BYTES), false);
    }
  }
  yield* inflateBytes(new Uint8Array(), true);
}

/** Yields the content of `entry`, and throws at the end unless its size and checksum match. */
async function* readEntry(file: PickedFile, entry: ZipEntry) {
  const { compressionMethod, isEncrypted, size, crc32 } = entry;
  if (isEncrypted || ![METHOD_STORED, METHOD_DEFLATE].includes(compressionMethod)) {
    throw new FileError('unsupported_zip');
  }
  const { start, end } = await locateEntryData(file, entry);
  const rawChunks = chunksOf(file, start, end);
  const chunks = compressionMethod === METHOD_STORED ? rawChunks : inflateChunks(rawChunks);
  let byteCount = 0;
  let checksum = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    if (byteCount > size) break;
    checksum = updateCrc32(chunk, checksum);
    if (chunk.length > 0) yield chunk;
  }
  if (byteCount !== size || checksum >>> 0 !== crc32) throw new FileError('corrupt');
}

/** Lists the files in a zip without reading their content. */
export async function listZipFiles(file: PickedFile): Promise<ByteSource[]> {
  const sources = (await readZipDirectory(file)).map((entry) => ({
    name: entry.path.split(/[/\\]/).at(-1) ?? '',
    size: entry.size,
    readChunks: () => readEntry(file, entry),
  }));
  // Directory entries have an empty base name, and macOS adds an AppleDouble file for each file.
  return sources.filter(({ name }) => name !== '' && !name.startsWith('._'));
}
