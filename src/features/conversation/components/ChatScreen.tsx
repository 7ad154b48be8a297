import { useLocalSearchParams } from 'expo-router';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useChat } from '@/features/chats';
import { useGoBack } from '@/hooks/use-go-back';
import { column, EmptyState, KeyboardAvoidingScreen, Screen, space } from '@/ui';

import { ChatContext, type SheetName } from '../hooks/use-chat-context';
import { useSend } from '../hooks/use-send';
import { discardUnusedNewChatSettings } from '../model/chat-settings';
import { NEW_CHAT_ID } from '../model/draft';
import { ChatBanner } from './banners/ChatBanner';
import { ChatSheets } from './ChatSheets';
import { Composer } from './composer/Composer';
import { ChatMenuButton } from './header/ChatMenuButton';
import { ModelButton } from './header/ModelButton';
import { ParticipantsButton } from './header/ParticipantsButton';
import { Thread } from './thread/Thread';

export function ChatScreen() {
  const { id, message } = useLocalSearchParams<{ id: string; message?: string }>();
  const chat = useChat(id);
  if (!chat && id !== NEW_CHAT_ID) return <MissingChat />;
  return <Conversation chatId={id} initialMessageId={message} />;
}

function MissingChat() {
  const { t } = useTranslation('conversation');
  const goBack = useGoBack();
  return (
    <Screen title={t('missing.header')}>
      <EmptyState
        icon={MessageCircleOff}
        title={t('missing.title')}
        actions={[{ label: t('missing.back'), onPress: goBack }]}
      />
    </Screen>
  );
}

interface ConversationProps {
  chatId: string;
  initialMessageId?: string;
}

const Conversation = memo(function Conversation({ chatId, initialMessageId }: ConversationProps) {
  const { bottom: bottomInset } = useSafeAreaInsets();
  const [sheetName, setSheetName] = useState<SheetName>();
  const inputRef = useRef<TextInput>(null);
  const send = useSend(chatId);
  const context = useMemo(
    () => ({ chatId, inputRef, openSheet: setSheetName, send }),
    [chatId, send],
  );

  useEffect(() => (chatId === NEW_CHAT_ID ? discardUnusedNewChatSettings : undefined), [chatId]);

  return (
    <ChatContext value={context}>
      <KeyboardAvoidingScreen
        title={<ModelButton />}
        actions={
          <>
            <ParticipantsButton />
            <ChatMenuButton />
          </>
        }
      >
        <Thread key={chatId} initialMessageId={initialMessageId} />
        <View style={[styles.footer, { paddingBottom: bottomInset + space.sm }]}>
          <ChatBanner />
          <Composer />
        </View>
      </KeyboardAvoidingScreen>
      <ChatSheets openName={sheetName} onClose={() => setSheetName(undefined)} />
    </ChatContext>
  );
});

const styles = StyleSheet.create({
  footer: { ...column, flexShrink: 1, paddingHorizontal: space.md },
});
