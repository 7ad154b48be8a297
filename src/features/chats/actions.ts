import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Share from 'lucide-react-native/icons/share';

import { i18n } from '@/i18n';
import { shareFile } from '@/services/files';
import { announceChatDeleted, stopWork } from '@/services/lifecycle';
import { readMessages } from '@/services/storage';
import { askForText, showToast, type MenuItem } from '@/ui';

import { MAX_TITLE_LENGTH, type Chat } from './model/chat';
import { chatTitle } from './model/title';
import { transcriptMarkdown } from './model/transcript-markdown';
import { chats, updateChat } from './store';

const t = i18n.getFixedT(null, ['chats', 'common']);

/** Stops a chat's reply and deletes it, with a moment to undo. */
export async function deleteChat(id: string): Promise<void> {
  await stopWork(id);
  const { undo, finish } = chats.takeOut(id);
  showToast({
    message: t('deleted'),
    action: { label: t('common:undo'), onPress: undo },
    onLapse() {
      finish();
      announceChatDeleted(id);
    },
  });
}

/** Shares a chat or a run as a markdown file. */
export async function shareTranscript(ownerId: string, title: string): Promise<void> {
  const content = transcriptMarkdown(title, await readMessages(ownerId));
  await shareFile({ name: `${title}.md`, mediaType: 'text/markdown', content });
}

function validateTitle(input: string): string | undefined {
  if (!input.trim()) return t('rename.empty');
  return input.trim().length > MAX_TITLE_LENGTH
    ? t('rename.tooLong', { limit: MAX_TITLE_LENGTH })
    : undefined;
}

async function promptForTitle({ id, title }: Chat): Promise<void> {
  const input = await askForText({
    title: t('rename.title'),
    field: { label: t('rename.label'), defaultValue: title },
    confirmLabel: t('common:save'),
    check: validateTitle,
  });
  if (input !== null) updateChat(id, { title: input.trim() });
}

function toggleArchived({ id, pinned, archived }: Chat): void {
  updateChat(id, { archived: !archived, pinned: false });
  showToast({
    message: t(archived ? 'archived.removed' : 'archived.added'),
    action: { label: t('common:undo'), onPress: () => updateChat(id, { archived, pinned }) },
  });
}

/** What every menu of a chat offers before Delete. */
export function chatMenuItems(chat: Chat): MenuItem[] {
  const { id, pinned, archived } = chat;
  return [
    { label: t('common:rename'), icon: Pencil, onPress: () => promptForTitle(chat) },
    {
      label: t(pinned ? 'unpin' : 'pin'),
      icon: pinned ? PinOff : Pin,
      onPress: () => updateChat(id, { pinned: !pinned, archived: false }),
    },
    {
      label: t(archived ? 'unarchive' : 'archive'),
      icon: archived ? ArchiveRestore : Archive,
      onPress: () => toggleArchived(chat),
    },
    { label: t('export'), icon: Share, onPress: () => shareTranscript(id, chatTitle(chat)) },
  ];
}
