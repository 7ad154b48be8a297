import { i18n } from '@/i18n';
import { isUnreadable } from '@/services/storage';

import type { Chat } from './chat';

export function chatTitle(chat: Chat): string {
  return chat.title || i18n.t(isUnreadable(chat) ? 'unreadable' : 'untitled', { ns: 'chats' });
}
