import { NOTES_LIMIT, type ArgumentProblem } from '@consort/engine/conductor';
import { JOB_NAME_LIMIT, JOB_STEP_LIMIT, type JobStep } from '@consort/engine/jobs';

import { providerNameOf } from '@/features/providers';
import { participants } from '@/features/servers';
import { i18n } from '@/i18n';

import { listArgumentFields } from './editor/argument-fields';
import type { Job } from './job';
import { findStepTarget, getStepName, listStepTargets } from './step-targets';
import type { Problem } from './validation';

const t = i18n.getFixedT(null, 'jobs', 'problem');

function describeArgumentProblem(
  { keyword, path, message }: ArgumentProblem,
  step: JobStep,
): string {
  if (keyword === 'required' || keyword === 'additionalProperties') return t(`argument.${keyword}`);
  const schema = findStepTarget(step, listStepTargets(participants()))?.inputSchema ?? {};
  const field = listArgumentFields(schema, step.args).find(({ name }) => name === path[0]);
  const expectedType = keyword === 'type' && path.length === 1 ? field?.type : undefined;
  return expectedType ? t(`argument.${expectedType}`) : message;
}

function describeMissingTarget(step: JobStep): string {
  const targets = listStepTargets(participants());
  const name = getStepName(step, targets);
  const server = findStepTarget(step, targets)?.participant.serverName;
  return server ? t('targetOnOtherServer', { name, server }) : t('targetMissing', { name });
}

function getStep(job: Job, index: number): JobStep {
  const step = job.steps[index];
  if (!step) throw new RangeError(`Job ${job.id} has no step at index ${index}.`);
  return step;
}

/** The message that is shown under the field that has the problem. */
export function describeProblem(problem: Problem, job: Job): string {
  switch (problem.code) {
    case 'empty':
      return t(`empty.${problem.field}`);
    case 'too_long':
      return t(`tooLong.${problem.field}`, {
        limit: problem.field === 'name' ? JOB_NAME_LIMIT : NOTES_LIMIT,
      });
    case 'too_many':
      return t('tooManySteps', { limit: JOB_STEP_LIMIT });
    case 'key_missing':
      return job.modelId
        ? t(`keyMissing.${job.target}`, { provider: providerNameOf(job.provider) })
        : t('empty.model');
    case 'retired':
    case 'no_tools':
      return t(problem.code, { model: job.modelId });
    case 'unknown_placeholder':
      return t(problem.field === 'input' ? 'placeholderInDefault' : 'unknownPlaceholder', {
        placeholder: `{{${problem.name}}}`,
      });
    case 'target_missing':
      return describeMissingTarget(getStep(job, problem.index));
    case 'bad_argument':
      return describeArgumentProblem(problem.issue, getStep(job, problem.index));
    default:
      return t(problem.code);
  }
}

/** The same message, prefixed with its step and argument or its input, for use outside the editor. */
export function describeProblemWithLocation(problem: Problem, job: Job): string {
  const message = describeProblem(problem, job);
  if (problem.field === 'input') return t('atInput', { number: problem.index + 1, message });
  if (problem.field !== 'step') return message;
  const number = problem.index + 1;
  const path = problem.code === 'bad_argument' ? problem.issue.path.join('.') : '';
  return path ? t('atArgument', { number, path, message }) : t('atStep', { number, message });
}
