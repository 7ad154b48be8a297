import { Fault } from '@consort/engine/core';
import { ProtocolError, ProtocolErrorCode } from '@modelcontextprotocol/server';

import { messageOf } from '../problems';

const CONNECTION_CLOSED = -32000;

export function protocolErrorOf(error: unknown): ProtocolError {
  if (error instanceof ProtocolError) return error;
  // What a client would have seen with no gateway between: it tells that the call may have run.
  if (error instanceof Fault && error.code === 'dropped') {
    return new ProtocolError(CONNECTION_CLOSED, 'Connection closed', { detail: error.message });
  }
  return new ProtocolError(ProtocolErrorCode.InternalError, messageOf(error));
}
