import { expect, test } from 'vitest';

import { allowAlways, allTargets } from '@/features/servers';
import { servers } from '@/features/servers/model/records';
import { removeServer } from '@/features/servers/model/server-changes';

import { corruptRecord } from '../support/app-state';
import { startAppWithServer } from './fixture';

test('an unreadable server offers no agent or tool', async () => {
  const { phone } = await startAppWithServer();
  await corruptRecord(phone, 'servers', '"name"');
  expect(servers.listUnreadableIds()).toEqual(['home']);
  expect(allTargets()).toEqual([]);
});

test('an unreadable server is deleted with its token, participants and grants', async () => {
  const { phone } = await startAppWithServer();
  allowAlways('home:mail/send');
  await corruptRecord(phone, 'servers', '"name"');
  await removeServer('home');
  expect([...phone.records.keys()].filter((key) => key.includes('/records/'))).toEqual([]);
  expect(phone.secrets.size).toBe(0);
});
