import Bot from 'lucide-react-native/icons/bot';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useParticipants } from '@/features/servers';
import { Chip, Cluster, column, space, Text } from '@/ui';

import { useChatContext } from '../../hooks/use-chat-context';
import { useChatSettings } from '../../model/chat-settings';
import { findSelection, setParticipantEnabled } from '../../model/participant-selection';

const MAX_CHIP_COUNT = 5;

export function EmptyChat() {
  const { t } = useTranslation('conversation');
  const { chatId, openSheet } = useChatContext();
  const participants = useParticipants();
  const selections = useChatSettings(chatId).participants;
  const overflowCount = participants.length - MAX_CHIP_COUNT;
  return (
    <ScrollView
      tabIndex={0}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <Text role="heading" aria-level={1} variant="hero" centered maxFontSizeMultiplier={1.4}>
        {t('empty.title')}
      </Text>
      <Text tone="muted" centered style={styles.hint}>
        {t(participants.length > 0 ? 'empty.participantsHint' : 'empty.hint')}
      </Text>
      <Cluster style={styles.chips}>
        {participants.slice(0, MAX_CHIP_COUNT).map((participant) => {
          const isEnabled = !!findSelection(selections, participant);
          return (
            <Chip
              key={participant.key}
              icon={participant.kind === 'agent' ? Bot : Wrench}
              label={participant.name}
              checked={isEnabled}
              onPress={() => setParticipantEnabled(chatId, participant, !isEnabled)}
            />
          );
        })}
        {overflowCount > 0 && (
          <Chip
            label={t('empty.more', { total: overflowCount })}
            onPress={() => openSheet('participants')}
          />
        )}
      </Cluster>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...column, flexGrow: 1, justifyContent: 'center', gap: space.md, padding: space.xl },
  hint: { maxWidth: 280, alignSelf: 'center' },
  chips: { justifyContent: 'center' },
});
