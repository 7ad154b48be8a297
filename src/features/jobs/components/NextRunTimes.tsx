import { nextRunTimes, validateSchedule, type ScheduleRule } from '@consort/engine/jobs';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '@/i18n';
import { space, Text } from '@/ui';

const TIME_COUNT = 3;
const REFRESH_INTERVAL_MS = 20_000;

/** The next times of a rule in the device's time zone, or why the rule has none. */
export function NextRunTimes({ cron, timeZone }: ScheduleRule) {
  const { t } = useTranslation('jobs');
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const times = useMemo(() => {
    const rule = { cron, timeZone };
    return validateSchedule(rule, now) ? [] : nextRunTimes(rule, now, TIME_COUNT);
  }, [cron, timeZone, now]);

  return (
    <View role="group" aria-label={t('schedule.next')} style={styles.container}>
      <Text variant="detail" tone="muted">
        {t(times.length > 0 ? 'schedule.next' : 'schedule.noNext')}
      </Text>
      {times.map((time) => (
        <Text key={time} variant="label">
          {formatDate(time, 'weekdayDateTime')}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 2, paddingHorizontal: space.lg, paddingVertical: space.md },
});
