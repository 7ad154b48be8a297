import Pencil from 'lucide-react-native/icons/pencil';
import Quote from 'lucide-react-native/icons/quote';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, IconButton, makeStyles, radius, space, Text, type Action, type Glyph } from '@/ui';

import { useChatContext } from '../../hooks/use-chat-context';
import { cancelEdit, updateDraftContent, useDraft } from '../../model/draft-store';

function Strip({ icon, text, closeAction }: { icon: Glyph; text: string; closeAction: Action }) {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <Icon icon={icon} size={14} />
      <Text variant="detail" tone="muted" numberOfLines={2} style={styles.text}>
        {text}
      </Text>
      <IconButton {...closeAction} icon={X} size={16} />
    </View>
  );
}

/** Shows that the draft is an edit of a sent message, and what it quotes. */
export function DraftStrips() {
  const { t } = useTranslation('conversation');
  const { chatId } = useChatContext();
  const isEditing = useDraft(chatId, ({ edit }) => !!edit);
  const quote = useDraft(chatId, ({ content }) => content.quote);
  return (
    <>
      {isEditing && (
        <Strip
          icon={Pencil}
          text={t('composer.editing')}
          closeAction={{ label: t('composer.cancelEdit'), onPress: () => cancelEdit(chatId) }}
        />
      )}
      {!!quote && (
        <Strip
          icon={Quote}
          text={quote}
          closeAction={{
            label: t('composer.removeQuote'),
            onPress: () => updateDraftContent(chatId, { quote: '' }),
          }}
        />
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.sm,
    marginTop: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  text: { flex: 1, marginLeft: space.sm, marginVertical: space.sm },
}));
