import type { Fetch } from '@consort/engine/net';
import { BUILT_IN_PROVIDERS } from '@consort/engine/providers';

/** A fetch that sends what is meant for a built-in provider to the stand-in at `standInUrl`. */
export function standInFetch(standInUrl: string): Fetch {
  return (input, init) => {
    const address = input instanceof Request ? input.url : String(input);
    const match = Object.entries(BUILT_IN_PROVIDERS).find(([, { baseUrl }]) =>
      address.startsWith(`${baseUrl}/`),
    );
    return fetch(
      match ? address.replace(match[1].baseUrl, `${standInUrl}/${match[0]}`) : input,
      init,
    );
  };
}
