import { Fault } from '@consort/engine/core';
import type { AgentReply, AgentTarget, DelegationContext } from '@consort/engine/participants';

import type { HostedAgent, RemoteAgent } from '../agents';
import { connectRemoteAgent } from '../remote';
import { delegatedRunId } from './journal';
import type { Replica } from './replica';
import type { Runner } from './runner';
import type { RunProgress } from './store';
import { throughOutage } from './through-outage';
import type { RunWriter } from './writer';

type Request = Parameters<AgentTarget['send']>[0];

function replyOf({ status, result }: RunProgress): Pick<AgentReply, 'state' | 'output'> {
  return {
    state: status === 'succeeded' ? 'completed' : status === 'cancelled' ? status : 'failed',
    output: [result?.error, result?.text].flatMap((text) => (text ? { type: 'text', text } : [])),
  };
}

/** Returns a function that maps an agent id to the `send` with which `parent` delegates to it. */
export function createDelegator({ agents }: Replica, runner: Runner, parent: RunWriter) {
  async function sendToHostedAgent(
    agent: HostedAgent,
    request: Request,
    context: DelegationContext,
  ): Promise<AgentReply> {
    const id = delegatedRunId();
    const { text, contextId = id } = request;
    const taskRef = { contextId, taskId: id };
    const work = { kind: 'agent', messageId: id, text } as const;
    const child = {
      id,
      name: agent.name,
      agentId: agent.id,
      contextId,
      parentId: parent.run.id,
      work,
    };
    try {
      await throughOutage(() => runner.submit(child), context.signal);
      for await (const { run, batches } of runner.follow(id, context.signal)) {
        context.onStatus({ state: 'working', ...taskRef });
        for (const { event } of batches.flat()) context.onEvent(id, event);
        if (run.endedAt !== null) return { ...replyOf(run), ...taskRef };
      }
      throw new Fault('dropped');
    } finally {
      // Cancel only on a delegation timeout. An interrupted parent rejoins the child when it resumes.
      if (context.signal.aborted && !parent.signal.aborted)
        await throughOutage(() => runner.cancel(id));
    }
  }

  async function sendToRemoteAgent(
    agent: RemoteAgent,
    request: Request,
    context: DelegationContext,
  ) {
    try {
      const reply = await connectRemoteAgent(agent).send(request, context);
      await agents.reportContact(agent.id);
      return reply;
    } catch (error) {
      if (!context.signal.aborted) await agents.reportContact(agent.id, error);
      throw error;
    }
  }

  return (agentId: string): AgentTarget['send'] =>
    async (request, context) => {
      const agent = await throughOutage(() => agents.get(agentId), context.signal);
      return agent.kind === 'hosted'
        ? sendToHostedAgent(agent, request, context)
        : sendToRemoteAgent(agent, request, context);
    };
}
