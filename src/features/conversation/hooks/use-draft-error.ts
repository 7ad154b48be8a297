import { notes } from '@/features/notes';

import { useDraftItems } from '../model/draft-store';
import { validateDraft, type DraftError } from '../model/draft-validation';
import { useChatModel } from './use-chat-model';

export function useDraftError(chatId: string): DraftError | undefined {
  const { model } = useChatModel(chatId);
  const items = useDraftItems(chatId);
  // Subscribes to note edits, since an attached note can grow past the limit.
  notes.useAll();
  return model && validateDraft(items, model);
}
