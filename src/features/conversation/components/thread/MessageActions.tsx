import { answerOf, type Message } from '@consort/engine/transcript';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GitFork from 'lucide-react-native/icons/git-fork';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import Quote from 'lucide-react-native/icons/quote';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { forkChat, getChat } from '@/features/chats';
import { saveAsNote } from '@/features/notes';
import { IconButton, showMenu, type MenuItem } from '@/ui';

import { useChatContext } from '../../hooks/use-chat-context';
import { useCanRedo, useThreadContext } from '../../hooks/use-thread-context';
import { regenerateReply } from '../../model/chat-replies';
import { startEdit, updateDraftContent } from '../../model/draft-store';
import { splitParagraphs } from '../../model/paragraphs';
import { QuotePicker } from './QuotePicker';
import { VersionPager } from './VersionPager';

const ACTION_STYLE = { size: 16, tone: 'subtle' } as const;

function RequestActions({ message }: { message: Message }) {
  const { t } = useTranslation('conversation');
  const { isIdle, hasKey } = useThreadContext();
  const { inputRef } = useChatContext();
  function handleEdit() {
    startEdit(message);
    inputRef.current?.focus();
  }
  return (
    <IconButton
      {...ACTION_STYLE}
      icon={Pencil}
      label={t('message.edit')}
      disabled={!isIdle || !hasKey}
      onPress={handleEdit}
    />
  );
}

function ReplyActions({ message }: { message: Message }) {
  const { t } = useTranslation('conversation');
  const canRedo = useCanRedo(message.id);
  const { chatId, openSheet } = useChatContext();
  const [isQuotePickerOpen, setQuotePickerOpen] = useState(false);
  const text = answerOf(message) || message.content;
  const setQuote = (quote: string) => updateDraftContent(chatId, { quote });

  function handleQuote() {
    if (splitParagraphs(text).length > 1) setQuotePickerOpen(true);
    else setQuote(text.trim());
  }

  async function handleFork() {
    const fork = await forkChat(chatId, message.id);
    router.navigate(`/chats/${fork.id}`);
  }

  function openMenu() {
    const items: MenuItem[] = [
      {
        label: t('message.quote'),
        icon: Quote,
        disabled: !text,
        onPress: handleQuote,
      },
      {
        label: t('message.saveAsNote'),
        icon: NotebookPen,
        disabled: !text,
        onPress: () => saveAsNote({ title: getChat(chatId)?.title ?? '', body: text }),
      },
      {
        label: t('message.fork'),
        detail: t('message.forkHint'),
        icon: GitFork,
        onPress: handleFork,
      },
    ];
    if (canRedo) {
      items.push({
        label: t('message.regenerateWith'),
        icon: RefreshCw,
        onPress: () => openSheet('regenerationModel'),
      });
    }
    showMenu({ title: t('message.menuTitle'), items });
  }

  return (
    <>
      {canRedo && (
        <IconButton
          {...ACTION_STYLE}
          icon={RefreshCw}
          label={t('message.regenerate')}
          onPress={() => regenerateReply(message)}
        />
      )}
      <IconButton {...ACTION_STYLE} icon={Ellipsis} label={t('message.more')} onPress={openMenu} />
      <QuotePicker
        open={isQuotePickerOpen}
        onClose={() => setQuotePickerOpen(false)}
        text={text}
        onChoose={setQuote}
      />
    </>
  );
}

export function MessageActions({ message }: { message: Message }) {
  return (
    <>
      {message.role === 'user' ? (
        <RequestActions message={message} />
      ) : (
        <ReplyActions message={message} />
      )}
      <VersionPager message={message} />
    </>
  );
}
