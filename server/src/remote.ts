import { Fault, type FaultCode } from '@consort/engine/core';
import { cleanSecret } from '@consort/engine/net';
import { connectA2a } from '@consort/engine/participants';
import { parseRemoteAddress } from '@consort/protocol';

import { fetchWithSizeLimit } from './limited-fetch';
import { messageOf } from './problems';

const CONTACT_FAILURES: Partial<Record<FaultCode, string>> = {
  unreachable: 'It cannot be reached.',
  timeout: 'It does not answer.',
  dropped: 'The connection to it was lost.',
  certificate: 'Its certificate is not trusted.',
  redirected: 'It redirects to another address. Use that address instead.',
  unauthorized: 'It refused the token, or needs one.',
};

/** Why a tool server or remote agent could not be used, as a sentence about it. */
export function describeContactFailure(error: unknown): string {
  return (error instanceof Fault && CONTACT_FAILURES[error.code]) || messageOf(error);
}

export function connectRemoteAgent(agent: Omit<Parameters<typeof connectA2a>[0], 'fetch'>) {
  return connectA2a({ ...agent, fetch: fetchWithSizeLimit });
}

/** Returns the normalized URL of a remote agent or tool server, or throws an `invalid` Fault. */
export function readRemoteUrl(input: string): string {
  const address = parseRemoteAddress(input);
  if (!('problem' in address)) return address.url;
  throw new Fault(
    'invalid',
    address.problem === 'credentials'
      ? 'url: must hold no user name or password. Send a token instead.'
      : 'url: must be an http:// or https:// address.',
  );
}

export function readRemoteToken(pasted = ''): string | undefined {
  const token = cleanSecret(pasted);
  if ('secret' in token) return token.secret;
  if (token.problem === 'empty') return undefined;
  throw new Fault('invalid', 'token: must be one short line of ASCII, with no spaces.');
}
