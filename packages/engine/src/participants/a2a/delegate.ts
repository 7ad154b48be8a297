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

const POLL = { firstMs: 250, slowestMs: 2_000 };

/** After Stop, how long an agent has to name its task, without which that cannot be cancelled. */
const NAMING_GRACE_MS = 5_000;

/** How agents turn away, unread, a message for a task that they have forgotten or closed. */
const TASK_GONE = new Set(['TASK_NOT_FOUND', 'UNSUPPORTED_OPERATION', 'INVALID_PARAMS']);

function agentErrorIn(error: unknown): A2AError | undefined {
  if (error instanceof A2AError) return error;
  return error instanceof Error ? agentErrorIn(error.cause) : undefined;
}

async function pause(ms: number, signal: AbortSignal): Promise<void> {
  const wait = startDeadline(ms, signal);
  if (!signal.aborted)
    await new Promise((resolve) => wait.signal.addEventListener('abort', resolve));
  wait.clear();
}

/** Streams the task, or polls it: for an agent that does not stream, or once its stream breaks. */
async function follow(
  client: Client,
  request: SendMessageRequest,
  reader: TaskReader,
  signal: AbortSignal,
  afterRead: () => void,
): Promise<AgentReply> {
  let accepted = false;
  try {
    for await (const { payload } of client.sendMessageStream(request, { signal })) {
      accepted = true;
      reader.read(payload);
      afterRead();
      // A snapshot comes first, and may be from before the agent read the message.
      if (payload?.$case !== 'task' && payload?.$case !== 'artifactUpdate' && reader.reply()) break;
    }
  } catch (error) {
    if (!accepted) throw error;
  }
  for (let wait = POLL.firstMs; ; wait = Math.min(wait * 2, POLL.slowestMs)) {
    const reply = reader.reply();
    if (reply) return reply;
    await pause(wait, signal);
    if (!reader.taskId || signal.aborted) throw new Fault('dropped');
    try {
      const value = await client.getTask({ tenant: '', id: reader.taskId }, { signal });
      reader.read({ $case: 'task', value });
    } catch (error) {
      throw new Fault('dropped', faultIn(error)?.detail);
    }
  }
}

async function runTask(
  endpoint: Endpoint,
  client: Client,
  { text, contextId, taskId }: Request,
  context: DelegationContext,
): Promise<AgentReply> {
  const messageId = `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
  const reader = new TaskReader({ contextId, taskId }, messageId, context);
  const { capabilities } = await client.getAgentCard();
  const request = SendMessageRequest.fromJSON({
    message: { messageId, contextId, taskId, role: 'ROLE_USER', parts: [{ text }] },
    configuration: { returnImmediately: !capabilities?.streaming },
  });

  const line = new AbortController();
  let grace: ReturnType<typeof setTimeout> | undefined;
  function heedStop() {
    if (!context.signal.aborted) return;
    if (reader.taskId) line.abort();
    else grace ??= setTimeout(() => line.abort(), NAMING_GRACE_MS);
  }
  context.signal.addEventListener('abort', heedStop);
  try {
    return await follow(client, request, reader, line.signal, heedStop);
  } finally {
    clearTimeout(grace);
    context.signal.removeEventListener('abort', heedStop);
    const id = reader.taskId;
    if (id && context.signal.aborted) {
      const cancel = { tenant: '', id, metadata: undefined };
      // It may have just finished or gone away, and then there is nothing to cancel.
      await contact(endpoint, (signal) => client.cancelTask(cancel, { signal })).catch(
        () => undefined,
      );
    }
  }
}

/** The card is read each time, which also tells an agent that is away from a task that was lost. */
export async function delegate(
  endpoint: Endpoint,
  request: Request,
  context: DelegationContext,
): Promise<AgentReply> {
  const client = await contact(endpoint, (signal) => openClient(endpoint, signal), context.signal);
  try {
    return await runTask(endpoint, client, request, context);
  } catch (error) {
    if (context.signal.aborted) throw new Fault('stopped');
    const refusal = agentErrorIn(error);
    if (!refusal) throw faultIn(error) ?? new Fault('dropped');
    if (request.taskId && TASK_GONE.has(refusal.reason))
      return delegate(endpoint, { ...request, taskId: undefined }, context);
    return {
      state: 'failed',
      output: [{ type: 'text', text: detailOf(refusal.message, endpoint) }],
    };
  }
}
