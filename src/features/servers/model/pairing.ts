export type Pairing = { url: string; token: string };

const PAIRING_LINK = /^consort:\/*pair\/?\?(\S*)$/i;

export function readPairingLink(link: string): Pairing | undefined {
  const query = new URLSearchParams(PAIRING_LINK.exec(link.trim())?.[1]);
  const [url, token] = [query.get('url'), query.get('token')];
  return url && token ? { url, token } : undefined;
}

/** The add-server form, filled in. The router decodes a screen's parameters twice. */
export function pairingPath({ url = '', token = '' }: Partial<Pairing>) {
  const query = new URLSearchParams({
    url: encodeURIComponent(url),
    token: encodeURIComponent(token),
  });
  return `/settings/servers/new?${query.toString()}` as const;
}

/** Left to itself, the router reads a `+` in a link's token as a space, and ends it at an `&`. */
export function redirectSystemPath({ path }: { path: string }): string {
  const pairing = readPairingLink(path);
  return pairing ? pairingPath(pairing) : path;
}
