import fc from 'fast-check';
import { expect, it } from 'vitest';

import { deleteAllData } from '@/services/lifecycle';

import { copyDisk, readAppState, startOfflineApp, STORES_ONLY } from '../support/app-state';
import { ALL_STORES, createDataArbitrary, saveGeneratedData } from '../support/generated-data';
import { createBackup, restoreFile } from '../support/transfers';

/** Approvals and sync state belong to one device. Every other declared store must survive the round trip. */
const DEVICE_ONLY_STORES = ['grants', 'remoteSchedules', 'runImportCursors'];

const expectedStores = ALL_STORES.filter(({ name }) => !DEVICE_ONLY_STORES.includes(name));
const dataArbitrary = createDataArbitrary(ALL_STORES, 2);
const parameters = { seed: 4, endOnFailure: true };

it('backup, wipe and restore give back every declared record, message and file', async () => {
  const property = fc.asyncProperty(dataArbitrary, async (data) => {
    const phone = await startOfflineApp(STORES_ONLY);
    await saveGeneratedData(data);
    const expectedState = await readAppState(expectedStores);
    const expectedFiles = new Map(phone.files);
    const backup = await createBackup(phone);

    await deleteAllData();
    expect(copyDisk(phone)).toEqual({ records: new Map(), secrets: new Map(), files: new Map() });

    await restoreFile(phone, backup);
    await phone.restart();
    expect(await readAppState()).toEqual(expectedState);
    expect(phone.files).toEqual(expectedFiles);
  });
  await fc.assert(property, { ...parameters, numRuns: 20 });
});

it('restoring a backup onto the data that it came from writes nothing', async () => {
  const property = fc.asyncProperty(dataArbitrary, async (data) => {
    const phone = await startOfflineApp(STORES_ONLY);
    await saveGeneratedData(data);
    const writtenKeys: string[] = [];
    phone.faults.beforeWrite = (key) => writtenKeys.push(key);

    await restoreFile(phone, await createBackup(phone));
    expect(writtenKeys).toEqual([]);
  });
  await fc.assert(property, { ...parameters, numRuns: 5 });
});
