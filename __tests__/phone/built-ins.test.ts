import { ESLint } from 'eslint';
import tseslint from 'typescript-eslint';
import { describe, expect, test } from 'vitest';

const eslint = new ESLint({ overrideConfig: tseslint.configs.disableTypeChecked });

async function lintExpression(filePath, expression) {
  const [{ messages }] = await eslint.lintText(`export const value = ${expression};`, { filePath });
  return messages.map(({ message }) => message);
}

describe.each(['src/services/a.ts', 'src/ui/theme/a.ts', 'packages/engine/src/core/a.ts'])(
  'in %s',
  (filePath) => {
    test.each([
      '[2, 1].toSorted()',
      "new Intl.RelativeTimeFormat('en')",
      'new FinalizationRegistry(String)',
      'crypto.randomUUID()',
      "new DecompressionStream('gzip')",
      'AbortSignal.abort()',
      '/[a--b]/v',
      "new TextDecoder('utf-16le')",
      "new Intl.NumberFormat('en', { notation: 'compact' })",
    ])('ESLint refuses %s', async (expression) => {
      expect(await lintExpression(filePath, expression)).toEqual([
        expect.stringContaining('A phone lacks this'),
      ]);
    });

    test('ESLint accepts what a phone has', async () => {
      const expression = "[[1].toReversed(), new TextDecoder('utf-8'), new Intl.Collator(), URL]";
      expect(await lintExpression(filePath, expression)).toEqual([]);
    });
  },
);
