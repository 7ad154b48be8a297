import { randomUUID } from 'node:crypto';

import { Fault } from '@consort/engine/core';
import { nextRunTimes, validateSchedule } from '@consort/engine/jobs';
import type { Target } from '@consort/engine/participants';
import {
  scheduleRequestSchema,
  taskFilterSchema,
  taskListSchema,
  taskRequestSchema,
} from '@consort/protocol';
import type { Schedule, ScheduleRequest } from '@consort/protocol';
import { Hono } from 'hono';
import { z } from 'zod/v4';

import { bodyOf, lookUp, parse } from './api';
import { prepareRun } from './job-runner';
import { startTask, type StartedTask } from './task';

const TASK_PAGE_SIZE = 100;

const afterSchema = z.coerce.number().int().nonnegative().default(0);

/** Tasks and schedules. A schedule starts a run only when a test fires it. */
export function createJobs(targets: () => Target[]) {
  const tasks = new Map<string, StartedTask>();
  const schedules = new Map<string, { request: ScheduleRequest; lastRunAt: number | null }>();
  const findTask = (id: string) => lookUp(tasks, id, 'task');
  const findSchedule = (jobId: string) => lookUp(schedules, jobId, 'schedule');

  function describeSchedule(jobId: string): Schedule {
    const { request, lastRunAt } = findSchedule(jobId);
    const { cron, timeZone, job } = request;
    const [nextRunAt = null] = nextRunTimes(request, Date.now(), 1);
    return { jobId, name: job.name, cron, timeZone, nextRunAt, lastRunAt };
  }

  async function fireSchedule(jobId: string): Promise<string> {
    const schedule = findSchedule(jobId);
    const id = randomUUID();
    const task = startTask(id, { ...schedule.request, jobId }, 'schedule', targets());
    tasks.set(id, task);
    schedule.lastRunAt = Date.now();
    await task.finished;
    return id;
  }

  const routes = new Hono()
    .get('/v1/tasks', (context) => {
      const { jobId, since = 0, cursor } = parse(taskFilterSchema, context.req.query());
      const found = [...tasks.values()]
        .map((task) => task.view())
        .filter((task) => task.startedAt >= since && (!jobId || task.jobId === jobId))
        .reverse();
      const remaining = found.slice(found.findIndex(({ id }) => id === cursor) + 1);
      const page = remaining.slice(0, TASK_PAGE_SIZE);
      const next = remaining.length > page.length ? page.at(-1)?.id : null;
      return context.json(taskListSchema.parse({ tasks: page, next }));
    })
    .put('/v1/tasks/:id', async (context) => {
      const id = parse(z.uuid(), context.req.param('id'));
      const request = await bodyOf(context, taskRequestSchema);
      if (!tasks.has(id)) tasks.set(id, startTask(id, request, 'manual', targets()));
      return Response.json(findTask(id).view());
    })
    .get('/v1/tasks/:id', async ({ req }) =>
      Response.json(await findTask(req.param('id')).poll(parse(afterSchema, req.query('after')))),
    )
    .post('/v1/tasks/:id/cancel', (context) => {
      findTask(context.req.param('id')).cancel();
      return context.body(null, 204);
    })
    .delete('/v1/tasks/:id', (context) => {
      const id = context.req.param('id');
      findTask(id).cancel();
      tasks.delete(id);
      return context.body(null, 204);
    })
    .get('/v1/schedules', (context) =>
      context.json({ schedules: [...schedules.keys()].map(describeSchedule) }),
    )
    .put('/v1/schedules/:jobId', async (context) => {
      const jobId = context.req.param('jobId');
      const request = await bodyOf(context, scheduleRequestSchema);
      const problem = validateSchedule(request, Date.now());
      if (problem) throw new Fault('invalid', `The schedule's ${problem.field} is not valid.`);
      prepareRun(request, targets(), Date.now());
      schedules.set(jobId, { lastRunAt: null, ...schedules.get(jobId), request });
      return context.json(describeSchedule(jobId));
    })
    .delete('/v1/schedules/:jobId', (context) => {
      schedules.delete(describeSchedule(context.req.param('jobId')).jobId);
      return context.body(null, 204);
    });

  return { routes, tasks, schedules, fireSchedule };
}
