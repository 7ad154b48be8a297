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
