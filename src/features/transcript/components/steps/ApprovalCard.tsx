import type { Step } from '@consort/engine/transcript';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Cluster, makeStyles, radius, space, Text, Tile } from '@/ui';

import type { ApprovalAnswer } from '../../hooks/use-host';
import { Arguments } from './Arguments';

export function ApprovalCard({
  step,
  onAnswer,
}: {
  step: Step;
  onAnswer: (step: Step, answer: ApprovalAnswer) => unknown;
}) {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  const title = t('approval.title', { name: step.name });
  const reason = step.type === 'delegate' ? 'agent' : step.readOnly ? 'reader' : 'tool';
  return (
    <Card padded role="group" aria-label={title} style={styles.card}>
      <View style={styles.header}>
        <Tile icon={ShieldAlert} />
        <View style={styles.words}>
          <Text strong>{title}</Text>
          <Text variant="detail" tone="muted">
            {[step.source, t(`approval.reason.${reason}`)].filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
      <View style={styles.values}>
        <Arguments step={step} whole />
      </View>
      <Cluster>
        <Button
          compact
          variant="primary"
          label={t('approval.once')}
          onPress={() => onAnswer(step, 'once')}
        />
        <Button compact label={t('approval.always')} onPress={() => onAnswer(step, 'always')} />
        <Button
          compact
          variant="danger"
          label={t('approval.deny')}
          onPress={() => onAnswer(step, 'deny')}
        />
      </Cluster>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    marginVertical: space.xs,
    paddingBottom: space.md,
    borderRadius: radius.lg,
    borderColor: colors.outline,
  },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  words: { flex: 1 },
  values: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
}));
