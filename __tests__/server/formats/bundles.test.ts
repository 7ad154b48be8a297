import { rename, rm, symlink, truncate } from 'node:fs/promises';
import { join } from 'node:path';

import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { createCatalog } from '../../../server/src/catalog';
import { writeFiles, type Files } from '../../support/real-server';
import { createTemporaryDirectory } from '../../support/temporary-directory';

const CONTENT_VERSION = /^0\.0\.0\+[\da-f]{8}$/;
const MCP_JSON = { mcpServers: { web: { command: 'web-tools' } } };

const createAgentFile = (frontMatter = 'name: Scout\ndescription: Finds things.') =>
  `---\n${frontMatter}\n---\n\nSearch well.\n`;

const PLUGIN = {
  'scout/plugin.json': { name: 'scout', version: '1.0.0' },
  'scout/agents/scout.md': createAgentFile(),
};

async function openCatalog(files: Files) {
  const root = join(await createTemporaryDirectory({}), 'catalog');
  await writeFiles(root, files);
  return { root, catalog: createCatalog([root]) };
}

async function listCatalog(catalog: ReturnType<typeof createCatalog>) {
  const { entries, skipped } = await catalog.read();
  return {
    ids: [...entries.keys()],
    agents: [...entries.values()].map(({ agent }) => agent),
    skipped,
  };
}

const readCatalog = async (files: Files) => listCatalog((await openCatalog(files)).catalog);

async function readOnlyAgent(files: Files) {
  const { agents, skipped } = await readCatalog(files);
  expect(skipped).toEqual([]);
  expect(agents).toHaveLength(1);
  return agents[0]!;
}

const readFrontMatter = (frontMatter: string) =>
  readOnlyAgent({ 'scout.md': createAgentFile(frontMatter) });

describe('an agent file', () => {
  test.each([
    ['LF', createAgentFile()],
    ['a BOM and CRLF', `\ufeff${createAgentFile().replaceAll('\n', '\r\n')}`],
    ['a doubled opening line', `---\n${createAgentFile()}`],
    ['leading blank lines', `\n\n${createAgentFile()}`],
  ])('is read with %s', async (_variation, text) => {
    expect(await readOnlyAgent({ 'scout.md': text })).toMatchObject({
      name: 'Scout',
      description: 'Finds things.',
      instructions: 'Search well.',
    });
  });

  test('with no front matter takes its file name and first paragraph', async () => {
    expect(
      await readOnlyAgent({ 'scout.agent.md': '# Scout\n\nYou find\nthings.\n\nBe brief.' }),
    ).toMatchObject({
      name: 'scout',
      description: 'You find things.',
    });
  });

  test('with unquoted colons in its description is read, although that is invalid YAML', async () => {
    const agent = await readFrontMatter('description: Use when: lost.\nuser: "help"\nmodel: opus');
    expect(agent).toMatchObject({
      description: 'Use when: lost. user: "help"',
      modelHints: ['opus'],
    });
  });

  test.each([
    ['C# & .NET Expert', 'c-net-expert'],
    ['研究助手', '研究助手'],
  ])('named %s gets the id %s', async (name, id) => {
    expect(await readCatalog({ [`${name}.md`]: createAgentFile(`name: "${name}"`) })).toMatchObject(
      {
        ids: [id],
        agents: [{ name }],
      },
    );
  });

  test.each([
    ['model: sonnet', ['sonnet']],
    ['model: Claude Sonnet 4.5 (copilot)', ['Claude Sonnet 4.5 (copilot)']],
    ["model: ['GPT-4.1', 'haiku']", ['GPT-4.1', 'haiku']],
    ['model: inherit', []],
  ])('with %s has the model hints %j', async (frontMatter, expected) => {
    expect((await readFrontMatter(frontMatter)).modelHints).toEqual(expected);
  });

  test.each([
    ['invalid YAML', createAgentFile('name: Scout\ntools: [a, b'), /not valid YAML.* line \d/],
    ['unclosed front matter', '---\nname: Scout\nSearch well.', /no closing ---/],
    ['no instructions', '---\nname: Scout\n---\n', /no instructions/],
    ['a map as its name', createAgentFile('name:\n  first: Scout'), /^name: /],
    ['too long instructions', 'x'.repeat(200_001), /exceed 200000 characters/],
    ['Latin-1 bytes', Buffer.from('Grüße', 'latin1'), /Save it as UTF-8/],
  ])('with %s is skipped with its path and the cause', async (_fault, content, reason) => {
    expect(
      await readCatalog({ 'broken.md': content, 'scout.md': createAgentFile() }),
    ).toMatchObject({
      ids: ['scout'],
      skipped: [{ path: 'catalog/broken.md', reason: expect.stringMatching(reason) }],
    });
  });
});

