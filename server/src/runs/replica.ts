import type { EventEmitter } from 'node:events';

import type { Models } from '../models';
import type { Services } from '../services';

/** This process, as one of those that share the runs of a database. */
export interface Replica extends Services {
  /** New at every start, or one replica would take another's live runs for its own dead ones. */
  id: string;
  models: Models;
  /** Emits a run's id whenever this process has stored something about it. */
  changes: EventEmitter;
  /** Once this aborts, the steps under way may finish and no other begins. */
  stopping: AbortSignal;
}
