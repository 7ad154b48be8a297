/** Returns a copy of `records` in descending order of `updatedAt`. */
export function sortNewestFirst<T extends { updatedAt: number }>(records: T[]): T[] {
  return [...records].sort((a, b) => b.updatedAt - a.updatedAt);
}
