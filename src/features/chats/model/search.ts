import type { Message } from '@consort/engine/transcript';

import { createPacer } from '@/services/pace';
import { findMessages } from '@/services/storage';
import type { Matcher } from '@/services/text-search';

import type { Chat } from './chat';
import { newestFirst } from './list';

export const HIT_LIMIT = 200;
/** Reads that are asked for together make one trip to storage. */
const CHATS_AT_ONCE = 25;

/** Gives the newest matching messages that it has found so far, each time that it finds more. */
export async function* searchMessages(chats: Chat[], matcher: Matcher, signal: AbortSignal) {
  const waiting = newestFirst(chats);
  const pace = createPacer();
  let hits: Message[] = [];

  for (let start = 0; start < waiting.length && !signal.aborted; start += CHATS_AT_ONCE) {
    const oldestKept = hits[HIT_LIMIT - 1]?.createdAt ?? -Infinity;
    const batch = waiting
      .slice(start, start + CHATS_AT_ONCE)
      .filter(({ updatedAt }) => updatedAt > oldestKept);
    if (batch.length === 0) return;

    const found = await Promise.all(batch.map(({ id }) => findMessages(id, matcher)));
    if (found.some((messages) => messages.length > 0)) {
      hits = [...hits, ...found.flatMap((messages) => messages.reverse())]
        .sort((a, b) => b.createdAt - a.createdAt)
        .slice(0, HIT_LIMIT);
      yield hits;
    }
    await pace();
  }
}
