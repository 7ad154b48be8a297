import { runs, selectJobRuns, type Run } from '../model/runs/run';

/** Newest first. */
export const useJobRuns = (jobId: string): Run[] => selectJobRuns(runs.useAll(), jobId);
