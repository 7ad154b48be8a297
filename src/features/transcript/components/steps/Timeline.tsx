import type { Step } from '@consort/engine/transcript';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space, Spinner, Text } from '@/ui';

import { useFold } from '../../hooks/use-fold';
import { useHost } from '../../hooks/use-host';
import { useWorkingTime } from '../../hooks/use-working-time';
import { filesOf } from '../../model/steps';
import { ReturnedFile } from '../files/ReturnedFile';
import { ApprovalCard } from './ApprovalCard';
import { Folded } from './Folded';

interface Props {
  steps: Step[];
  /** Some step is running, or the model has yet to say what comes next. */
  live: boolean;
}

function Summary({ steps, live, open }: Props & { open: boolean }) {
  const { t } = useTranslation('transcript');
  const time = useWorkingTime(steps);
  const running = steps.filter(({ status }) => status === 'running');
  const waiting = running.length > 0 && running.every((step) => step.awaitingApproval);
  const failed = steps.filter(
    ({ status, failure }) => status === 'failed' && failure !== 'stopped' && failure !== 'denied',
  ).length;
  const names = [...new Set(steps.flatMap(({ name }) => name ?? []))];
  // Imported steps carry no times.
  const timed = steps.some(({ startedAt, endedAt }) => endedAt !== startedAt);

  function words() {
    if (waiting) return [t('timeline.waiting')];
    if (live) return [t(names.length > 0 ? 'timeline.working' : 'timeline.thinking'), time];
    if (steps.every(({ type }) => type === 'reasoning'))
      return [timed ? t('timeline.thoughtFor', { time }) : t('timeline.thought')];
    return [t('timeline.steps', { count: steps.length }), timed && time, !open && names.join(', ')];
  }

  return (
    <>
      {live && !waiting && !(open && running.length > 0) && <Spinner />}
      <Text variant="label" tone="muted" numberOfLines={1} style={styles.words}>
        {words().filter(Boolean).join(' · ')}
      </Text>
      {failed > 0 && (
        <Text variant="label" tone="danger">
          {t('timeline.failed', { count: failed })}
        </Text>
      )}
    </>
  );
}

/** Steps that fold away once they are done. What needs the user, and returned files, never fold. */
export function Timeline({
  steps,
  live,
  StepView,
}: Props & { StepView: ComponentType<{ step: Step }> }) {
  const { onApproval } = useHost();
  const fold = useFold(`${steps[0]?.ownerId}/${steps[0]?.id}`, live);
  const asking = onApproval ? steps.filter((step) => step.awaitingApproval) : [];
  const files = steps.flatMap((step) =>
    filesOf(step).map((file, index) => <ReturnedFile key={`${step.id}/${index}`} file={file} />),
  );
  return (
    <View>
      <Folded fold={fold} summary={<Summary steps={steps} live={live} open={fold.open} />}>
        <View style={asking.length === 0 && styles.steps}>
          {steps.map((step) => !asking.includes(step) && <StepView key={step.id} step={step} />)}
        </View>
      </Folded>
      {files.length > 0 && <View style={styles.files}>{files}</View>}
      {onApproval &&
        asking.map((step) => <ApprovalCard key={step.id} step={step} onAnswer={onApproval} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flexShrink: 1 },
  steps: { paddingBottom: space.sm },
  files: { gap: space.sm, paddingBottom: space.md },
});
