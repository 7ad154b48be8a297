import type { FaultCode } from '@consort/engine/core';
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

/** A run's own network and key faults come from its provider: a tool's fail only its step. */
const PROVIDER_FAULTS: Partial<Record<FaultCode, string>> = {
  offline: 'The server cannot reach the provider.',
  unreachable: 'The server cannot reach the provider.',
  certificate: "The server does not trust the provider's certificate.",
  redirected: "The provider's address redirects. Check the server's base URL setting.",
  key_rejected: "The provider refuses the server's key.",
  rate_limited: "The provider's rate limit was reached.",
  no_credit: "The server's account at the provider has no credit.",
  context_length: 'The text is too long for the model.',
  provider_error: 'The provider failed.',
  bad_response: "The provider's answer is not in the expected format.",
  dropped: "The provider's answer broke off.",
};

function describeFailure(failure: RunFailure, { refusal, fault }: Message): string {
  const providerSummary = fault && PROVIDER_FAULTS[fault.code];
  const sentences = providerSummary
    ? [providerSummary, fault.detail]
    : [FAILURES[failure], refusal ?? fault?.detail ?? (fault && `(${fault.code})`)];
  return sentences.filter(Boolean).join(' ');
}

export function createEnding({ work }: Run, reply: Message): Ending {
  const { status, failure, resultText } = runOutcome(
    work.kind === 'job' ? work.job.steps : [],
    reply,
  );
  const error = failure ? describeFailure(failure, reply) : null;
  return { status, result: { text: resultText, error }, endedAt: reply.endedAt ?? Date.now() };
}
