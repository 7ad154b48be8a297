import type { z } from 'zod/v4';

import type { Database } from './database';
import { fromLines, toLines, type Identified } from './lines';

interface Shard {
  key: string;
  records: Map<string, Identified>;
}

/** A collection on disk, a few records to a key. None moves, so each change to one is atomic. */
export class Shards {
  private readonly homes = new Map<string, Shard>();
  private readonly withRoom = new Set<Shard>();
  private nextNumber = 0;

  constructor(
    private readonly database: Database,
    private readonly folder: string,
    private readonly perKey: number,
  ) {}

  async load<T extends Identified, Placeholder extends Identified>(
    schema: z.ZodType<T>,
    placeholderFor: (id: string) => Placeholder,
  ): Promise<(T | Placeholder)[]> {
    const numbers = this.database.namesIn(this.folder).map(Number);
    numbers.sort((a, b) => a - b);
    this.nextNumber = (numbers.at(-1) ?? -1) + 1;
    const keys = numbers.map((number) => `${this.folder}/${number}`);
    const texts = await this.database.read(keys);
    return keys.flatMap((key, index) => {
      const records = fromLines(key, texts[index] ?? '', schema, placeholderFor);
      const shard: Shard = { key, records: new Map() };
      for (const record of records) this.place(record, shard);
      return records;
    });
  }

  put(records: Identified[]): void {
    this.write(records.map((record) => this.place(record, this.homeFor(record.id))));
  }

  remove(ids: string[]): void {
    this.write(
      ids.flatMap((id) => {
        const shard = this.homes.get(id);
        if (!shard) return [];
        this.homes.delete(id);
        shard.records.delete(id);
        this.withRoom.add(shard);
        return [shard];
      }),
    );
  }

  private homeFor(id: string): Shard {
    const [withRoom] = this.withRoom;
    const shard = this.homes.get(id) ?? withRoom;
    return shard ?? { key: `${this.folder}/${this.nextNumber++}`, records: new Map() };
  }

  private place(record: Identified, shard: Shard): Shard {
    shard.records.set(record.id, record);
    this.homes.set(record.id, shard);
    if (shard.records.size < this.perKey) this.withRoom.add(shard);
    else this.withRoom.delete(shard);
    return shard;
  }

  private write(changed: Shard[]): void {
    for (const { key, records } of new Set(changed)) {
      this.database.write(key, records.size > 0 ? toLines([...records.values()]) : null);
    }
  }
}
