import { costOf, type Price } from '@consort/engine/providers';
import type { ModelRef } from '@consort/engine/transcript';

import { modelKeyOf } from '@/features/providers';

import { toLocalDate, type UsageEntry } from './usage-entry';

export interface UsageTotals {
  input: number;
  output: number;
  cachedInput: number;
  /** Undefined if no entry has a reported cost or a known price. */
  costUsd?: number;
  /** True if `costUsd` omits entries that have neither. */
  hasUnpricedUsage: boolean;
}

export interface DayTotals extends UsageTotals {
  timestamp: number;
}

export interface ModelTotals extends UsageTotals {
  model: ModelRef;
}

interface ReportOptions {
  dayCount: number;
  now: number;
  getPrice: (model: ModelRef) => Price | undefined;
}

export const countTokens = ({ input, output }: UsageTotals): number => input + output;

function sumEntries(entries: UsageEntry[], getPrice: ReportOptions['getPrice']): UsageTotals {
  const totals: UsageTotals = { input: 0, output: 0, cachedInput: 0, hasUnpricedUsage: false };
  for (const { model, usage } of entries) {
    totals.input += usage.input;
    totals.output += usage.output;
    totals.cachedInput += usage.cachedInput;
    const costUsd = costOf(usage, getPrice(model));
    if (costUsd === undefined) totals.hasUnpricedUsage = true;
    else totals.costUsd = (totals.costUsd ?? 0) + costUsd;
  }
  return totals;
}

/** Returns local noon of each of the last `dayCount` days, oldest first. */
function listDayTimestamps(dayCount: number, now: number): number[] {
  const today = new Date(now);
  const startDay = today.getDate() - dayCount + 1;
  return Array.from({ length: dayCount }, (_, index) =>
    new Date(today.getFullYear(), today.getMonth(), startDay + index, 12).getTime(),
  );
}

/** Totals the last `dayCount` days of `entries`: overall, by day (oldest first) and by model. */
export function createUsageReport(
  entries: UsageEntry[],
  { dayCount, now, getPrice }: ReportOptions,
) {
  const dayTimestamps = listDayTimestamps(dayCount, now);
  const dates = new Set(dayTimestamps.map(toLocalDate));
  const periodEntries = entries.filter(({ date }) => dates.has(date));

  const days = dayTimestamps.map((timestamp): DayTotals => {
    const date = toLocalDate(timestamp);
    const dayEntries = periodEntries.filter((entry) => entry.date === date);
    return { timestamp, ...sumEntries(dayEntries, getPrice) };
  });

  const modelsByKey = new Map(periodEntries.map(({ model }) => [modelKeyOf(model), model]));
  const models = [...modelsByKey].map(([key, model]): ModelTotals => {
    const modelEntries = periodEntries.filter((entry) => modelKeyOf(entry.model) === key);
    return { model, ...sumEntries(modelEntries, getPrice) };
  });
  models.sort((a, b) => countTokens(b) - countTokens(a));

  return { totals: sumEntries(periodEntries, getPrice), days, models };
}
