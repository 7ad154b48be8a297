import { useMemo } from 'react';

import { compareNames } from '@/i18n';

import { providerKeys, useLostSecrets, type ProviderKey } from '../model/keys';

export function useProviderKeys(): ProviderKey[] {
  const keys = providerKeys.useAll();
  return useMemo(() => [...keys].sort((a, b) => compareNames(a.label, b.label)), [keys]);
}

export function useHasKey(provider: string | undefined): boolean {
  const key = providerKeys.useOne(provider);
  return useLostSecrets((lost) => !!key && !lost[key.id]);
}
