import type { Feature } from '@/services/lifecycle';

import { dependsOn } from './model/dependants';
import { chatTitle } from './model/title';
import { chats, fillPlaceholders, updateChatSummary } from './store';

export const chatsFeature: Feature = {
  records: [chats],
  afterLoad: fillPlaceholders,
  onMessageSaved: updateChatSummary,
  dependantsOf: (subject) =>
    chats
      .all()
      .filter((chat) => dependsOn(chat, subject))
      .map((chat) => ({ kind: 'chat', name: chatTitle(chat) })),
};
