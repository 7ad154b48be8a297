import { createDeepSeek } from '@ai-sdk/deepseek';

import { isJsonObject } from '../../core';
import { listAt } from '../wire-json';
import type { Dialect } from './dialect';
import { effortOf } from './reasoning';

export const dialect: Dialect = {
  languageModel: (settings, modelId) => createDeepSeek(settings).chat(modelId),
  callOptions: (request) => ({
    providerOptions: { deepseek: { reasoningEffort: effortOf(request) } },
  }),
  // Every assistant message needs its reasoning. The library sends it only for names that it knows.
  bodyFields(body, { prompt }) {
    const reasonings = prompt
      .filter((message) => message.role === 'assistant')
      .map(({ content }) => content.map((part) => (part.type === 'reasoning' ? part.text : '')));
    const messages = listAt(body, 'messages')?.map((message) =>
      isJsonObject(message) && message.role === 'assistant'
        ? { ...message, reasoning_content: reasonings.shift()?.join('') }
        : message,
    );
    return { messages };
  },
  keep: (parts) => parts,
};
