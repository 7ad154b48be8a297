import { describe, expect, test } from 'vitest';

import { getAnnouncement } from '@/features/transcript/model/announcements';
import { createThreadRowBuilder } from '@/features/transcript/model/rows';
import { getArguments, resultsOf, workingTime } from '@/features/transcript/model/steps';

import {
  createReply,
  createRequest,
  createStep,
  createTextOutput,
} from '../../e2e/support/sample-transcripts';

const AWAITING_STEP = createStep({ name: 'send_mail', status: 'running', awaitingApproval: true });

describe('rows', () => {
  test('field case 18: a new token replaces only the last row of the live message', () => {
    const buildRows = createThreadRowBuilder();
    const history = [createRequest('Hi'), createReply('Hello'), createRequest('Count')];
    const reply = createReply('Paragraph\n\n'.repeat(40) + 'Last', {
      status: 'streaming',
      steps: [createStep({})],
    });
    const previousRows = buildRows([...history, reply]);
    const rows = buildRows([...history, { ...reply, content: `${reply.content} token` }]);
    expect(rows.filter((row) => !previousRows.includes(row))).toEqual([rows.at(-1)]);
  });

  test("a step's new output keeps the identity of its timeline's header row", () => {
    const buildRows = createThreadRowBuilder();
    const step = createStep({ type: 'reasoning', status: 'running' });
    const reply = createReply('', { status: 'streaming', steps: [step] });
    const [expectedHeader] = buildRows([reply]);
    const [header] = buildRows([
      { ...reply, steps: [{ ...step, output: createTextOutput('Hm') }] },
    ]);
    expect(header).toBe(expectedHeader);
  });

  test('a long table is split into pages of 100 rows between its neighbours', () => {
    const reply = createReply(`Before\n\n|a|\n|-|\n${'|1|\n'.repeat(250)}\nAfter`);
    const textRows = createThreadRowBuilder()([reply]).filter((row) => row.type === 'text');
    const outline = textRows.map(({ blocks }) =>
      blocks.map((block) => (block.type === 'table' ? block.rowGroups.flat().length : block.type)),
    );
    expect(outline).toEqual([['paragraph', 100], [100], [50], ['paragraph']]);
  });

  test('a call that awaits approval comes after the running steps', () => {
    const reply = createReply('', {
      status: 'streaming',
      steps: [AWAITING_STEP, createStep({ status: 'running' })],
    });
    expect(createThreadRowBuilder()([reply]).map(({ type }) => type)).toEqual([
      'timeline',
      'step',
      'approval',
    ]);
  });

  test('a reply with no visible text yet keeps its waiting row', () => {
    expect(createThreadRowBuilder()([createReply('##', { status: 'streaming' })])).toMatchObject([
      { type: 'waiting' },
    ]);
  });
});

describe('step details', () => {
  test('arguments reveal invisible and reordering characters', () => {
    const step = createStep({ input: { path: 'a\u202Etxt.exe\u{E0041}' } });
    expect(getArguments(step.input)).toMatchObject([{ text: 'a\\u{202e}txt.exe\\u{e0041}' }]);
  });

  test('a JSON result is not reformatted when that would round a number', () => {
    const text = '{"id":12345678901234567890}';
    expect(resultsOf(createStep({ output: createTextOutput(text) }))).toMatchObject([{ text }]);
  });

  test('working time counts parallel steps once and leaves out pauses', () => {
    const intervals = [
      [0, 3000],
      [1000, 4000],
      [60_000, 61_000],
    ];
    const steps = intervals.map(([startedAt, endedAt]) => createStep({ startedAt, endedAt }));
    expect(workingTime(steps, 100_000)).toBe(5000);
  });
});

describe('screen reader announcements', () => {
  const streaming = createReply('It is **sunny**.', { status: 'streaming' });

  test('a finished reply is announced without its markup', () => {
    expect(getAnnouncement(streaming, { ...streaming, status: 'done' })).toBe(
      'Reply finished. It is sunny.',
    );
  });

  test('a stopped reply is announced as stopped', () => {
    expect(
      getAnnouncement(streaming, { ...streaming, status: 'cancelled', endReason: 'stopped' }),
    ).toBe('Stopped');
  });

  test('an approval request is announced once', () => {
    const awaiting = { ...streaming, steps: [AWAITING_STEP] };
    expect(getAnnouncement(streaming, awaiting)).toBe('Allow send_mail?');
    expect(getAnnouncement(awaiting, { ...awaiting })).toBeUndefined();
  });

  test('a new token is not announced', () => {
    expect(getAnnouncement(streaming, { ...streaming, content: 'More' })).toBeUndefined();
  });
});
