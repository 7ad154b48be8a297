import type { ModelInfo } from '@consort/engine/providers';

import { i18n } from '@/i18n';

import type { Job } from '../job';
import { describeProblem, describeProblemWithLocation } from '../problem-text';
import { findProblems, type Problem } from '../validation';
import { toJob, type JobFormValues } from './job-form';
import { parseArguments } from './json-text';

const t = i18n.getFixedT(null, 'jobs', 'problem');

export interface FormError {
  /** Such as `name`, `steps.2` or `inputs.0.defaultValue`. */
  fieldPath: string;
  /** Where the error is inside a step's arguments. Empty when it concerns the whole field. */
  argumentPath: string[];
  message: string;
  /** `message`, prefixed with its step or input. */
  summary: string;
}

function getFieldPath(problem: Problem): string {
  if (problem.field === 'step') return `steps.${problem.index}`;
  if (problem.field !== 'input') return problem.field;
  const concernsDefault =
    problem.code === 'value_missing' || problem.code === 'unknown_placeholder';
  return `inputs.${problem.index}.${concernsDefault ? 'defaultValue' : 'name'}`;
}

function toFormError(problem: Problem, job: Job, { schedule }: JobFormValues): FormError {
  // The only way to build an invalid rule from the weekdays preset is to choose no day.
  if (problem.field === 'cron' && schedule.kind === 'weekdays') {
    return {
      fieldPath: 'cron',
      argumentPath: [],
      message: t('noWeekday'),
      summary: t('noWeekday'),
    };
  }
  return {
    fieldPath: getFieldPath(problem),
    argumentPath: problem.code === 'bad_argument' ? problem.issue.path : [],
    message: describeProblem(problem, job),
    summary: describeProblemWithLocation(problem, job),
  };
}

function findJsonErrors({ steps }: JobFormValues): FormError[] {
  return steps.flatMap(({ argumentsText }, index) => {
    const result = parseArguments(argumentsText);
    if ('value' in result) return [];
    const message = t(`json.${result.error}`);
    return {
      fieldPath: `steps.${index}`,
      argumentPath: [],
      message,
      summary: t('atStep', { number: index + 1, message }),
    };
  });
}

/** Every reason why `values` may not be saved over `baseJob`. */
export function validateForm(
  values: JobFormValues,
  baseJob: Job,
  models: ModelInfo[],
): FormError[] {
  const job = toJob(values, baseJob);
  const jsonErrors = findJsonErrors(values);
  // A scheduled run has nobody to ask for an input's value.
  const inputs = job.schedule?.paused === false ? {} : undefined;
  const ruleErrors = findProblems(job, models, inputs)
    .map((problem) => toFormError(problem, job, values))
    .filter(({ fieldPath }) => !getErrorMessage(jsonErrors, fieldPath));
  return [...jsonErrors, ...ruleErrors];
}

export const getErrorMessage = (errors: FormError[], fieldPath: string): string | undefined =>
  errors.find((error) => error.fieldPath === fieldPath)?.message;
