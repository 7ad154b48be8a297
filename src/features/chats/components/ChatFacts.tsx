import { useTranslation } from 'react-i18next';

import { useModelInfo } from '@/features/providers';
import { formatRecent } from '@/i18n';
import { useIsStreaming } from '@/services/storage';
import { Cluster, Status, Text } from '@/ui';

import type { Chat } from '../model/chat';

/** A chat's model and time, and whether a reply is being written in it. */
export function ChatFacts({ chat, today }: { chat: Chat; today: number }) {
  const { t } = useTranslation('chats');
  const streaming = useIsStreaming(chat.id);
  const origin = chat.importedFrom ? t(`importedFrom.${chat.importedFrom.source}`) : t('noModel');
  const facts = [
    !streaming && chat.updatedAt > 0 && formatRecent(chat.updatedAt, today),
    chat.forkedFrom && t('fork'),
    useModelInfo(chat.model)?.displayName ?? origin,
  ];
  return (
    <Cluster>
      {streaming && <Status busy tone="success" label={t('replying')} />}
      <Text variant="caption" tone="subtle" numberOfLines={1}>
        {facts.filter(Boolean).join(' · ')}
      </Text>
    </Cluster>
  );
}
