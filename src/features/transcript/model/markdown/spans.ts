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

interface MathSpan {
  type: 'math';
  tex: string;
}

export type Span = TextSpan | MathSpan;

/** Inline content that is too large for a line of text, so it is rendered between lines. */
export type Embed = MathSpan | { type: 'image'; address: string; description: string };

/** The spans that precede an embed, or the end of the block. */
interface Passage {
  spans: Span[];
  embed?: Embed;
}

const POSSIBLE_MARKUP = /[\n*_~`[<&\\$@]|:\/\//;
const LINE_BREAK_TAG = /<br ?\/?>/gi;
/** Only the next character tells whether these open emphasis, start a price or end a formula. */
const TRAILING_DELIMITERS = /[*$]{1,5}$/;
/** These lines are a paragraph until the table's delimiter row is complete. */
const INCOMPLETE_TABLE_HEADER = /(?:^|\n)\|.*(?:\n\|.*)?$/;

/** Native text has a fixed line height, and cannot wrap or scroll an inline view. */
const TALL_FORMULA = /\\(?:begin|[cd]frac|displaystyle|limits|overbrace|underbrace)(?![a-z])/;
const MAX_INLINE_TEX_LENGTH = 100;

const isEmbeddedFormula = (tex: string) =>
  tex.length > MAX_INLINE_TEX_LENGTH || TALL_FORMULA.test(tex);

/** Closes or hides the unterminated markup at the end of a streaming `source`. */
function repairMarkup(source: string): string {
  return remend(source.replace(INCOMPLETE_TABLE_HEADER, '').replace(TRAILING_DELIMITERS, ''), {
    linkMode: 'text-only',
    pendingInlineMarkers: true,
    cjkAutolinkBoundary: true,
    katex: false,
    htmlTags: false,
    setextHeadings: false,
    comparisonOperators: false,
  });
}

interface InlineOptions {
  references: References;
  /** The block is still streaming. */
  live?: boolean;
  /** The source is a table cell, where `<br>` is the only way to break a line. */
  inCell?: boolean;
}

/** Parses a block's text into flat spans, so that nested markup never nests rendered elements. */
export function parseInline(
  source: string,
  { references, live, inCell }: InlineOptions,
): Passage[] {
  const markup = live ? repairMarkup(source) : source;
  if (!POSSIBLE_MARKUP.test(markup)) return [{ spans: [{ type: 'text', text: markup }] }];

  const passages: Passage[] = [];
  let spans: Span[] = [];
  let href: string | undefined;
  const depths = { strong: 0, em: 0, s: 0 };

  function addText(content: string, code = false) {
    const text = spans.length === 0 && !code ? content.trimStart() : content;
    if (!text) return;
    spans.push({
      type: 'text',
      text,
      bold: depths.strong > 0,
      italic: depths.em > 0,
      struck: depths.s > 0,
      code,
      href,
    });
  }

  function addEmbed(embed: Embed) {
    const lastVisibleIndex = spans.findLastIndex(
      (span) => span.type === 'math' || span.text.trim(),
    );
    passages.push({ spans: spans.slice(0, lastVisibleIndex + 1), embed });
    spans = [];
  }

  for (const token of inlineParser.parseInline(markup, { references })[0]?.children ?? []) {
    const { type, tag, content } = token;
    if (tag === 'strong' || tag === 'em' || tag === 's') depths[tag] += token.nesting;
    else if (tag === 'a') href = [token.attrGet('href') ?? ''].find(canOpen);
    else if (tag === 'br') addText('\n');
    else if (tag === 'code') addText(content, true);
    else if (tag === 'img')
      addEmbed({ type: 'image', address: token.attrGet('src') ?? '', description: content });
    else if (type === 'math' && isEmbeddedFormula(content)) addEmbed({ type, tex: content });
    else if (type === 'math') spans.push({ type, tex: content });
    else addText(inCell ? content.replace(LINE_BREAK_TAG, '\n') : content);
  }
  return spans.length > 0 || passages.length === 0 ? [...passages, { spans }] : passages;
}
