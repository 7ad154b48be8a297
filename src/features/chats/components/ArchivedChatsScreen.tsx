import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/ui';

import { useChatLists } from '../hooks/use-chats';
import { ChatList } from './ChatList';

function NoArchivedChats() {
  const { t } = useTranslation('chats');
  return <EmptyState icon={Archive} title={t('archived.empty')} hint={t('archived.emptyHint')} />;
}

export function ArchivedChatsScreen() {
  const { t } = useTranslation('chats');
  const { archivedChats } = useChatLists();
  return (
    <Screen title={t('archived.title')}>
      <ChatList chats={archivedChats} EmptyComponent={NoArchivedChats} />
    </Screen>
  );
}
