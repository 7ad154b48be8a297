import { checkArguments, DELEGATION_SCHEMA } from '../conductor';
import type { JsonObject } from '../core';
import { localDate } from './clock';
import type { JobDefinition, JobInput, JobStep } from './definition';
import {
  fillText,
  isOnePlaceholder,
  mapTexts,
  placeholdersIn,
  placeholdersInArguments,
} from './placeholders';

export const BUILT_IN_PLACEHOLDERS = ['today', 'yesterday', 'last_success'] as const;

export interface JobValues {
  now: number;
  timeZone: string;
  /** The start of the last run that succeeded, or else the job's creation. */
  lastSuccessAt: number;
  /** What the user gave for this run. An input that is not here takes its default. */
  inputs?: Record<string, string>;
}

/** As much of a target as the rules need. */
export interface JobTarget {
  id: string;
  kind: JobStep['targetType'];
  /** A tool's. An agent takes a message. */
  inputSchema?: JsonObject;
}

const NUMBER = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/;

/** The ways in which a schema refuses text for being text. */
const WRONG_TYPE = new Set(['type', 'enum', 'const', 'anyOf', 'oneOf']);

export const pathKey = (path: string[]): string => JSON.stringify(path);

/** Undefined when the step's target is gone. */
export function schemaOf(step: JobStep, targets: JobTarget[]): JsonObject | undefined {
  const target = targets.find(({ id, kind }) => id === step.targetId && kind === step.targetType);
  return target && (target.inputSchema ?? DELEGATION_SCHEMA);
}

export function placeholderValues(
  job: Pick<JobDefinition, 'inputs'>,
  { now, timeZone, lastSuccessAt, inputs = {} }: JobValues,
): Map<string, string> {
  const builtIn = new Map<(typeof BUILT_IN_PLACEHOLDERS)[number], string>([
    ['today', localDate(now, timeZone)],
    ['yesterday', localDate(now, timeZone, -1)],
    // In UTC and whole seconds, the one form of a date-time that every tool accepts.
    ['last_success', new Date(lastSuccessAt).toISOString().replace(/\.\d+Z$/, 'Z')],
  ]);
  const given = new Map(Object.entries(inputs));
  const own = (job.inputs ?? []).flatMap(({ name, defaultValue }) => {
    const value = given.get(name) ?? (defaultValue ? fillText(defaultValue, builtIn) : undefined);
    return value === undefined ? [] : [[name, value] as const];
  });
  return new Map([...own, ...builtIn]);
}

/** The inputs that a run must ask for. With none, Run is one tap. */
export function inputsToAsk({
  prompt,
  steps,
  inputs = [],
}: Pick<JobDefinition, 'prompt' | 'steps' | 'inputs'>): JobInput[] {
  const used = new Set([
    ...placeholdersIn(prompt),
    ...steps.flatMap(({ args }) => placeholdersInArguments(args)).map(({ name }) => name),
  ]);
  return inputs.filter(({ name, defaultValue }) => !defaultValue && used.has(name));
}

/** A number that would lose digits stays text, and is then refused instead of being rounded. */
function scalarOf(text: string): number | boolean | string {
  const word = text.trim().toLowerCase();
  if (word === 'true' || word === 'false') return word === 'true';
  const exact = NUMBER.test(word) && Math.abs(Number(word)) <= Number.MAX_SAFE_INTEGER;
  return exact ? Number(word) : text;
}

/** A value is text, unless it fills a whole argument for which the schema takes no text. */
export function fillArguments(
  args: JsonObject,
  values: ReadonlyMap<string, string>,
  schema: JsonObject = {},
): JsonObject {
  const asText = mapTexts(args, (text) => fillText(text, values));
  const takeNoText = new Set(
    checkArguments(schema, asText)
      .filter(({ keyword }) => WRONG_TYPE.has(keyword))
      .map(({ path }) => pathKey(path)),
  );
  return mapTexts(args, (text, path) => {
    const filled = fillText(text, values);
    return takeNoText.has(pathKey(path)) && isOnePlaceholder(text) ? scalarOf(filled) : filled;
  });
}

/** The job as one run carries it out, with no placeholder left. */
export function fillJob(job: JobDefinition, given: JobValues, targets: JobTarget[]): JobDefinition {
  const values = placeholderValues(job, given);
  return {
    name: job.name,
    provider: job.provider,
    modelId: job.modelId,
    prompt: fillText(job.prompt, values),
    steps: job.steps.map((step) => ({
      ...step,
      args: fillArguments(step.args, values, schemaOf(step, targets)),
    })),
  };
}
