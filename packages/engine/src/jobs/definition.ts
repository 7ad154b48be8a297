import { z } from 'zod/v4';

import { jsonObjectSchema } from '../core';
import { modelRefSchema } from '../transcript';

export const JOB_NAME_LIMIT = 80;
export const JOB_STEP_LIMIT = 100;

/** An agent step's `args` are `{ message }`. Strings in `args` may hold `{{placeholders}}`. */
const jobStepSchema = z.object({
  targetType: z.enum(['agent', 'tool']),
  targetId: z.string().min(1),
  args: jsonObjectSchema,
});

/** A named value that the prompt and arguments use as `{{name}}`. */
export const jobInputSchema = z.object({ name: z.string(), defaultValue: z.string().optional() });

/** What a job is wherever it runs. */
export const jobDefinitionSchema = modelRefSchema.extend({
  name: z.string(),
  prompt: z.string(),
  steps: z.array(jobStepSchema),
  inputs: z.array(jobInputSchema).optional(),
});

export const scheduleRuleSchema = z.object({ cron: z.string(), timeZone: z.string() });

export const runStatusSchema = z.enum(['queued', 'running', 'succeeded', 'failed', 'cancelled']);

export type JobStep = z.infer<typeof jobStepSchema>;
export type JobInput = z.infer<typeof jobInputSchema>;
export type JobDefinition = z.infer<typeof jobDefinitionSchema>;
export type ScheduleRule = z.infer<typeof scheduleRuleSchema>;
export type RunStatus = z.infer<typeof runStatusSchema>;
