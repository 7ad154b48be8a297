import { afterEach, beforeAll, describe, expect, test } from 'vitest';

import { relayDatabase } from '../../support/database-relay';
import { pollValue, waitForAssertion } from '../../support/poll';
import { createSite, type RealServer, type Site } from '../../support/real-server';
import { callTool, createStdioEntry } from '../../support/tool-servers';

let site: Site;
let relay: Awaited<ReturnType<typeof relayDatabase>>;
let server: RealServer;

beforeAll(async () => {
  site = await createSite({ files: { 'mcp.json': { fixture: createStdioEntry() } } });
  relay = await relayDatabase(site.databaseUrl);
  server = await site.start({ DATABASE_URL: relay.url });
  return async () => {
    await site.close();
    await relay.close();
  };
});

/** As in a PostgreSQL shutdown, each backend sends SQLSTATE 57P01 and new connections fail. */
async function stopDatabase() {
  await site.queryDatabase(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
  );
  relay.cut();
}

afterEach(async () => {
  relay.restore();
  await waitForAssertion(() => server.client.agents());
});

describe('while PostgreSQL is down', () => {
  test.each([
    ['GET', '/healthz', undefined],
    ['GET', '/v1/agents', undefined],
    ['GET', '/v1/tool-servers', undefined],
    ['GET', '/v1/tasks', undefined],
    ['POST', '/v1/agents', '{"bundleId":"critic"}'],
  ])('%s %s answers 503 with Retry-After', async (method, path, body) => {
    await stopDatabase();
    const { status, headers } = await server.fetch(path, { method, body });
    expect([status, headers.get('retry-after')]).toEqual([503, '3']);
  });

  test('the gateway still serves tool calls', async () => {
    await stopDatabase();
    expect(await callTool(server, 'fixture/echo', { text: 'ok' })).toBe('ok');
  });
});

test('the server accepts writes again after an outage that its background work noticed', async () => {
  await stopDatabase();
  await pollValue(server.output).toContain('"level":"warn"');
  relay.restore();
  await pollValue(async () => (await server.fetch('/healthz')).status).toBe(200);
  await server.client.addAgent({ bundleId: 'editor' });
  expect(await server.client.agents()).toMatchObject([{ id: 'editor' }]);
});
