import { useEffect, useMemo, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import type { Chat } from '../model/chat';
import { chats } from '../store';

const DEBOUNCE_MS = 250;
const DEBOUNCE_OPTIONS = { leading: true, maxWait: 5_000 };

/** A single change renders at once. A burst of changes, such as an import, is debounced. */
export function useAllChats(): Chat[] {
  const [allChats, setAllChats] = useState(chats.all);
  const refreshChats = useDebouncedCallback(
    () => setAllChats(chats.all()),
    DEBOUNCE_MS,
    DEBOUNCE_OPTIONS,
  );
  useEffect(() => {
    refreshChats();
    return chats.subscribe(refreshChats);
  }, [refreshChats]);
  return allChats;
}

export function useChatLists(): { activeChats: Chat[]; archivedChats: Chat[] } {
  const allChats = useAllChats();
  return useMemo(
    () => ({
      activeChats: allChats.filter(({ archived }) => !archived),
      archivedChats: allChats.filter(({ archived }) => archived),
    }),
    [allChats],
  );
}
