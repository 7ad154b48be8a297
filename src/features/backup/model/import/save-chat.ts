import type { Attachment } from '@consort/engine/transcript';

import { getChat, MAX_TITLE_LENGTH, putChatWithHistory, type Chat } from '@/features/chats';
import { itemsOf, mapLine, readTranscript, saved } from '@/services/storage';

import { importAttachment } from './attachments';
import type { MessageNode } from './conversation';
import type { AssetIndex } from './export-files';
import { convertToMessage } from './messages';
import type { ParsedChat } from './read-conversations';

/** Returns the turns of `chat` that are not stored yet. */
export async function findNewTurns({ id, turns }: ParsedChat): Promise<MessageNode[]> {
  const storedMessages = getChat(id) ? itemsOf(await readTranscript(id)) : [];
  const storedIds = new Set(storedMessages.map((message) => message.id));
  return itemsOf(turns).filter((turn) => !storedIds.has(turn.id));
}

/** Imports one file at a time, to bound memory use. */
async function importAttachments(turns: MessageNode[], assets: AssetIndex) {
  const attachmentsByTurnId = new Map<string, Attachment[]>();
  for (const { id, blocks } of turns) {
    const attachments = [];
    for (const block of blocks) {
      if (block.type === 'file') attachments.push(await importAttachment(block, assets));
    }
    attachmentsByTurnId.set(id, attachments);
  }
  return attachmentsByTurnId;
}

/** Creates the chat, or adds the new turns to it if it exists. Resolves once the writes are durable. */
export async function saveChat(chat: ParsedChat, assets: AssetIndex): Promise<Chat> {
  const { id, conversation, turns } = chat;
  const { source, modelLabel, title = '' } = conversation;
  const createdAt =
    conversation.createdAt ?? turns[0]?.item.createdAt ?? conversation.updatedAt ?? Date.now();
  const updatedAt = Math.max(
    conversation.updatedAt ?? createdAt,
    turns.at(-1)?.item.createdAt ?? 0,
  );

  const attachmentsByTurnId = await importAttachments(await findNewTurns(chat), assets);
  const history = mapLine(turns, (turn) =>
    convertToMessage(turn, {
      ownerId: id,
      attachments: attachmentsByTurnId.get(turn.id) ?? [],
      createdAt: turn.createdAt ?? createdAt,
    }),
  );

  const existingChat = getChat(id);
  const fields = existingChat
    ? { updatedAt: Math.max(existingChat.updatedAt, updatedAt) }
    : {
        title: [...title.trim()].slice(0, MAX_TITLE_LENGTH).join(''),
        importedFrom: { source, modelLabel },
        createdAt,
        updatedAt,
      };
  const savedChat = await putChatWithHistory({ id, ...fields }, history);
  await saved();
  return savedChat;
}
