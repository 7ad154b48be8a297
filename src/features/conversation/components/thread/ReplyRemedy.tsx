import type { Message } from '@consort/engine/transcript';
import { useTranslation } from 'react-i18next';

import { Button, type Action } from '@/ui';

import { useChatContext } from '../../hooks/use-chat-context';
import { useFaultActions } from '../../hooks/use-fault-actions';
import { useCanRedo } from '../../hooks/use-thread-context';
import { resumeReply } from '../../model/chat-replies';

/** The buttons in the notice of a reply that did not end in an answer. */
export function ReplyRemedy({ message }: { message: Message }) {
  const { t } = useTranslation('conversation');
  const { openSheet } = useChatContext();
  const canRedo = useCanRedo(message.id);
  const handleResume = () => resumeReply(message);
  const faultActions = useFaultActions(message.fault?.code, handleResume);

  function getActions(): Action[] {
    switch (message.endReason) {
      case 'error':
        return faultActions;
      case 'stopped':
      case 'interrupted':
        return [{ label: t('remedy.resume'), onPress: handleResume }];
      case 'output_limit':
      case 'round_limit':
        return [{ label: t('remedy.continue'), onPress: handleResume }];
      default:
        return [
          { label: t('remedy.tryAnotherModel'), onPress: () => openSheet('regenerationModel') },
        ];
    }
  }

  return canRedo && getActions().map((action) => <Button key={action.label} compact {...action} />);
}
