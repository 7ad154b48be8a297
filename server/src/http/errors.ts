import { Fault, type FaultCode } from '@consort/engine/core';
import type { Context, ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { routePath } from 'hono/route';
import type { ClientErrorStatusCode, ContentfulStatusCode } from 'hono/utils/http-status';

import { databaseAnswers, isDatabaseOutage, isRefusedValue, type Database } from '../database';
import type { Logger } from '../log';

const STATUS_OF: Partial<Record<FaultCode, ClientErrorStatusCode>> = {
  invalid: 400,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  key_missing: 422,
  rate_limited: 429,
};

export function refuse<Status extends ContentfulStatusCode>(
  c: Context,
  status: Status,
  code: FaultCode,
  message: string,
) {
  return c.json({ error: { code, message } }, status);
}

export function refuseForOutage(c: Context) {
  c.header('retry-after', '3');
  return refuse(c, 503, 'server_error', 'The server cannot reach its database.');
}

export function answerErrors(db: Database, log: Logger): ErrorHandler {
  return async (error, c) => {
    if (error instanceof Fault) {
      const status = STATUS_OF[error.code];
      // Any other fault is about something behind this server. Passed on as `unauthorized` or
      // `unreachable`, the app would take it to be about this one.
      return refuse(c, status ?? 502, status ? error.code : 'server_error', error.message);
    }
    if (error instanceof HTTPException) return refuse(c, error.status, 'invalid', error.message);
    if (isRefusedValue(error)) {
      return refuse(c, 400, 'invalid', 'A value is out of range, or holds a NUL character.');
    }
    if (isDatabaseOutage(error) || !(await databaseAnswers(db))) return refuseForOutage(c);
    log.error({ err: error, method: c.req.method, route: routePath(c) }, 'A request failed');
    return refuse(c, 500, 'server_error', 'The server failed. Its log has the cause.');
  };
}
