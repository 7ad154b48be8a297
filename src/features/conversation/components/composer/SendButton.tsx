import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { stopTurn, useIsTurnActive } from '@/stores/active-turns';
import { IconButton, makeStyles, radius, space, Tappable } from '@/ui';

import { useChatContext } from '../../hooks/use-chat-context';
import { useChatModel } from '../../hooks/use-chat-model';
import { useDraftError } from '../../hooks/use-draft-error';
import { useIsAttaching } from '../../model/attachments/attach-files';
import { useDraft } from '../../model/draft-store';
import { hasSendableContent } from '../../model/draft-validation';

export function SendButton() {
  const { t } = useTranslation('conversation');
  const styles = useStyles();
  const { chatId, send } = useChatContext();
  const { hasKey } = useChatModel(chatId);
  const isTurnActive = useIsTurnActive(chatId);
  const hasContent = useDraft(chatId, ({ content }) => hasSendableContent(content));
  const isAttaching = useIsAttaching(chatId);
  const draftError = useDraftError(chatId);
  if (isTurnActive) {
    return (
      <Tappable
        aria-label={t('composer.stop')}
        onPress={() => stopTurn(chatId)}
        style={styles.target}
      >
        <View style={styles.disc}>
          <View style={styles.square} />
        </View>
      </Tappable>
    );
  }
  return (
    <IconButton
      primary
      icon={ArrowUp}
      label={t('composer.send')}
      disabled={!hasContent || !hasKey || isAttaching || !!draftError}
      onPress={send}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  target: { alignItems: 'center' },
  disc: { padding: space.md, borderRadius: radius.full, backgroundColor: colors.text },
  square: { width: 12, height: 12, borderRadius: 2, backgroundColor: colors.inverse },
}));
