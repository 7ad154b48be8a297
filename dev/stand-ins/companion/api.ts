import { Fault } from '@consort/engine/core';
import { parseAddress } from '@consort/engine/net';
import type { Context } from 'hono';
import { z } from 'zod/v4';

export function parse<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const { data, error } = schema.safeParse(input);
  if (error) throw new Fault('invalid', z.prettifyError(error));
  return data;
}

export async function bodyOf<Body>({ req }: Context, schema: z.ZodType<Body>): Promise<Body> {
  return parse(schema, await req.json().catch(() => undefined));
}

export function lookUp<Value>(values: ReadonlyMap<string, Value>, id: string, kind: string): Value {
  const value = values.get(id);
  if (!value) throw new Fault('not_found', `There is no ${kind} "${id}".`);
  return value;
}

export function unusedId(name: string, taken: ReadonlyMap<string, unknown>): string {
  const slug =
    name
      .toLowerCase()
      .match(/[a-z\d]+/g)
      ?.join('-') ?? 'added';
  let id = slug;
  for (let count = 2; taken.has(id); count++) id = `${slug}-${count}`;
  return id;
}

/** The stand-in shows the host of what is added by address, and never contacts it. */
export function hostOf(url: string): string {
  const address = parseAddress(url);
  if ('problem' in address)
    throw new Fault('invalid', 'url: This is not an http or https address.');
  return address.host;
}
