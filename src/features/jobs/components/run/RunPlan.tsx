import { comparePlan, type JobStep, type PlannedStep } from '@consort/engine/jobs';
import type { Message } from '@consort/engine/transcript';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, space, Status, Text } from '@/ui';

import { useStepTargets } from '../../hooks/use-step-targets';
import { getStepName } from '../../model/step-targets';
import { StepNumber } from '../StepNumber';

const TONES = {
  pending: 'muted',
  running: 'muted',
  ok: 'success',
  failed: 'danger',
  skipped: 'warning',
  stopped: 'muted',
  interrupted: 'warning',
  outcome_unknown: 'warning',
} as const;

function getDisplayState({ state, tries }: PlannedStep): keyof typeof TONES {
  const failure = tries.at(-1)?.failure;
  return failure === 'stopped' || failure === 'interrupted' || failure === 'outcome_unknown'
    ? failure
    : state;
}

/** Each planned step beside what became of it in `reply`. */
export function RunPlan({ steps, reply }: { steps: JobStep[]; reply: Message }) {
  const { t } = useTranslation('jobs');
  const targets = useStepTargets();
  return (
    <Card padded style={styles.card}>
      <Text role="heading" aria-level={2} variant="detail" tone="muted" strong>
        {t('plan.title')}
      </Text>
      <View role="list" aria-label={t('plan.title')} style={styles.list}>
        {comparePlan(steps, reply).map((plannedStep, index) => {
          const { step, tries } = plannedStep;
          const state = getDisplayState(plannedStep);
          return (
            <View key={index} role="listitem" style={styles.row}>
              <StepNumber index={index} />
              <Text variant="label" numberOfLines={2} style={styles.name}>
                {tries[0]?.name ?? getStepName(step, targets)}
                {tries.length > 1 && (
                  <Text
                    variant="detail"
                    tone="subtle"
                  >{` · ${t('plan.tries', { count: tries.length })}`}</Text>
                )}
              </Text>
              <Status
                label={t(`plan.state.${state}`)}
                tone={TONES[state]}
                busy={state === 'running'}
              />
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: space.sm },
  list: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
});
