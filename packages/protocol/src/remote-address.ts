import { parseAddress, type Address, type AddressProblem } from '@consort/engine/net';

/**
 * Parses the address of a remote A2A agent or HTTP tool server. Unlike `baseUrl`, `url` keeps a
 * trailing slash and a query, which some servers require. A fragment is dropped.
 */
export function parseRemoteAddress(
  input: string,
): (Address & { url: string }) | { problem: AddressProblem } {
  const [, base = '', suffix = ''] =
    /^([^?#]*?)(\/?(?:\?[^#]*)?)(?:#.*)?$/s.exec(input.trim()) ?? [];
  const address = parseAddress(base);
  return 'problem' in address ? address : { ...address, url: address.baseUrl + suffix };
}
