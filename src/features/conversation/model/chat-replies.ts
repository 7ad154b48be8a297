import { agentContextsAfter } from '@consort/engine/conductor';
import { Fault } from '@consort/engine/core';
import { createMessage, type Message } from '@consort/engine/transcript';

import { getChat, updateChat } from '@/features/chats';
import { targetsFor } from '@/features/servers';
import { newId } from '@/services/ids';
import { isOnline } from '@/services/network';
import { addVersion, readMessages, saveMessage } from '@/services/storage';
import { runTurn } from '@/stores/active-turns';

import { failReply, generateReply, ignoreWriteFailure } from './turn/generate-reply';

export function createReply(chatId: string): Message {
  return createMessage({ id: newId(), ownerId: chatId, role: 'assistant', createdAt: Date.now() });
}

/**
 * Generates `reply` with its chat's current settings, once `storing` has put it in the transcript.
 * It never throws, and never leaves `reply` streaming.
 */
export async function generateChatReply(
  reply: Message,
  signal: AbortSignal,
  storing?: Promise<void>,
): Promise<Message> {
  try {
    await storing;
    const messages = await readMessages(reply.ownerId);
    const chat = getChat(reply.ownerId);
    if (!chat?.model || messages.at(-1)?.id !== reply.id) throw new Fault('not_found');
    return await generateReply({
      model: chat.model,
      effort: chat.effort ?? undefined,
      instructions: chat.instructions,
      agentContexts: chat.agentContexts,
      targets: targetsFor(chat.participants),
      history: messages.slice(0, -1),
      reply,
      signal,
    });
  } catch (error) {
    const failedReply = failReply(reply, error, signal);
    await saveMessage(failedReply).catch(ignoreWriteFailure);
    return failedReply;
  }
}

/** Resume, Retry and Continue: extends the chat's last reply and reuses its finished steps. */
export async function resumeReply(reply: Message): Promise<void> {
  if (!isOnline()) throw new Fault('offline');
  await runTurn(reply.ownerId, (signal) => generateChatReply(reply, signal));
}

/** Generates a new version of the chat's last reply. The earlier versions are kept. */
export async function regenerateReply({ id, ownerId }: Message): Promise<void> {
  if (!isOnline()) throw new Fault('offline');
  const reply = createReply(ownerId);
  await runTurn(ownerId, (signal) =>
    generateChatReply(reply, signal, addVersion(ownerId, id, [reply])),
  );
}

/** Records the A2A context ids of a reply when it ends, which after a crash is at launch. */
export function trackAgentContexts(message: Message, previous: Message | undefined): void {
  const hasJustEnded = previous?.status === 'streaming' && message.status !== 'streaming';
  if (!hasJustEnded || !message.steps.some((step) => step.thread)) return;
  updateChat(message.ownerId, (chat) => ({
    agentContexts: agentContextsAfter(chat.agentContexts, message),
  }));
}
