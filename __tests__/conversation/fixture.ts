import { onTestFinished, vi } from 'vitest';

import { chatsFeature, createChat } from '@/features/chats';
import { conversationFeature } from '@/features/conversation';
import { updateDraftContent } from '@/features/conversation/model/draft-store';
import { setParticipantEnabled } from '@/features/conversation/model/participant-selection';
import { sendDraft } from '@/features/conversation/model/send-draft';
import { foldersFeature } from '@/features/folders';
import { notesFeature } from '@/features/notes';
import { providersFeature } from '@/features/providers';
import { saveKey } from '@/features/providers/model/key-changes';
import { participants, serversFeature } from '@/features/servers';
import { saveServer } from '@/features/servers/model/server-changes';
import { stopWork } from '@/services/lifecycle';
import { readMessages } from '@/services/storage';

import { standInFetch } from '../../dev/stand-in-fetch';
import { startCompanionStandIn, type CompanionStandIn } from '../../dev/stand-ins/companion';
import { startProviderStandIn, TEST_MODELS, type ProviderId } from '../../dev/stand-ins/provider';
import { TEST_KEY } from '../../dev/test-logins';
import { startApp } from '../support/app';

const FEATURES = [
  providersFeature,
  serversFeature,
  foldersFeature,
  notesFeature,
  chatsFeature,
  conversationFeature,
];

export const waitUntil = <Result>(getResult: () => Result | Promise<Result>) =>
  vi.waitUntil(getResult, { timeout: 30_000, interval: 5 });

/** Starts an in-memory phone that has a key for `providerId` and one empty chat. */
export async function createChatFixture(providerId: ProviderId = 'anthropic') {
  const provider = await startProviderStandIn();
  const phone = await startApp(FEATURES, { fetch: standInFetch(provider.url) });
  onTestFinished(async () => {
    await stopWork();
    await provider.close();
  });
  await saveKey({ id: providerId, label: providerId, baseUrl: null }, TEST_KEY);
  const chatId = createChat({
    model: { provider: providerId, modelId: TEST_MODELS[providerId] },
  }).id;

  return {
    phone,
    provider,
    chatId,

    /** Resolves when the reply has ended. */
    sendText: (text: string) => {
      updateDraftContent(chatId, { text });
      return sendDraft(chatId, vi.fn());
    },

    readLastMessage: async () => (await readMessages(chatId)).at(-1)!,

    /** Adds a server, and enables all of its agents and tools in the chat. */
    connectServer: async (configure?: (companion: CompanionStandIn) => unknown) => {
      const companion = await startCompanionStandIn();
      onTestFinished(() => companion.close());
      configure?.(companion);
      await saveServer({ id: 'home', name: 'Home', baseUrl: companion.url }, companion.token);
      for (const participant of participants()) setParticipantEnabled(chatId, participant, true);
      return companion;
    },

    /** Relaunches on `records`, by default what is stored now, as if the process had been killed. */
    crashApp: async (records = new Map(phone.records)) => {
      await stopWork();
      await phone.restart();
      phone.records = records;
      await phone.restart();
    },
  };
}
