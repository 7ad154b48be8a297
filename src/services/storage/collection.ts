import { createStore, useStore } from 'zustand';

import { database } from './database';
import { notLoaded, type Collection, type CollectionDeclaration } from './declarations';
import { isUnreadable, type Identified } from './lines';
import { removeTranscript } from './messages/whole-transcripts';
import { Shards } from './shards';
import { releaseFiles } from './sweep';

const DEFAULT_PER_KEY = 64;

/** Records that are all held in memory. A change shows at once, and is written in its turn. */
export function defineCollection<T extends Identified>(
  declaration: CollectionDeclaration<T>,
): Collection<T> {
  const { name, schema, perKey = DEFAULT_PER_KEY } = declaration;
  // The map is changed in place, so that a write costs the same however many records there are.
  const byId = new Map<string, T>();
  const revision = createStore(() => 0);
  const undoableRemovals = new Set<T[]>();
  const unreadableIds = new Set<string>();
  let list: T[] | undefined;
  let unreadableIdList: string[] | undefined;
  let loaded: Shards | undefined;

  const get = (id: string) => byId.get(id);
  const all = () => (list ??= [...byId.values()]);
  const listUnreadableIds = () => (unreadableIdList ??= [...unreadableIds]);
  const filesOf = (records: T[]) => records.flatMap((one) => declaration.filesOf?.(one) ?? []);

  function getShards(): Shards {
    if (!loaded) throw notLoaded(name);
    return loaded;
  }

  function notifySubscribers(): void {
    list = undefined;
    unreadableIdList = undefined;
    revision.setState((count) => count + 1);
  }

  async function load(): Promise<void> {
    const openedShards = new Shards(database(), `records/${name}`, perKey);
    const records = await openedShards.load(
      schema,
      (id) => declaration.placeholder?.(id) ?? { id },
    );
    const isVisible = (record: Identified): record is T =>
      'placeholder' in declaration || !isUnreadable(record);
    byId.clear();
    undoableRemovals.clear();
    unreadableIds.clear();
    for (const record of records) {
      if (isUnreadable(record)) unreadableIds.add(record.id);
      if (isVisible(record)) byId.set(record.id, record);
    }
    loaded = openedShards;
    notifySubscribers();
  }

  function put(...records: T[]): void {
    getShards().put(records);
    for (const record of records) {
      byId.set(record.id, record);
      if (isUnreadable(record)) unreadableIds.add(record.id);
      else unreadableIds.delete(record.id);
    }
    notifySubscribers();
  }

  function takeOut(...ids: string[]) {
    const records = ids.flatMap((id) => get(id) ?? []);
    const storedIds = ids.filter((id) => byId.has(id) || unreadableIds.has(id));
    getShards().remove(ids);
    for (const id of ids) {
      byId.delete(id);
      unreadableIds.delete(id);
    }
    undoableRemovals.add(records);
    notifySubscribers();
    return {
      undo: () => {
        if (undoableRemovals.delete(records)) put(...records.filter(({ id }) => !byId.has(id)));
      },
      finish: () => {
        if (!undoableRemovals.delete(records)) return;
        if (declaration.ownsMessages) {
          for (const id of storedIds) if (!byId.has(id)) removeTranscript(id);
        }
        void releaseFiles(filesOf(records));
      },
    };
  }

  return {
    ...declaration,
    kind: 'collection',
    load,
    get,
    all,
    useOne: (id) => useStore(revision, () => (id ? get(id) : undefined)),
    useAll: () => useStore(revision, all),
    subscribe: revision.subscribe,
    isUnreadable,
    listUnreadableIds,
    useUnreadableIds: () => useStore(revision, listUnreadableIds),
    filesInUse: () => [all(), ...undoableRemovals].flatMap(filesOf),
    put,
    update(id, patch) {
      const record = get(id);
      if (record) put({ ...record, ...(typeof patch === 'function' ? patch(record) : patch) });
    },
    remove: (...ids) => takeOut(...ids).finish(),
    takeOut,
  };
}
