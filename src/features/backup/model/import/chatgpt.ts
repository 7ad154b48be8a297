import { jsonObjectSchema, type Json } from '@consort/engine/core';
import { z } from 'zod/v4';

import { parseRecord } from '@/services/storage';

import { citationsSchema, withLinks } from './citations';
import {
  joinParagraphs,
  optional,
  optionalText,
  optionalTime,
  textBlock,
  type Block,
  type Conversation,
  type FileBlock,
} from './conversation';

const partSchema = z.object({
  content_type: optionalText,
  text: optionalText,
  asset_pointer: optionalText,
  size_bytes: optional(z.number()),
});

const contentSchema = z.object({
  content_type: optionalText,
  parts: optional(z.array(z.union([z.string(), partSchema]).catch(''))),
  text: optionalText,
  result: optionalText,
  content: optionalText,
  thoughts: optional(z.array(z.object({ summary: optionalText, content: optionalText }))),
});

const attachmentSchema = z.object({
  id: optionalText,
  name: optionalText,
  mime_type: optionalText,
  size: optional(z.number()),
});

const messageSchema = z.object({
  author: optional(z.object({ role: optionalText, name: optionalText })),
  recipient: optionalText,
  create_time: optionalTime,
  content: optional(contentSchema),
  metadata: optional(
    citationsSchema.extend({
      is_visually_hidden_from_conversation: optional(z.unknown()),
      model_slug: optionalText,
      attachments: optional(z.array(attachmentSchema)),
    }),
  ),
});

const conversationSchema = z.object({
  id: optionalText,
  conversation_id: optionalText,
  title: optionalText,
  create_time: optionalTime,
  update_time: optionalTime,
  default_model_slug: optionalText,
  current_node: optionalText,
  mapping: z
    .record(
      z.string(),
      z.object({ parent: optionalText, message: messageSchema.nullish() }).nullable(),
    )
    .nullish(),
});

type ExportedMessage = z.infer<typeof messageSchema>;

/** The user's profile and memories, which must not travel on to another provider. */
const PRIVATE_CONTEXT = ['user_editable_context', 'model_editable_context'];
const TOOL_OUTPUT = ['execution_output', 'tether_quote', 'tether_browsing_display'];

function isHidden({ author, content, metadata }: ExportedMessage): boolean {
  return (
    author?.role === 'system' ||
    !!metadata?.is_visually_hidden_from_conversation ||
    PRIVATE_CONTEXT.includes(content?.content_type ?? '')
  );
}

/** Undefined for content of a kind that keeps its words in no known field. */
function wordsOf({ content = { parts: [] }, metadata }: ExportedMessage): string | undefined {
  const { parts, thoughts, text, result } = content;
  if (thoughts) return joinParagraphs(...thoughts.flatMap((one) => [one.summary, one.content]));
  if (!parts) return text ?? result ?? content.content;
  const texts = parts.map((part) =>
    typeof part === 'string' ? withLinks(part, metadata) : part.text,
  );
  return joinParagraphs(...texts);
}

function filesOf({ content, metadata }: ExportedMessage): FileBlock[] {
  const files = new Map<string | undefined, FileBlock>();
  for (const part of content?.parts ?? []) {
    // A recording's words are in its transcription, and few models take the sound.
    if (typeof part === 'string' || part.content_type?.includes('audio')) continue;
    const assetId = part.asset_pointer?.replace(/^.*:\/\//, '');
    if (assetId) files.set(assetId, { type: 'file', assetId, size: part.size_bytes });
  }
  for (const { id, name, mime_type, size } of metadata?.attachments ?? []) {
    files.set(id ?? name, { type: 'file', assetId: id, name, mediaType: mime_type, size });
  }
  return [...files.values()];
}

const inputOf = (text: string): Json => parseRecord(text, jsonObjectSchema) ?? { input: text };

function blocksOf(message: ExportedMessage, text: string): Block[] {
  const { author, recipient = 'all', content } = message;
  const kind = content?.content_type ?? 'text';
  if (author?.role === 'user') return textBlock('text', text);
  if (kind === 'thoughts' || kind === 'reasoning_recap') return textBlock('reasoning', text);
  if (author?.role === 'tool' || TOOL_OUTPUT.includes(kind)) {
    return text ? [{ type: 'result', name: author?.name, text }] : [];
  }
  if (recipient === 'all' && kind !== 'code') return textBlock('text', text);
  return [{ type: 'call', name: recipient === 'all' ? kind : recipient, input: inputOf(text) }];
}

export function readChatGpt(item: unknown): Conversation {
  const exported = conversationSchema.parse(item);
  const conversation: Conversation = {
    source: 'chatgpt',
    id: exported.conversation_id ?? exported.id,
    title: exported.title,
    modelLabel: exported.default_model_slug,
    createdAt: exported.create_time,
    updatedAt: exported.update_time,
    currentId: exported.current_node,
    nodes: [],
    unknownParts: 0,
  };
  for (const [id, node] of Object.entries(exported.mapping ?? {})) {
    const message = node?.message && !isHidden(node.message) ? node.message : {};
    const words = wordsOf(message);
    if (words === undefined) conversation.unknownParts++;
    conversation.modelLabel = message.metadata?.model_slug ?? conversation.modelLabel;
    conversation.nodes.push({
      id,
      parentId: node?.parent,
      role: message.author?.role === 'user' ? 'user' : 'assistant',
      time: message.create_time,
      blocks: [...blocksOf(message, words ?? ''), ...filesOf(message)],
    });
  }
  return conversation;
}
