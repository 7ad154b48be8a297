import type { z } from 'zod/v4';

import type { Database } from './database';
import { parseLines, serializeRecord, type Identified } from './lines';

/**
 * Each shard has a marker key. If a shard is lost, its marker makes it load as unreadable rather
 * than as deleted, so that launch keeps the messages and files of its records.
 */
const MARKER_SUFFIX = '.exists';

interface Shard {
  key: string;
  isStored: boolean;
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
    const shardNumbers = [
      ...new Set(this.database.namesIn(this.keyPrefix).map((name) => parseInt(name, 10))),
    ];
    shardNumbers.sort((a, b) => a - b);
    this.nextShardNumber = (shardNumbers.at(-1) ?? -1) + 1;
    const keys = shardNumbers.map((number) => `${this.keyPrefix}/${number}`);
    const texts = await this.database.read(keys);
    return keys.flatMap((key, index) => {
      const entries = parseLines(key, texts[index] ?? '', schema, createPlaceholder);
      const shard: Shard = { key, isStored: true, linesById: new Map() };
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
    for (const shard of changedShards) this.writeShard(shard);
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
    for (const shard of changedShards) this.writeShard(shard);
  }

  private selectShard(recordId: string): Shard {
    const [nonFullShard] = this.nonFullShards;
    const shard = this.shardsByRecordId.get(recordId) ?? nonFullShard;
    return (
      shard ?? {
        key: `${this.keyPrefix}/${this.nextShardNumber++}`,
        isStored: false,
        linesById: new Map(),
      }
    );
  }

  private setLine(shard: Shard, recordId: string, line: string): void {
    shard.linesById.set(recordId, line);
    this.shardsByRecordId.set(recordId, shard);
    if (shard.linesById.size < this.shardCapacity) this.nonFullShards.add(shard);
    else this.nonFullShards.delete(shard);
  }

  private writeShard(shard: Shard): void {
    const { key, linesById } = shard;
    if (linesById.size > 0) {
      this.database.write(key, [...linesById.values()].join('\n'));
      if (!shard.isStored) this.database.write(key + MARKER_SUFFIX, 'true');
    } else {
      this.database.write(key + MARKER_SUFFIX, null);
      this.database.write(key, null);
    }
    shard.isStored = linesById.size > 0;
  }
}
