import { useTranslation } from 'react-i18next';

import { Status } from '@/ui';

import { isActive, type Run } from '../model/runs/run';
import { getDisplayStatus } from '../model/runs/run-text';

const TONES = {
  queued: 'muted',
  running: 'muted',
  succeeded: 'success',
  failed: 'danger',
  interrupted: 'warning',
  cancelled: 'muted',
} as const;

export function RunStatus({ run, pill }: { run: Run; pill?: boolean }) {
  const { t } = useTranslation('jobs');
  const status = getDisplayStatus(run);
  return (
    <Status
      label={t(`run.status.${status}`)}
      tone={TONES[status]}
      busy={isActive(run)}
      pill={pill}
    />
  );
}
