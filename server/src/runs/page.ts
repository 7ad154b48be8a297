import { desc, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod/v4';

import { runs, type Run } from './tables';

export const NEWEST_FIRST = [desc(runs.startedAt), desc(runs.id)];

export const cursorSchema = z.string().regex(/^\d{1,15}_[\w-]+$/, 'is not from this server');

/** The runs that follow a cursor. Runs that start meanwhile do not shift its pages. */
export function afterCursor(cursor: string | undefined): SQL | undefined {
  if (!cursor) return undefined;
  const [startedAt, id] = cursor.split('_');
  return sql`(${runs.startedAt}, ${runs.id}) < (${startedAt}, ${id})`;
}

/** Takes the rows of a query that asked for one more than `size`. */
export function pageOf<Row extends Pick<Run, 'id' | 'startedAt'>>(rows: Row[], size: number) {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return { rows: rows.slice(0, size), next: last ? `${last.startedAt}_${last.id}` : null };
}
