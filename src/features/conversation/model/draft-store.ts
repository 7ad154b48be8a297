import type { Message } from '@consort/engine/transcript';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getChat } from '@/features/chats';
import { defineCollection, releaseFiles } from '@/services/storage';

import {
  draftSchema,
  EMPTY_CONTENT,
  getDraftFileIds,
  isContentEmpty,
  NEW_CHAT_ID,
  type Draft,
  type DraftContent,
  type DraftItems,
} from './draft';
import { createThrottle } from './throttle';

const SAVE_INTERVAL_MS = 400;

export const storedDrafts = defineCollection({
  name: 'drafts',
  schema: draftSchema,
  perKey: 1,
  filesOf: getDraftFileIds,
});

/** Keyed by chat id. It is ahead of `storedDrafts` by at most `SAVE_INTERVAL_MS`. */
const useDrafts = create<Record<string, Draft>>(() => ({}));

const unsavedChatIds = new Set<string>();
const saveThrottle = createThrottle(saveDrafts, SAVE_INTERVAL_MS);

const createDraft = (id: string): Draft => ({ id, content: EMPTY_CONTENT, updatedAt: 0 });

export const getDraft = (chatId: string): Draft =>
  useDrafts.getState()[chatId] ?? createDraft(chatId);

/** `selector` must return a primitive or a field of the draft, so that its result is stable. */
export function useDraft<Selected>(chatId: string, selector: (draft: Draft) => Selected): Selected {
  return useDrafts((drafts) => selector(drafts[chatId] ?? createDraft(chatId)));
}

export function useDraftItems(chatId: string): DraftItems {
  return useDraft(
    chatId,
    useShallow(({ content: { noteIds, noteSnapshots, attachments } }) => ({
      noteIds,
      noteSnapshots,
      attachments,
    })),
  );
}

/** Changes the draft on screen only, until the next `updateDraft` or `saveDraft` of `chatId`. */
export function updateDraftInMemory(chatId: string, patch: Partial<Draft>): void {
  useDrafts.setState({ [chatId]: { ...getDraft(chatId), ...patch, updatedAt: Date.now() } });
}

export function updateDraft(chatId: string, patch: Partial<Draft>): void {
  updateDraftInMemory(chatId, patch);
  unsavedChatIds.add(chatId);
  saveThrottle.request();
}

export function updateDraftContent(chatId: string, patch: Partial<DraftContent>): void {
  updateDraft(chatId, { content: { ...getDraft(chatId).content, ...patch } });
}

export function saveDraft(chatId: string): void {
  const draft = getDraft(chatId);
  const storedDraft = storedDrafts.get(chatId);
  unsavedChatIds.delete(chatId);
  if (isContentEmpty(draft.content) && !draft.edit) {
    if (storedDraft) storedDrafts.remove(chatId);
    return;
  }
  storedDrafts.put(draft);
  const fileIds = getDraftFileIds(draft);
  const previousFileIds = storedDraft ? getDraftFileIds(storedDraft) : [];
  void releaseFiles(previousFileIds.filter((fileId) => !fileIds.includes(fileId)));
}

export function saveDrafts(): void {
  for (const chatId of unsavedChatIds) saveDraft(chatId);
}

/** Replaces the drafts in memory with the stored ones, and deletes those whose chat is gone. */
export function loadDrafts(): void {
  saveThrottle.cancel();
  unsavedChatIds.clear();
  for (const { id } of storedDrafts.all()) {
    if (id !== NEW_CHAT_ID && !getChat(id)) storedDrafts.remove(id);
  }
  const entries = storedDrafts.all().map((draft) => [draft.id, draft] as const);
  useDrafts.setState(Object.fromEntries(entries), true);
}

export function deleteDraft(chatId: string): void {
  useDrafts.setState(({ [chatId]: deletedDraft, ...otherDrafts }) => otherDrafts, true);
  saveDraft(chatId);
}

export function startEdit({ id, ownerId, content, notes, attachments }: Message): void {
  const draft = getDraft(ownerId);
  updateDraft(ownerId, {
    content: { ...EMPTY_CONTENT, text: content, noteSnapshots: notes, attachments },
    edit: { messageId: id, stashedContent: draft.edit?.stashedContent ?? draft.content },
  });
}

export function cancelEdit(chatId: string): void {
  const { edit } = getDraft(chatId);
  if (edit) updateDraft(chatId, { content: edit.stashedContent, edit: undefined });
}
