import { cronOf } from '@consort/engine/jobs';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoiceRow, Section, Segmented, space, SwitchRow, TextField, typeScale } from '@/ui';

import { getErrorMessage, type FormError } from '../../model/editor/form-errors';
import type { JobFormValues, ScheduleValues } from '../../model/editor/job-form';
import { formatHour, formatMinute } from '../../model/schedule-text';
import { getDeviceTimeZone } from '../../model/time-zone';
import { NextRunTimes } from '../NextRunTimes';
import { WeekdayPicker } from './WeekdayPicker';

const KINDS = ['hourly', 'daily', 'weekdays', 'cron'] as const;
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);

export function ScheduleSection({ errors }: { errors: FormError[] }) {
  const { t } = useTranslation('jobs');
  const { value: schedule, onChange } = useController<JobFormValues, 'schedule'>({
    name: 'schedule',
  }).field;
  const { enabled, kind, hour, minute, days, timeZone } = schedule;
  const updateSchedule = (patch: Partial<ScheduleValues>) => onChange({ ...schedule, ...patch });

  const ruleError = getErrorMessage(errors, 'cron');
  const minutes = [...new Set([...MINUTES, minute])].sort((a, b) => a - b);
  const timeZones = [...new Set([timeZone, getDeviceTimeZone(), 'UTC'])];

  return (
    <Section
      title={t('schedule.title')}
      hint={t('schedule.hint')}
      error={getErrorMessage(errors, 'timeZone') ?? (kind === 'cron' ? undefined : ruleError)}
    >
      <SwitchRow
        icon={CalendarClock}
        title={t('schedule.enable')}
        checked={enabled}
        onChange={(isOn) => updateSchedule({ enabled: isOn })}
      />
      {enabled && (
        <View style={styles.rule}>
          <Segmented
            label={t('schedule.repeat')}
            options={KINDS.map((value) => ({ value, label: t(`schedule.kind.${value}`) }))}
            value={kind}
            // The cron field starts as the rule of the preset that it replaces.
            onChange={(nextKind) =>
              updateSchedule({
                kind: nextKind,
                ...(nextKind === 'cron' && { cron: schedule.cron || cronOf(schedule) }),
              })
            }
          />
          {kind === 'weekdays' && (
            <WeekdayPicker days={days} onChange={(value) => updateSchedule({ days: value })} />
          )}
          {kind === 'cron' && (
            <TextField
              verbatim
              label={t('schedule.cron')}
              hint={t('schedule.cronHint')}
              error={ruleError}
              value={schedule.cron}
              onChangeText={(cron) => updateSchedule({ cron })}
              style={styles.cron}
            />
          )}
        </View>
      )}
      {enabled && (kind === 'daily' || kind === 'weekdays') && (
        <ChoiceRow
          title={t('schedule.hour')}
          options={HOURS.map((value) => ({ value, label: formatHour(value) }))}
          value={hour}
          onChange={(value) => updateSchedule({ hour: value })}
        />
      )}
      {enabled && kind !== 'cron' && (
        <ChoiceRow
          title={t('schedule.minute')}
          options={minutes.map((value) => ({ value, label: formatMinute(value) }))}
          value={minute}
          onChange={(value) => updateSchedule({ minute: value })}
        />
      )}
      {enabled && (
        <ChoiceRow
          title={t('schedule.timeZone')}
          options={timeZones.map((value) => ({ value, label: value }))}
          value={timeZone}
          onChange={(value) => updateSchedule({ timeZone: value })}
        />
      )}
      {enabled && <NextRunTimes cron={cronOf(schedule)} timeZone={timeZone} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  rule: { gap: space.md, padding: space.lg },
  cron: { fontFamily: typeScale.code.fontFamily },
});
