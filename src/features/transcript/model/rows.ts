import { segmentsOf, type Message, type Shortening, type Step } from '@consort/engine/transcript';
import { shallow } from 'zustand/shallow';

import type { Block } from './markdown/blocks';
import { createMarkdownParser, type MarkdownParser } from './markdown/document';
import type { References } from './markdown/parser';

/**
 * A reply is many rows of the thread. So the list draws only the part of a long reply that is in
 * view, and holds the reader's paragraph still while steps above it grow or fold.
 */
export type Row = { key: string; messageId: string } & RowContent;

type RowContent =
  | { type: 'request' | 'ending' | 'unreadable'; message: Message }
  | { type: 'shortening'; shortening: Shortening }
  | { type: 'steps'; steps: Step[]; live: boolean }
  | { type: 'text'; blocks: Block[]; references: References; live: boolean; continued: boolean }
  | { type: 'waiting' };

function contentsOf(
  message: Message,
  readerOf: (key: string) => MarkdownParser,
): [key: string, content: RowContent][] {
  if (message.role === 'user') return [['request', { type: 'request', message }]];

  const { shortening, status } = message;
  const streaming = status === 'streaming';
  const contents: [string, RowContent][] = shortening
    ? [['shortening', { type: 'shortening', shortening }]]
    : [];
  const segments = segmentsOf(message);
  for (const segment of segments) {
    const live = streaming && segment === segments.at(-1);
    if (segment.type === 'steps') {
      const { key, steps } = segment;
      contents.push([
        key,
        { type: 'steps', steps, live: live || steps.some((step) => step.status === 'running') },
      ]);
      continue;
    }
    const { runs, references } = readerOf(segment.key)(segment.text, live);
    runs.forEach((blocks, index) =>
      contents.push([
        `${segment.key}/${index}`,
        {
          type: 'text',
          blocks,
          references,
          live: live && index === runs.length - 1,
          continued: index > 0,
        },
      ]),
    );
  }
  if (!streaming) contents.push(['ending', { type: 'ending', message }]);
  else if (segments.length === 0) contents.push(['waiting', { type: 'waiting' }]);
  return contents;
}

function isSame(a: Row, b: Row): boolean {
  return a.type === 'steps' && b.type === 'steps'
    ? a.live === b.live && shallow(a.steps, b.steps)
    : shallow(a, b);
}

export type MessageReader = (message: Message) => Row[];

/** Reads one message again and again as it grows. A row that stays the same keeps its identity. */
export function createMessageReader(): MessageReader {
  const readers: Record<string, MarkdownParser> = {};
  let last: Message | undefined;
  let rows: Row[] = [];

  function read(message: Message): [string, RowContent][] {
    try {
      return contentsOf(message, (key) => (readers[key] ??= createMarkdownParser()));
    } catch {
      // This runs for the whole list at once, outside any one row's error boundary.
      return [['unreadable', { type: 'unreadable', message }]];
    }
  }

  return (message) => {
    if (message === last) return rows;
    last = message;
    rows = read(message).map(([key, content], index) => {
      const row = { ...content, key: `${message.id}/${key}`, messageId: message.id };
      const before = rows[index];
      return before?.key === row.key && isSame(before, row) ? before : row;
    });
    return rows;
  };
}

export function createThreadReader(): (messages: Message[]) => Row[] {
  let readers = new Map<string, MessageReader>();
  return (messages) => {
    const before = readers;
    readers = new Map();
    return messages.flatMap((message) => {
      const read = before.get(message.id) ?? createMessageReader();
      readers.set(message.id, read);
      return read(message);
    });
  };
}
