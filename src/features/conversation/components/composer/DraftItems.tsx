import { ScrollView, StyleSheet } from 'react-native';

import { NoteChip } from '@/features/notes';
import { space } from '@/ui';

import { useChatContext } from '../../hooks/use-chat-context';
import { updateDraftContent, useDraft } from '../../model/draft-store';

export function DraftItems() {
  const { chatId } = useChatContext();
  const noteIds = useDraft(chatId, ({ content }) => content.noteIds);
  if (noteIds.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.items}
    >
      {noteIds.map((id) => (
        <NoteChip
          key={id}
          id={id}
          onRemove={() =>
            updateDraftContent(chatId, { noteIds: noteIds.filter((other) => other !== id) })
          }
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  items: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.md, paddingTop: space.xs },
});
