import { API_VERSION, createCompanionClient, errorBodySchema } from '@consort/protocol';
import { expect, test } from 'vitest';

import { MODEL, type Subject } from './subjects';

export function defineAccessContract(getSubject: () => Subject) {
  test('says what it is and which models it runs', async () => {
    const { client } = getSubject();
    expect(await client.info()).toMatchObject({
      apiVersion: API_VERSION,
      providers: expect.arrayContaining([MODEL.provider]),
    });
    expect(await client.models()).toContainEqual(expect.objectContaining(MODEL));
  });

  test('needs the token on every path but its health check', async () => {
    const { url, workingAgent } = getSubject();
    const paths = ['/healthz', '/v1/info', '/mcp/everything', `/a2a/${workingAgent}`, '/nowhere'];
    const responses = await Promise.all(paths.map((path) => fetch(url + path)));
    expect(responses.map(({ status }) => status)).toEqual([200, 401, 401, 401, 401]);
    const unauthorizedClient = createCompanionClient({
      baseUrl: url,
      token: 'not the token',
      fetch,
    });
    await expect(unauthorizedClient.info()).rejects.toMatchObject({ code: 'unauthorized' });
  });

  test.each([
    ['POST', '/v1/agents', '{"bundleId":', 400, 'invalid'],
    ['POST', '/v1/agents', '{"name":"No instructions"}', 400, 'invalid'],
    ['POST', '/v1/agents', '{"bundleId":"unknown"}', 404, 'not_found'],
    ['POST', '/v1/tool-servers', '{"name":"Local","command":"true"}', 400, 'invalid'],
    ['GET', '/v1/agents/unknown', undefined, 404, 'not_found'],
    ['DELETE', '/v1/tool-servers/unknown', undefined, 404, 'not_found'],
    ['DELETE', '/v1/tool-servers/everything', undefined, 409, 'conflict'],
    ['GET', '/v1/nowhere', undefined, 404, 'not_found'],
  ])('answers %s %s %s with %i', async (method, path, body, status, code) => {
    const { url, token } = getSubject();
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
    const response = await fetch(url + path, { method, headers, body });
    expect([response.status, errorBodySchema.parse(await response.json()).error.code]).toEqual([
      status,
      code,
    ]);
  });
}
