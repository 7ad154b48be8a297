import { findOrphanedTranscripts, isUnreadable, readTranscript } from '@/services/storage';

import { chats } from '../store';
import { blankChat, type Chat } from './chat';
import { summarizeHistory } from './summary';

async function deriveSummary(chat: Chat) {
  const history = await readTranscript(chat.id);
  return { ...summarizeHistory(chat, history), updatedAt: history.at(-1)?.item.createdAt ?? 0 };
}

/** Keeps the messages and attachments of unreadable chat records reachable. */
export async function recoverUnreadableChats(): Promise<void> {
  const placeholders = chats.all().filter(isUnreadable);
  if (placeholders.length === 0) return;
  for (const placeholder of placeholders) {
    const { snippet, fileIds, updatedAt } = await deriveSummary(placeholder);
    // Mutated in place, because `put` would overwrite the unreadable record on disk.
    Object.assign(placeholder, { snippet, fileIds, updatedAt });
  }
  // Corruption can also destroy the ids of records, which leaves their transcripts without owners.
  for (const id of findOrphanedTranscripts()) {
    const chat = blankChat(id, 0);
    chats.put({ ...chat, ...(await deriveSummary(chat)) });
  }
}
