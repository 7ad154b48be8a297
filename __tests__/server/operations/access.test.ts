import { beforeAll, describe, expect, test } from 'vitest';

import { createSite, type RealServer } from '../../support/real-server';
import { fetchOpenApiDocument, fillPath, listRoutes } from './routes';

let server: RealServer;

beforeAll(async () => {
  const site = await createSite();
  server = await site.start();
  return () => site.close();
});

test('every route but /healthz answers 401 without a token', async () => {
  const openRoutes = [];
  for (const { method, path } of await listRoutes(server)) {
    const { status } = await fetch(server.url + fillPath(path, 'any'), { method });
    if (status !== 401) openRoutes.push(`${method} ${path}`);
  }
  expect(openRoutes).toEqual(['GET /healthz']);
});

test.each([
  ['a prefix of the token', (token: string) => `Bearer ${token.slice(0, -1)}`],
  ['the token with a suffix', (token: string) => `Bearer ${token} x`],
  ['the token without a scheme', (token: string) => token],
  ['the token under another scheme', (token: string) => `Basic ${token}`],
  ['an empty token', () => 'Bearer '],
])('%s gets 401', async (_variation, createHeader) => {
  const headers = { authorization: createHeader(server.token) };
  expect((await server.fetch('/v1/info', { headers })).status).toBe(401);
});

test('a token in the query string gets 401', async () => {
  expect((await fetch(`${server.url}/v1/info?access_token=${server.token}`)).status).toBe(401);
});

describe('a browser', () => {
  test('on a public origin gets 403, even with the token', async () => {
    const headers = { origin: 'https://site.example' };
    expect((await server.fetch('/v1/info', { headers })).status).toBe(403);
  });

  test('on the home network passes the preflight for the MCP and A2A headers', async () => {
    const requestedHeaders =
      'authorization,content-type,mcp-protocol-version,mcp-method,mcp-name,a2a-version';
    const { headers } = await fetch(`${server.url}/mcp/any`, {
      method: 'OPTIONS',
      headers: {
        origin: 'http://localhost:8081',
        'access-control-request-headers': requestedHeaders,
      },
    });
    expect(headers.get('access-control-allow-headers')).toBe(requestedHeaders);
  });
});

describe('the OpenAPI document', () => {
  test('lists every public path', async () => {
    expect(Object.keys((await fetchOpenApiDocument(server)).paths).sort()).toEqual([
      '/a2a/{id}',
      '/a2a/{id}/.well-known/agent-card.json',
      '/healthz',
      '/mcp/{id}',
      '/v1/agents',
      '/v1/agents/{id}',
      '/v1/agents/{id}/update',
      '/v1/catalog',
      '/v1/info',
      '/v1/models',
      '/v1/schedules',
      '/v1/schedules/{jobId}',
      '/v1/tasks',
      '/v1/tasks/{id}',
      '/v1/tasks/{id}/cancel',
      '/v1/tool-servers',
      '/v1/tool-servers/{id}',
    ]);
  });

  test('carries the constraints of the protocol schemas', async () => {
    const { requestBody } = (await fetchOpenApiDocument(server)).paths['/v1/tool-servers'].post;
    expect(requestBody.content['application/json'].schema).toMatchObject({
      required: ['name', 'url'],
      properties: { name: { maxLength: 80 } },
      additionalProperties: false,
    });
  });
});
