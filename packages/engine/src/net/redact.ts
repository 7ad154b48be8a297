const MASK = '[hidden]';

/** Shorter values, such as a local server's key "1", would blank out ordinary words. */
const SHORTEST_SECRET = 6;

const BEARER = /\b(Bearer\s+)[\w.~+/=-]{12,}/gi;
const ADDRESS_CREDENTIALS = /(:\/\/)[^\s/@:]*:[^\s/@]+@/g;
/** Providers echo keys with the middle starred out, as in `sk-proj-****7Q2M`. */
const STARRED = /([\w.-]{0,16})(?:\*{3,2000}|\.{3})([\w-]{2,16})/g;

/** Removes the given secrets, starred echoes of them, and credentials of well-known shapes. */
export function redact(text: string, secrets: Iterable<string | null | undefined>): string {
  let clean = text.replace(BEARER, `$1${MASK}`).replace(ADDRESS_CREDENTIALS, `$1${MASK}@`);
  for (const secret of secrets) {
    if (!secret || secret.length < SHORTEST_SECRET) continue;
    clean = clean
      .replaceAll(secret, MASK)
      .replaceAll(encodeURIComponent(secret), MASK)
      .replace(STARRED, (echo, _head: string, tail: string) =>
        secret.endsWith(tail) ? MASK : echo,
      );
  }
  return clean;
}
