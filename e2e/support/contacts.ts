import type { BrowserContext } from '@playwright/test';

/**
 * Watches every request of a browser context. It notes each one that goes to an origin that the
 * test did not set up, and each that carries a secret anywhere but to the secret's own origin.
 */
export function watchContacts(context: BrowserContext) {
  const secretsOf = new Map<string, Set<string>>();
  const secrets = new Set<string>();
  const sent: { origin: string; url: string; whole: string }[] = [];

  context.on('request', (request) => {
    const url = request.url();
    if (/^(data|blob):/.test(url)) return;
    sent.push({
      origin: new URL(url).origin,
      url,
      whole: JSON.stringify([url, request.headers(), request.postData()]),
    });
  });

  return {
    allow(url: string, secret?: string) {
      const { origin } = new URL(url);
      const own = secretsOf.get(origin) ?? new Set();
      secretsOf.set(origin, own);
      if (secret) [own, secrets].forEach((set) => set.add(secret));
    },
    /** The app's own files stand for the installed app, so loading them is not a contact. */
    breaches: (appOrigin: string) =>
      sent.flatMap(({ origin, url, whole }) => {
        if (origin === appOrigin) return [];
        const own = secretsOf.get(origin);
        if (!own) return [`contacted ${url}`];
        return [...secrets]
          .filter((secret) => !own.has(secret) && whole.includes(secret))
          .map((secret) => `sent ${secret} to ${url}`);
      }),
  };
}
