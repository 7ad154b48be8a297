import { createMessage, type Message } from '@consort/engine/transcript';

/** A user's message whose id is its text, unless the fields say otherwise. */
export const said = (ownerId: string, content: string, fields?: Partial<Message>) =>
  createMessage({ id: content, ownerId, role: 'user', content, createdAt: 1, ...fields });

export const replied = (ownerId: string, content: string, fields?: Partial<Message>) =>
  said(ownerId, content, { role: 'assistant', status: 'done', ...fields });

export const numbered = (ownerId: string, count: number) =>
  Array.from({ length: count }, (_, index) => said(ownerId, `m${index}`));

export const contents = (messages: Message[] = []) => messages.map(({ content }) => content);
