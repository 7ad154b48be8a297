import { i18n } from './language';

const DATE_FORMS = {
  time: { timeStyle: 'short' },
  day: { month: 'short', day: 'numeric' },
  date: { dateStyle: 'medium' },
  dateTime: { dateStyle: 'medium', timeStyle: 'short' },
  weekday: { weekday: 'short' },
  hour: { hour: 'numeric' },
  weekdayDateTime: {
    weekday: 'short',
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const NUMBER_FORMS = {
  plain: { maximumFractionDigits: 1 },
  dollars: { style: 'currency', currency: 'USD', maximumFractionDigits: 4 },
  percent: { style: 'percent' },
} satisfies Record<string, Intl.NumberFormatOptions>;

/** Making a formatter costs far more than using one. */
const formatters = new Map<string, { format(value: number): string }>();

function formatWith(
  form: string,
  value: number,
  make: () => { format(value: number): string },
): string {
  const key = `${i18n.language} ${form}`;
  const formatter = formatters.get(key) ?? make();
  formatters.set(key, formatter);
  return formatter.format(value);
}

export function formatDate(time: number, form: keyof typeof DATE_FORMS): string {
  // A formatter keeps the time zone that it was made in, and phones travel.
  const key = `${form} ${new Date().getTimezoneOffset()}`;
  return formatWith(key, time, () => new Intl.DateTimeFormat(i18n.language, DATE_FORMS[form]));
}

/** As short as it can be and still be clear: the time today, the day this year, or else the date. */
export function formatRecent(time: number, now = Date.now()): string {
  const [then, today] = [new Date(time), new Date(now)];
  if (then.toDateString() === today.toDateString()) return formatDate(time, 'time');
  return formatDate(time, then.getFullYear() === today.getFullYear() ? 'day' : 'date');
}

export function formatNumber(value: number, form: keyof typeof NUMBER_FORMS = 'plain'): string {
  return formatWith(form, value, () => new Intl.NumberFormat(i18n.language, NUMBER_FORMS[form]));
}

export function formatDuration(ms: number): string {
  const seconds = Math.max(1, Math.round(ms / 1000));
  const minutes = Math.floor(seconds / 60);
  if (minutes === 0) return i18n.t('duration.seconds', { seconds });
  if (minutes < 60) return i18n.t('duration.minutes', { minutes, seconds: seconds % 60 });
  return i18n.t('duration.hours', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
}

const BYTE_UNITS = ['B', 'KB', 'MB', 'GB'];

export function formatBytes(bytes: number): string {
  const power = Math.min(BYTE_UNITS.length - 1, Math.floor(Math.log2(Math.max(1, bytes)) / 10));
  return `${formatNumber(bytes / 1024 ** power)} ${BYTE_UNITS[power]}`;
}
