import type { Feature } from '@/services/lifecycle';

import { dependsOn } from './model/dependants';
import { chatTitle } from './model/title';
import { chats, followMessage } from './store';

export const chatsFeature: Feature = {
  records: [chats],
  onMessageSaved: followMessage,
  dependantsOf: (subject) =>
    chats
      .all()
      .filter((chat) => dependsOn(chat, subject))
      .map((chat) => ({ kind: 'chat', name: chatTitle(chat) })),
};
