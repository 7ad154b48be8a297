export { launchRunner } from './launch';
export { afterCursor, cursorSchema, NEWEST_FIRST, pageOf } from './page';
export type { Runner } from './runner';
export {
  findRun,
  readRunUpdate,
  SUMMARY_COLUMNS,
  type EventBatch,
  type RunProgress,
} from './store';
export { runs, type JobWork, type Run } from './tables';
export { findOutline } from './targets';
