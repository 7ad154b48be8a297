import { createMessage } from '@consort/engine/transcript';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { chatsFeature, createChat, forkChat } from '@/features/chats';
import { createUsageReport } from '@/features/usage/model/report';
import { toLocalDate } from '@/features/usage/model/usage-entry';
import { usageEntries, usageFeature } from '@/features/usage/store';
import { appendMessages, saveMessage } from '@/services/storage';

import { startApp } from '../support/app';

const MODEL = { provider: 'openai', modelId: 'first' };
const OTHER_MODEL = { provider: 'openai', modelId: 'second' };

const createUsage = (input, output, fields = {}) => ({
  input,
  output,
  cachedInput: 0,
  reasoning: 0,
  ...fields,
});

afterEach(() => vi.unstubAllEnvs());

describe('recording', () => {
  let chatId;
  beforeEach(async () => {
    await startApp([chatsFeature, usageFeature]);
    chatId = createChat().id;
  });

  async function appendReply(usage, fields = {}) {
    const reply = createMessage({
      id: crypto.randomUUID(),
      ownerId: chatId,
      role: 'assistant',
      status: 'done',
      createdAt: Date.now(),
      model: MODEL,
      usage,
      ...fields,
    });
    await appendMessages(chatId, [reply]);
    return reply;
  }

  test('replies of one model on one day share an entry', async () => {
    await appendReply(createUsage(10, 1));
    await appendReply(createUsage(20, 2));
    expect(usageEntries.all()).toMatchObject([{ usage: { input: 30, output: 3 } }]);
  });

  test('a reply that is saved repeatedly is counted once', async () => {
    const reply = await appendReply(createUsage(10, 1), { status: 'streaming' });
    await saveMessage({ ...reply, status: 'done', usage: createUsage(25, 4) });
    expect(usageEntries.all()).toMatchObject([{ usage: { input: 25, output: 4 } }]);
  });

  test('a fork adds no usage', async () => {
    const reply = await appendReply(createUsage(10, 1));
    await forkChat(chatId, reply.id);
    expect(usageEntries.all()).toMatchObject([{ usage: { input: 10, output: 1 } }]);
  });

  test('a reply is counted on the day that it ended', async () => {
    await appendReply(createUsage(10, 1), { endedAt: new Date(2026, 4, 3, 23, 59).getTime() });
    expect(usageEntries.all()).toMatchObject([{ date: '2026-05-03' }]);
  });

  test('tokens without a reported cost are not merged with those that have one', async () => {
    await appendReply(createUsage(10, 1, { costUsd: 0.5 }));
    await appendReply(createUsage(20, 2));
    expect(usageEntries.all().map(({ usage }) => usage.costUsd)).toEqual([0.5, undefined]);
  });
});

describe('createUsageReport', () => {
  const createEntry = (date, usage, model = MODEL) => ({
    id: date,
    date,
    model,
    usage,
    updatedAt: 0,
  });
  const createReport = (entries, options = {}) =>
    createUsageReport(entries, {
      dayCount: 7,
      now: new Date(2026, 2, 31, 0, 30).getTime(),
      getPrice: () => undefined,
      ...options,
    });

  test('excludes entries before the period', () => {
    const report = createReport([
      createEntry('2026-03-24', createUsage(100, 0)),
      createEntry('2026-03-25', createUsage(7, 0)),
    ]);
    expect(report.totals.input).toBe(7);
  });

  test('has no cost when no price is known', () => {
    expect(
      createReport([createEntry('2026-03-30', createUsage(10, 1))]).totals.costUsd,
    ).toBeUndefined();
  });

  test('applies a known price', () => {
    const entries = [createEntry('2026-03-30', createUsage(1_000_000, 500_000))];
    const { totals } = createReport(entries, { getPrice: () => ({ input: 2, output: 8 }) });
    expect(totals).toMatchObject({ costUsd: 6, hasUnpricedUsage: false });
  });

  test('flags a cost that omits unpriced models', () => {
    const { totals } = createReport([
      createEntry('2026-03-30', createUsage(10, 1, { costUsd: 0.25 })),
      createEntry('2026-03-30', createUsage(10, 1), OTHER_MODEL),
    ]);
    expect(totals).toMatchObject({ costUsd: 0.25, hasUnpricedUsage: true });
  });

  test('sorts models by token count, highest first', () => {
    const { models } = createReport([
      createEntry('2026-03-30', createUsage(10, 1)),
      createEntry('2026-03-29', createUsage(50, 1), OTHER_MODEL),
    ]);
    expect(models.map(({ model }) => model)).toEqual([OTHER_MODEL, MODEL]);
  });

  test('lists each local date once across a daylight saving change', () => {
    vi.stubEnv('TZ', 'Europe/Madrid');
    const { days } = createReport([], { dayCount: 4 });
    expect(days.map(({ timestamp }) => toLocalDate(timestamp))).toEqual([
      '2026-03-28',
      '2026-03-29',
      '2026-03-30',
      '2026-03-31',
    ]);
  });
});
