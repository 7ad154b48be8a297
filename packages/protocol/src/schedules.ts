import { scheduleRuleSchema } from '@consort/engine/jobs';
import { z } from 'zod/v4';

import { taskRequestSchema } from './tasks';

export const scheduleRequestSchema = taskRequestSchema
  .omit({ jobId: true })
  .extend(scheduleRuleSchema.shape);

export const scheduleSchema = scheduleRuleSchema.extend({
  jobId: z.string(),
  name: z.string(),
  nextRunAt: z.number().nullable(),
  lastRunAt: z.number().nullable(),
});

export const scheduleListSchema = z.object({ schedules: z.array(scheduleSchema) });

export type ScheduleRequest = z.infer<typeof scheduleRequestSchema>;
export type Schedule = z.infer<typeof scheduleSchema>;
