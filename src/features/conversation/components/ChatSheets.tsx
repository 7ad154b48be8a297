import type { ModelRef } from '@consort/engine/transcript';
import { useTranslation } from 'react-i18next';

import { NotePicker } from '@/features/notes';
import { ModelPicker } from '@/features/providers';
import { readMessages } from '@/services/storage';

import { useChangeModel } from '../hooks/use-change-model';
import { useChatContext, type SheetName } from '../hooks/use-chat-context';
import { regenerateReply } from '../model/chat-replies';
import { useChatSettings } from '../model/chat-settings';
import { updateDraftContent, useDraft } from '../model/draft-store';
import { ParticipantsSheet } from './participants/ParticipantsSheet';

interface Props {
  openName: SheetName | undefined;
  onClose: () => void;
}

export function ChatSheets({ openName, onClose }: Props) {
  const { t } = useTranslation('conversation');
  const { chatId } = useChatContext();
  const { model } = useChatSettings(chatId);
  const noteIds = useDraft(chatId, ({ content }) => content.noteIds);
  const changeModel = useChangeModel(chatId);

  async function regenerateWithModel(nextModel: ModelRef) {
    if (!(await changeModel(nextModel))) return;
    const lastReply = (await readMessages(chatId)).at(-1);
    if (lastReply) await regenerateReply(lastReply);
  }

  return (
    <>
      <ModelPicker
        open={openName === 'model'}
        onClose={onClose}
        value={model}
        onChoose={changeModel}
      />
      <ModelPicker
        title={t('message.regenerateWith')}
        open={openName === 'regenerationModel'}
        onClose={onClose}
        value={model}
        onChoose={regenerateWithModel}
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
