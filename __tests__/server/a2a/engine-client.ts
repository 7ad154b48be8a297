import { connectA2a } from '@consort/engine/participants';
import { applyEvent, createMessage } from '@consort/engine/transcript';

import type { RealServer } from '../../support/real-server';

/** Sends `text` through the app's own A2A client, and folds the agent's events into a message. */
export async function delegateFromApp(server: RealServer, agentId: string, text: string) {
  let message = createMessage({ id: 'message', ownerId: 'chat', role: 'agent', createdAt: 0 });
  const endpoint = { url: server.client.agentUrl(agentId), token: server.token, fetch };
  const reply = await connectA2a(endpoint).send(
    { text },
    {
      signal: new AbortController().signal,
      onStatus: () => {},
      onEvent: (_messageKey, event) => (message = applyEvent(message, event)),
    },
  );
  return { reply, message };
}
