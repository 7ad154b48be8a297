import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { beforeAll, describe, expect, test } from 'vitest';

import { pollValue, waitForToolServerStatus } from '../../support/poll';
import { createSite, type RealServer, type Site } from '../../support/real-server';
import {
  callTool,
  createStdioEntry,
  getToolProcess,
  isProcessRunning,
} from '../../support/tool-servers';

const SERVER_SECRETS = {
  CONSORT_SECRET_KEY: 'the-secret-key-of-this-server',
  GROQ_API_KEY: 'the-model-key-of-this-server',
};

let site: Site;
let server: RealServer;

beforeAll(async () => {
  site = await createSite({
    env: { ...SERVER_SECRETS, UNRELATED_VARIABLE: 'private' },
    files: { 'secrets.env': 'TOOL_KEY=the-key-of-the-tool\nOTHER_KEY=the-key-of-another-tool\n' },
  });
  server = await site.start();
  return () => site.close();
});

/** Replaces mcp.json. The entry `healthy` is in every version of it. */
async function configureToolServers(entries: object) {
  await site.write({ 'mcp.json': { mcpServers: { healthy: createStdioEntry(), ...entries } } });
  await server.client.toolServers();
}

const getChildPid = async (id: string) => (await getToolProcess(server, id)).pid;

async function getErrorReason(id: string) {
  return (await waitForToolServerStatus(server.client, id, 'error')).statusReason;
}

describe('a child that exits', () => {
  test('is restarted after SIGKILL', async () => {
    await configureToolServers({ killed: createStdioEntry() });
    const pid = await getChildPid('killed');
    process.kill(pid, 'SIGKILL');
    await pollValue(() => getChildPid('killed')).not.toBe(pid);
  });

  test('fails its open call as a closed connection, and the call is not repeated', async () => {
    const startLog = join(site.home, 'exiting.log');
    await configureToolServers({ exiting: createStdioEntry({ START_LOG: startLog }) });
    await expect(callTool(server, 'exiting/exit')).rejects.toThrow('Connection closed');
    await getChildPid('exiting');
    expect((await readFile(startLog, 'utf8')).trim().split('\n')).toHaveLength(2);
  });

  test('leaves no grandchild behind', async () => {
    await configureToolServers({ parent: createStdioEntry() });
    const grandchildPid = Number(await callTool(server, 'parent/spawn_grandchild'));
    process.kill(await getChildPid('parent'), 'SIGKILL');
    await pollValue(() => isProcessRunning(grandchildPid)).toBe(false);
  });
});

describe('a child that crashes in a loop', () => {
  const getStartLog = () => join(site.home, 'crashing.log');

  beforeAll(() => {
    const env = { CRASH_MESSAGE: 'rejected ${TOOL_KEY}', START_LOG: getStartLog() };
    return configureToolServers({ crashing: createStdioEntry(env) });
  });

  test('has its exit code and redacted error as the status reason', async () => {
    expect(await getErrorReason('crashing')).toBe('It ended with code 1. Error: rejected [hidden]');
  });

  test('refuses calls with that reason', async () => {
    await expect(callTool(server, 'crashing/echo')).rejects.toThrow(
      'is down. It ended with code 1.',
    );
  });

  test('is retried', async () => {
    const countStarts = async () =>
      (await readFile(getStartLog(), 'utf8')).trim().split('\n').length;
    await pollValue(countStarts).toBeGreaterThanOrEqual(3);
  });

  test('does not affect another tool server', async () => {
    expect(await callTool(server, 'healthy/echo', { text: 'ok' })).toBe('ok');
  });
});

describe('a child that hangs', () => {
  test('serves other calls while one call never returns', async () => {
    await configureToolServers({ waiting: createStdioEntry() });
    const openCall = callTool(server, 'waiting/wait', { label: 'first' });
    await pollValue(() => callTool(server, 'waiting/get_wait_state', { label: 'first' })).toBe(
      'waiting',
    );
    await callTool(server, 'waiting/release_waits');
    expect(await openCall).toBe('released');
  });
});

describe('a child that floods', () => {
  test('does not block other tool servers with endless output', async () => {
    await configureToolServers({ flooding: createStdioEntry() });
    expect(await callTool(server, 'flooding/flood')).toBe('flooding');
    expect(await callTool(server, 'healthy/echo', { text: 'ok' })).toBe('ok');
  });

  test('gets a 10 MB result through whole', async () => {
    await configureToolServers({});
    const text = await callTool(server, 'healthy/return_megabytes', { count: 10 });
    expect(text.length).toBe(10 * 1024 * 1024);
  });

  test('is restarted after a message of more than 32 MB', async () => {
    await configureToolServers({ oversized: createStdioEntry() });
    const pid = await getChildPid('oversized');
    await expect(callTool(server, 'oversized/return_megabytes', { count: 33 })).rejects.toThrow(
      'Connection closed',
    );
    expect(await getChildPid('oversized')).not.toBe(pid);
  });
});

describe('the environment of a child', () => {
  beforeAll(() => configureToolServers({ keyed: createStdioEntry({ API_KEY: '${TOOL_KEY}' }) }));

  test('holds only HOME, PATH and its own variables', async () => {
    const { env } = await getToolProcess(server, 'keyed');
    // macOS adds this variable to every process.
    delete env.__CF_USER_TEXT_ENCODING;
    expect(env).toEqual({
      HOME: process.env.HOME,
      PATH: expect.any(String),
      API_KEY: 'the-key-of-the-tool',
    });
  });

  test('has files/ as its working directory, not the directory of secrets.env', async () => {
    expect((await getToolProcess(server, 'keyed')).cwd).toBe(join(site.home, 'files'));
  });

  test.each(['DATABASE_URL', 'CONSORT_TOKEN', ...Object.keys(SERVER_SECRETS)])(
    'cannot request the server’s %s as a variable',
    async (name) => {
      await configureToolServers({ requesting: createStdioEntry({ VALUE: `\${env:${name}}` }) });
      expect(await getErrorReason('requesting')).toBe(`Add ${name} to secrets.env.`);
    },
  );
});

describe('an edit of mcp.json', () => {
  test('reports a missing command by name', async () => {
    await configureToolServers({ missing: { command: 'no-such-command' } });
    expect(await getErrorReason('missing')).toBe('The command no-such-command was not found.');
  });

  test('does not restart an unchanged entry', async () => {
    await configureToolServers({});
    const pid = await getChildPid('healthy');
    await configureToolServers({ broken: { args: 'not a list' } });
    expect(await getChildPid('healthy')).toBe(pid);
  });

  test('kills the child of a removed entry, even if it ignores SIGTERM', async () => {
    await configureToolServers({ removed: createStdioEntry({ IGNORE_SHUTDOWN: '1' }) });
    const pid = await getChildPid('removed');
    await configureToolServers({});
    await pollValue(() => isProcessRunning(pid)).toBe(false);
  });

  test('keeps the running children while the file has a syntax error', async () => {
    await configureToolServers({});
    const pid = await getChildPid('healthy');
    await site.write({ 'mcp.json': '{\n"mcpServers": {' });
    expect(await getErrorReason('mcp.json')).toMatch(/not valid JSON.* line 2/);
    expect(await getChildPid('healthy')).toBe(pid);
  });
});
