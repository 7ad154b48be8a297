import { createStore, del, delMany, get, getMany, keys, set } from 'idb-keyval';

import type { Platform } from '@/services/platform';

import { browserFiles } from './files';

const records = createStore('consort-records', 'entries');
const keychain = createStore('consort-keychain', 'entries');

/** What a browser lacks of a phone. Its keychain is not encrypted. */
export const browserPlatform: Partial<Platform> = {
  keyValue: {
    keys: () => keys<string>(records),
    getMany: async (names) =>
      (await getMany<string | undefined>(names, records)).map((value) => value ?? null),
    set: (key, value) => set(key, value, records),
    removeMany: (names) => delMany(names, records),
  },
  keychain: {
    get: async (name) => (await get<string>(name, keychain)) ?? null,
    set: (name, value) => set(name, value, keychain),
    remove: (name) => del(name, keychain),
  },
  files: browserFiles,
  watchOnline(listener) {
    const watch = new AbortController();
    const report = () => listener(navigator.onLine);
    for (const event of ['online', 'offline']) addEventListener(event, report, watch);
    report();
    return () => watch.abort();
  },
};
