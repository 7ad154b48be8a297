import { pairingLink } from '@consort/protocol';
import { beforeAll, describe, expect, test } from 'vitest';

import { pollValue, waitForAssertion } from '../../support/poll';
import { createSite, type RealServer, type Site } from '../../support/real-server';
import { runServerCommand } from '../../support/server-process';
import { dumpDatabase } from './dump-database';

const PRINTED_TOKEN = /^Token: +(\S+)$/m;

let site: Site;
let server: RealServer;
let firstToken: string;

beforeAll(async () => {
  site = await createSite({ env: { CONSORT_TOKEN: undefined } });
  server = await site.start();
  await waitForAssertion(() => expect(server.output()).toMatch(/^Link: /m));
  firstToken = PRINTED_TOKEN.exec(server.output())![1]!;
  return () => site.close();
});

async function getStatus(token: string) {
  return (await server.fetch('/v1/info', { headers: { authorization: `Bearer ${token}` } })).status;
}

describe('the token of a first start without CONSORT_TOKEN', () => {
  test('is printed with a pairing link', () => {
    expect(server.output()).toContain(pairingLink(server.url, firstToken));
  });

  test('is stored only as a hash', async () => {
    const dump = await dumpDatabase(site);
    expect(dump).toMatch(/<sha256>[\da-f]{64}</);
    expect(dump).not.toContain(firstToken);
  });

  test('stays valid after a restart, and is not printed again', async () => {
    await server.restart();
    expect(await getStatus(firstToken)).toBe(200);
    expect(server.output()).not.toMatch(PRINTED_TOKEN);
  });
});

describe('npm run server:token', () => {
  test('replaces the token of a running server', async () => {
    const command = runServerCommand('replace-token.ts', site.settings);
    expect(await command.ended).toBe(0);
    const newToken = PRINTED_TOKEN.exec(command.output())![1]!;
    await pollValue(() => getStatus(firstToken)).toBe(401);
    expect(await getStatus(newToken)).toBe(200);
  });

  test('refuses to replace a token that comes from CONSORT_TOKEN', async () => {
    const command = runServerCommand('replace-token.ts', {
      ...site.settings,
      CONSORT_TOKEN: site.token,
    });
    expect(await command.ended).toBe(1);
    expect(command.output()).toContain('Change it there');
  });
});
