import { useTranslation } from 'react-i18next';

import { Status } from '@/ui';

import type { StepTarget } from '../../model/step-targets';

/** Marks a tool or agent that has not declared itself read-only. */
export function SideEffectMark({ target }: { target: StepTarget }) {
  const { t } = useTranslation('jobs');
  return target.readOnly ? null : <Status tone="warning" label={t('steps.changesThings')} />;
}
