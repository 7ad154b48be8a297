import { once } from 'node:events';

import { Hono } from 'hono';
import { streamSSE } from 'hono/streaming';
import { expect, onTestFinished } from 'vitest';

import { serve, type NodeEnv } from '../../dev/stand-ins/http';

export const createTask = (state, fields = {}) => ({
  id: 't',
  contextId: 'c',
  status: { state: `TASK_STATE_${state}` },
  ...fields,
});

export const createStatusUpdate = (state, message?) => ({
  statusUpdate: { taskId: 't', status: { state: `TASK_STATE_${state}`, message } },
});

/** `handleRequest` returns an HTTP response, one JSON-RPC response, or several to stream. */
export async function startRawAgent(card, handleRequest, holdsStreamOpen = false) {
  const routes = new Hono<NodeEnv>()
    .get('/critic/.well-known/agent-card.json', (context) => context.json(card))
    .post('/critic', async (context) => {
      const responses = await handleRequest(await context.req.json());
      if (responses instanceof Response) return responses;
      if ('jsonrpc' in responses) return context.json(responses);
      return streamSSE(context, async (stream) => {
        for await (const response of responses)
          await stream.writeSSE({ data: JSON.stringify(response) });
        if (holdsStreamOpen) await once(context.env.outgoing, 'close');
      });
    });
  const { url, traffic, close, countOpenResponses } = await serve(routes, {});
  onTestFinished(close);
  const fetchSameOrigin = (address, init) => {
    expect(new URL(address).origin).toBe(url);
    return fetch(address, init);
  };
  return { url: `${url}/critic`, fetch: fetchSameOrigin, traffic, countOpenResponses };
}

/** Streams `results`, and answers each poll with the next of `snapshots`. `{ error }` is an error. */
export function startStreamingAgent({ results, snapshots = [] as any[], holdsStreamOpen = false }) {
  const supportedInterfaces = [
    { url: '/unused', protocolBinding: 'JSONRPC', protocolVersion: '1.0' },
  ];
  const card = { name: 'Critic', supportedInterfaces, capabilities: { streaming: true } };
  function handleRequest({ id, method }) {
    const createResponse = (result) => ({
      jsonrpc: '2.0',
      id,
      ...(result.error ? result : { result }),
    });
    if (method !== 'GetTask') return results.map(createResponse);
    const snapshot = snapshots.shift();
    return snapshot instanceof Response ? snapshot : createResponse(snapshot);
  }
  return startRawAgent(card, handleRequest, holdsStreamOpen);
}
