import type { KeyValueStore } from '../platform/types';
import { Volume } from './volume';

/** Gives the entries that one entry of a format becomes in the next. */
export type Migration = (key: string, value: string) => Record<string, string>;

/** The first turns format 1 into format 2, and so on. */
export const MIGRATIONS: Migration[] = [];

export const FORMAT_KEY = 'format';

export class NewerFormatError extends Error {}

/**
 * Opens the stored data in the newest format. A migration writes a whole new volume and only then
 * moves the version on, so one that is cut short starts again from untouched data.
 */
export async function openNewestFormat(store: KeyValueStore, migrations: Migration[]) {
  const version = migrations.length + 1;
  const [[marker], foundKeys] = await Promise.all([store.getMany([FORMAT_KEY]), store.keys()]);
  const found = marker ? Number(marker) : version;
  if (!Number.isInteger(found) || found < 1) throw new Error('The format version is unreadable.');
  if (found > version) throw new NewerFormatError();

  let keys = foundKeys;
  for (const [step, migrate] of migrations.slice(found - 1).entries()) {
    const from = new Volume(store, found + step, keys);
    const to = new Volume(store, found + step + 1, keys);
    for (const key of to.keys) await to.remove(key);
    for (const key of from.keys) {
      const [value] = await from.read([key]);
      for (const entry of Object.entries(migrate(key, value ?? ''))) await to.write(...entry);
    }
    await store.set(FORMAT_KEY, String(found + step + 1));
    keys = await store.keys();
  }

  const superseded = marker ? keys.filter((key) => parseInt(key, 10) < version) : [];
  if (superseded.length > 0) await store.removeMany(superseded);
  return { volume: new Volume(store, version, keys), version, isEmpty: keys.length === 0 };
}
