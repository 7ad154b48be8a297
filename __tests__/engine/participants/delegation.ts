import { connectA2a } from '@consort/engine/participants';

import { createAgent, createScriptedModel, startTurn } from '../../support/conducting';

/** A turn whose model sends each message to the agent at this endpoint, one to a round. */
export function startDelegation(endpoint, messages = ['Check this'], fields = {}) {
  const rounds = messages.map((message) => ({ calls: [['delegate_to_critic', { message }]] }));
  const provider = createScriptedModel(...rounds, 'Done.');
  const { send } = connectA2a({ fetch, ...endpoint });
  const targets = [{ ...createAgent('Critic'), id: 'critic', readOnly: false, send }];
  return { provider, ...startTurn({ provider, targets, ...fields }) };
}
