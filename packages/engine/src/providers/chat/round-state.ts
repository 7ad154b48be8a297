import type { LanguageModelV3Message, SharedV3ProviderMetadata } from '@ai-sdk/provider';
import { z } from 'zod/v4';

import { isJsonObject, type Json } from '../../core';
import type { ModelRef, ProviderState } from '../../transcript';
import type { ModelMessage } from '../provider';

export type AssistantMessage = Extract<ModelMessage, { role: 'assistant' }>;
type AssistantContent = Extract<LanguageModelV3Message, { role: 'assistant' }>['content'];

const meta = z.custom<SharedV3ProviderMetadata>(isJsonObject).optional();

/**
 * A round's state is the order of its parts, with what the provider attached to each. Its text and
 * arguments are in the transcript already, so they are only pointed at.
 */
const partsSchema = z.array(
  z.discriminatedUnion('type', [
    z.object({ type: z.literal('reasoning'), text: z.string(), meta }),
    z.object({ type: z.literal('text'), length: z.number(), meta }),
    z.object({ type: z.literal('call'), id: z.string(), meta }),
  ]),
);

export type RoundPart = z.infer<typeof partsSchema>[number];

export function stateOf(model: ModelRef, parts: RoundPart[]): ProviderState | undefined {
  if (parts.every((part) => part.type === 'text' && !part.meta)) return undefined;
  // The libraries leave `undefined` in their metadata, which would not survive storage.
  const data = JSON.parse(JSON.stringify(parts)) as Json;
  return { provider: model.provider, modelId: model.modelId, data };
}

/** The parts of a round that `model` itself made, if the message still holds all of its calls. */
export function ownParts({ state, calls }: AssistantMessage, model: ModelRef) {
  if (state?.provider !== model.provider || state.modelId !== model.modelId) return undefined;
  const parts = partsSchema.safeParse(state.data).data;
  const made = parts?.filter((part) => part.type === 'call');
  const whole = made?.length === calls.length && made.every(({ id }, at) => id === calls[at]?.id);
  return whole ? parts : undefined;
}

/** Lays a message's text and calls out as `parts` describes, or plainly where there are none. */
export function assistantContent(
  { text, calls }: AssistantMessage,
  parts: RoundPart[] = calls.map(({ id }) => ({ type: 'call', id })),
): AssistantContent {
  const content: AssistantContent = [];
  const lastText = parts.findLast((part) => part.type === 'text');
  let rest = text;
  let callsPlaced = 0;
  const placeText = (length: number, providerOptions?: SharedV3ProviderMetadata) => {
    const piece = rest.slice(0, length);
    rest = rest.slice(length);
    if (piece.trim()) content.push({ type: 'text', text: piece, providerOptions });
  };
  for (const part of parts) {
    if (part.type === 'reasoning') {
      content.push({ type: 'reasoning', text: part.text, providerOptions: part.meta });
    } else if (part.type === 'text') {
      placeText(part === lastText ? Infinity : part.length, part.meta);
    } else {
      if (!lastText) placeText(Infinity);
      const call = calls[callsPlaced++];
      if (!call) continue;
      const { id: toolCallId, name: toolName, args: input } = call;
      content.push({ type: 'tool-call', toolCallId, toolName, input, providerOptions: part.meta });
    }
  }
  placeText(Infinity);
  // Reasoning that led to nothing is refused.
  while (content.at(-1)?.type === 'reasoning') content.pop();
  return content;
}
