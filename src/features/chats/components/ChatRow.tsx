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
import { ChatFacts } from './ChatFacts';

/** How far a row must be dragged for letting go to delete it. */
const SWIPE_TO_DELETE = 96;

interface Props {
  chat: Chat;
  today: number;
  /** It shows beside the list, on a tablet. */
  isOpen?: boolean;
}

export const ChatRow = memo(function ChatRow({ chat, today, isOpen }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const open = useOpenDetail();
  // With a mouse, the end of a drag is also a click.
  const swiping = useRef(false);
  const title = chatTitle(chat);
  const remove = () => void deleteChat(chat.id);
  const openMenu = () =>
    showMenu({
      title,
      items: [
        ...chatMenuItems(chat),
        { label: t('delete'), icon: Trash, danger: true, onPress: remove },
      ],
    });

  return (
    <Swipeable
      rightThreshold={SWIPE_TO_DELETE}
      overshootRight={false}
      childrenContainerStyle={styles.front}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableClose={() => (swiping.current = false)}
      onSwipeableOpen={remove}
      renderRightActions={() => (
        <View aria-hidden style={styles.behind}>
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
        highlighted={isOpen}
        onPress={() => swiping.current || open(`/chats/${chat.id}`)}
        onLongPress={() => swiping.current || openMenu()}
        accessibilityActions={[{ name: 'delete', label: t('delete') }]}
        onAccessibilityAction={remove}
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
        <ChatFacts chat={chat} today={today} />
      </Row>
    </Swipeable>
  );
});

const useStyles = makeStyles((colors) => ({
  front: { backgroundColor: colors.card },
  behind: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: colors.dangerTint,
  },
}));
