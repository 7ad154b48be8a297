import { NotePicker } from '@/features/notes';
import { ModelPicker } from '@/features/providers';

import { useChangeModel } from '../hooks/use-change-model';
import { useChatContext, type SheetName } from '../hooks/use-chat-context';
import { useChatSettings } from '../model/chat-settings';
import { updateDraftContent, useDraft } from '../model/draft-store';
import { ParticipantsSheet } from './participants/ParticipantsSheet';

interface Props {
  openName: SheetName | undefined;
  onClose: () => void;
}

export function ChatSheets({ openName, onClose }: Props) {
  const { chatId } = useChatContext();
  const { model } = useChatSettings(chatId);
  const noteIds = useDraft(chatId, ({ content }) => content.noteIds);
  const changeModel = useChangeModel(chatId);
  return (
    <>
      <ModelPicker
        open={openName === 'model'}
        onClose={onClose}
        value={model}
        onChoose={changeModel}
      />
      <ParticipantsSheet open={openName === 'participants'} onClose={onClose} chatId={chatId} />
      <NotePicker
        open={openName === 'notes'}
        onClose={onClose}
        noteIds={noteIds}
        onChange={(nextNoteIds) => updateDraftContent(chatId, { noteIds: nextNoteIds })}
      />
    </>
  );
}
