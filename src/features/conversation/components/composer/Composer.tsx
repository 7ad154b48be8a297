import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hairline, IconButton, makeStyles, radius, space } from '@/ui';

import { useChatContext } from '../../hooks/use-chat-context';
import { useChatModel } from '../../hooks/use-chat-model';
import { NEW_CHAT_ID } from '../../model/draft';
import { ContextMeter } from '../usage/ContextMeter';
import { AttachButton } from './AttachButton';
import { DraftItems } from './DraftItems';
import { DraftStrips } from './DraftStrips';
import { MessageInput } from './MessageInput';
import { SendButton } from './SendButton';

/** Each child subscribes to its own slice of the draft, so a key press renders only the input. */
export function Composer() {
  const { t } = useTranslation('conversation');
  const styles = useStyles();
  const { chatId, openSheet } = useChatContext();
  const { hasKey } = useChatModel(chatId);
  return (
    <View role="group" aria-label={t('composer.label')} style={styles.card}>
      <DraftStrips />
      <DraftItems />
      <MessageInput readOnly={!hasKey} />
      <View style={styles.toolbar}>
        <AttachButton disabled={!hasKey} />
        <IconButton
          icon={NotebookText}
          label={t('composer.attachNote')}
          disabled={!hasKey}
          onPress={() => openSheet('notes')}
        />
        <View style={styles.spacer} />
        {chatId !== NEW_CHAT_ID && <ContextMeter />}
        <SendButton />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    flexShrink: 1,
    marginTop: space.xs,
    borderRadius: radius.xl,
    borderWidth: hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 3px 12px ${colors.shadow}`,
  },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingBottom: space.xs,
  },
  spacer: { flex: 1 },
}));
