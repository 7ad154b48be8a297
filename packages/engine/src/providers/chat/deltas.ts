import type { LanguageModelV3StreamPart } from '@ai-sdk/provider';

import { ThinkTags, type Delta } from './think-tags';

/** Turns a library's stream parts into what the user sees as it arrives. */
export class Deltas {
  private readonly tags?: ThinkTags;
  private reasoningId?: string;

  constructor(thinksInText = false) {
    if (thinksInText) this.tags = new ThinkTags();
  }

  of(part: LanguageModelV3StreamPart): Delta[] {
    if (part.type === 'text-delta' && part.delta) {
      this.reasoningId = undefined;
      return this.tags?.feed(part.delta) ?? [{ type: 'text', text: part.delta }];
    }
    if (part.type === 'reasoning-delta' && part.delta) {
      // Each summary opens with its title, which would run into the sentence before it.
      const gap = this.reasoningId && this.reasoningId !== part.id ? '\n\n' : '';
      this.reasoningId = part.id;
      return [{ type: 'reasoning', text: gap + part.delta }];
    }
    return part.type === 'finish' && this.tags ? this.tags.flush() : [];
  }
}
