import { TaskState, type ListTasksRequest, type ListTasksResponse } from '@a2a-js/sdk';
import { RequestMalformedError } from '@a2a-js/sdk/errors';
import { runStatusSchema } from '@consort/engine/jobs';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { z } from 'zod/v4';

import type { Database } from '../database';
import { describeIssues } from '../problems';
import { afterCursor, cursorSchema, NEWEST_FIRST, pageOf, runs } from '../runs';
import { STATE_OF, taskOf } from './task-view';

const filterSchema = z.object({
  pageSize: z.int().min(1).max(100).default(50),
  pageToken: cursorSchema.or(z.literal('')),
  historyLength: z.int().nonnegative().optional(),
  status: z
    .enum(TaskState)
    .refine((state) => state !== TaskState.UNRECOGNIZED, 'is not a task state'),
  statusTimestampAfter: z.iso.datetime({ offset: true }).transform(Date.parse).default(0),
});

export async function listTasks(
  db: Database,
  agentId: string,
  request: ListTasksRequest,
): Promise<ListTasksResponse> {
  const { data, error } = filterSchema.safeParse(request);
  if (error) throw new RequestMalformedError(describeIssues(error.issues));
  const { pageSize, status } = data;
  const wanted = and(
    eq(runs.agentId, agentId),
    request.contextId ? eq(runs.contextId, request.contextId) : undefined,
    inArray(
      runs.status,
      runStatusSchema.options.filter((ours) => !status || STATE_OF[ours] === status),
    ),
    sql`coalesce(${runs.endedAt}, ${runs.startedAt}) >= ${data.statusTimestampAfter}`,
  );
  const found = await db
    .select()
    .from(runs)
    .where(and(wanted, afterCursor(data.pageToken)))
    .orderBy(...NEWEST_FIRST)
    .limit(pageSize + 1);
  const { rows, next } = pageOf(found, pageSize);
  return {
    tasks: rows.map((run) => ({
      ...taskOf(run, data.historyLength),
      ...(!request.includeArtifacts && { artifacts: [] }),
    })),
    nextPageToken: next ?? '',
    pageSize,
    totalSize: await db.$count(runs, wanted),
  };
}
