import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { loadOlderMessages, useTranscript } from '@/services/storage';
import { useIsTurnActive } from '@/stores/active-turns';
import { EmptyState, Loading } from '@/ui';

import { useChatContext } from '../../hooks/use-chat-context';
import { NEW_CHAT_ID } from '../../model/draft';
import { EmptyChat } from './EmptyChat';
import { MessageList } from './MessageList';

interface Props {
  initialMessageId?: string;
}

function StoredThread({ initialMessageId }: Props) {
  const { t } = useTranslation(['conversation', 'common']);
  const { chatId } = useChatContext();
  const transcript = useTranscript(chatId, initialMessageId);
  const isTurnActive = useIsTurnActive(chatId);

  if (transcript.status === 'loading') return <Loading />;
  if (transcript.messages.length > 0) {
    return <MessageList transcript={transcript} initialMessageId={initialMessageId} />;
  }
  if (transcript.status === 'failed') {
    return (
      <EmptyState
        icon={CircleAlert}
        title={t('loadFailed.title')}
        hint={t('loadFailed.hint')}
        actions={[{ label: t('common:retry'), onPress: () => loadOlderMessages(chatId) }]}
      />
    );
  }
  return isTurnActive ? null : <EmptyChat />;
}

export function Thread(props: Props) {
  const { chatId } = useChatContext();
  return (
    <View style={styles.thread}>
      {chatId === NEW_CHAT_ID ? <EmptyChat /> : <StoredThread {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({ thread: { flex: 1, justifyContent: 'center' } });
