import { createGroq } from '@ai-sdk/groq';

import type { Dialect } from './dialect';
import { knownToReason } from './reasoning';

export const dialect: Dialect = {
  languageModel: (settings, modelId) => createGroq(settings).languageModel(modelId),
  callOptions(request) {
    const groq = request.model.modelId.includes('gpt-oss')
      ? { reasoningEffort: request.effort }
      : { reasoningFormat: 'parsed' };
    return knownToReason(request) ? { providerOptions: { groq } } : {};
  },
  thinksInText: true,
};
