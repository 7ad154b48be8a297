import type { BlockOf } from './blocks';

/** Widths are quantized, so that columns rarely move while rows stream in. */
const WIDTH_STEPS = [52, 68, 84, 108, 132, 168, 208];
const MAX_WIDTH = 256;
/** Long columns wrap down to this width when that makes the whole table fit. */
const FITTED_WRAP_WIDTH = 132;
/** Their width when the table scrolls anyway. */
const SCROLLING_WRAP_WIDTH = 208;
const CHARACTER_WIDTH = 8;
const CELL_PADDING = 28;

const INVISIBLE_MARKUP = /\]\([^)]{0,2000}\)|[*`[]/g;
const FULL_WIDTH_CHARACTER = /[\u2E80-\uD7AF\uFF00-\uFF60]/g;

/** Rows keep their identity while a table streams, so each is measured once. */
const cellWidthCache = new WeakMap<string[], number[]>();

function estimateCellWidth(source: string): number {
  const { length } = source.replace(INVISIBLE_MARKUP, '').replace(FULL_WIDTH_CHARACTER, '..');
  return WIDTH_STEPS.find((width) => width >= length * CHARACTER_WIDTH + CELL_PADDING) ?? MAX_WIDTH;
}

function estimateCellWidths(cells: string[]): number[] {
  const widths = cellWidthCache.get(cells) ?? cells.map(estimateCellWidth);
  cellWidthCache.set(cells, widths);
  return widths;
}

/** Estimates each column's content width from its text, because rows are laid out separately. */
export function estimateColumnWidths({ header, rowGroups }: BlockOf<'table'>): number[] {
  const widthRows = [header, ...rowGroups.flat()].map(estimateCellWidths);
  return header.map((_, index) =>
    widthRows.reduce((maxWidth, widths) => Math.max(maxWidth, widths[index] ?? 0), 0),
  );
}

/** Returns each column's minimum `width`, and its share of any remaining `availableWidth`. */
export function fitColumns(contentWidths: number[], availableWidth: number) {
  const fittedWidth = contentWidths.reduce(
    (total, width) => total + Math.min(width, FITTED_WRAP_WIDTH),
    0,
  );
  const wrapWidth = fittedWidth <= availableWidth ? FITTED_WRAP_WIDTH : SCROLLING_WRAP_WIDTH;
  // Squaring gives most of the remaining width to the columns that wrap.
  return contentWidths.map((width) => ({
    width: Math.min(width, wrapWidth),
    flexGrow: width ** 2,
  }));
}
