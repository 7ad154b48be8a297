import { comparePlan, runOutcome, type JobStep } from '@consort/engine/jobs';
import type { Message } from '@consort/engine/transcript';
import { replaceEqualDeep } from '@tanstack/react-query';

import { createSnippet } from '@/services/snippet';

import { jobs } from '../job';
import { runs, type Run } from './run';

/** A call that was stopped or interrupted from outside did not fail by itself. */
function countFailedSteps(steps: JobStep[], reply: Message): number {
  return comparePlan(steps, reply).filter(({ state, tries }) => {
    const failure = tries.at(-1)?.failure;
    return state === 'failed' && failure !== 'stopped' && failure !== 'interrupted';
  }).length;
}

/** The fields of a run that follow from its reply. */
export function summarizeReply(steps: JobStep[], reply: Message): Partial<Run> {
  const outcome = reply.status === 'streaming' ? undefined : runOutcome(steps, reply);
  return {
    status: outcome?.status ?? 'running',
    failure: outcome?.failure,
    fault: reply.fault,
    resultSnippet: createSnippet(outcome?.resultText ?? ''),
    skippedStepCount: outcome?.skipped ?? 0,
    failedStepCount: countFailedSteps(steps, reply),
    usage: reply.usage,
    endedAt: reply.endedAt ?? null,
  };
}

/** Writes only when `patch` changes something, and moves `{{last_success}}` on after a success. */
export function updateRun(runId: string, patch: Partial<Run>): void {
  const storedRun = runs.get(runId);
  if (!storedRun) return;
  const run = replaceEqualDeep(storedRun, { ...storedRun, ...patch });
  if (run === storedRun) return;
  runs.put(run);
  const lastSuccessAt = jobs.get(run.jobId)?.lastSuccessAt ?? 0;
  if (run.status === 'succeeded' && run.startedAt > lastSuccessAt) {
    jobs.update(run.jobId, { lastSuccessAt: run.startedAt });
  }
}
