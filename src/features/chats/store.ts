import type { Message } from '@consort/engine/transcript';

import { newId } from '@/services/ids';
import { defineCollection, itemsOf, mergeTranscript, type Line } from '@/services/storage';
import { getPreferences } from '@/stores/preferences';

import { blankChat, chatSchema, type Chat } from './model/chat';
import { fileIdsOf, snippetOf, summaryAfter, titleOf } from './model/summary';

export const chats = defineCollection({
  name: 'chats',
  schema: chatSchema,
  ownsMessages: true,
  placeholder: (id) => blankChat(id, 0),
  filesOf: ({ fileIds }) => fileIds,
  // The messages of both are kept, so the files of both are too.
  merged: (newer, older) => ({
    ...newer,
    fileIds: [...new Set([...newer.fileIds, ...older.fileIds])],
  }),
});

export const { get: getChat, useOne: useChat, remove: removeChats } = chats;

export const updateChat: typeof chats.update = (id, patch) => chats.update(id, patch);

export function createChat(fields: Partial<Chat> = {}): Chat {
  const { defaultModel, defaultInstructions, defaultEffort } = getPreferences();
  const chat = {
    ...blankChat(newId(), Date.now()),
    model: defaultModel,
    instructions: defaultInstructions,
    effort: defaultEffort,
    ...fields,
  };
  chats.put(chat);
  return chat;
}

/** Stores a chat once all of a history is there. A chat that exists keeps what it had too. */
export async function putChatWithHistory(
  fields: Pick<Chat, 'id'> & Partial<Chat>,
  history: Line<Message>,
): Promise<Chat> {
  const { messages } = await mergeTranscript(fields.id, history, 'added');
  const shown = messages.map(({ item }) => item);
  const first = shown.find(({ role }) => role === 'user');
  const last = shown.findLast(({ content }) => content !== '');
  const chat = {
    ...(getChat(fields.id) ?? blankChat(fields.id, Date.now())),
    ...fields,
    snippet: last ? snippetOf(last) : '',
    fileIds: fileIdsOf(itemsOf(messages)),
  };
  if (first) chat.title ||= titleOf(first);
  chats.put(chat);
  return chat;
}

export function followMessage(message: Message, before: Message | undefined): void {
  const chat = getChat(message.ownerId);
  const summary = chat && summaryAfter(chat, message, before);
  if (summary) updateChat(chat.id, summary);
}
