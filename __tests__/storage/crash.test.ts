import { setImmediate } from 'node:timers/promises';

import fc from 'fast-check';
import { expect, it } from 'vitest';

import { chats } from '@/features/chats/store';
import { runs } from '@/features/jobs/model/runs/run';
import { notes } from '@/features/notes/store';
import { readSecret } from '@/services/secrets';
import {
  endIfStreaming,
  itemsOf,
  mapLine,
  saved,
  countUnreadableRecords,
} from '@/services/storage';
import { getPreferences } from '@/stores/preferences';

import type { MemoryPhone } from '../../dev/memory';
import {
  copyDisk,
  createOfflinePhone,
  readAppState,
  startOfflineApp,
  type DiskImage,
} from '../support/app-state';
import {
  actionArbitrary,
  ACTIONS,
  SECRET_ADDRESS,
  SECRET_NAMES,
  type ActionName,
} from './crash-actions';

/** Maps each unit that must change atomically, such as one note or one transcript, to its value. */
type UserData = Record<string, unknown>;

interface RecordedAction {
  name: ActionName;
  before: UserData;
  after: UserData;
  crashImages: DiskImage[];
}

/** Omits derived fields, and the statuses that launch is expected to change. */
async function readUserData(): Promise<UserData> {
  const data: UserData = { preferences: getPreferences() };
  for (const note of notes.all()) data[`note/${note.id}`] = note;
  for (const { id, instructions, pinned } of chats.all())
    data[`chat/${id}`] = { instructions, pinned };
  for (const { id, snapshot } of runs.all()) data[`run/${id}`] = snapshot;
  for (const name of SECRET_NAMES) data[`secret/${name}`] = await readSecret(name, SECRET_ADDRESS);
  for (const [id, history] of Object.entries((await readAppState()).transcripts)) {
    if (history.length > 0) data[`transcript/${id}`] = mapLine(history, endIfStreaming);
  }
  return data;
}

/** Returns the disk as it was before each write of `operation`, including each key of a batch. */
async function captureCrashImages(phone: MemoryPhone, operation: () => unknown) {
  const images: DiskImage[] = [];
  phone.faults.beforeWrite = () => images.push(copyDisk(phone));
  await operation();
  await saved();
  // Lets background file deletions finish. They are microtasks on an in-memory phone.
  await setImmediate();
  phone.faults = {};
  return images;
}

async function recordActions(actions: { name: ActionName; selector: number }[]) {
  const phone = await startOfflineApp();
  const recordedActions: RecordedAction[] = [];
  let before = await readUserData();
  for (const [index, { name, selector }] of actions.entries()) {
    const crashImages = await captureCrashImages(phone, () =>
      ACTIONS[name]({ phone, selector, id: `action-${index}` }),
    );
    const after = await readUserData();
    recordedActions.push({ name, before, after, crashImages });
    before = after;
  }
  return recordedActions;
}

async function expectConsistentStorage(phone: MemoryPhone) {
  const { transcripts } = await readAppState();
  const messages = Object.values(transcripts).flatMap(itemsOf);
  const attachedFileIds = messages.flatMap(({ attachments }) =>
    attachments.map(({ fileId }) => fileId!),
  );
  const referencedFileIds = chats.all().flatMap(({ fileIds }) => fileIds);
  const storedOwnerIds = [...phone.records.keys()].flatMap(
    (key) => /^1\/messages\/([^/]+)/.exec(key)?.[1] ?? [],
  );
  expect({
    unreadableCount: countUnreadableRecords(),
    streamingMessages: messages.filter(({ status }) => status === 'streaming'),
    runningRuns: runs.all().filter(({ status }) => status === 'running'),
    missingFiles: attachedFileIds.filter((id) => !phone.files.has(id)),
    orphanedFiles: [...phone.files.keys()].filter((id) => !referencedFileIds.includes(id)),
    orphanedTranscripts: storedOwnerIds.filter((id) => !(id in transcripts)),
  }).toEqual({
    unreadableCount: 0,
    streamingMessages: [],
    runningRuns: [],
    missingFiles: [],
    orphanedFiles: [],
    orphanedTranscripts: [],
  });
}

async function expectAtomicOutcome({ name, before, after }: RecordedAction) {
  const actual = await readUserData();
  if (name === 'backUpAndWipe') expect([before, after], name).toContainEqual(actual);
  for (const key of Object.keys({ ...before, ...after, ...actual })) {
    expect([before[key], after[key]], `${name}: ${key}`).toContainEqual(actual[key]);
  }
}

/** Launches the app on `image` and checks the result. Returns the crash images of that launch. */
async function verifyRecovery(image: DiskImage, action: RecordedAction) {
  const phone = createOfflinePhone(undefined, image);
  const recoveryImages = await captureCrashImages(phone, () => phone.restart());
  await expectConsistentStorage(phone);
  await expectAtomicOutcome(action);
  return recoveryImages;
}

it('a crash at any write, also during recovery, loses nothing confirmed and leaves nothing running', async () => {
  let crashPointCount = 0;
  const crashedActionNames = new Set<string>();

  const actionsArbitrary = fc.array(actionArbitrary, { minLength: 25, maxLength: 25 });
  const property = fc.asyncProperty(actionsArbitrary, async (actions) => {
    for (const action of await recordActions(actions)) {
      for (const image of action.crashImages) {
        const recoveryImages = await verifyRecovery(image, action);
        const secondCrashImage = recoveryImages[crashPointCount % recoveryImages.length];
        if (secondCrashImage) await verifyRecovery(secondCrashImage, action);
        crashPointCount++;
        crashedActionNames.add(action.name);
      }
    }
  });
  await fc.assert(property, { seed: 8, numRuns: 16, endOnFailure: true });

  expect(crashPointCount).toBeGreaterThanOrEqual(1_000);
  expect(crashedActionNames).toEqual(new Set(Object.keys(ACTIONS)));
}, 300_000);
