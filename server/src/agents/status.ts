import { Fault } from '@consort/engine/core';
import type { Agent } from '@consort/protocol';

import { describeContactFailure } from '../remote';
import type { AgentRow } from './tables';

interface Circumstances {
  /** Why its tools or its model cannot be used. */
  problem: string | null;
  busy: boolean;
  updateAvailable: boolean;
}

/** The first that holds, in the order of what the user most needs to know. */
export function statusOf(
  { update, installing, tokenRefused, contactFault, updateFailure }: AgentRow,
  { problem, busy, updateAvailable }: Circumstances,
): [status: Agent['status'], reason?: string] {
  if (update) return ['updating'];
  if (installing) return ['installing'];
  if (problem) return ['error', problem];
  if (contactFault || tokenRefused) {
    const { code, detail } = contactFault ?? { code: 'unauthorized' };
    const needsToken = code === 'unauthorized' || code === 'key_missing';
    return [needsToken ? 'error' : 'offline', describeContactFailure(new Fault(code, detail))];
  }
  if (busy) return ['busy'];
  if (updateFailure && updateAvailable) {
    return ['error', `The update to ${updateFailure.version} failed. ${updateFailure.reason}`];
  }
  return ['online'];
}
