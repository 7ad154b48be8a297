import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import Workflow from 'lucide-react-native/icons/workflow';
import { useTranslation } from 'react-i18next';

import { chatMenuItems, chatTitle, deleteChat, getChat } from '@/features/chats';
import { useGoBack } from '@/hooks/use-go-back';
import { IconButton, showMenu } from '@/ui';

import { useChatContext } from '../../hooks/use-chat-context';

export function ChatMenuButton() {
  const { t } = useTranslation(['conversation', 'common']);
  const { chatId } = useChatContext();
  const goBack = useGoBack();

  function handleDelete() {
    goBack();
    return deleteChat(chatId);
  }

  function openMenu() {
    const chat = getChat(chatId);
    const instructionsItem = {
      label: t('instructions.title'),
      icon: SlidersHorizontal,
      onPress: () => router.navigate(`/chats/${chatId}/instructions`),
    };
    if (!chat) return showMenu({ title: t('newChat'), items: [instructionsItem] });
    showMenu({
      title: chatTitle(chat),
      items: [
        {
          label: t('menu.saveAsJob'),
          icon: Workflow,
          onPress: () => router.navigate({ pathname: '/jobs/new', params: { chatId } }),
        },
        instructionsItem,
        ...chatMenuItems(chat),
        { label: t('common:delete'), icon: Trash, danger: true, onPress: handleDelete },
      ],
    });
  }

  return <IconButton icon={Ellipsis} label={t('menu.label')} onPress={openMenu} />;
}
