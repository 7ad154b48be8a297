import { expect, test } from 'vitest';

import { EMPTY_CONTENT, formatMessageText } from '@/features/conversation/model/draft';
import { completeMention, findMentionQuery } from '@/features/conversation/model/mentions';
import { splitParagraphs } from '@/features/conversation/model/paragraphs';

test.each([
  ['@', ''],
  ['Ask @tri', 'tri'],
  ['请问@天气', '天气'],
  ['天気は＠東京', '東京'],
  ['(@note', 'note'],
])('%s starts a mention with the query "%s"', (text, expectedQuery) => {
  expect(findMentionQuery(text, text.length)?.query).toBe(expectedQuery);
});

test.each(['write to me@example', 'https://example.com/@user', '@done ', `@${'x'.repeat(41)}`])(
  '%s is not a mention',
  (text) => {
    expect(findMentionQuery(text, text.length)).toBeUndefined();
  },
);

test('a mention is completed at the cursor, and the text after it stays', () => {
  const text = 'Ask @tri about Rome';
  const mention = findMentionQuery(text, 'Ask @tri'.length)!;

  expect(completeMention(text, mention, 'Trip Planner')).toBe('Ask @Trip Planner about Rome');
});

test('every line of a quote is part of the block quote', () => {
  const content = { ...EMPTY_CONTENT, quote: 'One.\n\nTwo.', text: 'Why?' };

  expect(formatMessageText(content)).toBe('> One.\n> \n> Two.\n\nWhy?');
});

test('a message loses its surrounding blank lines but keeps its indentation', () => {
  expect(formatMessageText({ ...EMPTY_CONTENT, text: '\n\n    return 1\n' })).toBe('    return 1');
});

test('a code block with a blank line is one paragraph', () => {
  const code = '```js\nfirst();\n\nsecond();\n```';

  expect(splitParagraphs(`Intro.\n\n${code}\n\n\nEnd.`)).toEqual(['Intro.', code, 'End.']);
});
