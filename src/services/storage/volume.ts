import type { KeyValueStore } from '../platform/types';

/** 512 KB at three bytes to a UTF-16 unit, the most that UTF-8 takes. */
const PART_LENGTH = Math.floor((512 * 1024) / 3);

/** What stands in the place of a split value. No record starts this way. */
const SPLIT = /^split (\d+) (\d+)$/;

function split(value: string): string[] {
  const parts = [];
  for (let start = 0; start < value.length;) {
    // Half of a surrogate pair would not survive being stored as UTF-8.
    const cutsPair = (value.codePointAt(start + PART_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + PART_LENGTH - (cutsPair ? 1 : 0);
    parts.push(value.slice(start, end));
    start = end;
  }
  return parts;
}

/** The keys of one format version, holding values of any size, each replaced atomically. */
export class Volume {
  /** The keys that it had when it was opened. */
  readonly keys: string[] = [];
  private readonly prefix: string;
  /** The stored keys of each value's parts, with those that an interrupted write left. */
  private readonly parts = new Map<string, string[]>();
  private readonly activeSlots = new Map<string, number>();

  constructor(
    private readonly store: KeyValueStore,
    version: number,
    storedKeys: readonly string[],
  ) {
    this.prefix = `${version}/`;
    for (const stored of storedKeys) {
      if (!stored.startsWith(this.prefix)) continue;
      const mark = stored.indexOf('#');
      if (mark < 0) this.keys.push(stored.slice(this.prefix.length));
      else this.notePart(stored.slice(this.prefix.length, mark), stored);
    }
  }

  async read(keys: string[]): Promise<(string | null)[]> {
    if (keys.length === 0) return [];
    const values = await this.store.getMany(keys.map((key) => this.prefix + key));
    for (const [index, key] of keys.entries()) {
      const [, slot, count] = SPLIT.exec(values[index] ?? '') ?? [];
      if (!slot) continue;
      const parts = await this.store.getMany(this.partKeys(key, Number(slot), Number(count)));
      values[index] = parts.join('');
    }
    return values;
  }

  /** Writes a long value's parts to the inactive slot, then commits by updating `key` itself. */
  async write(key: string, value: string): Promise<void> {
    if (value.length <= PART_LENGTH) {
      await this.store.set(this.prefix + key, value);
      return this.keepParts(key, []);
    }
    const slot = 1 - (await this.getActiveSlot(key));
    const parts = split(value);
    const partKeys = this.partKeys(key, slot, parts.length);
    for (const [index, partKey] of partKeys.entries()) {
      this.notePart(key, partKey);
      await this.store.set(partKey, parts[index] ?? '');
    }
    await this.store.set(this.prefix + key, `split ${slot} ${parts.length}`);
    this.activeSlots.set(key, slot);
    await this.keepParts(key, partKeys);
  }

  async remove(key: string): Promise<void> {
    await this.store.removeMany([this.prefix + key]);
    await this.keepParts(key, []);
  }

  /** Keys that have parts and no value, because their first write or their removal was cut short. */
  abandonedKeys(): string[] {
    const whole = new Set(this.parts.size > 0 ? this.keys : []);
    return [...this.parts.keys()].filter((key) => !whole.has(key));
  }

  /** Cached, because AsyncStorage on iOS returns the value of a failed write until the app restarts. */
  private async getActiveSlot(key: string): Promise<number> {
    const cachedSlot = this.activeSlots.get(key);
    if (cachedSlot !== undefined) return cachedSlot;
    const [header] = await this.store.getMany([this.prefix + key]);
    const slot = Number(SPLIT.exec(header ?? '')?.[1] ?? 1);
    this.activeSlots.set(key, slot);
    return slot;
  }

  private partKeys(key: string, slot: number, count: number): string[] {
    return Array.from({ length: count }, (_, index) => `${this.prefix}${key}#${slot}.${index}`);
  }

  private notePart(key: string, partKey: string): void {
    this.parts.set(key, [...(this.parts.get(key) ?? []), partKey]);
  }

  private async keepParts(key: string, kept: string[]): Promise<void> {
    const stale = (this.parts.get(key) ?? []).filter((partKey) => !kept.includes(partKey));
    if (stale.length > 0) await this.store.removeMany(stale);
    if (kept.length > 0) this.parts.set(key, kept);
    else this.parts.delete(key);
  }
}
