import type { FaultRecord } from '@consort/engine/core';
import { createMessage, type Message } from '@consort/engine/transcript';
import { create } from 'zustand';

import { createChat, getChat, updateChat, type Chat } from '@/features/chats';
import { modelInfoOf } from '@/features/providers';
import { newId } from '@/services/ids';
import { isOnline } from '@/services/network';
import { addVersion, appendMessages, removeMessages } from '@/services/storage';
import { isTurnActive, runTurn } from '@/stores/active-turns';

import { clearRejections, isAttaching } from './attachments/attach-files';
import { createReply, generateChatReply } from './chat-replies';
import { getChatSettings } from './chat-settings';
import { EMPTY_CONTENT, formatMessageText, isContentEmpty, type Draft } from './draft';
import { getDraft, saveDraft, updateDraftInMemory } from './draft-store';
import { getDraftNotes, hasSendableContent, validateDraft } from './draft-validation';
import { ignoreWriteFailure } from './turn/generate-reply';

/** Keyed by chat id: why its last message was not sent. */
export const useSendFaults = create<Record<string, FaultRecord | undefined>>(() => ({}));

export const useSendFault = (chatId: string): FaultRecord | undefined =>
  useSendFaults((faults) => faults[chatId]);

export function setSendFault(chatId: string, fault: FaultRecord | undefined): void {
  useSendFaults.setState({ [chatId]: fault });
}

function createRequest(chatId: string, { content }: Draft): Message {
  return createMessage({
    id: newId(),
    ownerId: chatId,
    role: 'user',
    content: formatMessageText(content),
    notes: getDraftNotes(content),
    attachments: content.attachments,
    createdAt: Date.now(),
  });
}

/** The stored draft is cleared only after the messages are stored, so a crash loses neither. */
async function storeMessages(chatId: string, draft: Draft, messages: Message[]): Promise<void> {
  try {
    if (draft.edit) await addVersion(chatId, draft.edit.messageId, messages);
    else await appendMessages(chatId, messages);
  } finally {
    saveDraft(draft.id);
  }
}

const hasFailedWithoutOutput = ({ endReason, content, steps }: Message): boolean =>
  endReason === 'error' && content === '' && steps.length === 0;

/** `chat` is the record as it was before the send. */
async function runSendTurn(chat: Chat, draft: Draft, signal: AbortSignal): Promise<void> {
  const request = createRequest(chat.id, draft);
  const emptyReply = createReply(chat.id);
  const storing = storeMessages(chat.id, draft, [request, emptyReply]);
  const reply = await generateChatReply(emptyReply, signal, storing);

  // If the composer already holds newer text, the failed turn stays in the transcript with Retry.
  const { content, edit } = getDraft(chat.id);
  const isComposerFree =
    !edit && (isContentEmpty(content) || content === draft.edit?.stashedContent);
  if (!hasFailedWithoutOutput(reply) || !isComposerFree) return;

  updateDraftInMemory(chat.id, {
    content: draft.content,
    edit: draft.edit && { ...draft.edit, stashedContent: content },
  });
  saveDraft(chat.id);
  await removeMessages(chat.id, [request.id, reply.id]).catch(ignoreWriteFailure);
  // Undoes what storing `request` added to the chat: its files and, if it was the first, the title.
  updateChat(chat.id, { fileIds: chat.fileIds, ...(!chat.title && { title: '' }) });
  setSendFault(chat.id, reply.fault);
}

/**
 * Sends the draft of `chatId`, and resolves when the reply has ended. For `NEW_CHAT_ID` it first
 * creates the chat. A message that the provider never answered returns to the composer.
 */
export async function sendDraft(
  chatId: string,
  onChatCreated: (createdChatId: string) => void,
): Promise<void> {
  const draft = getDraft(chatId);
  const settings = getChatSettings(chatId);
  if (isTurnActive(chatId) || isAttaching(chatId)) return;
  if (!settings.model || !hasSendableContent(draft.content)) return;
  if (validateDraft(draft.content, modelInfoOf(settings.model))) return;
  if (!isOnline()) return setSendFault(chatId, { code: 'offline' });

  setSendFault(chatId, undefined);
  clearRejections(chatId);
  saveDraft(chatId);
  const chat = getChat(chatId) ?? createChat(settings);
  if (chat.id !== chatId) onChatCreated(chat.id);
  const content = draft.edit?.stashedContent ?? EMPTY_CONTENT;
  updateDraftInMemory(chatId, { content, edit: undefined, settings: undefined });
  await runTurn(chat.id, (signal) => runSendTurn(chat, draft, signal));
}
