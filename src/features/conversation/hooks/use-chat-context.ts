import { createContext, use } from 'react';

export type SheetName = 'model' | 'participants' | 'notes' | 'usage';

interface ChatContextValue {
  chatId: string;
  openSheet: (name: SheetName) => void;
  send: () => void;
}

export const ChatContext = createContext<ChatContextValue | null>(null);

export function useChatContext(): ChatContextValue {
  const value = use(ChatContext);
  if (!value) throw new Error('useChatContext requires a ChatContext provider.');
  return value;
}
