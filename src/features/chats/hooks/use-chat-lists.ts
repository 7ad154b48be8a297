import { useDeferredValue, useMemo } from 'react';

import type { Chat } from '../model/chat';
import { chats } from '../store';

export function useChatLists(): { activeChats: Chat[]; archivedChats: Chat[] } {
  // An import adds thousands of chats one at a time. Deferring skips most of those renders.
  const allChats = useDeferredValue(chats.useAll());
  return useMemo(
    () => ({
      activeChats: allChats.filter(({ archived }) => !archived),
      archivedChats: allChats.filter(({ archived }) => archived),
    }),
    [allChats],
  );
}
