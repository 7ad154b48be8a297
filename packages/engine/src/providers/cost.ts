import type { Usage } from '../transcript';
import { PRICED_TOKENS, type Price } from './model-info';

/** In US dollars. Undefined when the provider reported no cost and no price is known. */
export function costOf(usage: Usage, price?: Price): number | undefined {
  if (usage.costUsd !== undefined || !price) return usage.costUsd;
  const { input, cachedInput, cacheWrite = 0, output } = usage;
  const total =
    Math.max(0, input - cachedInput - cacheWrite) * price.input +
    cachedInput * (price.cachedInput ?? price.input) +
    cacheWrite * (price.cacheWrite ?? price.input) +
    output * price.output;
  return total / PRICED_TOKENS;
}
