import { createMessage, type Message } from '@consort/engine/transcript';

/** Creates a user message. Its id defaults to `content`. */
export const createPrompt = (ownerId: string, content: string, fields?: Partial<Message>) =>
  createMessage({ id: content, ownerId, role: 'user', content, createdAt: 1, ...fields });

export const createReply = (ownerId: string, content: string, fields?: Partial<Message>) =>
  createPrompt(ownerId, content, { role: 'assistant', status: 'done', ...fields });

export const createNumberedMessages = (ownerId: string, count: number) =>
  Array.from({ length: count }, (_, index) => createPrompt(ownerId, `m${index}`));

export const getContents = (messages: Message[] = []) => messages.map(({ content }) => content);
