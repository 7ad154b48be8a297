import { Fault } from '@consort/engine/core';
import type { Context, MiddlewareHandler, Next } from 'hono';
import { bodyLimit } from 'hono/body-limit';

const LARGEST_BODY_MB = 8;
const LARGEST_BODY = LARGEST_BODY_MB * 1024 * 1024;
const DEEPEST_NESTING = 64;

function refuseSize(): never {
  throw new Fault('too_large', `A request may have at most ${LARGEST_BODY_MB} MB.`);
}

/** `JSON.parse` takes any depth, but whatever walks its result later would overflow the stack. */
function nestsTooDeeply(json: string): boolean {
  let depth = 0;
  let quoted = false;
  for (let index = 0; index < json.length && depth <= DEEPEST_NESTING; index++) {
    const character = json[index];
    if (character === '"') quoted = !quoted;
    else if (character === '\\') index++;
    else if (quoted) continue;
    else if (character === '{' || character === '[') depth++;
    else if (character === '}' || character === ']') depth--;
  }
  return depth > DEEPEST_NESTING;
}

async function limitNesting(c: Context, next: Next): Promise<void> {
  const body = await c.req.text().catch(() => {
    throw new Fault('invalid', 'The request ended before its body did.');
  });
  if (nestsTooDeeply(body)) {
    throw new Fault('invalid', `JSON may be nested at most ${DEEPEST_NESTING} deep.`);
  }
  await next();
}

const limitChunked = bodyLimit({ maxSize: LARGEST_BODY, onError: refuseSize });

/** Hono's limit wraps each body in a web stream, so it is kept for those of unstated length. */
export const limitBody: MiddlewareHandler = (c, next) => {
  if (c.req.header('transfer-encoding')) return limitChunked(c, () => limitNesting(c, next));
  const length = Number(c.req.header('content-length') ?? 0);
  if (length > LARGEST_BODY) refuseSize();
  return length > 0 ? limitNesting(c, next) : next();
};
