import type { Attachment } from '@consort/engine/transcript';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { NoteChip } from '@/features/notes';
import { AttachmentPreview, NoteChip as NoteSnapshotChip } from '@/features/transcript';
import { Icon, makeStyles, radius, space, Tappable } from '@/ui';

import { useChatContext } from '../../hooks/use-chat-context';
import { updateDraftContent, useDraftItems } from '../../model/draft-store';

function DraftAttachment({
  attachment,
  onRemove,
}: {
  attachment: Attachment;
  onRemove: () => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.attachment}>
      <AttachmentPreview attachment={attachment} compact />
      <Tappable
        aria-label={t('removeNamed', { name: attachment.name })}
        onPress={onRemove}
        style={styles.removeTarget}
      >
        <View style={styles.removeBadge}>
          <Icon icon={X} size={12} tone="inverse" />
        </View>
      </Tappable>
    </View>
  );
}

const removeItem = <Item,>(items: Item[], item: Item) => items.filter((other) => other !== item);

/** The files and notes of the draft, in one row that scrolls sideways. */
export function DraftItems() {
  const styles = useStyles();
  const { chatId } = useChatContext();
  const { attachments, noteSnapshots, noteIds } = useDraftItems(chatId);
  if (attachments.length + noteSnapshots.length + noteIds.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.items}
    >
      {attachments.map((attachment, index) => (
        <DraftAttachment
          key={attachment.fileId ?? index}
          attachment={attachment}
          onRemove={() =>
            updateDraftContent(chatId, { attachments: removeItem(attachments, attachment) })
          }
        />
      ))}
      {noteSnapshots.map((note) => (
        <View key={note.id} style={styles.chip}>
          <NoteSnapshotChip
            note={note}
            onRemove={() =>
              updateDraftContent(chatId, { noteSnapshots: removeItem(noteSnapshots, note) })
            }
          />
        </View>
      ))}
      {noteIds.map((id) => (
        <View key={id} style={styles.chip}>
          <NoteChip
            id={id}
            onRemove={() => updateDraftContent(chatId, { noteIds: removeItem(noteIds, id) })}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const MAX_ITEM_WIDTH = 220;

const useStyles = makeStyles((colors) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  items: {
    alignItems: 'flex-end',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingTop: space.xs,
  },
  chip: { maxWidth: MAX_ITEM_WIDTH },
  // The padding keeps the badge inside its parent, outside which Android delivers no touches.
  attachment: { maxWidth: MAX_ITEM_WIDTH, paddingTop: space.sm, paddingRight: space.sm },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
  },
  removeBadge: {
    padding: space.xs,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.text,
  },
}));
