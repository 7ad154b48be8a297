import {
  ClientFactory,
  DefaultAgentCardResolver,
  JsonRpcTransportFactory,
  type Client,
} from '@a2a-js/sdk/client';

import { endpointFetch, type Endpoint } from '../endpoint';

const legacyCompat = { enabled: true };

/** The card says which version the agent speaks and whether it streams, but never where it is. */
export async function openClient(endpoint: Endpoint, signal: AbortSignal): Promise<Client> {
  const { url } = endpoint;
  const send = endpointFetch(endpoint);
  const card = await new DefaultAgentCardResolver({
    fetchImpl: (input, init) => send(input, { ...init, signal }),
    legacyCompat,
  }).resolve(url.replace(/\/?$/, '/'), endpoint.cardUrl);
  const transports = [new JsonRpcTransportFactory({ fetchImpl: send, legacyCompat })];
  return new ClientFactory({ transports }).createFromAgentCard({
    ...card,
    capabilities: { streaming: card.capabilities?.streaming, extensions: [] },
    supportedInterfaces: card.supportedInterfaces.map((offered) => ({ ...offered, url })),
  });
}
