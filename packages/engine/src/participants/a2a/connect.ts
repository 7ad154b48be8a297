import type { Client } from '@a2a-js/sdk/client';

import { contact, type Endpoint } from '../endpoint';
import type { AgentTarget } from '../target';

interface A2aConnection {
  send: AgentTarget['send'];
  /** The SDK's own client, for passing calls on as they are. */
  client: (signal: AbortSignal) => Promise<Client>;
}

/** An agent over A2A 1.0 or 0.3. The SDK loads on first use. */
export function connectA2a(endpoint: Endpoint): A2aConnection {
  return {
    send: async (request, context) =>
      (await import('./delegate')).delegateTask(endpoint, request, context),
    async client(signal) {
      const { openClient } = await import('./client');
      return contact(endpoint, (limited) => openClient(endpoint, limited), signal);
    },
  };
}
