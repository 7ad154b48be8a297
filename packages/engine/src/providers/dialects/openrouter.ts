import { createOpenRouter } from '@openrouter/ai-sdk-provider';

import type { Dialect } from './dialect';
import { knownToReason } from './reasoning';

/** With no limit, credit is checked against the model's ceiling and a low balance cannot say "hi". */
const OUTPUT_LIMIT = 16_384;
const OUTPUT_SHARE_OF_CONTEXT = 1 / 4;

export const dialect: Dialect = {
  languageModel: (settings, modelId) => createOpenRouter(settings).chat(modelId),
  callOptions(request) {
    const { modelId, maxOutputTokens = Infinity, contextTokens = Infinity } = request.model;
    return {
      maxOutputTokens: Math.floor(
        Math.min(OUTPUT_LIMIT, maxOutputTokens, contextTokens * OUTPUT_SHARE_OF_CONTEXT),
      ),
      providerOptions: {
        openrouter: {
          session_id: request.cacheKey,
          ...(modelId.includes('anthropic/') && { cache_control: { type: 'ephemeral' } }),
          ...(knownToReason(request) && { reasoning: { effort: request.effort ?? 'medium' } }),
        },
      },
    };
  },
  // The library repeats `reasoning_details` on several parts. Only its last copy is whole.
  keep(parts, finish) {
    const details = finish?.openrouter?.reasoning_details;
    const answer = parts
      .filter((part) => part.type !== 'reasoning')
      .map(({ meta, ...part }) => part);
    if (!Array.isArray(details) || details.length === 0) return answer;
    const meta = { openrouter: { reasoning_details: details } };
    return [{ type: 'reasoning', text: '', meta }, ...answer];
  },
};
