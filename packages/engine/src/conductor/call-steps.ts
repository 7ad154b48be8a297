import { nestsTooDeep } from '../core';
import type { Target } from '../participants';
import type { ModelEvent } from '../providers';
import type { Message, Step, TranscriptEvent } from '../transcript';
import { checkArguments } from './arguments';
import { schemaOf, type Functions } from './functions';

export type CallEvent = Extract<ModelEvent, { type: 'call' }>;

const PROBLEMS_TOLD = 10;

/** Its id depends only on its place, so a replay gives the same one. */
export function nextStep(reply: Message, fields: Pick<Step, 'type'> & Partial<Step>): Step {
  const seq = reply.steps.length;
  return {
    id: `${reply.id}-${seq}`,
    ownerId: reply.id,
    seq,
    round: reply.rounds.length - 1,
    targetId: null,
    input: null,
    output: null,
    status: 'running',
    startedAt: Date.now(),
    endedAt: null,
    ...fields,
  };
}

function whyNotRun({ call, broken }: CallEvent, target: Target | undefined): string | undefined {
  if (!target) return `There is no function named ${JSON.stringify(call.name)}.`;
  if (broken?.cause === 'cut_off') return 'Its arguments were cut off at the output limit.';
  if (broken) return 'Its arguments were not a valid JSON object.';
  const problems = checkArguments(schemaOf(target), call.args)
    .slice(0, PROBLEMS_TOLD)
    .map(({ path, message }) => `\n- ${path.join('.') || 'arguments'}: ${message}`);
  return problems.length > 0 ? `Its arguments are invalid:${problems.join('')}` : undefined;
}

/** Starts the step for a model's call, and ends it at once if the call must not run. */
export function callEvents(
  reply: Message,
  made: CallEvent,
  functions: Functions,
): TranscriptEvent[] {
  const { id, name, args } = made.call;
  const target = functions.targetByName.get(name);
  const problem = whyNotRun(made, target);
  const step = nextStep(reply, {
    type: target?.kind === 'agent' ? 'delegate' : 'tool_call',
    targetId: target?.id ?? null,
    name: target?.name ?? name,
    callId: id,
    functionName: name,
    input: problem && nestsTooDeep(args) ? {} : args,
    ...(target?.kind === 'tool' && { source: target.source }),
    ...(target?.readOnly && { readOnly: true }),
    ...(target?.needsApproval && !problem && { awaitingApproval: true }),
  });
  const start = { type: 'step-start', step } as const;
  if (!problem) return [start];
  const output = [{ type: 'text', text: `The call was not run. ${problem}` } as const];
  return [start, { type: 'step-end', stepId: step.id, failure: 'error', output, at: Date.now() }];
}
