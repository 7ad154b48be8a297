import { guardedFetch } from '@consort/engine/net';
import { onlineManager } from '@tanstack/react-query';
import { expect, test } from 'vitest';

import { appFetch } from '@/services/network';

import { startApp } from '../support/app';

const HOME_URL = 'http://192.168.1.20:11434';
const OFFLINE_DESCRIPTION = 'The Internet connection appears to be offline.';

/** Requests `url` through a fetch that rejects as Expo's does on iOS, and returns the fault's code. */
async function getFaultCode(url, description, { isOnline = true } = {}) {
  await startApp([], { fetch: () => Promise.reject(new Error(`fetch failed: ${description}`)) });
  onlineManager.setOnline(isOnline);
  return guardedFetch(appFetch, url, 'unreachable')(url).catch(({ code }) => code);
}

test.for([
  OFFLINE_DESCRIPTION,
  'La conexión a internet parece estar desactivada.',
  '似乎已断开与互联网的连接。',
])('field case 15: "%s" from a home host is a denied permission', async (description) => {
  expect(await getFaultCode(HOME_URL, description)).toBe('local_network_denied');
});

test('a phone without a network does not report a denied permission', async () => {
  expect(await getFaultCode(HOME_URL, OFFLINE_DESCRIPTION, { isOnline: false })).toBe(
    'unreachable',
  );
});

test('a public host does not report a denied permission', async () => {
  expect(await getFaultCode('https://server.example', OFFLINE_DESCRIPTION)).toBe('unreachable');
});

test.for([
  'The certificate for this server is invalid.',
  'El certificado de este servidor no es válido.',
  '此服务器的证书无效。',
])('field case 16: "%s" is a certificate fault', async (description) => {
  expect(await getFaultCode('https://server.example', description)).toBe('certificate');
});
