import type { Attachment } from '@consort/engine/transcript';

import { createChat, getChat, type Chat } from '@/features/chats';
import { keepFile } from '@/services/files';
import { appendMessages } from '@/services/storage';

import { createPrompt, createReply } from './stored-messages';

/** Appends alternating prompts and replies, all created at `createdAt`. */
export function appendTexts(chatId: string, texts: string[], createdAt = 1) {
  const messages = texts.map((text, index) =>
    (index % 2 === 0 ? createPrompt : createReply)(chatId, text, { createdAt }),
  );
  return appendMessages(chatId, messages);
}

export async function seedChat(id: string, texts: string[], fields?: Partial<Chat>) {
  const { updatedAt } = createChat({ id, createdAt: 1, updatedAt: 1, ...fields });
  await appendTexts(id, texts, updatedAt);
  return getChat(id)!;
}

export async function saveTextAttachment(text: string): Promise<Attachment> {
  const bytes = new TextEncoder().encode(text);
  return {
    fileId: await keepFile(bytes),
    name: 'a.txt',
    mediaType: 'text/plain',
    size: bytes.length,
  };
}

export async function appendAttachment(chatId: string, text: string, createdAt = 1) {
  const attachment = await saveTextAttachment(text);
  await appendMessages(chatId, [
    createPrompt(chatId, text, { attachments: [attachment], createdAt }),
  ]);
  return attachment.fileId!;
}
