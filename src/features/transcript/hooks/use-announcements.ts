import type { Message } from '@consort/engine/transcript';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { getAnnouncement } from '../model/announcements';

/** Notifies a screen reader when `lastMessage` finishes or needs an approval. */
export function useAnnouncements(lastMessage: Message | undefined): void {
  const previousRef = useRef(lastMessage);
  useEffect(() => {
    const previous = previousRef.current;
    previousRef.current = lastMessage;
    const announcement = previous && lastMessage && getAnnouncement(previous, lastMessage);
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [lastMessage]);
}
