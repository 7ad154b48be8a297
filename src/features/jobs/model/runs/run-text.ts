import type { FaultCode } from '@consort/engine/core';

import { describeFault, formatDuration, i18n } from '@/i18n';

import type { Run } from './run';

const t = i18n.getFixedT(null, 'jobs', 'run');

const CONNECTION_FAULTS: (FaultCode | undefined)[] = ['dropped', 'offline', 'timeout'];

/** A device run that the app's end or a lost connection cut short is shown as `interrupted`. */
export function getDisplayStatus({ status, serverId, failure, fault }: Run) {
  const wasInterrupted = failure === 'interrupted' || CONNECTION_FAULTS.includes(fault?.code);
  return status === 'failed' && !serverId && wasInterrupted ? 'interrupted' : status;
}

export const joinLabels = (labels: (string | false | null | undefined)[]): string =>
  labels.filter(Boolean).join(' · ');

/** Such as `1 step failed · 2 steps skipped`. Empty when the run kept to its plan. */
export function describeDeviations({ failedStepCount, skippedStepCount }: Run): string {
  return joinLabels([
    failedStepCount > 0 && t('failedSteps', { count: failedStepCount }),
    skippedStepCount > 0 && t('skippedSteps', { count: skippedStepCount }),
  ]);
}

/** Such as `Scheduled · 12s · 1,350 tokens`. */
export function describeRunMetadata({ trigger, serverId, startedAt, endedAt, usage }: Run): string {
  return joinLabels([
    trigger === 'schedule' ? t('origin.schedule') : t(serverId ? 'origin.server' : 'origin.device'),
    endedAt !== null && formatDuration(endedAt - startedAt),
    usage && t('tokens', { count: usage.input + usage.output }),
  ]);
}

export function describeFailure({ failure, fault }: Run): string | undefined {
  if (failure === 'error') return describeFault(fault ?? { code: 'unknown' }).title;
  return failure && t(`failure.${failure}`);
}
