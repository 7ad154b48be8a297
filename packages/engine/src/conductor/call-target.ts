import { faultRecordOf, isJsonObject, type FaultCode } from '../core';
import { startDeadline, untilAborted, type Deadline } from '../net';
import type { AgentContext, AgentTarget, ToolTarget } from '../participants';
import type { Step, ThreadStatus, TranscriptEvent } from '../transcript';
import { AGENT_SILENCE_LIMIT_MS, AGENT_TIME_LIMIT_MS, TOOL_TIME_LIMIT_MS } from './limits';
import type { Emit } from './reply-writer';

export type Outcome = Pick<
  Extract<TranscriptEvent, { type: 'step-end' }>,
  'output' | 'failure' | 'fault'
>;

interface Call {
  step: Step;
  signal: AbortSignal;
  emit: Emit;
}

/** After any other fault, the call is known not to have started. */
const MAY_HAVE_RUN = new Set<FaultCode>(['dropped', 'server_error', 'bad_response', 'unknown']);

function failureOf(error: unknown, { step, signal }: Call, deadlines: Deadline[]): Outcome {
  if (deadlines.some(({ expired }) => expired)) return { failure: 'timeout' };
  if (signal.aborted) return { failure: 'stopped' };
  const fault = faultRecordOf(error);
  const unknown = MAY_HAVE_RUN.has(fault.code) && !step.readOnly;
  return { failure: unknown ? 'outcome_unknown' : 'error', fault };
}

const argumentsOf = ({ input }: Step) => (isJsonObject(input) ? input : {});

export async function callTool(tool: ToolTarget, call: Call): Promise<Outcome> {
  const { step, emit } = call;
  const deadline = startDeadline(tool.timeLimitMs ?? TOOL_TIME_LIMIT_MS, call.signal);
  try {
    const called = tool.call(argumentsOf(step), {
      signal: deadline.signal,
      onConnected: () => deadline.restart(),
      onProgress: (progress) => emit({ type: 'step-progress', stepId: step.id, ...progress }),
    });
    const { output, isError } = await untilAborted(called, deadline.signal);
    return isError ? { output, failure: 'error' } : { output };
  } catch (error) {
    return failureOf(error, call, [deadline]);
  } finally {
    deadline.clear();
  }
}

export async function callAgent(
  agent: AgentTarget,
  context: AgentContext,
  call: Call,
): Promise<Outcome> {
  const { step, emit } = call;
  const stepId = step.id;
  const whole = startDeadline(AGENT_TIME_LIMIT_MS, call.signal);
  const silence = startDeadline(AGENT_SILENCE_LIMIT_MS, whole.signal);
  const messageIds = new Map<string, string>();
  let lastStatus = '';
  let live = true;

  function onStatus(status: ThreadStatus) {
    if (live) silence.restart();
    const summary = JSON.stringify(status);
    if (summary !== lastStatus) emit({ type: 'thread-status', stepId, status });
    lastStatus = summary;
  }

  function onEvent(messageKey: string, event: TranscriptEvent) {
    if (live) silence.restart();
    let messageId = messageIds.get(messageKey);
    if (!messageId) {
      messageId = `${stepId}-m${messageIds.size}`;
      messageIds.set(messageKey, messageId);
      emit({ type: 'thread-message', stepId, messageId, at: Date.now() });
    }
    emit({ type: 'thread-event', stepId, messageId, event });
  }

  try {
    onStatus({ state: 'submitted' });
    const { message } = argumentsOf(step);
    const request = { ...context, text: typeof message === 'string' ? message : '' };
    const sent = agent.send(request, { signal: silence.signal, onStatus, onEvent });
    const { state, contextId, taskId, output } = await untilAborted(sent, silence.signal);
    onStatus({ state, contextId, taskId });
    return state === 'failed' || state === 'cancelled' ? { output, failure: 'error' } : { output };
  } catch (error) {
    return failureOf(error, call, [whole, silence]);
  } finally {
    live = false;
    silence.clear();
    whole.clear();
  }
}
