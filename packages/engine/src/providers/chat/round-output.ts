import type { LanguageModelV3StreamPart, SharedV3ProviderMetadata } from '@ai-sdk/provider';

import { isJsonObject, parseJson } from '../../core';
import type { ModelEvent } from '../provider';
import { claimCallId } from './call-id';
import type { RoundPart } from './round-state';
import type { WireWatch } from './wire-watch';

export type FinishPart = Extract<LanguageModelV3StreamPart, { type: 'finish' }>;
type CallEvent = Extract<ModelEvent, { type: 'call' }>;

interface Block {
  type: RoundPart['type'];
  id: string;
  /** Text, reasoning, or a call's arguments as they arrived. */
  text: string;
  name: string;
  closed: boolean;
  meta?: SharedV3ProviderMetadata;
}

function callEventOf({ id, name, text: rawArgs }: Block, mayBeCut: boolean): CallEvent {
  // No arguments are written as nothing or as null, but a call cut before its first is empty too.
  const args = /^\s*(null)?\s*$/.test(rawArgs) && !mayBeCut ? {} : parseJson(rawArgs);
  if (isJsonObject(args)) return { type: 'call', call: { id, name, args } };
  const broken = { cause: mayBeCut ? 'cut_off' : 'malformed', rawArgs } as const;
  return { type: 'call', call: { id, name, args: {} }, broken };
}

/** Gathers the blocks of one round from a library's stream parts. */
export class RoundOutput {
  finish?: FinishPart;
  private readonly blocks: Block[] = [];

  constructor(private readonly wire: WireWatch) {}

  take(part: LanguageModelV3StreamPart) {
    switch (part.type) {
      case 'text-delta':
        this.blockFor('text', part).text += part.delta;
        break;
      case 'reasoning-delta':
        this.blockFor('reasoning', part).text += part.delta;
        break;
      case 'tool-input-delta':
        this.blockFor('call', part).text += part.delta;
        break;
      case 'text-start':
      case 'text-end':
        this.blockFor('text', part);
        break;
      case 'reasoning-start':
      case 'reasoning-end':
        this.blockFor('reasoning', part);
        break;
      case 'tool-input-start':
        this.blockFor('call', part).name = part.toolName;
        break;
      case 'tool-call': {
        const block = this.blockFor('call', { ...part, id: part.toolCallId });
        block.name = part.toolName;
        block.closed = true;
        // Some libraries put `{}` in place of arguments that were cut off or would not parse.
        block.text =
          part.input === '{}' ? (this.wire.getRawArguments(block.id) ?? block.text) : part.input;
        break;
      }
      case 'finish':
        this.finish = part;
        break;
      default:
    }
  }

  /** The round's calls, each with an id of its own, and the parts that its state is made from. */
  settle(endedEarly: boolean): { calls: CallEvent[]; parts: RoundPart[] } {
    const calls: CallEvent[] = [];
    const ids = new Set<string>();
    const lastCall = this.blocks.findLast(({ type }) => type === 'call');
    const parts = this.blocks.map((block): RoundPart => {
      const { type, text, meta } = block;
      if (type === 'text') return { type, length: text.length, meta };
      if (type === 'reasoning') return { type, text, meta };
      const id = claimCallId(ids, block.id);
      calls.push(callEventOf({ ...block, id }, endedEarly && block === lastCall));
      return { type, id, meta };
    });
    return { calls, parts };
  }

  private blockFor(
    type: Block['type'],
    { id, providerMetadata }: { id: string; providerMetadata?: SharedV3ProviderMetadata },
  ): Block {
    let block = this.blocks.findLast((each) => each.id === id && each.type === type);
    if (!block || block.closed) {
      block = { type, id, text: '', name: '', closed: false };
      this.blocks.push(block);
    }
    if (providerMetadata) block.meta = providerMetadata;
    return block;
  }
}
