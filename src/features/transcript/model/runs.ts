/** Long content is drawn in runs, so that a change redraws one run and a list can skip the rest. */
export function runsOf<Item>(items: Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, run) =>
    items.slice(run * size, (run + 1) * size),
  );
}

/** Cuts a text into runs of at most `size`: at a line break, which is dropped, or else after a word. */
export function textRunsOf(text: string, size: number): string[] {
  const runs: string[] = [];
  let start = 0;
  while (text.length - start > size) {
    const ahead = text.slice(start, start + size).replace(/[\uD800-\uDBFF]$/, '');
    const lineEnd = ahead.lastIndexOf('\n');
    const length = lineEnd > 0 ? lineEnd : ahead.lastIndexOf(' ') + 1 || ahead.length;
    runs.push(ahead.slice(0, length));
    start += lineEnd > 0 ? length + 1 : length;
  }
  return [...runs, text.slice(start)];
}
