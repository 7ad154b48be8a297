import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useModelInfo } from '@/features/providers';
import { formatRecent } from '@/i18n';
import { useIsStreaming } from '@/services/storage';
import { useIsTurnBlocked } from '@/stores/active-turns';
import { space, Status, Text } from '@/ui';

import type { Chat } from '../model/chat';

/** Renders a chat's time and model, with a status in place of the time while a reply streams. */
export function ChatMetadata({ chat, today }: { chat: Chat; today: number }) {
  const { t } = useTranslation('chats');
  const isStreaming = useIsStreaming(chat.id);
  const isBlocked = useIsTurnBlocked(chat.id);
  const modelName = useModelInfo(chat.model)?.displayName;
  const { importedFrom, forkedFrom, updatedAt } = chat;
  const labels = [
    !isStreaming && updatedAt > 0 && formatRecent(updatedAt, today),
    forkedFrom && t('fork'),
    modelName ?? t(importedFrom ? `importedFrom.${importedFrom.source}` : 'noModel'),
  ];
  return (
    <View style={styles.row}>
      {isBlocked && <Status tone="warning" label={t('needsApproval')} />}
      {isStreaming && !isBlocked && <Status busy tone="success" label={t('replying')} />}
      <Text variant="caption" tone="subtle" numberOfLines={1} style={styles.labels}>
        {labels.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  labels: { flex: 1 },
});
