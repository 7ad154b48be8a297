import type { Fetch } from '@consort/engine/net';

/** Setting one key is atomic. Nothing else is. */
export interface KeyValueStore {
  keys(): Promise<readonly string[]>;
  getMany(keys: string[]): Promise<(string | null)[]>;
  set(key: string, value: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** A keychain cannot list its entries. */
interface Keychain {
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

export interface PickedFile {
  name: string;
  /** Empty when the system does not know it. */
  mediaType: string;
  size: number;
  uri: string;
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface PickOptions {
  mediaTypes?: string[];
  multiple?: boolean;
}

export interface Files {
  list(): Promise<string[]>;
  read(id: string): Promise<Uint8Array | null>;
  uriOf(id: string): Promise<string | null>;
  write(id: string, bytes: Uint8Array): Promise<void>;
  remove(id: string): Promise<void>;
  /** Deletes the copies that picking and sharing leave behind. */
  clearTemporary(): Promise<void>;
  pick(options: PickOptions): Promise<PickedFile[]>;
  share(name: string, mediaType: string, chunks: AsyncIterable<Uint8Array>): Promise<void>;
}

/** Reports each change of a state, until the function that it returns is called. */
export type Watch = (listener: (value: boolean) => void) => () => void;

/** All that the app's logic asks of the device that it runs on. */
export interface Platform {
  fetch: Fetch;
  keyValue: KeyValueStore;
  keychain: Keychain;
  files: Files;
  randomUuid: () => string;
  watchOnline: Watch;
  watchForeground: Watch;
}
