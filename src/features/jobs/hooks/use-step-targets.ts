import { useMemo } from 'react';

import { useParticipants } from '@/features/servers';

import { listStepTargets, type StepTarget } from '../model/step-targets';

export function useStepTargets(): StepTarget[] {
  const participants = useParticipants();
  return useMemo(() => listStepTargets(participants), [participants]);
}
