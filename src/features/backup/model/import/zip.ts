import { Inflate } from 'fflate';

import { chunksOf, type PickedFile } from '@/services/files';

import { FileProblem } from '../file-problem';
import type { Source } from './source';

// A zip is read from the directory at its end. A reader that starts at the front has to guess where
// each entry ends, and is misled by the documents in an export that are zips themselves.

const SIGNATURES = { end: 0x06054b50, zip64Locator: 0x07064b50, entry: 0x02014b50 };
/** The end record, its longest comment, and the Zip64 locator before it. */
const TAIL_BYTES = 22 + 0xffff + 20;
const DIRECTORY_LIMIT = 64 * 1024 ** 2;
const SEE_ZIP64 = 0xffffffff;
const [STORED, DEFLATED] = [0, 8];
/** Deflate expands at most a thousandfold, so this bounds what one step takes of memory. */
const INFLATE_STEP = 32 * 1024;

interface ZipEntry {
  method: number;
  encrypted: boolean;
  size: number;
  packedSize: number;
  offset: number;
}

async function readFields(file: PickedFile, offset: number, length: number) {
  const bytes = await file.read(offset, length);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const u32 = (at: number) => view.getUint32(at, true);
  return {
    bytes,
    u16: (at: number) => view.getUint16(at, true),
    u32,
    u64: (at: number) => u32(at) + u32(at + 4) * 2 ** 32,
  };
}

type Fields = Awaited<ReturnType<typeof readFields>>;

async function readDirectory(file: PickedFile): Promise<Fields> {
  const length = Math.min(file.size, TAIL_BYTES);
  const tail = await readFields(file, file.size - length, length);
  let end = length - 22;
  while (end >= 0 && tail.u32(end) !== SIGNATURES.end) end--;
  if (end < 0) throw new FileProblem('cut');

  let [size, offset] = [tail.u32(end + 12), tail.u32(end + 16)];
  if (end >= 20 && tail.u32(end - 20) === SIGNATURES.zip64Locator) {
    const wide = await readFields(file, tail.u64(end - 12), 56);
    [size, offset] = [wide.u64(40), wide.u64(48)];
  }
  if (size > DIRECTORY_LIMIT) throw new FileProblem('damaged');
  return readFields(file, offset, size);
}

function entryAt({ u16, u32, u64 }: Fields, at: number): ZipEntry {
  if (u32(at) !== SIGNATURES.entry) throw new FileProblem('damaged');
  let extra = at + 46 + u16(at + 28);
  const extraEnd = extra + u16(at + 30);
  while (extra < extraEnd && u16(extra) !== 1) extra += 4 + u16(extra + 2);
  // The Zip64 field holds, in this order, those of the three that did not fit.
  let wideFields = 0;
  const read = (field: number) =>
    u32(at + field) === SEE_ZIP64 ? u64(extra + 4 + 8 * wideFields++) : u32(at + field);
  const [size, packedSize, offset] = [read(24), read(20), read(42)];
  return { method: u16(at + 10), encrypted: (u16(at + 8) & 1) === 1, size, packedSize, offset };
}

async function* inflate(packed: AsyncIterable<Uint8Array>) {
  const output: Uint8Array[] = [];
  const inflater = new Inflate((chunk) => output.push(chunk));
  const push = (bytes: Uint8Array, isLast: boolean) => {
    try {
      inflater.push(bytes, isLast);
    } catch {
      throw new FileProblem('damaged');
    }
    return output.splice(0);
  };
  for await (const chunk of packed) {
    for (let at = 0; at < chunk.length; at += INFLATE_STEP) {
      yield* push(chunk.subarray(at, at + INFLATE_STEP), false);
    }
  }
  yield* push(new Uint8Array(), true);
}

async function* contentOf(file: PickedFile, entry: ZipEntry) {
  const { method, encrypted, size, packedSize, offset } = entry;
  if (encrypted || (method !== STORED && method !== DEFLATED)) throw new FileProblem('locked_zip');
  if (offset + 30 + packedSize > file.size) throw new FileProblem('damaged');
  const header = await readFields(file, offset, 30);
  const start = offset + 30 + header.u16(26) + header.u16(28);
  const packed = chunksOf(file, start, start + packedSize);
  let length = 0;
  for await (const chunk of method === STORED ? packed : inflate(packed)) {
    length += chunk.length;
    if (length > size) break;
    if (chunk.length > 0) yield chunk;
  }
  if (length !== size) throw new FileProblem('damaged');
}

/** The files in a zip. None is read until its chunks are asked for. */
export async function listZip(file: PickedFile): Promise<Source[]> {
  const sources = [];
  const decoder = new TextDecoder();
  try {
    const directory = await readDirectory(file);
    const { bytes, u16 } = directory;
    for (let at = 0; at < bytes.length; at += 46 + u16(at + 28) + u16(at + 30) + u16(at + 32)) {
      const entry = entryAt(directory, at);
      const path = decoder.decode(bytes.subarray(at + 46, at + 46 + u16(at + 28)));
      const name = path.split(/[/\\]/).at(-1) ?? '';
      sources.push({ name, size: entry.size, chunks: () => contentOf(file, entry) });
    }
  } catch (error) {
    throw error instanceof RangeError ? new FileProblem('damaged') : error;
  }
  // Folders have no name, and macOS adds a `._` twin of every file.
  return sources.filter(({ name }) => name !== '' && !name.startsWith('._'));
}
