import { runsOf } from '../runs';
import { ROWS_PER_GROUP, type Block } from './blocks';

const ROWS_PER_PAGE = 100;
const GROUPS_PER_PAGE = ROWS_PER_PAGE / ROWS_PER_GROUP;

const isLongTable = (block: Block) =>
  block.type === 'table' && block.rowGroups.length > GROUPS_PER_PAGE;

/**
 * Splits `run` so that each later page of a long table is its own run and repeats the header.
 * The thread list can then unmount the pages that are off screen.
 */
export function paginateTables(run: Block[]): Block[][] {
  const tableIndex = run.findIndex(isLongTable);
  const table = run[tableIndex];
  if (table?.type !== 'table') return [run];

  const [firstPage = [], ...otherPages] = runsOf(table.rowGroups, GROUPS_PER_PAGE).map(
    (rowGroups) => [{ ...table, rowGroups }],
  );
  const followingBlocks = run.slice(tableIndex + 1);
  return [
    [...run.slice(0, tableIndex), ...firstPage],
    ...otherPages,
    ...(followingBlocks.length > 0 ? paginateTables(followingBlocks) : []),
  ];
}
