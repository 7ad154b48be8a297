import { createOpenAICompatible } from '@ai-sdk/openai-compatible';

import type { Dialect } from './dialect';
import { effortOf } from './reasoning';

export const dialect: Dialect = {
  languageModel: (settings, modelId) =>
    createOpenAICompatible({ ...settings, name: 'custom', includeUsage: true }).chatModel(modelId),
  callOptions: (request) => ({
    providerOptions: { custom: { reasoningEffort: effortOf(request) } },
  }),
  // Reasoning models want their reasoning back beside their calls, and nowhere else. A gateway to
  // Gemini signs calls too, and the library sends a signature back only under Google's name.
  keep: (parts) =>
    parts.some((part) => part.type === 'call')
      ? parts.map((part) =>
          part.meta?.custom ? { ...part, meta: { google: part.meta.custom } } : part,
        )
      : [],
  endsByClosing: true,
  thinksInText: true,
};
