import { PRICED_TOKENS, type ModelInfo, type Price } from '../model-info';
import { listAt, numberAt } from '../wire-json';

export const has = (entry: unknown, path: string, item: string) =>
  listAt(entry, path)?.includes(item);

/** Some lists give 0 for a limit that they do not know. */
export const limitAt = (entry: unknown, path: string) => numberAt(entry, path) || undefined;

export function reasoningIf(reasons: boolean | undefined, how: ModelInfo['reasoning'] = 'effort') {
  if (reasons === undefined) return undefined;
  return reasons ? how : 'none';
}

/** Lists quote dollars for one token. A router's negative price means that it varies. */
export function priceOf(entry: unknown): Price | undefined {
  const read = (name: string) => {
    const perToken = numberAt(entry, `pricing.${name}`);
    return perToken && Number((perToken * PRICED_TOKENS).toPrecision(12));
  };
  const input = read('prompt');
  const output = read('completion');
  if (input === undefined || output === undefined) return undefined;
  return {
    input,
    output,
    cachedInput: read('input_cache_read'),
    cacheWrite: read('input_cache_write'),
  };
}
