import { Validator, type OutputUnit, type Schema } from '@cfworker/json-schema';

import { nestsTooDeep, type Json, type JsonObject } from '../core';

export interface ArgumentProblem {
  /** From the arguments' root. That of a missing property ends in its name. */
  path: string[];
  /** The rule that is broken, such as `required`, `type` or `additionalProperties`. */
  keyword: string;
  message: string;
}

/** Errors under these only say that something inside failed, which has an error of its own. */
const ENCLOSING = new Set([
  '$ref',
  '$dynamicRef',
  'allOf',
  'if',
  'properties',
  'patternProperties',
  'additionalProperties',
  'unevaluatedProperties',
  'items',
  'prefixItems',
  'additionalItems',
  'unevaluatedItems',
]);

const validators = new WeakMap<JsonObject, Validator>();

function errorsOf(schema: JsonObject, args: Json): OutputUnit[] {
  try {
    // The validator writes on its schema, so it gets a copy. It takes the draft from `$schema`.
    const validator =
      validators.get(schema) ??
      new Validator(JSON.parse(JSON.stringify(schema)) as Schema, { shortCircuit: false });
    validators.set(schema, validator);
    return validator.validate(args).errors;
  } catch {
    // A schema with a remote `$ref` or another language's pattern is left to its tool to enforce.
    return [];
  }
}

function pathOf(pointer: string): string[] {
  return pointer
    .split('/')
    .slice(1)
    .map((key) => decodeURIComponent(key).replaceAll('~1', '/').replaceAll('~0', '~'));
}

function problemOf({ instanceLocation, keyword, error }: OutputUnit): ArgumentProblem {
  const path = pathOf(instanceLocation);
  if (keyword === 'false')
    return { path, keyword: 'additionalProperties', message: 'This is not allowed here.' };
  if (keyword !== 'required')
    return { path, keyword, message: error.replace(/^Instance/, 'Value') };
  const name = error.slice(error.indexOf('"') + 1, error.lastIndexOf('"'));
  return { path: [...path, name], keyword, message: 'A value is required.' };
}

/** Checks a call's arguments against its tool's JSON Schema, of any draft. */
export function checkArguments(schema: JsonObject, args: Json): ArgumentProblem[] {
  if (nestsTooDeep(args))
    return [{ path: [], keyword: 'depth', message: 'The value is nested too deeply.' }];
  const problems: ArgumentProblem[] = [];
  let choice: string | undefined;
  for (const error of errorsOf(schema, args)) {
    // A failed choice is followed by why each alternative failed, and these contradict each other.
    if (choice && (error.keyword === 'false' || error.keywordLocation.startsWith(choice))) continue;
    const isChoice = error.keyword === 'anyOf' || error.keyword === 'oneOf';
    choice = isChoice ? `${error.keywordLocation}/` : undefined;
    if (!ENCLOSING.has(error.keyword)) problems.push(problemOf(error));
  }
  return problems;
}
