import { platform } from '../platform/current';
import type { KeyValueStore } from '../platform/types';
import { FORMAT_KEY, MIGRATIONS, openNewestFormat } from './format';
import { useStorageHealth } from './health';
import type { Volume } from './volume';
import { WriteQueue } from './write-queue';

/** Text values under keys like `folder/name`. A read sees every write before it, saved or not. */
export class Database {
  /** Incremented by every write, so that a cache can detect that it is stale. */
  writeCount = 0;
  private readonly queue = new WriteQueue((key, value) => this.apply(key, value));
  private readonly folders = new Map<string, Set<string>>();

  constructor(
    private readonly store: KeyValueStore,
    private readonly volume: Volume,
    private readonly version: number,
    /** Nothing has been stored since the app was installed or its data deleted. */
    public isUnused: boolean,
  ) {
    for (const key of volume.keys) this.index(key, true);
    for (const key of volume.abandonedKeys()) this.queue.add(key, null);
  }

  namesIn(folder: string): string[] {
    return [...(this.folders.get(folder) ?? [])];
  }

  foldersIn(parent: string): string[] {
    return [...this.folders.keys()].filter((folder) => folder.startsWith(`${parent}/`));
  }

  async read(keys: string[]): Promise<(string | null)[]> {
    const unwritten = keys.map((key) => this.queue.unwritten(key));
    const stored = await this.volume.read(keys.filter((_, at) => unwritten[at] === undefined));
    let next = 0;
    return unwritten.map((value) => (value === undefined ? (stored[next++] ?? null) : value));
  }

  /** Null removes the key. */
  write(key: string, value: string | null): void {
    this.writeCount++;
    this.index(key, value !== null);
    this.queue.add(key, value);
  }

  saved(): Promise<void> {
    return this.queue.drained();
  }

  retry(): void {
    this.queue.run();
  }

  close(): Promise<void> {
    return this.queue.close();
  }

  async markInUse(): Promise<void> {
    if (!this.isUnused) return;
    await this.store.set(FORMAT_KEY, String(this.version));
    this.isUnused = false;
  }

  private async apply(key: string, value: string | null): Promise<void> {
    if (value === null) return this.volume.remove(key);
    await this.markInUse();
    await this.volume.write(key, value);
  }

  private index(key: string, exists: boolean): void {
    const slash = key.lastIndexOf('/');
    const folder = key.slice(0, Math.max(slash, 0));
    const names = this.folders.get(folder) ?? new Set();
    if (exists) names.add(key.slice(slash + 1));
    else names.delete(key.slice(slash + 1));
    if (names.size > 0) this.folders.set(folder, names);
    else this.folders.delete(folder);
  }
}

let current: Database | undefined;

export function database(): Database {
  if (!current) throw new Error('Storage is used before launch.');
  return current;
}

export async function openDatabase(): Promise<Database> {
  await current?.close();
  useStorageHealth.setState(useStorageHealth.getInitialState());
  const store = platform().keyValue;
  const { volume, version, isEmpty } = await openNewestFormat(store, MIGRATIONS);
  return (current = new Database(store, volume, version, isEmpty));
}

/** Resolves once every change so far is on disk. If it rejects, they are still tried again. */
export const saved = (): Promise<void> => database().saved();

export const retryWrites = (): void => database().retry();
