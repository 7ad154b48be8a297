import { Text } from '@/ui';

import type { Run } from '../model/runs/run';
import { describeDeviations } from '../model/runs/run-text';

/** The counts of failed and skipped steps, if there are any. */
export function RunDeviations({ run }: { run: Run }) {
  const text = describeDeviations(run);
  if (!text) return null;
  return (
    <Text variant="detail" tone={run.failedStepCount > 0 ? 'danger' : 'warning'}>
      {text}
    </Text>
  );
}
