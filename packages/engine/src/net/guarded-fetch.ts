import { Fault, type FaultCode } from '../core';
import type { Fetch } from './fetch';

/** iOS reports only a description, localized in the app's language. */
const CERTIFICATE =
  /certificate|certificado|证书|cert_|trust anchor|SSLHandshake|SSLPeerUnverified|hostname .* not verified/i;

/** Fetch reports these only in words, and Node keeps the words in the error's causes. */
function wordsOf(error: unknown): string {
  return error instanceof Error ? `${error.message} ${wordsOf(error.cause)}` : '';
}

function connectionFault(error: unknown, otherwise: FaultCode): Fault {
  if (error instanceof Fault) return error;
  const words = wordsOf(error);
  if (CERTIFICATE.test(words)) return new Fault('certificate');
  return new Fault(otherwise);
}

const REDIRECTS = new Set([301, 302, 303, 307, 308]);

/**
 * The fetch for every request that may carry a secret. It reaches the origin of `address` and no
 * other, follows no redirect, and throws a Fault when no response comes.
 */
export function guardedFetch(
  fetch: Fetch,
  address: string,
  whenFailed: 'offline' | 'unreachable',
): Fetch {
  const { origin } = new URL(address);
  return async (input, init) => {
    const target = new URL(typeof input === 'object' && 'url' in input ? input.url : input);
    if (target.origin !== origin) throw new Fault('redirected', target.host);
    let response: Response;
    try {
      response = await fetch(input instanceof URL ? input.href : input, {
        ...init,
        redirect: 'manual',
        credentials: 'omit',
      });
    } catch (error) {
      throw init?.signal?.aborted ? new Fault('stopped') : connectionFault(error, whenFailed);
    }
    if (response.type === 'opaqueredirect' || REDIRECTS.has(response.status)) {
      await response.body?.cancel();
      throw new Fault('redirected');
    }
    return response;
  };
}
