import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** SQLSTATE classes: connection exception, insufficient resources, and shutdown or start-up. */
const OUTAGE_STATE = /^(08|53|57P)/;
/** Data exception, and a value too large or too deep to store. */
const REFUSED_VALUE_STATE = /^(22|54)/;

function sqlStateOf(error: unknown): string | undefined {
  if (error instanceof pg.DatabaseError) return error.code;
  return error instanceof Error ? sqlStateOf(error.cause) : undefined;
}

/** A query that failed with no SQLSTATE got no answer from PostgreSQL at all. */
export function isDatabaseOutage(error: unknown): boolean {
  const state = sqlStateOf(error);
  return state ? OUTAGE_STATE.test(state) : error instanceof DrizzleQueryError;
}

export function isRefusedValue(error: unknown): boolean {
  return REFUSED_VALUE_STATE.test(sqlStateOf(error) ?? '');
}
