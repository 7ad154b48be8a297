import { Fault, faultRecordOf } from '@consort/engine/core';
import {
  createProvider,
  isBuiltInProvider,
  type ModelInfo,
  type Provider,
} from '@consort/engine/providers';
import type { ModelRef } from '@consort/engine/transcript';
import { queryOptions } from '@tanstack/react-query';

import { appFetch } from '@/services/network';
import { PERSISTED, queryClient } from '@/services/query';

import { corrections, modelKeyOf, type Correction } from './corrections';
import { addressOf, providerKeys, readKey, type ProviderKey } from './keys';

const BUILT_IN_LIST_FRESH_MS = 6 * 60 * 60 * 1000;
/** People pull a model on their own machine and expect to find it at once. */
const ENDPOINT_LIST_FRESH_MS = 30 * 1000;

export function providerWith(
  key: Pick<ProviderKey, 'id' | 'baseUrl'>,
  secret: string | null,
): Provider {
  return createProvider({
    provider: key.id,
    baseUrl: addressOf(key),
    apiKey: secret ?? undefined,
    fetch: appFetch,
  });
}

async function openProvider(provider: string): Promise<Provider> {
  const key = providerKeys.get(provider);
  if (!key) throw new Fault('key_missing');
  const secret = await readKey(key);
  if (key.keyRef && !secret) throw new Fault('key_missing');
  return providerWith(key, secret);
}

/** Each listing is also a test of the key. A failure of the network says nothing of it. */
async function listModels(provider: string, signal: AbortSignal): Promise<ModelInfo[]> {
  const recordTest = (lastTestedOk: boolean) => {
    if (providerKeys.get(provider)?.lastTestedOk !== lastTestedOk)
      providerKeys.update(provider, { lastTestedOk });
  };
  try {
    const models = await (await openProvider(provider)).listModels(signal);
    recordTest(true);
    return models;
  } catch (error) {
    if (faultRecordOf(error).code === 'key_rejected') recordTest(false);
    throw error;
  }
}

export const modelsQuery = (provider: string) =>
  queryOptions({
    ...PERSISTED,
    queryKey: ['models', provider],
    queryFn: ({ signal }) => listModels(provider, signal),
    staleTime: isBuiltInProvider(provider) ? BUILT_IN_LIST_FRESH_MS : ENDPOINT_LIST_FRESH_MS,
  });

export function cachedModels(provider: string): ModelInfo[] {
  return queryClient.getQueryData(modelsQuery(provider).queryKey) ?? [];
}

export function cacheModels(provider: string, models: ModelInfo[]): void {
  const { queryKey } = modelsQuery(provider);
  queryClient.setQueryDefaults(queryKey, PERSISTED);
  queryClient.setQueryData(queryKey, models);
}

export const findModel = (models: ModelInfo[] | undefined, { provider, modelId }: ModelRef) =>
  models?.find((model) => model.modelId === modelId && model.provider === provider);

/** A model that no list holds is named by its id and taken to call tools. */
export function describeModel(
  { provider, modelId }: ModelRef,
  listed?: ModelInfo,
  correction?: Correction,
): ModelInfo {
  const model = listed ?? {
    provider,
    modelId,
    displayName: modelId,
    supportsTools: true,
    fetchedAt: 0,
  };
  if (!correction) return model;
  return {
    ...model,
    contextTokens: correction.contextTokens ?? model.contextTokens,
    supportsTools: correction.supportsTools ?? model.supportsTools,
    price: correction.price ?? model.price,
  };
}

export const corrected = (model: ModelInfo): ModelInfo =>
  describeModel(model, model, corrections.get(modelKeyOf(model)));

export function modelInfoOf(ref: ModelRef): ModelInfo {
  return corrected(describeModel(ref, findModel(cachedModels(ref.provider), ref)));
}

export function knownModels(): ModelInfo[] {
  return providerKeys.all().flatMap(({ id }) => cachedModels(id).map(corrected));
}

/** What a turn needs to run on a model. It throws `key_missing` where there is no key to use. */
export async function openModel(ref: ModelRef): Promise<{ provider: Provider; model: ModelInfo }> {
  const provider = await openProvider(ref.provider);
  // Only a list that was never fetched is waited for, and the turn goes ahead without it.
  await queryClient.prefetchQuery({ ...modelsQuery(ref.provider), staleTime: 'static' });
  return { provider, model: modelInfoOf(ref) };
}
