import type { Message, Step } from '@consort/engine/transcript';

import { describeFault, i18n } from '@/i18n';

const FAILURE_TONES = {
  error: 'danger',
  timeout: 'danger',
  outcome_unknown: 'warning',
  interrupted: 'warning',
  stopped: 'muted',
  denied: 'muted',
} as const;

export interface Ending {
  title: string;
  detail?: string;
  tone: 'muted' | 'warning' | 'danger';
}

/** Words for a reply that ended in anything but a whole answer. */
export function endingOf({
  endReason,
  fault,
  refusal,
  content,
  steps,
  attachments,
}: Message): Ending | undefined {
  const t = i18n.getFixedT(null, 'transcript', 'ending');
  switch (endReason) {
    case 'stopped':
      return { title: t('stopped'), tone: 'muted' };
    case 'interrupted':
    case 'output_limit':
    case 'round_limit':
      return { title: t(`${endReason}.title`), detail: t(`${endReason}.detail`), tone: 'warning' };
    case 'refused':
      return {
        title: t('refused'),
        detail: refusal && !content.includes(refusal) ? refusal : undefined,
        tone: 'warning',
      };
    case 'error':
      return { ...describeFault(fault ?? { code: 'unknown' }), tone: 'danger' };
    default:
      return /\S/.test(content) || steps.length + attachments.length > 0
        ? undefined
        : { title: t('empty'), tone: 'muted' };
  }
}

/** Words for why a step failed. What the user chose is not shown as an error. */
export function failureOf({ status, failure = 'error', fault }: Step): Ending | undefined {
  if (status !== 'failed') return undefined;
  if (failure === 'error' && fault) return { ...describeFault(fault), tone: 'danger' };
  const t = i18n.getFixedT(null, 'transcript', 'failure');
  return {
    title: t(`${failure}.title`),
    detail: t(`${failure}.detail`),
    tone: FAILURE_TONES[failure],
  };
}
