import { presetOf, type ScheduleRule } from '@consort/engine/jobs';

import { formatDate, i18n } from '@/i18n';

import { getDeviceTimeZone } from './time-zone';

const t = i18n.getFixedT(null, 'jobs', 'schedule');

/** In cron's numbering, where Sunday is 0. */
export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

/** A local time in the week that starts on Sunday 2023-01-01, in which no clock changed. */
const getSampleTime = ({ weekday = 0, hour = 0, minute = 0 }): number =>
  new Date(2023, 0, 1 + weekday, hour, minute).getTime();

export const formatWeekday = (weekday: number): string =>
  formatDate(getSampleTime({ weekday }), 'weekday');

export const formatHour = (hour: number): string => formatDate(getSampleTime({ hour }), 'hour');

export const formatMinute = (minute: number): string => `:${String(minute).padStart(2, '0')}`;

function describeCron(cron: string): string {
  const preset = presetOf(cron);
  if (preset.kind === 'cron') return t('summary.cron', { cron });
  if (preset.kind === 'hourly') return t('summary.hourly', { minute: formatMinute(preset.minute) });
  const time = formatDate(getSampleTime(preset), 'time');
  if (preset.kind === 'daily') return t('summary.daily', { time });
  const days = WEEKDAYS_FROM_MONDAY.filter((day) => preset.days.includes(day)).map(formatWeekday);
  return t('summary.weekdays', { days: days.join(', '), time });
}

/** Names the time zone only when it is not the device's. */
export function describeSchedule({ cron, timeZone }: ScheduleRule): string {
  const summary = describeCron(cron);
  return timeZone === getDeviceTimeZone() ? summary : `${summary} (${timeZone})`;
}
