import { API_VERSION, pairingLink, parseRemoteAddress } from '@consort/protocol';
import { describe, expect, test } from 'vitest';

import { checkServer, redirectSystemPath, serversFeature } from '@/features/servers';
import { readPairingLink } from '@/features/servers/model/pairing';
import { servers } from '@/features/servers/model/records';
import { saveServer } from '@/features/servers/model/server-changes';
import { createServerTokenSchema, serverFormSchema } from '@/features/servers/model/server-form';

import { startApp } from '../support/app';
import { addServer, startAppWithServer, startCompanion } from './fixture';

describe('saving a server', () => {
  test('the token is written to the keychain and to no record', async () => {
    const { phone, companion } = await startAppWithServer();
    expect([...phone.secrets.values()].join()).toContain(companion.token);
    expect([...phone.records.values()].join()).not.toContain(companion.token);
  });

  test('a new token that fails the connection test keeps the saved one', async () => {
    await startAppWithServer();
    await expect(saveServer(servers.get('home')!, 'invalid-token')).rejects.toMatchObject({
      code: 'unauthorized',
    });
    expect(await checkServer('home')).toBe('reachable');
  });

  test('the saved token is not sent to a new origin', async () => {
    const { companion } = await startAppWithServer();
    const otherHost = await startCompanion(companion.token);
    await expect(
      saveServer({ id: 'home', name: '', baseUrl: otherHost.url }, null),
    ).rejects.toMatchObject({ code: 'unauthorized' });
    expect(otherHost.traffic).toEqual([]);
  });

  test('a default name that is taken gets the host appended', async () => {
    await startAppWithServer();
    const { host } = new URL((await addServer('office')).url);
    expect(servers.all().map(({ name }) => name)).toEqual(['Consort', `Consort (${host})`]);
  });

  test.each([
    [API_VERSION + 1, 'Update Consort on this device'],
    [API_VERSION - 1, 'Update the server'],
  ])('API version %i is rejected with "%s"', async (apiVersion, expectedMessage) => {
    const info = { name: 'Consort', version: '1.0.0', apiVersion, providers: [] };
    await startApp([serversFeature], { fetch: () => Promise.resolve(Response.json(info)) });
    await expect(
      saveServer({ id: 'home', name: '', baseUrl: 'https://server.example' }, 'token'),
    ).rejects.toThrow(expectedMessage);
  });

  test('the form rejects the address of another saved server', async () => {
    const { companion } = await startAppWithServer();
    const { error } = serverFormSchema('office').safeParse({
      address: ` ${companion.url}/ `,
      token: 'token',
      name: '',
    });
    expect(error?.issues).toMatchObject([
      { path: ['address'], message: 'This server is already saved, as Consort.' },
    ]);
  });
});

describe('pairing links', () => {
  const url = 'https://server.example/consort';
  const token = 'a+b&c=d%20e/f#g';

  test('a token with reserved URL characters is read unchanged', () => {
    expect(readPairingLink(` ${pairingLink(url, token)}\n`)).toEqual({ url, token });
  });

  test('a system link opens the add-server form', () => {
    expect(redirectSystemPath({ path: pairingLink(url, token) })).toMatch(
      /^\/settings\/servers\/new\?/,
    );
  });

  test.each([
    'consort://pair?url=https://server.example',
    'https://server.example/pair?url=a&token=b',
  ])('%s is not a pairing link', (link) => {
    expect(readPairingLink(link)).toBeUndefined();
  });

  test("the token prompt extracts the token of the same server's link", () => {
    expect(createServerTokenSchema(url).parse(pairingLink(url, token))).toBe(token);
  });

  test("the token prompt rejects another server's link", () => {
    const { error } = createServerTokenSchema(url).safeParse(
      pairingLink('https://other.example', token),
    );
    expect(error?.issues).toMatchObject([{ message: 'That pairing link is for another server.' }]);
  });
});

test.each([
  [' https://tools.example/mcp/ ', 'https://tools.example/mcp/'],
  ['tools.example/mcp?team=1#setup', 'https://tools.example/mcp?team=1'],
  ['nas.local:3001/mcp', 'http://nas.local:3001/mcp'],
])('the remote address %j resolves to %s', (input, expectedUrl) => {
  expect(parseRemoteAddress(input)).toMatchObject({ url: expectedUrl });
});
