import Archive from 'lucide-react-native/icons/archive';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenDetail } from '@/hooks/use-panes';
import { createMatcher } from '@/services/text-search';
import { IconButton, Screen, SearchField } from '@/ui';

import { useChatLists } from '../hooks/use-chats';
import { ChatList } from './ChatList';
import { AllChatsArchived, NoChats } from './NoChats';
import { SearchResults } from './SearchResults';

export function ChatsScreen() {
  const { t } = useTranslation('chats');
  const openDetail = useOpenDetail();
  const { activeChats, archivedChats } = useChatLists();
  const hasArchivedChats = archivedChats.length > 0;
  const [query, setQuery] = useState('');
  const matcher = useMemo(() => createMatcher(query), [query]);

  const actions = (
    <>
      {hasArchivedChats && (
        <IconButton
          icon={Archive}
          label={t('archived.title')}
          onPress={() => openDetail('/chats/archived')}
        />
      )}
      <IconButton
        primary
        icon={SquarePen}
        label={t('new')}
        onPress={() => openDetail('/chats/new')}
      />
    </>
  );
  return (
    <Screen
      root
      title={t('title')}
      actions={actions}
      pinned={<SearchField label={t('search.label')} onSearch={setQuery} />}
    >
      {matcher ? (
        <SearchResults matcher={matcher} />
      ) : (
        <ChatList
          chats={activeChats}
          EmptyComponent={hasArchivedChats ? AllChatsArchived : NoChats}
        />
      )}
    </Screen>
  );
}
