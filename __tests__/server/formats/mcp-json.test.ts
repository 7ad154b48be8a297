import { truncate } from 'node:fs/promises';
import { join } from 'node:path';

import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { openHome } from '../../../server/src/home';
import { createLaunchResolver } from '../../../server/src/mcp-config';
import { createOwnerFileReader } from '../../../server/src/tool-servers/owner-file';
import type { Files } from '../../support/real-server';
import { createTemporaryDirectory } from '../../support/temporary-directory';

const SERVER_SECRET = 'postgres://consort:password@db/consort';
const TOOL_URL = 'https://tools.example/mcp';
const STDIO_ENTRY = { command: 'npx', args: ['-y', 'weather'] };

/** Parses and resolves the files as the server does. It starts and contacts nothing. */
async function readSpecs(mcpJson: Files[string], otherFiles: Files = {}) {
  const home = await openHome(
    await createTemporaryDirectory({ 'mcp.json': mcpJson, ...otherFiles }),
  );
  const readOwnerFile = createOwnerFileReader(home, createLaunchResolver(home, [SERVER_SECRET]));
  return { home, readOwnerFile, specs: readOwnerFile() };
}

async function readLaunch(entry: unknown, secretsEnv: Files[string] = 'KEY=secret'): Promise<any> {
  const { specs } = await readSpecs(
    { mcpServers: { weather: entry } },
    { 'secrets.env': secretsEnv },
  );
  return specs[0]?.launch;
}

describe('the file', () => {
  const entries = { weather: STDIO_ENTRY };
  const entriesJson = JSON.stringify(entries, null, 2);

  test.each([
    ['a mcpServers root', { mcpServers: entries, globalShortcut: '', preferences: {} }],
    ['a servers root', { servers: entries, inputs: [{ id: 'key' }] }],
    ['the root of VS Code settings', { 'editor.tabSize': 2, mcp: { servers: entries } }],
    ['a bare map', { $schema: 'schema.json', ...entries }],
    ['comments and a trailing comma', `// mine\n{ /* all */ "mcpServers": ${entriesJson}, }`],
    ['a BOM and CRLF', `\ufeff${entriesJson.replaceAll('\n', '\r\n')}`],
  ])('is read with %s', async (_variation, file) => {
    expect((await readSpecs(file)).specs).toMatchObject([{ id: 'weather', launch: STDIO_ENTRY }]);
  });

  test.each(['', '{}', '{"mcpServers":{}}', '{"mcpServers":null}'])(
    '%j has no entries',
    async (file) => {
      expect((await readSpecs(file)).specs).toEqual([]);
    },
  );

  test.each([
    ['a syntax error', '{\n"a": {}\n"b": {}\n}', 'comma expected on line 3'],
    ['an array root', '[]', 'must be an object'],
    ['UTF-16', Buffer.from('\ufeff{}', 'utf16le'), 'Save it as UTF-8'],
  ])('is reported with the cause for %s', async (_fault, file, cause) => {
    expect((await readSpecs(file)).specs).toMatchObject([
      { id: 'mcp.json', launch: { problem: expect.stringContaining(cause) } },
    ]);
  });

  test('keeps its entries while an editor has truncated it to save', async () => {
    vi.setSystemTime(Date.now());
    onTestFinished(() => void vi.useRealTimers());
    const { home, specs, readOwnerFile } = await readSpecs(entries);
    await truncate(home.mcpFile);
    expect(readOwnerFile()).toEqual(specs);
  });

  test.each(['servers', 'inputs', 'preferences', '书房', 'My Tools'])(
    'can have an entry named %s',
    async (id) => {
      const { specs } = await readSpecs({ mcpServers: { [id]: STDIO_ENTRY } });
      expect(specs).toMatchObject([{ id, launch: STDIO_ENTRY }]);
    },
  );
});

describe('an entry', () => {
  test.each([undefined, 'stdio', 'STDIO', 'local', 'remote'])(
    'with a command and the type %s is stdio',
    async (type) => {
      expect(await readLaunch({ ...STDIO_ENTRY, type })).toMatchObject({
        type: 'stdio',
        ...STDIO_ENTRY,
      });
    },
  );

  test.each([
    [undefined, 'http'],
    ['http', 'http'],
    ['HTTP', 'http'],
    ['remote', 'http'],
    ['streamable-http', 'http'],
    ['streamableHttp', 'http'],
    ['sse', 'sse'],
    ['SSE', 'sse'],
  ])('with a url and the type %s is %s', async (type, expectedType) => {
    expect(await readLaunch({ url: TOOL_URL, type })).toEqual({
      type: expectedType,
      url: TOOL_URL,
      headers: {},
    });
  });

  test('can have serverUrl in place of url', async () => {
    expect(await readLaunch({ serverUrl: TOOL_URL })).toMatchObject({
      type: 'http',
      url: TOOL_URL,
    });
  });

  test('can have a whole command line as its command', async () => {
    expect(await readLaunch({ command: 'npx -y "my server"', args: [8080] })).toMatchObject({
      command: 'npx',
      args: ['-y', 'my server', '8080'],
    });
  });

  test('can have a path with a space as its command', async () => {
    expect((await readLaunch({ command: '/opt/My Tools/run' })).command).toBe('/opt/My Tools/run');
  });

  test.each([{ disabled: true }, { enabled: false }])('with %o is left out', async (flag) => {
    expect(await readLaunch({ ...STDIO_ENTRY, ...flag })).toBeUndefined();
  });

  test('gets the variables of its envFile, under those of its env', async () => {
    const weather = { ...STDIO_ENTRY, envFile: 'weather.env', env: { UNIT: 'C' } };
    const { specs } = await readSpecs({ weather }, { 'weather.env': 'UNIT=F\nCITY=Oslo' });
    expect(specs[0]?.launch).toMatchObject({ env: { UNIT: 'C', CITY: 'Oslo' } });
  });

  test.each([
    [{}, 'needs a "command" or a "url"'],
    [{ type: 'http' }, 'needs a "url"'],
    [{ type: 'websocket', url: TOOL_URL }, 'type: must be stdio, http or sse'],
    [{ url: 'tools.example' }, 'starts with http'],
    [{ url: 'https://me:pass@tools.example' }, 'no user name or password'],
    [{ url: TOOL_URL, headers: { Key: 'abc\u200b' } }, 'header Key must be one line of ASCII'],
    [{ command: 'npx', args: '-y' }, 'args: '],
    ['npx weather', 'expected object'],
  ])('%j is reported, and the next entry still loads', async (broken, cause) => {
    expect((await readSpecs({ mcpServers: { broken, weather: STDIO_ENTRY } })).specs).toMatchObject(
      [
        { launch: { type: 'broken', problem: expect.stringContaining(cause) } },
        { launch: STDIO_ENTRY },
      ],
    );
  });
});