describe('the tools list', () => {
  test.each([
    ['name: Scout', [{ allowed: undefined }]],
    ['tools: web/*', [{ allowed: undefined }]],
    ['tools: Read, Bash(git:*), mcp__web__fetch', [{ allowed: ['fetch'] }]],
    ["tools: ['codebase', 'web/fetch', 'edit/editFiles']", [{ allowed: ['fetch'] }]],
    ['tools:\n  - fetch\n  - mcp__plugin_scout_web__find', [{ allowed: ['fetch', 'find'] }]],
    ['disallowedTools: mcp__web__post', [{ allowed: undefined, withheld: ['post'] }]],
    ['tools: Read, Write, Grep', []],
    ['tools: mcp__other__fetch', []],
    ['tools: []', []],
  ])('%j grants %j', async (frontMatter, expected) => {
    const { toolServers } = await readOnlyAgent({
      ...PLUGIN,
      'scout/mcp.json': MCP_JSON,
      'scout/agents/scout.md': createAgentFile(frontMatter),
    });
    expect(toolServers).toMatchObject(expected);
  });
});

describe('the version', () => {
  test.each([
    ['1.10', '1.10.0'],
    ['v2', '2.0.0'],
    ['2025.01.05', '2025.1.5'],
    ['1.0.0-beta.2', '1.0.0-beta.2'],
  ])('%s in front matter is %s', async (declared, expected) => {
    expect((await readFrontMatter(`version: ${declared}`)).version).toBe(expected);
  });

  test('1.10 as a JSON number is 1.10.0', async () => {
    const agent = await readOnlyAgent({ ...PLUGIN, 'scout/plugin.json': '{"version": 1.10}' });
    expect(agent.version).toBe('1.10.0');
  });

  test.each([undefined, null, 'latest', '3f2a9c1', '2025-10-01', '1.2.3.4'])(
    '%s is replaced by a hash of the content',
    async (version) => {
      const agent = await readOnlyAgent({ ...PLUGIN, 'scout/plugin.json': { version } });
      expect(agent.version).toMatch(CONTENT_VERSION);
    },
  );
});

describe('a plugin', () => {
  test.each([
    ['plugin.json and mcp.json', { 'scout/plugin.json': {}, 'scout/mcp.json': MCP_JSON }],
    [
      '.claude-plugin and .mcp.json',
      { 'scout/.claude-plugin/plugin.json': {}, 'scout/.mcp.json': MCP_JSON },
    ],
    ['no manifest and a bare map', { 'scout/.mcp.json': MCP_JSON.mcpServers }],
    ['inline mcpServers', { 'scout/plugin.json': MCP_JSON }],
    [
      'a path as mcpServers',
      { 'scout/plugin.json': { mcpServers: './a.json' }, 'scout/a.json': MCP_JSON },
    ],
  ])('with %s has its tool server', async (_layout, files) => {
    const agent = await readOnlyAgent({ 'scout/agents/scout.md': createAgentFile(), ...files });
    expect(agent.toolServers).toMatchObject([{ name: 'web', launch: { command: 'web-tools' } }]);
  });

  test('has one catalog entry for each agent file', async () => {
    const { ids } = await readCatalog({
      ...PLUGIN,
      'scout/agents/mapper.md': 'Draw maps.',
      'scout/agents/README.md': 'About these agents.',
    });
    expect(ids.sort()).toEqual(['scout', 'scout-mapper']);
  });

  test('lists its skills', async () => {
    const skill = createAgentFile('name: tracking\ndescription: Follows tracks.');
    expect(
      (await readOnlyAgent({ ...PLUGIN, 'scout/skills/tracking/SKILL.md': skill })).skills,
    ).toEqual([
      { name: 'tracking', description: 'Follows tracks.', path: 'skills/tracking/SKILL.md' },
    ]);
  });

  test.each([
    ['plugin.json', '{"name": }', 'not valid JSON'],
    ['plugin.json', { agents: '../other' }, 'leaves the bundle'],
    ['plugin.json', { mcpServers: '/outside/mcp.json' }, 'leaves the bundle'],
    ['mcp.json', { web: {} }, 'Tool server web: It needs a "command"'],
  ])('whose %s is %j is skipped', async (name, content, cause) => {
    expect(await readCatalog({ ...PLUGIN, [`scout/${name}`]: content })).toMatchObject({
      ids: [],
      skipped: [{ path: `catalog/scout/${name}`, reason: expect.stringContaining(cause) }],
    });
  });

  test('with a symlink out of its directory is skipped', async () => {
    const { root, catalog } = await openCatalog({ ...PLUGIN, '../secrets.env': 'KEY=private' });
    await symlink(join(root, '../secrets.env'), join(root, 'scout/agents/link.md'));
    expect(await listCatalog(catalog)).toMatchObject({
      ids: [],
      skipped: [
        { path: 'catalog/scout/agents/link.md', reason: 'It is a link that leaves its folder.' },
      ],
    });
  });

  test('of more than 50 MB is skipped', async () => {
    const { root, catalog } = await openCatalog({ ...PLUGIN, 'scout/large.bin': '' });
    await truncate(join(root, 'scout/large.bin'), 51 * 1024 * 1024);
    expect((await listCatalog(catalog)).skipped).toEqual([
      { path: 'catalog/scout', reason: 'A bundle may have at most 5000 files and 50 MB.' },
    ]);
  });
});

