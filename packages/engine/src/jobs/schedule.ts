import { Cron, CronPattern } from 'croner';

import { isTimeZone } from './clock';
import type { ScheduleRule } from './definition';

export type ScheduleProblem =
  { field: 'cron'; code: 'malformed' | 'never' } | { field: 'timeZone'; code: 'unknown' };

/**
 * Five fields, with `0/15` read as people mean it. A rule that names its hours runs once for each
 * of them on the days when clocks change; one that runs every hour keeps its rhythm.
 */
const DIALECT = { mode: '5-part', sloppyRanges: true, fixedTimeRule: 'no-wildcard' } as const;

/** The first `count` times of a valid rule that are later than `after`. */
export function nextRunTimes(rule: ScheduleRule, after: number, count: number): number[] {
  return new Cron(rule.cron.trim(), { ...DIALECT, timezone: rule.timeZone })
    .nextRuns(count, new Date(after))
    .map((date) => date.getTime());
}

export function validateSchedule(rule: ScheduleRule, now: number): ScheduleProblem | undefined {
  if (!isTimeZone(rule.timeZone)) return { field: 'timeZone', code: 'unknown' };
  try {
    // Parsed on its own first, because a Cron would also take a date for a rule.
    new CronPattern(rule.cron.trim(), rule.timeZone, DIALECT);
    return nextRunTimes(rule, now, 1).length > 0 ? undefined : { field: 'cron', code: 'never' };
  } catch {
    return { field: 'cron', code: 'malformed' };
  }
}

/**
 * What a schedule does once its time has come. All the times missed in a downtime make one run,
 * and a time that finds the job still running is left out.
 */
export function whenDue(
  rule: ScheduleRule,
  { now, stillRunning }: { now: number; stillRunning: boolean },
): { starts: boolean; nextRunAt: number | null } {
  return { starts: !stillRunning, nextRunAt: nextRunTimes(rule, now, 1)[0] ?? null };
}
