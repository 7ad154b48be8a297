const FENCE_PATTERN = /^\s*(```|~~~)/;

/** Splits `markdown` at blank lines, except inside fenced code. */
export function splitParagraphs(markdown: string): string[] {
  const paragraphs: string[][] = [];
  let currentLines: string[] = [];
  let isInFence = false;
  for (const line of markdown.split('\n')) {
    if (FENCE_PATTERN.test(line)) isInFence = !isInFence;
    if (!isInFence && line.trim() === '') {
      currentLines = [];
      continue;
    }
    if (currentLines.length === 0) paragraphs.push(currentLines);
    currentLines.push(line);
  }
  return paragraphs.map((lines) => lines.join('\n'));
}
