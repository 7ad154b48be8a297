import { CronDate } from 'croner';

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

/** A date whose UTC fields read as the zone's wall clock, so that every day has 24 hours. */
function wallClock(at: number, timeZone: string, daysLater = 0): Date {
  const { year, month, day, hour, minute } = new CronDate(new Date(at), timeZone);
  return new Date(Date.UTC(year, month, day + daysLater, hour, minute));
}

export function isTimeZone(timeZone: string): boolean {
  try {
    wallClock(0, timeZone);
    return timeZone !== '';
  } catch {
    return false;
  }
}

/** Such as `2027-01-07`. */
export function localDate(at: number, timeZone: string, daysLater = 0): string {
  return wallClock(at, timeZone, daysLater).toISOString().slice(0, 10);
}

/** Such as `Thursday 2027-01-07 08:00`. */
export function localMoment(at: number, timeZone: string): string {
  const clock = wallClock(at, timeZone);
  return `${WEEKDAYS[clock.getUTCDay()]} ${clock.toISOString().slice(0, 16).replace('T', ' ')}`;
}
