import type { ModelRef } from '@consort/engine/transcript';

import type { Chat } from '@/features/chats';
import { modelKeyOf } from '@/features/providers';
import { itemsOf, readTranscript } from '@/services/storage';

import { getMessageCost } from './cost';

interface ChatCost {
  /** Undefined when no reply has a known cost. */
  dollars: number | undefined;
  /** The models of the replies that `dollars` leaves out. */
  unpricedModels: ModelRef[];
}

/** Counts every version of every reply, except those that a fork copied from its source. */
export async function readChatCost({ id, createdAt }: Chat): Promise<ChatCost> {
  let dollars: number | undefined;
  const unpricedModels = new Map<string, ModelRef>();
  for (const message of itemsOf(await readTranscript(id))) {
    if (!message.usage || !message.model || message.createdAt < createdAt) continue;
    const cost = getMessageCost(message);
    if (cost === undefined) unpricedModels.set(modelKeyOf(message.model), message.model);
    else dollars = (dollars ?? 0) + cost;
  }
  return { dollars, unpricedModels: [...unpricedModels.values()] };
}
