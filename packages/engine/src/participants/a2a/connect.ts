import type { Endpoint } from '../endpoint';
import type { AgentTarget } from '../target';

/** An agent over A2A 1.0 or 0.3. The SDK loads on first use. */
export function connectA2a(endpoint: Endpoint): { send: AgentTarget['send'] } {
  return {
    send: async (request, context) =>
      (await import('./delegate')).delegate(endpoint, request, context),
  };
}
