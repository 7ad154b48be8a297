import { SendMessageRequest } from '@a2a-js/sdk';
import type { Client } from '@a2a-js/sdk/client';
import { A2AError } from '@a2a-js/sdk/errors';

import { Fault } from '../../core';
import { startDeadline } from '../../net';
import { contact, detailOf, faultIn, type Endpoint } from '../endpoint';
import type { AgentContext, AgentReply, DelegationContext } from '../target';
import { openClient } from './client';
import { TaskReader } from './task-reader';

type Request = AgentContext & { text: string };

const FIRST_POLL_DELAY_MS = 250;
const MAX_POLL_DELAY_MS = 2_000;

/** After Stop, how long to wait for the task id, without which the task cannot be cancelled. */
const TASK_ID_TIMEOUT_MS = 5_000;

/** The reasons with which agents reject a message for a task that is unknown or has ended. */
const TASK_GONE_REASONS = new Set(['TASK_NOT_FOUND', 'UNSUPPORTED_OPERATION', 'INVALID_PARAMS']);

function findAgentError(error: unknown): A2AError | undefined {
  if (error instanceof A2AError) return error;
  return error instanceof Error ? findAgentError(error.cause) : undefined;
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
async function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  const deadline = startDeadline(delayMs, signal);
  if (!signal.aborted)
    await new Promise((resolve) => deadline.signal.addEventListener('abort', resolve));
  deadline.clear();
}

/** Returns normally if the stream breaks after its first event, since polling can take over. */
async function streamTask(
  client: Client,
  request: SendMessageRequest,
  reader: TaskReader,
  signal: AbortSignal,
  onEvent: () => void,
): Promise<void> {
  try {
    for await (const { payload } of client.sendMessageStream(request, { signal })) {
      reader.read(payload);
      onEvent();
      // A snapshot comes first, and may be from before the agent read the message.
      if (payload?.$case !== 'task' && payload?.$case !== 'artifactUpdate' && reader.reply()) break;
    }
  } catch (error) {
    // After a JSON-RPC error the task may stay `working` forever, so it is not polled.
    if (!reader.isAccepted || findAgentError(error)) throw error;
  }
}

async function pollTask(
  client: Client,
  reader: TaskReader,
  signal: AbortSignal,
): Promise<AgentReply> {
  for (let delayMs = FIRST_POLL_DELAY_MS; ; delayMs = Math.min(delayMs * 2, MAX_POLL_DELAY_MS)) {
    const reply = reader.reply();
    if (reply) return reply;
    await waitForDelay(delayMs, signal);
    if (!reader.taskId || signal.aborted) throw new Fault('dropped');
    try {
      const value = await client.getTask({ tenant: '', id: reader.taskId }, { signal });
      reader.read({ $case: 'task', value });
    } catch (error) {
      const fault = faultIn(error);
      if (fault?.code !== 'rate_limited') throw new Fault('dropped', fault?.detail);
    }
  }
}

async function cancelTask(endpoint: Endpoint, client: Client, taskId: string): Promise<void> {
  const request = { tenant: '', id: taskId, metadata: undefined };
  // A task that has just ended, or whose agent is offline, needs no cancellation.
  await contact(endpoint, (signal) => client.cancelTask(request, { signal })).catch(
    () => undefined,
  );
}

/** The card is read each time, which also tells an unreachable agent from a dropped task. */
export async function delegateTask(
  endpoint: Endpoint,
  { text, contextId, taskId }: Request,
  context: DelegationContext,
): Promise<AgentReply> {
  const client = await contact(endpoint, (signal) => openClient(endpoint, signal), context.signal);
  const messageId = `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
  const reader = new TaskReader({ contextId, taskId }, messageId, context);
  const { capabilities } = await client.getAgentCard();
  const request = SendMessageRequest.fromJSON({
    message: { messageId, contextId, taskId, role: 'ROLE_USER', parts: [{ text }] },
    configuration: { returnImmediately: !capabilities?.streaming },
  });

  const connection = new AbortController();
  let taskIdTimer: ReturnType<typeof setTimeout> | undefined;
  function abortIfStopped() {
    if (!context.signal.aborted) return;
    if (reader.taskId) connection.abort();
    else taskIdTimer ??= setTimeout(() => connection.abort(), TASK_ID_TIMEOUT_MS);
  }
  context.signal.addEventListener('abort', abortIfStopped);
  try {
    await streamTask(client, request, reader, connection.signal, abortIfStopped);
    return await pollTask(client, reader, connection.signal);
  } catch (error) {
    if (context.signal.aborted) throw new Fault('stopped');
    const agentError = findAgentError(error);
    if (!agentError) throw faultIn(error) ?? new Fault('dropped');
    if (taskId && !reader.isAccepted && TASK_GONE_REASONS.has(agentError.reason))
      return delegateTask(endpoint, { text, contextId }, context);
    return {
      state: 'failed',
      output: [{ type: 'text', text: detailOf(agentError.message, endpoint) }],
    };
  } finally {
    // The SDK only cancels the response body, which leaves the socket open on a phone.
    connection.abort();
    clearTimeout(taskIdTimer);
    context.signal.removeEventListener('abort', abortIfStopped);
    if (reader.taskId && context.signal.aborted) await cancelTask(endpoint, client, reader.taskId);
  }
}