describe('a variable', () => {
  test.each([
    ['${KEY}', 'secret'],
    ['${env:KEY}', 'secret'],
    ['${KEY:-default}', 'secret'],
    ['${UNSET:-default}', 'default'],
    ['${{ secrets.KEY }}', 'secret'],
  ])('%s is %s in args, env and headers', async (variable, expected) => {
    expect(
      await readLaunch({ command: 'npx', args: [`--key=${variable}`], env: { A: variable } }),
    ).toMatchObject({
      args: [`--key=${expected}`],
      env: { A: expected },
    });
    expect((await readLaunch({ url: TOOL_URL, headers: { A: variable } })).headers).toEqual({
      A: expected,
    });
  });

  test.each([
    ['$KEY', 'secret'],
    ['Bearer $KEY', 'Bearer secret'],
    ['COPILOT_MCP_KEY', 'other'],
    ['pa$KEY', 'pa$KEY'],
    ['$ecret1', '$ecret1'],
  ])('without braces, %s, is %s in env and headers', async (value, expected) => {
    const secretsEnv = 'KEY=secret\nCOPILOT_MCP_KEY=other';
    const { env } = await readLaunch({ command: 'npx', env: { A: value } }, secretsEnv);
    const { headers } = await readLaunch({ url: TOOL_URL, headers: { A: value } }, secretsEnv);
    expect([env.A, headers.A]).toEqual([expected, expected]);
  });

  test('without braces is left to the command in args', async () => {
    const args = ['-c', 'exec $SERVER'];
    expect((await readLaunch({ command: 'sh', args })).args).toEqual(args);
  });

  test('of VS Code’s inputs is read from secrets.env in upper case', async () => {
    expect(
      (await readLaunch({ command: 'npx', args: ['${input:api-key}'] }, 'API_KEY=1')).args,
    ).toEqual(['1']);
  });

  test.each([
    ['PLUGIN_ROOT', '.'],
    ['CLAUDE_PLUGIN_ROOT', '.'],
    ['PLUGIN_DATA', 'data'],
    ['workspaceFolder', 'files'],
  ])('%s is the directory %s of the home', async (name, directory) => {
    const { home, specs } = await readSpecs({ weather: { command: 'npx', args: [`\${${name}}`] } });
    expect(specs[0]?.launch).toMatchObject({ args: [join(home.root, directory)] });
  });

  test('that is missing is reported by name', async () => {
    const { problem } = await readLaunch({
      command: 'npx',
      args: ['${FIRST}'],
      env: { A: '${SECOND}' },
    });
    expect(problem).toBe('Add FIRST and SECOND to secrets.env.');
  });

  test('inside the value of another is not expanded', async () => {
    expect((await readLaunch({ command: 'npx', args: ['${KEY}'] }, 'KEY=${HOME}')).args).toEqual([
      '${HOME}',
    ]);
  });
});

test.each([
  ['env', { command: 'npx', env: { URL: '${KEY}' } }],
  ['args', { command: 'npx', args: [`--database=${SERVER_SECRET}`] }],
  ['headers', { url: TOOL_URL, headers: { Authorization: 'Bearer ${KEY}' } }],
])('an entry with one of the server’s own secrets in its %s is refused', async (_field, entry) => {
  expect((await readLaunch(entry, `KEY=${SERVER_SECRET}`)).problem).toContain(
    'the server’s own key',
  );
});

test.each([
  ['export KEY=abc', 'abc'],
  ['KEY = "a b" ', 'a b'],
  ['\ufeffKEY=abc\r\nOTHER=1\r\n', 'abc'],
  ['# comment\nKEY=abc # comment', 'abc'],
  ['KEY=ab#cd', 'ab#cd'],
  ['KEY=ab#cd # comment', 'ab#cd'],
  ['KEY=a=b==', 'a=b=='],
  ['KEY=$&$1', '$&$1'],
])('secrets.env %j gives KEY the value %j', async (secretsEnv, expected) => {
  expect((await readLaunch({ command: 'npx', args: ['${KEY}'] }, secretsEnv)).args).toEqual([
    expected,
  ]);
});
