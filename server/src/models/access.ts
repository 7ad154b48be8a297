import { Fault } from '@consort/engine/core';
import { cleanSecret, parseAddress } from '@consort/engine/net';
import {
  BUILT_IN_PROVIDER_IDS,
  parseEndpoint,
  type ProviderAccess,
} from '@consort/engine/providers';
import type { ModelRef } from '@consort/engine/transcript';

import type { Settings } from '../settings';

const PROVIDERS = [...BUILT_IN_PROVIDER_IDS, 'custom'];

const keySetting = (provider: string) => `${provider.toUpperCase()}_API_KEY`;
const addressSetting = (provider: string) => `${provider.toUpperCase()}_BASE_URL`;

/** A custom endpoint needs only its address. */
const enablingSetting = (provider: string) =>
  provider === 'custom' ? addressSetting(provider) : keySetting(provider);

export function howToEnable(provider: string): string {
  return PROVIDERS.includes(provider)
    ? `The server has no access to ${provider}. Set ${enablingSetting(provider)}.`
    : `The server knows no provider "${provider}".`;
}

function readKey(provider: string, env: Settings['env']): string | undefined {
  const name = keySetting(provider);
  if (!env[name]) return undefined;
  const key = cleanSecret(env[name]);
  if ('problem' in key) throw new Fault('invalid', `${name} must be ASCII with no spaces.`);
  return key.secret;
}

function readAddress(provider: string, env: Settings['env']): string | undefined {
  const name = addressSetting(provider);
  if (!env[name]) return undefined;
  const address = (provider === 'custom' ? parseEndpoint : parseAddress)(env[name]);
  if ('problem' in address)
    throw new Fault('invalid', `${name} must be an http(s) address with no login and no query.`);
  return address.baseUrl;
}

/** The server's own model access. A phone's keys never reach it. */
export function readAccess(env: Settings['env']): ProviderAccess[] {
  return PROVIDERS.filter((provider) => env[enablingSetting(provider)]).map((provider) => ({
    provider,
    apiKey: readKey(provider, env),
    baseUrl: readAddress(provider, env),
    fetch,
  }));
}

export function readAgentModel({ CONSORT_AGENT_MODEL }: Settings['env']): ModelRef | undefined {
  if (!CONSORT_AGENT_MODEL) return undefined;
  const [, typed = '', modelId] = /^(\w+)\/(.+)$/.exec(CONSORT_AGENT_MODEL) ?? [];
  const provider = typed.toLowerCase();
  if (modelId && PROVIDERS.includes(provider)) return { provider, modelId };
  throw new Fault(
    'invalid',
    `CONSORT_AGENT_MODEL must be provider/model, where provider is one of ${PROVIDERS.join(', ')}.`,
  );
}
