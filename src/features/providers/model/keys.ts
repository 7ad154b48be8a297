import { BUILT_IN_PROVIDERS, isBuiltInProvider } from '@consort/engine/providers';
import { z } from 'zod/v4';
import { create } from 'zustand';

import { i18n } from '@/i18n';
import { readSecret } from '@/services/secrets';
import { defineCollection } from '@/services/storage';

const providerKeySchema = z.object({
  /** The provider's id, a built-in one or `custom:<uuid>`, so that each has one key at most. */
  id: z.string(),
  label: z.string(),
  /** Null for a built-in provider. */
  baseUrl: z.url({ protocol: /^https?$/ }).nullable(),
  /** The secret's name in the keychain. Null for an endpoint that takes no key. */
  keyRef: z.string().nullable(),
  last4: z.string(),
  createdAt: z.number(),
  lastTestedOk: z.boolean().nullable(),
});

export type ProviderKey = z.infer<typeof providerKeySchema>;

/** A built-in provider is reached at its own address, whatever a record says. */
export function addressOf({ id, baseUrl }: Pick<ProviderKey, 'id' | 'baseUrl'>): string {
  return isBuiltInProvider(id) ? BUILT_IN_PROVIDERS[id].baseUrl : (baseUrl ?? '');
}

export const providerKeys = defineCollection({
  name: 'providerKeys',
  schema: providerKeySchema,
  secretOf: (key) =>
    key.keyRef ? { name: key.keyRef, address: addressOf(key), label: key.label } : undefined,
  getNaturalKey: ({ id, baseUrl }) => baseUrl ?? id,
});

/** By provider: its record is here but its secret is not, as after a restore on another phone. */
export const useLostSecrets = create<Record<string, boolean>>(() => ({}));

/** Null where the provider takes no key, or its secret is gone. */
export async function readKey(key: ProviderKey): Promise<string | null> {
  const secret = key.keyRef && (await readSecret(key.keyRef, addressOf(key)));
  useLostSecrets.setState({ [key.id]: !!key.keyRef && !secret });
  return secret;
}

export function providersWithKeys(): string[] {
  const lost = useLostSecrets.getState();
  return providerKeys.all().flatMap(({ id }) => (lost[id] ? [] : id));
}

export function providerNameOf(provider: string): string {
  if (isBuiltInProvider(provider)) return BUILT_IN_PROVIDERS[provider].name;
  return providerKeys.get(provider)?.label ?? i18n.t('endpoint.title', { ns: 'providers' });
}
