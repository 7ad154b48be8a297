import type { ModelMessage, ToolDeclaration } from '../providers';
import type { Attachment, Message } from '../transcript';
import { attachmentKind } from './attachments';
import { retellReply, userText, type Retelling } from './history';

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

function attachmentTokens({ fileId, mediaType, size }: Attachment): number {
  switch (fileId === null ? undefined : attachmentKind(mediaType)) {
    case 'image':
      return IMAGE_TOKENS;
    case 'pdf':
      return Math.min(IMAGE_TOKENS + Math.ceil(size / PDF.bytesPerToken), PDF.mostTokens);
    case 'text':
      return Math.ceil(size / ASCII_PER_TOKEN);
    case undefined:
      return 0;
  }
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

export function messageTokens(message: Message, how: Retelling): number {
  const texts =
    message.role === 'user' ? [userText(message)] : retellReply(message, how).flatMap(textsOf);
  return (
    sum(texts, (text) => MESSAGE_OVERHEAD + textTokens(text)) +
    sum(message.attachments, attachmentTokens)
  );
}

/** What every request of a chat carries, however short its history. */
export function preambleTokens(system: string, declarations: ToolDeclaration[]): number {
  return textTokens(system) + sum(declarations, (tool) => textTokens(JSON.stringify(tool)));
}
