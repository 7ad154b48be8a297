import { isJsonObject, type Json } from '../core';
import { isCall, type Message, type Step } from '../transcript';
import type { JobStep } from './definition';

export interface PlannedStep {
  step: JobStep;
  state: 'pending' | 'running' | 'ok' | 'failed' | 'skipped';
  /** The calls that were made for it, oldest first. */
  tries: Step[];
}

/** The same for the same call, whatever the order of its keys. */
function signature(targetId: string | null, args: Json): string {
  return JSON.stringify([targetId, args], (_key, value: Json) =>
    isJsonObject(value)
      ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
      : value,
  );
}

/** A later round can try a failed call again, or answer an agent's question. */
function mayFollow(earlier: Step | undefined, call: Step): boolean {
  if (!earlier) return true;
  const unfinished = earlier.status === 'failed' || earlier.thread?.state === 'input_required';
  return unfinished && earlier.round < call.round;
}

/**
 * The plan beside what really ran. A call belongs to the step whose arguments it repeats; one with
 * new arguments goes to its target's next untried step, or else to one that failed. Calls that are
 * left over are the model's own, and count for no step.
 */
export function comparePlan(steps: JobStep[], reply: Message): PlannedStep[] {
  const entries = steps.map((step) => {
    const planned = signature(step.targetId, step.args);
    return { step, planned, lastTried: planned, tries: [] as Step[] };
  });
  const calls = reply.steps
    .filter(isCall)
    .map((call) => ({ call, made: signature(call.targetId, call.input) }));
  const lastMadeAt = new Map(calls.map(({ made }, position) => [made, position]));

  for (const [position, { call, made }] of calls.entries()) {
    const open = entries.filter(
      ({ step, tries }) => step.targetId === call.targetId && mayFollow(tries.at(-1), call),
    );
    const unclaimed = open.filter(({ planned }) => (lastMadeAt.get(planned) ?? -1) < position);
    const entry =
      open.find(({ planned, lastTried }) => made === planned || made === lastTried) ??
      unclaimed.find(({ tries }) => tries.length === 0) ??
      unclaimed[0];
    if (!entry) continue;
    entry.tries.push(call);
    entry.lastTried = made;
  }

  const untried = reply.status === 'streaming' ? 'pending' : 'skipped';
  return entries.map(({ step, tries }) => ({
    step,
    tries,
    state: tries.at(-1)?.status ?? untried,
  }));
}
