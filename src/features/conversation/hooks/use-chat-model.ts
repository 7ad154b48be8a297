import type { ModelInfo } from '@consort/engine/providers';

import { useHasKey, useModelInfo } from '@/features/providers';

import { useChatSettings } from '../model/chat-settings';

/** A chat is disabled while `hasKey` is false, which it also is when the chat has no model. */
export function useChatModel(chatId: string): { model: ModelInfo | undefined; hasKey: boolean } {
  const model = useModelInfo(useChatSettings(chatId).model);
  return { model, hasKey: useHasKey(model?.provider) };
}
