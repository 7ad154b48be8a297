import type { Step } from '@consort/engine/transcript';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hairline, makeStyles, radius, space, Status, Text, Tile } from '@/ui';

import { useFold } from '../../hooks/use-fold';
import { HostContext, NO_HOST } from '../../hooks/use-host';
import { useWorkingTime } from '../../hooks/use-working-time';
import { failureOf } from '../../model/ending';
import { argumentsOf } from '../../model/steps';
import { VoiceContext } from '../markdown/contexts';
import { PlainText } from '../PlainText';
import { Folded } from './Folded';
import { Labelled } from './Labelled';
import { Outcome } from './Outcome';

const LONGEST_STATUS = 80;

function AgentStatus({ step }: { step: Step }) {
  const { t } = useTranslation('transcript');
  const { thread, status, awaitingApproval, fault } = step;
  const failure = failureOf(step);
  if (failure)
    return (
      <Status
        label={fault?.code === 'unreachable' ? t('agent.offline') : failure.title}
        tone={failure.tone}
      />
    );
  if (awaitingApproval) return <Status label={t('timeline.waiting')} tone="warning" />;
  if (status === 'running') {
    return (
      <Status
        busy
        label={
          thread?.statusText?.slice(0, LONGEST_STATUS) ||
          t(thread?.state === 'working' ? 'agent.working' : 'agent.starting')
        }
      />
    );
  }
  return thread?.state === 'input_required' ? (
    <Status label={t('agent.question')} tone="warning" />
  ) : (
    <Status label={t('agent.done')} tone="success" />
  );
}

/** A delegation: who was asked what, the agent's own messages as `children`, and what came back. */
export function SubThread({ step, children }: PropsWithChildren<{ step: Step }>) {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  const fold = useFold(step.id, step.status === 'running');
  const time = useWorkingTime([step]);
  const name = step.name ?? t('agent.unnamed');

  const summary = (
    <>
      <Tile name={name} />
      <View style={styles.words}>
        <Text variant="label" strong numberOfLines={fold.open ? undefined : 1}>
          {name}
        </Text>
        <AgentStatus step={step} />
      </View>
      {step.thread && (
        <Text variant="caption" tone="subtle">
          {time}
        </Text>
      )}
    </>
  );

  return (
    <View role="group" aria-label={name} style={styles.card}>
      <Folded fold={fold} summary={summary} style={styles.summary}>
        {/* An agent's steps are its own account. Nothing in them may reach the screen's approvals. */}
        <HostContext value={NO_HOST}>
          <VoiceContext value="compact">
            <View style={styles.body}>
              <View style={styles.asked}>
                <Labelled label={t('agent.asked')}>
                  {argumentsOf(step).map(({ name, text }) => (
                    <PlainText key={name} text={text} variant="label" />
                  ))}
                </Labelled>
              </View>
              {children}
              <Outcome step={step} />
            </View>
          </VoiceContext>
        </HostContext>
      </Folded>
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
  summary: { padding: space.md },
  words: { flex: 1, gap: 2, paddingLeft: space.xs },
  body: { gap: space.md, padding: space.md, paddingTop: 0 },
  asked: { padding: space.md, borderRadius: radius.md, backgroundColor: colors.fill },
}));
