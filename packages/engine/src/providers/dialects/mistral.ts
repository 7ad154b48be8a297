import { createMistral } from '@ai-sdk/mistral';

import type { Dialect } from './dialect';
import { knownToReason } from './reasoning';

export const dialect: Dialect = {
  languageModel: (settings, modelId) => createMistral(settings).chat(modelId),
  callOptions(request) {
    // Mistral has no efforts between these two.
    const reasoningEffort = request.effort === 'low' ? 'none' : 'high';
    return knownToReason(request) ? { providerOptions: { mistral: { reasoningEffort } } } : {};
  },
  bodyFields: (_body, { cacheKey }) => ({ prompt_cache_key: cacheKey }),
};
