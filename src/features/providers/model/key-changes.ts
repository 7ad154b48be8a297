import { pickDefaultModel } from '@consort/engine/providers';

import { queryClient } from '@/services/query';
import { readSecret, removeSecret, saveSecret } from '@/services/secrets';
import { saved } from '@/services/storage';
import { getPreferences, setPreferences } from '@/stores/preferences';

import {
  addressOf,
  providerKeys,
  providersWithKeys,
  useLostSecrets,
  type ProviderKey,
} from './keys';
import { cachedModels, cacheModels, modelsQuery, providerWith } from './models';

/** Four characters of anything shorter would give most of it away. */
const SHORTEST_WITH_LAST4 = 10;

const getKeyRef = (provider: string) => `provider.${provider}`;

/** Replaces a default model that is unset or whose provider has no key. */
function ensureDefaultModel(): void {
  const providers = providersWithKeys();
  const { defaultModel } = getPreferences();
  if (defaultModel && providers.includes(defaultModel.provider)) return;
  const model = providers.map((provider) => pickDefaultModel(cachedModels(provider))).find(Boolean);
  setPreferences({
    defaultModel: model ? { provider: model.provider, modelId: model.modelId } : null,
  });
}

/**
 * Tests a key, and only then saves it in place of the provider's present one. With no key typed,
 * an endpoint keeps the one that it has, unless it has moved to another origin.
 */
export async function saveKey(
  provider: Pick<ProviderKey, 'id' | 'label' | 'baseUrl'>,
  typed: string | null,
): Promise<void> {
  const { id } = provider;
  const keyRef = getKeyRef(id);
  const secret = typed ?? (await readSecret(keyRef, addressOf(provider)));
  const models = await providerWith(provider, secret).listModels();

  await queryClient.cancelQueries(modelsQuery(id));
  await (secret ? saveSecret(keyRef, addressOf(provider), secret) : removeSecret(keyRef));
  providerKeys.put({
    ...provider,
    keyRef: secret && keyRef,
    last4: secret && secret.length >= SHORTEST_WITH_LAST4 ? secret.slice(-4) : '',
    createdAt: Date.now(),
    lastTestedOk: true,
  });
  useLostSecrets.setState({ [id]: false });
  cacheModels(id, models);
  ensureDefaultModel();
  await saved();
}

/** Gives the number of models that the key can use. */
export async function testKey(provider: string): Promise<number> {
  const models = await queryClient.fetchQuery({ ...modelsQuery(provider), staleTime: 0 });
  ensureDefaultModel();
  return models.length;
}

/** Deletes the key of a custom endpoint and keeps the endpoint. It sends no request. */
export async function removeEndpointKey(provider: string): Promise<void> {
  await queryClient.cancelQueries(modelsQuery(provider));
  await removeSecret(getKeyRef(provider));
  providerKeys.update(provider, { keyRef: null, last4: '', lastTestedOk: null });
  useLostSecrets.setState({ [provider]: false });
  await saved();
}

export async function deleteKey(provider: string): Promise<void> {
  await removeSecret(getKeyRef(provider));
  providerKeys.remove(provider);
  queryClient.removeQueries(modelsQuery(provider));
  ensureDefaultModel();
  await saved();
}
