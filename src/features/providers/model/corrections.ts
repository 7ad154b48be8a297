import { priceSchema } from '@consort/engine/providers';
import type { ModelRef } from '@consort/engine/transcript';
import { z } from 'zod/v4';

import { defineCollection, saved } from '@/services/storage';

/** Null leaves what the provider says. */
const correctionSchema = z.object({
  contextTokens: z.number().positive().nullable(),
  supportsTools: z.boolean().nullable(),
  price: priceSchema.nullable(),
});

export type Correction = z.infer<typeof correctionSchema>;

/** What the user knows of a model better than its provider's list does. */
export const corrections = defineCollection({
  name: 'modelCorrections',
  schema: correctionSchema.extend({ id: z.string(), updatedAt: z.number() }),
});

export const modelKeyOf = ({ provider, modelId }: ModelRef): string => `${provider}/${modelId}`;

export function correctModel(model: ModelRef, correction: Correction): Promise<void> {
  corrections.put({ ...correction, id: modelKeyOf(model), updatedAt: Date.now() });
  return saved();
}
