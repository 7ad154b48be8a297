import { z } from 'zod/v4';

import { decodeText, type PickedFile } from '@/services/files';
import { parseRecord } from '@/services/storage';

import { FileError } from '../file-error';
import { hasZipSignature } from '../file-signatures';
import { readAllBytes, toByteSource, type ByteSource } from './byte-source';
import { MAX_EXPORT_BYTES } from './limits';
import { listZipFiles } from './zip';

const MAX_METADATA_BYTES = 16 * 1024 ** 2;
const MANIFEST_FILE_NAME = 'export_manifest.json';
const ASSET_NAMES_FILE_NAME = 'conversation_asset_file_names.json';
const ASSET_ID_PATTERN = /^file[-_][a-z\d]+/i;
const SHARD_NAME_PATTERN = /conversations-(\d{3})\b/g;

export interface ExportFiles {
  allFiles: ByteSource[];
  /** The subset of `allFiles` that may contain conversations. */
  candidateFiles: ByteSource[];
}

/** Images and documents by asset id, each under its original file name if that is known. */
export type AssetIndex = Map<string, ByteSource>;

export const parseAssetId = (name: string) => ASSET_ID_PATTERN.exec(name)?.[0];

function assertWithinLimit({ size }: { size: number }): void {
  if (size > MAX_EXPORT_BYTES) throw new FileError('too_large', { limitBytes: MAX_EXPORT_BYTES });
}

async function listZipExport(file: PickedFile): Promise<ExportFiles> {
  const allFiles = await listZipFiles(file);
  const dataFiles = allFiles.filter(({ name }) => !parseAssetId(name));
  const candidateFiles = dataFiles.filter(({ name }) =>
    /(conversations|manifest).*\.json$/i.test(name),
  );
  candidateFiles.forEach(assertWithinLimit);
  const nestedZip = dataFiles.find(({ name }) => /conversations.*\.zip$/i.test(name));
  if (nestedZip && !candidateFiles.some(({ name }) => /conversations/i.test(name))) {
    throw new FileError('nested_zip', { entryName: nestedZip.name });
  }
  return { allFiles, candidateFiles };
}

/** Lists the entries of `file` if it is a zip, and otherwise `file` itself. */
export async function listExportFiles(file: PickedFile): Promise<ExportFiles> {
  assertWithinLimit(file);
  if (file.size === 0) throw new FileError('empty');
  const source = toByteSource(file);
  const isAsset = parseAssetId(file.name) && !/\.(json|zip)$/i.test(file.name);
  if (isAsset) return { allFiles: [source], candidateFiles: [] };
  if (hasZipSignature(await file.read(0, Math.min(file.size, 2)))) return listZipExport(file);
  return { allFiles: [source], candidateFiles: [source] };
}

/** Metadata files are optional, so this returns '' for one that is missing or unreadable. */
async function readMetadataFile(files: ByteSource[], name: string): Promise<string> {
  const file = files.find((candidate) => candidate.name === name);
  if (!file || file.size > MAX_METADATA_BYTES) return '';
  return (await readAllBytes(file).then(decodeText, () => null)) ?? '';
}

const parseShardNumbers = (text: string) =>
  Array.from(text.matchAll(SHARD_NAME_PATTERN), ([, digits]) => Number(digits));

/** Returns the absent shards that the manifest lists or, without one, the gaps in the numbering. */
export async function findMissingShards(files: ByteSource[]): Promise<string[]> {
  const presentNumbers = files.flatMap(({ name }) => parseShardNumbers(name));
  const listedNumbers = parseShardNumbers(await readMetadataFile(files, MANIFEST_FILE_NAME));
  const impliedNumbers = Array.from(
    { length: Math.max(0, ...presentNumbers) },
    (_, index) => index,
  );
  return [...new Set(listedNumbers.length > 0 ? listedNumbers : impliedNumbers)]
    .filter((number) => !presentNumbers.includes(number))
    .map((number) => `conversations-${String(number).padStart(3, '0')}.json`);
}

export async function indexAssets(files: ByteSource[]): Promise<AssetIndex> {
  const namesJson = await readMetadataFile(files, ASSET_NAMES_FILE_NAME);
  const originalNames = parseRecord(namesJson, z.record(z.string(), z.string())) ?? {};
  const assets: AssetIndex = new Map();
  for (const file of files) {
    const id = parseAssetId(file.name);
    if (!id) continue;
    const name = originalNames[file.name] ?? originalNames[id] ?? file.name.replace(`${id}-`, '');
    assets.set(id, { ...file, name });
  }
  return assets;
}
