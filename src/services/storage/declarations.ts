import type { z } from 'zod/v4';

import type { Identified } from './lines';

interface SecretReference {
  name: string;
  address: string;
  /** What the user calls the key or server. */
  label: string;
}

interface Declaration<T> {
  /** Part of the storage and backup formats. */
  name: string;
  schema: z.ZodType<T>;
  /** False for what belongs to this phone alone. */
  backedUp?: boolean;
}

export interface CollectionDeclaration<T extends Identified> extends Declaration<T> {
  /** Changing a record rewrites all that share its key. */
  perKey?: number;
  /** Each record's id owns a transcript, which is backed up and deleted with it. */
  ownsMessages?: boolean;
  /** What `get` and `all` return for an unreadable record. Without it, they omit that record. */
  placeholder?(id: string): NoInfer<T>;
  /** The kept files that a record uses. A file that no record names is deleted. */
  filesOf?(record: T): string[];
  secretOf?(record: T): SecretReference | undefined;
  /** Adjusts a record that arrives from a backup. */
  restored?(record: T): NoInfer<T>;
  /**
   * Returns a natural key, such as a server's address. Restore treats a backed-up record and a local
   * record with the same key as one, and rewrites references to use the local record's UUID.
   */
  getNaturalKey?(record: T): string;
  /** Merges a record that exists both locally and in a backup. The default is `newer`. */
  mergeRecords?(newer: T, older: T): NoInfer<T>;
}

export interface DocumentDeclaration<T extends object> extends Declaration<T> {
  initial: NoInfer<T>;
}

interface Removal {
  undo: () => void;
  /** Deletes the records' messages and files. Launch does so if this is never called. */
  finish: () => void;
}

export interface Collection<T extends Identified = Identified> extends CollectionDeclaration<T> {
  kind: 'collection';
  load(): Promise<void>;
  get: (id: string) => T | undefined;
  /** In no set order. The array keeps its identity until a record changes. */
  all: () => T[];
  useOne: (id: string | null | undefined) => T | undefined;
  useAll: () => T[];
  subscribe: (listener: () => void) => () => void;
  isUnreadable(record: T): boolean;
  /** Includes the records that `get` and `all` omit. A record whose id is corrupt gets a synthetic one. */
  listUnreadableIds: () => string[];
  useUnreadableIds: () => string[];
  /** With those of records whose removal can still be undone. */
  filesInUse(): string[];
  put(...records: T[]): void;
  /** Does nothing when the record is gone. */
  update(id: string, patch: Partial<T> | ((record: T) => Partial<T>)): void;
  remove: (...ids: string[]) => void;
  takeOut: (...ids: string[]) => Removal;
}

export interface Document<T extends object = object> extends DocumentDeclaration<T> {
  kind: 'document';
  load(): Promise<void>;
  get: () => T;
  use: <Selected>(selector: (value: T) => Selected) => Selected;
  subscribe: (listener: () => void) => () => void;
  set(this: void, patch: Partial<T>): void;
}

export type Records = Collection | Document;

let declared: Records[] = [];

/** Every collection and document that the app launched with. */
export const declaredRecords = (): Records[] => declared;

export const declaredCollections = (): Collection[] =>
  declared.filter((records) => records.kind === 'collection');

export function countUnreadableRecords(collections = declaredCollections()): number {
  return collections.reduce((sum, collection) => sum + collection.listUnreadableIds().length, 0);
}

export async function loadRecords(all: Records[]): Promise<void> {
  declared = all;
  await Promise.all(all.map((records) => records.load()));
}

export const notLoaded = (name: string) =>
  new Error(`"${name}" is changed before it is loaded. Is it among its feature's records?`);
