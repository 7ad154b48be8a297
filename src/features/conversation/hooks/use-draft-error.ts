import { notes } from '@/features/notes';

import { useDraft } from '../model/draft-store';
import { validateDraft, type DraftError } from '../model/draft-validation';
import { useChatModel } from './use-chat-model';

export function useDraftError(chatId: string): DraftError | undefined {
  const { model } = useChatModel(chatId);
  const noteIds = useDraft(chatId, ({ content }) => content.noteIds);
  const noteSnapshots = useDraft(chatId, ({ content }) => content.noteSnapshots);
  const attachments = useDraft(chatId, ({ content }) => content.attachments);
  // Subscribes to note edits, since an attached note can grow past the limit.
  notes.useAll();
  return model && validateDraft({ noteIds, noteSnapshots, attachments }, model);
}
