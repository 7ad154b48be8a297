import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, realpathSync, statSync, type Dirent } from 'node:fs';
import { join, sep } from 'node:path';

import { messageOf } from '../problems';

const LARGEST_BUNDLE_MB = 50;
const MOST_FILES = 5000;
const NO_PART_OF_A_BUNDLE = /^(\.git|\.DS_Store|\._.*)$/;

/** Why a bundle is skipped, with the file that is to blame. */
export class Unreadable extends Error {
  constructor(
    readonly path: string,
    reason: string,
  ) {
    super(reason);
  }

  static from(error: unknown, path: string): Unreadable {
    return error instanceof Unreadable ? error : new Unreadable(path, messageOf(error));
  }
}

/** A plugin folder, or one agent file in a folder. */
export interface Source {
  folder: string;
  agentFile?: string;
  /** The folder in the catalog that it was found under. */
  collection?: string;
}

export interface ListedFile {
  /** Within the bundle, with forward slashes. */
  path: string;
  executable: boolean;
  size: number;
  changedAt: number;
}

export interface BundleFile extends Pick<ListedFile, 'path' | 'executable'> {
  content: Buffer;
}

/** A link out of a bundle could put any of the server's files before a model or a tool. */
export function refuseLinkOut(path: string, folder: string): void {
  if (!realpathSync(path).startsWith(realpathSync(folder) + sep)) {
    throw new Unreadable(path, 'It is a link that leaves its folder.');
  }
}

export function listFiles({ folder, agentFile }: Source): ListedFile[] {
  const files: ListedFile[] = [];
  let bytes = 0;

  function visit(path: string, entry?: Dirent): void {
    const absolute = join(folder, path);
    if (entry?.isSymbolicLink()) refuseLinkOut(absolute, folder);
    const stats = entry?.isDirectory() ? undefined : statSync(absolute);
    if (!stats || stats.isDirectory()) return visitFolder(`${path}/`);
    if (!stats.isFile()) return;
    const { mode, size, ctimeMs } = stats;
    files.push({ path, executable: Boolean(mode & 0o100), size, changedAt: ctimeMs });
    bytes += size;
    if (files.length > MOST_FILES || bytes > LARGEST_BUNDLE_MB * 1024 * 1024) {
      throw new Error(`A bundle may have at most ${MOST_FILES} files and ${LARGEST_BUNDLE_MB} MB.`);
    }
  }

  function visitFolder(prefix: string): void {
    for (const entry of readdirSync(join(folder, prefix), { withFileTypes: true })) {
      if (!NO_PART_OF_A_BUNDLE.test(entry.name)) visit(prefix + entry.name, entry);
    }
  }

  if (agentFile) visit(agentFile);
  else visitFolder('');
  return files;
}

export function readFiles({ folder }: Source, listed: ListedFile[]): BundleFile[] {
  return listed.map(({ path, executable }) => ({
    path,
    executable,
    content: readFileSync(join(folder, path)),
  }));
}

export function digestOf(files: BundleFile[]): string {
  const digest = createHash('sha256');
  for (const { path, executable, content } of files) {
    digest.update(JSON.stringify([path, executable, content.length])).update(content);
  }
  return digest.digest('hex').slice(0, 32);
}
