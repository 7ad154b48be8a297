import { expect, test } from 'vitest';

import { providersWithKeys } from '@/features/providers';
import { deleteKey } from '@/features/providers/model/key-changes';
import { providerKeys } from '@/features/providers/model/keys';

import { corruptRecord } from '../support/app-state';
import { saveBuiltInKey, startAppWithProvider } from './fixture';

async function startAppWithUnreadableKey() {
  const { phone } = await startAppWithProvider();
  await saveBuiltInKey('anthropic');
  await corruptRecord(phone, 'providerKeys', '"label"');
  return phone;
}

test('the provider of an unreadable key is not offered', async () => {
  await startAppWithUnreadableKey();
  expect(providerKeys.listUnreadableIds()).toEqual(['anthropic']);
  expect(providersWithKeys()).toEqual([]);
});

test('an unreadable key is deleted with its secret', async () => {
  const phone = await startAppWithUnreadableKey();
  await deleteKey('anthropic');
  await phone.restart();
  expect(providerKeys.listUnreadableIds()).toEqual([]);
  expect(phone.secrets.size).toBe(0);
});

test('entering the key again replaces an unreadable one', async () => {
  await startAppWithUnreadableKey();
  await saveBuiltInKey('anthropic');
  expect(providerKeys.listUnreadableIds()).toEqual([]);
});
