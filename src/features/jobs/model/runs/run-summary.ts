import { comparePlan, runOutcome } from '@consort/engine/jobs';
import type { Message } from '@consort/engine/transcript';
import { replaceEqualDeep } from '@tanstack/react-query';

import { createSnippet } from '@/services/snippet';

import { jobs } from '../job';
import { runs, type Run } from './run';

/** The fields of `run` that follow from its reply. */
export function summarizeReply({ snapshot }: Run, reply: Message): Partial<Run> {
  const { usage, fault, endedAt = null } = reply;
  if (reply.status === 'streaming') {
    const failedStepCount = comparePlan(snapshot.steps, reply).filter(
      ({ state }) => state === 'failed',
    ).length;
    return {
      usage,
      fault,
      endedAt,
      status: 'running',
      failure: undefined,
      resultSnippet: '',
      skippedStepCount: 0,
      failedStepCount,
    };
  }
  const outcome = runOutcome(snapshot.steps, reply);
  return {
    usage,
    fault,
    endedAt,
    status: outcome.status,
    failure: outcome.failure,
    resultSnippet: createSnippet(outcome.resultText ?? ''),
    skippedStepCount: outcome.skipped,
    failedStepCount: outcome.failed,
  };
}

/** Writes only when `patch` changes something, and moves `{{last_success}}` on after a success. */
export function updateRun(runId: string, patch: Partial<Run>): void {
  const storedRun = runs.get(runId);
  if (!storedRun) return;
  const run = replaceEqualDeep(storedRun, { ...storedRun, ...patch });
  if (run === storedRun) return;
  runs.put(run);
  if (run.status === 'succeeded') {
    jobs.update(run.jobId, ({ lastSuccessAt }) => ({
      lastSuccessAt: Math.max(lastSuccessAt ?? 0, run.startedAt),
    }));
  }
}
