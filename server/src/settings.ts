import { resolve } from 'node:path';

import { Fault } from '@consort/engine/core';
import { BUILT_IN_PROVIDER_IDS } from '@consort/engine/providers';
import { z } from 'zod/v4';

const SHORTEST_SECRET = 24;
const SECRET_SETTINGS = [
  'DATABASE_URL',
  'CONSORT_TOKEN',
  'CONSORT_SECRET_KEY',
  ...[...BUILT_IN_PROVIDER_IDS, 'custom'].map((id) => `${id.toUpperCase()}_API_KEY`),
];

const secret = z.string().min(SHORTEST_SECRET, `must have ${SHORTEST_SECRET} characters or more`);
const notACount = 'must be a whole number above 0';
const count = z.coerce.number(notACount).int(notACount).positive(notACount);
const notAPort = 'must be a number from 0 to 65535';

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('is missing: set it to the address of a PostgreSQL database')
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host:5432/database'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number(notAPort).int(notAPort).min(0, notAPort).max(65535, notAPort).default(8787),
  CONSORT_PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must start with http:// or https://' })
    .optional(),
  CONSORT_SECRET_KEY: secret.optional(),
  CONSORT_TOKEN: secret.regex(/^[!-~]*$/, 'must be ASCII with no spaces').optional(),
  CONSORT_HOME: z.string().default('consort-home'),
  CONSORT_MAX_RUNS: count.default(200),
  CONSORT_KEEP_RUNS_DAYS: count.default(90),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error')
    .default('info'),
});

export function readSettings(environment: NodeJS.ProcessEnv) {
  // Compose files and shells pass a setting that was left out as an empty one.
  const env: Record<string, string | undefined> = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const { data, error } = environmentSchema.safeParse(env);
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`);
    throw new Fault('invalid', problems.join(' '));
  }
  return {
    databaseUrl: data.DATABASE_URL,
    host: data.HOST,
    port: data.PORT,
    publicUrl: data.CONSORT_PUBLIC_URL?.replace(/\/+$/, ''),
    secretKey: data.CONSORT_SECRET_KEY,
    token: data.CONSORT_TOKEN,
    home: resolve(data.CONSORT_HOME),
    maxRuns: data.CONSORT_MAX_RUNS,
    keepRunsDays: data.CONSORT_KEEP_RUNS_DAYS,
    logLevel: data.LOG_LEVEL,
    /** What no log and no tool may see. */
    ownSecrets: SECRET_SETTINGS.flatMap((name) => env[name] ?? []),
    env,
  };
}

export type Settings = ReturnType<typeof readSettings>;
