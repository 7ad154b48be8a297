import { create } from 'zustand';

import { database, type Database } from './database';
import { notLoaded, type Document, type DocumentDeclaration } from './declarations';
import { parseRecord } from './lines';

/** One object under one key, such as the preferences. */
export function defineDocument<T extends object>(declaration: DocumentDeclaration<T>): Document<T> {
  const { name, schema, initial } = declaration;
  const key = `documents/${name}`;
  const useValue = create<T>(() => initial);
  let loadedFrom: Database | undefined;
  let unreadableText: string | undefined;

  return {
    ...declaration,
    kind: 'document',
    async load() {
      const [text] = await database().read([key]);
      const value = parseRecord(text, schema);
      unreadableText = text && !value ? text : undefined;
      loadedFrom = database();
      useValue.setState(value ?? initial, true);
    },
    get: useValue.getState,
    use: useValue,
    subscribe: useValue.subscribe,
    set(patch) {
      if (!loadedFrom) throw notLoaded(name);
      if (unreadableText) loadedFrom.write(`unreadable/${name}`, unreadableText);
      unreadableText = undefined;
      loadedFrom.write(key, JSON.stringify({ ...useValue.getState(), ...patch }));
      useValue.setState(patch);
    },
  };
}
