import { Fault } from '@consort/engine/core';

import { useStorageHealth, writeFailureOf } from './health';

const RETRY_MS = 5_000;

interface Write {
  key: string;
  /** Null removes the key. */
  value: string | null;
  waiting: { resolve(): void; reject(fault: Fault): void }[];
}

/**
 * Applies writes one at a time in the order given, so that what a crash leaves is always a state
 * that the app went through. One that fails holds back the rest until it succeeds.
 */
export class WriteQueue {
  /** In order. The first is under way while the queue runs. */
  private readonly writes = new Set<Write>();
  private readonly newestByKey = new Map<string, Write>();
  private last: Write | undefined;
  private running: Promise<void> | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private closed = false;

  constructor(private readonly apply: (key: string, value: string | null) => Promise<void>) {}

  add(key: string, value: string | null): void {
    if (this.closed) return;
    if (this.last?.key === key && this.writes.size > 1) {
      this.last.value = value;
      return;
    }
    this.last = { key, value, waiting: [] };
    this.writes.add(this.last);
    this.newestByKey.set(key, this.last);
    if (!this.retryTimer) this.run();
  }

  /** The value that a key is about to have, if any write to it is waiting. */
  unwritten(key: string): string | null | undefined {
    return this.newestByKey.get(key)?.value;
  }

  drained(): Promise<void> {
    return new Promise((resolve, reject) => {
      if (!this.last) return resolve();
      this.last.waiting.push({ resolve, reject });
      this.run();
    });
  }

  run(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
    if (this.writes.size > 0) this.running ??= this.applyAll();
  }

  /** Drops what is waiting, takes nothing more, and resolves when the write under way has ended. */
  async close(): Promise<void> {
    this.closed = true;
    this.rejectWaiting();
    this.writes.clear();
    this.last = undefined;
    await this.running;
    clearTimeout(this.retryTimer);
  }

  private async applyAll(): Promise<void> {
    try {
      for (const write of this.writes) {
        await this.apply(write.key, write.value);
        this.writes.delete(write);
        if (this.newestByKey.get(write.key) === write) this.newestByKey.delete(write.key);
        for (const waiter of write.waiting) waiter.resolve();
      }
      this.last = undefined;
      this.running = undefined;
      if (useStorageHealth.getState().writeFailure)
        useStorageHealth.setState({ writeFailure: null });
    } catch (error) {
      this.running = undefined;
      this.retryTimer = setTimeout(() => this.run(), RETRY_MS);
      this.rejectWaiting();
      useStorageHealth.setState({ writeFailure: writeFailureOf(error) });
    }
  }

  private rejectWaiting(): void {
    for (const { waiting } of this.writes) {
      for (const waiter of waiting.splice(0)) waiter.reject(new Fault('storage'));
    }
  }
}
