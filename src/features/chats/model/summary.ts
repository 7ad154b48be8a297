import { addUsage, answerOf, subtractUsage, type Message } from '@consort/engine/transcript';

import type { Chat } from './chat';

const TITLE_LENGTH = 60;
const SNIPPET_LENGTH = 140;

/** The start of some markdown as one line of plain words. */
export function plainText(markdown: string): string {
  return markdown
    .replace(/^ *(?:```|~~~).*$|^[ |:-]{3,}$/gm, '')
    .replace(/^ *(?:#{1,6} |> ?|[-*+] (?:\[[ x]\] )?)+/gm, '')
    .replace(/!?\[([^[\]]*)\]\([^()]*\)/g, '$1')
    .replace(/\*\*|~~|`/g, '')
    .replace(/(^|\s)([*_])(\S[^*_\n]*)\2(?!\w)/g, '$1$3')
    .replace(/^\|.*/gm, (row) => row.replaceAll('|', ' '))
    .replace(/\s+/g, ' ')
    .trim();
}

function opening(markdown: string, length: number): string {
  const characters = [...plainText(markdown.slice(0, length * 5))];
  if (characters.length <= length) return characters.join('');
  const cut = characters.slice(0, length).join('');
  return `${cut.replace(/[ ,;:]+\S{0,15}$/, '')}…`;
}

export function titleOf({ content, attachments, notes }: Message): string {
  const title = opening(content, TITLE_LENGTH);
  return title || opening(attachments[0]?.name ?? notes[0]?.title ?? '', TITLE_LENGTH);
}

export const snippetOf = (message: Message): string =>
  opening(answerOf(message) || message.content, SNIPPET_LENGTH);

export const fileIdsOf = (messages: Message[]): string[] => [
  ...new Set(
    messages.flatMap(({ attachments }) => attachments.flatMap(({ fileId }) => fileId ?? [])),
  ),
];

/** How a chat changes with a saved message. Null for more text of a reply that still streams. */
export function summaryAfter(
  chat: Chat,
  message: Message,
  before: Message | undefined,
): Partial<Chat> | null {
  const streaming = message.status === 'streaming';
  if (streaming && message.usage === before?.usage) return null;
  return {
    title: chat.title || (message.role === 'user' ? titleOf(message) : ''),
    snippet: (!streaming && snippetOf(message)) || chat.snippet,
    usage: addUsage(chat.usage, subtractUsage(message.usage, before?.usage)),
    fileIds: [...new Set([...chat.fileIds, ...fileIdsOf([message])])],
    updatedAt: Math.max(chat.updatedAt, message.endedAt ?? message.createdAt),
  };
}
