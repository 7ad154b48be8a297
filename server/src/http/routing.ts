import { Fault } from '@consort/engine/core';
import { errorBodySchema } from '@consort/protocol';
import type { HttpBindings } from '@hono/node-server';
import { OpenAPIHono } from '@hono/zod-openapi';
import type { Context } from 'hono';
import { z } from 'zod/v4';

import { describeIssues } from '../problems';

interface Environment {
  Bindings: HttpBindings;
}

export type Router = OpenAPIHono<Environment>;
export type RequestContext = Context<Environment>;

export function createRouter(): Router {
  return new OpenAPIHono<Environment>({
    defaultHook(result) {
      if (!result.success) throw new Fault('invalid', describeIssues(result.error.issues));
    },
  });
}

export const idParams = z.object({ id: z.string() });

const asJson = <Schema>(schema: Schema) => ({ 'application/json': { schema } });

export function jsonBody<Schema extends z.ZodType>(schema: Schema) {
  return { required: true, content: asJson(schema) };
}

const refusal = { description: 'Why the request failed', content: asJson(errorBodySchema) };

export function answers<Schema extends z.ZodType>(schema: Schema, description: string) {
  return { 200: { description, content: asJson(schema) }, default: refusal };
}

export function noContent(description: string) {
  return { 204: { description }, default: refusal };
}
