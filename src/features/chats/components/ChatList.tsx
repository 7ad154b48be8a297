import { memo, useMemo, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { useDetailPath } from '@/hooks/use-panes';
import { CardSlice, List, SectionTitle } from '@/ui';

import { useToday } from '../hooks/use-today';
import type { Chat } from '../model/chat';
import { groupChats, type GroupName } from '../model/groups';
import { ChatRow } from './ChatRow';

type ListItem =
  | { type: 'heading'; key: string; groupName: GroupName }
  | { type: 'chat'; key: string; chat: Chat; isFirst: boolean; isLast: boolean };

function createListItems(allChats: Chat[], today: number): ListItem[] {
  return groupChats(allChats, today).flatMap(({ name, chats }): ListItem[] => [
    { type: 'heading', key: `heading:${name}`, groupName: name },
    ...chats.map((chat, index) => ({
      type: 'chat' as const,
      key: chat.id,
      chat,
      isFirst: index === 0,
      isLast: index === chats.length - 1,
    })),
  ]);
}

interface Props {
  chats: Chat[];
  EmptyComponent: ComponentType;
}

export const ChatList = memo(function ChatList({ chats, EmptyComponent }: Props) {
  const { t } = useTranslation('chats');
  const today = useToday();
  const detailPath = useDetailPath();
  const items = useMemo(() => createListItems(chats, today), [chats, today]);

  function renderItem({ item }: { item: ListItem }) {
    if (item.type === 'heading') {
      return <SectionTitle inList>{t(`group.${item.groupName}`)}</SectionTitle>;
    }
    const { chat, isFirst, isLast } = item;
    return (
      <CardSlice first={isFirst} last={isLast}>
        <ChatRow chat={chat} today={today} isSelected={detailPath === `/chats/${chat.id}`} />
      </CardSlice>
    );
  }

  return <List data={items} renderItem={renderItem} ListEmptyComponent={EmptyComponent} />;
});
