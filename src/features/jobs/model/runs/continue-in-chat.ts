import type { Message } from '@consort/engine/transcript';

import { copyMessageInto, putChatWithHistory, type Chat } from '@/features/chats';
import { providersWithKeys } from '@/features/providers';
import { participants } from '@/features/servers';
import { newId } from '@/services/ids';
import { lineOf, readMessages } from '@/services/storage';
import { getPreferences } from '@/stores/preferences';

import { findStepTarget, listStepTargets } from '../step-targets';
import type { Run } from './run';

/** Encrypted reasoning that was made on the server's key may be refused on the phone's. */
const omitProviderState = (message: Message): Message => ({
  ...message,
  rounds: message.rounds.map(({ state, ...round }) => round),
});

/** Creates a chat that holds a copy of the run's transcript, with the run's tools and agents on. */
export async function createChatFromRun({ id: runId, serverId, snapshot }: Run): Promise<Chat> {
  const chatId = newId();
  const messages = (await readMessages(runId)).map((message) =>
    copyMessageInto(chatId, serverId ? omitProviderState(message) : message),
  );
  const targets = listStepTargets(participants());
  const usedParticipants = new Set(
    snapshot.steps.flatMap((step) => findStepTarget(step, targets)?.participant ?? []),
  );
  const { provider, modelId } = snapshot;
  return putChatWithHistory(
    {
      id: chatId,
      title: snapshot.name,
      model: providersWithKeys().includes(provider)
        ? { provider, modelId }
        : getPreferences().defaultModel,
      participants: [...usedParticipants].map(({ kind, serverId, id }) => ({ kind, serverId, id })),
    },
    lineOf(messages),
  );
}
