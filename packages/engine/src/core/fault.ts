export const FAULT_CODES = [
  // The request did not get through.
  'offline',
  'unreachable',
  'timeout',
  'certificate',
  'local_network_denied',
  'redirected',
  // The other side refused it.
  'key_missing',
  'key_rejected',
  'unauthorized',
  'rate_limited',
  'no_credit',
  'context_length',
  'invalid',
  'not_found',
  'conflict',
  'too_large',
  // The other side failed.
  'provider_error',
  'server_error',
  'bad_response',
  'dropped',
  // It ended here.
  'stopped',
  'storage',
  'unreadable',
  'unknown',
] as const;

export type FaultCode = (typeof FAULT_CODES)[number];

/** A fault as it is stored and sent. The app words the code; `detail` is the other side's text. */
export interface FaultRecord {
  code: FaultCode;
  /** Holds no secret: whoever makes a fault from outside text redacts it first. */
  detail?: string;
  retryAfterMs?: number;
}

/** The one error type that crosses a module boundary. */
export class Fault extends Error implements FaultRecord {
  override readonly name = 'Fault';

  constructor(
    readonly code: FaultCode,
    readonly detail?: string,
    readonly retryAfterMs?: number,
  ) {
    super(detail ?? code);
  }
}

export function faultRecordOf(error: unknown): FaultRecord {
  if (!(error instanceof Fault)) {
    return { code: 'unknown', detail: error instanceof Error ? error.message : String(error) };
  }
  const { code, detail, retryAfterMs } = error;
  return { code, ...(detail && { detail }), ...(retryAfterMs && { retryAfterMs }) };
}
