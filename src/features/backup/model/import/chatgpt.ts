import { jsonObjectSchema } from '@consort/engine/core';
import { z } from 'zod/v4';

import { parseRecord } from '@/services/storage';

import { citationMetadataSchema, replaceCitations } from './citations';
import {
  createTextBlocks,
  joinParagraphs,
  type Block,
  type Conversation,
  type FileBlock,
} from './conversation';
import { lenientNumber, lenientString, lenientTimestamp, makeLenient } from './lenient-schemas';

const partSchema = z.object({
  content_type: lenientString,
  text: lenientString,
  asset_pointer: lenientString,
  size_bytes: lenientNumber,
});

const contentSchema = z.object({
  content_type: lenientString,
  parts: makeLenient(z.array(z.union([z.string(), partSchema]).catch(''))),
  text: lenientString,
  result: lenientString,
  content: lenientString,
  thoughts: makeLenient(z.array(z.object({ summary: lenientString, content: lenientString }))),
});

const attachmentSchema = z.object({
  id: lenientString,
  name: lenientString,
  mime_type: lenientString,
  size: lenientNumber,
});

const messageSchema = z.object({
  author: makeLenient(z.object({ role: lenientString, name: lenientString })),
  recipient: lenientString,
  create_time: lenientTimestamp,
  content: makeLenient(contentSchema),
  metadata: makeLenient(
    citationMetadataSchema.extend({
      is_visually_hidden_from_conversation: z.unknown().optional(),
      model_slug: lenientString,
      attachments: makeLenient(z.array(attachmentSchema)),
    }),
  ),
});

const nodeSchema = z.object({ parent: lenientString, message: messageSchema.nullish() });

const conversationSchema = z.object({
  id: lenientString,
  conversation_id: lenientString,
  title: lenientString,
  create_time: lenientTimestamp,
  update_time: lenientTimestamp,
  default_model_slug: lenientString,
  current_node: lenientString,
  mapping: z.record(z.string(), nodeSchema.nullable()).nullish(),
});

type ChatGptMessage = z.infer<typeof messageSchema>;

/** These hold the user's profile and memories, which must not be sent to another provider. */
const PRIVATE_CONTENT_TYPES = ['user_editable_context', 'model_editable_context'];
const REASONING_CONTENT_TYPES = ['thoughts', 'reasoning_recap'];
const TOOL_OUTPUT_CONTENT_TYPES = ['execution_output', 'tether_quote', 'tether_browsing_display'];

function isHidden({ author, content, metadata }: ChatGptMessage): boolean {
  return (
    author?.role === 'system' ||
    !!metadata?.is_visually_hidden_from_conversation ||
    PRIVATE_CONTENT_TYPES.includes(content?.content_type ?? '')
  );
}

/** Returns undefined if the content has none of the known text fields. */
function extractText({ content, metadata }: ChatGptMessage): string | undefined {
  if (!content) return '';
  const { parts, thoughts } = content;
  if (thoughts)
    return joinParagraphs(thoughts.flatMap((thought) => [thought.summary, thought.content]));
  if (!parts) return content.text ?? content.result ?? content.content;
  return joinParagraphs(
    parts.map((part) => (typeof part === 'string' ? replaceCitations(part, metadata) : part.text)),
  );
}

function extractFiles({ content, metadata }: ChatGptMessage): FileBlock[] {
  const filesById = new Map<string | undefined, FileBlock>();
  for (const part of content?.parts ?? []) {
    // Audio is skipped: its transcription is a separate part.
    if (typeof part === 'string' || part.content_type?.includes('audio')) continue;
    const assetId = part.asset_pointer?.replace(/^.*:\/\//, '');
    if (assetId) filesById.set(assetId, { type: 'file', assetId, size: part.size_bytes });
  }
  for (const { id, name, mime_type, size } of metadata?.attachments ?? []) {
    filesById.set(id ?? name, { type: 'file', assetId: id, name, mediaType: mime_type, size });
  }
  return [...filesById.values()];
}

function createBlocks(
  { author, recipient = 'all', content }: ChatGptMessage,
  text: string,
): Block[] {
  const contentType = content?.content_type ?? 'text';
  if (author?.role === 'user') return createTextBlocks('text', text);
  if (REASONING_CONTENT_TYPES.includes(contentType)) return createTextBlocks('reasoning', text);
  if (author?.role === 'tool' || TOOL_OUTPUT_CONTENT_TYPES.includes(contentType)) {
    return text ? [{ type: 'tool_result', name: author?.name, text }] : [];
  }
  if (recipient === 'all' && contentType !== 'code') return createTextBlocks('text', text);
  const input = parseRecord(text, jsonObjectSchema) ?? { input: text };
  return [{ type: 'tool_call', name: recipient === 'all' ? contentType : recipient, input }];
}

export function parseChatGptConversation(json: unknown): Conversation {
  const exported = conversationSchema.parse(json);
  const conversation: Conversation = {
    source: 'chatgpt',
    id: exported.conversation_id ?? exported.id,
    title: exported.title,
    modelLabel: exported.default_model_slug,
    createdAt: exported.create_time,
    updatedAt: exported.update_time,
    currentNodeId: exported.current_node,
    nodes: [],
    unknownPartCount: 0,
  };
  for (const [id, node] of Object.entries(exported.mapping ?? {})) {
    const message = node?.message && !isHidden(node.message) ? node.message : {};
    const text = extractText(message);
    if (text === undefined) conversation.unknownPartCount++;
    conversation.modelLabel = message.metadata?.model_slug ?? conversation.modelLabel;
    conversation.nodes.push({
      id,
      parentId: node?.parent,
      role: message.author?.role === 'user' ? 'user' : 'assistant',
      createdAt: message.create_time,
      blocks: [...createBlocks(message, text ?? ''), ...extractFiles(message)],
    });
  }
  return conversation;
}
