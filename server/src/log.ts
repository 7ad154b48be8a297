import { redact } from '@consort/engine/net';
import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type Logger } from 'pino';

import type { Settings } from './settings';

export type { Logger };

/** Only an error's kind, words and place: its other fields can hold a query's values or a body. */
function describeError(error: unknown, secrets: string[]): object {
  if (error instanceof DrizzleQueryError) return describeError(error.cause, secrets);
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: redact(error.message, secrets),
    stack: error.stack?.match(/(?<=^ +at ).+/gm),
  };
}

export function createLogger({ logLevel, ownSecrets }: Settings): Logger {
  return pino({
    level: logLevel,
    formatters: { level: (level) => ({ level }) },
    timestamp: pino.stdTimeFunctions.isoTime,
    hooks: {
      // Library messages, such as the start-up lines of DBOS, can hold the database address.
      logMethod(args, writeRecord) {
        const redactedArgs = args.map((arg) =>
          typeof arg === 'string' ? redact(arg, ownSecrets) : arg,
        );
        writeRecord.apply(this, redactedArgs as typeof args);
      },
    },
    serializers: { err: (error) => describeError(error, ownSecrets) },
  });
}
