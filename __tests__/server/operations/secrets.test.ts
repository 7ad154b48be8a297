import { stat } from 'node:fs/promises';
import { join } from 'node:path';

import { connectA2a } from '@consort/engine/participants';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { startCompanionStandIn } from '../../../dev/stand-ins/companion';
import { startProviderStandIn, TEST_MODELS } from '../../../dev/stand-ins/provider';
import { TEST_KEY } from '../../../dev/test-logins';
import { installBundle, waitForToolServerStatus } from '../../support/poll';
import { createSite, type RealServer, type Site } from '../../support/real-server';
import { callTool, createStdioEntry } from '../../support/tool-servers';
import { dumpDatabase } from './dump-database';

const MESSAGE_TEXT = 'confidential-message-text';
const REMOTE_TOKEN = 'token-of-the-remote-server';
const URL_KEY = 'key-in-the-query-string';
const TOOL_KEY = 'key-from-secrets-env';
const WRONG_TOKEN = 'mistyped-access-token';

let site: Site;
let server: RealServer;
let remoteAgentId: string;
let toolServerId: string;

function sendMessage(agentId: string) {
  return connectA2a({ url: server.client.agentUrl(agentId), token: server.token, fetch }).send(
    { text: MESSAGE_TEXT },
    { signal: new AbortController().signal, onStatus() {}, onEvent() {} },
  );
}

// Sends every kind of secret through the server, in requests that succeed and requests that fail.
beforeAll(async () => {
  const provider = await startProviderStandIn();
  const remote = await startCompanionStandIn({ token: REMOTE_TOKEN });
  site = await createSite({
    env: {
      LOG_LEVEL: 'debug',
      GROQ_API_KEY: TEST_KEY,
      GROQ_BASE_URL: provider.baseUrlOf('groq'),
      CONSORT_AGENT_MODEL: `groq/${TEST_MODELS.groq}`,
    },
    files: {
      'secrets.env': `TOOL_KEY=${TOOL_KEY}`,
      'mcp.json': {
        fixture: createStdioEntry(),
        crashing: createStdioEntry({ CRASH_MESSAGE: '${TOOL_KEY}' }),
      },
    },
  });
  server = await site.start();
  const { client } = server;
  const token = REMOTE_TOKEN;
  remoteAgentId = (await client.addAgent({ url: `${remote.url}/a2a/trip-planner`, token })).id;
  toolServerId = (
    await client.addToolServer({
      name: 'Weather',
      url: `${remote.url}/mcp/weather?key=${URL_KEY}`,
      token,
    })
  ).id;
  await installBundle(client, 'critic');
  await waitForToolServerStatus(client, 'crashing', 'error');

  provider.script(MESSAGE_TEXT, {
    httpError: { status: 400, message: `${MESSAGE_TEXT} ${TEST_KEY}` },
  });
  expect((await sendMessage('critic')).state).toBe('completed');
  expect((await sendMessage('critic')).state).toBe('failed');
  await sendMessage(remoteAgentId);
  await callTool(server, 'fixture/echo', { text: MESSAGE_TEXT });
  await server.fetch(`/v1/agents?text=${MESSAGE_TEXT}`, { method: 'POST', body: MESSAGE_TEXT });
  await server.fetch('/v1/info', { headers: { authorization: `Bearer ${WRONG_TOKEN}` } });
  return () => Promise.all([site.close(), provider.close(), remote.close()]);
});

function findSecrets(text: string) {
  const secrets = [
    site.token,
    site.databaseUrl,
    TEST_KEY,
    REMOTE_TOKEN,
    URL_KEY,
    TOOL_KEY,
    WRONG_TOKEN,
  ];
  return secrets.filter((secret) => text.includes(secret));
}

test('the database holds no secret in plain text', async () => {
  const dump = await dumpDatabase(site);
  expect(dump).toContain(toolServerId);
  expect(findSecrets(dump)).toEqual([]);
});

test('no response holds a secret', async () => {
  const paths = [
    '/v1/info',
    '/v1/models',
    '/v1/agents',
    '/v1/tool-servers',
    `/a2a/${remoteAgentId}/.well-known/agent-card.json`,
  ];
  const bodies = await Promise.all(paths.map(async (path) => (await server.fetch(path)).text()));
  expect(findSecrets(bodies.join())).toEqual([]);
});

describe('the log at level debug', () => {
  test('has one JSON record on each line, with one for each request', () => {
    const records = server
      .output()
      .split('\n')
      .slice(0, -1)
      .map((line) => JSON.parse(line));
    expect(records).toContainEqual(
      expect.objectContaining({ method: 'POST', route: '/v1/tool-servers', status: 200 }),
    );
  });

  test('holds no secret', () => {
    expect(findSecrets(server.output())).toEqual([]);
  });

  test('holds no message text', () => {
    expect(server.output()).not.toContain(MESSAGE_TEXT);
  });
});

describe('the generated secret key', () => {
  async function startReplica(env = {}) {
    const replica = await site.start(env);
    onTestFinished(async () => void (await replica.stop()));
    return replica.client;
  }

  test('is readable only by its owner', async () => {
    expect((await stat(join(site.home, 'secret.key'))).mode & 0o777).toBe(0o600);
  });

  test('decrypts the stored credentials on a later start', async () => {
    const { tools } = await waitForToolServerStatus(await startReplica(), toolServerId, 'online');
    expect(tools).not.toEqual([]);
  });

  test('is named as the cause when a server has another key', async () => {
    const client = await startReplica({ CONSORT_SECRET_KEY: 'another-key-of-24-characters' });
    const { statusReason } = await waitForToolServerStatus(client, toolServerId, 'error');
    expect(statusReason).toContain('another CONSORT_SECRET_KEY');
  });
});
