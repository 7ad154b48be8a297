import type { Feature } from '@/services/lifecycle';

import { dependsOn } from './model/dependants';
import { recoverUnreadableChats } from './model/recovery';
import { chatTitle } from './model/title';
import { chats, updateChatSummary } from './store';

export const chatsFeature: Feature = {
  records: [chats],
  afterLoad: recoverUnreadableChats,
  onMessageSaved: updateChatSummary,
  dependantsOf: (subject) =>
    chats
      .all()
      .filter((chat) => dependsOn(chat, subject))
      .map((chat) => ({ kind: 'chat', name: chatTitle(chat) })),
};
