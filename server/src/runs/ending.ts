import { runOutcome, type RunFailure } from '@consort/engine/jobs';
import type { Message } from '@consort/engine/transcript';

import type { Run } from './tables';

export type Ending = Pick<Run, 'status' | 'result' | 'endedAt'>;

const FAILURES: Record<RunFailure, string> = {
  error: 'The run ended with an error.',
  interrupted: 'The run was interrupted too often to go on.',
  round_limit: 'The work was not finished within the round limit.',
  output_limit: "The answer was cut off at the model's output limit.",
  refused: 'The model declined.',
  no_answer: 'The model gave no answer.',
  step_failed: 'A planned step failed.',
  no_step_ran: 'The model ran none of the planned steps.',
};

export function endingOf({ work }: Run, reply: Message): Ending {
  const { status, failure, resultText } = runOutcome(
    work.kind === 'job' ? work.job.steps : [],
    reply,
  );
  const cause = reply.refusal ?? reply.fault?.detail ?? (reply.fault && `(${reply.fault.code})`);
  const error = failure ? [FAILURES[failure], cause].filter(Boolean).join(' ') : null;
  return { status, result: { text: resultText, error }, endedAt: reply.endedAt ?? Date.now() };
}
