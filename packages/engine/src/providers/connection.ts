import { Fault } from '../core';
import { cleanSecret, guardedFetch, type Fetch } from '../net';
import { BUILT_IN_PROVIDERS, isBuiltInProvider, type BuiltInProviderId } from './built-in';
import type { ProviderAccess } from './provider';

export type ProviderKind = BuiltInProviderId | 'custom';

export interface Connection {
  kind: ProviderKind;
  baseUrl: string;
  /** Empty for a custom endpoint that needs none. */
  apiKey: string;
  fetch: Fetch;
}

export function kindOf(provider: string): ProviderKind {
  return isBuiltInProvider(provider) ? provider : 'custom';
}

/** Checked here too, because fetch quotes a whole header value when it refuses one. */
function keyOf(kind: ProviderKind, given = ''): string {
  const cleaned = cleanSecret(given);
  if ('secret' in cleaned) return cleaned.secret;
  if (cleaned.problem !== 'empty') throw new Fault('key_rejected');
  if (kind !== 'custom') throw new Fault('key_missing');
  return '';
}

export function connect(access: ProviderAccess): Connection {
  const kind = kindOf(access.provider);
  const baseUrl = access.baseUrl ?? (kind === 'custom' ? '' : BUILT_IN_PROVIDERS[kind].baseUrl);
  if (!baseUrl) throw new Fault('key_missing');
  return {
    kind,
    baseUrl: baseUrl.replace(/\/+$/, ''),
    apiKey: keyOf(kind, access.apiKey),
    fetch: guardedFetch(access.fetch, baseUrl, kind === 'custom' ? 'unreachable' : 'offline'),
  };
}

/** Anthropic refuses a browser without this. The key is the user's own, on their own device. */
export const ANTHROPIC_DIRECT_ACCESS = { 'anthropic-dangerous-direct-browser-access': 'true' };
