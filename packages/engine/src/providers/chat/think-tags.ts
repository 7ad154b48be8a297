import type { ModelEvent } from '../provider';

export type Delta = Extract<ModelEvent, { text: string }>;

const OPEN = '<think>';
const CLOSE = '</think>';

/** Parts reasoning from the answer where a reply's text opens with a `<think>` block. */
export class ThinkTags {
  private place: 'before' | 'inside' | 'after' | 'answer' = 'before';
  private held = '';

  feed(delta: string): Delta[] {
    if (this.place === 'answer') return [{ type: 'text', text: delta }];
    const text = this.held + delta;
    this.held = '';
    if (this.place === 'inside') return this.feedReasoning(text);
    const start = text.trimStart();
    if (this.place === 'before' && start.startsWith(OPEN)) {
      this.place = 'inside';
      return this.feed(start.slice(OPEN.length));
    }
    this.held = this.place === 'before' ? text : start;
    if (this.place === 'before' ? OPEN.startsWith(start) : !start) return [];
    this.place = 'answer';
    return this.flush();
  }

  /** Gives up what was held back as the possible start of a tag. */
  flush(): Delta[] {
    const text = this.held;
    this.held = '';
    return text ? [{ type: this.place === 'inside' ? 'reasoning' : 'text', text }] : [];
  }

  private feedReasoning(text: string): Delta[] {
    const closeAt = text.indexOf(CLOSE);
    const tagAt = closeAt >= 0 ? closeAt : text.lastIndexOf('<');
    const isTag = closeAt >= 0 || (tagAt >= 0 && CLOSE.startsWith(text.slice(tagAt)));
    this.held = isTag ? text.slice(0, tagAt) : text;
    const reasoning = this.flush();
    if (closeAt < 0) {
      this.held = isTag ? text.slice(tagAt) : '';
      return reasoning;
    }
    this.place = 'after';
    return [...reasoning, ...this.feed(text.slice(closeAt + CLOSE.length))];
  }
}
