import type { Message, Shortening, Step } from '@consort/engine/transcript';
import { memo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '@/ui';

import { createMessageReader, type Row } from '../../model/rows';
import { BLOCK_GAP, Blocks } from '../markdown/Blocks';
import { Notice } from '../Notice';
import { PlainText } from '../PlainText';
import { StepRow } from '../steps/StepRow';
import { SubThread } from '../steps/SubThread';
import { Timeline } from '../steps/Timeline';
import { Divider } from './Divider';
import { ReplyEnding } from './ReplyEnding';
import { Request } from './Request';
import { Waiting } from './Waiting';

function ShorteningDivider({ messagesLeftOut, resultsShortened }: Shortening) {
  const { t } = useTranslation('transcript');
  const cuts = [
    messagesLeftOut > 0 && t('shortened.messages', { count: messagesLeftOut }),
    resultsShortened > 0 && t('shortened.results', { count: resultsShortened }),
  ].filter(Boolean);
  return cuts.length > 0 && <Divider label={[t('shortened.title'), ...cuts].join('\n')} />;
}

function Undrawable({ row }: { row: Row }) {
  const { t } = useTranslation('transcript');
  return (
    <View style={styles.undrawable}>
      <Notice tone="muted" title={t('undrawable')} />
      {row.type === 'unreadable' && <PlainText text={row.message.content} variant="body" />}
    </View>
  );
}

const StepView = memo(function StepView({ step }: { step: Step }) {
  if (step.type !== 'delegate') return <StepRow step={step} />;
  return (
    <SubThread step={step}>
      {step.thread?.messages.map((message) => (
        <MessageRows key={message.id} message={message} />
      ))}
    </SubThread>
  );
});

function Content({ row }: { row: Row }) {
  switch (row.type) {
    case 'request':
      return <Request message={row.message} />;
    case 'shortening':
      return <ShorteningDivider {...row.shortening} />;
    case 'waiting':
      return <Waiting />;
    case 'steps':
      return <Timeline steps={row.steps} live={row.live} StepView={StepView} />;
    case 'text':
      return (
        <View style={row.continued && styles.continued}>
          <Blocks blocks={row.blocks} references={row.references} live={row.live} />
        </View>
      );
    case 'ending':
      // A sub-thread's card says how the agent's work ended.
      return !row.message.parentStepId && <ReplyEnding message={row.message} />;
    case 'unreadable':
      return <Undrawable row={row} />;
  }
}

export const RowView = memo(function RowView({ row }: { row: Row }) {
  return (
    <ErrorBoundary fallback={<Undrawable row={row} />} resetKeys={[row]}>
      <Content row={row} />
    </ErrorBoundary>
  );
});

/** All the rows of one message, outside a list. */
export const MessageRows = memo(function MessageRows({ message }: { message: Message }) {
  const [read] = useState(createMessageReader);
  return (
    <View>
      {read(message).map((row) => (
        <RowView key={row.key} row={row} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  continued: { paddingTop: BLOCK_GAP },
  undrawable: { gap: space.sm, paddingVertical: space.sm },
});
