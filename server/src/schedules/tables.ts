import type { ScheduleRequest } from '@consort/protocol';
import { json, pgTable, text } from 'drizzle-orm/pg-core';

import { moment } from '../runs/tables';

export const schedules = pgTable('schedules', {
  jobId: text().primaryKey(),
  name: text().notNull(),
  cron: text().notNull(),
  timeZone: text().notNull(),
  /** With its placeholders, which each run fills anew. */
  task: json().$type<Pick<ScheduleRequest, 'job' | 'notes' | 'inputs'>>().notNull(),
  nextRunAt: moment(),
  lastRunAt: moment(),
  /** Kept here because the run that it comes from may be deleted. */
  lastSuccessAt: moment().notNull(),
});
