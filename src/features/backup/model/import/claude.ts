import { jsonSchema } from '@consort/engine/core';
import { z } from 'zod/v4';

import {
  joinParagraphs,
  optional,
  optionalText,
  optionalTime,
  textBlock,
  type Block,
  type Conversation,
  type FileBlock,
  type Node,
} from './conversation';

const resultPartSchema = z.object({ text: optionalText, title: optionalText, url: optionalText });

const blockSchema = z.object({
  type: optionalText,
  text: optionalText,
  thinking: optionalText,
  id: optionalText,
  tool_use_id: optionalText,
  name: optionalText,
  input: jsonSchema.optional(),
  content: optional(z.union([z.string(), z.array(resultPartSchema)])),
  is_error: optional(z.boolean()),
});

const filesSchema = optional(
  z.array(
    z.object({
      file_name: optionalText,
      file_size: optional(z.number()),
      extracted_content: optionalText,
    }),
  ),
);

const messageSchema = z.object({
  uuid: optionalText,
  parent_message_uuid: optionalText,
  sender: optionalText,
  text: optionalText,
  content: optional(z.array(blockSchema.catch({}))),
  created_at: optionalTime,
  attachments: filesSchema,
  files: filesSchema,
});

const conversationSchema = z.object({
  uuid: optionalText,
  name: optionalText,
  created_at: optionalTime,
  updated_at: optionalTime,
  chat_messages: z.array(messageSchema).nullish(),
});

type ExportedMessage = z.infer<typeof messageSchema>;

/** Null for a block of an unknown type. */
function readBlock(block: z.infer<typeof blockSchema>): Block[] | null {
  const { type, name, content = '' } = block;
  switch (type) {
    case 'text':
    case 'voice_note':
      return textBlock('text', block.text);
    case 'thinking':
      return textBlock('reasoning', block.thinking);
    case 'tool_use':
      return [{ type: 'call', id: block.id, name: name ?? type, input: block.input ?? {} }];
    case 'tool_result': {
      const text =
        typeof content === 'string'
          ? content
          : joinParagraphs(...content.flatMap((part) => [part.title, part.url, part.text]));
      return [{ type: 'result', id: block.tool_use_id, name, text, isError: block.is_error }];
    }
    default:
      return null;
  }
}

/** An export holds no file's bytes, only the text that was taken from some. */
function filesOf({ attachments = [], files = [] }: ExportedMessage): FileBlock[] {
  const attached = new Set(attachments.map(({ file_name }) => file_name));
  return [...attachments, ...files.filter(({ file_name }) => !attached.has(file_name))].map(
    (file) => ({
      type: 'file',
      name: file.file_name,
      size: file.file_size,
      text: file.extracted_content,
    }),
  );
}

export function readClaude(item: unknown): Conversation {
  const { uuid, name, created_at, updated_at, chat_messages } = conversationSchema.parse(item);
  const nodes: Node[] = [];
  let unknownParts = 0;
  for (const [index, message] of (chat_messages ?? []).entries()) {
    const read = (message.content ?? []).map(readBlock);
    const blocks = read.flatMap((block) => block ?? []);
    unknownParts += read.filter((block) => block === null).length;
    // `text` repeats the blocks, thinking included, so it counts only where they say nothing.
    const { text = '' } = message;
    const isRepeated = blocks.some(
      (block) => block.type === 'text' || (block.type === 'reasoning' && text.includes(block.text)),
    );
    nodes.push({
      id: message.uuid ?? `message-${index}`,
      parentId: message.parent_message_uuid ?? nodes.at(-1)?.id,
      role: message.sender === 'human' ? 'user' : 'assistant',
      time: message.created_at,
      blocks: [...blocks, ...(isRepeated ? [] : textBlock('text', text)), ...filesOf(message)],
    });
  }
  return {
    source: 'claude',
    id: uuid,
    title: name,
    createdAt: created_at,
    updatedAt: updated_at,
    nodes,
    unknownParts,
  };
}
