import { Fault } from '@consort/engine/core';
import type { Message } from '@consort/engine/transcript';

import { newId } from '@/services/ids';
import { endIfStreaming, lineOf, readMessages } from '@/services/storage';

import { getChat, putChatWithHistory } from '../store';
import type { Chat } from './chat';

/** Copies `message` and its sub-threads to `ownerId`, with new message ids. */
export function copyMessageInto(ownerId: string, message: Message): Message {
  const id = newId();
  const steps = message.steps.map(({ thread, ...step }) => ({
    ...step,
    ownerId: id,
    ...(thread && {
      thread: {
        ...thread,
        messages: thread.messages.map((inner) => copyMessageInto(ownerId, inner)),
      },
    }),
  }));
  return { ...message, id, ownerId, steps };
}

/**
 * Starts a new chat from a copy of one, up to and with a message. Its agents start afresh, since
 * their contexts also hold what was said after that message.
 */
export async function forkChat(chatId: string, messageId: string): Promise<Chat> {
  const messages = await readMessages(chatId);
  const id = newId();
  const copies = messages
    .slice(0, messages.findIndex((message) => message.id === messageId) + 1)
    .map((message) => copyMessageInto(id, endIfStreaming(message)));
  const [source, last] = [getChat(chatId), copies.at(-1)];
  if (!source || !last) throw new Fault('not_found');

  const { title, model, participants, instructions, effort } = source;
  const forkedFrom = { chatId, title, messageId: last.id };
  return putChatWithHistory(
    { id, title, model, participants, instructions, effort, forkedFrom },
    lineOf(copies),
  );
}
