import { createOpenAI } from '@ai-sdk/openai';

import type { Dialect } from './dialect';
import { keepEncryptedReasoning } from './encrypted-reasoning';
import { effortOf, mayReason } from './reasoning';

const LONGEST_CACHE_KEY = 64;

export const dialect: Dialect = {
  languageModel: (settings, modelId) => createOpenAI(settings).responses(modelId),
  callOptions: (request) => ({
    // Unless told otherwise, OpenAI may make every optional argument required.
    tools: request.tools.map((tool) => ({ ...tool, strict: false })),
    providerOptions: {
      openai: {
        store: false,
        promptCacheKey: request.cacheKey?.slice(0, LONGEST_CACHE_KEY),
        reasoningEffort: effortOf(request),
        reasoningSummary:
          mayReason(request) && !request.without.includes('summary') ? 'auto' : undefined,
      },
    },
  }),
  keep: (parts) => keepEncryptedReasoning(parts, 'openai'),
};
