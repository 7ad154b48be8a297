import {
  cronOf,
  nextRunTimes,
  presetOf,
  validateSchedule,
  whenDue,
  type SchedulePreset,
} from '@consort/engine/jobs';
import { describe, expect, it } from 'vitest';

import { VALUES } from './samples';

const { now, timeZone } = VALUES;

/** Month, day and time in UTC. */
const next = (cron: string, after: string, zone = timeZone) =>
  nextRunTimes({ cron, timeZone: zone }, Date.parse(`2027-${after}:00Z`), 3).map((at) =>
    new Date(at).toISOString().slice(5, 16),
  );

describe('presets', () => {
  it.each<[string, SchedulePreset]>([
    ['15 * * * *', { kind: 'hourly', minute: 15 }],
    ['0 7 * * *', { kind: 'daily', hour: 7, minute: 0 }],
    ['30 18 * * 0,3', { kind: 'weekdays', days: [0, 3], hour: 18, minute: 30 }],
    ['0 7 1 * *', { kind: 'cron', cron: '0 7 1 * *' }],
    ['0 * * * 1', { kind: 'cron', cron: '0 * * * 1' }],
  ])('go to and from %s', (cron, preset) => {
    expect(cronOf(preset)).toBe(cron);
    expect(presetOf(cron)).toEqual(preset);
  });

  it('never turn no chosen weekday into every day', () => {
    const cron = cronOf({ kind: 'weekdays', days: [], hour: 7, minute: 0 });
    expect(validateSchedule({ cron, timeZone }, now)?.code).toBe('malformed');
  });
});

describe('rules', () => {
  it.each([
    ' 0  7 * * mon-fri\n',
    '0\t7 * * 7',
    '@daily',
    '0/15 * * * *',
    '00 07 L * *',
    '0 0 29 2 *',
  ])('accept %j', (cron) => {
    expect(validateSchedule({ cron, timeZone }, now)).toBeUndefined();
  });

  it.each([
    '',
    'daily',
    '61 * * * *',
    '* * * *',
    '* * * * * *',
    '*/0 * * * *',
    '@reboot',
    '2030-01-01T08:00',
  ])('refuse %j', (cron) => {
    expect(validateSchedule({ cron, timeZone }, now)).toEqual({ field: 'cron', code: 'malformed' });
  });

  it('refuse a day that never comes, and an unknown time zone', () => {
    expect(validateSchedule({ cron: '0 0 31 2 *', timeZone }, now)?.code).toBe('never');
    for (const zone of ['Mars/Olympus', ''])
      expect(validateSchedule({ cron: '@daily', timeZone: zone }, now)?.field).toBe('timeZone');
  });
});

describe('when clocks go forward', () => {
  it('a daily time stays the same on the wall', () => {
    expect(next('0 7 * * *', '03-26T12:00')).toEqual(['03-27T06:00', '03-28T05:00', '03-29T05:00']);
  });

  it('a time that does not exist runs as the gap ends', () => {
    expect(next('30 2 * * *', '03-26T12:00')).toEqual([
      '03-27T01:30',
      '03-28T01:00',
      '03-29T00:30',
    ]);
    expect(next('30 2,14 * * *', '03-14T00:00', 'America/New_York')).toEqual([
      '03-14T07:00',
      '03-14T18:30',
      '03-15T06:30',
    ]);
  });
});

describe('when clocks go back', () => {
  it('a time that comes twice runs once', () => {
    expect(next('30 2 * * *', '10-29T12:00')).toEqual([
      '10-30T00:30',
      '10-31T00:30',
      '11-01T01:30',
    ]);
    expect(next('30 2,14 * * *', '10-31T00:30')[0]).toBe('10-31T13:30');
    expect(next('30 2 * * *', '10-31T01:10')[0]).toBe('11-01T01:30');
  });

  it('an hourly rule runs in every real hour', () => {
    expect(next('30 * * * *', '10-31T00:00')).toEqual([
      '10-31T00:30',
      '10-31T01:30',
      '10-31T02:30',
    ]);
  });
});

it('goes on from the present after downtime, and leaves out a time that would overlap', () => {
  const rule = { cron: '0 * * * *', timeZone };
  const nextRunAt = now + 3_600_000;
  expect(whenDue(rule, { now, stillRunning: false })).toEqual({ starts: true, nextRunAt });
  expect(whenDue(rule, { now, stillRunning: true })).toEqual({ starts: false, nextRunAt });
});
