import { jobDefinitionSchema, runStatusSchema } from '@consort/engine/jobs';
import { noteSnapshotSchema, transcriptEventSchema } from '@consort/engine/transcript';
import { z } from 'zod/v4';

/** The server fills the job's placeholders when the run starts. */
export const taskRequestSchema = z.object({
  job: jobDefinitionSchema,
  notes: z.array(noteSnapshotSchema.partial({ id: true })).optional(),
  inputs: z.record(z.string(), z.string()).optional(),
  /** For `{{today}}` and the date that the model is told. UTC when absent. */
  timeZone: z.string().optional(),
  /** For `{{last_success}}`. The run's own start when absent. */
  lastSuccessAt: z.int().min(0).max(Date.UTC(9999, 0)).optional(),
  /** The phone's id of the job, under which the run is listed. */
  jobId: z.string().optional(),
});

const taskSummarySchema = z.object({
  id: z.string(),
  jobId: z.string().nullable(),
  name: z.string(),
  trigger: z.enum(['manual', 'schedule']),
  status: runStatusSchema,
  startedAt: z.number(),
  endedAt: z.number().nullable(),
});

export const taskSchema = taskSummarySchema.extend({
  resultText: z.string().nullable(),
  error: z.string().nullable(),
  /** What ran, with placeholders filled in. Left out when `after` is above 0. */
  ran: z.object({ job: jobDefinitionSchema, notes: z.array(noteSnapshotSchema) }).optional(),
  /** Those after the asked `seq`, which counts from 1. Folded in order, they give the reply. */
  events: z.array(z.object({ seq: z.number().int(), event: transcriptEventSchema })),
});

/** Newest first. `next` is the `cursor` of the following page. */
export const taskListSchema = z.object({
  tasks: z.array(taskSummarySchema),
  next: z.string().nullable(),
});

export const taskFilterSchema = z.object({
  jobId: z.string().optional(),
  /** Only runs that started at or after this time. */
  since: z.coerce.number().int().nonnegative().optional(),
  cursor: z.string().optional(),
});

export type TaskRequest = z.infer<typeof taskRequestSchema>;
export type TaskSummary = z.infer<typeof taskSummarySchema>;
export type Task = z.infer<typeof taskSchema>;
export type TaskFilter = z.infer<typeof taskFilterSchema>;
