import { useMemo } from 'react';

import { getChat, updateChat, useChat } from '@/features/chats';
import { getPreferences, usePreferences, type Preferences } from '@/stores/preferences';

import { isContentEmpty, NEW_CHAT_ID, type ChatSettings, type Draft } from './draft';
import { getDraft, updateDraft, useDraft } from './draft-store';

const NO_PARTICIPANTS: ChatSettings['participants'] = [];

function getNewChatSettings(preferences: Preferences, overrides: Draft['settings']): ChatSettings {
  return {
    model: preferences.defaultModel,
    participants: NO_PARTICIPANTS,
    instructions: preferences.defaultInstructions,
    effort: preferences.defaultEffort,
    ...overrides,
  };
}

export function getChatSettings(chatId: string): ChatSettings {
  return getChat(chatId) ?? getNewChatSettings(getPreferences(), getDraft(chatId).settings);
}

export function useChatSettings(chatId: string): ChatSettings {
  const chat = useChat(chatId);
  const preferences = usePreferences((value) => value);
  const overrides = useDraft(chatId, (draft) => draft.settings);
  return useMemo(
    () => chat ?? getNewChatSettings(preferences, overrides),
    [chat, preferences, overrides],
  );
}

export function updateChatSettings(chatId: string, patch: Partial<ChatSettings>): void {
  if (chatId !== NEW_CHAT_ID) updateChat(chatId, patch);
  else updateDraft(chatId, { settings: { ...getDraft(chatId).settings, ...patch } });
}

/** Makes the next new chat start from the defaults, unless an unsent message uses the settings. */
export function discardUnusedNewChatSettings(): void {
  const { content, settings } = getDraft(NEW_CHAT_ID);
  if (settings && isContentEmpty(content)) updateDraft(NEW_CHAT_ID, { settings: undefined });
}
