import { parseAddress, type Address, type AddressProblem } from '@consort/engine/net';

/** Like `parseAddress`, but `url` keeps a trailing slash and a query, which MCP and A2A URLs may need. */
export function parseRelayedAddress(
  input: string,
): (Address & { url: string }) | { problem: AddressProblem } {
  const [, base = '', suffix = ''] = /^(.*?)(\/?(?:\?\S*)?)$/s.exec(input.trim()) ?? [];
  const address = parseAddress(base);
  return 'problem' in address ? address : { ...address, url: address.baseUrl + suffix };
}
