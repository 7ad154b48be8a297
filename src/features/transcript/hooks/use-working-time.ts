import type { Step } from '@consort/engine/transcript';
import { useEffect, useState } from 'react';

import { formatDuration } from '@/i18n';

import { workingTime } from '../model/steps';

const TICK_MS = 1000;

/** How long the steps have taken, in words that keep up while any of them runs. */
export function useWorkingTime(steps: Step[]): string {
  const [now, setNow] = useState(Date.now);
  const running = steps.some(
    ({ status, awaitingApproval }) => status === 'running' && !awaitingApproval,
  );
  useEffect(() => {
    if (!running) return;
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, [running]);
  return formatDuration(workingTime(steps, now));
}
