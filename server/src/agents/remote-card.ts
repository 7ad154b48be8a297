import { DefaultAgentCardResolver } from '@a2a-js/sdk/client';
import { Fault } from '@consort/engine/core';
import { contact, endpointFetch } from '@consort/engine/participants';
import { z } from 'zod/v4';

import { fetchWithSizeLimit } from '../limited-fetch';
import type { RemoteCard } from './definition';

/** Under the 15 s that the app waits. */
const TIME_LIMIT_MS = 10_000;
const CARD_PATH = '.well-known/agent-card.json';

const cardSchema = z.object({
  name: z.string().trim().min(1),
  description: z.string().default(''),
  version: z.string().default(''),
  capabilities: z.object({ streaming: z.boolean().optional() }).optional(),
  skills: z.array(z.object({ name: z.string(), description: z.string().default('') })).default([]),
  supportedInterfaces: z.array(z.object({ url: z.string(), protocolBinding: z.string() })),
});

/** Undefined where something answers, but not with a card. */
async function readCard(url: string, token: string | undefined, timeLimit: AbortSignal) {
  const endpoint = { url, token, fetch: fetchWithSizeLimit };
  const send = endpointFetch(endpoint);
  const resolve = (signal: AbortSignal) =>
    new DefaultAgentCardResolver({
      fetchImpl: (input, init) => send(input, { ...init, signal }),
      legacyCompat: { enabled: true },
    }).resolve(url, '');
  try {
    return cardSchema.safeParse(await contact(endpoint, resolve, timeLimit)).data;
  } catch (error) {
    if (timeLimit.aborted) throw new Fault('timeout');
    if (error instanceof Fault && ['not_found', 'bad_response'].includes(error.code)) return;
    throw error;
  }
}

/** People paste an agent's card, its base address or its endpoint, whose card is at the root. */
function placesOfCard(url: string): Set<string> {
  const { origin, pathname } = new URL(url);
  if (pathname.endsWith('.json')) return new Set([url]);
  return new Set([origin + pathname.replace(/\/?$/, `/${CARD_PATH}`), `${origin}/${CARD_PATH}`]);
}

export async function findCard(url: string, token: string | undefined): Promise<RemoteCard> {
  const timeLimit = AbortSignal.timeout(TIME_LIMIT_MS);
  for (const cardUrl of placesOfCard(url)) {
    const card = await readCard(cardUrl, token, timeLimit);
    if (!card) continue;
    const { supportedInterfaces, capabilities, ...about } = card;
    const named = supportedInterfaces.find((each) => /^jsonrpc$/i.test(each.protocolBinding))?.url;
    if (named === undefined || !URL.canParse(named, cardUrl)) {
      throw new Fault('bad_response', 'Its card offers no JSON-RPC endpoint.');
    }
    // Cards often name an inner host, and the token must go nowhere but where the user said.
    const { pathname, search } = new URL(named, cardUrl);
    const endpoint = Object.assign(new URL(cardUrl), { pathname, search }).href;
    return { ...about, cardUrl, url: endpoint, streaming: capabilities?.streaming ?? false };
  }
  throw new Fault('bad_response', 'It has no A2A agent card.');
}
