import type { FaultCode } from '@consort/engine/core';
import type { Message } from '@consort/engine/transcript';

/** The faults that a connection ends with when the OS suspends the app. */
const SUSPENSION_FAULTS: FaultCode[] = ['dropped', 'offline', 'unreachable', 'timeout'];

let lastAppStateChangeAt = 0;

export function recordAppStateChange(): void {
  lastAppStateChangeAt = Date.now();
}

/** Reports a lost connection as an interruption if the app left the foreground since `startedAt`. */
export function markInterruptedIfSuspended(reply: Message, startedAt: number): Message {
  const hasLostConnection = !!reply.fault && SUSPENSION_FAULTS.includes(reply.fault.code);
  if (!hasLostConnection || lastAppStateChangeAt < startedAt) return reply;
  return { ...reply, endReason: 'interrupted', fault: undefined };
}
