import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { callServer, checkServer } from '@/features/servers';
import { addAgent } from '@/features/servers/model/administration';
import { pollInterval } from '@/features/servers/model/checks';
import { agents, servers } from '@/features/servers/model/records';
import { saveServer } from '@/features/servers/model/server-changes';
import { platform } from '@/services/platform/current';

import { callTarget, findTarget, startAppWithServer } from './fixture';

const AGENT_ID = 'home:trip-planner';
const TOOL_ID = 'home:weather/get_forecast';
const WAIT_OPTIONS = { timeout: 30_000 };

const getServerStatus = () => servers.get('home')?.status;

describe('server status', () => {
  test.each([
    [401, 'unauthorized'],
    [403, 'unauthorized'],
    [502, 'unreachable'],
    [302, 'unreachable'],
  ])('HTTP %i sets it to %s', async (status, expectedStatus) => {
    await startAppWithServer();
    vi.spyOn(platform(), 'fetch').mockResolvedValue(new Response('', { status }));
    expect(await checkServer('home')).toBe(expectedStatus);
  });

  test('a refused connection sets it to unreachable', async () => {
    const { companion } = await startAppWithServer();
    await companion.goDown();
    expect(await checkServer('home')).toBe('unreachable');
  });

  test('no response for 15 s sets it to unreachable', async () => {
    await startAppWithServer();
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());
    vi.spyOn(platform(), 'fetch').mockImplementation(
      (_url, init) =>
        new Promise((_resolve, reject) =>
          init?.signal?.addEventListener('abort', () => reject(new Error('Aborted'))),
        ),
    );
    const check = checkServer('home');
    await vi.advanceTimersByTimeAsync(14_999);
    expect(getServerStatus()).toBe('reachable');
    await vi.advanceTimersByTimeAsync(1);
    expect(await check).toBe('unreachable');
  });

  test('a tool call with a revoked token sets it to unauthorized', async () => {
    const { companion } = await startAppWithServer();
    companion.token = 'rotated-token';
    await expect(callTarget(TOOL_ID)).rejects.toMatchObject({ code: 'unauthorized' });
    expect(getServerStatus()).toBe('unauthorized');
  });

  test('a 404 for an unknown id leaves it reachable', async () => {
    await startAppWithServer();
    await expect(addAgent('home', { bundleId: 'unknown' })).rejects.toMatchObject({
      code: 'not_found',
    });
    expect(getServerStatus()).toBe('reachable');
  });

  test('a late 401 for a replaced token leaves it reachable', async () => {
    const { companion } = await startAppWithServer();
    const staleCall = callServer('home', async (staleClient) => {
      companion.token = 'rotated-token';
      await saveServer(servers.get('home')!, companion.token);
      return staleClient.info();
    });
    await expect(staleCall).rejects.toMatchObject({ code: 'unauthorized' });
    expect(getServerStatus()).toBe('reachable');
  });

  test('it is checked when the app returns to the foreground', async () => {
    const { phone, companion } = await startAppWithServer();
    phone.setForeground(false);
    await companion.goDown();
    phone.setForeground(true);
    await expect.poll(getServerStatus, WAIT_OPTIONS).toBe('unreachable');
  });

  test('a token that is missing from the keychain sets it to unauthorized at launch', async () => {
    const { phone } = await startAppWithServer();
    phone.secrets.clear();
    await phone.restart();
    await expect.poll(getServerStatus, WAIT_OPTIONS).toBe('unauthorized');
  });
});

describe('agent status', () => {
  test('a failed delegation marks the agent offline and not its server', async () => {
    const { companion } = await startAppWithServer();
    companion.setAgentStatus('trip-planner', 'offline');
    await expect(callTarget(AGENT_ID)).rejects.toThrow();
    expect(agents.get(AGENT_ID)?.status).toBe('offline');
    expect(getServerStatus()).toBe('reachable');
  });

  test('a successful delegation marks an offline agent online', async () => {
    await startAppWithServer();
    agents.update(AGENT_ID, { status: 'offline' });
    await callTarget(AGENT_ID);
    expect(agents.get(AGENT_ID)?.status).toBe('online');
  });
});

describe('polling', () => {
  test('the interval shortens while an agent is installing', async () => {
    await startAppWithServer();
    expect(pollInterval('home')).toBe(4000);
    await addAgent('home', { bundleId: 'proofreader' });
    expect(pollInterval('home')).toBe(1000);
  });

  test('an unauthorized server is not polled', async () => {
    const { companion } = await startAppWithServer();
    companion.token = 'rotated-token';
    await checkServer('home');
    expect(pollInterval('home')).toBe(false);
  });

  test('an unchanged response does not replace the agent records', async () => {
    await startAppWithServer();
    const recordsBefore = agents.all();
    await checkServer('home');
    expect(agents.all()).toBe(recordsBefore);
  });

  test('a response that predates an install does not remove the new agent', async () => {
    await startAppWithServer();
    vi.spyOn(platform(), 'fetch').mockImplementation(async (url, init) => {
      const response = await fetch(url, init);
      const isAgentList = init?.method === 'GET' && response.url.endsWith('/v1/agents');
      if (isAgentList) await addAgent('home', { bundleId: 'proofreader' });
      return response;
    });
    await checkServer('home');
    expect(agents.get('home:proofreader')?.status).toBe('installing');
  });

  test('a crashed tool server keeps its last known tools', async () => {
    const { companion } = await startAppWithServer();
    companion.addToolServer({ id: 'weather', status: 'error', tools: [] });
    await checkServer('home');
    expect(findTarget(TOOL_ID)).toBeDefined();
  });
});
