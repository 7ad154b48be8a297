import { isCall } from '@consort/engine/transcript';
import { Hono, type Handler } from 'hono';
import { proxy } from 'hono/proxy';
import { afterAll, afterEach, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { serve, type NodeEnv } from '../../../dev/stand-ins/http';
import { pollValue } from '../../support/poll';
import type { RealServer } from '../../support/real-server';
import {
  createAgentStep,
  createJob,
  createRunFixture,
  submitJob,
  waitForTaskEnd,
  type RunFixture,
} from '../../support/run-fixture';
import { delegateFromApp } from './engine-client';
import { startLegacyAgent } from './legacy-agent';
import {
  connectCurrentClient,
  OFFICIAL_CLIENTS,
  readFirstEvent,
  readOutcome,
  type A2aTestClient,
} from './official-clients';

const REMOTE_TOKEN = 'token-of-the-remote-agent';
const ECHOED = { state: 'completed', artifactText: 'Echo: hello' };

let fixture: RunFixture;
let server: RealServer;
/** The origin that both remote agents name in their cards. It must receive no request. */
let advertisedServer: Awaited<ReturnType<typeof serve>>;
let legacyAgent: Awaited<ReturnType<typeof serve>>;
let agentIds: Record<'1.0' | '0.3', string>;

async function getEcho(text: string) {
  await fixture.breakpoints.pauseAt(text);
  return `Echo: ${text}`;
}

async function addRemoteAgent(url: string, token: string) {
  return (await server.client.addAgent({ url, token })).id;
}

const addUpstreamAgent = (id: string) =>
  addRemoteAgent(`${fixture.upstream.url}/a2a/${id}`, fixture.upstream.token);

/** Adds a remote agent that has a valid card and answers every call with `handleCall`. */
async function addFaultyAgent(handleCall: Handler, token = REMOTE_TOKEN) {
  const card = {
    name: 'Faulty',
    capabilities: { streaming: true },
    supportedInterfaces: [{ url: '/rpc', protocolBinding: 'JSONRPC', protocolVersion: '1.0' }],
  };
  const routes = new Hono<NodeEnv>()
    .get('*', (context) => context.json(card))
    .post('/rpc', handleCall);
  const remote = await serve(routes, {});
  onTestFinished(remote.close);
  return { remote, id: await addRemoteAgent(remote.url, token) };
}

beforeAll(async () => {
  fixture = await createRunFixture();
  server = await fixture.site.start();
  advertisedServer = await serve(new Hono<NodeEnv>(), {});
  legacyAgent = await startLegacyAgent({
    token: REMOTE_TOKEN,
    advertisedOrigin: advertisedServer.url,
    getAnswer: getEcho,
  });
  fixture.upstream.addAgent({
    id: 'echo',
    name: 'Echo',
    endpoint: `${advertisedServer.url}/a2a/echo`,
    handler: ({ text }) => getEcho(text),
  });
  agentIds = {
    '1.0': await addUpstreamAgent('echo'),
    '0.3': await addRemoteAgent(legacyAgent.url, REMOTE_TOKEN),
  };
});
afterEach(() => fixture.reset());
afterAll(() => Promise.all([fixture.close(), advertisedServer.close(), legacyAgent.close()]));

describe.each(['1.0', '0.3'] as const)('a remote agent on protocol %s', (protocolVersion) => {
  describe.each(OFFICIAL_CLIENTS)(
    'through the official $clientVersion client',
    ({ connectClient }) => {
      let client: A2aTestClient;
      beforeAll(async () => {
        client = await connectClient(server, agentIds[protocolVersion]);
      });

      it('answers a message', async () => {
        expect(await client.sendMessage('hello')).toMatchObject(ECHOED);
      });

      it('streams its answer', async () => {
        expect(await readOutcome(client.streamMessage('hello'))).toEqual(ECHOED);
      });

      it('serves a task by its id', async () => {
        const { taskId } = await client.sendMessage('hello', { blocking: false });
        await pollValue(() => client.getTask(taskId)).toMatchObject(ECHOED);
      });

      it('receives the contextId', async () => {
        const { contextId } = await client.sendMessage('hello');
        expect((await client.sendMessage('again', { contextId })).contextId).toBe(contextId);
      });

      it('accepts a resubscription', async () => {
        fixture.breakpoints.set('hello');
        const { taskId } = await client.sendMessage('hello', { blocking: false });
        const stream = client.resubscribeTask(taskId);
        await readFirstEvent(stream);
        fixture.breakpoints.releaseAll();
        expect(await readOutcome(stream)).toEqual(ECHOED);
      });

      it('cancels a task', async () => {
        fixture.breakpoints.set('hello');
        const { taskId } = await client.sendMessage('hello', { blocking: false });
        expect((await client.cancelTask(taskId)).state).toBe('canceled');
      });

      it('returns its own protocol errors', async () => {
        await expect(client.getTask('unknown')).rejects.toThrow(/not found/i);
      });
    },
  );

  it('is never contacted at the origin that its card names', async () => {
    const agentId = agentIds[protocolVersion];
    const { reply } = await delegateFromApp(server, agentId, 'hello');
    const task = await submitJob(server, createJob([createAgentStep(agentId, 'hello')]));
    expect([reply.state, (await waitForTaskEnd(server, task)).status]).toEqual([
      'completed',
      'succeeded',
    ]);
    expect(advertisedServer.traffic).toEqual([]);
  });
});

it("sends the remote agent's token, never the server's own", async () => {
  await delegateFromApp(server, agentIds['0.3'], 'hello');
  const authorizations = new Set(legacyAgent.traffic.map(({ headers }) => headers.authorization));
  expect([...authorizations]).toEqual([`Bearer ${REMOTE_TOKEN}`]);
});

it("relays a remote agent's own steps to the app's client", async () => {
  const { message } = await delegateFromApp(
    server,
    await addUpstreamAgent('trip-planner'),
    'Porto',
  );
  expect(message.steps.filter(isCall)).toMatchObject([{ name: 'search_places', status: 'ok' }]);
});

it("lets the app's client poll a remote agent that does not stream", async () => {
  fixture.upstream.addAgent({ id: 'polled', streaming: false, handler: () => 'Done.' });
  const { reply } = await delegateFromApp(server, await addUpstreamAgent('polled'), 'hello');
  expect(reply).toMatchObject({ state: 'completed', output: [{ text: 'Done.' }] });
});

it('follows no redirect', async () => {
  const { id } = await addFaultyAgent((context) => context.redirect(advertisedServer.url, 307));
  await expect(delegateFromApp(server, id, 'hello')).rejects.toThrow(/redirects/);
  expect(advertisedServer.traffic).toEqual([]);
});

it("does not report a remote 401 as a rejection of the server's own token", async () => {
  const { id } = await addFaultyAgent((context) => context.body(null, 401));
  await expect(delegateFromApp(server, id, 'hello')).rejects.toMatchObject({
    code: 'unreachable',
    detail: expect.stringContaining('refused the token'),
  });
});

it("removes the token from a remote agent's error", async () => {
  const { id } = await addFaultyAgent(async (context) => {
    const error = { code: -32603, message: `Bad ${REMOTE_TOKEN}`, data: { token: REMOTE_TOKEN } };
    return context.json({ jsonrpc: '2.0', id: (await context.req.json()).id, error });
  });
  const body = JSON.stringify({
    jsonrpc: '2.0',
    id: 1,
    method: 'tasks/get',
    params: { id: 'task' },
  });
  const responseText = await (await server.fetch(`/a2a/${id}`, { method: 'POST', body })).text();
  expect(responseText).toContain('Bad ');
  expect(responseText).not.toContain(REMOTE_TOKEN);
});

it('refuses a response of more than 32 MB', async () => {
  const { id } = await addFaultyAgent(async (context) => {
    const result = { id: 'task', metadata: { padding: 'x'.repeat(33 * 1024 * 1024) } };
    return context.json({ jsonrpc: '2.0', id: (await context.req.json()).id, result });
  });
  const body = JSON.stringify({
    jsonrpc: '2.0',
    id: 1,
    method: 'tasks/get',
    params: { id: 'task' },
  });
  const response = await server.fetch(`/a2a/${id}`, { method: 'POST', body });
  expect(response.status).toBe(502);
  expect(await response.text()).toContain('more than 32 MB');
});

it('marks an unreachable remote agent offline', async () => {
  const { id, remote } = await addFaultyAgent((context) => context.body(null));
  await remote.close();
  await expect(delegateFromApp(server, id, 'hello')).rejects.toMatchObject({ code: 'unreachable' });
  expect((await server.client.agent(id)).status).toBe('offline');
});

it.each(['sendMessage', 'streamMessage'])(
  'stops a delegation cycle after 4 hops in %s',
  async (method) => {
    const { id, remote } = await addFaultyAgent(
      ({ req }): Promise<Response> => proxy(server.client.agentUrl(id), { raw: req.raw }),
      server.token,
    );
    const client = await connectCurrentClient(server, id);
    const outcome =
      method === 'sendMessage'
        ? client.sendMessage('hello')
        : readOutcome(client.streamMessage('hello'));
    await expect(outcome).rejects.toThrow('at most 4 times');
    expect(remote.traffic.filter(({ path }) => path === '/rpc')).toHaveLength(4);
  },
);
