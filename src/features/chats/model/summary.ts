import { addUsage, answerOf, subtractUsage, type Message } from '@consort/engine/transcript';

import { createSnippet } from '@/services/snippet';
import { itemsOf, type Line } from '@/services/storage';

import type { Chat } from './chat';

const GENERATED_TITLE_LENGTH = 60;

function createTitle({ content, attachments, notes }: Message): string {
  const fallbackText = attachments[0]?.name ?? notes[0]?.title ?? '';
  return (
    createSnippet(content, GENERATED_TITLE_LENGTH) ||
    createSnippet(fallbackText, GENERATED_TITLE_LENGTH)
  );
}

const createMessageSnippet = (message: Message) =>
  createSnippet(answerOf(message) || message.content);

function collectFileIds(chat: Chat, messages: Message[]): string[] {
  const attachments = messages.flatMap((message) => message.attachments);
  return [...new Set([...chat.fileIds, ...attachments.flatMap(({ fileId }) => fileId ?? [])])];
}

/** Returns the fields of `chat` that are derived from its whole `history`. */
export function summarizeHistory(
  chat: Chat,
  history: Line<Message>,
): Pick<Chat, 'title' | 'snippet' | 'fileIds'> {
  const activeMessages = history.map(({ item }) => item);
  const firstPrompt = activeMessages.find(({ role }) => role === 'user');
  const lastWithText = activeMessages.findLast(({ content }) => content !== '');
  return {
    title: chat.title || (firstPrompt ? createTitle(firstPrompt) : ''),
    snippet: lastWithText ? createMessageSnippet(lastWithText) : '',
    fileIds: collectFileIds(chat, itemsOf(history)),
  };
}

/**
 * Returns the patch for `chat` after `message` replaced `previousMessage` in storage, or null if
 * only the text of a streaming reply changed.
 */
export function createSummaryPatch(
  chat: Chat,
  message: Message,
  previousMessage: Message | undefined,
): Partial<Chat> | null {
  const isStreaming = message.status === 'streaming';
  if (isStreaming && message.usage === previousMessage?.usage) return null;
  const isPrompt = message.role === 'user';
  const isNewPrompt = isPrompt && !previousMessage;
  return {
    title: chat.title || (isPrompt ? createTitle(message) : ''),
    snippet: (!isStreaming && createMessageSnippet(message)) || chat.snippet,
    archived: chat.archived && !isNewPrompt,
    usage: addUsage(chat.usage, subtractUsage(message.usage, previousMessage?.usage)),
    fileIds: collectFileIds(chat, [message]),
    updatedAt: Math.max(chat.updatedAt, message.endedAt ?? message.createdAt),
  };
}
