import { Fault, faultRecordOf } from '@consort/engine/core';
import type { Address } from '@consort/engine/net';

import { i18n } from '@/i18n';

const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1?\])$/;

/**
 * Rethrows a connection error. If `address` is an unreachable loopback address, as copied from a
 * computer's terminal, the fault explains that it refers to the phone itself.
 */
export function rethrowWithLoopbackHint(error: unknown, address: Pick<Address, 'baseUrl'>): never {
  const { hostname } = new URL(address.baseUrl);
  if (faultRecordOf(error).code !== 'unreachable' || !LOOPBACK_HOSTNAME.test(hostname)) throw error;
  throw new Fault('unreachable', i18n.t('address.loopback', { ns: 'access', hostname }));
}
