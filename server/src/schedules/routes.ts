import { Fault } from '@consort/engine/core';
import { nextRunTimes, validateSchedule, type ScheduleProblem } from '@consort/engine/jobs';
import {
  scheduleListSchema,
  scheduleRequestSchema,
  scheduleSchema,
  type ScheduleRequest,
} from '@consort/protocol';
import { createRoute } from '@hono/zod-openapi';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod/v4';

import type { Database } from '../database';
import { answers, createRouter, jsonBody, noContent, type Router } from '../http';
import type { Models } from '../models';
import type { Services } from '../services';
import { prepareJob, requireRunnable } from '../tasks';
import { schedules } from './tables';

const PROBLEMS: Record<ScheduleProblem['code'], string> = {
  malformed: 'The cron rule must have five valid fields: minute, hour, day, month and weekday.',
  never: 'The cron rule names a day that never comes.',
  unknown: 'The time zone must be a name such as Europe/Berlin.',
};

const SHOWN = {
  jobId: schedules.jobId,
  name: schedules.name,
  cron: schedules.cron,
  timeZone: schedules.timeZone,
  nextRunAt: schedules.nextRunAt,
  lastRunAt: schedules.lastRunAt,
};

const params = z.object({ jobId: z.string() });

const listRoute = createRoute({
  method: 'get',
  path: '/v1/schedules',
  summary: 'List every schedule',
  responses: answers(scheduleListSchema, 'The schedules, soonest first'),
});

const saveRoute = createRoute({
  method: 'put',
  path: '/v1/schedules/{jobId}',
  summary: "Set or replace a job's schedule",
  request: { params, body: jsonBody(scheduleRequestSchema) },
  responses: answers(scheduleSchema, 'The schedule'),
});

const deleteRoute = createRoute({
  method: 'delete',
  path: '/v1/schedules/{jobId}',
  summary: 'Delete a schedule. Its runs stay',
  request: { params },
  responses: noContent('It is gone'),
});

async function save(db: Database, jobId: string, request: ScheduleRequest) {
  const now = Date.now();
  const { cron, timeZone, lastSuccessAt = now, ...task } = request;
  const [nextRunAt] = nextRunTimes(request, now, 1);
  const fields = { name: task.job.name, cron, timeZone, task };
  const sameRule = and(eq(schedules.cron, cron), eq(schedules.timeZone, timeZone));
  const [saved] = await db
    .insert(schedules)
    .values({ jobId, ...fields, nextRunAt, lastSuccessAt })
    .onConflictDoUpdate({
      target: schedules.jobId,
      set: {
        ...fields,
        // Saving a job just as it falls due must not lose that run.
        nextRunAt: sql`case when ${sameRule} then ${schedules.nextRunAt} else ${nextRunAt} end`,
        // The phone may not have heard of the latest run yet.
        lastSuccessAt: sql`greatest(${schedules.lastSuccessAt}, ${request.lastSuccessAt ?? 0})`,
      },
    })
    .returning(SHOWN);
  return scheduleSchema.parse(saved);
}

export function scheduleRoutes(services: Services, models: Models): Router {
  const { db } = services;
  const routes = createRouter();
  routes.openapi(listRoute, async (c) =>
    c.json(
      {
        schedules: await db
          .select(SHOWN)
          .from(schedules)
          .orderBy(schedules.nextRunAt, schedules.name),
      },
      200,
    ),
  );
  routes.openapi(saveRoute, async (c) => {
    const request = c.req.valid('json');
    const problem = validateSchedule(request, Date.now());
    if (problem) throw new Fault('invalid', PROBLEMS[problem.code]);
    requireRunnable(await prepareJob(services, models, request, { allowUnavailableTargets: true }));
    return c.json(await save(db, c.req.valid('param').jobId, request), 200);
  });
  routes.openapi(deleteRoute, async (c) => {
    const { rowCount } = await db
      .delete(schedules)
      .where(eq(schedules.jobId, c.req.valid('param').jobId));
    if (!rowCount) throw new Fault('not_found', 'This job has no schedule.');
    return c.body(null, 204);
  });
  return routes;
}
