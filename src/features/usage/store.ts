import { addUsage, subtractUsage, type Message } from '@consort/engine/transcript';

import { newId } from '@/services/ids';
import type { Feature } from '@/services/lifecycle';
import { defineCollection } from '@/services/storage';

import { toLocalDate, usageEntrySchema } from './model/usage-entry';

/** Ids are random, so restoring another phone's backup adds its entries to this phone's. */
export const usageEntries = defineCollection({ name: 'usage', schema: usageEntrySchema });

/** Adds the tokens that `message` has used since `previousMessage` was saved. */
function recordUsage(message: Message, previousMessage: Message | undefined): void {
  const { model } = message;
  const usage = subtractUsage(message.usage, previousMessage?.usage);
  if (!model || !usage || usage.input + usage.output === 0) return;

  const date = toLocalDate(message.endedAt ?? Date.now());
  // Tokens without a reported cost get their own entry, so that a price can be applied to them.
  const entry = usageEntries
    .all()
    .find(
      (candidate) =>
        candidate.date === date &&
        candidate.model.provider === model.provider &&
        candidate.model.modelId === model.modelId &&
        (candidate.usage.costUsd === undefined) === (usage.costUsd === undefined),
    );
  usageEntries.put({
    id: entry?.id ?? newId(),
    date,
    model,
    usage: addUsage(entry?.usage, usage) ?? usage,
    updatedAt: Date.now(),
  });
}

export const usageFeature: Feature = { records: [usageEntries], onMessageSaved: recordUsage };
