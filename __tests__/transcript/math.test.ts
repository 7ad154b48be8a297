import { describe, expect, test } from 'vitest';

import { typeset } from '@/features/transcript/model/markdown/typeset';

import { formatEveryPrefix, formatMarkdown } from './markup';

const PRICES = 'Tea is $4, cake is **$6.50**, lunch $12-$18 or R$ 70,00.';
const PRICES_AND_FORMULAS = `${PRICES} Area: $a^2$, or \\(2x\\).`;

test('field case 12: five prices stay text beside two formulas', () => {
  expect(formatMarkdown(PRICES_AND_FORMULAS)).toBe(
    'Tea is $4, cake is <b>$6.50</b>, lunch $12-$18 or R$ 70,00. Area: <math>a^2</math>, or <math>2x</math>.',
  );
});

test('field case 12: no price becomes a formula at any prefix while streaming', () => {
  const formulas = formatEveryPrefix(PRICES_AND_FORMULAS).flatMap(
    (markup) => markup.match(/<math>.*?<\/math>/g) ?? [],
  );
  expect(new Set(formulas)).toEqual(new Set(['<math>a^2</math>', '<math>2x</math>']));
});

describe.each([
  'From $5 to $10 a month.',
  'It is $5/$10, or $20+$3 for shipping.',
  'US$5 or A$7, and 5$ or 10$ in Quebec.',
  'Rated $$ or $$$ on the map.',
  'Set $HOME and $PATH, or $HOME/$USER.',
  'Use ${name} and ${other}.',
  '价格是$5，运费$2。',
  'An escaped \\$a\\$ and a citation \\[1\\].',
  'In code: `$a$` and `$b$`.',
])('%s', (source) => {
  test('holds no formula', () => {
    expect(formatMarkdown(source)).not.toContain('<math>');
  });

  test('holds no formula at any prefix while streaming', () => {
    expect(formatEveryPrefix(source).filter((markup) => markup.includes('<math>'))).toEqual([]);
  });
});

test.each([
  ['Let $x$ be $2n$.', 'Let <math>x</math> be <math>2n</math>.'],
  ['the $n$th term', 'the <math>n</math>th term'],
  ['so $ x^2 + 1 $ holds', 'so <math>x^2 + 1</math> holds'],
  ['$a_1 * b_2$ and $c_1 * d_2$', '<math>a_1 * b_2</math> and <math>c_1 * d_2</math>'],
  ['设$x=1$，则', '设<math>x=1</math>，则'],
  ['costs $\\$5 + x$', 'costs <math>\\$5 + x</math>'],
  ['so $$E = mc^2$$ holds', 'so <math>E = mc^2</math> holds'],
  ['$$E = mc^2$$', '<display>E = mc^2</display>'],
  ['so $\\dfrac{a}{b}$ holds', 'so <display>\\dfrac{a}{b}</display>holds'],
  ['\\[E = mc^2\\]', '<display>E = mc^2</display>'],
  ['Thus:\n$$\na\n- b\n$$\nDone.', 'Thus:\n<display>a\n- b</display>\nDone.'],
  ['1. Solve:\n   \\[\n   x = 1\n   \\]', '<li 1>Solve:<display>x = 1</display></li>'],
  ['> $$\n> x = 1\n> $$', '<quote><display>x = 1</display></quote>'],
  ['```math\nx = 1\n```', '<display>x = 1</display>'],
])('%j renders as %j', (source, expectedMarkup) => {
  expect(formatMarkdown(source)).toBe(expectedMarkup);
});

test('an unterminated display formula stays TeX source while streaming', () => {
  expect(formatMarkdown('$$\n\\frac{a}{', true)).toBe('<tex>\\frac{a}{</tex>');
});

describe('typesetting', () => {
  test.each([
    '\\frac{-b \\pm \\sqrt{b^2-4ac}}{2a}',
    '\\begin{pmatrix} 1 & 2 \\\\ 3 & 4 \\end{pmatrix}',
    '\\begin{align} a &= b \\\\ c &= d \\tag{1} \\end{align}',
    '\\begin{cases} 1 & \\text{if } x > 0 \\\\ 0 & \\text{otherwise} \\end{cases}',
    '\\boxed{\\mathbb{R}^n} \\quad \\bm{v}',
    'v = \\frac{\\text{距离}}{t}',
  ])('%s becomes a self-contained SVG', (tex) => {
    const svg = typeset(tex, true)?.svg;
    expect(svg).toContain('<path');
    expect(svg).not.toMatch(/href|<use|<style/);
  });

  test('a stretched arrow uses no nested <svg>, which a phone would misplace', () => {
    expect(typeset('\\overrightarrow{ABCD}', true)?.svg.match(/<svg|<clipPath/g)).toEqual([
      '<svg',
      '<clipPath',
    ]);
  });

  test.each([
    '\\frac{a',
    '\\unknown{x}',
    '\\href{https://example.com}{x}',
    '\\rule{9999em}{9999em}',
    'x'.repeat(5001),
  ])('rejects invalid or oversized TeX (%#)', (tex) => {
    expect(typeset(tex, true)).toBeUndefined();
  });
});
