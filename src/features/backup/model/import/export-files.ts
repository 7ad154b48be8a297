import { z } from 'zod/v4';

import { decodeText, type PickedFile } from '@/services/files';
import { parseRecord } from '@/services/storage';

import { FileProblem, looksLikeZip } from '../file-problem';
import { bytesOf, sourceOf, type Source } from './source';
import { listZip } from './zip';

export const EXPORT_LIMIT = 8 * 1024 ** 3;
const LISTING_LIMIT = 16 * 1024 ** 2;

const MANIFEST = 'export_manifest.json';
const ASSET_NAMES = 'conversation_asset_file_names.json';
const ASSET_ID = /^file[-_][a-z\d]+/i;
const SHARD = /conversations-(\d{1,4})\b/g;

/** What the picked files hold. */
export interface ExportFiles {
  /** Those that may hold conversations. */
  lists: Source[];
  /** Pictures and documents by their id, under the names that the user gave them. */
  assets: Map<string, Source>;
  missingShards: string[];
}

export const assetIdOf = (name: string) => ASSET_ID.exec(name)?.[0];

/** A file's sources, and those among them that may hold conversations. */
export async function unpack(file: PickedFile): Promise<{ all: Source[]; lists: Source[] }> {
  const tooLarge = new FileProblem('too_large', { limit: EXPORT_LIMIT });
  if (file.size > EXPORT_LIMIT) throw tooLarge;
  if (file.size === 0) throw new FileProblem('empty');
  if (assetIdOf(file.name) && !/\.(json|zip)$/i.test(file.name)) {
    return { all: [sourceOf(file)], lists: [] };
  }
  if (!looksLikeZip(await file.read(0, Math.min(file.size, 2)))) {
    return { all: [sourceOf(file)], lists: [sourceOf(file)] };
  }

  const all = await listZip(file);
  const own = all.filter(({ name }) => !assetIdOf(name));
  const lists = own.filter(({ name }) => /(conversations|manifest).*\.json$/i.test(name));
  if (lists.some(({ size }) => size > EXPORT_LIMIT)) throw tooLarge;
  const inner = own.find(({ name }) => /conversations.*\.zip$/i.test(name))?.name;
  if (inner && !lists.some(({ name }) => /conversations/i.test(name))) {
    throw new FileProblem('nested_zip', { inner });
  }
  return { all, lists };
}

/** These files only add detail, so one that cannot be read counts as absent. */
async function listingText(sources: Source[], name: string): Promise<string> {
  const source = sources.find((other) => other.name === name && other.size < LISTING_LIMIT);
  return (source && (await bytesOf(source).then(decodeText, () => null))) ?? '';
}

const shardNumbers = (text: string) => Array.from(text.matchAll(SHARD), ([, n]) => Number(n));

/** Those that the manifest names or, without one, those that the numbering skips. */
function missingShards(sources: Source[], manifest: string): string[] {
  const present = sources.flatMap(({ name }) => shardNumbers(name));
  const named = shardNumbers(manifest);
  const implied = Array.from({ length: Math.max(0, ...present) }, (_, number) => number);
  return [...new Set(named.length > 0 ? named : implied)]
    .filter((number) => !present.includes(number))
    .map((number) => `conversations-${String(number).padStart(3, '0')}.json`);
}

export async function gather(all: Source[], lists: Source[]): Promise<ExportFiles> {
  const names = parseRecord(await listingText(all, ASSET_NAMES), z.record(z.string(), z.string()));
  const assets = new Map<string, Source>();
  for (const source of all) {
    const id = assetIdOf(source.name);
    if (!id) continue;
    const name = names?.[source.name] ?? names?.[id] ?? source.name.replace(`${id}-`, '');
    assets.set(id, { ...source, name });
  }
  return { lists, assets, missingShards: missingShards(all, await listingText(all, MANIFEST)) };
}
