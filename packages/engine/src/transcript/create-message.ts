import type { Message } from './records';

/** A user's message is whole from the start; any other starts empty and streaming. */
export function createMessage(
  fields: Pick<Message, 'id' | 'ownerId' | 'role' | 'createdAt'> & Partial<Message>,
): Message {
  return {
    parentStepId: null,
    agentId: null,
    content: '',
    notes: [],
    attachments: [],
    status: fields.role === 'user' ? 'done' : 'streaming',
    rounds: [],
    steps: [],
    ...fields,
  };
}
