import { outputText, RESULT_LIMIT, type Step } from '../transcript';

const UNKNOWN_OUTCOME =
  'Outcome unknown: it may have had its effect. Do not repeat it without checking or asking.';

function truncateText(text: string, limit: number): string {
  if (text.length <= limit) return text;
  return `${text.slice(0, limit)}\n[Shortened to the first ${limit} of ${text.length} characters.]`;
}

function remarkOn({ status, failure, fault, readOnly, output, thread }: Step): string {
  if (status === 'ok') {
    return thread?.state === 'input_required'
      ? 'The agent needs an answer to go on. Call it again with the answer to this:'
      : '';
  }
  const doubt = readOnly || output ? '' : ` ${UNKNOWN_OUTCOME}`;
  switch (failure) {
    case 'error':
      return fault ? `The call failed (${fault.code}). ${fault.detail ?? ''}`.trim() : 'Error:';
    case 'denied':
      return 'The user denied this call, so it was not run.';
    case 'timeout':
      return `The call timed out and was cancelled.${doubt}`;
    case 'stopped':
      return `The call was interrupted: the user stopped it.${doubt}`;
    case 'interrupted':
      return 'The call was interrupted, and changed nothing.';
    default:
      return `The call was interrupted. ${UNKNOWN_OUTCOME}`;
  }
}

/** What a model is told of a call, however it ended. Never empty. */
export function resultText(step: Step, limit = RESULT_LIMIT): string {
  const lines = [remarkOn(step), truncateText(outputText(step.output), limit)];
  return lines.filter((line) => /\S/.test(line)).join('\n') || 'Done, with no output.';
}
