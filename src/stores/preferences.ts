import { modelRefSchema } from '@consort/engine/transcript';
import { z } from 'zod/v4';

import type { Feature } from '@/services/lifecycle';
import { defineDocument } from '@/services/storage';

/** The provider's own default when null. */
export const effortSchema = z.enum(['low', 'medium', 'high']).nullable();

const MAX_INSTRUCTIONS_LENGTH = 100_000;

/** The form rule for a chat's instructions and for their default. */
export const instructionsField = z.string().trim().max(MAX_INSTRUCTIONS_LENGTH);

const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  language: z.enum(['system', 'en', 'es', 'zh']),
  stepsExpanded: z.boolean(),
  defaultModel: modelRefSchema.nullable(),
  defaultInstructions: z.string(),
  defaultEffort: effortSchema,
});

export type Preferences = z.infer<typeof preferencesSchema>;

const preferences = defineDocument({
  name: 'preferences',
  schema: preferencesSchema,
  initial: {
    theme: 'system',
    language: 'system',
    stepsExpanded: false,
    defaultModel: null,
    defaultInstructions: '',
    defaultEffort: null,
  },
});

export const { use: usePreferences, get: getPreferences, set: setPreferences } = preferences;

export const preferencesFeature: Feature = { records: [preferences] };
