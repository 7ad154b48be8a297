import { faultSchema } from '@consort/engine/transcript';
import type { ScheduleRequest } from '@consort/protocol';
import { hashKey } from '@tanstack/react-query';
import { z } from 'zod/v4';

import { hasUnreadableServers, scopedId, serverOf } from '@/features/servers';
import { defineCollection } from '@/services/storage';

import { jobs, type Job } from '../job';
import { createTaskRequest } from './task-mapping';

/**
 * A schedule that a server has, or may have. The record is written before the first upload and
 * removed after the deletion is confirmed, so no schedule is forgotten after a crash or a timeout.
 */
const remoteScheduleSchema = z.object({
  /** The job's id, scoped to the server. */
  id: z.string(),
  serverId: z.string(),
  jobId: z.string(),
  /** The job's name, which outlives a deleted job. */
  name: z.string(),
  /** `serializeRequest` of the last confirmed upload. Null when the server's copy is unknown. */
  uploadedRequest: z.string().nullable(),
  /** Why the last attempt to update or delete it failed. */
  fault: faultSchema.optional(),
  /** Distinguishes a job that the user deleted from one that is missing because of corruption. */
  isJobDeleted: z.boolean().optional(),
});

export type RemoteSchedule = z.infer<typeof remoteScheduleSchema>;

export const remoteSchedules = defineCollection({
  name: 'remoteSchedules',
  schema: remoteScheduleSchema,
  perKey: 4,
  backedUp: false,
});

export const isScheduledOn = (job: Job | undefined, serverId: string): boolean =>
  job?.serverId === serverId && job.schedule?.paused === false;

/** Corruption can destroy ids, so any unreadable record may be the missing job of `remote`. */
export const isJobUnreadable = ({ jobId, isJobDeleted }: RemoteSchedule): boolean =>
  !isJobDeleted && !jobs.get(jobId) && jobs.listUnreadableIds().length > 0;

export function markJobsDeleted(jobIds: string[]): void {
  for (const { id, jobId } of remoteSchedules.all()) {
    if (jobIds.includes(jobId)) remoteSchedules.update(id, { isJobDeleted: true });
  }
}

/** What the server should hold for `remote`, or null when it should hold nothing. */
export function getExpectedRequest({ jobId, serverId }: RemoteSchedule): ScheduleRequest | null {
  const job = jobs.get(jobId);
  if (!job?.schedule || !isScheduledOn(job, serverId)) return null;
  return { ...createTaskRequest(job), cron: job.schedule.cron, timeZone: job.schedule.timeZone };
}

/** JSON with sorted keys. `lastSuccessAt` is left out because the server advances it itself. */
export const serializeRequest = ({ lastSuccessAt, ...request }: ScheduleRequest): string =>
  hashKey([request]);

/** Adds a record for each newly scheduled job, and drops those of servers that were removed. */
export function trackSchedules(): void {
  for (const job of jobs.all()) {
    const { id: jobId, serverId, name } = job;
    if (!serverId || !serverOf(serverId) || !isScheduledOn(job, serverId)) continue;
    const id = scopedId(serverId, jobId);
    const remote = remoteSchedules.get(id);
    if (!remote || remote.isJobDeleted)
      remoteSchedules.put({ id, serverId, jobId, name, uploadedRequest: null });
  }
  // A restore can bring back an unreadable server, whose pending deletions must then be sent.
  if (hasUnreadableServers()) return;
  for (const { id, serverId } of remoteSchedules.all()) {
    if (!serverOf(serverId)) remoteSchedules.remove(id);
  }
}
