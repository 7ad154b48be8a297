import { jobDefinitionSchema, runStatusSchema, type RunFailure } from '@consort/engine/jobs';
import { faultSchema, usageSchema } from '@consort/engine/transcript';
import { z } from 'zod/v4';

import { defineCollection } from '@/services/storage';

/** `lost`: the server does not have the task, or has been removed from the phone. */
const FAILURES = [
  'error',
  'interrupted',
  'round_limit',
  'output_limit',
  'refused',
  'no_answer',
  'step_failed',
  'no_step_ran',
  'lost',
] as const satisfies (RunFailure | 'lost')[];

const runSchema = z.object({
  /** For a server run, also the id of its task. */
  id: z.string().min(1),
  jobId: z.string(),
  /** Null for a device run. */
  serverId: z.string().nullable(),
  trigger: z.enum(['manual', 'schedule']),
  /** The job as it ran, with placeholders filled in and target ids scoped. */
  snapshot: jobDefinitionSchema,
  status: runStatusSchema,
  failure: z.enum(FAILURES).optional(),
  fault: faultSchema.optional(),
  /** The start of the result as plain text. The transcript holds all of it. */
  resultSnippet: z.string(),
  skippedStepCount: z.number(),
  failedStepCount: z.number(),
  usage: usageSchema.optional(),
  /** This phone did not start the run, and the user has not opened it. */
  isNew: z.boolean(),
  startedAt: z.number(),
  endedAt: z.number().nullable(),
});

export type Run = z.infer<typeof runSchema>;

export const isActive = ({ status }: Pick<Run, 'status'>): boolean =>
  status === 'queued' || status === 'running';

/** A device run cannot outlive the process that ran it. Any other run is returned unchanged. */
export function interruptIfOnDevice(run: Run): Run {
  if (run.serverId || !isActive(run)) return run;
  return { ...run, status: 'failed', failure: 'interrupted', endedAt: run.startedAt };
}

export const runs = defineCollection({
  name: 'runs',
  schema: runSchema,
  perKey: 16,
  ownsMessages: true,
  restored: interruptIfOnDevice,
});

export function createRun(
  fields: Pick<Run, 'id' | 'jobId' | 'snapshot' | 'startedAt'> & Partial<Run>,
): Run {
  return {
    serverId: null,
    trigger: 'manual',
    status: 'queued',
    resultSnippet: '',
    skippedStepCount: 0,
    failedStepCount: 0,
    isNew: false,
    endedAt: null,
    ...fields,
  };
}

const NO_RUNS: Run[] = [];

/** Keyed by `runs.all()`, whose identity changes with any record. */
const indexCache = new WeakMap<Run[], Map<string, Run[]>>();

function indexByJobId(allRuns: Run[]): Map<string, Run[]> {
  const index = new Map<string, Run[]>();
  for (const run of [...allRuns].sort((a, b) => b.startedAt - a.startedAt)) {
    const jobRuns = index.get(run.jobId) ?? [];
    jobRuns.push(run);
    index.set(run.jobId, jobRuns);
  }
  return index;
}

/** Newest first. */
export function selectJobRuns(allRuns: Run[], jobId: string): Run[] {
  const index = indexCache.get(allRuns) ?? indexByJobId(allRuns);
  indexCache.set(allRuns, index);
  return index.get(jobId) ?? NO_RUNS;
}

export const getJobRuns = (jobId: string): Run[] => selectJobRuns(runs.all(), jobId);

export function markRunsRead(jobId: string): void {
  const newRuns = getJobRuns(jobId).filter(({ isNew }) => isNew);
  runs.put(...newRuns.map((run) => ({ ...run, isNew: false })));
}
