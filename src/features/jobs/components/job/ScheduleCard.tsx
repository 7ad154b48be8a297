import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';

import { Card, SwitchRow } from '@/ui';

import { setSchedulePaused, type JobSchedule } from '../../model/job';
import { describeSchedule } from '../../model/schedule-text';
import { NextRunTimes } from '../NextRunTimes';

export function ScheduleCard({ jobId, schedule }: { jobId: string; schedule: JobSchedule }) {
  const { t } = useTranslation('jobs');
  return (
    <Card>
      <SwitchRow
        icon={CalendarClock}
        title={describeSchedule(schedule)}
        detail={schedule.paused ? t('schedule.paused') : undefined}
        checked={!schedule.paused}
        onChange={(isOn) => setSchedulePaused(jobId, !isOn)}
      />
      {!schedule.paused && <NextRunTimes {...schedule} />}
    </Card>
  );
}
