import { chunksOf, type PickedFile } from '@/services/files';

/** A picked file, or one inside a picked zip. */
export interface Source {
  /** Without its folder. */
  name: string;
  size: number;
  chunks(): AsyncIterable<Uint8Array>;
}

export function sourceOf(file: PickedFile): Source {
  return { name: file.name, size: file.size, chunks: () => chunksOf(file) };
}

export async function bytesOf(source: Source): Promise<Uint8Array> {
  const bytes = new Uint8Array(source.size);
  let filled = 0;
  for await (const chunk of source.chunks()) {
    bytes.set(chunk, filled);
    filled += chunk.length;
  }
  return bytes;
}
