import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/ui';

import { useChatContext } from '../../hooks/use-chat-context';
import { useChatModel } from '../../hooks/use-chat-model';
import { useDraftError } from '../../hooks/use-draft-error';
import { isContentEmpty } from '../../model/draft';
import { useDraft } from '../../model/draft-store';
import { stopTurn, useIsTurnActive } from '../../model/turn/active-turns';

export function SendButton() {
  const { t } = useTranslation('conversation');
  const { chatId, send } = useChatContext();
  const { hasKey } = useChatModel(chatId);
  const isTurnActive = useIsTurnActive(chatId);
  const isEmpty = useDraft(chatId, ({ content }) => isContentEmpty(content));
  const draftError = useDraftError(chatId);
  if (isTurnActive) {
    return (
      <IconButton
        primary
        icon={Square}
        label={t('composer.stop')}
        onPress={() => stopTurn(chatId)}
      />
    );
  }
  return (
    <IconButton
      primary
      icon={ArrowUp}
      label={t('composer.send')}
      disabled={isEmpty || !hasKey || !!draftError}
      onPress={send}
    />
  );
}
