export type AddressProblem = 'empty' | 'malformed' | 'scheme' | 'credentials' | 'query';

export interface Address {
  /** With no trailing slash, so that paths are appended and never resolved. */
  baseUrl: string;
  host: string;
  /** The user typed no scheme, so this one is a proposal to show before saving. */
  schemeProposed: boolean;
  /** Plain http to a host outside the user's own network, which needs their confirmation. */
  exposed: boolean;
}

const HOME_NAME = /^[^.:]+$|\.(local|localhost|lan|home\.arpa|internal)$/;
/** Loopback, private, link-local, and the shared range that VPNs such as Tailscale use. */
const HOME_IPV4 =
  /^(127|10|192\.168|169\.254|172\.(1[6-9]|2\d|3[01])|100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7]))(\.\d+)+$/;
const HOME_IPV6 = /^\[(::1\]|f[cd][\da-f]{2}:|fe[89ab][\da-f]:)/;

export function isHomeHost(hostname: string): boolean {
  const name = hostname.toLowerCase().replace(/\.$/, '');
  return HOME_NAME.test(name) || HOME_IPV4.test(name) || HOME_IPV6.test(name);
}

/** Reads the address of a server or endpoint as people type and paste it. */
export function parseAddress(typed: string): Address | { problem: AddressProblem } {
  const text = typed.trim();
  if (!text) return { problem: 'empty' };
  const schemeProposed = !/^([a-z][a-z\d+.-]*:\/\/|https?:)/i.test(text);
  let url: URL;
  try {
    url = new URL(schemeProposed ? `https://${text}` : text);
    if (schemeProposed && isHomeHost(url.hostname) && !/:443(\/|$)/.test(text))
      url = new URL(`http://${text}`);
  } catch {
    return { problem: 'malformed' };
  }
  if (url.protocol !== 'https:' && url.protocol !== 'http:') return { problem: 'scheme' };
  if (/\s/.test(text)) return { problem: 'malformed' };
  if (url.username || url.password) return { problem: 'credentials' };
  if (url.search) return { problem: 'query' };
  return {
    baseUrl: url.origin + url.pathname.replace(/\/+$/, ''),
    host: url.host,
    schemeProposed,
    exposed: url.protocol === 'http:' && !isHomeHost(url.hostname),
  };
}
