import { MODELS, type Model, type ProviderId } from './models';

/** Shorter than any page that a client asks for, so that it has to follow the cursor. */
const PAGE_SIZE = 3;
const CREATED = 1_780_000_000;

const entry = (id: string, owner: string) => ({
  id,
  object: 'model',
  created: CREATED,
  owned_by: owner,
});
const inputsOf = (model: Model) => (model.has('no-vision') ? ['text'] : ['text', 'image']);
const perToken = (perMillion: number) => (perMillion / 1e6).toFixed(10).replace(/\.?0+$/, '');
const pricingOf = ({ price: [input, output] }: Model) => ({
  prompt: perToken(input),
  completion: perToken(output),
  ...(input > 0 && { input_cache_read: perToken(input / 10) }),
});
const featuresOf = (model: Model) => [
  ...(model.has('no-tools') ? [] : ['tools']),
  ...(model.has('reasons') ? ['reasoning'] : []),
];

function bareList(provider: ProviderId, otherIds: string[] = []) {
  const ids = [...MODELS[provider].map(({ id }) => id), ...otherIds];
  return { object: 'list', data: ids.map((id) => entry(id, provider)) };
}

function anthropicPage(afterId?: string) {
  const start = MODELS.anthropic.findIndex(({ id }) => id === afterId) + 1;
  const data = MODELS.anthropic.slice(start, start + PAGE_SIZE).map((model) => ({
    type: 'model',
    id: model.id,
    display_name: model.name,
    created_at: new Date(CREATED * 1000).toISOString(),
    max_input_tokens: model.contextTokens,
    max_tokens: model.outputTokens,
    capabilities: {
      image_input: { supported: true },
      pdf_input: { supported: true },
      effort: { supported: model.has('adaptive-thinking') },
      thinking: {
        supported: true,
        types: {
          adaptive: { supported: model.has('adaptive-thinking') },
          enabled: { supported: model.has('budget-thinking') },
        },
      },
    },
  }));
  const has_more = start + PAGE_SIZE < MODELS.anthropic.length;
  return { data, has_more, first_id: data[0]?.id, last_id: data.at(-1)?.id };
}

function geminiPage(pageToken?: string) {
  const other = (id: string, method: string) => ({
    name: `models/${id}`,
    displayName: id,
    inputTokenLimit: 8192,
    outputTokenLimit: 8192,
    supportedGenerationMethods: [method, 'countTokens'],
  });
  const all = [
    other('gemini-2.5-flash-preview-tts', 'generateContent'),
    ...MODELS.google.map((model) => ({
      ...other(model.id, 'generateContent'),
      displayName: model.name,
      inputTokenLimit: model.contextTokens,
      outputTokenLimit: model.outputTokens,
      ...(model.has('reasons') && { thinking: true }),
    })),
    other('gemini-2.5-flash-image', 'generateContent'),
    other('gemini-embedding-001', 'embedContent'),
  ];
  const start = Number(pageToken ?? 0);
  const next = start + PAGE_SIZE;
  return { models: all.slice(start, next), ...(next < all.length && { nextPageToken: `${next}` }) };
}

function openRouterEntry(model: Model) {
  return {
    id: model.id,
    name: model.name,
    created: CREATED,
    context_length: model.contextTokens,
    architecture: {
      input_modalities: [...inputsOf(model), ...(model.has('no-vision') ? [] : ['file'])],
      output_modalities: ['text'],
    },
    pricing: pricingOf(model),
    top_provider: {
      context_length: model.contextTokens,
      max_completion_tokens: model.outputTokens,
    },
    supported_parameters: ['max_tokens', ...featuresOf(model)],
    ...(model.has('reasons') && {
      reasoning: { mandatory: false, supported_efforts: ['high', 'medium', 'low'] },
    }),
  };
}

function mistralEntry(id: string, model?: Model) {
  return {
    ...entry(id, 'mistralai'),
    name: model?.name ?? id,
    aliases: model ? [model.id, model.name].filter((alias) => alias !== id) : [],
    deprecation: null,
    max_context_length: model?.contextTokens ?? 8192,
    capabilities: {
      completion_chat: Boolean(model),
      function_calling: Boolean(model),
      vision: Boolean(model),
      reasoning: Boolean(model?.has('reasons')),
    },
  };
}

function groqEntry(id: string, input: string, output: string) {
  return {
    ...entry(id, 'Groq'),
    active: true,
    context_window: 512,
    max_completion_tokens: 512,
    input_modalities: [input],
    output_modalities: [output],
  };
}

/** What `GET /models` answers, entries that cannot chat included. */
export const MODEL_LISTS: Record<ProviderId, (query: Record<string, string>) => object> = {
  openai: () =>
    bareList('openai', [
      'text-embedding-3-small',
      'whisper-1',
      'gpt-4o-mini-tts',
      'gpt-realtime',
      'gpt-image-1',
      'gpt-3.5-turbo-instruct',
      'omni-moderation-latest',
    ]),
  anthropic: (query) => anthropicPage(query.after_id),
  google: (query) => geminiPage(query.pageToken),
  openrouter: () => {
    const [first] = MODELS.openrouter;
    const batch = { ...first, id: `${first.id}:batch`, name: `${first.name} (batch)` };
    return { data: [...MODELS.openrouter, batch].map(openRouterEntry) };
  },
  xai: () => bareList('xai', ['grok-imagine-image', 'grok-imagine-video']),
  mistral: () => ({
    object: 'list',
    data: [
      ...MODELS.mistral.flatMap((model) =>
        [model.id, model.name].map((id) => mistralEntry(id, model)),
      ),
      mistralEntry('mistral-embed'),
    ],
  }),
  groq: () => ({
    object: 'list',
    data: [
      groqEntry('whisper-large-v3', 'audio', 'transcription'),
      groqEntry('meta-llama/llama-prompt-guard-2-86m', 'text', 'text'),
      ...MODELS.groq.map((model) => ({
        ...groqEntry(model.id, 'text', 'text'),
        name: model.name,
        context_window: model.contextTokens,
        max_completion_tokens: model.outputTokens,
        pricing: pricingOf(model),
        supported_features: featuresOf(model),
      })),
    ],
  }),
  deepseek: () => bareList('deepseek'),
  custom: () => ({
    object: 'list',
    data: [
      ...MODELS.custom.map(({ id, contextTokens }) => ({
        ...entry(id, 'local'),
        max_model_len: contextTokens,
      })),
      entry('nomic-embed-text', 'local'),
    ],
  }),
};

/** xAI's richer list, with prices in US cents for 100 million tokens. */
export const XAI_LANGUAGE_MODELS = {
  models: MODELS.xai.map((model) => ({
    ...entry(model.id, 'xai'),
    aliases: [],
    input_modalities: inputsOf(model),
    output_modalities: ['text'],
    prompt_text_token_price: model.price[0] * 10_000,
    completion_text_token_price: model.price[1] * 10_000,
  })),
};
