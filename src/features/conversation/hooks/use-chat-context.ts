import { createContext, use, type RefObject } from 'react';
import type { TextInput } from 'react-native';

export type SheetName = 'model' | 'regenerationModel' | 'participants' | 'notes';

interface ChatContextValue {
  chatId: string;
  openSheet: (name: SheetName) => void;
  send: () => void;
  inputRef: RefObject<TextInput | null>;
}

export const ChatContext = createContext<ChatContextValue | null>(null);

export function useChatContext(): ChatContextValue {
  const value = use(ChatContext);
  if (!value) throw new Error('useChatContext requires a ChatContext provider.');
  return value;
}
