import type { z } from 'zod/v4';

import type { Database } from './database';
import { parseLines, serializeRecord, type Identified } from './lines';

interface Shard {
  key: string;
  /** Kept serialized, so that writing one record does not serialize its neighbours again. */
  linesById: Map<string, string>;
}

/** Stores a collection under numbered keys. A record never changes key, so its writes are atomic. */
export class Shards {
  private readonly shardsByRecordId = new Map<string, Shard>();
  private readonly nonFullShards = new Set<Shard>();
  private nextShardNumber = 0;

  constructor(
    private readonly database: Database,
    private readonly keyPrefix: string,
    private readonly shardCapacity: number,
  ) {}

  async load<T extends Identified, Placeholder extends Identified>(
    schema: z.ZodType<T>,
    createPlaceholder: (id: string) => Placeholder,
  ): Promise<(T | Placeholder)[]> {
    const shardNumbers = this.database.namesIn(this.keyPrefix).map(Number);
    shardNumbers.sort((a, b) => a - b);
    this.nextShardNumber = (shardNumbers.at(-1) ?? -1) + 1;
    const keys = shardNumbers.map((number) => `${this.keyPrefix}/${number}`);
    const texts = await this.database.read(keys);
    return keys.flatMap((key, index) => {
      const entries = parseLines(key, texts[index] ?? '', schema, createPlaceholder);
      const shard: Shard = { key, linesById: new Map() };
      for (const { record, line } of entries) this.setLine(shard, record.id, line);
      return entries.map(({ record }) => record);
    });
  }

  put(records: Identified[]): void {
    const changedShards = new Set<Shard>();
    for (const record of records) {
      const shard = this.selectShard(record.id);
      this.setLine(shard, record.id, serializeRecord(record));
      changedShards.add(shard);
    }
    this.writeShards(changedShards);
  }

  remove(ids: string[]): void {
    const changedShards = new Set<Shard>();
    for (const id of ids) {
      const shard = this.shardsByRecordId.get(id);
      if (!shard) continue;
      this.shardsByRecordId.delete(id);
      shard.linesById.delete(id);
      this.nonFullShards.add(shard);
      changedShards.add(shard);
    }
    this.writeShards(changedShards);
  }

  private selectShard(recordId: string): Shard {
    const [nonFullShard] = this.nonFullShards;
    const shard = this.shardsByRecordId.get(recordId) ?? nonFullShard;
    return shard ?? { key: `${this.keyPrefix}/${this.nextShardNumber++}`, linesById: new Map() };
  }

  private setLine(shard: Shard, recordId: string, line: string): void {
    shard.linesById.set(recordId, line);
    this.shardsByRecordId.set(recordId, shard);
    if (shard.linesById.size < this.shardCapacity) this.nonFullShards.add(shard);
    else this.nonFullShards.delete(shard);
  }

  private writeShards(shards: Set<Shard>): void {
    for (const { key, linesById } of shards) {
      this.database.write(key, linesById.size > 0 ? [...linesById.values()].join('\n') : null);
    }
  }
}
