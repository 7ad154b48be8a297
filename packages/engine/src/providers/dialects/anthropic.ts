import { createAnthropic, type AnthropicProviderOptions } from '@ai-sdk/anthropic';

import { ANTHROPIC_DIRECT_ACCESS } from '../connection';
import type { Dialect, DialectRequest } from './dialect';
import { mayReason, THINKING_BUDGETS } from './reasoning';

/** The limit is required, and counts against the context, so it is not the model's whole ceiling. */
const OUTPUT_LIMIT = 32_000;

/** Claude 4.5 and earlier, for when the model list is not at hand. */
const TAKES_BUDGET = /^claude-(3|\w+-4(-[015])?(-\d{8})?$)/;
const BEFORE_BOUND_THINKING = /^claude-\w+-4-/;

function thinkingOf(request: DialectRequest, limit: number): AnthropicProviderOptions {
  const { model, effort } = request;
  if (!mayReason(request)) return {};
  if (model.reasoning ? model.reasoning === 'budget' : TAKES_BUDGET.test(model.modelId)) {
    const budgetTokens = Math.min(THINKING_BUDGETS[effort ?? 'medium'], Math.floor(limit / 2));
    return { thinking: { type: 'enabled', budgetTokens } };
  }
  // Thinking is bound to the tools and messages before it, which a chat is free to change.
  const blockBinding = BEFORE_BOUND_THINKING.test(model.modelId)
    ? undefined
    : ({ prefixMismatchBehavior: 'drop_block' } as const);
  return { effort, thinking: { type: 'adaptive', display: 'summarized', blockBinding } };
}

export const dialect: Dialect = {
  languageModel: (settings, modelId) => createAnthropic(settings).messages(modelId),
  callOptions(request) {
    const limit = Math.min(OUTPUT_LIMIT, request.model.maxOutputTokens ?? OUTPUT_LIMIT);
    const { thinking, effort } = thinkingOf(request, limit);
    const budget = thinking && 'budgetTokens' in thinking ? (thinking.budgetTokens ?? 0) : 0;
    return {
      headers: ANTHROPIC_DIRECT_ACCESS,
      // The library adds the budget back.
      maxOutputTokens: limit - budget,
      providerOptions: {
        anthropic: { thinking, effort, cacheControl: { type: 'ephemeral' }, toolStreaming: false },
      },
    };
  },
};
