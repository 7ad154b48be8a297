import { isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';

import { pairingLink } from '@consort/protocol';
import { renderUnicodeCompact } from 'uqr';

import type { Settings } from '../settings';

const EVERY_INTERFACE = new Set(['0.0.0.0', '::']);
const LOOPBACK_HOST = /^(127\.|localhost$|\[::1\]$)/;
const LOOPBACK_HINT =
  'A phone cannot reach this address. Set HOST=0.0.0.0, or CONSORT_PUBLIC_URL behind a proxy.';

/** A phone cannot connect to 0.0.0.0, so such a server is named by its address on the network. */
function reachableHost(host: string): string {
  if (!EVERY_INTERFACE.has(host)) return isIPv6(host) ? `[${host}]` : host;
  const outward = Object.values(networkInterfaces())
    .flat()
    .find((found) => found?.family === 'IPv4' && !found.internal);
  return outward?.address ?? '127.0.0.1';
}

export function publicUrlOf({ publicUrl, host }: Settings, port: number): string {
  return publicUrl ?? `http://${reachableHost(host)}:${port}`;
}

/** Written for a person, beside the log and not in it. */
export function printPairing(url: string, token: string): void {
  const link = pairingLink(url, token);
  console.error(
    [
      'Point your phone’s camera at this code, or enter the address and token in the app.',
      'The token is shown only now. `npm run server:token` makes a new one.',
      '',
      renderUnicodeCompact(link),
      '',
      `Address: ${url}`,
      `Token:   ${token}`,
      `Link:    ${link}`,
      ...(LOOPBACK_HOST.test(new URL(url).hostname) ? ['', LOOPBACK_HINT] : []),
    ].join('\n'),
  );
}
