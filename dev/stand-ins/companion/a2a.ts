import { A2A_PROTOCOL_VERSION, AgentCard } from '@a2a-js/sdk';
import {
  DefaultRequestHandler,
  InMemoryTaskStore,
  JsonRpcTransportHandler,
  ServerCallContext,
  type AgentExecutor,
} from '@a2a-js/sdk/server';
import { jsonObjectSchema } from '@consort/engine/core';
import type { Agent } from '@consort/protocol';
import type { Context } from 'hono';
import { streamSSE } from 'hono/streaming';

import { bodyOf } from './api';

function cardOf({ name, description, version, endpoint, skills }: Agent, streaming: boolean) {
  return {
    name,
    description,
    version,
    supportedInterfaces: [
      { url: endpoint, protocolBinding: 'JSONRPC', protocolVersion: A2A_PROTOCOL_VERSION },
    ],
    capabilities: { streaming },
    securitySchemes: { token: { httpAuthSecurityScheme: { scheme: 'Bearer' } } },
    defaultInputModes: ['text/plain'],
    defaultOutputModes: ['text/markdown'],
    skills: skills.map((skill) => ({ id: skill.name, tags: [], ...skill })),
  };
}

/** One agent's A2A endpoint, on the official SDK's request handler. */
export function createA2aEndpoint(agent: Agent, streaming: boolean, executor: AgentExecutor) {
  const card = () => cardOf(agent, streaming);
  const transport = new JsonRpcTransportHandler(
    new DefaultRequestHandler(AgentCard.fromJSON(card()), new InMemoryTaskStore(), executor),
  );

  async function answer(context: Context): Promise<Response> {
    const request = await bodyOf(context, jsonObjectSchema);
    const call = new ServerCallContext({ requestedVersion: A2A_PROTOCOL_VERSION });
    const result = await transport.handle(request, call);
    if ('jsonrpc' in result) return Response.json(result);
    return streamSSE(context, async (stream) => {
      const send = (response: object) => stream.writeSSE({ data: JSON.stringify(response) });
      try {
        // Reading on after the client has gone is what keeps the stored task up to date.
        for await (const response of result) await send(response);
      } catch (cause) {
        const error = JsonRpcTransportHandler.mapToJSONRPCError(cause);
        await send({ jsonrpc: '2.0', id: request.id, error });
      }
    });
  }

  return { card, answer };
}
