import { notes } from '@/features/notes';
import { serverOf } from '@/features/servers';

import { jobs } from '../job';
import { isTokenRefused, startPolling, stopAllPolling, stopPolling } from './polling';
import { remoteSchedules, trackSchedules } from './remote-schedules';
import { importRuns } from './run-import';
import { pauseMissingSchedules, pushSchedules } from './schedule-sync';
import { watchActiveTasks } from './server-runs';

const SYNC_INTERVAL_MS = 15_000;

/** A note is saved several times a second while it is typed. */
const NOTE_DEBOUNCE_MS = 1500;

let unsubscribers: (() => void)[] = [];
let noteTimer: ReturnType<typeof setTimeout> | undefined;

/** The servers that run a job of this phone's, or may still hold a schedule of one. */
function listSyncedServerIds(): string[] {
  const serverIds = [...jobs.all(), ...remoteSchedules.all()].flatMap(
    ({ serverId }) => serverId ?? [],
  );
  return [...new Set(serverIds)].filter((serverId) => serverOf(serverId));
}

function watchServer(serverId: string): void {
  const pollId = { serverId, topic: 'sync' };

  async function syncServer(signal: AbortSignal): Promise<void> {
    await pushSchedules(serverId);
    if (!listSyncedServerIds().includes(serverId)) return stopPolling(pollId);
    await pauseMissingSchedules(serverId, signal);
    await importRuns(serverId, signal);
  }

  startPolling({ ...pollId, intervalMs: SYNC_INTERVAL_MS, poll: syncServer });
}

/** Sends local changes to the servers now. Whatever fails is retried at each sync interval. */
export async function pushChanges(): Promise<void> {
  clearTimeout(noteTimer);
  trackSchedules();
  const serverIds = listSyncedServerIds();
  serverIds.forEach(watchServer);
  await Promise.all(serverIds.filter((serverId) => !isTokenRefused(serverId)).map(pushSchedules));
}

function handleNoteChange(): void {
  clearTimeout(noteTimer);
  noteTimer = setTimeout(() => void pushChanges(), NOTE_DEBOUNCE_MS);
}

export function stopSync(): void {
  for (const unsubscribe of unsubscribers.splice(0)) unsubscribe();
  clearTimeout(noteTimer);
  stopAllPolling();
}

/** Keeps schedules, active server runs and run history in step with the servers. */
export function startSync(): void {
  stopSync();
  unsubscribers = [jobs.subscribe(() => void pushChanges()), notes.subscribe(handleNoteChange)];
  watchActiveTasks();
  void pushChanges();
}
