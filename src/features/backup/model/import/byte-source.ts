import { chunksOf, type PickedFile } from '@/services/files';

/** A picked file, or an entry of a picked zip. */
export interface ByteSource {
  /** The base name, without directories. */
  name: string;
  size: number;
  readChunks: () => AsyncIterable<Uint8Array>;
}

export function toByteSource(file: PickedFile): ByteSource {
  return { name: file.name, size: file.size, readChunks: () => chunksOf(file) };
}

export async function readAllBytes(source: ByteSource): Promise<Uint8Array> {
  const bytes = new Uint8Array(source.size);
  let offset = 0;
  for await (const chunk of source.readChunks()) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
