import { Fault, faultRecordOf, type FaultRecord } from '@consort/engine/core';
import {
  fillJob,
  isTimeZone,
  JOB_STEP_LIMIT,
  validateJob,
  type JobTarget,
} from '@consort/engine/jobs';
import type { TaskRequest } from '@consort/protocol';

import type { Models } from '../models';
import { findOutline, type JobWork } from '../runs';
import type { Services } from '../services';
import { describeProblem } from './wording';

const PROBLEMS_NAMED = 5;

/** A target that is only down is taken to accept anything, so that it is not called missing. */
async function findTargets(services: Services, { steps }: TaskRequest['job']) {
  const down = new Set<string>();
  const lookups = steps.slice(0, JOB_STEP_LIMIT).map(({ targetType: kind, targetId: id }) =>
    findOutline(services, kind, id).catch((error: unknown): JobTarget[] => {
      if (!(error instanceof Fault)) throw error;
      if (error.code === 'not_found') return [];
      down.add(`${id} cannot be used now: ${error.message}`);
      return [{ id, kind, inputSchema: {} }];
    }),
  );
  return { targets: (await Promise.all(lookups)).flat(), down };
}

/** A list that is only unavailable stops no job. A key that is refused does. */
async function findModels(models: Models, provider: string) {
  try {
    return { listed: await models.provider(provider).listModels(), keyRefused: false };
  } catch (error) {
    return { listed: [], keyRefused: faultRecordOf(error).code === 'key_rejected' };
  }
}

/** Fills a job in and checks it against this server, at no cost. `refusal` says what is wrong. */
export async function prepareJob(
  services: Services,
  models: Models,
  request: TaskRequest,
): Promise<JobWork> {
  const now = Date.now();
  const { job, inputs = {}, timeZone = 'UTC', lastSuccessAt = now } = request;
  if (!isTimeZone(timeZone)) throw new Fault('invalid', `There is no time zone "${timeZone}".`);
  const [{ targets, down }, { listed, keyRefused }] = await Promise.all([
    findTargets(services, job),
    findModels(models, job.provider),
  ]);
  const notes = (request.notes ?? []).map((note, index) => ({ id: `note-${index}`, ...note }));
  const values = { now, timeZone, lastSuccessAt, inputs };
  const { providers } = models;
  const problems = [
    ...(keyRefused ? [`${job.provider} refuses the server's key.`] : []),
    ...validateJob(job, { providers, models: listed, targets, notes, values }).map((problem) =>
      describeProblem(problem, job),
    ),
    ...down,
  ];
  const refusal: FaultRecord = {
    code: keyRefused || !providers.includes(job.provider) ? 'key_missing' : 'invalid',
    detail: problems.slice(0, PROBLEMS_NAMED).join(' '),
  };
  return {
    kind: 'job',
    job: fillJob({ ...job, steps: job.steps.slice(0, JOB_STEP_LIMIT) }, values, targets),
    notes,
    timeZone,
    ...(problems.length > 0 && { refusal }),
  };
}

export function requireRunnable({ refusal }: JobWork): void {
  if (refusal) throw new Fault(refusal.code, refusal.detail);
}
