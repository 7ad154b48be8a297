import type { Message } from '@consort/engine/transcript';

import { FEATURES } from '@/features/shell/model/features';
import { declaredRecords, readTranscript, saved, type Line } from '@/services/storage';

import { MemoryPhone } from '../../dev/memory';

export type DiskImage = Pick<MemoryPhone, 'records' | 'secrets' | 'files'>;

/** Every store that the app declares, without the hooks that repair or sync their records. */
export const STORES_ONLY = FEATURES.map(({ records }) => ({ records }));

const rejectRequest = () => Promise.reject(new TypeError('Network request failed'));

export function copyDisk({ records, secrets, files }: DiskImage): DiskImage {
  return { records: new Map(records), secrets: new Map(secrets), files: new Map(files) };
}

/** Returns a phone without network access, on which the app has not been launched yet. */
export function createOfflinePhone(features = FEATURES, disk?: DiskImage): MemoryPhone {
  return Object.assign(new MemoryPhone(features, { fetch: rejectRequest }), disk && copyDisk(disk));
}

export async function startOfflineApp(features = FEATURES, disk?: DiskImage) {
  const phone = createOfflinePhone(features, disk);
  await phone.restart();
  return phone;
}

/** Reads every document, record and transcript of `stores` through the storage API. */
export async function readAppState(stores = declaredRecords()) {
  const values: Record<string, object> = {};
  const transcripts: Record<string, Line<Message>> = {};
  for (const store of stores) {
    if (store.kind === 'document') {
      values[store.name] = store.get();
      continue;
    }
    for (const record of store.all()) {
      values[`${store.name}/${record.id}`] = record;
      if (store.ownsMessages) transcripts[record.id] = await readTranscript(record.id);
    }
  }
  return { values, transcripts };
}

/** Fails every write that needs space. Deletions still succeed. */
export function fillDisk(phone: MemoryPhone) {
  phone.faults.beforeWrite = (_key, value) => {
    if (value !== null) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
  };
}

/** Replaces `searchText` in the first shard of a collection with invalid JSON, and restarts the app. */
export async function corruptRecord(
  phone: MemoryPhone,
  collectionName: string,
  searchText: string,
) {
  await saved();
  const key = `1/records/${collectionName}/0`;
  phone.records.set(key, phone.records.get(key)!.replace(searchText, '%%'));
  await phone.restart();
}
