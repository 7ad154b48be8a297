import { jsonSchema } from '@consort/engine/core';
import { z } from 'zod/v4';

import {
  createTextBlocks,
  joinParagraphs,
  type Block,
  type Conversation,
  type FileBlock,
  type MessageNode,
} from './conversation';
import { lenientNumber, lenientString, lenientTimestamp, makeLenient } from './lenient-schemas';

const resultPartSchema = z.object({
  text: lenientString,
  title: lenientString,
  url: lenientString,
});

const blockSchema = z.object({
  type: lenientString,
  text: lenientString,
  thinking: lenientString,
  id: lenientString,
  tool_use_id: lenientString,
  name: lenientString,
  input: jsonSchema.optional(),
  content: makeLenient(z.union([z.string(), z.array(resultPartSchema)])),
  is_error: makeLenient(z.boolean()),
});

const filesSchema = makeLenient(
  z.array(
    z.object({
      file_name: lenientString,
      file_size: lenientNumber,
      extracted_content: lenientString,
    }),
  ),
);

const messageSchema = z.object({
  uuid: lenientString,
  parent_message_uuid: lenientString,
  sender: lenientString,
  text: lenientString,
  content: makeLenient(z.array(blockSchema.catch({}))),
  created_at: lenientTimestamp,
  attachments: filesSchema,
  files: filesSchema,
});

const conversationSchema = z.object({
  uuid: lenientString,
  name: lenientString,
  created_at: lenientTimestamp,
  updated_at: lenientTimestamp,
  chat_messages: z.array(messageSchema).nullish(),
});

type ClaudeMessage = z.infer<typeof messageSchema>;

/** Returns null if `block.type` is unknown. */
function convertBlock(block: z.infer<typeof blockSchema>): Block[] | null {
  const { type, name, content = '' } = block;
  switch (type) {
    case 'text':
    case 'voice_note':
      return createTextBlocks('text', block.text);
    case 'thinking':
      return createTextBlocks('reasoning', block.thinking);
    case 'tool_use':
      return [
        { type: 'tool_call', callId: block.id, name: name ?? type, input: block.input ?? {} },
      ];
    case 'tool_result': {
      const text =
        typeof content === 'string'
          ? content
          : joinParagraphs(content.flatMap((part) => [part.title, part.url, part.text]));
      return [{ type, callId: block.tool_use_id, name, text, isError: block.is_error }];
    }
    default:
      return null;
  }
}

/** `message.text` usually duplicates the blocks, thinking included, so it is only a fallback. */
function createFallbackBlocks({ text = '' }: ClaudeMessage, blocks: Block[]): Block[] {
  const isDuplicate = blocks.some(
    (block) => block.type === 'text' || (block.type === 'reasoning' && text.includes(block.text)),
  );
  return isDuplicate ? [] : createTextBlocks('text', text);
}

/** A Claude export has no file bytes, only file names and the text extracted from some files. */
function extractFiles({ attachments = [], files = [] }: ClaudeMessage): FileBlock[] {
  const attachmentNames = new Set(attachments.map(({ file_name }) => file_name));
  const otherFiles = files.filter(({ file_name }) => !attachmentNames.has(file_name));
  return [...attachments, ...otherFiles].map((file) => ({
    type: 'file',
    name: file.file_name,
    size: file.file_size,
    extractedText: file.extracted_content,
  }));
}

export function parseClaudeConversation(json: unknown): Conversation {
  const { uuid, name, created_at, updated_at, chat_messages } = conversationSchema.parse(json);
  const nodes: MessageNode[] = [];
  let unknownPartCount = 0;
  for (const [index, message] of (chat_messages ?? []).entries()) {
    const convertedBlocks = (message.content ?? []).map(convertBlock);
    const blocks = convertedBlocks.flatMap((converted) => converted ?? []);
    unknownPartCount += convertedBlocks.filter((converted) => converted === null).length;
    nodes.push({
      id: message.uuid ?? `message-${index}`,
      parentId: message.parent_message_uuid ?? nodes.at(-1)?.id,
      role: message.sender === 'human' ? 'user' : 'assistant',
      createdAt: message.created_at,
      blocks: [...blocks, ...createFallbackBlocks(message, blocks), ...extractFiles(message)],
    });
  }
  return {
    source: 'claude',
    id: uuid,
    title: name,
    createdAt: created_at,
    updatedAt: updated_at,
    nodes,
    unknownPartCount,
  };
}
