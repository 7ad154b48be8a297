import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { ThreadList, type ThreadHandle, type TranscriptHost } from '@/features/transcript';
import { loadOlderMessages, type TranscriptView } from '@/services/storage';
import { useIsTurnActive } from '@/stores/active-turns';
import { showToast } from '@/ui';

import { useChatContext } from '../../hooks/use-chat-context';
import { useChatModel } from '../../hooks/use-chat-model';
import { ThreadContext } from '../../hooks/use-thread-context';
import { useTranscriptHost } from '../../hooks/use-transcript-host';
import { useDraft } from '../../model/draft-store';
import { MessageActions } from './MessageActions';
import { ForkDivider, ImportDivider } from './OriginDividers';
import { ReplyRemedy } from './ReplyRemedy';

const SLOTS: TranscriptHost = {
  Actions: MessageActions,
  Remedy: ReplyRemedy,
  After: ForkDivider,
};

const HEADER = <ImportDivider />;

interface Props {
  transcript: TranscriptView;
  initialMessageId?: string;
}

export function MessageList({ transcript, initialMessageId }: Props) {
  const { status, messages, versions, hasOlder } = transcript;
  const { t } = useTranslation('conversation');
  const { chatId } = useChatContext();
  const { hasKey } = useChatModel(chatId);
  const isTurnActive = useIsTurnActive(chatId);
  const isEditing = useDraft(chatId, ({ edit }) => !!edit);
  const sharedHost = useTranscriptHost();
  const host = useMemo(() => ({ ...sharedHost, ...SLOTS }), [sharedHost]);
  const loadOlder = useCallback(() => loadOlderMessages(chatId), [chatId]);

  const lastMessage = messages.at(-1);
  const lastMessageId = lastMessage?.id;
  const isIdle = !isTurnActive && !isEditing;
  const context = useMemo(
    () => ({ lastMessageId, versions, isIdle, hasKey }),
    [lastMessageId, versions, isIdle, hasKey],
  );

  // Scrolls to a reply that the user has just requested, from wherever they were reading.
  const listRef = useRef<ThreadHandle>(null);
  const previousLastMessageId = useRef(lastMessageId);
  useEffect(() => {
    if (isTurnActive && lastMessageId !== previousLastMessageId.current)
      listRef.current?.showLatest();
    previousLastMessageId.current = lastMessageId;
  }, [isTurnActive, lastMessageId]);

  useEffect(() => {
    if (status === 'failed') showToast({ message: t('loadFailed.older') });
  }, [status, t]);

  return (
    <ThreadContext value={context}>
      <ThreadList
        ref={listRef}
        messages={messages}
        host={host}
        header={HEADER}
        initialMessageId={initialMessageId}
        onLoadOlder={hasOlder ? loadOlder : undefined}
      />
    </ThreadContext>
  );
}
