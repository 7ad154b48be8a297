import { answerOf, type EndReason, type Message } from '../transcript';
import type { JobStep } from './definition';
import { comparePlan } from './plan';

export type RunFailure =
  Exclude<EndReason, 'answered' | 'stopped'> | 'no_answer' | 'step_failed' | 'no_step_ran';

export interface RunOutcome {
  status: 'succeeded' | 'failed' | 'cancelled';
  failure?: RunFailure;
  /** Kept whatever the status. */
  resultText: string | null;
  /** How many planned steps never ran, and how many failed on their last try. */
  skipped: number;
  failed: number;
}

/** How a run went, given its plan and its ended reply. */
export function runOutcome(steps: JobStep[], reply: Message): RunOutcome {
  const states = comparePlan(steps, reply).map(({ state }) => state);
  const answer = answerOf(reply).trim();
  const counts = {
    resultText: answer || reply.content.trim() || null,
    skipped: states.filter((state) => state === 'skipped').length,
    failed: states.filter((state) => state === 'failed').length,
  };
  const failedWith = (failure: RunFailure): RunOutcome => ({
    status: 'failed',
    failure,
    ...counts,
  });

  const { endReason = 'interrupted' } = reply;
  if (endReason === 'stopped') return { status: 'cancelled', ...counts };
  if (endReason !== 'answered') return failedWith(endReason);
  if (counts.failed > 0) return failedWith('step_failed');
  if (steps.length > 0 && counts.skipped === steps.length) return failedWith('no_step_ran');
  return answer ? { status: 'succeeded', ...counts } : failedWith('no_answer');
}
