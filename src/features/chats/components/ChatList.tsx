import Archive from 'lucide-react-native/icons/archive';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDetailPath } from '@/hooks/use-panes';
import { formatNumber } from '@/i18n';
import { CardSlice, Icon, List, Row, SectionTitle, space } from '@/ui';

import { useToday } from '../hooks/use-today';
import type { Chat } from '../model/chat';
import { groupChats, type Group } from '../model/list';
import { chats as chatRecords } from '../store';
import { ChatRow } from './ChatRow';
import { NoChats } from './NoChats';

type Item =
  { key: Group; count: number } | { key: string; chat: Chat; first: boolean; last: boolean };

export function ChatList() {
  // An import adds thousands of chats one by one, and the list need not be sorted for each.
  return <GroupedChats chats={useDeferredValue(chatRecords.useAll())} />;
}

function itemsOf(all: Chat[], today: number, archiveOpen: boolean): Item[] {
  return groupChats(all, today).flatMap(({ group, chats }) => {
    const isArchive = group === 'archived';
    const rows = (isArchive && !archiveOpen ? [] : chats).map((chat, index) => ({
      key: chat.id,
      chat,
      first: index === 0 && !isArchive,
      last: index === chats.length - 1,
    }));
    return [{ key: group, count: chats.length }, ...rows];
  });
}

const GroupedChats = memo(function GroupedChats({ chats }: { chats: Chat[] }) {
  const { t } = useTranslation('chats');
  const today = useToday();
  const detailPath = useDetailPath();
  const [archiveOpen, setArchiveOpen] = useState(false);
  const items = useMemo(() => itemsOf(chats, today, archiveOpen), [chats, today, archiveOpen]);

  function renderItem({ item }: { item: Item }) {
    if ('chat' in item) {
      return (
        <CardSlice first={item.first} last={item.last}>
          <ChatRow chat={item.chat} today={today} isOpen={detailPath === `/chats/${item.key}`} />
        </CardSlice>
      );
    }
    if (item.key !== 'archived')
      return <SectionTitle inList>{t(`group.${item.key}`)}</SectionTitle>;
    return (
      <CardSlice first last={!archiveOpen} style={styles.archive}>
        <Row
          icon={Archive}
          title={t('group.archived')}
          value={formatNumber(item.count)}
          trailing={<Icon icon={archiveOpen ? ChevronUp : ChevronDown} size={16} tone="subtle" />}
          aria-expanded={archiveOpen}
          onPress={() => setArchiveOpen(!archiveOpen)}
        />
      </CardSlice>
    );
  }

  return <List data={items} renderItem={renderItem} ListEmptyComponent={NoChats} />;
});

const styles = StyleSheet.create({ archive: { marginTop: space.xl } });
