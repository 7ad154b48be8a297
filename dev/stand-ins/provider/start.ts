import { Hono } from 'hono';

import { TEST_KEY } from '../../test-logins';
import { serve, type NodeEnv, type StandInOptions } from '../http';
import { demoReply } from './demo';
import { PROVIDER_IDS, type ProviderId } from './models';
import type { FullReply, Reply, Responder } from './reply';
import type { ChatRequest } from './request';
import { providerRoutes } from './routes';

const pathOf = (provider: string) =>
  provider.startsWith('custom') ? '/custom/v1' : `/${provider}`;

/** Every model provider on one port: as strict as the real ones, and answering from a script. */
export async function startProviderStandIn(options: StandInOptions = {}) {
  const keys = new Set([TEST_KEY]);
  const requests: ChatRequest[] = [];
  const refusals: { provider: ProviderId; status: number; message: string }[] = [];
  const queue: Reply[] = [];
  let responder: Responder | undefined;

  async function replyTo(request: ChatRequest): Promise<FullReply> {
    requests.push(request);
    const reply = queue.shift() ?? (await responder?.(request)) ?? demoReply(request);
    return { paceMs: options.paceMs, ...(typeof reply === 'string' ? { text: reply } : reply) };
  }

  const routes = new Hono<NodeEnv>();
  for (const provider of PROVIDER_IDS) {
    routes.route(
      pathOf(provider),
      providerRoutes(provider, {
        keys,
        replyTo,
        onRefusal: ({ status, message }) => refusals.push({ provider, status, message }),
      }),
    );
  }
  const { url, traffic, close, countOpenResponses } = await serve(routes, options);

  return {
    url,
    baseUrlOf: (provider: string) => url + pathOf(provider),
    /** The keys that it accepts. */
    keys,
    /** The chat requests that passed its checks. */
    requests,
    refusals,
    traffic,
    get openConnections() {
      return countOpenResponses();
    },
    /** Replies join a queue. A function answers whenever that queue is empty. */
    script: (...steps: (Reply | Responder)[]): void => {
      for (const step of steps) {
        if (typeof step === 'function') responder = step;
        else queue.push(step);
      }
    },
    reset: (): void => {
      for (const list of [queue, requests, refusals, traffic]) list.length = 0;
      responder = undefined;
      keys.clear();
      keys.add(TEST_KEY);
    },
    close,
  };
}

export type ProviderStandIn = Awaited<ReturnType<typeof startProviderStandIn>>;
