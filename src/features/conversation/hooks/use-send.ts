import { router, useNavigation } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { showFault, showToast } from '@/ui';

import { sendDraft, useSendFaults } from '../model/send-draft';

/** Sends the draft of `chatId`, and reports a failed send even after the user has left the chat. */
export function useSend(chatId: string): () => void {
  const { t } = useTranslation(['conversation', 'common']);
  const navigation = useNavigation();

  return useCallback(() => {
    let storedChatId = chatId;

    function handleChatCreated(id: string) {
      storedChatId = id;
      // Changing the param keeps the composer mounted, so the keyboard stays open.
      router.setParams({ id });
    }

    function reportSendFault() {
      if (!useSendFaults.getState()[storedChatId]) return;
      // On a small phone the keyboard leaves no room for the banner's buttons.
      if (navigation.isFocused()) return Keyboard.dismiss();
      showToast({
        message: t('notSent'),
        action: {
          label: t('common:open'),
          onPress: () => router.navigate(`/chats/${storedChatId}`),
        },
      });
    }

    sendDraft(chatId, handleChatCreated).then(reportSendFault, showFault);
  }, [chatId, navigation, t]);
}
