import remend from 'remend';

import { canOpen } from '../links';
import { inlineParser, type References } from './parser';

export interface TextSpan {
  type: 'text';
  text: string;
  bold?: boolean;
  italic?: boolean;
  struck?: boolean;
  code?: boolean;
  href?: string;
}

export type Span = TextSpan | { type: 'math'; tex: string };

/** Words up to an image, which cannot be drawn inside a line. */
export interface Passage {
  spans: Span[];
  image?: { address: string; description: string };
}

const MAY_HOLD_MARKUP = /[\n*_~`[<&\\$@]|:\/\//;
const LINE_BREAK_TAG = /<br ?\/?>/gi;

/** Closes what is half written. A last dollar sign waits for what tells a price from a formula. */
function repair(source: string): string {
  return remend(source.replace(/\${1,2}$/, ''), {
    linkMode: 'text-only',
    pendingInlineMarkers: true,
    katex: false,
    htmlTags: false,
    setextHeadings: false,
    comparisonOperators: false,
  });
}

interface Reading {
  references: References;
  /** More of it is on its way. */
  live?: boolean;
  /** A table's cell, where `<br>` is the only way to break a line. */
  inCell?: boolean;
}

/** A block's words as flat spans, so that no depth of markup nests what is drawn. */
export function passagesOf(source: string, { references, live, inCell }: Reading): Passage[] {
  if (!MAY_HOLD_MARKUP.test(source)) return [{ spans: [{ type: 'text', text: source }] }];

  const passages: Passage[] = [];
  let spans: Span[] = [];
  let href: string | undefined;
  const open = { strong: 0, em: 0, s: 0 };
  const addText = (text: string, code = false) => {
    if (text)
      spans.push({
        type: 'text',
        text,
        bold: open.strong > 0,
        italic: open.em > 0,
        struck: open.s > 0,
        code,
        href,
      });
  };

  for (const token of inlineParser.parseInline(live ? repair(source) : source, { references })[0]
    ?.children ?? []) {
    const { type, tag, content } = token;
    if (tag === 'strong' || tag === 'em' || tag === 's') open[tag] += token.nesting;
    else if (tag === 'a') href = [token.attrGet('href') ?? ''].find(canOpen);
    else if (tag === 'br') addText(spans.length > 0 ? '\n' : '');
    else if (tag === 'code') addText(content, true);
    else if (type === 'math') spans.push({ type: 'math', tex: content });
    else if (type === 'image') {
      const end = spans.findLastIndex((span) => span.type === 'math' || span.text.trim());
      passages.push({
        spans: spans.slice(0, end + 1),
        image: { address: token.attrGet('src') ?? '', description: content },
      });
      spans = [];
    } else addText(inCell ? content.replace(LINE_BREAK_TAG, '\n') : content);
  }
  return spans.length > 0 || passages.length === 0 ? [...passages, { spans }] : passages;
}
