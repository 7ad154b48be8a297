import { createContext, use } from 'react';

import type { TranscriptView } from '@/services/storage';

/** What the controls under each message need. It does not change while a reply streams. */
interface ThreadContextValue {
  lastMessageId: string | undefined;
  versions: TranscriptView['versions'];
  /** False while a turn is active or an edit is open, when the shown messages must not change. */
  isIdle: boolean;
  hasKey: boolean;
}

export const ThreadContext = createContext<ThreadContextValue | null>(null);

export function useThreadContext(): ThreadContextValue {
  const value = use(ThreadContext);
  if (!value) throw new Error('useThreadContext requires a ThreadContext provider.');
  return value;
}

/** Only the last reply of an idle, enabled chat can be regenerated or resumed. */
export function useCanRedo(messageId: string): boolean {
  const { lastMessageId, isIdle, hasKey } = useThreadContext();
  return messageId === lastMessageId && isIdle && hasKey;
}
