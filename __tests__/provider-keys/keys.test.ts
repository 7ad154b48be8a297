import { BUILT_IN_PROVIDER_IDS } from '@consort/engine/providers';
import { describe, expect, test, vi } from 'vitest';

import { openModel, providersWithKeys } from '@/features/providers';
import {
  deleteKey,
  removeEndpointKey,
  saveKey,
  testKey,
} from '@/features/providers/model/key-changes';
import { providerKeys, readKey } from '@/features/providers/model/keys';
import { getPreferences } from '@/stores/preferences';

import { TEST_MODELS } from '../../dev/stand-ins/provider';
import { TEST_KEY } from '../../dev/test-logins';
import { saveBuiltInKey, startAppWithProvider, startProvider } from './fixture';

const SONNET = { provider: 'anthropic', modelId: TEST_MODELS.anthropic };

describe('built-in providers', () => {
  test.each(BUILT_IN_PROVIDER_IDS)('the first %s key sets a default model', async (providerId) => {
    await startAppWithProvider();
    await saveBuiltInKey(providerId);
    expect(getPreferences().defaultModel?.provider).toBe(providerId);
  });

  test.each(BUILT_IN_PROVIDER_IDS)('a key that %s rejects is not saved', async (providerId) => {
    const { phone } = await startAppWithProvider();
    await expect(saveBuiltInKey(providerId, 'invalid-key')).rejects.toMatchObject({
      code: 'key_rejected',
    });
    expect(providerKeys.all()).toEqual([]);
    expect(phone.secrets.size).toBe(0);
  });

  test('a key is written to the keychain and to no record', async () => {
    const { phone } = await startAppWithProvider();
    await saveBuiltInKey('anthropic');
    expect([...phone.secrets.values()].join()).toContain(TEST_KEY);
    expect([...phone.records.values()].join()).not.toContain(TEST_KEY);
  });

  test('last4 is empty for a key that four characters would mostly reveal', async () => {
    const { provider } = await startAppWithProvider();
    provider.keys.add('12345');
    await saveBuiltInKey('anthropic', '12345');
    expect(providerKeys.get('anthropic')?.last4).toBe('');
  });

  test('a failed keychain write saves no record', async () => {
    const { phone } = await startAppWithProvider();
    phone.faults.beforeWrite = (_key, value) => {
      if (String(value).includes(TEST_KEY)) throw new Error('Keychain unavailable');
    };
    await expect(saveBuiltInKey('anthropic')).rejects.toThrow();
    expect(providerKeys.all()).toEqual([]);
  });

  test('a second key leaves the default model unchanged', async () => {
    await startAppWithProvider();
    await saveBuiltInKey('anthropic');
    await saveBuiltInKey('openai');
    expect(getPreferences().defaultModel).toEqual(SONNET);
  });

  test("deleting the default model's key selects a model of a remaining provider", async () => {
    await startAppWithProvider();
    await saveBuiltInKey('anthropic');
    await saveBuiltInKey('openai');
    await deleteKey('anthropic');
    expect(getPreferences().defaultModel).toEqual({
      provider: 'openai',
      modelId: TEST_MODELS.openai,
    });
  });

  test('a deleted key stays deleted after an immediate restart', async () => {
    const { phone } = await startAppWithProvider();
    await saveBuiltInKey('anthropic');
    await deleteKey('anthropic');
    await phone.restart();
    expect(providerKeys.all()).toEqual([]);
    expect(phone.secrets.size).toBe(0);
  });

  test('testing a revoked key sets lastTestedOk to false', async () => {
    const { provider } = await startAppWithProvider();
    await saveBuiltInKey('anthropic');
    provider.keys.clear();
    await expect(testKey('anthropic')).rejects.toMatchObject({ code: 'key_rejected' });
    expect(providerKeys.get('anthropic')?.lastTestedOk).toBe(false);
  });

  test('a network failure during a test leaves lastTestedOk unchanged', async () => {
    const { provider } = await startAppWithProvider();
    await saveBuiltInKey('anthropic');
    await provider.close();
    await expect(testKey('anthropic')).rejects.toMatchObject({ code: 'offline' });
    expect(providerKeys.get('anthropic')?.lastTestedOk).toBe(true);
  });

  test('a record without its keychain entry counts as no key', async () => {
    const { phone } = await startAppWithProvider();
    await saveBuiltInKey('anthropic');
    phone.secrets.clear();
    await phone.restart();
    await vi.waitFor(() => expect(providersWithKeys()).toEqual([]));
    await expect(openModel(SONNET)).rejects.toMatchObject({ code: 'key_missing' });
  });
});

describe('custom endpoints', () => {
  const createEndpoint = (baseUrl: string) => ({ id: 'custom:1', label: 'Home lab', baseUrl });

  test('an endpoint without a key is usable', async () => {
    const { provider } = await startAppWithProvider();
    await saveKey(createEndpoint(provider.baseUrlOf('custom')), null);
    expect(providersWithKeys()).toEqual(['custom:1']);
  });

  test('renaming an endpoint keeps its key', async () => {
    const { provider } = await startAppWithProvider();
    const endpoint = createEndpoint(provider.baseUrlOf('custom'));
    await saveKey(endpoint, 'endpoint-key');
    await saveKey({ ...endpoint, label: 'Renamed' }, null);
    expect(await readKey(providerKeys.get(endpoint.id)!)).toBe('endpoint-key');
  });

  async function addEndpointAndRemoveKey() {
    const { provider, phone } = await startAppWithProvider();
    await saveKey(createEndpoint(provider.baseUrlOf('custom')), 'endpoint-key');
    await removeEndpointKey('custom:1');
    return { provider, phone };
  }

  test('a removed key is deleted from the keychain', async () => {
    const { phone } = await addEndpointAndRemoveKey();
    expect(phone.secrets.size).toBe(0);
  });

  test('an endpoint stays usable after its key is removed', async () => {
    const { phone } = await addEndpointAndRemoveKey();
    await phone.restart();
    expect(await testKey('custom:1')).toBeGreaterThan(0);
  });

  test('a removed key is no longer sent', async () => {
    const { provider } = await addEndpointAndRemoveKey();
    await testKey('custom:1');
    expect(JSON.stringify(provider.traffic[0])).toContain('endpoint-key');
    expect(JSON.stringify(provider.traffic.at(-1))).not.toContain('endpoint-key');
  });

  test('moving an endpoint to another origin does not send the saved key there', async () => {
    const { provider } = await startAppWithProvider();
    const otherHost = await startProvider();
    await saveKey(createEndpoint(provider.baseUrlOf('custom')), 'endpoint-key');
    await saveKey(createEndpoint(otherHost.baseUrlOf('custom')), null);
    expect(otherHost.traffic).not.toEqual([]);
    expect(JSON.stringify(otherHost.traffic)).not.toContain('endpoint-key');
  });
});
