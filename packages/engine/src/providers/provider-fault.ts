import { Fault, isJsonObject, parseJson, type FaultCode } from '../core';
import { redact, type Deadline } from '../net';
import { numberAt, textAt } from './wire-json';

const LONGEST_MESSAGE = 1000;

const WRONG_KEY =
  /API_KEY_(INVALID|EXPIRED)|CONSUMER_SUSPENDED|authentication_error|(incorrect|invalid)[ _]api[ _]key/i;
const NO_CREDIT =
  /insufficient[ _](quota|balance|credits)|billing_(error|hard_limit)|credit balance|(any|no|more|available) credits|(spend|spending|key) limit|specified (\w+ )?API usage limits/i;
const TOO_MANY_TOKENS =
  /context[ _](length|window|size|limit)|prompt is too long|maximum prompt length|input token count|reduce the length of the messages|request too large.{0,200}tokens/i;
/** Refusals of where a request came from or of what it says, which a new key would not mend. */
const NOT_ABOUT_THE_KEY = /\bCORS\b|moderation|flagged|country|region|access to model|<html/i;
const UNKNOWN_MODEL = /model[ _]not[ _](found|exist)|invalid_model|not a valid model/i;
const RATE_LIMIT = /rate_limit|RESOURCE_EXHAUSTED/;

/** The innermost wording of any provider's error body. */
function messageOf(body: unknown): string {
  if (typeof body === 'string') {
    const nested = parseJson(body);
    if (typeof nested === 'object') return messageOf(nested);
    return body.trimStart().startsWith('<') ? '' : body.trim();
  }
  if (Array.isArray(body)) return body.map(messageOf).join('; ');
  if (!isJsonObject(body)) return '';
  const { error, message, detail, msg, loc } = body;
  if (Array.isArray(loc)) return `${loc.map(String).join('.')}: ${messageOf(msg)}`;
  // OpenRouter's own message is only "Provider returned error".
  return [textAt(body, 'metadata.raw'), message, error, detail].map(messageOf).find(Boolean) ?? '';
}

function codeOf(status: number, body: string): FaultCode {
  if (status === 402 || NO_CREDIT.test(body)) return 'no_credit';
  if (status === 401 || status === 403 || WRONG_KEY.test(body))
    return NOT_ABOUT_THE_KEY.test(body) ? 'invalid' : 'key_rejected';
  if (TOO_MANY_TOKENS.test(body)) return 'context_length';
  if (status === 429 || RATE_LIMIT.test(body)) return 'rate_limited';
  if (status === 404 || UNKNOWN_MODEL.test(body)) return 'not_found';
  if (status === 408) return 'timeout';
  if (status === 413) return 'too_large';
  return status === 400 || status === 422 ? 'invalid' : 'provider_error';
}

function retryAfterMsOf(body: string, headers?: Headers): number | undefined {
  const retryAfter = headers?.get('retry-after') ?? /"retryDelay":\s*"([\d.]+)s"/.exec(body)?.[1];
  const wait =
    Number(headers?.get('retry-after-ms')) ||
    Number(retryAfter) * 1000 ||
    Date.parse(retryAfter ?? '') - Date.now();
  return wait > 0 ? Math.round(wait) : undefined;
}

function detailOf(body: string, apiKey: string): string {
  return redact(messageOf(body), [apiKey]).slice(0, LONGEST_MESSAGE);
}

export function httpFault({ status, headers }: Response, body: string, apiKey: string): Fault {
  const detail = detailOf(body, apiKey) || `HTTP ${status}`;
  return new Fault(codeOf(status, body), detail, retryAfterMsOf(body, headers));
}

/** An error that follows HTTP 200. The request was accepted, so it is never `invalid`. */
export function lateFault(error: unknown, apiKey: string): Fault {
  const body = JSON.stringify({ error });
  const code = codeOf(numberAt(error, 'code') ?? 500, body);
  return new Fault(
    code === 'invalid' ? 'provider_error' : code,
    detailOf(body, apiKey) || undefined,
    retryAfterMsOf(body),
  );
}

/** A library's own errors quote the request, so nothing of them is passed on. */
export function faultUnder(deadline: Deadline, error: unknown, otherwise: FaultCode): Fault {
  if (deadline.signal.aborted) return new Fault(deadline.expired ? 'timeout' : 'stopped');
  return error instanceof Fault ? error : new Fault(otherwise);
}
