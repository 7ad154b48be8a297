import type { TaskSummary } from '@consort/protocol';
import { z } from 'zod/v4';

import { defineCollection } from '@/services/storage';

/** Replicas can commit tasks out of `startedAt` order, so each listing overlaps the one before. */
const OVERLAP_MS = 60_000;

/** How far the task list of one server has been read. */
const importCursorSchema = z.object({
  /** The server's id. */
  id: z.string(),
  /** On the server's clock. */
  since: z.number(),
  /** Tasks after `since` that need no import, so that a run which the user deleted stays deleted. */
  handledTaskIds: z.array(z.string()),
});

export const importCursors = defineCollection({
  name: 'runImportCursors',
  schema: importCursorSchema,
  backedUp: false,
});

export const getImportCursor = (serverId: string): z.infer<typeof importCursorSchema> =>
  importCursors.get(serverId) ?? { id: serverId, since: 0, handledTaskIds: [] };

export function markTaskHandled(serverId: string, taskId: string): void {
  const cursor = getImportCursor(serverId);
  importCursors.put({ ...cursor, handledTaskIds: [...cursor.handledTaskIds, taskId] });
}

/** Moves the cursor past `handledTasks`, which are sorted newest first. */
export function advanceImportCursor(serverId: string, handledTasks: TaskSummary[]): void {
  const cursor = getImportCursor(serverId);
  const since = Math.max(cursor.since, (handledTasks[0]?.startedAt ?? 0) - OVERLAP_MS);
  const handledTaskIds = handledTasks
    .filter(({ startedAt }) => startedAt >= since)
    .map(({ id }) => id);
  const hasChanged =
    since !== cursor.since || handledTaskIds.some((id) => !cursor.handledTaskIds.includes(id));
  if (hasChanged) importCursors.put({ id: serverId, since, handledTaskIds });
}
