import { onTestFinished } from 'vitest';

import { providersFeature } from '@/features/providers';
import { saveKey } from '@/features/providers/model/key-changes';

import { standInFetch } from '../../dev/stand-in-fetch';
import { startProviderStandIn } from '../../dev/stand-ins/provider';
import { TEST_KEY } from '../../dev/test-logins';
import { startApp } from '../support/app';

export async function startProvider() {
  const provider = await startProviderStandIn();
  onTestFinished(provider.close);
  return provider;
}

export async function startAppWithProvider() {
  const provider = await startProvider();
  const phone = await startApp([providersFeature], { fetch: standInFetch(provider.url) });
  return { provider, phone };
}

export const saveBuiltInKey = (providerId: string, key = TEST_KEY) =>
  saveKey({ id: providerId, label: providerId, baseUrl: null }, key);
