import { beforeEach, expect, it } from 'vitest';

import { readSecret, removeSecret, saveSecret } from '@/services/secrets';

import type { MemoryPhone } from '../../dev/memory';
import { startApp } from '../support/app';

const NAME = 'provider.custom:1';
const ADDRESS = 'https://llm.example/v1';

let phone: MemoryPhone;

beforeEach(async () => {
  phone = await startApp([]);
  await saveSecret(NAME, ADDRESS, 'secret-key');
});

it('a secret survives a restart', async () => {
  await phone.restart();
  expect(await readSecret(NAME, ADDRESS)).toBe('secret-key');
});

it.each(['https://other.example/v1', 'http://llm.example/v1', 'https://llm.example:8443/v1'])(
  'a secret is not returned for %s',
  async (address) => {
    expect(await readSecret(NAME, address)).toBeNull();
  },
);

it('entry names use only the characters that the keychain accepts', () => {
  expect([...phone.secrets.keys()]).toEqual([
    'consort.index',
    'consort.secret.provider.custom_58_1',
  ]);
});

it('removing the last secret empties the keychain', async () => {
  await removeSecret(NAME);
  expect(phone.secrets.size).toBe(0);
});

it('a reinstall deletes the secrets that outlived the app, including concurrently saved ones', async () => {
  await Promise.all(['a', 'b', 'c'].map((name) => saveSecret(name, ADDRESS, name)));
  phone.records.clear();
  await phone.restart();
  expect(phone.secrets.size).toBe(0);
});
