import { isJsonObject } from '@consort/engine/core';

import type { Line } from '@/services/storage';

import { BACKUP_HEADER } from '../backup/format';
import { FileError } from '../file-error';
import type { AdvanceProgress } from '../progress';
import type { ByteSource } from './byte-source';
import { parseChatGptConversation } from './chatgpt';
import { parseClaudeConversation } from './claude';
import type { Conversation, MessageNode } from './conversation';
import { readJsonElements } from './json-stream';
import { buildTurns } from './turns';

/** A file is rejected once this many elements have been read and none is a conversation. */
const MAX_UNRECOGNIZED_ELEMENTS = 1_000;

export interface ParsedChat {
  /** Deterministic, so that importing a conversation twice finds the existing chat. */
  id: string;
  conversation: Conversation;
  turns: Line<MessageNode>;
}

/** Both vendors use the file name `conversations.json`, so the format is detected by content. */
function detectSource(element: unknown): Conversation['source'] | undefined {
  if (!isJsonObject(element)) return undefined;
  if ('data_files' in element) throw new FileError('links_only');
  if (element.app === BACKUP_HEADER.app) throw new FileError('is_backup');
  if ('chat_messages' in element) return 'claude';
  return 'mapping' in element || 'current_node' in element ? 'chatgpt' : undefined;
}

function createChatId(
  { source, id, createdAt, title }: Conversation,
  turns: Line<MessageNode>,
): string {
  const sourceId = id || [turns[0]?.item.id, createdAt ?? title].join('-');
  // A chat id is a route segment, so every other character is escaped.
  return `${source}-${sourceId.replace(/[^a-z\d-]/gi, (character) => `_${character.charCodeAt(0)}_`)}`;
}

/** Returns undefined if `element` is invalid. A ChatGPT conversation may lack every marker field. */
function parseChat(
  element: unknown,
  source: Conversation['source'] = 'chatgpt',
): ParsedChat | undefined {
  const parseConversation =
    source === 'claude' ? parseClaudeConversation : parseChatGptConversation;
  try {
    const conversation = parseConversation(element);
    const turns = buildTurns(conversation);
    return { id: createChatId(conversation, turns), conversation, turns };
  } catch {
    return undefined;
  }
}

async function* readChunksWithProgress(file: ByteSource, advanceProgress: AdvanceProgress) {
  for await (const chunk of file.readChunks()) {
    yield chunk;
    await advanceProgress(chunk.length);
  }
}

/** Yields each conversation in `file`, or undefined for an invalid one. */
export async function* readConversations(file: ByteSource, advanceProgress: AdvanceProgress) {
  let elementCount = 0;
  let isExport = false;
  for await (const element of readJsonElements(readChunksWithProgress(file, advanceProgress))) {
    const source = detectSource(element);
    isExport ||= source !== undefined;
    elementCount++;
    if (!isExport && elementCount > MAX_UNRECOGNIZED_ELEMENTS) break;
    yield parseChat(element, source);
  }
  if (!isExport) throw new FileError(elementCount === 0 ? 'no_chats' : 'not_export');
}
