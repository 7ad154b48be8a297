import { NOTES_LIMIT } from '@consort/engine/conductor';
import {
  JOB_NAME_LIMIT,
  JOB_STEP_LIMIT,
  type JobDefinition,
  type JobProblem,
} from '@consort/engine/jobs';

import { howToEnable } from '../models';

function subjectOf(problem: JobProblem, job: JobDefinition): string {
  if (problem.field === 'step') return `Step ${problem.index + 1}`;
  if (problem.field === 'input') return `The input "${job.inputs?.[problem.index]?.name}"`;
  return problem.field === 'model' ? `The model ${job.modelId}` : `The job's ${problem.field}`;
}

export function describeProblem(problem: JobProblem, job: JobDefinition): string {
  const subject = subjectOf(problem, job);
  switch (problem.code) {
    case 'empty':
      return `${subject} is empty.`;
    case 'too_long':
      return `${subject} may have at most ${problem.field === 'name' ? JOB_NAME_LIMIT : NOTES_LIMIT} characters.`;
    case 'too_many':
      return `A job may have at most ${JOB_STEP_LIMIT} steps.`;
    case 'taken':
    case 'reserved':
    case 'duplicate':
      return `${subject} is already in use.`;
    case 'key_missing':
      return howToEnable(job.provider);
    case 'retired':
      return `${subject} is not among those that ${job.provider} offers the server.`;
    case 'no_tools':
      return `${subject} cannot call tools or agents.`;
    case 'unknown_placeholder':
      return `${subject} holds {{${problem.name}}}, which has no value.`;
    case 'target_missing':
      return `${subject} uses ${job.steps[problem.index]?.targetId}, which is not on this server.`;
    case 'bad_argument':
      return `${subject} has a wrong argument: ${[problem.issue.path.join('.'), problem.issue.message].filter(Boolean).join(': ')}`;
    case 'bad_name':
      return `${subject} must be named with letters, digits, spaces, dots, - and _.`;
    case 'value_missing':
      return `${subject} needs a value.`;
  }
}
