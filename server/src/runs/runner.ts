import type { RunUpdate } from './store';
import type { NewRun } from './tables';

/** Durable runs. Every call works from any replica, wherever the run is. */
export interface Runner {
  /** Queues a run, unless its id is taken, and starts it if there is room. */
  submit(run: NewRun): Promise<void>;
  /** Starts queued runs, oldest first, while there is room. */
  dispatch(): Promise<void>;
  follow(id: string, signal: AbortSignal): AsyncGenerator<RunUpdate, void>;
  /** Also cancels the runs that it delegated to. A run that has ended stays as it is. */
  cancel(id: string): Promise<void>;
  remove(id: string): Promise<void>;
}
