import { z } from 'zod/v4';

import { modelRefSchema } from '../transcript';

export const PRICED_TOKENS = 1_000_000;

/** US dollars for a million tokens. */
export const priceSchema = z.object({
  input: z.number().nonnegative(),
  output: z.number().nonnegative(),
  cachedInput: z.number().nonnegative().optional(),
  cacheWrite: z.number().nonnegative().optional(),
});

/** An absent field means that the provider did not say. */
export const modelInfoSchema = modelRefSchema.extend({
  displayName: z.string(),
  supportsTools: z.boolean(),
  takesImages: z.boolean().optional(),
  takesPdfs: z.boolean().optional(),
  /** How the model is asked to reason. */
  reasoning: z.enum(['none', 'effort', 'adaptive', 'budget']).optional(),
  contextTokens: z.number().optional(),
  maxOutputTokens: z.number().optional(),
  price: priceSchema.optional(),
  fetchedAt: z.number(),
});

export type Price = z.infer<typeof priceSchema>;
export type ModelInfo = z.infer<typeof modelInfoSchema>;
