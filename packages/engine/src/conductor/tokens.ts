import { isTextMediaType, type ModelMessage, type ToolDeclaration } from '../providers';
import type { Attachment, Message } from '../transcript';
import { retellReply, userText } from './history';

const ASCII_PER_TOKEN = 4;
const MESSAGE_OVERHEAD = 4;
const IMAGE_TOKENS = 1_500;
/** A PDF's size says little of its pages, as scans are huge, so the guess has a ceiling. */
const PDF = { bytesPerToken: 30, mostTokens: 30_000 };

export const sum = <Item>(items: Item[], count: (item: Item) => number): number =>
  items.reduce((total, item) => total + count(item), 0);

/** A guess for any tokenizer: half a token a letter in other alphabets, and one in CJK. */
export function textTokens(text: string): number {
  let wide = 0;
  for (const run of text.match(/[\u0080-\uffff]+/g) ?? [])
    wide += run.length * (run.charCodeAt(0) < 0x800 ? 1 : 3);
  return Math.ceil((text.length + wide) / ASCII_PER_TOKEN);
}

function estimateAttachmentTokens({ fileId, mediaType, size }: Attachment): number {
  if (fileId === null) return 0;
  if (isTextMediaType(mediaType)) return Math.ceil(size / ASCII_PER_TOKEN);
  if (mediaType.startsWith('image/')) return IMAGE_TOKENS;
  return Math.min(IMAGE_TOKENS + Math.ceil(size / PDF.bytesPerToken), PDF.mostTokens);
}

function textsOf(message: ModelMessage): string[] {
  switch (message.role) {
    case 'system':
      return [message.text];
    case 'user':
      return message.parts.map((part) => (part.type === 'text' ? part.text : ''));
    case 'assistant':
      return [message.text, ...message.calls.map((call) => JSON.stringify(call))];
    case 'tool':
      return message.results.map(({ text }) => text);
  }
}

export function estimateMessageTokens(message: Message): number {
  const texts =
    message.role === 'user' ? [userText(message)] : retellReply(message, {}).flatMap(textsOf);
  return (
    sum(texts, (text) => MESSAGE_OVERHEAD + textTokens(text)) +
    sum(message.attachments, estimateAttachmentTokens)
  );
}

/** What every request of a chat carries, however short its history. */
export function preambleTokens(system: string, declarations: ToolDeclaration[]): number {
  return textTokens(system) + sum(declarations, (tool) => textTokens(JSON.stringify(tool)));
}
