import type { Step } from '@consort/engine/transcript';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Spinner, Text } from '@/ui';

import { useFold } from '../../hooks/use-fold';
import { useWorkingTime } from '../../hooks/use-working-time';
import { FoldToggle } from './Fold';

interface Props {
  foldId: string;
  steps: Step[];
  /** A step is running, or the model has not yet continued after the last one. */
  live: boolean;
}

/** A stopped or denied step was the user's choice, so it is not counted as a failure. */
const isUnintendedFailure = ({ status, failure }: Step) =>
  status === 'failed' && failure !== 'stopped' && failure !== 'denied';

/** The summary line of consecutive steps. Its fold shows or hides their rows. */
export function TimelineHeader({ foldId, steps, live }: Props) {
  const { t } = useTranslation('transcript');
  const fold = useFold(foldId, live);
  const time = useWorkingTime(steps);
  const runningSteps = steps.filter(({ status }) => status === 'running');
  const isAwaitingApproval =
    runningSteps.length > 0 && runningSteps.every((step) => step.awaitingApproval);
  // Reasoning is not counted as a step, so that the number agrees with a job's plan.
  const callCount = steps.filter(({ type }) => type !== 'reasoning').length;
  const isOnlyReasoning = callCount === 0;
  const hasSpinnerBelow = fold.open && runningSteps.length > 0 && !isOnlyReasoning;
  const failureCount = steps.filter(isUnintendedFailure).length;
  // Imported steps have no duration.
  const hasDuration = steps.some(({ startedAt, endedAt }) => endedAt !== startedAt);

  function getSummaryParts() {
    if (isAwaitingApproval) return [t('timeline.waiting')];
    if (live) return [t(isOnlyReasoning ? 'timeline.thinking' : 'timeline.working'), time];
    if (isOnlyReasoning)
      return [hasDuration ? t('timeline.thoughtFor', { time }) : t('timeline.thought')];
    const names = new Set(steps.flatMap(({ name }) => name ?? []));
    return [
      t('timeline.steps', { count: callCount }),
      hasDuration && time,
      !fold.open && [...names].join(', '),
    ];
  }

  return (
    <FoldToggle fold={fold}>
      {live && !isAwaitingApproval && !hasSpinnerBelow && <Spinner />}
      <Text variant="label" tone="muted" numberOfLines={1} style={styles.summaryText}>
        {getSummaryParts().filter(Boolean).join(' · ')}
      </Text>
      {failureCount > 0 && (
        <Text variant="label" tone="danger" style={styles.failureCount}>
          {t('timeline.failed', { count: failureCount })}
        </Text>
      )}
    </FoldToggle>
  );
}

const styles = StyleSheet.create({
  summaryText: { flexShrink: 1 },
  failureCount: { flexShrink: 0 },
});
