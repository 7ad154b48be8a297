import { jobDefinitionSchema, jobInputSchema, scheduleRuleSchema } from '@consort/engine/jobs';
import { z } from 'zod/v4';

import { defineCollection } from '@/services/storage';

/** Each step's `targetId` is scoped: it starts with its server's id. */
const jobSchema = jobDefinitionSchema.extend({
  id: z.string().min(1),
  folderId: z.string().nullable(),
  inputs: z.array(jobInputSchema),
  noteIds: z.array(z.string()),
  target: z.enum(['device', 'server']),
  /** Null when `target` is `device`. */
  serverId: z.string().nullable(),
  /** A paused schedule is kept on the phone and deleted from the server. */
  schedule: scheduleRuleSchema.extend({ paused: z.boolean() }).nullable(),
  /** The `startedAt` of the latest run that succeeded. It outlives that run's record. */
  lastSuccessAt: z.number().nullable(),
  createdAt: z.number(),
  updatedAt: z.number(),
});

export type Job = z.infer<typeof jobSchema>;
export type JobSchedule = NonNullable<Job['schedule']>;

export const jobs = defineCollection({ name: 'jobs', schema: jobSchema, perKey: 16 });

export function updateJob(jobId: string, patch: Partial<Job>): void {
  jobs.update(jobId, { ...patch, updatedAt: Date.now() });
}

export function setSchedulePaused(jobId: string, paused: boolean): void {
  const schedule = jobs.get(jobId)?.schedule;
  if (schedule) updateJob(jobId, { schedule: { ...schedule, paused } });
}
