import type { BuiltInProviderId } from '@consort/engine/providers';

export type ProviderId = BuiltInProviderId | 'custom';

/** The ways in which one model differs from its provider's others. */
type Trait =
  | 'reasons'
  | 'no-tools'
  | 'no-vision'
  | 'no-sampling'
  | 'no-prefill'
  | 'no-effort'
  | 'adaptive-thinking'
  | 'budget-thinking'
  | 'bound-thinking'
  | 'signs-calls'
  | 'responses-only'
  | 'needs-verification';

export interface Model {
  id: string;
  name: string;
  has: (trait: Trait) => boolean;
  contextTokens: number;
  outputTokens: number;
  tokensPerMinute?: number;
  /** US dollars for a million tokens in and out. */
  price: [number, number];
}

function model(id: string, name: string, traits: Trait[] = [], limits?: Partial<Model>): Model {
  const has = (trait: Trait) => traits.includes(trait);
  return {
    id,
    name,
    has,
    contextTokens: 1_000_000,
    outputTokens: 64_000,
    price: [3, 15],
    ...limits,
  };
}

const SMALL = { contextTokens: 4096, outputTokens: 1024 };
const RECENT_CLAUDE: Trait[] = ['reasons', 'adaptive-thinking', 'no-prefill'];

/** Most ids are real ones, because client libraries choose what to send by a model's id. */
export const MODELS: Record<ProviderId, [Model, ...Model[]]> = {
  openai: [
    model('gpt-5.4', 'GPT-5.4', ['reasons', 'no-sampling']),
    model('gpt-5.4-pro', 'GPT-5.4 Pro', ['reasons', 'no-sampling', 'responses-only']),
    model('o3', 'o3', ['reasons', 'no-sampling', 'needs-verification']),
    model('gpt-4o', 'GPT-4o'),
  ],
  anthropic: [
    model('claude-sonnet-4-6', 'Claude Sonnet 4.6', [...RECENT_CLAUDE, 'budget-thinking']),
    model('claude-opus-4-7', 'Claude Opus 4.7', [...RECENT_CLAUDE, 'no-sampling']),
    model('claude-fable-5-1', 'Claude Fable 5.1', [
      ...RECENT_CLAUDE,
      'no-sampling',
      'bound-thinking',
    ]),
    model('claude-haiku-4-5', 'Claude Haiku 4.5', ['reasons', 'budget-thinking']),
  ],
  google: [
    model('gemini-3-flash-preview', 'Gemini 3 Flash Preview', ['reasons', 'signs-calls']),
    model('gemini-2.5-flash', 'Gemini 2.5 Flash', ['reasons', 'no-effort']),
    model('gemini-2.0-flash', 'Gemini 2.0 Flash'),
  ],
  openrouter: [
    model('anthropic/claude-sonnet-4.6', 'Anthropic: Claude Sonnet 4.6', RECENT_CLAUDE),
    model('openrouter/auto', 'Auto Router', [], { price: [-1e6, -1e6] }),
    model('stand-in/text-only', 'Text Only', ['no-tools', 'no-vision'], { price: [0.1, 0.2] }),
    model('stand-in/small-context', 'Small Context', [], { ...SMALL, price: [0, 0] }),
  ],
  xai: [
    model('grok-4.5', 'Grok 4.5', ['reasons']),
    model('grok-4.20-reasoning', 'Grok 4.20', ['reasons', 'no-effort']),
  ],
  mistral: [
    model('mistral-small-latest', 'mistral-small-2603', ['reasons']),
    model('mistral-large-latest', 'mistral-large-2512'),
  ],
  groq: [
    model('openai/gpt-oss-120b', 'GPT OSS 120B', ['reasons', 'no-vision'], { price: [0.15, 0.6] }),
    model('qwen/qwen3-32b', 'Qwen3 32B', ['reasons', 'no-vision'], { tokensPerMinute: 6000 }),
    model('llama-3.3-70b-versatile', 'Llama 3.3 70B', ['no-vision'], { price: [0.59, 0.79] }),
  ],
  deepseek: [model('deepseek-v4-flash', 'DeepSeek V4 Flash', ['reasons', 'no-vision'])],
  custom: [
    model('stand-in', 'Stand-in', ['reasons']),
    model('stand-in-small', 'Small stand-in', [], SMALL),
  ],
};

export const PROVIDER_IDS = Object.keys(MODELS) as ProviderId[];

/** A model of each provider that reasons and calls tools. */
export const TEST_MODELS = Object.fromEntries(
  Object.entries(MODELS).map(([provider, [first]]) => [provider, first.id]),
) as Record<ProviderId, string>;

/** OpenRouter passes a request on, so the rules of the model's maker apply. */
export function makerOf(provider: ProviderId, { id }: Model): ProviderId {
  return provider === 'openrouter' && id.startsWith('anthropic/') ? 'anthropic' : provider;
}
