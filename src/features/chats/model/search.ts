import type { Message } from '@consort/engine/transcript';

import { sortNewestFirst } from '@/services/sort-newest-first';
import { scanTranscripts } from '@/services/storage';
import type { Matcher } from '@/services/text-search';
import { createYielder } from '@/services/yielder';

import type { Chat } from './chat';

export const MAX_MESSAGE_HITS = 200;

/**
 * Searches `chats` from newest to oldest, and yields all hits so far, newest first, after each
 * batch that adds any. If a chat cannot be read, it searches the rest and then throws.
 */
export async function* searchMessages(chats: Chat[], matcher: Matcher, signal: AbortSignal) {
  const sortedChats = sortNewestFirst(chats);
  const chatIds = sortedChats.map(({ id }) => id);
  const yieldToEventLoop = createYielder();
  const readErrors: unknown[] = [];
  let hits: Message[] = [];

  for await (const batch of scanTranscripts(chatIds, matcher)) {
    readErrors.push(...batch.readErrors);
    if (batch.messages.length > 0) {
      hits = [...hits, ...batch.messages]
        .sort((a, b) => b.createdAt - a.createdAt)
        .slice(0, MAX_MESSAGE_HITS);
      yield hits;
    }
    // Once the list is full, a chat older than its last hit cannot contribute.
    const cutoffTime = hits[MAX_MESSAGE_HITS - 1]?.createdAt ?? -Infinity;
    const nextChat = sortedChats[chatIds.indexOf(batch.lastOwnerId) + 1];
    if (!nextChat || nextChat.updatedAt <= cutoffTime) break;
    await yieldToEventLoop();
    if (signal.aborted) break;
  }
  if (readErrors.length > 0) throw readErrors[0];
}
