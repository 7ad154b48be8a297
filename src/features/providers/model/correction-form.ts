import { z } from 'zod/v4';

import { i18n } from '@/i18n';

const CONTEXT_TOKENS = { least: 1000, most: 100_000_000 };

const t = i18n.getFixedT(null, 'providers');

/** Reads `32768`, `32,768`, `32.768`, `32 768`, `128k` and `1.5M`. */
function parseTokenCount(text: string): number {
  if (/^\d+$|^\d{1,3}([.,\s]\d{3})+$/.test(text)) return Number(text.replace(/\D/g, ''));
  const [, amount = '', unit] = /^(.+?)\s?([km])$/.exec(text.toLowerCase()) ?? [];
  return Math.round(parseDecimal(amount) * (unit === 'k' ? 1e3 : 1e6));
}

/** Takes either decimal mark, since keypads differ. `1,250` could mean two things, and is refused. */
function parseDecimal(text: string): number {
  const readable = /^(\d+[.,]?\d*|[.,]\d+)$/.test(text) && !/^[1-9]\d{0,2},\d{3}$/.test(text);
  return readable ? Number(text.replace(',', '.')) : NaN;
}

const typedNumber = (parse: (text: string) => number, rule: z.ZodNumber) =>
  z
    .string()
    .normalize('NFKC')
    .trim()
    .transform((text) => (text ? parse(text) : null))
    .pipe(rule.nullable());

const dollars = typedNumber(
  (text) => parseDecimal(text.replace(/^\$\s?|\s?\$$/, '')),
  z.number({ error: () => t('model.badPrice') }),
);

const badContext = { error: () => t('model.badContext', CONTEXT_TOKENS) };

export const correctionFormSchema = z
  .object({
    contextTokens: typedNumber(
      parseTokenCount,
      z
        .number(badContext)
        .min(CONTEXT_TOKENS.least, badContext)
        .max(CONTEXT_TOKENS.most, badContext),
    ),
    supportsTools: z.boolean().nullable(),
    input: dollars,
    output: dollars,
    cachedInput: dollars,
  })
  .transform(({ input, output, cachedInput, ...rest }, context) => {
    if (input !== null && output !== null) {
      return { ...rest, price: { input, output, ...(cachedInput !== null && { cachedInput }) } };
    }
    if ((input ?? output ?? cachedInput) !== null) {
      context.addIssue({
        code: 'custom',
        path: [input === null ? 'input' : 'output'],
        message: t('model.halfPrice'),
      });
    }
    return { ...rest, price: null };
  });
