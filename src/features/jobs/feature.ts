import type { Feature } from '@/services/lifecycle';

import { findDependantJobs } from './model/dependants';
import { jobs } from './model/job';
import { interruptDeviceRuns, trackDeviceReply } from './model/runs/device-runs';
import { runs } from './model/runs/run';
import { importCursors } from './model/sync/import-cursors';
import { pollAllNow } from './model/sync/polling';
import { remoteSchedules } from './model/sync/remote-schedules';
import { handleScheduleRemoved, withdrawSchedules } from './model/sync/schedule-sync';
import { pushChanges, startSync, stopSync } from './model/sync/server-sync';

export const jobsFeature: Feature = {
  records: [jobs, runs, remoteSchedules, importCursors],
  afterLoad() {
    interruptDeviceRuns();
    startSync();
  },
  afterRestore() {
    // Restored jobs can have tasks on their servers that are older than the cursors.
    importCursors.remove(...importCursors.all().map(({ id }) => id));
    startSync();
  },
  onForeground: () => void pollAllNow(),
  // The debounce timer of a note edit does not fire while the app is suspended.
  onBackground: () => void pushChanges(),
  onMessageSaved: trackDeviceReply,
  // The conversation feature stops device runs, which are turns like any other.
  stopWork(ownerId) {
    if (ownerId === undefined) stopSync();
  },
  dependantsOf: findDependantJobs,
  leaveServer: withdrawSchedules,
  onScheduleRemoved: handleScheduleRemoved,
};
