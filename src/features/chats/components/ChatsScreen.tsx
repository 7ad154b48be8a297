import SquarePen from 'lucide-react-native/icons/square-pen';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenDetail } from '@/hooks/use-panes';
import { createMatcher } from '@/services/text-search';
import { IconButton, Screen, SearchField } from '@/ui';

import { ChatList } from './ChatList';
import { SearchResults } from './SearchResults';

export function ChatsScreen() {
  const { t } = useTranslation('chats');
  const open = useOpenDetail();
  const [query, setQuery] = useState('');
  const matcher = useMemo(() => createMatcher(query), [query]);
  return (
    <Screen
      root
      title={t('title')}
      actions={
        <IconButton primary icon={SquarePen} label={t('new')} onPress={() => open('/chats/new')} />
      }
      pinned={<SearchField label={t('search.label')} onSearch={setQuery} />}
    >
      {matcher ? <SearchResults matcher={matcher} /> : <ChatList />}
    </Screen>
  );
}
