import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';

import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { readSettings } from '../../../server/src/settings';
import { relayDatabase } from '../../support/database-relay';
import { pollValue, waitForAssertion } from '../../support/poll';
import { createSite, type RealServer, type Site } from '../../support/real-server';
import { runServerCommand, type Environment } from '../../support/server-process';
import {
  callTool,
  createStdioEntry,
  getToolProcess,
  isProcessRunning,
} from '../../support/tool-servers';

let site: Site;

beforeAll(async () => {
  const fixture = createStdioEntry({
    IGNORE_SHUTDOWN: '1',
    START_LOG: '${PLUGIN_ROOT}/starts.log',
  });
  site = await createSite({ files: { 'mcp.json': { fixture } } });
  return () => site.close();
});

describe('a failed start', () => {
  async function runToExit(env: Environment) {
    const command = runServerCommand('main.ts', { ...site.settings, PORT: '0', ...env });
    return { exitCode: await command.ended, lines: command.output().trim().split('\n') };
  }

  test('without DATABASE_URL prints one line', async () => {
    expect(await runToExit({ DATABASE_URL: undefined })).toEqual({
      exitCode: 1,
      lines: ['DATABASE_URL is missing: set it to the address of a PostgreSQL database.'],
    });
  });

  test('on a database that does not exist prints one line', async () => {
    const { href } = Object.assign(new URL(site.databaseUrl), { pathname: 'consort_absent' });
    expect(await runToExit({ DATABASE_URL: href })).toEqual({
      exitCode: 1,
      lines: [expect.stringMatching(/^Cannot use PostgreSQL at DATABASE_URL: .*consort_absent/)],
    });
  });

  test('on an unreachable database prints one line', async () => {
    const relay = await relayDatabase(site.databaseUrl);
    onTestFinished(() => relay.close());
    relay.cut();
    expect(await runToExit({ DATABASE_URL: relay.url })).toEqual({
      exitCode: 1,
      lines: [expect.stringMatching(/^Cannot use PostgreSQL at DATABASE_URL: /)],
    });
  });

  test('on a port in use leaves no child behind', async () => {
    const listener = createServer().listen(0, '127.0.0.1');
    await once(listener, 'listening');
    onTestFinished(() => void listener.close());
    const { lines } = await runToExit({ PORT: String((listener.address() as AddressInfo).port) });
    expect(lines.at(-1)).toMatch(/^Cannot listen on HOST and PORT/);
    const childPid = Number.parseInt(await readFile(join(site.home, 'starts.log'), 'utf8'));
    await pollValue(() => isProcessRunning(childPid)).toBe(false);
  });
});

test.each([
  ['DATABASE_URL', 'localhost:5432'],
  ['PORT', 'http'],
  ['CONSORT_TOKEN', 'short'],
  ['CONSORT_TOKEN', 'long enough but it has spaces'],
  ['CONSORT_PUBLIC_URL', 'consort.example'],
])('the setting %s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ ...process.env, [name]: value })).toThrow(
    new RegExp(`^${name} must`),
  );
});

test('a process warning is logged as JSON only', async () => {
  const preload = "process.on('SIGUSR2',()=>process.emitWarning('Outdated'))";
  const server = await site.start({ NODE_OPTIONS: `--import=data:text/javascript,${preload}` });
  server.signal('SIGUSR2');
  await pollValue(server.output).toContain('Outdated');
  await server.stop();
  const lines = server.output().match(/.*Outdated.*/g)!;
  expect(lines.map((line) => JSON.parse(line))).toMatchObject([{ err: { message: 'Outdated' } }]);
});

describe('a shutdown by two SIGINTs, as npm delivers Ctrl-C, during an open call', () => {
  let server: RealServer;
  let exitCode: number | null;
  let descendantPids: number[];

  beforeAll(async () => {
    server = await site.start();
    descendantPids = [
      (await getToolProcess(server, 'fixture')).pid,
      Number(await callTool(server, 'fixture/spawn_grandchild')),
    ];
    callTool(server, 'fixture/wait', { label: 'open' }).catch(() => {});
    await waitForAssertion(async () =>
      expect(await callTool(server, 'fixture/get_wait_state', { label: 'open' })).toBe('waiting'),
    );
    server.signal('SIGINT');
    await waitForAssertion(() => expect(server.output()).toContain('"msg":"Stopping"'));
    server.signal('SIGINT');
    exitCode = await server.stop();
  });

  test('exits with code 0', () => {
    expect(exitCode).toBe(0);
  });

  test('logs no warning or error', () => {
    expect(server.output()).not.toMatch(/"level":"(warn|error)"/);
  });

  test('ends every child and grandchild', async () => {
    await pollValue(() => descendantPids.filter(isProcessRunning)).toEqual([]);
  });
});
