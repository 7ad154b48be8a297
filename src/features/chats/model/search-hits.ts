import type { Message } from '@consort/engine/transcript';

import type { FoundNote } from '@/services/lifecycle';
import { sortNewestFirst } from '@/services/sort-newest-first';
import type { Excerpt, Matcher } from '@/services/text-search';

import { getChat } from '../store';
import type { Chat } from './chat';
import { chatTitle } from './title';

export interface SearchHit {
  title: string;
  href: string;
  timestamp: number;
  matchLocation: 'title' | 'body';
  /** Lazy, so that only rendered rows compute an excerpt. */
  getExcerpt: () => Excerpt | null;
}

export function findTitleHits(chats: Chat[], matcher: Matcher): SearchHit[] {
  return sortNewestFirst(chats.filter(({ title }) => matcher.test(title))).map((chat) => ({
    title: chat.title,
    href: `/chats/${chat.id}`,
    timestamp: chat.updatedAt,
    matchLocation: 'title',
    getExcerpt: () => matcher.excerpt(chat.title),
  }));
}

export function toNoteHits(notes: FoundNote[], matcher: Matcher): SearchHit[] {
  return notes.map(({ title, href, updatedAt, excerpt }) => ({
    title,
    href,
    timestamp: updatedAt,
    matchLocation: excerpt ? 'body' : 'title',
    getExcerpt: () => excerpt ?? matcher.excerpt(title),
  }));
}

/** Skips the messages of chats that were deleted after the search ran. */
export function toMessageHits(messages: Message[], matcher: Matcher): SearchHit[] {
  return messages.flatMap(({ id, ownerId, content, createdAt }) => {
    const chat = getChat(ownerId);
    if (!chat) return [];
    return {
      title: chatTitle(chat),
      href: `/chats/${ownerId}?message=${encodeURIComponent(id)}`,
      timestamp: createdAt,
      matchLocation: 'body',
      getExcerpt: () => matcher.excerpt(content),
    };
  });
}
