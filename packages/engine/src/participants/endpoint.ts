import { z } from 'zod/v4';

import { Fault, type FaultCode } from '../core';
import { guardedFetch, redact, startDeadline, untilAborted, type Fetch } from '../net';

/** A tool server or agent, at the address that the user saved. */
export interface Endpoint {
  url: string;
  token?: string;
  fetch: Fetch;
  /** An agent's card, where it is not at the well-known path under `url`. */
  cardUrl?: string;
}

const CONTACT_TIME_LIMIT_MS = 15_000;
const DETAIL_LENGTH = 500;

/** 400 and 500 are left to the protocol's client, since they may carry its own errors. */
const REFUSALS: Record<number, FaultCode> = {
  401: 'unauthorized',
  403: 'unauthorized',
  404: 'not_found',
  409: 'conflict',
  413: 'too_large',
  429: 'rate_limited',
  502: 'dropped',
  503: 'unreachable',
  504: 'dropped',
};

const refusalSchema = z.object({ error: z.object({ message: z.string() }) });

export const detailOf = (text: string, { token }: Endpoint): string =>
  redact(text, [token]).slice(0, DETAIL_LENGTH);

/** Adds the token, and turns refusals into Faults. A request that fails may have arrived. */
export function endpointFetch(endpoint: Endpoint): Fetch {
  const { url, token, fetch } = endpoint;
  const send = guardedFetch(fetch, url, 'unreachable');
  return async (input, init) => {
    const headers = new Headers(init?.headers);
    if (token) headers.set('authorization', `Bearer ${token}`);
    const response = await send(input, { ...init, headers }).catch((error: unknown) => {
      throw error instanceof Fault && error.code === 'unreachable' ? new Fault('dropped') : error;
    });
    const code = REFUSALS[response.status];
    // A 404 for `server/discover` makes the MCP client fall back to the 2025 handshake.
    const isLegacyMcpServer =
      code === 'not_found' && headers.get('mcp-method') === 'server/discover';
    if (!code || isLegacyMcpServer) return response;
    const { data } = refusalSchema.safeParse(await response.json().catch(() => undefined));
    throw new Fault(code, data && detailOf(data.error.message, endpoint));
  };
}

/** The protocol clients wrap what their fetch throws. */
export function faultIn(error: unknown): Fault | undefined {
  if (error instanceof Fault) return error;
  return error instanceof Error ? faultIn(error.cause) : undefined;
}

export function faultOf(error: unknown, endpoint: Endpoint, otherwise: FaultCode): Fault {
  const detail = error instanceof Error ? detailOf(error.message, endpoint) : undefined;
  return faultIn(error) ?? new Fault(otherwise, detail);
}

/** An exchange that changes nothing, so that failing it means only that the endpoint is away. */
export async function contact<Result>(
  endpoint: Endpoint,
  exchange: (signal: AbortSignal) => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  const deadline = startDeadline(CONTACT_TIME_LIMIT_MS, signal);
  try {
    return await untilAborted(exchange(deadline.signal), deadline.signal);
  } catch (error) {
    const { code, detail } = faultOf(error, endpoint, 'bad_response');
    throw new Fault(deadline.expired || code === 'dropped' ? 'unreachable' : code, detail);
  } finally {
    deadline.clear();
  }
}
