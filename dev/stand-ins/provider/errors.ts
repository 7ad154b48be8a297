import type { Json } from '@consort/engine/core';

import type { ProviderId } from './models';

export interface HttpError {
  status: number;
  message: string;
  code?: string;
  param?: string;
  retryAfterSeconds?: number;
  /** In place of the provider's usual form. A string goes out as it is. */
  body?: Json;
}

/** A request that the real provider would not have taken. */
export class Refusal extends Error {
  readonly answer: HttpError;

  constructor(message: string, details?: Partial<HttpError>) {
    super(message);
    this.answer = { status: 400, message, ...details };
  }
}

export function refuseIf(broken: unknown, message: string, details?: Partial<HttpError>): void {
  if (broken) throw new Refusal(message, details);
}

const ANTHROPIC_TYPES: Record<number, string> = {
  400: 'invalid_request_error',
  401: 'authentication_error',
  402: 'billing_error',
  403: 'permission_error',
  404: 'not_found_error',
  413: 'request_too_large',
  429: 'rate_limit_error',
  529: 'overloaded_error',
};

const GOOGLE_STATUSES: Record<number, string> = {
  400: 'INVALID_ARGUMENT',
  401: 'UNAUTHENTICATED',
  403: 'PERMISSION_DENIED',
  404: 'NOT_FOUND',
  429: 'RESOURCE_EXHAUSTED',
  503: 'UNAVAILABLE',
};

function googleDetails({ code, retryAfterSeconds }: HttpError): Json[] {
  const rpc = 'type.googleapis.com/google.rpc';
  const details: Json[] = [];
  if (code) details.push({ '@type': `${rpc}.ErrorInfo`, reason: code, domain: 'googleapis.com' });
  if (retryAfterSeconds) {
    details.push({ '@type': `${rpc}.RetryInfo`, retryDelay: `${retryAfterSeconds}s` });
  }
  return details;
}

function openAiType(provider: ProviderId, { status, code }: HttpError): string {
  if (code === 'insufficient_quota') return code;
  if (status === 401 && provider === 'deepseek') return 'authentication_error';
  if (status === 429) return 'rate_limit_error';
  return status >= 500 ? 'server_error' : 'invalid_request_error';
}

export function errorBody(provider: ProviderId, error: HttpError): Json {
  const { status, message, code = null, param = null } = error;
  switch (provider) {
    case 'anthropic': {
      const type = ANTHROPIC_TYPES[status] ?? 'api_error';
      return { type: 'error', error: { type, message }, request_id: 'req_stand_in' };
    }
    case 'google': {
      const name = GOOGLE_STATUSES[status] ?? 'INTERNAL';
      return { error: { code: status, message, status: name, details: googleDetails(error) } };
    }
    case 'openrouter': {
      const fromUpstream = status === 429 || status >= 500;
      const wrapped = { message: 'Provider returned error', metadata: { raw: message } };
      return { error: { code: status, message, ...(fromUpstream && wrapped) } };
    }
    case 'xai':
      return { code: code ?? 'invalid-argument', error: message };
    case 'mistral': {
      if (status === 401) return { detail: message };
      const problems = { detail: [{ loc: ['body', param], msg: message }] };
      const type = openAiType(provider, error);
      return { object: 'error', message: status === 422 ? problems : message, type, code };
    }
    default:
      return { error: { message, type: openAiType(provider, error), param, code } };
  }
}

export function errorResponse(provider: ProviderId, error: HttpError): Response {
  const { status, retryAfterSeconds, body = errorBody(provider, error) } = error;
  const headers = new Headers();
  if (retryAfterSeconds && provider !== 'google')
    headers.set('retry-after', `${retryAfterSeconds}`);
  return typeof body === 'string'
    ? new Response(body, { status, headers })
    : Response.json(body, { status, headers });
}

const NO_CREDIT: Partial<Record<ProviderId, Partial<HttpError>>> = {
  openai: { status: 429, code: 'insufficient_quota' },
  xai: { status: 403, code: 'permission-denied' },
};

export function scriptedError(
  provider: ProviderId,
  error: Partial<HttpError> & { status: number },
): HttpError {
  return error.status === 402
    ? { message: 'This account has no credits left.', ...error, ...NO_CREDIT[provider] }
    : { message: `The stand-in was told to answer ${error.status}.`, ...error };
}
