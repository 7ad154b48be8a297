import { z } from 'zod/v4';

/** Export formats change without notice, so a null or mistyped field parses as undefined. */
export const makeLenient = <T>(schema: z.ZodType<T>) =>
  schema
    .nullish()
    .catch(undefined)
    .transform((value) => value ?? undefined)
    .optional();

export const lenientString = makeLenient(z.string());

export const lenientNumber = makeLenient(z.number());

/** As Unix seconds this is later than the year 5000, so a larger value is in milliseconds. */
const MAX_UNIX_SECONDS = 1e11;

function parseTimestamp(value: number | string): number | undefined {
  const unixTime = Number(value);
  if (Number.isNaN(unixTime)) return new Date(value).getTime() || undefined;
  return new Date(unixTime < MAX_UNIX_SECONDS ? unixTime * 1000 : unixTime).getTime() || undefined;
}

/** Parses Unix seconds or ISO 8601 text into milliseconds. */
export const lenientTimestamp = makeLenient(
  z.union([z.number(), z.string()]).transform(parseTimestamp),
);
