import { createHash } from 'node:crypto';

import type { ProviderId } from './models';

export function digestOf(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, 32);
}

/**
 * Signs one provider's reasoning and checks what comes back. A signature is a digest, so a chat in the preview
 * can go on after the stand-in has restarted.
 */
export function createNotary(provider: ProviderId) {
  const scripted = new Set<string>();
  return {
    sign(subject: string, chosen?: string): string {
      const digest = digestOf([provider, subject]);
      if (chosen) scripted.add(digest + chosen);
      return chosen ?? digest;
    },
    signed(subject: string, signature: string): boolean {
      const digest = digestOf([provider, subject]);
      return signature === digest || scripted.has(digest + signature);
    },
    /** The ids of calls that must come back with the reasoning that led to them. */
    reasonedCalls: new Set<string>(),
  };
}

export type Notary = ReturnType<typeof createNotary>;
