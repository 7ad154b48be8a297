import { parseAddress, type Address, type AddressProblem } from '../net';

const CHAT_PATH = '/chat/completions';
const PASTED_CALL = /\/(chat\/completions|models)$/i;

export interface Endpoint extends Address {
  /** Where chats will go, to show before saving. */
  chatUrl: string;
}

/** Reads a custom endpoint's address. Only a bare host is taken to serve under `/v1`. */
export function parseEndpoint(typed: string): Endpoint | { problem: AddressProblem } {
  const address = parseAddress(typed);
  if ('problem' in address) return address;
  const { origin, pathname } = new URL(address.baseUrl);
  const baseUrl = origin + (pathname === '/' ? '/v1' : pathname.replace(PASTED_CALL, ''));
  return { ...address, baseUrl, chatUrl: baseUrl + CHAT_PATH };
}
