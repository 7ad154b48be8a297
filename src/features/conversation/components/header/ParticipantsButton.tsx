import Blocks from 'lucide-react-native/icons/blocks';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, makeStyles, radius, space, Tappable, Text } from '@/ui';

import { useChatContext } from '../../hooks/use-chat-context';
import { useEnabledParticipants } from '../../hooks/use-enabled-participants';

export function ParticipantsButton() {
  const { t } = useTranslation('conversation');
  const styles = useStyles();
  const { chatId, openSheet } = useChatContext();
  const count = useEnabledParticipants(chatId).length;
  return (
    <Tappable
      aria-label={t('participants.button', { total: count })}
      onPress={() => openSheet('participants')}
    >
      <View style={[styles.pill, count > 0 && styles.filled]}>
        <Icon icon={Blocks} size={20} tone={count > 0 ? 'text' : 'muted'} />
        {count > 0 && (
          <Text variant="detail" strong>
            {count}
          </Text>
        )}
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.full,
  },
  filled: { backgroundColor: colors.fill },
}));
