import type { Attachment } from '@consort/engine/transcript';

import type * as ChatsFeature from '@/features/chats';
import { itemsOf, mapLine, readTranscript, saved, type Line } from '@/services/storage';

import { attachmentOf } from './attachments';
import type { Conversation, Node } from './conversation';
import { messageOf } from './messages';
import type { Source } from './source';
import { turnsOf } from './turns';

/** Handed in, so that importing runs without any screen being loaded. */
export type ChatStore = Pick<typeof ChatsFeature, 'getChat' | 'putChatWithHistory' | 'removeChats'>;

export interface PlannedChat {
  /** The same on every import of this conversation. */
  id: string;
  conversation: Conversation;
  turns: Line<Node>;
}

export function planChat(conversation: Conversation): PlannedChat {
  const turns = turnsOf(conversation);
  const { source, id, createdAt, title } = conversation;
  const key = id || [turns[0]?.item.id, createdAt ?? title].join('-');
  // The id becomes part of a route.
  const safeKey = key.replace(/[^a-z\d-]/gi, (other) => `_${other.charCodeAt(0)}_`);
  return { id: `${source}-${safeKey}`, conversation, turns };
}

export async function hasNewTurns({ id, turns }: PlannedChat): Promise<boolean> {
  const stored = new Set(itemsOf(await readTranscript(id)).map((message) => message.id));
  return itemsOf(turns).some((turn) => !stored.has(turn.id));
}

export async function storeChat(
  { id, conversation, turns }: PlannedChat,
  assets: Map<string, Source>,
  chats: ChatStore,
): Promise<void> {
  const { source, modelLabel, title = '' } = conversation;
  const createdAt =
    conversation.createdAt ?? turns[0]?.item.time ?? conversation.updatedAt ?? Date.now();
  const updatedAt = conversation.updatedAt ?? turns.at(-1)?.item.time ?? createdAt;

  const attached = new Map<Node, Attachment[]>();
  for (const turn of itemsOf(turns)) {
    const files = turn.blocks.filter((block) => block.type === 'file');
    if (files.length === 0) continue;
    attached.set(turn, await Promise.all(files.map((file) => attachmentOf(file, assets))));
  }
  const history = mapLine(turns, (turn) =>
    messageOf(turn, {
      ownerId: id,
      attachments: attached.get(turn) ?? [],
      createdAt: turn.time ?? createdAt,
    }),
  );

  const existing = chats.getChat(id);
  const fields = existing
    ? { updatedAt: Math.max(existing.updatedAt, updatedAt) }
    : { title: title.trim(), importedFrom: { source, modelLabel }, createdAt, updatedAt };
  await chats.putChatWithHistory({ id, ...fields }, history);
  await saved();
}
