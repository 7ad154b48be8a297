import { ScrollView, StyleSheet } from 'react-native';

import { space } from '@/ui';

import { useChatContext } from '../../hooks/use-chat-context';
import { useChatModel } from '../../hooks/use-chat-model';
import { useDraftError } from '../../hooks/use-draft-error';
import { useRejections } from '../../model/attachments/attach-files';
import { useSendFault } from '../../model/send-draft';
import { DraftErrorBanner } from './DraftErrorBanner';
import { MissingKeyBanner } from './MissingKeyBanner';
import { ParticipantsBanner } from './ParticipantsBanner';
import { RejectionsBanner } from './RejectionsBanner';
import { SendFaultBanner } from './SendFaultBanner';

/** Only one banner shows at a time, so that the transcript keeps its room above the keyboard. */
function HighestPriorityBanner() {
  const { chatId } = useChatContext();
  const { model, hasKey } = useChatModel(chatId);
  const rejections = useRejections(chatId);
  const draftError = useDraftError(chatId);
  const sendFault = useSendFault(chatId);
  if (!model || !hasKey) return <MissingKeyBanner provider={model?.provider} />;
  if (rejections) return <RejectionsBanner rejections={rejections} />;
  if (draftError) return <DraftErrorBanner error={draftError} modelName={model.displayName} />;
  if (sendFault) return <SendFaultBanner fault={sendFault} provider={model.provider} />;
  return <ParticipantsBanner model={model} />;
}

export function ChatBanner() {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <HighestPriorityBanner />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 2, marginBottom: space.xs },
});
