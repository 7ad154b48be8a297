import { existsSync } from 'node:fs';
import { cp, symlink } from 'node:fs/promises';
import { join } from 'node:path';

import { connectA2a } from '@consort/engine/participants';
import { beforeAll, describe, expect, test } from 'vitest';

import {
  startProviderStandIn,
  TEST_MODELS,
  type ProviderStandIn,
} from '../../../dev/stand-ins/provider';
import { installBundle, waitForAgentStatus } from '../../support/poll';
import { createSite, type RealServer, type Site } from '../../support/real-server';
import { callTool } from '../../support/tool-servers';

const BUNDLE_IDS = ['critic', 'editor', 'files', 'memory'];

let provider: ProviderStandIn;
let site: Site;
let server: RealServer;

beforeAll(async () => {
  provider = await startProviderStandIn();
  site = await createSite({
    env: {
      CUSTOM_BASE_URL: provider.baseUrlOf('custom'),
      CONSORT_AGENT_MODEL: `custom/${TEST_MODELS.custom}`,
    },
    files: { 'files/rent.txt': 'The rent is 840.', 'secrets.env': 'KEY=private' },
  });
  server = await site.start();
  await Promise.all(BUNDLE_IDS.map((id) => installBundle(server.client, id)));
  return () => Promise.all([site.close(), provider.close()]);
});

/** Has the agent's model call `tool`, and returns the model request that carries the result. */
async function runAgentTool(agentId: string, tool: string, args: Record<string, string>) {
  provider.script({ calls: [{ tool, args }] }, 'Done.');
  await connectA2a({ url: server.client.agentUrl(agentId), token: server.token, fetch }).send(
    { text: 'Begin.' },
    { signal: new AbortController().signal, onStatus() {}, onEvent() {} },
  );
  return JSON.stringify(provider.requests.at(-1));
}

test('the bundled catalog has four readable bundles', async () => {
  const { bundles, skipped } = await server.client.catalog();
  expect({ ids: bundles.map(({ id }) => id), skipped }).toEqual({ ids: BUNDLE_IDS, skipped: [] });
});

test('only the memory agent needs approval, because only it can write', async () => {
  const agents = await server.client.agents();
  expect(agents.filter(({ needsApproval }) => needsApproval).map(({ id }) => id)).toEqual([
    'memory',
  ]);
});

describe('the files bundle', () => {
  test('gives its model the content of a file', async () => {
    expect(await runAgentTool('files', 'read_text_file', { path: 'rent.txt' })).toContain(
      'The rent is 840.',
    );
  });

  test('gives its model no tool of another bundle', async () => {
    expect(await runAgentTool('files', 'read_text_file', { path: 'rent.txt' })).not.toContain(
      'read_graph',
    );
  });

  test('withholds the writing tools, also from a direct call', async () => {
    const args = { path: 'new.txt', content: 'text' };
    await expect(callTool(server, 'files.filesystem/write_file', args)).rejects.toThrow(
      'no tool write_file',
    );
    expect(existsSync(join(site.home, 'files/new.txt'))).toBe(false);
  });

  test('cannot read a path outside files/', async () => {
    const text = await callTool(server, 'files.filesystem/read_text_file', {
      path: '../secrets.env',
    });
    expect(text).toContain('Access denied');
  });

  test('cannot follow a symlink out of files/', async () => {
    await symlink(join(site.home, 'secrets.env'), join(site.home, 'files/link'));
    expect(await callTool(server, 'files.filesystem/read_text_file', { path: 'link' })).toContain(
      'Access denied',
    );
  });
});

describe('the memory bundle', () => {
  const createEntity = (name: string) =>
    callTool(server, 'memory.graph/create_entities', {
      entities: [{ name, entityType: 'project', observations: [] }],
    });

  async function listEntityNames() {
    const { entities } = JSON.parse(await callTool(server, 'memory.graph/read_graph'));
    return entities.map(({ name }: any) => name);
  }

  test('loses none of 20 concurrent writes', async () => {
    const names = Array.from({ length: 20 }, (_, index) => `Project ${index}`);
    await Promise.all(names.map(createEntity));
    expect(await listEntityNames()).toEqual(expect.arrayContaining(names));
  });

  test('keeps its data through an update', async () => {
    await createEntity('Before the update');
    const bundleDirectory = join(__dirname, '../../../server/catalog/memory');
    await cp(bundleDirectory, join(site.home, 'catalog/memory'), { recursive: true });
    await site.write({ 'catalog/memory/plugin.json': { name: 'memory', version: '99.0.0' } });
    await server.client.updateAgent('memory');
    expect((await waitForAgentStatus(server.client, 'memory', 'online')).version).toBe('99.0.0');
    expect(await listEntityNames()).toContain('Before the update');
  });

  test('keeps its data through an uninstall and reinstall', async () => {
    await createEntity('Before the uninstall');
    await server.client.removeAgent('memory');
    await installBundle(server.client, 'memory');
    expect(await listEntityNames()).toContain('Before the uninstall');
  });
});

describe('skills', () => {
  test.each([
    ['critic', 'premortem'],
    ['editor', 'shorten'],
  ])('the %s reads its skill %s on demand', async (agentId, name) => {
    expect(await runAgentTool(agentId, 'read_skill', { name })).toContain(`name: ${name}`);
  });

  test('a skill cannot read a file outside its bundle', async () => {
    const args = { name: 'shorten', file: '../../../../secrets.env' };
    expect(await runAgentTool('editor', 'read_skill', args)).toContain('no such text file');
  });
});
