import type { Message } from '@consort/engine/transcript';

import { sortNewestFirst } from '@/services/sort-newest-first';
import { findMessages } from '@/services/storage';
import type { Matcher } from '@/services/text-search';
import { createYielder } from '@/services/yielder';

import type { Chat } from './chat';

export const MAX_MESSAGE_HITS = 200;
/** AsyncStorage combines concurrent reads into one native call. */
const CHATS_PER_BATCH = 25;

/**
 * Searches `chats` from newest to oldest, and yields all hits so far, newest first, after each
 * batch that adds any. If a chat cannot be read, it searches the rest and then throws.
 */
export async function* searchMessages(chats: Chat[], matcher: Matcher, signal: AbortSignal) {
  const sortedChats = sortNewestFirst(chats);
  const yieldToEventLoop = createYielder();
  const readErrors: unknown[] = [];
  let hits: Message[] = [];

  const searchChat = ({ id }: Chat) =>
    findMessages(id, matcher).catch((error: unknown): Message[] => {
      readErrors.push(error);
      return [];
    });

  for (let start = 0; start < sortedChats.length && !signal.aborted; start += CHATS_PER_BATCH) {
    // Once the list is full, a chat older than its last hit cannot contribute.
    const cutoffTime = hits[MAX_MESSAGE_HITS - 1]?.createdAt ?? -Infinity;
    const batch = sortedChats
      .slice(start, start + CHATS_PER_BATCH)
      .filter(({ updatedAt }) => updatedAt > cutoffTime);
    if (batch.length === 0) break;

    const hitsByChat = await Promise.all(batch.map(searchChat));
    const newHits = hitsByChat.flatMap((messages) => messages.reverse());
    if (newHits.length > 0) {
      hits = [...hits, ...newHits]
        .sort((a, b) => b.createdAt - a.createdAt)
        .slice(0, MAX_MESSAGE_HITS);
      yield hits;
    }
    await yieldToEventLoop();
  }
  if (readErrors.length > 0) throw readErrors[0];
}
