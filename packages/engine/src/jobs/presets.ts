export type SchedulePreset =
  | { kind: 'hourly'; minute: number }
  | { kind: 'daily'; hour: number; minute: number }
  /** Sunday is 0. */
  | { kind: 'weekdays'; days: number[]; hour: number; minute: number }
  | { kind: 'cron'; cron: string };

const PLAIN_RULE = /^([0-5]?\d) (\*|[01]?\d|2[0-3]) \* \* (\*|[0-6](?:,[0-6])*)$/;

const inOrder = (days: number[]) => [...new Set(days)].sort((a, b) => a - b);

/** Weekdays with no day chosen give a rule that `validateSchedule` refuses. */
export function cronOf(preset: SchedulePreset): string {
  if (preset.kind === 'cron') return preset.cron.trim();
  const hour = preset.kind === 'hourly' ? '*' : preset.hour;
  const days = preset.kind === 'weekdays' ? inOrder(preset.days).join(',') : '*';
  return [preset.minute, hour, '*', '*', days].join(' ');
}

export function presetOf(cron: string): SchedulePreset {
  const [, minutes, hours, days] = PLAIN_RULE.exec(cron.trim()) ?? [];
  const [hour, minute] = [Number(hours), Number(minutes)];
  if (days === '*')
    return hours === '*' ? { kind: 'hourly', minute } : { kind: 'daily', hour, minute };
  if (!days || hours === '*') return { kind: 'cron', cron };
  return { kind: 'weekdays', days: inOrder(days.split(',').map(Number)), hour, minute };
}
