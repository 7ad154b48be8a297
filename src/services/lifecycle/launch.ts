import { focusManager, onlineManager } from '@tanstack/react-query';

import { platform } from '../platform/current';
import { persistQueries, queryClient } from '../query';
import { removeAllSecrets } from '../secrets';
import { database, openDatabase } from '../storage/database';
import { loadRecords } from '../storage/declarations';
import { NewerFormatError } from '../storage/format';
import { useStorageHealth } from '../storage/health';
import { listenToSavedMessages } from '../storage/messages/edits';
import { saveStreamingMessages, settleMessages } from '../storage/messages/live-replies';
import { sweepOrphans } from '../storage/sweep';
import { announce, launchedFeatures, setFeatures, stopWork, type Feature } from './feature';
import { resumeInterruptedWipe, wipeDevice } from './wipe';

export class LaunchError extends Error {
  override readonly name = 'LaunchError';
  readonly reason: 'unreadable' | 'newer_format';

  constructor(cause: unknown) {
    super('The stored data could not be opened.', { cause });
    this.reason = cause instanceof NewerFormatError ? 'newer_format' : 'unreadable';
  }
}

let subscriptions: (() => void)[] = [];

function onForegroundChange(inFront: boolean): void {
  if (inFront === focusManager.isFocused()) return;
  focusManager.setFocused(inFront);
  announce(inFront ? 'onForeground' : 'onBackground');
  if (!inFront) saveStreamingMessages();
}

/** Loads every feature's records and repairs what a crash left. After a failure it can run again. */
export async function launch(features: Feature[]): Promise<void> {
  for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
  queryClient.clear();
  setFeatures(features);
  listenToSavedMessages((message, before) => {
    for (const feature of features) feature.onMessageSaved?.(message, before);
  });
  const { files, watchForeground, watchOnline } = platform();
  try {
    await resumeInterruptedWipe();
    const { isUnused } = await openDatabase();
    // On iOS the keychain outlives the app, so a new install can find an old one's keys.
    if (isUnused) await removeAllSecrets();
    await loadRecords(features.flatMap(({ records = [] }) => records));
    await settleMessages();
    // Tidying up is no reason to keep the user from their data.
    await Promise.allSettled([sweepOrphans(), files.clearTemporary()]);
    focusManager.setFocused(true);
    subscriptions = [
      await persistQueries(),
      watchOnline((online) => onlineManager.setOnline(online)),
      watchForeground(onForegroundChange),
    ];
    for (const feature of features) await feature.afterLoad?.();
  } catch (cause) {
    // After Delete all data the screens stay mounted, and must show that nothing is being saved.
    useStorageHealth.setState({ writeFailure: 'failed' });
    throw new LaunchError(cause);
  }
}

/** Stops all work, deletes records, secrets, cached queries and files, and launches again. */
export async function deleteAllData(): Promise<void> {
  await stopWork();
  await database().close();
  try {
    await wipeDevice();
  } finally {
    await launch(launchedFeatures());
  }
}
