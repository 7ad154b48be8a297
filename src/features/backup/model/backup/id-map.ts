import type { Identified } from '@/services/storage';

import type { RecordEntry } from './format';

/** Maps a UUID in a backup to the UUID of the local record that has the same natural key. */
export type IdMap = Map<string, string>;

const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** Works on JSON text, because UUIDs also occur inside compound ids and object keys. */
export function remapIds(json: string, idMap: IdMap): string {
  return idMap.size === 0 ? json : json.replace(UUID_PATTERN, (uuid) => idMap.get(uuid) ?? uuid);
}

const extractUuid = ({ id }: Identified) => id.match(UUID_PATTERN)?.[0];

/** Pairs records that exist only in the backup with records that exist only locally, one to one. */
export function createIdMap(entries: RecordEntry[]): IdMap {
  const backedUpIds = new Set(entries.map(({ value }) => value.id));
  const localUuidsByKey = new Map<string, string | undefined>();
  for (const collection of new Set(entries.map((entry) => entry.collection))) {
    for (const record of collection.all().filter(({ id }) => !backedUpIds.has(id))) {
      localUuidsByKey.set(getScopedKey(collection, record), extractUuid(record));
    }
  }

  const idMap: IdMap = new Map();
  // A natural key can contain another record's id, such as a folder's parent. Each pass may
  // therefore enable more matches.
  for (let previousSize = -1; idMap.size > previousSize;) {
    previousSize = idMap.size;
    for (const { collection, value } of entries) {
      const backedUpUuid = extractUuid(value);
      if (!backedUpUuid || idMap.has(backedUpUuid)) continue;
      const remappedRecord = JSON.parse(remapIds(JSON.stringify(value), idMap)) as Identified;
      const key = getScopedKey(collection, remappedRecord);
      const localUuid = localUuidsByKey.get(key);
      if (!localUuid) continue;
      idMap.set(backedUpUuid, localUuid);
      localUuidsByKey.delete(key);
    }
  }
  return idMap;
}

function getScopedKey(collection: RecordEntry['collection'], record: Identified): string {
  return `${collection.name}/${collection.getNaturalKey?.(record)}`;
}
