import { Fault } from '@consort/engine/core';
import {
  taskFilterSchema,
  taskListSchema,
  taskRequestSchema,
  taskSchema,
  type Task,
  type TaskFilter,
} from '@consort/protocol';
import { createRoute } from '@hono/zod-openapi';
import { and, eq, gte, isNull } from 'drizzle-orm';
import { z } from 'zod/v4';

import type { Database } from '../database';
import { answers, createRouter, idParams, jsonBody, noContent, type Router } from '../http';
import type { Models } from '../models';
import {
  afterCursor,
  cursorSchema,
  findRun,
  NEWEST_FIRST,
  pageOf,
  readRunUpdate,
  runs,
  SUMMARY_COLUMNS,
  type Runner,
} from '../runs';
import type { Services } from '../services';
import { prepareJob, requireRunnable } from './prepare';

const PAGE_SIZE = 100;

const submitRoute = createRoute({
  method: 'put',
  path: '/v1/tasks/{id}',
  summary: 'Run a job. Sending the same id again starts no second run',
  request: {
    params: z.object({ id: z.guid('must be a UUID') }),
    body: jsonBody(taskRequestSchema),
  },
  responses: answers(taskSchema, 'The run'),
});

const readRoute = createRoute({
  method: 'get',
  path: '/v1/tasks/{id}',
  summary: 'Read a run, with its events after a given one',
  request: {
    params: idParams,
    query: z.object({ after: z.coerce.number().int().nonnegative().default(0) }),
  },
  responses: answers(taskSchema, 'The run'),
});

const listRoute = createRoute({
  method: 'get',
  path: '/v1/tasks',
  summary: 'List runs, newest first',
  request: { query: taskFilterSchema.extend({ cursor: cursorSchema.optional() }) },
  responses: answers(taskListSchema, `Up to ${PAGE_SIZE} runs`),
});

const cancelRoute = createRoute({
  method: 'post',
  path: '/v1/tasks/{id}/cancel',
  summary: 'Cancel a run',
  request: { params: idParams },
  responses: noContent('It has ended'),
});

const deleteRoute = createRoute({
  method: 'delete',
  path: '/v1/tasks/{id}',
  summary: 'Delete a run and every copy of its text, cancelling it first',
  request: { params: idParams },
  responses: noContent('It is gone'),
});

const noSuchTask = () => new Fault('not_found', 'There is no task with this id.');

async function requireTask(db: Database, id: string): Promise<string> {
  const found = await db.$count(runs, and(eq(runs.id, id), isNull(runs.agentId)));
  if (!found) throw noSuchTask();
  return id;
}

async function readTask(db: Database, id: string, after: number): Promise<Task> {
  const update = await readRunUpdate(db, id, after);
  if (!update || update.run.agentId) throw noSuchTask();
  const { result, agentId, contextId, lastSeq, ...summary } = update.run;
  const work = after === 0 ? (await findRun(db, id))?.work : undefined;
  return {
    ...summary,
    resultText: result?.text ?? null,
    error: result?.error ?? null,
    ...(work?.kind === 'job' && { ran: { job: work.job, notes: work.notes } }),
    events: update.batches.flat(),
  };
}

async function listTasks(db: Database, { jobId, since = 0, cursor }: TaskFilter) {
  const ofJob = jobId ? eq(runs.jobId, jobId) : isNull(runs.agentId);
  const found = await db
    .select(SUMMARY_COLUMNS)
    .from(runs)
    .where(and(ofJob, gte(runs.startedAt, since), afterCursor(cursor)))
    .orderBy(...NEWEST_FIRST)
    .limit(PAGE_SIZE + 1);
  const { rows, next } = pageOf(found, PAGE_SIZE);
  return { tasks: rows, next };
}

export function taskRoutes(services: Services, models: Models, runner: Runner): Router {
  const { db } = services;
  const routes = createRouter();
  routes.openapi(submitRoute, async (c) => {
    const { id } = c.req.valid('param');
    const request = c.req.valid('json');
    if (!(await findRun(db, id))) {
      const work = await prepareJob(services, models, request);
      requireRunnable(work);
      await runner.submit({ id, jobId: request.jobId, name: work.job.name, work });
    }
    return c.json(await readTask(db, id, 0), 200);
  });
  routes.openapi(readRoute, async (c) =>
    c.json(await readTask(db, c.req.valid('param').id, c.req.valid('query').after), 200),
  );
  routes.openapi(listRoute, async (c) => c.json(await listTasks(db, c.req.valid('query')), 200));
  routes.openapi(cancelRoute, async (c) => {
    await runner.cancel(await requireTask(db, c.req.valid('param').id));
    return c.body(null, 204);
  });
  routes.openapi(deleteRoute, async (c) => {
    await runner.remove(await requireTask(db, c.req.valid('param').id));
    return c.body(null, 204);
  });
  return routes;
}
