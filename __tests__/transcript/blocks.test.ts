import { describe, expect, test } from 'vitest';

import { highlight } from '@/features/transcript/model/markdown/highlight';

import { formatMarkdown, parseDocument } from './markup';

describe('lists', () => {
  test('a numbered list inside a bullet keeps its numbers', () => {
    expect(formatMarkdown('- Pack\n  1. Tent\n  2. Stove\n- Go')).toBe(
      '<li>Pack<li 1>Tent</li><li 2>Stove</li></li><li>Go</li>',
    );
  });

  test('a numbered list counts from its first number', () => {
    expect(formatMarkdown('7. a\n7. b')).toBe('<li 7>a</li><li 8>b</li>');
  });

  test('a long list is numbered continuously', () => {
    const markup = formatMarkdown('1. item\n'.repeat(200));
    expect(markup.match(/\d+/g)?.map(Number)).toEqual(
      Array.from({ length: 200 }, (_, index) => index + 1),
    );
  });

  test('task markers become checkboxes, also when nested', () => {
    expect(formatMarkdown('- [x] Book\n  - [ ] Pay\n- [X] Pack')).toBe(
      '<li checked>Book<li unchecked>Pay</li></li><li checked>Pack</li>',
    );
  });

  test('a link labelled x is not a task marker', () => {
    expect(formatMarkdown('- [x](https://example.com)')).toBe(
      '<li><a https://example.com>x</a></li>',
    );
  });

  test('nesting beyond 8 levels is flattened and keeps its text', () => {
    expect(formatMarkdown(`${'> '.repeat(30)}deep`)).toBe(
      `${'<quote>'.repeat(8)}deep${'</quote>'.repeat(8)}`,
    );
  });
});

describe('tables', () => {
  test('columns keep their alignment', () => {
    expect(parseDocument('|a|b|c|d|\n|:-|:-:|-:|-|').runs.flat()).toMatchObject([
      { alignments: ['left', 'center', 'right', undefined] },
    ]);
  });

  test('<br> breaks a line in a cell', () => {
    expect(formatMarkdown('|a|\n|-|\n|one<br>two|')).toBe('<tr>a</tr><tr>one\ntwo</tr>');
  });

  test.each(['| City | Ra', '| City | Rain |\n', '| City | Rain |\n|---|'])(
    'the incomplete header %j is hidden while streaming',
    (header) => {
      expect(formatMarkdown(`Forecast:\n\n${header}`, true).trim()).toBe('Forecast:');
    },
  );
});

describe('code', () => {
  test('the language is the first word of the info string', () => {
    expect(formatMarkdown('```Python title="a.py"\nx = 1\n```')).toBe('<pre python>x = 1</pre>');
  });

  test.each(['js', 'ts', 'python', 'bash', 'java', 'rust', 'go', 'sql', 'json', 'yaml'])(
    '%s is highlighted',
    (language) => {
      expect(highlight('x: "text"', language)?.flat()).toContainEqual({
        text: '"text"',
        tone: 'success',
      });
    },
  );

  test('highlighting keeps every character', () => {
    const code = 'def f(x):\n\n\treturn """a\nb"""  # note';
    const lines = highlight(code, 'python')?.map((line) => line.map(({ text }) => text).join(''));
    expect(lines?.join('\n')).toBe(code);
  });

  test.each(['', 'klingon', 'extend', '__proto__'])(
    'the unknown language %j stays plain',
    (language) => {
      expect(
        highlight('x = 1', language)
          ?.flat()
          .some(({ tone }) => tone) ?? false,
      ).toBe(false);
    },
  );
});
