import type { Message } from '@consort/engine/transcript';

import { newId } from '@/services/ids';
import { defineCollection, mergeTranscript, type Line } from '@/services/storage';
import { getPreferences } from '@/stores/preferences';

import { blankChat, chatSchema, type Chat } from './model/chat';
import { createSummaryPatch, summarizeHistory } from './model/summary';

export const chats = defineCollection({
  name: 'chats',
  schema: chatSchema,
  ownsMessages: true,
  placeholder: (id) => blankChat(id, 0),
  filesOf: ({ fileIds }) => fileIds,
  // Restore keeps the messages of both records, so it must keep the files of both.
  mergeRecords: (newer, older) => ({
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

/**
 * Stores `history`, then the chat that owns it. An existing chat keeps its messages, and keeps its
 * active versions unless `fields.updatedAt` is later than its own.
 */
export async function putChatWithHistory(
  fields: Pick<Chat, 'id'> & Partial<Chat>,
  history: Line<Message>,
): Promise<Chat> {
  const isNewer = (fields.updatedAt ?? 0) > (getChat(fields.id)?.updatedAt ?? 0);
  const merged = await mergeTranscript(fields.id, history, isNewer ? 'incoming' : 'stored');
  const baseChat = { ...(getChat(fields.id) ?? blankChat(fields.id, Date.now())), ...fields };
  const chat = { ...baseChat, ...summarizeHistory(baseChat, merged.history) };
  chats.put(chat);
  return chat;
}

export function updateChatSummary(message: Message, previousMessage: Message | undefined): void {
  const chat = getChat(message.ownerId);
  const patch = chat && createSummaryPatch(chat, message, previousMessage);
  if (patch) updateChat(chat.id, patch);
}
