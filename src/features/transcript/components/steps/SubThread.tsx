import type { Step } from '@consort/engine/transcript';
import { memo, type ComponentProps, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hairline, makeStyles, radius, space, Status, Text, Tile } from '@/ui';

import { useFold, type Fold } from '../../hooks/use-fold';
import { HostContext, NO_HOST } from '../../hooks/use-host';
import { useWorkingTime } from '../../hooks/use-working-time';
import { failureOf } from '../../model/ending';
import { getArguments } from '../../model/steps';
import { VoiceContext } from '../markdown/contexts';
import { PlainText } from '../PlainText';
import { FoldContent, FoldToggle } from './Fold';
import { Labelled } from './Labelled';
import { Outcome } from './Outcome';

const MAX_STATUS_LENGTH = 80;

type AgentStatus = ComponentProps<typeof Status>;

function useAgentStatus(step: Step): AgentStatus {
  const { t } = useTranslation('transcript');
  const { thread, status, awaitingApproval, fault } = step;
  const failure = failureOf(step);
  if (failure) {
    const label = fault?.code === 'unreachable' ? t('agent.offline') : failure.title;
    return { label, tone: failure.tone };
  }
  if (awaitingApproval) return { label: t('timeline.waiting'), tone: 'warning' };
  if (status === 'running') {
    const defaultLabel = t(thread?.state === 'working' ? 'agent.working' : 'agent.starting');
    return { label: thread?.statusText?.slice(0, MAX_STATUS_LENGTH) || defaultLabel, busy: true };
  }
  if (thread?.state === 'input_required') return { label: t('agent.question'), tone: 'warning' };
  return { label: t('agent.done'), tone: 'success' };
}

interface HeaderProps extends AgentStatus {
  name: string;
  time: string | undefined;
  fold: Fold;
}

// The step's identity changes with every streamed token, so these two take only its stable fields.

const Header = memo(function Header({ name, time, fold, ...status }: HeaderProps) {
  const styles = useStyles();
  return (
    <FoldToggle fold={fold} style={styles.header}>
      <Tile name={name} />
      <View style={styles.labels}>
        <Text variant="label" strong numberOfLines={fold.open ? undefined : 1}>
          {name}
        </Text>
        <Status {...status} />
      </View>
      {!!time && (
        <Text variant="caption" tone="subtle">
          {time}
        </Text>
      )}
    </FoldToggle>
  );
});

const DelegatedRequest = memo(function DelegatedRequest({ input }: Pick<Step, 'input'>) {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  return (
    <View style={styles.request}>
      <Labelled label={t('agent.asked')}>
        {getArguments(input).map(({ name, text }) => (
          <PlainText key={name} text={text} variant="label" />
        ))}
      </Labelled>
    </View>
  );
});

/** The card of a delegation: its request, the agent's messages as `children`, and its result. */
export function SubThread({ step, children }: PropsWithChildren<{ step: Step }>) {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  const fold = useFold(step.id, step.status === 'running');
  const time = useWorkingTime([step]);
  const status = useAgentStatus(step);
  const name = step.name ?? t('agent.unnamed');

  return (
    <View role="group" aria-label={name} style={styles.card}>
      <Header name={name} time={step.thread && time} fold={fold} {...status} />
      <FoldContent fold={fold}>
        {/* An agent's steps are untrusted, so they must not reach the host's `onApproval`. */}
        <HostContext value={NO_HOST}>
          <VoiceContext value="compact">
            <View style={styles.body}>
              <DelegatedRequest input={step.input} />
              {children}
              <Outcome step={step} />
            </View>
          </VoiceContext>
        </HostContext>
      </FoldContent>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    marginVertical: space.xs,
    borderRadius: radius.lg,
    borderWidth: hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  header: { padding: space.md },
  labels: { flex: 1, gap: 2, paddingLeft: space.xs },
  body: { gap: space.md, padding: space.md, paddingTop: 0 },
  request: { padding: space.md, borderRadius: radius.md, backgroundColor: colors.fill },
}));
