import { readdirSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { getBackedUpStores } from '@/features/backup/model/backup/format';
import { countUnreadableRecords } from '@/services/storage';
import { MIGRATIONS } from '@/services/storage/format';

import { readAppState, startOfflineApp, STORES_ONLY } from '../support/app-state';
import { FIXTURES_DIRECTORY, readFormatFixture } from '../support/format-fixture';
import { restoreFile } from '../support/transfers';

const fixtureNames = readdirSync(FIXTURES_DIRECTORY);

it('the current format version has a fixture', () => {
  expect(fixtureNames).toContain(`format-${MIGRATIONS.length + 1}`);
});

it('a value that format 1 split into parts is joined', async () => {
  const records = new Map([
    ['format', '1'],
    ['1/records/notes/0', 'split 1 2'],
    ['1/records/notes/0#1.0', '{"id":"note","folderId":null,"title":"","body":"First '],
    ['1/records/notes/0#1.1', 'second","updatedAt":1}'],
  ]);
  await startOfflineApp(STORES_ONLY, { records, secrets: new Map(), files: new Map() });
  expect((await readAppState()).values['notes/note']).toMatchObject({ body: 'First second' });
});

// If these fail, a schema change has broken stored data. See "Changing a format" in docs/data.md.
describe.each(fixtureNames)('%s', (name) => {
  const { disk, backup, expectedState } = readFormatFixture(name);

  it('its storage opens with every record, message and file', async () => {
    const phone = await startOfflineApp(STORES_ONLY, disk);
    expect(countUnreadableRecords()).toBe(0);
    expect(await readAppState()).toMatchObject(expectedState);
    expect(phone.files).toEqual(disk.files);
  });

  it('its backup restores the same data that its storage holds', async () => {
    await startOfflineApp(STORES_ONLY, disk);
    const storedState = await readAppState(getBackedUpStores());

    const phone = await startOfflineApp(STORES_ONLY);
    await restoreFile(phone, backup);
    expect(await readAppState()).toEqual(storedState);
    expect(phone.files).toEqual(disk.files);
  });
});
