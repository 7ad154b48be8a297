import { segmentsOf, type Message, type Shortening, type Step } from '@consort/engine/transcript';
import { shallow } from 'zustand/shallow';

import type { Block } from './markdown/blocks';
import {
  createMarkdownParser,
  type MarkdownDocument,
  type MarkdownParser,
} from './markdown/document';
import type { References } from './markdown/parser';
import { paginateTables } from './markdown/table-pages';
import { filesOf } from './steps';

type RowContent = { key: string } & (
  | { type: 'request' | 'ending' | 'unreadable'; message: Message }
  | { type: 'shortening'; shortening: Shortening }
  /** The summary line that folds the `step` rows after it. */
  | { type: 'timeline'; steps: Step[]; live: boolean }
  | { type: 'step'; step: Step; timelineKey: string; isFirst: boolean; isLast: boolean }
  /** These stay visible while their timeline is folded. */
  | { type: 'files' | 'approval'; step: Step }
  | { type: 'text'; blocks: Block[]; references: References; live: boolean; continued: boolean }
  | { type: 'waiting' }
);

/**
 * One item of the thread list. A reply has many rows, so the list renders only its visible part,
 * and anchors the scroll position to a row while the rows above it change height.
 */
export type Row = RowContent & { messageId: string };

function createTimelineRows(key: string, steps: Step[], isStreamingSegment: boolean): RowContent[] {
  const live = isStreamingSegment || steps.some(({ status }) => status === 'running');
  const startedSteps = steps.filter((step) => !step.awaitingApproval);
  const stepsWithFiles = steps.filter((step) => filesOf(step).length > 0);
  const awaitingSteps = steps.filter((step) => step.awaitingApproval);
  const createRow = <Type extends Row['type']>(type: Type, step: Step) => ({
    type,
    step,
    key: `${key}/${type}/${step.id}`,
  });
  return [
    { type: 'timeline', key, steps, live },
    ...startedSteps.map((step) => ({
      ...createRow('step', step),
      timelineKey: key,
      isFirst: step === startedSteps[0],
      isLast: step === startedSteps.at(-1),
    })),
    ...stepsWithFiles.map((step) => createRow('files', step)),
    ...awaitingSteps.map((step) => createRow('approval', step)),
  ];
}

function createTextRows(
  key: string,
  { runs, references }: MarkdownDocument,
  live: boolean,
): RowContent[] {
  const pagedRuns = runs.flatMap(paginateTables);
  return pagedRuns.map((blocks, index) => ({
    type: 'text',
    key: `${key}/${index}`,
    blocks,
    references,
    live: live && index === pagedRuns.length - 1,
    continued: index > 0,
  }));
}

/** Creates the rows of `message`. `parsers` holds one markdown parser for each text segment. */
function createMessageRows(
  message: Message,
  parsers: Record<string, MarkdownParser>,
): RowContent[] {
  const { id, role, shortening, status } = message;
  if (role === 'user') return [{ type: 'request', key: id, message }];

  const streaming = status === 'streaming';
  const segments = segmentsOf(message);
  const rows = segments.flatMap((segment) => {
    const key = `${id}/${segment.key}`;
    const live = streaming && segment === segments.at(-1);
    if (segment.type === 'steps') return createTimelineRows(key, segment.steps, live);
    const parseMarkdown = (parsers[key] ??= createMarkdownParser());
    return createTextRows(key, parseMarkdown(segment.text, live), live);
  });
  if (!streaming) rows.push({ type: 'ending', key: `${id}/ending`, message });
  else if (rows.length === 0) rows.push({ type: 'waiting', key: `${id}/waiting` });
  if (shortening) rows.unshift({ type: 'shortening', key: `${id}/shortening`, shortening });
  return rows;
}

/** Compares two steps without their streamed content, which a timeline's header does not show. */
function hasSameSummary(a: Step, b: Step | undefined): boolean {
  const withoutContent = { output: null, thread: undefined };
  return shallow({ ...a, ...withoutContent }, b && { ...b, ...withoutContent });
}

function isSameRow(a: Row, b: Row): boolean {
  if (a.type !== 'timeline' || b.type !== 'timeline') return shallow(a, b);
  return (
    a.key === b.key &&
    a.live === b.live &&
    a.steps.length === b.steps.length &&
    a.steps.every((step, index) => hasSameSummary(step, b.steps[index]))
  );
}

type MessageRowBuilder = (message: Message) => Row[];

/** Creates a row builder for one changing message. Unchanged rows keep their identity. */
export function createMessageRowBuilder(): MessageRowBuilder {
  const parsers: Record<string, MarkdownParser> = {};
  let previousMessage: Message | undefined;
  let rows: Row[] = [];

  function createRowsOrFallback(message: Message): RowContent[] {
    try {
      return createMessageRows(message, parsers);
    } catch {
      // Rows are built for the whole list, outside the error boundary of any one row.
      return [{ type: 'unreadable', key: message.id, message }];
    }
  }

  return (message) => {
    if (message === previousMessage) return rows;
    previousMessage = message;
    rows = createRowsOrFallback(message).map((content, index) => {
      const row = { ...content, messageId: message.id };
      const previousRow = rows[index];
      return previousRow && isSameRow(previousRow, row) ? previousRow : row;
    });
    return rows;
  };
}

export function createThreadRowBuilder(): (messages: Message[]) => Row[] {
  let builders = new Map<string, MessageRowBuilder>();
  return (messages) => {
    const previousBuilders = builders;
    builders = new Map();
    return messages.flatMap((message) => {
      const buildRows = previousBuilders.get(message.id) ?? createMessageRowBuilder();
      builders.set(message.id, buildRows);
      return buildRows(message);
    });
  };
}
