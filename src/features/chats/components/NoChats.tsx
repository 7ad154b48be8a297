import Archive from 'lucide-react-native/icons/archive';
import KeyRound from 'lucide-react-native/icons/key-round';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import { addKeyHref, useProviderKeys } from '@/features/providers';
import { useOpenDetail } from '@/hooks/use-panes';
import { EmptyState } from '@/ui';

export function NoChats() {
  const { t } = useTranslation('chats');
  const openDetail = useOpenDetail();
  const hasKey = useProviderKeys().length > 0;
  const startChatAction = { label: t('empty.start'), onPress: () => openDetail('/chats/new') };
  const addKeyAction = {
    label: t('empty.addKey'),
    icon: KeyRound,
    onPress: () => openDetail(addKeyHref({ then: 'chat' })),
  };
  return (
    <EmptyState
      icon={MessageCircle}
      title={t('empty.title')}
      hint={t(hasKey ? 'empty.ready' : 'empty.needsKey')}
      actions={[
        hasKey ? startChatAction : addKeyAction,
        { label: t('empty.import'), onPress: () => openDetail('/settings/data') },
      ]}
    />
  );
}

export function AllChatsArchived() {
  const { t } = useTranslation('chats');
  const openDetail = useOpenDetail();
  return (
    <EmptyState
      icon={Archive}
      title={t('archived.all')}
      hint={t('archived.allHint')}
      actions={[
        { label: t('empty.start'), onPress: () => openDetail('/chats/new') },
        { label: t('archived.open'), onPress: () => openDetail('/chats/archived') },
      ]}
    />
  );
}
