import { costOf } from '@consort/engine/providers';
import type { Message } from '@consort/engine/transcript';

import { modelInfoOf } from '@/features/providers';

/** In US dollars. Undefined unless the provider reported a cost or the model has a known price. */
export function getMessageCost(
  { usage, model }: Message,
  getModelInfo = modelInfoOf,
): number | undefined {
  return usage && costOf(usage, model && getModelInfo(model).price);
}
