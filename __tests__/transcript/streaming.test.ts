import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createMarkdownParser } from '@/features/transcript/model/markdown/document';

import { formatDocument, formatMarkdown, parseDocument } from './markup';

const PROPERTY_OPTIONS = { seed: 20_270_109, numRuns: 500 };

const FRAGMENTS = [
  ...[
    'Plain words',
    '**bold**',
    '*open',
    '`code`',
    '周五（含）',
    'مرحبا',
    '🌱',
    '$4 or $5',
    '$a^2$',
  ],
  ...['# Heading', '===', '---', '> quote', '>', '    indented', '\ttab'],
  ...[
    '- item',
    '  - nested',
    '* star',
    '1. first',
    '7) seventh',
    '   continued',
    '- [x] task',
    '-',
  ],
  ...['```', '```js', '~~~', '  ```', '$$', '\\[', '\\]', 'x = 1'],
  ...['| a | b |', '|---|--:|', '| 1 | 2 |', '| a | b |\n|---|---|'],
  ...[
    '[label][ref]',
    '[ref]: https://example.com/a',
    '"title"',
    '![alt](https://example.com/a.png)',
  ],
  '1. long list\n'.repeat(14),
  `| a | b |\n|---|---|${'\n| long | table |'.repeat(25)}`,
  '- loose list\n\n'.repeat(14),
];
const SEPARATORS = [' ', '\n', '\n', '\n\n', '\n\n', '\r\n', '\r\n\r\n', '\n \n'];

const markdownArbitrary = fc
  .array(fc.tuple(fc.constantFrom(...FRAGMENTS), fc.constantFrom(...SEPARATORS)), {
    minLength: 1,
    maxLength: 40,
    size: 'max',
  })
  .map((parts) => parts.flat().join(''));

/** A markdown text and the ascending prefixes in which it is streamed. */
const streamArbitrary = markdownArbitrary.chain((text) =>
  fc.array(fc.nat(text.length), { maxLength: 30, size: 'max' }).map((offsets) => ({
    text,
    prefixes: offsets.toSorted((a, b) => a - b).map((offset) => text.slice(0, offset)),
  })),
);

test('markdown streamed in any slices ends the same as the whole text', () => {
  fc.assert(
    fc.property(streamArbitrary, ({ text, prefixes }) => {
      const parse = createMarkdownParser();
      for (const prefix of prefixes) parse(prefix, true);
      expect(formatDocument(parse(text, false))).toBe(formatMarkdown(text));
    }),
    PROPERTY_OPTIONS,
  );
});

test('the blocks of a streamed prefix do not depend on earlier slices', () => {
  fc.assert(
    fc.property(streamArbitrary, ({ prefixes }) => {
      const parse = createMarkdownParser();
      for (const prefix of prefixes)
        expect(parse(prefix, true)).toEqual(parseDocument(prefix, true));
    }),
    PROPERTY_OPTIONS,
  );
});

test('appending text keeps the identity of every earlier block', () => {
  const parse = createMarkdownParser();
  const text = '# Title\n\n- item\n\n```\ncode\n```\n\n'.repeat(5) + 'Last';
  const previousBlocks = parse(text, true).runs.flat();
  const blocks = parse(`${text} words`, true).runs.flat();
  expect(blocks.filter((block) => !previousBlocks.includes(block))).toEqual([
    { type: 'paragraph', text: 'Last words' },
  ]);
});

test('text that is replaced during a stream is parsed from its start', () => {
  const parse = createMarkdownParser();
  parse('one\n\ntwo\n\nthree\n\nfour', true);
  expect(formatDocument(parse('other', true))).toBe('other');
});

test.each(['-', '1.', '##', '``', '>', '$$'])(
  'a last line of only %j is hidden while streaming',
  (marker) => {
    expect(formatMarkdown(`Intro\n${marker}`, true)).toBe('Intro');
  },
);
