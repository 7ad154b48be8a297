import { launch, type Feature } from '@/services/lifecycle';
import type { PickedFile, Platform, Watch } from '@/services/platform';
import { setPlatform } from '@/services/platform/current';

interface Faults {
  /** Runs before each read of a record. Throw to fail it. */
  beforeRead?: (key: string) => void;
  /** Runs before each change to a record, secret or file, also inside a batch. Throw to fail it. */
  beforeWrite?: (key: string, value: string | Uint8Array | null) => void;
  beforeShare?: () => void;
}

export function pickedFile(name: string, content: string | Uint8Array, mediaType = ''): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    name,
    mediaType,
    size: bytes.length,
    uri: `memory:${name}`,
    read: (offset, length) => Promise.resolve(bytes.subarray(offset, offset + length)),
  };
}

/** A phone for tests and benchmarks. What it stores outlives each launch of the app on it. */
export class MemoryPhone {
  records = new Map<string, string>();
  secrets = new Map<string, string>();
  files = new Map<string, Uint8Array>();
  faults: Faults = {};
  /** What the user chooses the next time that the app asks for files. */
  toPick: PickedFile[] = [];
  readonly shared: { name: string; mediaType: string; bytes: Buffer }[] = [];
  private readonly state = { online: true, foreground: true };
  private readonly listeners: Partial<Record<'online' | 'foreground', (on: boolean) => void>> = {};
  private launches = 0;

  constructor(
    private readonly features: Feature[],
    private readonly handedIn: Partial<Platform> = {},
  ) {}

  /** Ends the app at once, losing what it had not written, and launches it again. */
  async restart(): Promise<void> {
    setPlatform(this.newPlatform());
    await launch(this.features);
  }

  setOnline(online: boolean): void {
    this.state.online = online;
    this.listeners.online?.(online);
  }

  setForeground(foreground: boolean): void {
    this.state.foreground = foreground;
    this.listeners.foreground?.(foreground);
  }

  /** The platform of a new process. Those given out before can change nothing any more. */
  newPlatform(): Platform {
    const launchNumber = ++this.launches;
    const soon = async <T>(work: () => T): Promise<T> => {
      await Promise.resolve();
      if (launchNumber !== this.launches) throw new Error('The app has ended.');
      return work();
    };
    const change = <T extends string | Uint8Array>(
      map: Map<string, T>,
      keys: string[],
      value: T | null,
    ) =>
      soon(() => {
        for (const key of keys) {
          this.faults.beforeWrite?.(key, value);
          if (value === null) map.delete(key);
          else map.set(key, value);
        }
      });
    const read = (key: string) => {
      this.faults.beforeRead?.(key);
      return this.records.get(key) ?? null;
    };
    const watch =
      (what: 'online' | 'foreground'): Watch =>
      (listener) => {
        this.listeners[what] = listener;
        listener(this.state[what]);
        return () => delete this.listeners[what];
      };

    return {
      fetch,
      keyValue: {
        keys: () => soon(() => [...this.records.keys()]),
        getMany: (keys) => soon(() => keys.map(read)),
        set: (key, value) => change(this.records, [key], value),
        removeMany: (keys) => change(this.records, keys, null),
      },
      keychain: {
        get: (name) => soon(() => this.secrets.get(name) ?? null),
        set: (name, value) => change(this.secrets, [name], value),
        remove: (name) => change(this.secrets, [name], null),
      },
      files: {
        list: () => soon(() => [...this.files.keys()]),
        read: (id) => soon(() => this.files.get(id) ?? null),
        uriOf: (id) => soon(() => (this.files.has(id) ? `memory:${id}` : null)),
        write: (id, bytes) => change(this.files, [id], bytes),
        remove: (id) => change(this.files, [id], null),
        clearTemporary: () => Promise.resolve(),
        pick: () => soon(() => this.toPick.splice(0)),
        share: async (name, mediaType, chunks) => {
          const content = [];
          for await (const chunk of chunks) content.push(chunk);
          this.faults.beforeShare?.();
          this.shared.push({ name, mediaType, bytes: Buffer.concat(content) });
        },
      },
      randomUuid: () => crypto.randomUUID(),
      watchOnline: watch('online'),
      watchForeground: watch('foreground'),
      ...this.handedIn,
    };
  }
}
