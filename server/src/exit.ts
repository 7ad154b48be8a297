import { DrizzleQueryError } from 'drizzle-orm';

import { messageOf } from './problems';

/** Ends a command that cannot go on, with one line that says why. */
export function exitWith(error: unknown): never {
  console.error(messageOf(error instanceof DrizzleQueryError ? error.cause : error));
  process.exit(1);
}
