import type { Usage } from './records';

export function addUsage(a: Usage | undefined, b: Usage | undefined): Usage | undefined {
  if (!a || !b) return a ?? b;
  const sum = { ...a };
  for (const key of Object.keys(b) as (keyof Usage)[]) {
    const count = b[key];
    if (count !== undefined) sum[key] = (a[key] ?? 0) + count;
  }
  return sum;
}

/** Returns `current` minus `previous`. Counts are clamped at 0: a retried round refunds nothing. */
export function subtractUsage(
  current: Usage | undefined,
  previous: Usage | undefined,
): Usage | undefined {
  if (!current || !previous) return current;
  const difference = { ...current };
  for (const key of Object.keys(current) as (keyof Usage)[]) {
    const count = current[key];
    if (count !== undefined) difference[key] = Math.max(count - (previous[key] ?? 0), 0);
  }
  return difference;
}
