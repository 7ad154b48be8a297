import { expect, test } from 'vitest';

import { allowAlways } from '@/features/servers';
import { grants } from '@/features/servers/model/records';
import { saveServer } from '@/features/servers/model/server-changes';
import { deleteAllData } from '@/services/lifecycle';

import { createBackup, restoreFile } from '../support/transfers';
import { findTarget, startAppWithServer } from './fixture';

const MAIL_TOOL_ID = 'home:mail/send';
const READ_ONLY_TARGET_IDS = ['home:weather/get_forecast', 'home:trip-planner'];

async function backUpWipeAndRestore(phone) {
  const backup = await createBackup(phone);
  await deleteAllData();
  await restoreFile(phone, backup);
}

test('a restore does not bring back a grant', async () => {
  const { phone } = await startAppWithServer();
  allowAlways(MAIL_TOOL_ID);
  await backUpWipeAndRestore(phone);
  expect(findTarget(MAIL_TOOL_ID)?.needsApproval).toBe(true);
});

test('a restore keeps the grants made on this phone', async () => {
  const { phone } = await startAppWithServer();
  const backup = await createBackup(phone);
  allowAlways(MAIL_TOOL_ID);
  await restoreFile(phone, backup);
  expect(findTarget(MAIL_TOOL_ID)?.needsApproval).toBe(false);
});

test('a backup that was edited to hold a grant is refused', async () => {
  const { phone } = await startAppWithServer();
  const backup = [
    { app: 'consort', version: 1 },
    { type: 'record', name: 'grants', value: { id: MAIL_TOOL_ID } },
    { type: 'end', entryCount: 1 },
  ].map((entry) => `${JSON.stringify(entry)}\n`);
  await expect(restoreFile(phone, backup.join(''))).rejects.toThrow();
  expect(grants.all()).toEqual([]);
});

test.each(READ_ONLY_TARGET_IDS)(
  'restored %s needs approval until its server describes it',
  async (targetId) => {
    const { phone, companion } = await startAppWithServer();
    await backUpWipeAndRestore(phone);
    expect(findTarget(targetId)?.needsApproval).toBe(true);
    await saveServer({ id: 'home', name: '', baseUrl: companion.url }, companion.token);
    expect(findTarget(targetId)?.needsApproval).toBe(false);
  },
);
