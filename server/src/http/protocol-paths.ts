import { z } from 'zod/v4';

import { answers, idParams, jsonBody, type Router } from './routing';

const jsonRpcMessageSchema = z.looseObject({ jsonrpc: z.literal('2.0') });

const jsonRpcOperation = {
  method: 'post',
  request: { params: idParams, body: jsonBody(jsonRpcMessageSchema) },
  responses: answers(jsonRpcMessageSchema, 'A JSON-RPC response, or an event stream of messages'),
} as const;

/** Lists the MCP and A2A endpoints in the OpenAPI document. Their own specifications define them. */
export function registerProtocolPaths({ openAPIRegistry }: Router): void {
  openAPIRegistry.registerPath({
    ...jsonRpcOperation,
    path: '/mcp/{id}',
    summary: 'Use a tool server over MCP Streamable HTTP',
  });
  openAPIRegistry.registerPath({
    ...jsonRpcOperation,
    path: '/a2a/{id}',
    summary: 'Use an agent over A2A JSON-RPC',
  });
  openAPIRegistry.registerPath({
    method: 'get',
    path: '/a2a/{id}/.well-known/agent-card.json',
    summary: 'Read an agent’s A2A card',
    request: { params: idParams },
    responses: answers(z.looseObject({ name: z.string() }), 'The agent card'),
  });
}
