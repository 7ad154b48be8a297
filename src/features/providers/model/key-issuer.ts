import type { BuiltInProviderId } from '@consort/engine/providers';

const PREFIXES: [prefix: string, issuer: BuiltInProviderId][] = [
  ['sk-ant-', 'anthropic'],
  ['sk-or-', 'openrouter'],
  ['sk-proj-', 'openai'],
  ['sk-svcacct-', 'openai'],
  ['AIzaSy', 'google'],
  ['xai-', 'xai'],
  ['gsk_', 'groq'],
];

/** Whose key this is, where its form says so. It must not be tested against anyone else. */
export function issuerOf(key: string): BuiltInProviderId | undefined {
  return PREFIXES.find(([prefix]) => key.startsWith(prefix))?.[1];
}
