import type { TaskState } from 'a2a-sdk-0.3';
import {
  DefaultRequestHandler,
  InMemoryTaskStore,
  JsonRpcTransportHandler,
  type AgentExecutor,
  type ExecutionEventBus,
} from 'a2a-sdk-0.3/server';
import { Hono } from 'hono';
import { bearerAuth } from 'hono/bearer-auth';
import { streamSSE } from 'hono/streaming';

import { serve, type NodeEnv } from '../../../dev/stand-ins/http';

interface LegacyAgentOptions {
  token: string;
  /** The origin that the card names for the agent's endpoint. */
  advertisedOrigin: string;
  getAnswer: (text: string) => Promise<string>;
}

function createExecutor(getAnswer: LegacyAgentOptions['getAnswer']): AgentExecutor {
  const contextIdByTaskId = new Map<string, string>();

  function endTask(bus: ExecutionEventBus, taskId: string, state: TaskState) {
    const contextId = contextIdByTaskId.get(taskId)!;
    bus.publish({ kind: 'status-update', taskId, contextId, status: { state }, final: true });
    bus.finished();
  }

  return {
    async execute({ taskId, contextId, userMessage }, bus) {
      contextIdByTaskId.set(taskId, contextId);
      bus.publish({ kind: 'task', id: taskId, contextId, status: { state: 'working' } });
      const text = await getAnswer(userMessage.parts.find((part) => part.kind === 'text')!.text);
      const artifact = { artifactId: 'answer', parts: [{ kind: 'text' as const, text }] };
      bus.publish({ kind: 'artifact-update', taskId, contextId, artifact });
      endTask(bus, taskId, 'completed');
    },
    cancelTask: (taskId, bus) => Promise.resolve(endTask(bus, taskId, 'canceled')),
  };
}

/** Starts an agent on the official 0.3 server SDK, on a loopback port. */
export function startLegacyAgent({ token, advertisedOrigin, getAnswer }: LegacyAgentOptions) {
  const card = {
    name: 'Echo',
    description: 'Repeats a message.',
    version: '1.0.0',
    protocolVersion: '0.3.0',
    url: `${advertisedOrigin}/rpc`,
    capabilities: { streaming: true },
    defaultInputModes: ['text/plain'],
    defaultOutputModes: ['text/plain'],
    skills: [],
  };
  const transport = new JsonRpcTransportHandler(
    new DefaultRequestHandler(card, new InMemoryTaskStore(), createExecutor(getAnswer)),
  );
  const routes = new Hono<NodeEnv>()
    .use(bearerAuth({ token }))
    .get('/.well-known/agent-card.json', (context) => context.json(card))
    .post('/rpc', async (context) => {
      const result = await transport.handle(await context.req.json());
      if ('jsonrpc' in result) return Response.json(result);
      return streamSSE(context, async (stream) => {
        for await (const event of result) await stream.writeSSE({ data: JSON.stringify(event) });
      });
    });
  return serve(routes, {});
}
