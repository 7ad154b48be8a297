import KeyRound from 'lucide-react-native/icons/key-round';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import { addKeyHref, useProviderKeys } from '@/features/providers';
import { useOpenDetail } from '@/hooks/use-panes';
import { EmptyState } from '@/ui';

export function NoChats() {
  const { t } = useTranslation('chats');
  const open = useOpenDetail();
  const hasKey = useProviderKeys().length > 0;
  return (
    <EmptyState
      icon={MessageCircle}
      title={t('empty.title')}
      hint={t(hasKey ? 'empty.ready' : 'empty.needsKey')}
      actions={[
        hasKey
          ? { label: t('empty.start'), onPress: () => open('/chats/new') }
          : {
              label: t('empty.addKey'),
              icon: KeyRound,
              onPress: () => open(addKeyHref({ then: 'chat' })),
            },
        { label: t('empty.import'), onPress: () => open('/settings/data') },
      ]}
    />
  );
}
