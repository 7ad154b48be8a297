import { createXai } from '@ai-sdk/xai';

import type { Dialect } from './dialect';
import { keepEncryptedReasoning } from './encrypted-reasoning';
import { effortOf } from './reasoning';

export const dialect: Dialect = {
  languageModel: (settings, modelId) => createXai(settings).responses(modelId),
  callOptions: (request) => ({
    headers: { 'x-grok-conv-id': request.cacheKey && encodeURIComponent(request.cacheKey) },
    providerOptions: {
      xai: {
        store: false,
        // A model with "reasoning" in its name has its effort fixed.
        reasoningEffort: request.model.modelId.includes('reasoning')
          ? undefined
          : effortOf(request),
      },
    },
  }),
  keep: (parts) => keepEncryptedReasoning(parts, 'xai'),
};
