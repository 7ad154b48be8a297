import type { Message, Shortening, Step } from '@consort/engine/transcript';
import { memo, use, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '@/ui';

import { joinFoldPath, OuterFoldContext } from '../../hooks/use-fold';
import { useHost } from '../../hooks/use-host';
import { useUnfoldedRows } from '../../hooks/use-unfolded-rows';
import { createMessageRowBuilder, type Row } from '../../model/rows';
import { filesOf } from '../../model/steps';
import { ReturnedFile } from '../files/ReturnedFile';
import { BLOCK_GAP, Blocks } from '../markdown/Blocks';
import { Notice } from '../Notice';
import { PlainText } from '../PlainText';
import { Portions } from '../Portions';
import { ApprovalCard } from '../steps/ApprovalCard';
import { StepRow } from '../steps/StepRow';
import { SubThread } from '../steps/SubThread';
import { TimelineHeader } from '../steps/TimelineHeader';
import { Divider } from './Divider';
import { ReplyEnding } from './ReplyEnding';
import { Request } from './Request';
import { Waiting } from './Waiting';

const SUB_THREAD_ROWS_PER_PORTION = 20;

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

function StepView({ step, isOnlyStep }: { step: Step; isOnlyStep?: boolean }) {
  if (step.type !== 'delegate') return <StepRow step={step} isOnlyStep={isOnlyStep} />;
  return (
    <SubThread step={step}>
      {step.thread?.messages.map((message) => (
        <SubThreadMessage key={message.id} message={message} />
      ))}
    </SubThread>
  );
}

function TimelineStep({ row }: { row: Extract<Row, { type: 'step' }> }) {
  const { step, timelineKey, isFirst, isLast } = row;
  const timelinePath = joinFoldPath(use(OuterFoldContext), timelineKey);
  return (
    <OuterFoldContext value={timelinePath}>
      <View style={isLast && styles.lastStep}>
        <StepView step={step} isOnlyStep={isFirst && isLast} />
      </View>
    </OuterFoldContext>
  );
}

function AwaitingStep({ step }: { step: Step }) {
  const { onApproval } = useHost();
  return onApproval ? <ApprovalCard step={step} onAnswer={onApproval} /> : <StepView step={step} />;
}

function RowContent({ row }: { row: Row }) {
  switch (row.type) {
    case 'request':
      return <Request message={row.message} />;
    case 'shortening':
      return <ShorteningDivider {...row.shortening} />;
    case 'waiting':
      return <Waiting />;
    case 'timeline':
      return <TimelineHeader foldId={row.key} steps={row.steps} live={row.live} />;
    case 'step':
      return <TimelineStep row={row} />;
    case 'approval':
      return <AwaitingStep step={row.step} />;
    case 'files':
      return (
        <View style={styles.files}>
          {filesOf(row.step).map((file, index) => (
            <ReturnedFile key={index} file={file} />
          ))}
        </View>
      );
    case 'text':
      return (
        <View style={row.continued && styles.continued}>
          <Blocks blocks={row.blocks} references={row.references} live={row.live} />
        </View>
      );
    case 'ending':
      // A sub-thread's card shows the agent's final status instead.
      return !row.message.parentStepId && <ReplyEnding message={row.message} />;
    case 'unreadable':
      return <Undrawable row={row} />;
  }
}

export const RowView = memo(function RowView({ row }: { row: Row }) {
  return (
    <ErrorBoundary fallback={<Undrawable row={row} />} resetKeys={[row]}>
      <RowContent row={row} />
    </ErrorBoundary>
  );
});

const SubThreadMessage = memo(function SubThreadMessage({ message }: { message: Message }) {
  const [buildRows] = useState(createMessageRowBuilder);
  const rows = useUnfoldedRows(buildRows(message));
  return (
    <View style={rows[0]?.type === 'timeline' && styles.startsWithTimeline}>
      <Portions
        items={rows}
        portion={SUB_THREAD_ROWS_PER_PORTION}
        live={message.status === 'streaming'}
      >
        {(visibleRows) => visibleRows.map((row) => <RowView key={row.key} row={row} />)}
      </Portions>
    </View>
  );
});

const styles = StyleSheet.create({
  continued: { paddingTop: BLOCK_GAP },
  lastStep: { paddingBottom: space.sm },
  files: { gap: space.sm, paddingBottom: space.md },
  // Offsets the empty top of the timeline header's 44-point target.
  startsWithTimeline: { marginTop: -space.sm },
  undrawable: { gap: space.sm, paddingVertical: space.sm },
});
