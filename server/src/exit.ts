import { DrizzleQueryError } from 'drizzle-orm';

/** Ends a command that could not start, with one line that says why. */
export function exitWith(error: unknown): never {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  console.error(cause instanceof Error ? cause.message : cause);
  process.exit(1);
}
