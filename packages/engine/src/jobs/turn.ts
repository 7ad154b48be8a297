import { functionNamesOf, type Turn } from '../conductor';
import type { Target } from '../participants';
import { createMessage, type Message, type NoteSnapshot } from '../transcript';
import { localMoment } from './clock';
import type { JobDefinition, JobStep } from './definition';

interface RunStart {
  runId: string;
  startedAt: number;
  notes: NoteSnapshot[];
}

const ROLE =
  'You are running a saved job. Nobody is there to answer a question: do the work, then reply with the result.';

const PLAN_RULES = [
  'Carry out every step of the plan below. Each line is a function and its arguments.',
  "The arguments were saved from an earlier run: where one depends on an earlier step's result or on the date, take it from this run. Use the others as written.",
  'Keep the order wherever a step needs the result or the effect of an earlier one.',
];

function planLines(steps: JobStep[], targets: Target[]): string[] {
  if (steps.length === 0) return [];
  const names = functionNamesOf(targets);
  const lines = steps.map(
    ({ targetId, args }, index) =>
      `${String(index + 1)}. ${names.get(targetId) ?? targetId} ${JSON.stringify(args)}`,
  );
  return ['', ...PLAN_RULES, '', 'Plan:', ...lines];
}

/** A run's two messages: what was asked, and the empty reply that its events fill. */
export function runMessages(
  ran: Pick<JobDefinition, 'prompt'>,
  { runId, startedAt, notes }: RunStart,
): { request: Message; reply: Message } {
  const shared = { ownerId: runId, createdAt: startedAt };
  return {
    request: createMessage({
      ...shared,
      id: `${runId}-request`,
      role: 'user',
      content: ran.prompt,
      notes,
    }),
    reply: createMessage({ ...shared, id: `${runId}-reply`, role: 'assistant' }),
  };
}

/**
 * What the conductor needs to carry out a filled job. It gets the steps' targets and no others,
 * and asks about none of them: saving the job approved them.
 */
export function jobTurn(
  ran: JobDefinition,
  run: RunStart & { timeZone: string; targets: Target[] },
): Pick<Turn, 'instructions' | 'history' | 'reply' | 'targets'> {
  const planned = new Set(ran.steps.map(({ targetId }) => targetId));
  const targets = run.targets
    .filter(({ id }) => planned.has(id))
    .map((target) => ({ ...target, needsApproval: false }));
  const now = `Now: ${localMoment(run.startedAt, run.timeZone)}, time zone ${run.timeZone}.`;
  const { request, reply } = runMessages(ran, run);
  return {
    instructions: [ROLE, now, ...planLines(ran.steps, targets)].join('\n'),
    history: [request],
    reply,
    targets,
  };
}
