import type { Block } from '@/features/transcript/model/markdown/blocks';
import {
  createMarkdownParser,
  type MarkdownDocument,
} from '@/features/transcript/model/markdown/document';
import { parseInline, type Embed, type Span } from '@/features/transcript/model/markdown/spans';

const wrapInTag = (tag: string, content: string) => `<${tag}>${content}</${tag.split(' ')[0]}>`;

function formatSpan(span: Span): string {
  if (span.type === 'math') return wrapInTag('math', span.tex);
  const tags = [
    span.code && 'code',
    span.struck && 's',
    span.italic && 'i',
    span.bold && 'b',
    span.href && `a ${span.href}`,
  ];
  return tags.reduce<string>(
    (content, tag) => (tag ? wrapInTag(tag, content) : content),
    span.text,
  );
}

const formatEmbed = (embed: Embed) =>
  embed.type === 'image' ? `<img ${embed.address}>` : wrapInTag('display', embed.tex);

/** Serializes a parsed document as HTML-like markup, with one line for each top-level block. */
export function formatDocument({ runs, references }: MarkdownDocument, streaming = false): string {
  const formatText = (source: string, live: boolean, inCell = false) =>
    parseInline(source, { references, live, inCell })
      .map(({ spans, embed }) => spans.map(formatSpan).join('') + (embed ? formatEmbed(embed) : ''))
      .join('');

  const formatBlocks = (blocks: Block[], live: boolean) =>
    blocks.map((block) => formatBlock(block, live && block === blocks.at(-1)));

  function formatBlock(block: Block, live: boolean): string {
    switch (block.type) {
      case 'paragraph':
        return formatText(block.text, live);
      case 'heading':
        return wrapInTag(`h${block.level}`, formatText(block.text, live));
      case 'code':
        return wrapInTag(`pre ${block.language}`.trim(), block.code);
      case 'math':
        return wrapInTag(live ? 'tex' : 'display', block.tex);
      case 'quote':
        return wrapInTag('quote', formatBlocks(block.blocks, live).join(''));
      case 'rule':
        return '<hr>';
      case 'table':
        return [block.header, ...block.rowGroups.flat()]
          .map((cells) =>
            wrapInTag('tr', cells.map((cell) => formatText(cell, false, true)).join('|')),
          )
          .join('');
      case 'list':
        return block.items
          .map((item) => {
            const checkbox =
              item.checked === undefined ? undefined : item.checked ? 'checked' : 'unchecked';
            const tag = ['li', item.number, checkbox]
              .filter((part) => part !== undefined)
              .join(' ');
            return wrapInTag(
              tag,
              formatBlocks(item.blocks, live && item === block.items.at(-1)).join(''),
            );
          })
          .join('');
    }
  }

  return formatBlocks(runs.flat(), streaming).join('\n');
}

export const parseDocument = (text: string, streaming = false) =>
  createMarkdownParser()(text, streaming);

export const formatMarkdown = (text: string, streaming = false) =>
  formatDocument(parseDocument(text, streaming), streaming);

/** Returns the markup after each character of `text` is streamed. */
export function formatEveryPrefix(text: string): string[] {
  const parse = createMarkdownParser();
  return Array.from(text, (_, index) =>
    formatDocument(parse(text.slice(0, index + 1), true), true),
  );
}
