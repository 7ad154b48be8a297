import { Fault } from '@consort/engine/core';
import type { z } from 'zod/v4';

const MOST_ISSUES_NAMED = 5;

type Issue = z.core.$ZodIssue;

/** Says which fields are wrong and why, in one line. */
export function describeIssues(issues: Issue[], within: PropertyKey[] = []): string {
  return issues
    .slice(0, MOST_ISSUES_NAMED)
    .map((issue) => {
      const path = [...within, ...issue.path];
      if (issue.code === 'invalid_union' && issue.errors.length > 0) {
        return issue.errors.map((option) => `(${describeIssues(option, path)})`).join(' or ');
      }
      return path.length > 0 ? `${path.map(String).join('.')}: ${issue.message}` : issue.message;
    })
    .join('; ');
}

export function validate<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (!result.success) throw new Fault('invalid', `${describeIssues(result.error.issues)}.`);
  return result.data;
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
