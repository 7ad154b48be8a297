import type { JobInput } from '@consort/engine/jobs';

import { i18n } from '@/i18n';
import { askForText } from '@/ui';

import type { Job } from '../model/job';
import { describeProblemWithLocation } from '../model/problem-text';
import type { Inputs } from '../model/runs/run-control';
import { findProblems } from '../model/validation';

const t = i18n.getFixedT(null, 'jobs');

/** Blank `text` leaves the input at its default. */
const addInput = (inputs: Inputs, { name }: JobInput, text: string): Inputs =>
  text.trim() ? { ...inputs, [name]: text.trim() } : inputs;

function findInputError(
  job: Job,
  inputs: Inputs,
  input: JobInput,
  text: string,
): string | undefined {
  if (!text.trim() && !input.defaultValue) return t('problem.argument.required');
  const problem = findProblems(job, [], addInput(inputs, input, text)).find(
    ({ code }) => code === 'bad_argument',
  );
  return problem && describeProblemWithLocation(problem, job);
}

/** Asks for each of `requestedInputs` in turn. Resolves to null when the user cancels. */
export async function askForInputs(job: Job, requestedInputs: JobInput[]): Promise<Inputs | null> {
  let inputs: Inputs = {};
  for (const [index, input] of requestedInputs.entries()) {
    const total = requestedInputs.length;
    const text = await askForText({
      title: job.name,
      message: total > 1 ? t('inputs.position', { number: index + 1, total }) : undefined,
      field: {
        label: input.name,
        hint: input.defaultValue && t('inputs.defaultIs', { value: input.defaultValue }),
      },
      confirmLabel: t(index === total - 1 ? 'runJob' : 'inputs.next'),
      check: (typedText) => findInputError(job, inputs, input, typedText),
    });
    if (text === null) return null;
    inputs = addInput(inputs, input, text);
  }
  return inputs;
}
