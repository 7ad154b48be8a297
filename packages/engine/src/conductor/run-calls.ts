import { untilAborted } from '../net';
import type { AgentContext, Target } from '../participants';
import type { Message, Step } from '../transcript';
import { agentContextsAfter } from './agent-contexts';
import { callAgent, callTool, type Outcome } from './call-target';
import { isModelCall } from './history';
import type { Emit, ReplyWriter } from './reply-writer';
import type { Turn } from './turn';

interface OpenCall {
  step: Step;
  target: Target;
}

const NEVER_STARTED: Outcome = {
  failure: 'stopped',
  output: [{ type: 'text', text: 'The call was not run.' }],
};

function lastRoundCalls({ rounds, steps }: Message, targets: Target[]): OpenCall[] {
  return steps.flatMap((step) => {
    if (step.round !== rounds.length - 1 || !isModelCall(step)) return [];
    const target = targets.find(({ id }) => id === step.targetId);
    return target ? { step, target } : [];
  });
}

function afresh({ failure, fault, thread, awaitingApproval, ...step }: Step): Step {
  return { ...step, status: 'running', output: null, startedAt: Date.now(), endedAt: null };
}

/** Starts again the calls of a resumed reply that were cut short and can have had no effect. */
export function reopenSafeCalls(turn: Turn, writer: ReplyWriter): void {
  for (const { step, target } of lastRoundCalls(writer.reply, turn.targets)) {
    if (step.failure !== 'interrupted' && !(step.failure === 'stopped' && step.readOnly)) continue;
    const again = { ...afresh(step), ...(target.needsApproval && { awaitingApproval: true }) };
    writer.tell({ type: 'step-start', step: again });
  }
}

/** Of several delegations to one agent in a round, only the first can answer its question. */
function contextOf({ step, target }: OpenCall, turn: Turn, reply: Message): AgentContext {
  const steps = reply.steps.filter(({ round }) => round < step.round);
  const { contextId, taskId } = agentContextsAfter(turn.agentContexts, { steps })[target.id] ?? {};
  const first = reply.steps.find(
    ({ status, targetId }) => status === 'running' && targetId === target.id,
  );
  return { contextId, taskId: first === step ? taskId : undefined };
}

async function isAllowed(step: Step, turn: Turn): Promise<boolean> {
  try {
    return !!turn.approve && (await untilAborted(turn.approve(step, turn.signal), turn.signal));
  } catch {
    return false;
  }
}

async function runCall(open: OpenCall, turn: Turn, writer: ReplyWriter): Promise<void> {
  const { step, target } = open;
  const { signal } = turn;
  const { reply } = writer;
  const allowed = !step.awaitingApproval || (await isAllowed(step, turn));
  // Told first, so that what the journal saves before the call no longer says that it is waiting.
  if (allowed && step.awaitingApproval)
    writer.tell({ type: 'step-approved', stepId: step.id, at: Date.now() });

  function attempt(emit: Emit, begunBefore: boolean): Outcome | Promise<Outcome> {
    if (begunBefore && !step.readOnly) return { failure: 'outcome_unknown' };
    if (signal.aborted) return NEVER_STARTED;
    if (!allowed) return { failure: 'denied' };
    if (begunBefore) emit({ type: 'step-start', step: afresh(step) });
    const call = { step, signal, emit };
    return target.kind === 'tool'
      ? callTool(target, call)
      : callAgent(target, contextOf(open, turn, reply), call);
  }

  await writer.record('call', step.seq, async (emit, begunBefore) => {
    const outcome = await attempt(emit, begunBefore);
    emit({ type: 'step-end', stepId: step.id, ...outcome, at: Date.now() });
  });
}

/** Runs the open calls side by side. If the journal fails for one, the others still finish. */
export async function runOpenCalls(turn: Turn, writer: ReplyWriter): Promise<void> {
  const calls = lastRoundCalls(writer.reply, turn.targets)
    .filter(({ step }) => step.status === 'running')
    .map((open) => runCall(open, turn, writer));
  await Promise.allSettled(calls);
  await Promise.all(calls);
}
