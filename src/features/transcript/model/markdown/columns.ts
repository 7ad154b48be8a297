/** Few widths, so that a table's columns seldom move while its rows arrive. */
const WIDTHS = [56, 88, 120, 160, 208];
const WIDEST = 256;
const CHARACTER_WIDTH = 8;
const CELL_PADDING = 24;

const UNSEEN_MARKUP = /\]\([^)]{0,2000}\)|[*`[]/g;
const WIDE_CHARACTER = /[\u2E80-\uD7AF\uFF00-\uFF60]/g;

/** Rows are drawn one by one, so their shared column widths are reckoned from the text. */
export function columnWidths(rows: string[][]): number[] {
  return (rows[0] ?? []).map((_, column) => {
    let longest = 0;
    for (const { [column]: cell = '' } of rows) {
      if (cell.length * 2 > longest)
        longest = Math.max(
          longest,
          cell.replace(UNSEEN_MARKUP, '').replace(WIDE_CHARACTER, '..').length,
        );
    }
    return WIDTHS.find((width) => width >= longest * CHARACTER_WIDTH + CELL_PADDING) ?? WIDEST;
  });
}
