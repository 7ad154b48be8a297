import type { Feature } from '@/services/lifecycle';
import { stopAllTurns, stopTurn } from '@/stores/active-turns';

import { trackAgentContexts } from './model/chat-replies';
import { deleteDraft, loadDrafts, saveDrafts, storedDrafts } from './model/draft-store';
import { recordAppStateChange } from './model/turn/suspension';

export const conversationFeature: Feature = {
  records: [storedDrafts],
  afterLoad: loadDrafts,
  afterRestore: loadDrafts,
  onForeground: recordAppStateChange,
  onBackground() {
    recordAppStateChange();
    saveDrafts();
  },
  onChatDeleted: deleteDraft,
  onMessageSaved: trackAgentContexts,
  async stopWork(ownerId) {
    await (ownerId ? stopTurn(ownerId) : stopAllTurns());
    saveDrafts();
  },
};