describe('the catalog', () => {
  test('finds the plugins and agent files of a cloned repository, and not its documents', async () => {
    const { ids } = await readCatalog({
      'repo/README.md': 'About.',
      'repo/notes.md': 'Not an agent.',
      'repo/plugins/maps/plugin.json': {},
      'repo/plugins/maps/agents/maps.md': 'Draw maps.',
      'repo/categories/scout.md': createAgentFile(),
      'repo/.claude/agents/reviewer.md': 'Review.',
      'repo/.github/agents/planner.agent.md': 'Plan.',
    });
    expect(ids.sort()).toEqual(['maps', 'repo-planner', 'repo-reviewer', 'repo-scout']);
  });

  test('takes no document for an agent in a repository that is itself named agents', async () => {
    const { ids } = await readCatalog({
      'agents/.git/HEAD': '',
      'agents/ARCHITECTURE.md': 'Not an agent.',
      'agents/scout.md': createAgentFile(),
    });
    expect(ids).toEqual(['agents-scout']);
  });

  test('names the agents of a .claude directory that has skills after their repository', async () => {
    const { ids } = await readCatalog({
      'shop/.claude/agents/reviewer.md': 'Review.',
      'shop/.claude/skills/style/SKILL.md': 'Use tabs.',
      'blog/.claude/agents/reviewer.md': 'Review.',
      'blog/.claude/skills/style/SKILL.md': 'Use spaces.',
    });
    expect(ids.sort()).toEqual(['blog-reviewer', 'shop-reviewer']);
  });

  test.each([
    ['scout.zip', 'It is an archive. Unpack it.'],
    ['scout.md.txt', 'Its name must end in .md.'],
  ])('says why %s is not a bundle', async (name, reason) => {
    expect((await readCatalog({ [name]: '' })).skipped).toEqual([
      { path: `catalog/${name}`, reason },
    ]);
  });

  test('skips the second of two bundles with one id', async () => {
    expect(await readCatalog({ ...PLUGIN, 'scout.md': 'Search.' })).toMatchObject({
      ids: ['scout'],
      skipped: [{ reason: expect.stringContaining('has the id scout already') }],
    });
  });

  test('picks up added, edited and removed files on the next read', async () => {
    const { root, catalog } = await openCatalog({ 'edited.md': 'Old.', 'removed.md': 'Removed.' });
    await catalog.read();
    await writeFiles(root, { 'added.md': 'Added.', 'edited.md': 'Edited.' });
    await rm(join(root, 'removed.md'));
    expect((await listCatalog(catalog)).agents.map(({ instructions }) => instructions)).toEqual([
      'Added.',
      'Edited.',
    ]);
  });
});

describe('findEntries', () => {
  test('returns only the requested agents of a plugin', async () => {
    const { catalog } = await openCatalog({ ...PLUGIN, 'scout/agents/mapper.md': 'Draw maps.' });
    expect(await catalog.findEntries(['scout-mapper'])).toMatchObject([{ id: 'scout-mapper' }]);
  });

  test('returns an edit at once', async () => {
    const { root, catalog } = await openCatalog(PLUGIN);
    await catalog.read();
    await writeFiles(root, { 'scout/plugin.json': { version: '2.0.0' } });
    expect(await catalog.findEntries(['scout'])).toMatchObject([{ agent: { version: '2.0.0' } }]);
  });

  test('scans for a moved bundle only once the last scan is 30 s old', async () => {
    vi.setSystemTime(0);
    onTestFinished(() => void vi.useRealTimers());
    const { root, catalog } = await openCatalog(PLUGIN);
    await catalog.read();
    await rename(join(root, 'scout'), join(root, 'moved'));
    expect(await catalog.findEntries(['scout'])).toEqual([]);
    vi.setSystemTime(30_000);
    expect(await catalog.findEntries(['scout'])).toMatchObject([{ id: 'scout' }]);
  });
});
