import { describe, expect, test } from 'vitest';

import { allowAlways, allTargets, checkServer, revokeGrant, targetsFor } from '@/features/servers';
import { removeToolServer } from '@/features/servers/model/administration';
import { servers, toolServers } from '@/features/servers/model/records';
import { removeServer, saveServer } from '@/features/servers/model/server-changes';
import { saved } from '@/services/storage';

import { addServer, callTarget, findTarget, startAppWithServer, startCompanion } from './fixture';

const SEND_MAIL = 'home:mail/send';

describe('two servers with the same agent and tool names', () => {
  test('a tool call reaches only its own server', async () => {
    const { companion: home } = await startAppWithServer();
    const office = await addServer('office');
    await callTarget('office:weather/get_forecast');
    expect(office.toolCalls).toHaveLength(1);
    expect(home.toolCalls).toHaveLength(0);
  });

  test('a delegation reaches only its own server', async () => {
    const { companion: home } = await startAppWithServer();
    const office = await addServer('office');
    await callTarget('home:trip-planner');
    expect(home.delegations).toHaveLength(1);
    expect(office.delegations).toHaveLength(0);
  });

  test('a grant applies to one server', async () => {
    await startAppWithServer();
    await addServer('office');
    allowAlways(SEND_MAIL);
    expect(findTarget(SEND_MAIL)?.needsApproval).toBe(false);
    expect(findTarget('office:mail/send')?.needsApproval).toBe(true);
  });

  test("removing one server keeps the other's targets", async () => {
    await startAppWithServer();
    await addServer('office');
    await removeServer('home');
    expect(allTargets().map(({ id }) => id)).toEqual([
      'office:trip-planner',
      'office:mail/send',
      'office:weather/get_forecast',
    ]);
  });
});

describe('grants', () => {
  test('a read-only, closed-world tool needs none', async () => {
    await startAppWithServer();
    expect(findTarget('home:weather/get_forecast')?.needsApproval).toBe(false);
  });

  test('a grant survives a restart', async () => {
    const { phone } = await startAppWithServer();
    allowAlways(SEND_MAIL);
    await saved();
    await phone.restart();
    expect(findTarget(SEND_MAIL)?.needsApproval).toBe(false);
  });

  test('revoking applies to a target that a running turn already holds', async () => {
    await startAppWithServer();
    allowAlways(SEND_MAIL);
    const target = findTarget(SEND_MAIL);
    revokeGrant(SEND_MAIL);
    expect(target?.needsApproval).toBe(true);
  });

  test('a tool server that reuses a removed id inherits no grant', async () => {
    const { companion } = await startAppWithServer();
    allowAlways(SEND_MAIL);
    await removeToolServer(toolServers.get('home:mail')!);
    companion.addToolServer({ id: 'mail', tools: [{ name: 'send' }] });
    await checkServer('home');
    expect(findTarget(SEND_MAIL)?.needsApproval).toBe(true);
  });

  test('moving a server to another origin revokes its grants', async () => {
    await startAppWithServer();
    allowAlways(SEND_MAIL);
    const otherHost = await startCompanion('other-token');
    await saveServer({ id: 'home', name: '', baseUrl: otherHost.url }, otherHost.token);
    expect(findTarget(SEND_MAIL)?.needsApproval).toBe(true);
  });

  test('replacing the token keeps the grants', async () => {
    const { companion } = await startAppWithServer();
    allowAlways(SEND_MAIL);
    companion.token = 'rotated-token';
    await saveServer(servers.get('home')!, companion.token);
    expect(findTarget(SEND_MAIL)?.needsApproval).toBe(false);
  });
});

describe('tool server settings', () => {
  const mail = { kind: 'toolServer', serverId: 'home', id: 'mail' } as const;

  test('a chat gets only the targets of its participants', async () => {
    await startAppWithServer();
    expect(targetsFor([mail]).map(({ id }) => id)).toEqual([SEND_MAIL]);
  });

  test('a tool that a chat disables is not a target', async () => {
    await startAppWithServer();
    expect(targetsFor([{ ...mail, disabledTools: ['send'] }])).toEqual([]);
  });

  test('a disabled tool server stays disabled after a poll', async () => {
    await startAppWithServer();
    toolServers.update('home:mail', { enabled: false });
    await checkServer('home');
    expect(targetsFor([mail])).toEqual([]);
  });

  test("a raised timeout applies only to that tool server's targets", async () => {
    await startAppWithServer();
    toolServers.update('home:mail', { timeLimitMs: 300_000 });
    await checkServer('home');
    expect(findTarget(SEND_MAIL)).toMatchObject({ timeLimitMs: 300_000 });
    expect(findTarget('home:weather/get_forecast')).not.toMatchObject({ timeLimitMs: 300_000 });
  });
});
