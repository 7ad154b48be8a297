import type { RoundPart } from '../chat/round-state';

/**
 * With storage off, the Responses format refuses reasoning that lacks its encrypted content. That
 * content holds it all, so the readable summary need not be kept twice.
 */
export function keepEncryptedReasoning(parts: RoundPart[], provider: string): RoundPart[] {
  return parts.flatMap<RoundPart>((part) => {
    if (part.type !== 'reasoning') return part;
    return part.meta?.[provider]?.reasoningEncryptedContent ? { ...part, text: '' } : [];
  });
}
