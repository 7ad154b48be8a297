import { readFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import { beforeAll, describe, expect, test } from 'vitest';

import { startProviderStandIn } from '../../../dev/stand-ins/provider';
import { installBundle, pollValue, waitForAgentStatus } from '../../support/poll';
import { createSite, type RealServer, type Site } from '../../support/real-server';
import {
  callTool,
  getToolProcess,
  isProcessRunning,
  STDIO_TOOL_SERVER,
} from '../../support/tool-servers';

let site: Site;
let server: RealServer;

beforeAll(async () => {
  const provider = await startProviderStandIn();
  provider.script(() => ({ end: 'hang' }));
  site = await createSite({ env: { CUSTOM_BASE_URL: provider.baseUrlOf('custom') } });
  server = await site.start();
  return () => Promise.all([site.close(), provider.close()]);
});

/** Writes a bundle whose tool server `<id>.tools` gets `version` as its argument. */
function writeBundle(id: string, version: string, env = {}) {
  const tools = { command: 'node', args: ['${PLUGIN_ROOT}/server.mjs', version], env };
  return site.write({
    [`catalog/${id}/plugin.json`]: { name: id, version },
    [`catalog/${id}/agents/${id}.md`]: 'Use your tools.',
    [`catalog/${id}/mcp.json`]: { mcpServers: { tools } },
    [`catalog/${id}/server.mjs`]: readFileSync(STDIO_TOOL_SERVER),
  });
}

async function installVersion(id: string, version = '1.0.0') {
  await writeBundle(id, version);
  await installBundle(server.client, id);
  return getToolProcess(server, `${id}.tools`);
}

async function getRunningVersion(id: string, replica = server) {
  return (await getToolProcess(replica, `${id}.tools`)).args[0];
}

describe('install', () => {
  test('acceptance 7: an agent moves from installing to online, with its tools running', async () => {
    await writeBundle('fresh', '1.0.0');
    expect((await server.client.addAgent({ bundleId: 'fresh' })).status).toBe('installing');
    await waitForAgentStatus(server.client, 'fresh', 'online');
    expect(await getRunningVersion('fresh')).toBe('1.0.0');
  });

  test('of one bundle twice at once succeeds once', async () => {
    await writeBundle('raced', '1.0.0');
    const results = await Promise.allSettled(
      [1, 2].map(() => server.client.addAgent({ bundleId: 'raced' })),
    );
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('names a missing secret, and goes online once secrets.env has it', async () => {
    await writeBundle('keyed', '1.0.0', { API_KEY: '${WEATHER_KEY}' });
    await server.client.addAgent({ bundleId: 'keyed' });
    const { statusReason } = await waitForAgentStatus(server.client, 'keyed', 'error');
    expect(statusReason).toContain('Add WEATHER_KEY to secrets.env.');
    await site.write({ 'secrets.env': 'WEATHER_KEY=value' });
    await waitForAgentStatus(server.client, 'keyed', 'online');
  });

  test('reports an unwritable data directory on that agent, and the list still loads', async () => {
    await writeBundle('unwritable', '1.0.0');
    await site.write({ 'data/unwritable': 'A file where the directory belongs' });
    await server.client.addAgent({ bundleId: 'unwritable' });
    await pollValue(() => server.client.agents()).toContainEqual(
      expect.objectContaining({
        id: 'unwritable',
        status: 'error',
        statusReason: expect.stringContaining('cannot be written'),
      }),
    );
  });
});

describe('update', () => {
  test('is not applied until it is requested', async () => {
    await installVersion('pinned', '1.9.0');
    await writeBundle('pinned', '1.10.0');
    expect(await server.client.agent('pinned')).toMatchObject({
      version: '1.9.0',
      latestVersion: '1.10.0',
      updateAvailable: true,
    });
    expect(await getRunningVersion('pinned')).toBe('1.9.0');
  });

  test('replaces the child of the prior version', async () => {
    const { pid } = await installVersion('updated');
    await writeBundle('updated', '2.0.0');
    expect((await server.client.updateAgent('updated')).status).toBe('updating');
    expect((await waitForAgentStatus(server.client, 'updated', 'online')).version).toBe('2.0.0');
    expect(await getRunningVersion('updated')).toBe('2.0.0');
    await pollValue(() => isProcessRunning(pid)).toBe(false);
  });

  test('keeps the prior child until its open call has ended', async () => {
    const { pid } = await installVersion('draining');
    const controller = new AbortController();
    const args = { label: 'open' };
    callTool(server, 'draining.tools/wait', args, controller.signal).catch(() => {});
    await pollValue(() => callTool(server, 'draining.tools/get_wait_state', args)).toBe('waiting');
    await writeBundle('draining', '2.0.0');
    await server.client.updateAgent('draining');
    await pollValue(() => getRunningVersion('draining')).toBe('2.0.0');
    expect(isProcessRunning(pid)).toBe(true);
    controller.abort();
    await pollValue(() => isProcessRunning(pid)).toBe(false);
  });

  test('never downgrades', async () => {
    await installVersion('newest', '2.0.0');
    await writeBundle('newest', '2.0.0-beta.1');
    expect(await server.client.updateAgent('newest')).toMatchObject({
      status: 'online',
      version: '2.0.0',
      updateAvailable: false,
    });
  });

  test('takes a changed bundle that has no version', async () => {
    await site.write({ 'catalog/unversioned.md': 'Be brief.' });
    const installed = await installBundle(server.client, 'unversioned');
    await site.write({ 'catalog/unversioned.md': 'Be thorough.' });
    await server.client.updateAgent('unversioned');
    const updated = await waitForAgentStatus(server.client, 'unversioned', 'online');
    expect([installed.description, updated.description]).toEqual(['Be brief.', 'Be thorough.']);
  });

  test('of an agent whose bundle left the catalog is refused, and the agent stays online', async () => {
    await installVersion('withdrawn');
    await rm(join(site.home, 'catalog/withdrawn'), { recursive: true });
    await expect(server.client.updateAgent('withdrawn')).rejects.toMatchObject({
      code: 'not_found',
    });
    expect((await server.client.agent('withdrawn')).status).toBe('online');
  });
});

describe('a failed update', () => {
  async function failUpdate(id: string) {
    const { pid } = await installVersion(id);
    await writeBundle(id, '2.0.0', { CRASH_MESSAGE: 'oops' });
    await server.client.updateAgent(id);
    return { pid, agent: await waitForAgentStatus(server.client, id, 'error') };
  }

  test('returns to the prior version, with the status error and the cause', async () => {
    expect((await failUpdate('failed')).agent).toMatchObject({
      version: '1.0.0',
      updateAvailable: true,
      statusReason: 'The update to 2.0.0 failed. It ended with code 1. Error: oops',
    });
  });

  test('leaves the child of the prior version serving', async () => {
    const { pid } = await failUpdate('serving');
    expect(await getToolProcess(server, 'serving.tools')).toMatchObject({ pid, args: ['1.0.0'] });
  });

  test('can be retried after the bundle is fixed', async () => {
    await failUpdate('retried');
    await writeBundle('retried', '2.0.0');
    await server.client.updateAgent('retried');
    expect((await waitForAgentStatus(server.client, 'retried', 'online')).version).toBe('2.0.0');
  });
});

describe('a second replica with an empty home directory', () => {
  let replica: RealServer;

  beforeAll(async () => {
    replica = await site.start({ CONSORT_HOME: join(site.home, 'other-home') });
    return () => replica.stop();
  });

  test('runs an installed bundle from its snapshot in the database', async () => {
    await installVersion('snapshot');
    expect(await getRunningVersion('snapshot', replica)).toBe('1.0.0');
  });

  test('stops its child when the first replica uninstalls the agent', async () => {
    await installVersion('replicated');
    const { pid } = await getToolProcess(replica, 'replicated.tools');
    await server.client.removeAgent('replicated');
    await pollValue(() => isProcessRunning(pid)).toBe(false);
  });

  test('shows an agent as busy while it works on the first replica', async () => {
    await installBundle(server.client, 'critic');
    const message = { messageId: 'first', role: 'ROLE_USER', parts: [{ text: 'Begin.' }] };
    const params = { message, configuration: { returnImmediately: true } };
    await server.fetch('/a2a/critic', {
      method: 'POST',
      headers: { 'a2a-version': '1.0' },
      body: JSON.stringify({ jsonrpc: '2.0', id: 1, method: 'SendMessage', params }),
    });
    await pollValue(() => replica.client.agent('critic')).toMatchObject({ status: 'busy' });
  });
});

describe('uninstall', () => {
  test('stops the agent’s child', async () => {
    const { pid } = await installVersion('removed');
    await server.client.removeAgent('removed');
    await pollValue(() => isProcessRunning(pid)).toBe(false);
  });

  test('gives the status error to a custom agent that used its tool', async () => {
    await installVersion('shared');
    const { id } = await server.client.addAgent({
      name: 'Dependent',
      description: 'Echoes.',
      instructions: 'Echo.',
      tools: ['shared.tools/echo'],
    });
    await server.client.removeAgent('shared');
    expect(await server.client.agent(id)).toMatchObject({
      status: 'error',
      statusReason: 'Its tool server shared.tools is gone.',
    });
  });
});
