interface BuiltInProvider {
  name: string;
  baseUrl: string;
  /** Where a user makes a key. */
  keysUrl: string;
}

export const BUILT_IN_PROVIDERS = {
  openai: {
    name: 'OpenAI',
    baseUrl: 'https://api.openai.com/v1',
    keysUrl: 'https://platform.openai.com/api-keys',
  },
  anthropic: {
    name: 'Anthropic',
    baseUrl: 'https://api.anthropic.com/v1',
    keysUrl: 'https://platform.claude.com/settings/keys',
  },
  google: {
    name: 'Google',
    baseUrl: 'https://generativelanguage.googleapis.com/v1beta',
    keysUrl: 'https://aistudio.google.com/apikey',
  },
  openrouter: {
    name: 'OpenRouter',
    baseUrl: 'https://openrouter.ai/api/v1',
    keysUrl: 'https://openrouter.ai/keys',
  },
  xai: { name: 'xAI', baseUrl: 'https://api.x.ai/v1', keysUrl: 'https://console.x.ai' },
  mistral: {
    name: 'Mistral',
    baseUrl: 'https://api.mistral.ai/v1',
    keysUrl: 'https://console.mistral.ai/api-keys',
  },
  groq: {
    name: 'Groq',
    baseUrl: 'https://api.groq.com/openai/v1',
    keysUrl: 'https://console.groq.com/keys',
  },
  deepseek: {
    name: 'DeepSeek',
    baseUrl: 'https://api.deepseek.com',
    keysUrl: 'https://platform.deepseek.com/api_keys',
  },
} as const satisfies Record<string, BuiltInProvider>;

export type BuiltInProviderId = keyof typeof BUILT_IN_PROVIDERS;

export const BUILT_IN_PROVIDER_IDS = Object.keys(BUILT_IN_PROVIDERS) as BuiltInProviderId[];

export function isBuiltInProvider(provider: string): provider is BuiltInProviderId {
  return Object.hasOwn(BUILT_IN_PROVIDERS, provider);
}
