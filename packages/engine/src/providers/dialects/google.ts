import { createGoogleGenerativeAI } from '@ai-sdk/google';

import type { Dialect, DialectRequest } from './dialect';
import { mayReason, THINKING_BUDGETS } from './reasoning';

function thinkingConfigOf(request: DialectRequest) {
  const { model, effort } = request;
  if (!mayReason(request)) return undefined;
  return model.modelId.startsWith('gemini-2')
    ? { includeThoughts: true, thinkingBudget: effort && THINKING_BUDGETS[effort] }
    : { includeThoughts: true, thinkingLevel: effort };
}

export const dialect: Dialect = {
  languageModel: (settings, modelId) => createGoogleGenerativeAI(settings).chat(modelId),
  callOptions: (request) => ({
    tools: undefined,
    providerOptions: { google: { thinkingConfig: thinkingConfigOf(request) } },
  }),
  // The library would squeeze schemas into the older `parameters` field, which refuses many.
  bodyFields(_body, { tools, forbidCalls }) {
    if (tools.length === 0) return {};
    const functionDeclarations = tools.map(({ name, description, inputSchema }) => ({
      name,
      description,
      parametersJsonSchema: inputSchema,
    }));
    return {
      tools: [{ functionDeclarations }],
      ...(forbidCalls && { toolConfig: { functionCallingConfig: { mode: 'NONE' } } }),
    };
  },
  endsByClosing: true,
};
