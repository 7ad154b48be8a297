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
      const [, side, count] = SPLIT.exec(values[index] ?? '') ?? [];
      if (!side) continue;
      const parts = await this.store.getMany(this.partKeys(key, Number(side), Number(count)));
      values[index] = parts.join('');
    }
    return values;
  }

  /** A long value's parts go beside those of the one before, until its own key points to them. */
  async write(key: string, value: string): Promise<void> {
    if (value.length <= PART_LENGTH) {
      await this.store.set(this.prefix + key, value);
      return this.keepParts(key, []);
    }
    const [before] = await this.store.getMany([this.prefix + key]);
    const side = SPLIT.exec(before ?? '')?.[1] === '0' ? 1 : 0;
    const parts = split(value);
    const partKeys = this.partKeys(key, side, parts.length);
    for (const [index, partKey] of partKeys.entries()) {
      this.notePart(key, partKey);
      await this.store.set(partKey, parts[index] ?? '');
    }
    await this.store.set(this.prefix + key, `split ${side} ${parts.length}`);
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

  private partKeys(key: string, side: number, count: number): string[] {
    return Array.from({ length: count }, (_, index) => `${this.prefix}${key}#${side}.${index}`);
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
