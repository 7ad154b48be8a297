import { Fault, faultRecordOf } from '@consort/engine/core';
import type { ScheduleRequest } from '@consort/protocol';

import { notes } from '@/features/notes';
import { callServer, scopedId } from '@/features/servers';
import { i18n } from '@/i18n';
import type { Leftover } from '@/services/lifecycle';
import { takeTurns } from '@/services/take-turns';

import { jobs, setSchedulePaused, updateJob } from '../job';
import {
  getExpectedRequest,
  isJobUnreadable,
  isScheduledOn,
  remoteSchedules,
  serializeRequest,
  trackSchedules,
  type RemoteSchedule,
} from './remote-schedules';

/** One queue for each server, so that an older request never lands after a newer one. */
const queues = new Map<string, ReturnType<typeof takeTurns>>();

function enqueue<Result>(serverId: string, task: () => Promise<Result>): Promise<Result> {
  const queue = queues.get(serverId) ?? takeTurns();
  queues.set(serverId, queue);
  return queue(task);
}

const listRemoteSchedules = (serverId: string) =>
  remoteSchedules.all().filter((remote) => remote.serverId === serverId);

async function uploadSchedule(
  { id, serverId, jobId }: RemoteSchedule,
  request: ScheduleRequest,
): Promise<void> {
  // The placeholder of an unreadable note is empty, and would overwrite the server's intact copy.
  if (jobs.get(jobId)?.noteIds.some((noteId) => notes.listUnreadableIds().includes(noteId))) {
    throw new Fault('invalid', i18n.t('sync.unreadableNote', { ns: 'jobs' }));
  }
  await callServer(serverId, (client) => client.saveSchedule(jobId, request));
  remoteSchedules.update(id, {
    name: request.job.name,
    uploadedRequest: serializeRequest(request),
    fault: undefined,
  });
}

async function deleteSchedule({ serverId, jobId }: RemoteSchedule): Promise<void> {
  try {
    await callServer(serverId, (client) => client.removeSchedule(jobId));
  } catch (error) {
    if (faultRecordOf(error).code !== 'not_found') throw error;
  }
}

async function pushSchedule(remote: RemoteSchedule): Promise<void> {
  if (isJobUnreadable(remote)) return;
  const request = getExpectedRequest(remote);
  if (request && serializeRequest(request) === remote.uploadedRequest) return;
  // Until the response arrives, the server's copy is unknown.
  if (remote.uploadedRequest) remoteSchedules.update(remote.id, { uploadedRequest: null });
  try {
    if (request) return await uploadSchedule(remote, request);
    await deleteSchedule(remote);
    remoteSchedules.remove(remote.id);
  } catch (error) {
    remoteSchedules.update(remote.id, { fault: faultRecordOf(error) });
  }
}

/** Uploads or deletes each schedule that differs from its job. Failures are stored for a retry. */
export function pushSchedules(serverId: string): Promise<void> {
  return enqueue(serverId, async () => {
    trackSchedules();
    await Promise.all(listRemoteSchedules(serverId).map(pushSchedule));
  });
}

/** The schedule is no longer on its server. Pausing its job stops it from being uploaded again. */
function markScheduleDeleted({ id, serverId, jobId }: RemoteSchedule): void {
  if (isScheduledOn(jobs.get(jobId), serverId)) setSchedulePaused(jobId, true);
  remoteSchedules.remove(id);
}

/** Pauses each job whose schedule was deleted from the server by another client. */
export function pauseMissingSchedules(serverId: string, signal: AbortSignal): Promise<void> {
  return enqueue(serverId, async () => {
    const uploaded = listRemoteSchedules(serverId).filter(
      ({ uploadedRequest }) => uploadedRequest !== null,
    );
    if (uploaded.length === 0) return;
    const listed = await callServer(serverId, (client) => client.schedules(signal));
    for (const remote of uploaded) {
      if (!listed.some(({ jobId }) => jobId === remote.jobId)) markScheduleDeleted(remote);
    }
  });
}

async function withdrawSchedule(remote: RemoteSchedule): Promise<Leftover[]> {
  try {
    await deleteSchedule(remote);
    markScheduleDeleted(remote);
    return [];
  } catch {
    return [{ kind: 'schedule', name: remote.name, serverId: remote.serverId }];
  }
}

/** Deletes this phone's schedules from one server, or from all, and returns those that remain. */
export async function withdrawSchedules(onlyServerId?: string): Promise<Leftover[]> {
  trackSchedules();
  const serverIds = onlyServerId
    ? [onlyServerId]
    : new Set(remoteSchedules.all().map(({ serverId }) => serverId));
  const withdrawals = [...serverIds].map((serverId) =>
    enqueue(serverId, () => Promise.all(listRemoteSchedules(serverId).map(withdrawSchedule))),
  );
  return (await Promise.all(withdrawals)).flat(2);
}

export function handleScheduleRemoved(serverId: string, jobId: string): void {
  if (jobs.get(jobId)?.serverId === serverId) updateJob(jobId, { schedule: null });
  remoteSchedules.remove(scopedId(serverId, jobId));
}
