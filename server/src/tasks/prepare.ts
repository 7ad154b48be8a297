import { Fault, faultRecordOf, type FaultRecord } from '@consort/engine/core';
import { fillJob, isTimeZone, JOB_STEP_LIMIT, validateJob } from '@consort/engine/jobs';
import type { TaskRequest } from '@consort/protocol';
import { and, eq, gt, max } from 'drizzle-orm';

import type { Database } from '../database';
import type { Models } from '../models';
import { runs, type JobWork } from '../runs';
import type { Services } from '../services';
import { resolveTargets } from './resolve-targets';
import { describeProblem } from './wording';

const MAX_REPORTED_PROBLEMS = 5;
/** Below the app's 15 s request timeout, so that no run starts after the app has given up. */
const DEFAULT_LOOKUP_TIMEOUT_MS = 10_000;

interface PrepareOptions {
  lookupTimeoutMs?: number;
  /** Accepts a target that exists but is down, for a job that will not run until later. */
  allowUnavailableTargets?: boolean;
}

/** Returns an empty list if the provider is unavailable, which does not block the job. */
async function listProviderModels(models: Models, provider: string) {
  try {
    return { providerModels: await models.provider(provider).listModels(), isKeyRejected: false };
  } catch (error) {
    return { providerModels: [], isKeyRejected: faultRecordOf(error).code === 'key_rejected' };
  }
}

/** The request's `lastSuccessAt` is stale if the app has not yet fetched a scheduled run. */
async function getLastSuccessAt(db: Database, { jobId, lastSuccessAt }: TaskRequest) {
  if (!jobId) return lastSuccessAt;
  const isNewer = gt(runs.startedAt, lastSuccessAt ?? 0);
  const [latest] = await db
    .select({ startedAt: max(runs.startedAt) })
    .from(runs)
    .where(and(eq(runs.jobId, jobId), eq(runs.status, 'succeeded'), isNewer));
  return latest?.startedAt ?? lastSuccessAt;
}

/** Fills the job's placeholders and validates it with no billed call. Problems go in `refusal`. */
export async function prepareJob(
  services: Services,
  models: Models,
  request: TaskRequest,
  { lookupTimeoutMs = DEFAULT_LOOKUP_TIMEOUT_MS, allowUnavailableTargets }: PrepareOptions = {},
): Promise<JobWork> {
  const now = Date.now();
  const { job, inputs = {}, timeZone = 'UTC' } = request;
  if (!isTimeZone(timeZone)) throw new Fault('invalid', `There is no time zone "${timeZone}".`);
  const steps = job.steps.slice(0, JOB_STEP_LIMIT);
  const [{ targets, unavailableReasons }, { providerModels, isKeyRejected }, lastSuccessAt = now] =
    await Promise.all([
      resolveTargets(services, models, steps, lookupTimeoutMs),
      listProviderModels(models, job.provider),
      getLastSuccessAt(services.db, request),
    ]);
  const notes = (request.notes ?? []).map((note, index) => ({ id: `note-${index}`, ...note }));
  const values = { now, timeZone, lastSuccessAt, inputs };
  const { providers } = models;
  const problems = [
    ...(isKeyRejected ? [`${job.provider} refuses the server's key.`] : []),
    ...validateJob(job, { providers, models: providerModels, targets, notes, values }).map(
      (problem) => describeProblem(problem, job),
    ),
    ...(allowUnavailableTargets ? [] : unavailableReasons),
  ];
  const refusal: FaultRecord = {
    code: isKeyRejected || !providers.includes(job.provider) ? 'key_missing' : 'invalid',
    detail: problems.slice(0, MAX_REPORTED_PROBLEMS).join(' '),
  };
  return {
    kind: 'job',
    job: fillJob({ ...job, steps }, values, targets),
    notes,
    timeZone,
    ...(problems.length > 0 && { refusal }),
  };
}

export function requireRunnable({ refusal }: JobWork): void {
  if (refusal) throw new Fault(refusal.code, refusal.detail);
}
