import { describe, expect, test } from 'vitest';

import { webHostOf } from '@/features/transcript/model/links';
import { isRightToLeft } from '@/features/transcript/model/markdown/direction';

import { formatEveryPrefix, formatMarkdown } from './markup';

describe.each([
  ['请在**周五（含）**之前提交。', '请在<b>周五（含）</b>之前提交。'],
  ['**締切：**金曜日です。', '<b>締切：</b>金曜日です。'],
  ['**배송비(별도)**는 제외', '<b>배송비(별도)</b>는 제외'],
])('field case 11: %s', (source, expectedMarkup) => {
  test('is bold, with no asterisks or added spaces', () => {
    expect(formatMarkdown(source)).toBe(expectedMarkup);
  });

  test('shows no asterisk at any prefix while streaming', () => {
    expect(formatEveryPrefix(source).filter((markup) => markup.includes('*'))).toEqual([]);
  });

  test('stays literal in inline code', () => {
    expect(formatMarkdown(`\`${source}\``)).toBe(`<code>${source}</code>`);
  });

  test('stays literal in a code fence', () => {
    expect(formatMarkdown(`\`\`\`\n${source}\n\`\`\``)).toBe(`<pre>${source}</pre>`);
  });
});

describe('inline markup', () => {
  test.each([
    ['***both*** and ~~gone~~', '<b><i>both</i></b> and <s>gone</s>'],
    ['snake_case_name and 2 * 3 * 4', 'snake_case_name and 2 * 3 * 4'],
    ['"quotes" -- (c) ...', '"quotes" -- (c) ...'],
    ['first line\nsecond line', 'first line\nsecond line'],
    ['AT&amp;T &lt;3', 'AT&T <3'],
    ['<script>alert(1)</script>', '<script>alert(1)</script>'],
    ['about ~5 to ~10 km', 'about ~5 to ~10 km'],
  ])('%j renders as %j', (source, expectedMarkup) => {
    expect(formatMarkdown(source)).toBe(expectedMarkup);
  });

  test.each([
    ['Some **bold', 'Some <b>bold</b>'],
    ['Run `npm te', 'Run <code>npm te</code>'],
    ['See [the docs](https://exam', 'See the docs'],
    ['Costs $5 and **mo', 'Costs $5 and <b>mo</b>'],
    ['Costs $5 and *mo', 'Costs $5 and <i>mo</i>'],
  ])('unterminated %j renders as %j while streaming', (source, expectedMarkup) => {
    expect(formatMarkdown(source, true)).toBe(expectedMarkup);
  });
});

describe('links', () => {
  test.each([
    'https://example.com/a?b=c',
    'http://nas.local:8080/',
    'mailto:team@example.com',
    'HTTPS://EXAMPLE.COM',
  ])('%s is a link', (url) => {
    expect(formatMarkdown(`[open](${url})`)).toBe(`<a ${url}>open</a>`);
  });

  test.each([
    'javascript:alert(1)',
    'JaVaScRiPt:alert(1)',
    '&#106;avascript:alert(1)',
    'data:text/html,hello',
    'file:///etc/hosts',
    'consort://pair?url=https://example.com',
    'intent://scan/#Intent;end',
    'tel:+15550100',
    '/settings/keys',
    '//example.com',
  ])('%s keeps its label and is not a link', (url) => {
    expect(formatMarkdown(`[open](${url})`)).toBe('open');
  });

  test('a bare URL is a link, without its trailing punctuation', () => {
    expect(formatMarkdown('See https://example.com/a.')).toBe(
      'See <a https://example.com/a>https://example.com/a</a>.',
    );
  });

  test('a bare URL ends at CJK punctuation', () => {
    expect(formatMarkdown('见 https://example.com/a，然后提交。')).toBe(
      '见 <a https://example.com/a>https://example.com/a</a>，然后提交。',
    );
  });

  test('a bare URL directly after a CJK character is a link', () => {
    expect(formatMarkdown('请访问https://example.com/a。')).toBe(
      '请访问<a https://example.com/a>https://example.com/a</a>。',
    );
  });

  test('a file name is not a link', () => {
    expect(formatMarkdown('Edit *main.py* and README.md')).toBe(
      'Edit <i>main.py</i> and README.md',
    );
  });

  test('a package version is not an email link', () => {
    expect(formatMarkdown('Install react@19.2.3')).toBe('Install react@19.2.3');
  });

  test('a reference link resolves to a later definition', () => {
    expect(formatMarkdown('See [the docs][1].\n\n[1]: https://example.com/docs')).toBe(
      'See <a https://example.com/docs>the docs</a>.',
    );
  });

  test('a footnote keeps its text', () => {
    expect(formatMarkdown('Claim.[^1]\n\n[^1]: Wikipedia')).toBe('Claim.[^1]\n[^1]: Wikipedia');
  });

  test('a line that only resembles a link definition keeps its text', () => {
    expect(formatMarkdown('[ERROR]: timeout')).toBe('[ERROR]: timeout');
  });
});

describe('images', () => {
  test('an image splits its paragraph', () => {
    expect(formatMarkdown('Before ![chart](https://example.com/a.png) after')).toBe(
      'Before <img https://example.com/a.png>after',
    );
  });

  test.each([
    ['https://Example.com:8443/a.png', 'example.com'],
    ['http://[::1]/a.png', '[::1]'],
    ['https://example.com@other.example/a.png', undefined],
    ['https://example.com\\@other.example/a.png', undefined],
    ['file:///a.png', undefined],
  ])('the host of %s is %s', (url, expectedHost) => {
    expect(webHostOf(url)).toBe(expectedHost);
  });
});

describe('text direction', () => {
  test.each(['مرحبا بالعالم', 'שלום world', '**1. «مرحبا»**', '`npm test` מריץ את הבדיקות'])(
    '%s is right-to-left',
    (source) => {
      expect(isRightToLeft(source)).toBe(true);
    },
  );

  test.each(['Hello مرحبا', '你好', '123', ''])('%j is left-to-right', (source) => {
    expect(isRightToLeft(source)).toBe(false);
  });
});
