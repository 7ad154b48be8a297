import { checkArguments, checkNotes, type ArgumentProblem } from '../conductor';
import type { ModelInfo } from '../providers';
import { JOB_NAME_LIMIT, JOB_STEP_LIMIT, type JobDefinition } from './definition';
import {
  BUILT_IN_PLACEHOLDERS,
  fillArguments,
  inputsToAsk,
  pathKey,
  placeholderValues,
  schemaOf,
  type JobTarget,
  type JobValues,
} from './fill';
import { isPlaceholderName, placeholdersIn, placeholdersInArguments } from './placeholders';

export type JobProblem =
  | { field: 'name'; code: 'empty' | 'too_long' | 'taken' }
  | { field: 'model'; code: 'key_missing' | 'retired' | 'no_tools' }
  | { field: 'prompt'; code: 'empty' }
  | { field: 'prompt'; code: 'unknown_placeholder'; name: string }
  | { field: 'steps'; code: 'too_many' }
  | { field: 'step'; index: number; code: 'target_missing' }
  | { field: 'step'; index: number; code: 'unknown_placeholder'; name: string }
  | { field: 'step'; index: number; code: 'bad_argument'; issue: ArgumentProblem }
  | { field: 'input'; index: number; code: 'bad_name' | 'reserved' | 'duplicate' | 'value_missing' }
  | { field: 'input'; index: number; code: 'unknown_placeholder'; name: string }
  | { field: 'notes'; code: 'too_long' };

/** What exists where the job will run. */
export interface JobSurroundings {
  /** The names of the other jobs in its folder. */
  siblingNames?: string[];
  /** The providers that have a key there. */
  providers: string[];
  /** A provider with no model in the list is taken on trust, since its list may not have loaded. */
  models?: Pick<ModelInfo, 'provider' | 'modelId' | 'supportsTools'>[];
  targets: JobTarget[];
  notes?: { body: string }[];
  /** With `inputs`, as before a run, every input in use must have a value. */
  values: JobValues;
}

type Rule = (job: JobDefinition, surroundings: JobSurroundings) => JobProblem[];

const BUILT_IN: readonly string[] = BUILT_IN_PLACEHOLDERS;

const comparable = (name: string) => name.trim().normalize().toLowerCase();

function unknownAmong(names: string[], inputs: JobDefinition['inputs'] = []) {
  const known = new Set([...BUILT_IN, ...inputs.map(({ name }) => name)]);
  return [...new Set(names)]
    .filter((name) => !known.has(name))
    .map((name) => ({ code: 'unknown_placeholder', name }) as const);
}

const nameRule: Rule = ({ name }, { siblingNames = [] }) => {
  const length = [...name.trim()].length;
  if (length === 0) return [{ field: 'name', code: 'empty' }];
  if (length > JOB_NAME_LIMIT) return [{ field: 'name', code: 'too_long' }];
  const taken = siblingNames.map(comparable).includes(comparable(name));
  return taken ? [{ field: 'name', code: 'taken' }] : [];
};

const modelRule: Rule = (job, { providers, models = [] }) => {
  if (!providers.includes(job.provider)) return [{ field: 'model', code: 'key_missing' }];
  const offered = models.filter(({ provider }) => provider === job.provider);
  const model = offered.find(({ modelId }) => modelId === job.modelId);
  if (!model) return offered.length > 0 ? [{ field: 'model', code: 'retired' }] : [];
  return job.steps.length > 0 && !model.supportsTools ? [{ field: 'model', code: 'no_tools' }] : [];
};

const promptRule: Rule = ({ prompt, inputs }) =>
  prompt.trim()
    ? unknownAmong(placeholdersIn(prompt), inputs).map((found) => ({ field: 'prompt', ...found }))
    : [{ field: 'prompt', code: 'empty' }];

const stepsRule: Rule = (job, { targets, values: given }) => {
  if (job.steps.length > JOB_STEP_LIMIT) return [{ field: 'steps', code: 'too_many' }];
  const values = placeholderValues(job, given);
  return job.steps.flatMap((step, index): JobProblem[] => {
    const schema = schemaOf(step, targets);
    if (!schema) return [{ field: 'step', index, code: 'target_missing' }];
    const unfilled = placeholdersInArguments(step.args).filter(({ name }) => !values.has(name));
    // An argument whose value is still to come can be checked only once it has come.
    const waiting = new Set(unfilled.map(({ path }) => pathKey(path)));
    const wrong = checkArguments(schema, fillArguments(step.args, values, schema))
      .filter(({ path }) => !waiting.has(pathKey(path)))
      .map((issue) => ({ code: 'bad_argument', issue }) as const);
    const unknown = unknownAmong(
      unfilled.map(({ name }) => name),
      job.inputs,
    );
    return [...unknown, ...wrong].map((found) => ({ field: 'step', index, ...found }));
  });
};

const inputsRule: Rule = (job, { values }) => {
  const toAsk = new Set(inputsToAsk(job));
  const seen = new Set<string>();
  return (job.inputs ?? []).flatMap((input, index): JobProblem[] => {
    const { name, defaultValue = '' } = input;
    const at = { field: 'input', index } as const;
    if (!isPlaceholderName(name)) return [{ ...at, code: 'bad_name' }];
    if (BUILT_IN.includes(name)) return [{ ...at, code: 'reserved' }];
    if (seen.has(name)) return [{ ...at, code: 'duplicate' }];
    seen.add(name);
    if (values.inputs && toAsk.has(input) && !Object.hasOwn(values.inputs, name))
      return [{ ...at, code: 'value_missing' }];
    return unknownAmong(placeholdersIn(defaultValue)).map((found) => ({ ...at, ...found }));
  });
};

const notesRule: Rule = (_job, { notes = [] }) =>
  checkNotes(notes).fits ? [] : [{ field: 'notes', code: 'too_long' }];

/** Every reason why a job may not be saved or run. */
export function validateJob(job: JobDefinition, surroundings: JobSurroundings): JobProblem[] {
  return [nameRule, modelRule, promptRule, stepsRule, inputsRule, notesRule].flatMap((rule) =>
    rule(job, surroundings),
  );
}
