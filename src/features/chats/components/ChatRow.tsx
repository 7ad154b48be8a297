import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash-2';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useOpenDetail } from '@/hooks/use-panes';
import { Icon, IconButton, makeStyles, Row, showMenu, space, Text } from '@/ui';

import { chatMenuItems, deleteChat } from '../actions';
import type { Chat } from '../model/chat';
import { chatTitle } from '../model/title';
import { ChatMetadata } from './ChatMetadata';

/** Releasing a row after dragging it this many points deletes the chat. */
const SWIPE_THRESHOLD = 96;

interface Props {
  chat: Chat;
  today: number;
  /** True if the chat is open in a tablet's detail pane. */
  isSelected: boolean;
}

export const ChatRow = memo(function ChatRow({ chat, today, isSelected }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openDetail = useOpenDetail();
  // With a mouse or trackpad, the end of a drag also fires a press.
  const isSwiping = useRef(false);
  const title = chatTitle(chat);

  const handleDelete = () => void deleteChat(chat.id);

  function handlePress() {
    if (!isSwiping.current) openDetail(`/chats/${chat.id}`);
  }

  function openMenu() {
    if (isSwiping.current) return;
    const deleteItem = { label: t('delete'), icon: Trash, danger: true, onPress: handleDelete };
    showMenu({ title, items: [...chatMenuItems(chat), deleteItem] });
  }

  return (
    <Swipeable
      rightThreshold={SWIPE_THRESHOLD}
      overshootRight={false}
      childrenContainerStyle={styles.foreground}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableOpen={handleDelete}
      renderRightActions={() => (
        <View aria-hidden style={styles.deleteAction}>
          <Icon icon={Trash} tone="danger" />
          <Text variant="label" tone="danger" strong>
            {t('delete')}
          </Text>
        </View>
      )}
    >
      <Row
        title={title}
        detail={chat.snippet}
        lines={1}
        highlighted={isSelected}
        onPress={handlePress}
        onLongPress={openMenu}
        accessibilityActions={[{ name: 'delete', label: t('delete') }]}
        onAccessibilityAction={handleDelete}
        actions={
          <IconButton
            icon={Ellipsis}
            size={18}
            tone="subtle"
            label={t('moreFor', { name: title })}
            onPress={openMenu}
          />
        }
      >
        <ChatMetadata chat={chat} today={today} />
      </Row>
    </Swipeable>
  );
});

const useStyles = makeStyles((colors) => ({
  foreground: { backgroundColor: colors.card },
  deleteAction: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: colors.dangerTint,
  },
}));
