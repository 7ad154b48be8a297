import { isCall, type Step } from '@consort/engine/transcript';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Wrench from 'lucide-react-native/icons/wrench';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, makeStyles, ProgressBar, radius, space, Spinner, Text } from '@/ui';

import { useFold } from '../../hooks/use-fold';
import { useWorkingTime } from '../../hooks/use-working-time';
import { failureOf, type Ending } from '../../model/ending';
import { previewOf } from '../../model/steps';
import { Arguments } from './Arguments';
import { FoldContent, FoldToggle } from './Fold';
import { Labelled } from './Labelled';
import { Outcome } from './Outcome';
import { Reasoning } from './Reasoning';

const MARKER_SIZE = 16;

function Marker({ step, failure }: { step: Step; failure: Ending | undefined }) {
  if (failure)
    return (
      <Icon
        icon={failure.tone === 'muted' ? CircleSlash : CircleAlert}
        size={MARKER_SIZE}
        tone={failure.tone}
      />
    );
  if (step.awaitingApproval) return <Icon icon={Hourglass} size={MARKER_SIZE} tone="warning" />;
  if (step.status === 'running') return <Spinner size={MARKER_SIZE} />;
  if (step.type === 'reasoning') return <Icon icon={Lightbulb} size={MARKER_SIZE} />;
  return <Icon icon={isCall(step) ? Wrench : CornerDownRight} size={MARKER_SIZE} tone="success" />;
}

function Details({ step }: { step: Step }) {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  if (step.type === 'reasoning') return <Reasoning step={step} />;
  return (
    <View style={styles.details}>
      {isCall(step) && (
        <Labelled label={t('step.arguments')}>
          <Arguments step={step} />
        </Labelled>
      )}
      <Outcome step={step} />
    </View>
  );
}

interface Props {
  step: Step;
  /** The step's timeline has no other step. */
  isOnlyStep?: boolean;
}

/** Reasoning, a tool call or a tool's result. */
export const StepRow = memo(function StepRow({ step, isOnlyStep }: Props) {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  const isReasoning = step.type === 'reasoning';
  const fold = useFold(step.id, isReasoning && step.status === 'running');
  const time = useWorkingTime([step]);
  // The timeline's header already names and folds it.
  if (isReasoning && isOnlyStep) return <Reasoning step={step} />;

  const failure = failureOf(step);
  const name = isReasoning ? t('step.reasoning') : (step.name ?? t('step.result'));
  const progressText = step.awaitingApproval ? t('timeline.waiting') : step.progress?.text;
  // The details of an open step already show its failure and its arguments.
  const subtitle = fold.open ? progressText : (failure?.title ?? progressText ?? previewOf(step));

  return (
    <View role="group" aria-label={name}>
      <FoldToggle fold={fold} style={styles.summary}>
        <Marker step={step} failure={failure} />
        <View style={styles.labels}>
          <Text variant="label" numberOfLines={fold.open ? undefined : 1}>
            {name}
            {!!step.source && <Text variant="detail" tone="subtle">{` · ${step.source}`}</Text>}
          </Text>
          {!!subtitle && (
            <Text variant="detail" tone={failure?.tone ?? 'subtle'} numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        {!step.awaitingApproval && step.failure !== 'denied' && step.endedAt !== step.startedAt && (
          <Text variant="caption" tone="subtle">
            {time}
          </Text>
        )}
      </FoldToggle>
      <FoldContent fold={fold}>
        <Details step={step} />
      </FoldContent>
      {step.progress?.fraction !== undefined && (
        <View style={styles.progress}>
          <ProgressBar label={name} fraction={step.progress.fraction} tone="muted" />
        </View>
      )}
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  summary: { paddingVertical: 6 },
  labels: { flex: 1 },
  progress: { marginLeft: MARKER_SIZE + space.sm, marginBottom: space.sm },
  details: {
    gap: space.md,
    marginBottom: space.sm,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
}));
